import { incidentEndpoints, reportSchema } from '@traffic/contract/incidents';
import type { LonLat } from '@traffic/core/graph';
import { useTranslation } from 'react-i18next';
import { Button, LeaveGuard, NumberField, TextField } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { goInstead } from '@/hooks/use-go';
import { useZodForm } from '@/hooks/use-zod-form';
import { IncidentFields } from './incident-fields';
import { PlaceField } from './place-field';

export function ReportForm({ segmentId = '', startAt }: { segmentId?: string; startAt?: LonLat }) {
  const { t } = useTranslation('incidents');
  const { control, handleSubmit } = useZodForm(reportSchema, { segmentId, type: 'accident', severity: 2, note: '' });
  const report = useAction(incidentEndpoints.report, {
    success: t('form.reported'),
    onDone: ({ id }) => goInstead('Incident', { id }),
  });
  return (
    <>
      <PlaceField control={control} name="segmentId" startAt={startAt} besideMap />
      <IncidentFields control={control} />
      <NumberField control={control} name="queueM" label={t('form.optionalQueue')} />
      <TextField control={control} name="note" label={t('form.note')} multiline />
      <Button label={t('form.report')} action={report} onPress={handleSubmit((body) => report.run({ body }))} />
      <LeaveGuard control={control} />
    </>
  );
}
