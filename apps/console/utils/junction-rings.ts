// Junctions as plain rings, on a map where one is chosen or placed.
import type { JunctionSummary } from '@traffic/contract/junctions';
import { distanceM, type LonLat } from '@traffic/core/geo';
import type { MapMarker } from '@/components/map/map-props';

/** More than this would hide the roads and slow the map. */
const MOST_RINGS = 120;

/** Of too many, those nearest to `near` are drawn; with nowhere to be near, none. */
export function junctionRings(
  junctions: JunctionSummary[],
  near: LonLat | null | undefined,
  onChoose?: (id: string) => void,
): MapMarker[] {
  if (!near && junctions.length > MOST_RINGS) return [];
  return junctions
    .map((junction) => ({ junction, awayM: near ? distanceM(near, junction.location) : 0 }))
    .sort((one, other) => one.awayM - other.awayM)
    .slice(0, MOST_RINGS)
    .map(({ junction: { id, name, location } }) => ({
      id,
      position: location,
      label: name,
      tone: 'accent',
      onPress: onChoose && (() => onChoose(id)),
    }));
}
