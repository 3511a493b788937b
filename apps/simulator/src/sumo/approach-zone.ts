// The roads that lead to one approach's stop line: what its sensors cover, and which signals feed it.
import type { ApproachLayout, LaneLayout } from '@traffic/core/plans';
import { lanesInside, type SumoEdge, type SumoLane, type SumoLink } from './model';

export const SENSING_RANGE_M = 200;
/** Signals further apart than this are not neighbours. */
const NEIGHBOUR_RANGE_M = 1000;
const EXIT_RANGE_M = 30;

export interface UpstreamSignal {
  /** One of that signal's links, from which traffic can reach this approach. */
  link: SumoLink;
  /** From that stop line to this one. */
  distanceM: number;
  /** Turns on the way, at junctions without signals. */
  turns: number;
}

export interface ApproachZone {
  edge: SumoEdge;
  layout: ApproachLayout;
  /** Each covered lane, with its number in the layout and the distance from its start to the stop line. */
  lanes: Map<SumoLane, { lane: number; startM: number }>;
  /** The lanes just past the stop line, with the signal group that leads to each and the lane that it leaves from. */
  exits: Map<SumoLane, { group: number; lane: number }>;
  /** The paths through the junction itself, with their signal groups. */
  inside: [lane: SumoLane, group: number][];
  upstream: UpstreamSignal[];
}

/** `links` are the approach's signalled turns. Sensors see round bends and into side roads, but not past another signal. */
export function zoneOf(edge: SumoEdge, links: SumoLink[], groupOf: (link: SumoLink) => number): ApproachZone {
  const stopLanes = edge.lanes.filter((lane) => links.some(({ from }) => from === lane));
  const { reached, upstream } = walkUpstream(stopLanes);
  const layoutLanes: LaneLayout[] = stopLanes.map((lane) => ({
    groups: [...new Set(links.filter(({ from }) => from === lane).map(groupOf))],
  }));
  const lanes: ApproachZone['lanes'] = new Map();
  for (const [lane, { startM, next }] of reached) {
    if (startM - lane.lengthM >= SENSING_RANGE_M) continue;
    const after = next && lanes.get(next)!.lane;
    // A path through a junction counts as the lane that it joins.
    if (after === null) lanes.set(lane, { lane: stopLanes.indexOf(lane), startM });
    else if (lane.edge.kind === 'internal') lanes.set(lane, { lane: after, startM });
    else lanes.set(lane, { lane: layoutLanes.push({ groups: [], leadsTo: [] }) - 1, startM });
  }
  for (const [lane, { lane: number }] of lanes) {
    const layoutLane = layoutLanes[number]!;
    if (!layoutLane.leadsTo || lane.edge.kind === 'internal') continue;
    const onward = lane.outgoing.flatMap(({ to }) => lanes.get(to)?.lane ?? []);
    layoutLane.leadsTo = [...new Set(onward.filter((next) => next < number))];
  }
  const speedLimitKmh = 3.6 * Math.max(...stopLanes.map((lane) => lane.speedLimitMs));
  const exits = exitsOf(links, (link) => ({ group: groupOf(link), lane: stopLanes.indexOf(link.from) }));
  const inside = links.flatMap((link) => lanesInside(link).map((lane): [SumoLane, number] => [lane, groupOf(link)]));
  return { edge, inside, layout: { speedLimitKmh, lanes: layoutLanes }, lanes, exits, upstream };
}

/** Nearest first, so a lane always comes after the one that it leads to. */
function walkUpstream(stopLanes: SumoLane[]) {
  type Step = { lane: SumoLane; startM: number; next: SumoLane | null; turns: number };
  const reached = new Map<SumoLane, Step>();
  const upstream: UpstreamSignal[] = [];
  const open = stopLanes.map((lane): Step => ({ lane, startM: lane.lengthM, next: null, turns: 0 }));
  const endM = ({ lane, startM }: Step) => startM - lane.lengthM;
  for (let step; (step = open.sort((a, b) => endM(b) - endM(a)).pop());) {
    const { lane, startM, turns } = step;
    if (reached.has(lane)) continue;
    reached.set(lane, step);
    if (startM > NEIGHBOUR_RANGE_M) continue;
    for (const link of lane.incoming) {
      const { from, turn, signal } = link;
      const inside = from.edge.kind === 'internal';
      if (signal) upstream.push({ link, distanceM: startM, turns });
      else if (inside || (turn !== 't' && from.edge.kind === 'normal')) {
        const turned = !inside && turn !== 's' && from.outgoing.some((other) => other.turn === 's');
        open.push({ lane: from, startM: startM + from.lengthM, next: lane, turns: turns + Number(turned) });
      }
    }
    if (lane.edge.kind !== 'normal' || !step.next) continue;
    for (const beside of lane.edge.lanes.filter((other) =>
      other.incoming.some(({ from }) => from.edge.kind !== 'walkingarea'),
    )) {
      open.push({ ...step, lane: beside, startM: startM + 0.01 });
    }
  }
  return { reached, upstream };
}

/** A fast vehicle can cross a short junction within one step, so an exit reaches a little way beyond it. */
function exitsOf(links: SumoLink[], describe: (link: SumoLink) => { group: number; lane: number }) {
  const exits: ApproachZone['exits'] = new Map();
  const open = links.map((link) => ({ link, lane: link.next, pastM: 0 }));
  for (const { link, lane, pastM } of open) {
    if (exits.has(lane) || pastM > EXIT_RANGE_M) continue;
    exits.set(lane, describe(link));
    open.push(...lane.edge.lanes.map((beside) => ({ link, lane: beside, pastM })));
    open.push(...lane.outgoing.map(({ next }) => ({ link, lane: next, pastM: pastM + lane.lengthM })));
  }
  links.forEach((link) => exits.set(link.next, describe(link)));
  return exits;
}
