import { incidentEndpoints } from '@traffic/contract/incidents';
import { trafficEndpoints } from '@traffic/contract/traffic';
import { MINUTE_MS } from '@traffic/core/time';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { IncidentList } from '@/components/incidents/incident-list';
import { InForceNow } from '@/components/junctions/in-force-now';
import { LiveMap } from '@/components/map/live-map';
import { Page } from '@/components/shared';
import { useAccount, useMayCall } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useIsDesk } from '@/hooks/use-theme';
import { useOpenScreens } from '@/stores/open-screens';

function MapInTab() {
  const inSight = useOpenScreens(({ section, recordId }) => section === 'Map' && !recordId);
  return <LiveMap asleep={useDeferredValue(!inSight)} />;
}

/** On the desk the map has a pane of its own, and this screen is the list beside it. */
export function MapScreen() {
  const { t } = useTranslation('map');
  const isDesk = useIsDesk();
  const format = useFormat();
  const { name } = useAccount().tenant;
  const inControlRoom = useMayCall(incidentEndpoints.report);
  const latestMinute = useRead(trafficEndpoints.feedHealth).data?.latestMinute;
  // A reading is named by the start of its minute, and is news at the end of it.
  const updated = latestMinute && t('updated', { time: format.time(Date.parse(latestMinute) + MINUTE_MS) });
  return (
    <Page fill title={t('title')} eyebrow={updated ? `${name} · ${updated}` : name}>
      {isDesk ? <IncidentList footer={inControlRoom && <InForceNow />} /> : <MapInTab />}
    </Page>
  );
}
