// A GIS snaps a new line onto the side of another without adding a point there, and the two would never meet.
import Flatbush from 'flatbush';
import { boundsAround, boundsOf, cutLine, distanceM, nearestOnLine, type LonLat } from '../geo';
import { placeKey, withoutRepeats } from './position';
import type { SurveyedRoad } from './survey';

const TOUCHING_M = 0.5;

/** The point of the road that the end joins: one that it has close by, or else the end itself, added to it. */
function joint(road: SurveyedRoad, end: LonLat): LonLat | undefined {
  const { distanceM: awayM, alongM } = nearestOnLine(road.points, end);
  if (awayM > TOUCHING_M) return undefined;
  const close = road.points.find((point) => distanceM(point, end) <= 2 * TOUCHING_M);
  if (close) return close;
  const [before, after] = cutLine(road.points, [alongM]);
  road.points = [...before!.slice(0, -1), end, ...after!.slice(1)];
  return end;
}

/** Gives each road that ends on another, and on nothing else, a point in common with it. */
export function joinLooseEnds(roads: SurveyedRoad[]): void {
  const lines = roads.filter(({ points }) => points.length >= 2);
  if (lines.length < 2) return;
  const index = new Flatbush(lines.length);
  const visits = new Map<string, number>();
  for (const { points } of lines) {
    index.add(...boundsOf(points));
    visits.set(placeKey(points[0]!), 0).set(placeKey(points.at(-1)!), 0);
  }
  index.finish();
  for (const key of lines.flatMap(({ points }) => points.map(placeKey).filter((key) => visits.has(key)))) {
    visits.set(key, visits.get(key)! + 1);
  }

  for (const road of lines) {
    for (const position of [0, -1]) {
      const end = road.points.at(position)!;
      if (visits.get(placeKey(end)) !== 1) continue;
      for (const other of index.search(...boundsAround(end, TOUCHING_M)).sort((a, b) => a - b)) {
        const point = lines[other] === road || lines[other]!.points.length < 2 ? undefined : joint(lines[other]!, end);
        if (!point) continue;
        road.points = withoutRepeats(road.points.with(position, point));
        visits.set(placeKey(point), 2);
        break;
      }
    }
  }
}
