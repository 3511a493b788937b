import { junctionEndpoints } from '@traffic/contract/junctions';
import { useTranslation } from 'react-i18next';
import { Badge, Card, LinkRow, Loaded } from '@/components/shared';
import { go } from '@/hooks/use-go';
import { useRead } from '@/hooks/use-read';
import { junctionBadge, planInUse } from '@/utils/junction-look';

const stepLook = (done: boolean) =>
  done ? ({ icon: 'checkmark', tone: 'good' } as const) : ({ icon: 'ellipse-outline', tone: 'caution' } as const);

/** Nothing is sent to a junction until it has a controller and a confirmed plan. */
export function CommissioningSteps({ junctionId }: { junctionId: string }) {
  const { t } = useTranslation('network');
  const read = useRead(junctionEndpoints.get, { params: { id: junctionId } });
  return (
    <Card label={t('junction.steps')} aside={read.data && <Badge {...junctionBadge(read.data)} />}>
      <Loaded read={read}>
        {(junction) => {
          const { controller } = junction;
          const confirmed = planInUse(junction).status === 'confirmed';
          return (
            <>
              <LinkRow
                {...stepLook(confirmed)}
                title={t('junction.plan')}
                subtitle={t(confirmed ? 'junction.planDone' : 'junction.planToDo')}
                onPress={() => go('PlanSetup', { junctionId })}
              />
              <LinkRow
                {...stepLook(controller !== null)}
                title={t('junction.controller')}
                subtitle={t(controller ? 'junction.controllerDone' : 'junction.controllerToDo')}
                onPress={() => (controller ? go('Device', { id: controller.id }) : go('DeviceSetup', { junctionId }))}
              />
              <LinkRow
                icon="pulse-outline"
                title={t('junction.live')}
                subtitle={t('junction.liveHint')}
                onPress={() => go('Junction', { id: junctionId })}
              />
            </>
          );
        }}
      </Loaded>
    </Card>
  );
}
