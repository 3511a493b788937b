import { correctionSchema, incidentEndpoints, type IncidentDetail } from '@traffic/contract/incidents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, NumberField, Sheet } from '@/components/shared';
import { useIncidentAction, type IncidentSheetProps } from '@/hooks/use-incident';
import { useZodForm } from '@/hooks/use-zod-form';
import { IncidentFields } from './incident-fields';
import { PlaceField } from './place-field';

export function CorrectionSheet({ incident, ...sheet }: IncidentSheetProps & { incident: IncidentDetail }) {
  const { t } = useTranslation(['incidents', 'common']);
  const { type, severity, queueM, segmentIds, location } = incident;
  const form = useZodForm(correctionSchema, { type, severity, queueM, segmentId: segmentIds[0] });
  const { dirtyFields, isDirty } = form.formState;
  const [moving, setMoving] = useState(false);
  const correct = useIncidentAction(incidentEndpoints.correct, sheet, { success: t('detail.corrected') });
  // Only what was touched, since the queue goes on moving while the sheet is open.
  const submit = form.handleSubmit((values) =>
    correct.send(Object.fromEntries(Object.entries(values).filter(([name]) => name in dirtyFields))),
  );

  return (
    <Sheet
      open
      title={t('detail.correctTitle')}
      onClose={sheet.onClose}
      dirty={isDirty}
      actions={<Button label={t('common:save')} action={correct} disabled={!isDirty} onPress={submit} />}
    >
      <IncidentFields control={form.control} />
      <NumberField control={form.control} name="queueM" label={t('form.queue')} />
      {moving ? (
        <PlaceField control={form.control} name="segmentId" startAt={location} />
      ) : (
        <Button variant="link" icon="location-outline" label={t('detail.move')} onPress={() => setMoving(true)} />
      )}
    </Sheet>
  );
}
