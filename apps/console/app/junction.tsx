import { junctionEndpoints } from '@traffic/contract/junctions';
import { useTranslation } from 'react-i18next';
import { ApproachesCard } from '@/components/junctions/approaches-card';
import { EquipmentCard } from '@/components/junctions/equipment-card';
import { JunctionDiagram } from '@/components/junctions/junction-diagram';
import { JunctionNotices } from '@/components/junctions/junction-notices';
import { ModeCard } from '@/components/junctions/mode-card';
import { PlanCard } from '@/components/junctions/plan-card';
import { RecentChanges } from '@/components/junctions/recent-changes';
import { InsetMap } from '@/components/map/inset-map';
import { PriorityCard } from '@/components/priority/priority-card';
import { Card, DetailPage, Loaded } from '@/components/shared';
import { useJunctionLive } from '@/hooks/use-junction-live';
import { usePriorityNow } from '@/hooks/use-priority-now';
import { useRead } from '@/hooks/use-read';
import { useIsDesk } from '@/hooks/use-theme';
import { junctionBadge, stateLooks } from '@/utils/junction-look';

/** Greens are retuned about once a cycle, which is not announced. */
const TIMING_POLL_MS = 10_000;

export function JunctionScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const read = useRead(junctionEndpoints.get, { params: { id } }, { everyMs: TIMING_POLL_MS });
  const live = useJunctionLive(id);
  const calls = usePriorityNow().calls.filter(({ junctionId }) => junctionId === id);
  return (
    <DetailPage title={read.data?.name ?? t('screens.Junction')} badges={read.data && [junctionBadge(read.data)]}>
      <Loaded read={read}>
        {(junction) => (
          <>
            {isDesk && (
              <InsetMap
                label={junction.name}
                focus={[junction.location]}
                markers={[
                  {
                    id,
                    position: junction.location,
                    label: junction.name,
                    prominent: true,
                    ...stateLooks[junction.state],
                  },
                ]}
              />
            )}
            <JunctionNotices junction={junction} />
            <Card>
              <JunctionDiagram {...junction} live={live} calls={calls} />
            </Card>
            <PlanCard key={`plan ${id}`} junction={junction} live={live} />
            <ModeCard key={`mode ${id}`} junction={junction} />
            <PriorityCard junctionId={id} />
            <ApproachesCard junction={junction} live={live} />
            <RecentChanges junctionId={id} />
            <EquipmentCard junctionId={id} />
          </>
        )}
      </Loaded>
    </DetailPage>
  );
}
