import type { Segment } from '@traffic/contract/network';
import { useTranslation } from 'react-i18next';
import { mayOpen } from '@/app/navigation/routes';
import { Button } from '@/components/shared';
import { useAccount } from '@/hooks/use-account';
import { go } from '@/hooks/use-go';

export function SegmentActions({ segment: { id: segmentId, archived } }: { segment: Segment }) {
  const { t } = useTranslation('map');
  const { role } = useAccount().user;
  return (
    <>
      {mayOpen(role, 'ReportIncident') && !archived && (
        <Button
          needsServer
          variant="outline"
          label={t('segment.report')}
          onPress={() => go('ReportIncident', { segmentId })}
        />
      )}
      {mayOpen(role, 'Analytics') && (
        <Button variant="outline" label={t('segment.history')} onPress={() => go('Analytics', { segmentId })} />
      )}
      {mayOpen(role, 'Roads') && !archived && (
        <Button needsServer variant="outline" label={t('segment.edit')} onPress={() => go('Roads', { segmentId })} />
      )}
    </>
  );
}
