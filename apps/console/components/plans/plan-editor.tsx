import { junctionEndpoints, type JunctionDetail, type StoredPlan } from '@traffic/contract/junctions';
import { cycleSecOf, timingOf } from '@traffic/core/plans';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JunctionDiagram } from '@/components/junctions/junction-diagram';
import { PlanBar } from '@/components/junctions/plan-bar';
import { Button, Card, ConfirmSheet, LeaveGuard, Notice, NumberField, Row, Text, TextField } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { usePlanForm } from '@/hooks/use-plan-form';
import { GroupFields } from './group-fields';
import { PhaseFields } from './phase-fields';
import { PlanProblems } from './plan-problems';

interface PlanEditorProps {
  junction: JunctionDetail;
  stored: StoredPlan;
  /** The way to the junction's other plans, which is closed while there are unsaved changes. */
  picker(isDirty: boolean): ReactNode;
}

export function PlanEditor({ junction, stored, picker }: PlanEditorProps) {
  const { t } = useTranslation(['junctions', 'common']);
  const form = usePlanForm(junction, stored);
  const { control, plan, phases, problems, isDirty } = form;
  const [asking, setAsking] = useState<'confirm' | 'remove' | 'replace'>();
  const close = () => setAsking(undefined);
  const params = { id: junction.id, planId: stored.id };
  const confirm = useAction(junctionEndpoints.confirmPlan, { success: t('editor.confirm.done'), onDone: close });
  const remove = useAction(junctionEndpoints.removePlan, { success: t('editor.remove.done'), onDone: close });
  const [isDraft, isInUse, isSafe] = [stored.status === 'draft', stored.id === junction.planId, problems.length === 0];
  const goesLive = !isDraft && isInUse && junction.controller !== null;

  const questions = {
    confirm: { action: confirm, onConfirm: () => confirm.run({ params, body: { version: junction.version } }) },
    remove: { action: remove, onConfirm: () => remove.run({ params }), tone: 'danger' as const },
    replace: { action: form.action, onConfirm: () => form.save().then(close) },
  };
  // The bar stays while a half-typed time is out of range, so that the fields below it do not jump.
  const drawn = isSafe ? plan : stored.plan;
  const outsidePhases = problems.filter(({ field }) => !field.startsWith('phases.'));

  return (
    <>
      {picker(isDirty)}
      <Notice
        tone={isDraft ? 'caution' : 'good'}
        text={t(isDraft ? 'editor.isDraft' : isInUse ? 'editor.isInUse' : 'editor.isConfirmed')}
      />
      <Card>
        <JunctionDiagram approaches={junction.approaches} exitBearingsDeg={junction.exitBearingsDeg} />
        <PlanBar plan={drawn} greensSec={timingOf(drawn).greensSec} />
        <Text variant="secondary">
          {t(isSafe ? 'splits.cycle' : 'editor.savedCycle', { seconds: cycleSecOf(drawn) })}
        </Text>
        <Row align="flex-start">
          <TextField grow control={control} name="name" label={t('editor.name')} />
          <NumberField grow control={control} name="offsetSec" label={t('editor.offsetSec')} />
        </Row>
      </Card>
      {phases.fields.map(({ id }, index) => (
        <PhaseFields key={id} form={form} index={index} />
      ))}
      <Button
        variant="outline"
        icon="add"
        label={t('editor.addPhase')}
        onPress={() =>
          phases.append({
            ...plan.phases.at(-1)!,
            name: String(plan.phases.length + 1),
            protectedGroups: [],
            permissiveGroups: [],
          })
        }
      />
      <GroupFields form={form} approaches={junction.approaches} />
      <PlanProblems problems={outsidePhases} />
      {problems.length > outsidePhases.length && <Notice tone="danger" icon="arrow-up" text={t('editor.seePhases')} />}
      <Button
        variant={isDirty ? 'solid' : 'outline'}
        label={t('editor.save')}
        action={form.action}
        disabled={!isDirty || !isSafe}
        onPress={() => (goesLive ? setAsking('replace') : form.save())}
      />
      {isDraft && (
        <Button
          label={t('editor.confirm.label')}
          action={confirm}
          disabled={isDirty || !isSafe}
          onPress={() => setAsking('confirm')}
        />
      )}
      {!isInUse && (
        <Button
          variant="outline"
          tone="danger"
          label={t('editor.remove.label')}
          action={remove}
          onPress={() => setAsking('remove')}
        />
      )}
      {asking && (
        <ConfirmSheet
          open
          onClose={close}
          title={t(`editor.${asking}.label`)}
          message={t(`editor.${asking}.hint`, { name: stored.name })}
          confirmLabel={t('common:confirm')}
          {...questions[asking]}
        />
      )}
      <LeaveGuard control={control} />
    </>
  );
}
