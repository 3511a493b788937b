// Who did what, oldest first, and notes.
import { incidentEndpoints, type IncidentDetail } from '@traffic/contract/incidents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, Sheet, Text, TextField } from '@/components/shared';
import { useMayCall } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useZodForm } from '@/hooks/use-zod-form';
import { useTimelineStyles } from './styles/timeline.styles';

const SHOWN_AT_FIRST = 12;

function NoteSheet({ id, onClose }: { id: string; onClose(): void }) {
  const { t } = useTranslation(['incidents', 'common']);
  const { control, handleSubmit, formState } = useZodForm(incidentEndpoints.addNote.body, { text: '' });
  const add = useAction(incidentEndpoints.addNote, { success: t('detail.noteAdded'), onDone: onClose });
  const submit = handleSubmit((body) => add.run({ params: { id }, body }));
  return (
    <Sheet
      open
      title={t('detail.addNote')}
      onClose={onClose}
      dirty={formState.isDirty}
      actions={<Button label={t('common:save')} action={add} onPress={submit} />}
    >
      <TextField control={control} name="text" label={t('detail.note')} multiline autoFocus />
    </Sheet>
  );
}

export function Timeline({ incident: { id, timeline } }: { incident: IncidentDetail }) {
  const { t } = useTranslation('incidents');
  const format = useFormat();
  const styles = useTimelineStyles();
  const mayNote = useMayCall(incidentEndpoints.addNote);
  const [noting, setNoting] = useState(false);
  const [whole, setWhole] = useState(false);
  const hidden = whole ? 0 : Math.max(0, timeline.length - SHOWN_AT_FIRST);
  const startsDay = (index: number) =>
    index > 0 && format.date(timeline[index]!.at) !== format.date(timeline[index - 1]!.at);

  return (
    <Card
      label={t('detail.timeline')}
      aside={
        mayNote && <Button variant="link" label={t('detail.addNote')} needsServer onPress={() => setNoting(true)} />
      }
    >
      {hidden > 0 && (
        <Button variant="link" label={t('detail.showEarlier', { count: hidden })} onPress={() => setWhole(true)} />
      )}
      {timeline.slice(hidden).map((entry, index) => (
        <Column key={entry.id} gap={4}>
          {startsDay(hidden + index) && <Text variant="secondary">{format.date(entry.at)}</Text>}
          <Row align="flex-start" accessible>
            <Text variant="strong" style={styles.time}>
              {format.time(entry.at)}
            </Text>
            <Column grow gap={2}>
              <Text>{format.phrase(entry.text)}</Text>
              {entry.quote ? (
                <Text tone="quiet" style={styles.quote} selectable>
                  {entry.quote}
                </Text>
              ) : null}
            </Column>
          </Row>
        </Column>
      ))}
      {noting && <NoteSheet id={id} onClose={() => setNoting(false)} />}
    </Card>
  );
}
