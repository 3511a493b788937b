// Which turns a driver may take. A ban is kept as a flag on the segment that leads into the junction.
import { bearingDeg, turnDeg } from '../geo';
import { hasFlag, segmentFlags, segmentsAfter, type LonLat, type RoadGraph } from './road-graph';

export const turnBans = { left: 'noLeftTurn', straight: 'noStraightOn', right: 'noRightTurn' } as const;
export type TurnSide = keyof typeof turnBans;
export const turnSides = Object.keys(turnBans) as TurnSide[];

const ANY_BAN = segmentFlags.noLeftTurn | segmentFlags.noStraightOn | segmentFlags.noRightTurn;
const WIDEST_STRAIGHT_DEG = 45;

const pointAt = ({ coordinates }: RoadGraph, point: number): LonLat => [
  coordinates[2 * point]!,
  coordinates[2 * point + 1]!,
];
const bearingFrom = (graph: RoadGraph, point: number) => bearingDeg(pointAt(graph, point), pointAt(graph, point + 1));

/** The direction of travel at the very start of a segment, and at its very end. */
export const startBearingOf = (graph: RoadGraph, segment: number): number =>
  bearingFrom(graph, graph.pointStart[segment]!);
export const endBearingOf = (graph: RoadGraph, segment: number): number =>
  bearingFrom(graph, graph.pointStart[segment + 1]! - 2);

/** Only the straightest exit is straight on, so that the two arms of a fork can be told apart. */
export function turnSideOf(graph: RoadGraph, from: number, to: number): TurnSide {
  const angleTo = (exit: number) => turnDeg(endBearingOf(graph, from), startBearingOf(graph, exit));
  const [straightDeg = Infinity] = segmentsAfter(graph, from)
    .map(angleTo)
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  const fromStraightDeg = angleTo(to) - (Math.abs(straightDeg) <= WIDEST_STRAIGHT_DEG ? straightDeg : 0);
  return fromStraightDeg === 0 ? 'straight' : fromStraightDeg < 0 ? 'left' : 'right';
}

/** A split segment leaves its flags on both parts, so a ban counts only where there is a choice. */
export const isBannedTurn = (graph: RoadGraph, from: number, to: number): boolean =>
  (graph.flags[from]! & ANY_BAN) !== 0 &&
  segmentsAfter(graph, from).length > 1 &&
  hasFlag(graph, from, turnBans[turnSideOf(graph, from, to)]);
