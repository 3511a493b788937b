import {
  editScopes,
  segmentEditSchema,
  segmentEndpoints,
  type EditScope,
  type Segment,
} from '@traffic/contract/network';
import { approachLabel } from '@traffic/core/graph';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ConfirmSheet,
  CopyableValue,
  IconButton,
  LeaveGuard,
  Row,
  Segmented,
  Text,
} from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useZodForm } from '@/hooks/use-zod-form';
import { RoadFields } from './road-fields';

const schema = segmentEditSchema.omit({ scope: true });

interface SegmentEditorProps {
  segment: Segment;
  /** The size of its whole road. */
  road: { segments: number; lengthM: number };
  scope: EditScope;
  onScope(scope: EditScope): void;
  onClose(): void;
}

export function SegmentEditor({ segment, road, scope, onScope, onClose }: SegmentEditorProps) {
  const { t } = useTranslation(['network', 'common']);
  const format = useFormat();
  const [deleting, setDeleting] = useState(false);
  const form = useZodForm(schema, schema.parse(segment));
  const { dirtyFields } = form.formState;
  const edit = useAction(segmentEndpoints.edit, { form, success: t('common:saved'), onDone: onClose });
  const archive = useAction(segmentEndpoints.archive, { success: t('edit.deleted'), onDone: onClose });

  const params = { id: segment.id };
  const name = format.phrase(approachLabel({ name: segment.roadName, bearingDeg: segment.bearingDeg }));
  const { segments: count, lengthM } = scope === 'road' ? road : { segments: 1, lengthM: segment.lengthM };
  const extent = t('edit.extent', { count, length: format.distance(lengthM) });
  // Only what was changed is sent, so that renaming a road leaves its differing limits alone.
  const save = form.handleSubmit((facts) => {
    const changed = Object.entries(facts).filter(([field]) => field in dirtyFields);
    return changed.length > 0 ? edit.run({ params, body: { ...Object.fromEntries(changed), scope } }) : onClose();
  });

  return (
    <>
      <Row spread>
        <Column grow gap={0}>
          <Text variant="heading" role="heading">
            {name}
          </Text>
          <Text variant="secondary">{extent}</Text>
        </Column>
        <IconButton icon="close" label={t('common:close')} onPress={onClose} />
      </Row>
      <Segmented
        label={t('edit.scope')}
        options={editScopes.map((value) => ({ value, label: t(`edit.${value}`) }))}
        value={scope}
        onChange={onScope}
      />
      <RoadFields control={form.control} />
      <Row>
        <Button grow label={t('common:save')} action={edit} onPress={save} />
        <Button
          grow
          variant="outline"
          tone="danger"
          label={t('common:delete')}
          action={archive}
          onPress={() => setDeleting(true)}
        />
      </Row>
      {scope === 'segment' && <CopyableValue label={t('edit.providerId')} value={segment.providerId} />}
      <ConfirmSheet
        open={deleting}
        onClose={() => setDeleting(false)}
        title={t(scope === 'road' ? 'edit.deleteRoad' : 'edit.deleteSegment')}
        message={t('edit.deleteHint', { name: segment.roadName || name, extent })}
        confirmLabel={t('common:delete')}
        tone="danger"
        action={archive}
        onConfirm={() => archive.run({ params, query: { scope } })}
      />
      <LeaveGuard control={form.control} />
    </>
  );
}
