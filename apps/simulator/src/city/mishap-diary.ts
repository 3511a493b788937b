// When and where things go wrong. It follows from the clock alone, so that a restart finds the same accident.
import { followRoad, type RoadNetwork } from '@traffic/core/graph';
import { MINUTE_MS } from '@traffic/core/time';
import type { Mishap } from '../traffic';
import { linkBefore, type CorridorLayout } from './layout';

const EVERY_MIN = 18;
/** The first one began this long before the city was founded, so that its queue is there to be found. */
const HEAD_START_MIN = 11;
const CLEAR_OF_SIGNAL_SEGMENTS = 3;
const PLACES = 12;
const rota = [
  { cause: 'accident', lastsMin: 40, lengthM: 0 },
  { cause: 'roadworks', lastsMin: 55, lengthM: 100 },
  { cause: 'accident', lastsMin: 30, lengthM: 0 },
  { cause: 'abandoned', lastsMin: 35, lengthM: 0 },
] as const;

/** Busy places with room for a queue behind them. Those on a corridor come first, where every strategy can work. */
function placesOf({ graph, junctions }: RoadNetwork, corridors: CorridorLayout[], peakFlow: Float32Array): number[] {
  const insideCorridor = (junction: number, link: number[]) =>
    corridors.some(({ junctions: members }) => {
      const comesFrom = (member: number) => junctions[member]!.nodes.includes(graph.fromNode[link.at(-1)!]!);
      return members.includes(junction) && members.some(comesFrom);
    });
  const beforeSignals = junctions.flatMap(({ approaches }, junction) =>
    approaches.flatMap(({ segments: [stopLine] }) => {
      const link = stopLine === undefined ? [] : linkBefore(graph, stopLine);
      if (link.length < 3 * CLEAR_OF_SIGNAL_SEGMENTS) return [];
      const segment = link[CLEAR_OF_SIGNAL_SEGMENTS]!;
      return [{ segment, merit: peakFlow[segment]! * (insideCorridor(junction, link) ? 2 : 1) }];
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
      return [{ cause, segments: [place, ...followRoad(network.graph, place, 'upstream', lengthM)] }];
    });
  };
}
