// The form for a junction. Placing it fills in its name and approaches from the roads there.
import { junctionInputSchema, junctionSiteEndpoints, type JunctionSiteView } from '@traffic/contract/network';
import type { LonLat } from '@traffic/core/geo';
import { useRef } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call, failureMessage } from '@/services/api/call';
import { useAction } from './use-action';
import { goInstead } from './use-go';
import { useZodForm } from './use-zod-form';

const schema = junctionInputSchema.required();

export function useJunctionForm(site: JunctionSiteView | undefined) {
  const { t } = useTranslation();
  // A null location, unlike a missing one, is a field that a refusal can be shown beside.
  const form = useZodForm(schema, site ?? { name: '', location: null as never, approaches: [] });
  const arms = useFieldArray({ control: form.control, name: 'approaches' });
  const location = useWatch({ control: form.control, name: 'location' }) as LonLat | null;
  // The version that the form was filled from, so that a colleague's later change is refused rather than overwritten.
  const version = useRef(site?.version ?? 0);
  const suggestedName = useRef('');

  const create = useAction(junctionSiteEndpoints.create, {
    form,
    success: t('saved'),
    onDone: ({ id }) => goInstead('JunctionSetup', { id }),
  });
  const update = useAction(junctionSiteEndpoints.update, {
    form,
    success: t('saved'),
    onDone(saved) {
      version.current = saved.version;
      form.reset(form.getValues());
    },
  });

  async function place(point: LonLat) {
    form.setValue('location', point, { shouldDirty: true });
    form.clearErrors(['location', 'approaches']);
    const isStillThere = () => String(form.getValues('location')) === String(point);
    await call(junctionSiteEndpoints.suggest, { query: { lon: point[0], lat: point[1], junctionId: site?.id } }).then(
      ({ name, approaches }) => {
        if (!isStillThere()) return;
        const onRoads = approaches.some(({ segmentIds }) => segmentIds.length > 0);
        if (onRoads || form.getValues('approaches').length === 0) arms.replace(approaches);
        if (!onRoads || !['', suggestedName.current].includes(form.getValues('name'))) return;
        suggestedName.current = name;
        form.setValue('name', name, { shouldValidate: true });
      },
      (error: unknown) => isStillThere() && form.setError('location', { message: failureMessage(error) }),
    );
  }

  const save = () =>
    form.handleSubmit((body) =>
      site
        ? update.run({ params: { id: site.id }, body: { ...body, version: version.current } })
        : create.run({ body }),
    )();

  return { control: form.control, arms, location, place, save, action: site ? update : create };
}

export type JunctionForm = ReturnType<typeof useJunctionForm>;
