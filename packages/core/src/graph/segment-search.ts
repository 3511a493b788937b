// Finds segments by place.
import Flatbush from 'flatbush';
import { boundsAround, nearestOnLine, type Bounds, type LineMatch, type LonLat } from '../geo';
import { hasFlag, pointsOf, type RoadGraph } from './road-graph';

export interface SegmentMatch extends LineMatch {
  segment: number;
}

const indexes = new WeakMap<Float64Array, Flatbush>();

/** Built on first use, and shared by graphs that share their geometry. A million segments take a third of a second. */
function indexOf({ segmentCount, pointStart, coordinates }: RoadGraph): Flatbush {
  const known = indexes.get(coordinates);
  if (known) return known;
  const index = new Flatbush(segmentCount);
  for (let segment = 0; segment < segmentCount; segment++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let at = 2 * pointStart[segment]!; at < 2 * pointStart[segment + 1]!; at += 2) {
      west = Math.min(west, coordinates[at]!);
      east = Math.max(east, coordinates[at]!);
      south = Math.min(south, coordinates[at + 1]!);
      north = Math.max(north, coordinates[at + 1]!);
    }
    index.add(west, south, east, north);
  }
  index.finish();
  indexes.set(coordinates, index);
  return index;
}

/** Segments in use whose bounding box touches the bounds, in no order. */
export const segmentsWithin = (graph: RoadGraph, bounds: Bounds): number[] =>
  graph.segmentCount === 0 ? [] : indexOf(graph).search(...bounds, (segment) => !hasFlag(graph, segment, 'archived'));

/** Nearest first. Both directions of a two-way road match; tell them apart by `bearingDeg`. */
export const segmentsNear = (graph: RoadGraph, point: LonLat, radiusM: number): SegmentMatch[] =>
  segmentsWithin(graph, boundsAround(point, radiusM))
    .map((segment) => ({ segment, ...nearestOnLine(pointsOf(graph, segment), point) }))
    .filter((match) => match.distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM || a.segment - b.segment);
