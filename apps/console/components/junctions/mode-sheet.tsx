import { offers } from '@traffic/contract/devices';
import {
  DEFAULT_HOLD_MIN,
  junctionEndpoints,
  MAX_HOLD_MIN,
  type JunctionDetail,
  type ModeChange,
} from '@traffic/contract/junctions';
import { approachLabel } from '@traffic/core/graph';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, FieldFrame, Notice, ReasonSheet, Text } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useSeenVersion } from '@/hooks/use-seen-version';
import { approachesOnRed, planInUse } from '@/utils/junction-look';

const HOLD_CHOICES_MIN = [2, DEFAULT_HOLD_MIN, 10, 15, MAX_HOLD_MIN];

/** Who pays for a hold. */
export function WaitingOnRed({ junction, phase }: { junction: JunctionDetail; phase: number }) {
  const { t } = useTranslation('junctions');
  const format = useFormat();
  const { approaches } = junction;
  const waiting = approachesOnRed(planInUse(junction).plan, phase, approaches.length);
  const names = waiting.map((approach) => format.phrase(approachLabel(approaches[approach]!))).join('; ');
  return <Notice icon="hand-left-outline" text={names ? t('hold.waiting', { names }) : t('hold.crossingWaits')} />;
}

interface ModeSheetProps {
  junction: JunctionDetail;
  mode: ModeChange['mode'];
  onClose(): void;
}

export function ModeSheet({ junction, mode, onClose }: ModeSheetProps) {
  const { t } = useTranslation(['junctions', 'common']);
  const { id, hold, controller, corridor } = junction;
  const phases = planInUse(junction)
    .plan.phases.map(({ name }, phase) => ({ value: phase, label: name }))
    .filter(({ value }) => offers(controller?.capabilities.holdPhases ?? [], value));
  const [phase, setPhase] = useState(hold?.phase ?? phases[0]?.value ?? 0);
  const allowed = (minutes: number) => Math.min(minutes, controller?.capabilities.longestHoldMin ?? MAX_HOLD_MIN);
  const durations = [...new Set(HOLD_CHOICES_MIN.map(allowed))];
  const [minutes, setMinutes] = useState(allowed(DEFAULT_HOLD_MIN));
  const change = useAction(junctionEndpoints.setMode, { success: t(`switch.${mode}.done`), onDone: onClose });
  const withVersion = useSeenVersion(junction.version);
  const wish = mode === 'manual' ? { mode, phase, minutes } : { mode };
  const quickReasons = {
    manual: ['police', 'queue', 'event'],
    fixed: ['sensors', 'works', 'event'],
    adaptive: ['normal', 'repaired'],
  } as const;

  return (
    <ReasonSheet
      open
      onClose={onClose}
      title={t(`switch.${mode}.title`)}
      quickReasons={quickReasons[mode].map((reason) => t(`reasons.${reason}`))}
      confirmLabel={t(`switch.${mode}.confirm`, { minutes })}
      action={change}
      onConfirm={(reason) =>
        withVersion((version) => change.run({ params: { id }, body: { ...wish, reason, version } }))
      }
    >
      <Text tone="quiet" centered>
        {t(`switch.${mode}.hint`)}
      </Text>
      {mode === 'manual' ? (
        <>
          <FieldFrame label={t('hold.phase')}>
            <Chips label={t('hold.phase')} options={phases} value={phase} onChange={setPhase} />
          </FieldFrame>
          <FieldFrame label={t('hold.duration')}>
            <Chips
              label={t('hold.duration')}
              options={durations.map((value) => ({ value, label: t('common:units.minutes', { value }) }))}
              value={minutes}
              onChange={setMinutes}
            />
          </FieldFrame>
          <WaitingOnRed junction={junction} phase={phase} />
        </>
      ) : (
        corridor && <Notice tone="info" text={t('switch.corridorFirst', { name: corridor.name })} />
      )}
    </ReasonSheet>
  );
}
