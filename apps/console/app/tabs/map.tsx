import { useTranslation } from 'react-i18next';
import { IncidentList } from '@/components/incidents/incident-list';
import { InForceNow } from '@/components/junctions/in-force-now';
import { LiveMap } from '@/components/map/live-map';
import { Page } from '@/components/shared';
import { useIsDesk } from '@/hooks/use-theme';

export function MapScreen() {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  return (
    <Page fill title={t('screens.Map')}>
      {isDesk ? <IncidentList footer={<InForceNow />} /> : <LiveMap />}
    </Page>
  );
}
