// Resolve and Mark false alarm. Both are final, so both ask first.
import { incidentEndpoints, type Incident } from '@traffic/contract/incidents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, ConfirmSheet, Row } from '@/components/shared';
import { useIncidentAction, type IncidentSheetProps } from '@/hooks/use-incident';

const falseAlarmReasons = ['usual', 'nothing', 'data', 'known'] as const;

function ResolveSheet({ hasStrategy, ...sheet }: IncidentSheetProps & { hasStrategy: boolean }) {
  const { t } = useTranslation('incidents');
  const resolve = useIncidentAction(incidentEndpoints.resolve, sheet, { success: t('detail.resolved') });
  return (
    <ConfirmSheet
      open
      title={t('detail.resolveTitle')}
      message={t(hasStrategy ? 'detail.resolveEnds' : 'detail.resolveMessage')}
      confirmLabel={t('detail.resolve')}
      action={resolve}
      onConfirm={() => resolve.send({})}
      onClose={sheet.onClose}
    />
  );
}

function FalseAlarmSheet(sheet: IncidentSheetProps) {
  const { t } = useTranslation(['incidents', 'common']);
  const [reason, setReason] = useState<string>();
  const mark = useIncidentAction(incidentEndpoints.markFalseAlarm, sheet, { success: t('detail.markedFalse') });
  const labels = falseAlarmReasons.map((key): string => t(`detail.falseAlarmReasons.${key}`));
  return (
    <ConfirmSheet
      open
      title={t('detail.falseAlarm')}
      message={t('detail.falseAlarmMessage')}
      confirmLabel={t('detail.falseAlarm')}
      action={mark}
      onConfirm={() => mark.send({ reason })}
      onClose={sheet.onClose}
    >
      <Chips
        label={t('common:reason')}
        options={labels.map((label) => ({ value: label, label }))}
        value={reason}
        onChange={setReason}
      />
    </ConfirmSheet>
  );
}

export function ClosingActions({ incident, version }: { incident: Incident; version: number }) {
  const { t } = useTranslation('incidents');
  const [opened, setOpened] = useState<'resolve' | 'falseAlarm'>();
  const sheet = { id: incident.id, version, onClose: () => setOpened(undefined) };
  return (
    <>
      <Row>
        <Button
          grow
          needsServer
          variant={incident.looksCleared ? 'solid' : 'outline'}
          label={t('detail.resolve')}
          onPress={() => setOpened('resolve')}
        />
        <Button
          grow
          needsServer
          variant="outline"
          label={t('detail.falseAlarm')}
          onPress={() => setOpened('falseAlarm')}
        />
      </Row>
      {opened === 'resolve' && <ResolveSheet {...sheet} hasStrategy={incident.appliedStrategyId !== null} />}
      {opened === 'falseAlarm' && <FalseAlarmSheet {...sheet} />}
    </>
  );
}
