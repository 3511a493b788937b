// What stands on the live map: junctions, incidents, corridors and emergency vehicles.
import { corridorEndpoints } from '@traffic/contract/corridors';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { junctionEndpoints, type JunctionSummary } from '@traffic/contract/junctions';
import type { MapLevel } from '@traffic/contract/map';
import { boundsOverlap, distanceM, lineLengthM, pointAlong, type LonLat } from '@traffic/core/geo';
import { boundsOfView } from '@traffic/core/map';
import { useTranslation } from 'react-i18next';
import { mayOpen } from '@/app/navigation/routes';
import { LiveApproaches } from '@/components/map/live-approaches';
import type { MapLine, MapMarker } from '@/components/map/map-props';
import { vehicleIcons } from '@/components/priority/appearance';
import { incidentIcons, severityTone } from '@/utils/incident-look';
import { stateLooks } from '@/utils/junction-look';
import { useAccount } from './use-account';
import { useFormat } from './use-format';
import { go } from './use-go';
import type { MapCamera } from './use-map-camera';
import { usePriorityNow } from './use-priority-now';
import { useRead } from './use-read';

export const LIVE_APPROACHES_FROM_ZOOM = 15;
const MOST_LIVE_JUNCTIONS = 12;
/** Beyond this many in view, junctions that need no attention would only hide the roads. */
const MOST_QUIET_JUNCTIONS = 120;
const MARGIN_PX = 200;

const isQuiet = ({ state }: JunctionSummary) => state === 'normal' || state === 'coordinated';

export function useLiveMarkers(level: MapLevel, { view, size }: MapCamera) {
  const { t } = useTranslation(['map', 'junctions', 'incidents']);
  const format = useFormat();
  const { role } = useAccount().user;
  const junctions = useRead(junctionEndpoints.list).data ?? [];
  const incidents = useRead(incidentEndpoints.list).data ?? [];
  const corridors = useRead(corridorEndpoints.list, undefined, { enabled: level === 'macro' }).data ?? [];
  const { vehicles, calls } = usePriorityNow();

  const reach = view && size && boundsOfView(view, size, MARGIN_PX);
  const inView = (position: LonLat) => reach !== undefined && boundsOverlap(reach, [...position, ...position]);
  const awayM = ({ location }: JunctionSummary) => (view ? distanceM(location, view.centre) : 0);
  const nearestFirst = [...junctions].sort((a, b) => awayM(a) - awayM(b));
  const visible = nearestFirst.filter(({ location }) => inView(location));
  const showsQuiet = level !== 'macro' && visible.length <= MOST_QUIET_JUNCTIONS;
  const showsLive = level === 'micro' && view !== undefined && view.zoom >= LIVE_APPROACHES_FROM_ZOOM;

  const junctionMarkers = visible
    .filter((junction) => showsQuiet || !isQuiet(junction))
    .map((junction, rank): MapMarker => {
      const { id, name, location, state } = junction;
      const live = showsLive && rank < MOST_LIVE_JUNCTIONS;
      const { icon, tone } = stateLooks[state];
      return {
        id,
        position: location,
        label: `${name}, ${t(`junctions:states.${state}`)}`,
        tone: state === 'normal' ? 'accent' : tone,
        icon: isQuiet(junction) ? undefined : icon,
        caption: live ? name : undefined,
        content: live ? <LiveApproaches junction={junction} /> : undefined,
        onPress: () => go('Junction', { id }),
      };
    });

  const incidentMarkers = incidents
    .filter(({ location }) => inView(location))
    .map(({ id, type, severity, road, location }): MapMarker => ({
      id,
      position: location,
      label: t('incidentMarker', { type: t(`incidents:types.${type}`), severity, road: format.phrase(road) }),
      tone: severityTone(severity),
      icon: incidentIcons[type],
      prominent: true,
      onPress: () => go('Incident', { id }),
    }));

  const shownCorridors = level === 'macro' ? corridors.filter(({ path }) => path.length >= 2) : [];
  const corridorMarkers = shownCorridors.map(({ id, name, path, travelSec }): MapMarker => {
    const caption = travelSec === null ? name : `${name} · ${format.duration(travelSec)}`;
    return {
      id,
      position: pointAlong(path, lineLengthM(path) / 4),
      label: caption,
      caption,
      tone: 'accent',
      icon: 'swap-horizontal',
      onPress: mayOpen(role, 'Corridor') ? () => go('Corridor', { id }) : () => go('Analytics', { corridorId: id }),
    };
  });

  const vehicleMarkers = vehicles.map(({ id, callSign, kind, location }): MapMarker => {
    const call = calls.find(({ vehicleId }) => vehicleId === id);
    const onPress = call && (() => go('Junction', { id: call.junctionId }));
    return {
      id,
      position: location,
      label: callSign,
      caption: callSign,
      tone: 'priority',
      icon: vehicleIcons[kind],
      glides: true,
      onPress,
    };
  });

  return {
    markers: [...junctionMarkers, ...corridorMarkers, ...incidentMarkers, ...vehicleMarkers],
    corridorLines: shownCorridors.map(({ path }): MapLine => ({ points: path, tone: 'quiet' })),
    nearestJunction: nearestFirst[0],
    hasNoCorridors: level === 'macro' && shownCorridors.length === 0,
  };
}
