// Tells whether a line runs on top of roads that are already there.
import { angleBetweenDeg, lineLengthM, nearestOnLine, pointAlong, type LonLat } from '../geo';
import { pointsOf, segmentsNear, type RoadGraph } from '../graph';

/** Less than a lane: carriageways side by side are further apart. */
const SAME_ROAD_M = 3;
const SAME_DIRECTION_DEG = 30;
const TOUCHING_M = 0.2;

/** Whether, a quarter and three quarters of the way along, the line lies on a segment that runs the same way. */
export function liesOnRoad(
  graph: RoadGraph,
  line: LonLat[],
  counts: (segment: number) => boolean = () => true,
): boolean {
  const lengthM = lineLengthM(line);
  return [0.25, 0.75].every((share) => {
    const point = pointAlong(line, share * lengthM);
    return segmentsNear(graph, point, SAME_ROAD_M).some(({ segment, distanceM, alongM, bearingDeg }) => {
      // A point just past a segment's end continues that road rather than repeats it.
      const beside = alongM > TOUCHING_M && alongM < lineLengthM(pointsOf(graph, segment)) - TOUCHING_M;
      const sameWay = angleBetweenDeg(bearingDeg, nearestOnLine(line, point).bearingDeg) <= SAME_DIRECTION_DEG;
      return counts(segment) && sameWay && (beside || distanceM <= TOUCHING_M);
    });
  });
}
