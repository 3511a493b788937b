import { worksDraftSchema, worksEndpoints, type PlannedWorks } from '@traffic/contract/incidents';
import { HOUR_MS } from '@traffic/core/time';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, DateField, NumberField, Sheet, TextField } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useSeenVersion } from '@/hooks/use-seen-version';
import { useZodForm } from '@/hooks/use-zod-form';
import { PlaceField } from './place-field';

const USUAL = { lengthM: 100, durationMs: 8 * HOUR_MS };
/** The form holds the municipality's wall clock, and the server gets instants. */
const schema = worksDraftSchema.extend({ startsAt: z.string().min(1), endsAt: z.string().min(1) });

export function WorksSheet({ works, onClose }: { works?: PlannedWorks; onClose(): void }) {
  const { t } = useTranslation(['incidents', 'common']);
  const format = useFormat();
  const now = useNow();
  const form = useZodForm(schema, {
    title: works?.title ?? '',
    segmentId: works?.segmentIds[0] ?? '',
    lengthM: works?.lengthM ?? USUAL.lengthM,
    startsAt: format.toWallTime(works?.startsAt ?? now),
    endsAt: format.toWallTime(works?.endsAt ?? now + USUAL.durationMs),
  });
  const options = { form, success: t('works.saved'), onDone: onClose };
  const create = useAction(worksEndpoints.create, options);
  const update = useAction(worksEndpoints.update, options);
  const withVersion = useSeenVersion(works?.version ?? 0);
  const submit = form.handleSubmit((values) => {
    const body = {
      ...values,
      startsAt: format.fromWallTime(values.startsAt),
      endsAt: format.fromWallTime(values.endsAt),
    };
    if (!works) return create.run({ body });
    return withVersion((version) => update.run({ params: { id: works.id }, body: { ...body, version } }));
  });

  return (
    <Sheet
      open
      title={t(works ? 'works.edit' : 'works.add')}
      onClose={onClose}
      dirty={form.formState.isDirty}
      actions={<Button label={t('common:save')} action={works ? update : create} onPress={submit} />}
    >
      <TextField control={form.control} name="title" label={t('works.name')} />
      <PlaceField control={form.control} name="segmentId" startAt={works?.location} />
      <NumberField control={form.control} name="lengthM" label={t('works.length')} />
      <DateField control={form.control} name="startsAt" label={t('works.starts')} withTime />
      <DateField control={form.control} name="endsAt" label={t('works.ends')} withTime />
    </Sheet>
  );
}
