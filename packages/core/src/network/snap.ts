// Finds where a drawn line meets the roads that are there.
import { boundsOf, distanceM, type LonLat } from '../geo';
import { endOf, pointsOf, segmentsNear, segmentsWithin, startOf, type RoadGraph } from '../graph';
import { onGrid } from './position';

/** This close to a segment's end, a road joins there rather than leave a sliver. */
const END_SNAP_M = 6;
/** A drawn point this close to a road is on it. */
export const ON_ROAD_M = 3;

export interface Snap {
  point: LonLat;
  segment: number;
  /** Missing when the point is inside the segment, which then has to be split. */
  node?: number;
}

export function snapToRoad(
  graph: RoadGraph,
  point: LonLat,
  radiusM: number,
  maySplit: (segment: number) => boolean = () => true,
): Snap | undefined {
  const match = segmentsNear(graph, point, radiusM)[0];
  if (!match) return undefined;
  const { segment } = match;
  const start = { segment, point: startOf(graph, segment), node: graph.fromNode[segment] };
  const end = { segment, point: endOf(graph, segment), node: graph.toNode[segment] };
  const nearer = distanceM(match.point, start.point) <= distanceM(match.point, end.point) ? start : end;
  const inside = distanceM(match.point, nearer.point) > END_SNAP_M && maySplit(segment);
  return inside ? { segment, point: onGrid(match.point) } : nearer;
}

/** How far along the first leg the second crosses it, from 0 to 1. */
function crossingShare([ax, ay]: LonLat, [bx, by]: LonLat, [cx, cy]: LonLat, [dx, dy]: LonLat): number | undefined {
  const determinant = (bx - ax) * (dy - cy) - (by - ay) * (dx - cx);
  const first = ((cx - ax) * (dy - cy) - (cy - ay) * (dx - cx)) / determinant;
  const second = ((cx - ax) * (by - ay) - (cy - ay) * (bx - ax)) / determinant;
  return first > 0 && first < 1 && second >= 0 && second <= 1 ? first : undefined;
}

/** The line with a point added wherever it crosses a road. */
export function withCrossings(graph: RoadGraph, line: readonly LonLat[]): LonLat[] {
  const points = [line[0]!];
  for (const [index, to] of line.slice(1).entries()) {
    const from = line[index]!;
    const shares = segmentsWithin(graph, boundsOf([from, to])).flatMap((segment) => {
      const road = pointsOf(graph, segment);
      return road.slice(1).flatMap((end, leg) => crossingShare(from, to, road[leg]!, end) ?? []);
    });
    for (const share of shares.sort((a, b) => a - b)) {
      const point: LonLat = [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
      if (distanceM(point, points.at(-1)!) > ON_ROAD_M && distanceM(point, to) > ON_ROAD_M) points.push(point);
    }
    points.push(to);
  }
  return points;
}
