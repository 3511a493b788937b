// Turn restrictions: from OpenStreetMap's relations to bans on the segments that lead into a junction.
import { angleBetweenDeg, bearingDeg } from '../geo';
import { endBearingOf, segmentFlags, segmentsAfter, segmentsAt, startBearingOf, turnBans, turnSideOf } from '../graph';
import type { RoadGraph } from '../graph';
import type { NodeTable } from './node-table';
import { isRecord, type Tags } from './properties';
import type { SurveyedTurn } from './survey';

const RESTRICTION_KEYS = ['restriction', 'restriction:motorcar', 'restriction:conditional'];
const SAME_ROAD_DEG = 10;
/** A real restriction has three or four, and the work grows with their square. */
const MOST_MEMBERS = 20;

export interface Restriction {
  /** The turn is the only one allowed, and not a banned one. */
  only: boolean;
  from: number[];
  viaNode?: number;
  viaWays: number[];
  to: number[];
}

/** Undefined for any other relation, and for one that spares cars. A ban at certain hours counts at all hours. */
export function restrictionIn(members: unknown[], tags: Tags): Restriction | undefined {
  const kind = RESTRICTION_KEYS.map((key) => /^(no|only)_/.exec(tags.get(key) ?? '')?.[1]).find(Boolean);
  if (!kind || members.length > MOST_MEMBERS || tags.get('except')?.includes('motorcar')) return undefined;
  const refs = (role: string, type: string) =>
    members.flatMap((one) => (isRecord(one) && one.role === role && one.type === type ? [Number(one.ref)] : []));
  const [viaNode] = refs('via', 'node');
  return {
    only: kind === 'only',
    from: refs('from', 'way'),
    viaNode,
    viaWays: refs('via', 'way'),
    to: refs('to', 'way'),
  };
}

/** Each end of a way, with the node next to it. */
const endsOf = (nodeIds: number[] = []) => [nodeIds.slice(0, 2), nodeIds.slice(-2).reverse()];

/**
 * The turns that a restriction is about, each as the nodes before, at and after it. The graph cannot hold a ban on a
 * run of turns, so there it bans more than the map does: the last turn of the run, or all that leave an `only` run.
 */
export function turnsOf(restriction: Restriction, nodesOf: (way: number) => number[] | undefined): number[][] {
  const { only, from, viaNode, viaWays, to } = restriction;
  const run = [from, ...viaWays.map((way) => [way]), to].map((ways) => ways.flatMap((way) => endsOf(nodesOf(way))));
  return run.slice(1).flatMap((onto, step) => {
    if (!only && step < viaWays.length) return [];
    return run[step]!.flatMap(([at, before]) =>
      onto.flatMap(([start, after]) =>
        before !== undefined && after !== undefined && at === start && at === (viaNode ?? at)
          ? [[before, at!, after]]
          : [],
      ),
    );
  });
}

export function banTurns(graph: RoadGraph, turns: SurveyedTurn[], nodes: NodeTable): void {
  const along = (segments: Uint32Array, bearingOf: typeof endBearingOf, wantedDeg: number) => {
    const offDeg = (segment: number) => angleBetweenDeg(bearingOf(graph, segment), wantedDeg);
    return [...segments].filter((at) => offDeg(at) <= SAME_ROAD_DEG).sort((a, b) => offDeg(a) - offDeg(b))[0];
  };
  for (const { before, at, after, only } of turns) {
    const node = nodes.existingAt(at);
    if (node === undefined || node >= graph.nodeCount) continue;
    const from = along(segmentsAt(graph.entering, node), endBearingOf, bearingDeg(before, at));
    const to = along(segmentsAt(graph.leaving, node), startBearingOf, bearingDeg(at, after));
    if (from === undefined || to === undefined) continue;
    for (const exit of segmentsAfter(graph, from)) {
      if ((exit === to) !== only) graph.flags[from]! |= segmentFlags[turnBans[turnSideOf(graph, from, exit)]];
    }
  }
}
