// Resolve and Mark false alarm. Both are final, so both ask first.
import { incidentEndpoints, type Incident } from '@traffic/contract/incidents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, ConfirmSheet, RecordRow, Row } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useIncidentAction, type IncidentSheetProps } from '@/hooks/use-incident';
import { incidentIcons, placeLine, severityTone } from '@/utils/incident-look';

const falseAlarmReasons = ['usual', 'nothing', 'data', 'known'] as const;

type ClosingSheetProps = IncidentSheetProps & { incident: Incident };

/** By the time that these buttons are in view, the road's name has scrolled out of it. */
function WhichIncident({ incident }: { incident: Incident }) {
  const { t } = useTranslation('incidents');
  const format = useFormat();
  return (
    <RecordRow
      icon={incidentIcons[incident.type]}
      tone={severityTone(incident.severity)}
      title={t(`types.${incident.type}`)}
      subtitle={placeLine(incident, format)}
    />
  );
}

function ResolveSheet({ incident, ...sheet }: ClosingSheetProps) {
  const { t } = useTranslation('incidents');
  const resolve = useIncidentAction(incidentEndpoints.resolve, sheet, { success: t('detail.resolved') });
  return (
    <ConfirmSheet
      open
      title={t('detail.resolveTitle')}
      message={t(incident.appliedStrategyId ? 'detail.resolveEnds' : 'detail.resolveMessage')}
      confirmLabel={t('detail.resolve')}
      action={resolve}
      onConfirm={() => resolve.send({})}
      onClose={sheet.onClose}
    >
      <WhichIncident incident={incident} />
    </ConfirmSheet>
  );
}

function FalseAlarmSheet({ incident, ...sheet }: ClosingSheetProps) {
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
      <WhichIncident incident={incident} />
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
  const sheet = { id: incident.id, incident, version, onClose: () => setOpened(undefined) };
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
      {opened === 'resolve' && <ResolveSheet {...sheet} />}
      {opened === 'falseAlarm' && <FalseAlarmSheet {...sheet} />}
    </>
  );
}
