import { junctionEndpoints } from '@traffic/contract/junctions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanEditor } from '@/components/plans/plan-editor';
import { Button, Chips, Loaded, Page, Row } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useRead } from '@/hooks/use-read';
import { planInUse } from '@/utils/junction-look';

export function PlanSetupScreen({ junctionId }: { junctionId: string }) {
  const { t } = useTranslation(['junctions', 'common']);
  const params = { id: junctionId };
  const read = useRead(junctionEndpoints.get, { params });
  const [chosenId, setChosenId] = useState<string>();
  const add = useAction(junctionEndpoints.addPlan, { onDone: ({ plans }) => setChosenId(plans.at(-1)!.id) });
  return (
    <Page title={t('common:screens.PlanSetup')} eyebrow={read.data?.name}>
      <Loaded read={read}>
        {(junction) => {
          const { plans } = junction;
          const stored = plans.find(({ id }) => id === chosenId) ?? planInUse(junction);
          const body = { name: t('editor.newName', { number: plans.length + 1 }) };
          const picker = (isDirty: boolean) => (
            <Row wrap spread>
              <Chips
                label={t('equipment.plans')}
                options={plans.map(({ id, name }) => ({ value: id, label: name }))}
                value={stored.id}
                disabled={isDirty}
                onChange={setChosenId}
              />
              <Button
                variant="link"
                icon="add"
                label={t('editor.addPlan')}
                action={add}
                disabled={isDirty}
                onPress={() => add.run({ params, body })}
              />
            </Row>
          );
          return <PlanEditor key={stored.id} junction={junction} stored={stored} picker={picker} />;
        }}
      </Loaded>
    </Page>
  );
}
