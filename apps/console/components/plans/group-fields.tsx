import type { JunctionDetail } from '@traffic/contract/junctions';
import { approachLabel } from '@traffic/core/graph';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useNetworkStyles } from '@/components/network/styles/network.styles';
import { Button, Card, Choice, Column, Divider, FieldFrame, IconButton, Row, TextField } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import type { PlanForm } from '@/hooks/use-plan-form';
import { addGroup, conflictsWith, removeGroup, toggleConflict } from '@/utils/plan-edits';
import { GroupTicks } from './group-ticks';

/** The signal groups, each with its row of the conflict table. */
export function GroupFields({ form, approaches }: { form: PlanForm; approaches: JunctionDetail['approaches'] }) {
  const { t } = useTranslation(['junctions', 'common']);
  const format = useFormat();
  const styles = useNetworkStyles();
  const { control, plan, groupKeys } = form;
  const places = [
    ...approaches.map((approach, value) => ({
      value: value as number | null,
      label: `${value + 1} · ${format.phrase(approachLabel(approach))}`,
    })),
    { value: null, label: t('crossing') },
  ];
  return (
    <Card
      label={t('editor.groups')}
      aside={
        <Button
          variant="link"
          icon="add"
          label={t('editor.addGroup')}
          onPress={() => form.restructure(addGroup(plan))}
        />
      }
    >
      {plan.groups.map(({ name, approach }, group) => (
        <Fragment key={groupKeys[group] ?? group}>
          {group > 0 && <Divider />}
          <Row align="flex-start">
            <Column style={{ width: 72 }}>
              <TextField control={control} name={`groups.${group}.name`} label={t('editor.groupName')} />
            </Column>
            <FieldFrame grow label={t('editor.controls')}>
              <Choice
                label={t('editor.controls')}
                options={places}
                value={approach}
                onChange={(chosen) => form.setApproach(group, chosen)}
              />
            </FieldFrame>
            <Column style={styles.besideField}>
              <IconButton
                icon="trash-outline"
                tone="danger"
                label={`${t('common:delete')}: ${name}`}
                onPress={() => form.restructure(removeGroup(plan, group))}
              />
            </Column>
          </Row>
          <GroupTicks
            label={t('editor.conflictsOf', { name })}
            groups={plan.groups}
            except={group}
            isTicked={(other) => conflictsWith(plan.conflicts, group, other)}
            onToggle={(other) => form.setConflicts(toggleConflict(plan.conflicts, group, other))}
          />
        </Fragment>
      ))}
    </Card>
  );
}
