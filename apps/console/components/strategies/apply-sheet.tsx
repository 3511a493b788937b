// The last look before anything is sent to the street.
import { APPLY_DEADLINE_SEC, strategyEndpoints, type Proposal } from '@traffic/contract/strategies';
import { useTranslation } from 'react-i18next';
import { Button, Label, Notice, Sheet, SlideToConfirm, Text } from '@/components/shared';
import { useLanguage } from '@/hooks/use-format';
import { useIncidentAction, type IncidentSheetProps } from '@/hooks/use-incident';
import { awaitOutcome } from '@/hooks/use-strategy-outcome';
import { DeviceChangeRow } from './device-row';
import { EffectNote } from './effect-note';

interface ApplySheetProps extends IncidentSheetProps {
  proposal: Proposal;
  /** What is on offer now, which may have moved on from `proposal`. */
  latest: Proposal | undefined;
  replacing: boolean;
  onShowLatest(): void;
}

export function ApplySheet({ proposal, latest, replacing, onShowLatest, ...sheet }: ApplySheetProps) {
  const { t } = useTranslation('incidents');
  const { type, devices, leftOut, fingerprint } = proposal;
  // The same orders can come to do harm while the sheet is open.
  const { effect } = latest?.fingerprint === fingerprint ? latest : proposal;
  const strategy = t(`strategy.names.${type}`).toLocaleLowerCase(useLanguage());
  const apply = useIncidentAction(strategyEndpoints.apply, sheet, { onDone: awaitOutcome });
  const outdated = latest !== undefined && latest.fingerprint !== fingerprint && !apply.pending;

  const actions = outdated ? (
    <>
      <Notice text={t('strategy.moved')} />
      <Button variant="outline" label={t('strategy.showNew')} onPress={onShowLatest} />
    </>
  ) : (
    <>
      {effect.verdict === 'harms' && <EffectNote effect={effect} />}
      <SlideToConfirm
        label={t('strategy.slide')}
        buttonLabel={t('strategy.confirm')}
        action={apply}
        onConfirm={() => apply.send({ fingerprint })}
      />
    </>
  );

  return (
    <Sheet open title={t('strategy.applyTitle', { strategy })} onClose={sheet.onClose} actions={actions}>
      <Label role="heading">{t('strategy.willChange', { count: devices.length })}</Label>
      {devices.map((device) => (
        <DeviceChangeRow key={device.deviceId} device={device} badge={{ label: t('strategy.online'), tone: 'good' }} />
      ))}
      {leftOut.length > 0 && <Label role="heading">{t('strategy.leftOut')}</Label>}
      {leftOut.map((device) => (
        <DeviceChangeRow
          key={device.deviceId}
          device={device}
          badge={{ label: t('strategy.offline'), tone: 'danger' }}
        />
      ))}
      <Text variant="secondary">
        {[t('strategy.deadline', { seconds: APPLY_DEADLINE_SEC }), replacing && t('strategy.replaces')]
          .filter(Boolean)
          .join(' ')}
      </Text>
    </Sheet>
  );
}
