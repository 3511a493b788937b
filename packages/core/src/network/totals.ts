// The size of a network, archived segments left out.
import type { Bounds } from '../geo';
import { hasFlag, type RoadGraph } from '../graph';

export interface NetworkTotals {
  segments: number;
  /** Each direction counts. */
  lengthKm: number;
  bounds: Bounds | null;
}

export function totalsOf(graph: RoadGraph): NetworkTotals {
  const { coordinates, pointStart } = graph;
  let [segments, lengthM, west, south, east, north] = [0, 0, Infinity, Infinity, -Infinity, -Infinity];
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    if (hasFlag(graph, segment, 'archived')) continue;
    segments++;
    lengthM += graph.lengthM[segment]!;
    for (let at = 2 * pointStart[segment]!; at < 2 * pointStart[segment + 1]!; at += 2) {
      west = Math.min(west, coordinates[at]!);
      east = Math.max(east, coordinates[at]!);
      south = Math.min(south, coordinates[at + 1]!);
      north = Math.max(north, coordinates[at + 1]!);
    }
  }
  return { segments, lengthKm: lengthM / 1000, bounds: segments > 0 ? [west, south, east, north] : null };
}
