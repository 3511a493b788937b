// The size of a network, archived segments left out.
import { boundsOf, type Bounds } from '../geo';
import { boundsOfSegment, hasFlag, type RoadGraph } from '../graph';

export interface NetworkTotals {
  segments: number;
  /** Each direction counts. */
  lengthKm: number;
  bounds: Bounds | null;
}

export function totalsOf(graph: RoadGraph): NetworkTotals {
  const bounds = boundsOf([]);
  let [segments, lengthM] = [0, 0];
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    if (hasFlag(graph, segment, 'archived')) continue;
    segments++;
    lengthM += graph.lengthM[segment]!;
    boundsOfSegment(graph, segment, bounds);
  }
  return { segments, lengthKm: lengthM / 1000, bounds: segments > 0 ? bounds : null };
}
