import { useTranslation } from 'react-i18next';
import { Button, Card, NumberField, Row, TextField } from '@/components/shared';
import type { PlanForm } from '@/hooks/use-plan-form';
import { toggleGreen } from '@/utils/plan-edits';
import { GroupTicks } from './group-ticks';
import { PlanProblems } from './plan-problems';

const TIME_ROWS = [
  ['greenSec', 'minGreenSec', 'maxGreenSec'],
  ['yellowSec', 'allRedSec', 'pedestrianClearanceSec'],
] as const;

export function PhaseFields({ form, index }: { form: PlanForm; index: number }) {
  const { t } = useTranslation(['junctions', 'common']);
  const { control, plan, phases } = form;
  const phase = plan.phases[index];
  const title = t('editor.phase', { number: index + 1 });
  if (!phase) return null;
  return (
    <Card
      label={title}
      aside={
        <Row gap={16}>
          {index > 0 && (
            <Button
              variant="link"
              label={t('editor.earlier')}
              spokenLabel={`${t('editor.earlier')}: ${title}`}
              onPress={() => phases.move(index, index - 1)}
            />
          )}
          {plan.phases.length > 2 && (
            <Button
              variant="link"
              tone="danger"
              label={t('common:delete')}
              spokenLabel={`${t('common:delete')}: ${title}`}
              onPress={() => phases.remove(index)}
            />
          )}
        </Row>
      }
    >
      <TextField control={control} name={`phases.${index}.name`} label={t('editor.phaseName')} />
      {TIME_ROWS.map((times) => (
        <Row key={times[0]} align="flex-end">
          {times.map((time) => (
            <NumberField
              key={time}
              grow
              control={control}
              name={`phases.${index}.${time}`}
              label={t(`editor.${time}`)}
            />
          ))}
        </Row>
      ))}
      {(['protectedGroups', 'permissiveGroups'] as const).map((kind) => (
        <GroupTicks
          key={kind}
          label={t(`editor.${kind}`)}
          groups={plan.groups}
          isTicked={(group) => phase[kind].includes(group)}
          onToggle={(group) => form.setGreens(index, toggleGreen(phase, kind, group))}
        />
      ))}
      <PlanProblems problems={form.problems.filter(({ field }) => field.startsWith(`phases.${index}.`))} />
    </Card>
  );
}
