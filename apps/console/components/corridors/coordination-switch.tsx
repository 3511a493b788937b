import { corridorEndpoints, type CorridorDetail } from '@traffic/contract/corridors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ReasonSheet, Text, Toggle } from '@/components/shared';
import { useAction } from '@/hooks/use-action';

export function CoordinationSwitch({ corridor: { id, version, coordinationOn } }: { corridor: CorridorDetail }) {
  const { t } = useTranslation('corridors');
  const [wanted, setWanted] = useState<'on' | 'off'>();
  const close = () => setWanted(undefined);
  const change = useAction(corridorEndpoints.setCoordination, {
    success: wanted && t(`switch.${wanted}.done`),
    onDone: close,
  });
  return (
    <Card>
      <Toggle
        label={t('switch.label')}
        hint={t(coordinationOn ? 'switch.on.hint' : 'switch.off.hint')}
        value={coordinationOn}
        disabled={change.disabled}
        onChange={(on) => setWanted(on ? 'on' : 'off')}
      />
      {wanted && (
        <ReasonSheet
          open
          onClose={close}
          title={t(`switch.${wanted}.title`)}
          quickReasons={[t(`switch.${wanted}.usualReason`), t('switch.event')]}
          confirmLabel={t(`switch.${wanted}.confirm`)}
          action={change}
          onConfirm={(reason) => change.run({ params: { id }, body: { on: wanted === 'on', reason, version } })}
        >
          <Text tone="quiet" centered>
            {t(`switch.${wanted}.hint`)}
          </Text>
        </ReasonSheet>
      )}
    </Card>
  );
}
