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
const FULL_PINS_FROM_ZOOM = 12;
const MARGIN_PX = 200;
const NONE: never[] = [];

const isQuiet = ({ state }: JunctionSummary) => state === 'normal' || state === 'coordinated';

/** Apart from the view, so that moving the map leaves each pin's marker as it was and does not render it again. */
function useJunctionPins(junctions: JunctionSummary[], distant: boolean) {
  const { t } = useTranslation('junctions');
  return junctions.map((junction) => {
    const { id, name, location, state } = junction;
    const { icon, tone } = stateLooks[state];
    const marker: MapMarker = {
      id,
      position: location,
      label: `${name}, ${t(`states.${state}`)}`,
      tone: state === 'normal' ? 'accent' : tone,
      icon: isQuiet(junction) ? undefined : icon,
      distant,
      onPress: () => go('Junction', { id }),
    };
    return { junction, marker };
  });
}

export function useLiveMarkers(level: MapLevel, { view, uncovered, size }: MapCamera) {
  const { t } = useTranslation(['map', 'incidents']);
  const format = useFormat();
  const { role } = useAccount().user;
  const junctions = useRead(junctionEndpoints.list).data ?? NONE;
  const incidents = useRead(incidentEndpoints.list).data ?? NONE;
  const corridors = useRead(corridorEndpoints.list, undefined, { enabled: level === 'macro' }).data;
  const pins = useJunctionPins(junctions, view !== undefined && view.zoom < FULL_PINS_FROM_ZOOM);
  const { vehicles, calls } = usePriorityNow();

  const reach = view && size && boundsOfView(view, size, MARGIN_PX);
  const inView = (position: LonLat) => reach !== undefined && boundsOverlap(reach, [...position, ...position]);
  const byDistance = pins.map((pin) => ({
    ...pin,
    awayM: uncovered ? distanceM(pin.marker.position, uncovered.centre) : 0,
  }));
  const visible = byDistance.filter(({ marker }) => inView(marker.position));
  const nearestFirst = [...byDistance].sort((one, other) => one.awayM - other.awayM);
  const showsQuiet = level !== 'macro' && visible.length <= MOST_QUIET_JUNCTIONS;
  const showsLive = level === 'micro' && view !== undefined && view.zoom >= LIVE_APPROACHES_FROM_ZOOM;

  const live = showsLive ? nearestFirst.slice(0, MOST_LIVE_JUNCTIONS) : [];
  const junctionMarkers = visible
    .filter(({ junction }) => showsQuiet || !isQuiet(junction))
    .map((pin): MapMarker => {
      const { junction, marker } = pin;
      if (!live.includes(pin)) return marker;
      return { ...marker, caption: junction.name, content: <LiveApproaches junction={junction} /> };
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

  const shownCorridors = level === 'macro' && corridors ? corridors.filter(({ path }) => path.length >= 2) : [];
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
    nearestJunction: nearestFirst[0]?.junction,
    hasNoCorridors: level === 'macro' && corridors !== undefined && shownCorridors.length === 0,
  };
}
