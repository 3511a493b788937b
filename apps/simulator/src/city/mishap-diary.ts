// When and where things go wrong. It follows from the clock alone, so that a restart finds the same accident.
import { followRoad, segmentsAfter, segmentsBefore, type RoadGraph, type RoadNetwork } from '@traffic/core/graph';
import { MINUTE_MS } from '@traffic/core/time';
import type { Mishap } from '../traffic';
import { linkBefore, type CorridorLayout } from './layout';

const EVERY_MIN = 18;
/** The first one began this long before the city was founded, so that its queue is there to be found. */
const HEAD_START_MIN = 10;
const POLICE_ARRIVE_MIN = 18;
const CLEAR_OF_SIGNAL_SEGMENTS = 3;
const BLOCK_M = 120;
const PLACES = 12;
const rota = [
  { cause: 'accident', lastsMin: 45, lengthM: 0 },
  { cause: 'roadworks', lastsMin: 50, lengthM: 50 },
  { cause: 'accident', lastsMin: 45, lengthM: 0 },
  { cause: 'abandoned', lastsMin: 35, lengthM: 0 },
] as const;

/** The road between a segment and the next side street, counted up to a block. */
function blockAheadM(graph: RoadGraph, segment: number): number {
  let lengthM = 0;
  for (let next = segmentsAfter(graph, segment); next.length === 1 && lengthM < BLOCK_M;) {
    if (segmentsBefore(graph, next[0]!).length > 1) break;
    lengthM += graph.lengthM[next[0]!]!;
    next = segmentsAfter(graph, next[0]!);
  }
  return Math.min(BLOCK_M, lengthM);
}

/** Busy places in mid-block, one between each two signals. Corridors come first, where every strategy can work. */
function placesOf({ graph, junctions }: RoadNetwork, corridors: CorridorLayout[], peakFlow: Float32Array): number[] {
  const insideCorridor = (junction: number, link: number[]) =>
    corridors.some(({ junctions: members }) => {
      const comesFrom = (member: number) => junctions[member]!.nodes.includes(graph.fromNode[link.at(-1)!]!);
      return members.includes(junction) && members.some(comesFrom);
    });
  const beforeSignals = junctions.flatMap(({ approaches }, junction) =>
    approaches.flatMap(({ segments: [stopLine] }) => {
      const link = stopLine === undefined ? [] : linkBefore(graph, stopLine);
      const weight = insideCorridor(junction, link) ? 100 : 1;
      const places = link.slice(CLEAR_OF_SIGNAL_SEGMENTS, -CLEAR_OF_SIGNAL_SEGMENTS).map((segment) => ({
        segment,
        merit: weight * peakFlow[segment]! * graph.lengthM[segment]! * blockAheadM(graph, segment),
      }));
      return places.sort((a, b) => b.merit - a.merit).slice(0, 1);
    }),
  );
  const anywhere = () => Array.from(peakFlow, (merit, segment) => ({ segment, merit }));
  const candidates = beforeSignals.some(({ merit }) => merit > 0) ? beforeSignals : anywhere();
  return candidates
    .sort((a, b) => b.merit - a.merit)
    .slice(0, PLACES)
    .map(({ segment }) => segment);
}

export function mishapDiary(
  network: RoadNetwork,
  corridors: CorridorLayout[],
  peakFlow: Float32Array,
  foundedAtMs: number,
): (nowMs: number) => Mishap[] {
  const places = placesOf(network, corridors, peakFlow);
  return (nowMs) => {
    const sinceFirstMin = (nowMs - foundedAtMs) / MINUTE_MS + HEAD_START_MIN;
    const latest = Math.floor(sinceFirstMin / EVERY_MIN);
    return rota.flatMap((_, back): Mishap[] => {
      const entry = latest - back;
      if (entry < 0 || places.length === 0) return [];
      const { cause, lastsMin, lengthM } = rota[entry % rota.length]!;
      if (sinceFirstMin >= entry * EVERY_MIN + lastsMin) return [];
      // Neighbours in the list are often the two sides of one road, so it is walked in strides.
      const place = places[(5 * entry) % places.length]!;
      const attended = sinceFirstMin >= entry * EVERY_MIN + POLICE_ARRIVE_MIN;
      return [{ cause, attended, segments: [place, ...followRoad(network.graph, place, 'upstream', lengthM)] }];
    });
  };
}
