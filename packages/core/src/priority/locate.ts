// Puts a vehicle on the road graph.
import { angleBetweenDeg, distanceM } from '../geo';
import { segmentsNear, walk, type RoadGraph, type SegmentMatch } from '../graph';
import type { Track } from './fixes';

const OFF_ROAD_M = 25;
const WORST_HEADING_DEG = 70;
const METRES_PER_DEGREE_OFF = 0.2;
/** A road that the vehicle cannot have reached, such as the one under its flyover, must fit this much better. */
const JUMP_COST_M = 15;
const REACH_SLACK_M = 30;

/** The segments that a vehicle can have got to from `from` in about `travelledM`. */
export const segmentsReached = (graph: RoadGraph, from: number, travelledM: number): Set<number> =>
  new Set(walk(graph, from, 'downstream', 1.5 * travelledM + REACH_SLACK_M).map(({ segment }) => segment));

/** Undefined when no road fits both the place and the heading. */
export function locate(graph: RoadGraph, track: Track, last: SegmentMatch | undefined): SegmentMatch | undefined {
  const { location, headingDeg } = track;
  if (headingDeg === null) return undefined;
  const reached = last && segmentsReached(graph, last.segment, distanceM(last.point, location)).add(last.segment);
  let best: SegmentMatch | undefined;
  let bestCostM = Infinity;
  for (const match of segmentsNear(graph, location, OFF_ROAD_M)) {
    const offDeg = angleBetweenDeg(headingDeg, match.bearingDeg);
    const jumpM = reached && !reached.has(match.segment) ? JUMP_COST_M : 0;
    const costM = match.distanceM + offDeg * METRES_PER_DEGREE_OFF + jumpM;
    if (offDeg <= WORST_HEADING_DEG && costM < bestCostM) [best, bestCostM] = [match, costM];
  }
  return best;
}
