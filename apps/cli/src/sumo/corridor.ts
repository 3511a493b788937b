// `--mode coordinated`: the longest chain of neighbouring signals becomes a corridor.
import { coordinateCorridor, type CorridorJunction, type CorridorTiming } from '@traffic/core/signals';
import type { ControlledSignal } from './controlled-signal';
import type { RunHook } from './run-model';

const RETIME_EVERY_SEC = 120;
/** Finding the longest path is exponential on a grid, so the search from each signal stops after this many steps. */
const SEARCH_STEPS = 2000;

interface Way {
  /** The approach on which it arrives, and the neighbour's approach from which most of it comes. */
  approach: number;
  fromApproach: number | null;
  distanceM: number;
}

/** The most direct road from one signal to another, if they are neighbours. */
function wayBetween(from: ControlledSignal | undefined, to: ControlledSignal | undefined): Way | undefined {
  if (!from || !to || from === to) return undefined;
  const [best] = to.signal.approaches
    .flatMap(({ upstream }, approach) => upstream.map((way) => ({ ...way, approach })))
    .filter(({ link, turns }) => link.signal!.id === from.signal.id && turns <= 1)
    .sort(
      (a, b) =>
        a.turns - b.turns || Number(a.link.turn !== 's') - Number(b.link.turn !== 's') || a.distanceM - b.distanceM,
    );
  if (!best) return undefined;
  const fromApproach = from.signal.approaches.findIndex(({ edge }) => edge === best.link.from.edge);
  return { approach: best.approach, fromApproach: fromApproach < 0 ? null : fromApproach, distanceM: best.distanceM };
}

/** The chain with most signals; among equals, the one with least road between them. */
export function longestChain(signals: ControlledSignal[]): ControlledSignal[] {
  const neighbours = new Map(
    signals.map((one) => [
      one,
      signals.flatMap((other) => {
        const way = wayBetween(one, other) ?? wayBetween(other, one);
        return way ? [{ other, distanceM: way.distanceM }] : [];
      }),
    ]),
  );
  let best = { chain: [] as ControlledSignal[], lengthM: 0 };
  for (const start of signals) {
    let steps = 0;
    const extend = (chain: ControlledSignal[], lengthM: number) => {
      if ((chain.length - best.chain.length || best.lengthM - lengthM) > 0) best = { chain, lengthM };
      for (const { other, distanceM } of neighbours.get(chain.at(-1)!)!) {
        if (!chain.includes(other) && steps++ < SEARCH_STEPS) extend([...chain, other], lengthM + distanceM);
      }
    };
    extend([start], 0);
  }
  return best.chain;
}

export const coordinateLongestChain: RunHook = ({ signals, simulation, report }) => {
  const chain = longestChain(signals);
  report(`Corridor: ${chain.map(({ signal }) => signal.id).join(', ')}`);
  const roads = chain.map((member, index): Omit<CorridorJunction, 'load'> => {
    const [before, after] = [chain[index - 1], chain[index + 1]];
    const way = wayBetween(before, member) ?? wayBetween(member, before);
    const arrival = wayBetween(before, member) ? member : before;
    return {
      plan: member.signal.plan,
      forwardApproach: wayBetween(before, member)?.approach ?? wayBetween(member, after)?.fromApproach ?? null,
      backwardApproach: wayBetween(after, member)?.approach ?? wayBetween(member, before)?.fromApproach ?? null,
      distanceM: way?.distanceM ?? 0,
      freeFlowKmh: way ? arrival!.signal.approaches[way.approach]!.layout.speedLimitKmh : 50,
      forwardSpeedKmh: null,
      backwardSpeedKmh: null,
    };
  });

  // Until there is traffic to measure, the corridor's junctions run adaptively like the rest.
  let dueSec = simulation.timeSec + RETIME_EVERY_SEC;
  let result: CorridorTiming | undefined;
  return () => {
    if (simulation.timeSec < dueSec) return;
    dueSec += RETIME_EVERY_SEC;
    const junctions = roads.map((road, index) => ({
      ...road,
      load: chain[index]!.control.load(),
      weights: chain[index]!.weights,
    }));
    result = coordinateCorridor(junctions, result, 1000 * simulation.timeSec);
    result.timings.forEach((timing, index) => (chain[index]!.corridorTiming = timing));
  };
};
