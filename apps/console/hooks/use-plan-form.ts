// The form for a signal plan, judged as it is typed by the same validator that the server uses.
import { nameSchema } from '@traffic/contract/common';
import { junctionEndpoints, type JunctionDetail, type StoredPlan } from '@traffic/contract/junctions';
import { signalPlanSchema } from '@traffic/contract/plans';
import { validatePlan, type Phase, type SignalPlan } from '@traffic/core/plans';
import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAction } from './use-action';
import { useZodForm } from './use-zod-form';

const schema = signalPlanSchema.extend({ name: nameSchema });

export type PlanForm = ReturnType<typeof usePlanForm>;

export function usePlanForm(junction: JunctionDetail, stored: StoredPlan) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { ...stored.plan, name: stored.name });
  const { control } = form;
  const { name, ...plan } = useWatch({ control }) as z.output<typeof schema>;
  const phases = useFieldArray({ control, name: 'phases' });
  const groups = useFieldArray({ control, name: 'groups' });
  const { isDirty } = useFormState({ control });
  // The junction's version also rises with each change of mode, which is no reason to refuse an edit of its plan.
  const basisOf = ({ version, plans }: JunctionDetail) => ({
    version,
    json: JSON.stringify(plans.find(({ id }) => id === stored.id)?.plan),
  });
  const [basis, setBasis] = useState(basisOf(junction));
  const version = basis.json === basisOf(junction).json ? junction.version : basis.version;
  const action = useAction(junctionEndpoints.savePlan, {
    form,
    success: t('saved'),
    onDone(saved) {
      setBasis(basisOf(saved));
      form.reset(form.getValues());
    },
  });
  const edited = { shouldDirty: true };

  async function send({ name, ...plan }: z.output<typeof schema>) {
    // Lane markings name groups by index, so they hold only while the groups keep their places.
    const placesOf = (of: SignalPlan) => String(of.groups.map(({ approach }) => approach));
    const lanes = placesOf(plan) === placesOf(stored.plan) ? stored.lanes : null;
    const saved = await action.run({
      params: { id: junction.id, planId: stored.id },
      body: { name, plan, lanes, version },
    });
    // Having been told of a colleague's change, the supervisor may save over it.
    if (!saved) setBasis(basisOf(junction));
  }

  return {
    control,
    plan,
    phases,
    groupKeys: groups.fields.map(({ id }) => id),
    isDirty,
    action,
    problems: validatePlan(plan, junction.approaches.length),
    save: form.handleSubmit(send),
    setConflicts: (conflicts: SignalPlan['conflicts']) => form.setValue('conflicts', conflicts, edited),

    setGreens(phase: number, { protectedGroups, permissiveGroups }: Phase) {
      form.setValue(`phases.${phase}.protectedGroups`, protectedGroups, edited);
      form.setValue(`phases.${phase}.permissiveGroups`, permissiveGroups, edited);
    },
    setApproach(group: number, approach: number | null) {
      form.setValue(`groups.${group}.approach`, approach, edited);
      form.setValue(`groups.${group}.kind`, approach === null ? 'pedestrian' : 'vehicle', edited);
    },
    restructure(changed: Pick<SignalPlan, 'groups' | 'conflicts' | 'phases'>) {
      form.setValue('conflicts', changed.conflicts, edited);
      groups.replace(changed.groups);
      phases.replace(changed.phases);
    },
  };
}
