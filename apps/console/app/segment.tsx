import { segmentEndpoints } from '@traffic/contract/network';
import { useTranslation } from 'react-i18next';
import { SegmentActions } from '@/components/segment/segment-actions';
import { SegmentCharts } from '@/components/segment/segment-charts';
import { SegmentSummary } from '@/components/segment/segment-summary';
import { DetailPage, Loaded } from '@/components/shared';
import { useRead } from '@/hooks/use-read';
import { useSegmentTraffic } from '@/hooks/use-segment-traffic';
import { colourTones } from '@/components/segment/appearance';

export function SegmentScreen({ id }: { id: string }) {
  const { t } = useTranslation(['map', 'common']);
  const read = useRead(segmentEndpoints.get, { params: { id } });
  const traffic = useSegmentTraffic(id, read.data);
  const badges = traffic.colour && [{ label: t(`colours.${traffic.colour}`), tone: colourTones[traffic.colour] }];
  return (
    <DetailPage title={t('common:screens.Segment')} badges={badges}>
      <Loaded read={read}>
        {(segment) => (
          <>
            <SegmentSummary segment={segment} traffic={traffic} />
            <SegmentCharts segment={segment} traffic={traffic} />
            <SegmentActions segment={segment} />
          </>
        )}
      </Loaded>
    </DetailPage>
  );
}
