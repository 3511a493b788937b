// What a driver may do at a junction, and how long it takes.
import { angleBetweenDeg, turnDeg } from '../geo';
import { bearingOf, hasFlag, isBannedTurn, segmentsAfter, type RoadGraph } from '../graph';

/** Facing the other way within this distance is a U-turn, as through a gap in a central reservation. */
const U_TURN = { withinM: 35, deg: 150 };
/** A shorter segment has no direction to speak of. */
const SHORTEST_M = 2;
const SIGNAL_WAIT_SEC = 10;
const GIVING_WAY_SEC = 8;
/** For a right angle. A left turn waits for oncoming traffic. */
const TURN_SEC = { left: 12, right: 4 };

/** With no other way to go, a change of direction is only a bend. */
const hasChoice = (graph: RoadGraph, segment: number) => segmentsAfter(graph, segment).length > 1;

/** The road ahead of a driver, as far as it is known. */
export interface Onward {
  segment: number;
  next: Onward | null;
}

/** Whether `from` may be followed by `onward`: no banned turn, and no U-turn but by a roundabout. */
export function mayTurn(graph: RoadGraph, from: number, onward: Onward): boolean {
  if (isBannedTurn(graph, from, onward.segment)) return false;
  if (!hasChoice(graph, from) || hasFlag(graph, from, 'roundabout') || graph.lengthM[from]! < SHORTEST_M) return true;
  const heading = bearingOf(graph, from);
  let passedM = 0;
  for (let at: Onward | null = onward; at && passedM <= U_TURN.withinM; at = at.next) {
    if (hasFlag(graph, at.segment, 'roundabout')) break;
    const lengthM = graph.lengthM[at.segment]!;
    if (lengthM >= SHORTEST_M && angleBetweenDeg(heading, bearingOf(graph, at.segment)) > U_TURN.deg) return false;
    passedM += lengthM;
  }
  return true;
}

export function mayDrive(graph: RoadGraph, segments: number[]): boolean {
  let next: Onward | null = null;
  for (const segment of segments.toReversed()) {
    if (next && !mayTurn(graph, segment, next)) return false;
    next = { segment, next };
  }
  return true;
}

/** The time lost between two segments: at a signal, in turning, and in giving way to a bigger road. */
export function junctionSec(graph: RoadGraph, from: number, to: number): number {
  const atSignal = graph.signalled[graph.toNode[from]!] === 1;
  const signalSec = atSignal && !graph.signalled[graph.fromNode[from]!] ? SIGNAL_WAIT_SEC : 0;
  if (!hasChoice(graph, from)) return signalSec;
  const deg = turnDeg(bearingOf(graph, from), bearingOf(graph, to));
  const givesWay = !atSignal && graph.roadClass[to]! < graph.roadClass[from]!;
  return signalSec + (Math.abs(deg) / 90) * TURN_SEC[deg < 0 ? 'left' : 'right'] + (givesWay ? GIVING_WAY_SEC : 0);
}

/** Along a route, given the time on each segment. */
export const drivingSec = (graph: RoadGraph, route: number[], secOn: (segment: number) => number): number =>
  route.reduce((sum, at, index) => sum + secOn(at) + (index > 0 ? junctionSec(graph, route[index - 1]!, at) : 0), 0);
