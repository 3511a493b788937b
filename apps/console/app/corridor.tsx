import { corridorEndpoints } from '@traffic/contract/corridors';
import { useTranslation } from 'react-i18next';
import { CoordinationSwitch } from '@/components/corridors/coordination-switch';
import { OffsetPlan } from '@/components/corridors/offset-plan';
import { TravelFacts } from '@/components/corridors/travel-facts';
import { InsetMap } from '@/components/map/inset-map';
import { Button, Card, DetailPage, Loaded, Text } from '@/components/shared';
import { useMayCall } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { go } from '@/hooks/use-go';
import { useRead } from '@/hooks/use-read';
import { coordinationBadge } from '@/utils/corridor-look';

export function CorridorScreen({ id }: { id: string }) {
  const { t } = useTranslation(['corridors', 'common']);
  const [format, mayEdit] = [useFormat(), useMayCall(corridorEndpoints.update)];
  const read = useRead(corridorEndpoints.get, { params: { id } });
  return (
    <DetailPage
      title={read.data?.name ?? t('common:screens.Corridor')}
      badges={read.data && [coordinationBadge(read.data)]}
    >
      <Loaded read={read}>
        {(corridor) => (
          <>
            <InsetMap
              height={170}
              label={corridor.name}
              focus={corridor.path}
              segmentIds={corridor.segmentIds}
              markers={corridor.stops.map((stop, index) => ({
                id: stop.id,
                position: stop.location,
                label: stop.name,
                text: String(index + 1),
                tone: 'info',
              }))}
            />
            <Card>
              <TravelFacts corridor={corridor} />
              <Text variant="secondary">
                {[
                  t('restsOn', { share: format.percent(corridor.measuredShare) }),
                  corridor.baselineIsFreeFlow && t('freeFlowBaseline'),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </Card>
            <CoordinationSwitch key={`switch ${id}`} corridor={corridor} />
            <OffsetPlan key={`plan ${id}`} corridor={corridor} />
            {mayEdit && (
              <Button variant="outline" label={t('edit')} needsServer onPress={() => go('CorridorSetup', { id })} />
            )}
          </>
        )}
      </Loaded>
    </DetailPage>
  );
}
