// A common cycle and offsets for the junctions of a corridor, with traffic held back from its bottlenecks.
import { greenGroupsOf, modulo } from '../plans';
import type { ApproachLoad, CorridorJunction, CorridorTiming } from './control-types';
import { greenProfile, platoonDelay } from './green-wave';
import { combinedWeights, greensFor, neededCycleSec } from './splits';

type Direction = CorridorTiming['favoured'];
const directions = ['forward', 'backward'] as const;

/** Every change of cycle or offset disturbs traffic for a few cycles, so it has to be worth this much. */
const CYCLE_CHANGE_SHARE = 0.15;
const OFFSET_GAIN_SHARE = 0.15;
const FAVOURED_WEIGHT = 1.5;
const CYCLE_STEP_SEC = 5;
/** An approach this full is a bottleneck; one under the second figure has room for traffic to wait. */
const FULL_OCCUPANCY = 0.6;
const ROOMY_OCCUPANCY = 0.4;
const metering = { holdBack: 0.4, flush: 2 };

const approachOf = (junction: CorridorJunction | undefined, direction: Direction) =>
  junction?.[`${direction}Approach`] ?? null;

function loadOf(junction: CorridorJunction | undefined, direction: Direction): ApproachLoad | undefined {
  return junction?.load.approaches[approachOf(junction, direction) ?? -1];
}

/** Without detectors, crawling traffic stands in for a full road. */
const occupancyOf = (load?: ApproachLoad) => load?.occupancy ?? Math.max(0, 1 - (load?.speedRatio ?? 1) / 0.6);

/** Call it every few minutes, passing the last result so that small changes in traffic move nothing. */
export function coordinateCorridor(
  junctions: CorridorJunction[],
  previous?: CorridorTiming,
  nowMs = 0,
): CorridorTiming {
  const cycleSec = commonCycleSec(junctions, previous?.cycleSec);
  const favoured = busierDirection(junctions, previous?.favoured);
  const { weights, metered } = meter(junctions);
  const greens = junctions.map(({ plan, load, weights: asked }, index) =>
    greensFor(plan, load, cycleSec, combinedWeights(weights[index]!, asked)),
  );
  const kept = previous?.cycleSec === cycleSec && previous.timings.length === junctions.length ? previous.timings : [];

  const profile = (index: number, direction: Direction) =>
    greenProfile(junctions[index]!.plan, greens[index]!, approachOf(junctions[index], direction), cycleSec);
  /** The delay in both directions on the road into a junction, if it starts its cycle `shiftSec` after the one before. */
  const linkDelays = (index: number) => {
    const { distanceM, freeFlowKmh } = junctions[index]!;
    const ways = directions.map((direction) => {
      const [from, to] = direction === 'forward' ? [index - 1, index] : [index, index - 1];
      const load = loadOf(junctions[to], direction);
      // Floating car speeds include the wait at red, which a green wave would not have.
      const speedKmh = Math.max(0.7 * freeFlowKmh, junctions[index]![`${direction}SpeedKmh`] ?? freeFlowKmh);
      return {
        weight:
          approachOf(junctions[to], direction) === null
            ? 0
            : (load?.flowVph ?? 500) * (direction === favoured ? FAVOURED_WEIGHT : 1),
        sign: direction === 'forward' ? 1 : -1,
        // A standing queue needs a head start, so the platoon counts as arriving sooner.
        travelSec: Math.round((3.6 * distanceM * (1 - occupancyOf(load))) / Math.max(5, speedKmh)),
        release: profile(from, direction),
        service: profile(to, direction),
      };
    });
    return Array.from({ length: cycleSec }, (_, shiftSec) =>
      ways.reduce(
        (total, way) =>
          total + way.weight * platoonDelay(way.release, way.service, way.travelSec - way.sign * shiftSec),
        0,
      ),
    );
  };

  let offsetSec = 0;
  const timings = greens.map((greensSec, index) => {
    if (index > 0) {
      const delays = linkDelays(index);
      const least = Math.min(...delays);
      const [before, own] = [kept[index - 1], kept[index]];
      const keptShiftSec = before && own ? modulo(own.offsetSec - before.offsetSec, cycleSec) : null;
      const goodEnough = keptShiftSec !== null && delays[keptShiftSec]! * (1 - OFFSET_GAIN_SHARE) <= least;
      offsetSec = (offsetSec + (goodEnough ? keptShiftSec : delays.indexOf(least))) % cycleSec;
    }
    return (
      greensSec && {
        greensSec,
        offsetSec,
        wave: { phase: wavePhaseOf(junctions[index]!, favoured), weights: weights[index]! },
      }
    );
  });
  // The busiest junction carries on with the cycle that it is in, and the others shift around it.
  const needsSec = junctions.map(({ plan, load }, index) => (timings[index] ? neededCycleSec(plan, load) : 0));
  const anchor = needsSec.indexOf(Math.max(...needsSec));
  const [running, next] = [previous?.timings[anchor], timings[anchor]];
  if (previous && running && next) {
    const nowSec = Math.floor(nowMs / 1000);
    const shiftSec = nowSec - modulo(nowSec - running.offsetSec, previous.cycleSec) - next.offsetSec;
    for (const timing of timings) if (timing) timing.offsetSec = modulo(timing.offsetSec + shiftSec, cycleSec);
  }
  return { cycleSec, favoured, timings, metered };
}

/** The phase with most green for the corridor's approaches. */
function wavePhaseOf(junction: CorridorJunction, favoured: Direction): number {
  const { plan } = junction;
  const weightOf = (group: number) => {
    const direction = directions.find((one) => approachOf(junction, one) === (plan.groups[group]!.approach ?? -1));
    return direction ? (direction === favoured ? FAVOURED_WEIGHT : 1) : 0;
  };
  const scores = plan.phases.map((phase) => greenGroupsOf(phase).reduce((total, group) => total + weightOf(group), 0));
  return scores.indexOf(Math.max(...scores));
}

/** The busiest junction sets it. Where some plan cannot run that, the nearest cycle that suits most of them. */
function commonCycleSec(junctions: CorridorJunction[], previousSec?: number): number {
  const neededSec = Math.max(CYCLE_STEP_SEC, ...junctions.map(({ plan, load }) => neededCycleSec(plan, load)));
  const wantedSec =
    previousSec && Math.abs(neededSec - previousSec) <= CYCLE_CHANGE_SHARE * previousSec ? previousSec : neededSec;
  let best = { cycleSec: wantedSec, fitting: -1 };
  for (const steps of [0, 1, -1, 2, -2, 3, -3, 4, -4, -6, -8]) {
    const cycleSec = wantedSec + steps * CYCLE_STEP_SEC;
    const fitting = junctions.filter(({ plan, load }) => greensFor(plan, load, cycleSec)).length;
    if (fitting > best.fitting) best = { cycleSec, fitting };
    if (fitting === junctions.length) break;
  }
  return best.cycleSec;
}

function busierDirection(junctions: CorridorJunction[], previous: Direction = 'forward'): Direction {
  const loads = (direction: Direction) => junctions.flatMap((junction) => loadOf(junction, direction) ?? []);
  const counted = directions.flatMap(loads).every(({ flowVph }) => flowVph !== null);
  const [forward, backward] = directions.map((direction) => {
    const busyness = loads(direction).map((load) =>
      counted ? load.flowVph! * (1 + occupancyOf(load)) : 1.2 - (load.speedRatio ?? 1),
    );
    const mean = busyness.reduce((total, value) => total + value, 0) / (busyness.length || 1);
    return mean * (direction === previous ? 1.1 : 1);
  });
  return backward! > forward! ? 'backward' : 'forward';
}

/** A full approach gets more green, and the junction before it, if it has room for a queue, gets less. */
function meter(junctions: CorridorJunction[]) {
  const weights = junctions.map(({ load }) => load.approaches.map(() => 1));
  const metered = new Set<number>();
  for (const direction of directions) {
    junctions.forEach((junction, index) => {
      if (occupancyOf(loadOf(junction, direction)) < FULL_OCCUPANCY) return;
      weights[index]![approachOf(junction, direction)!]! *= metering.flush;
      const before = index + (direction === 'forward' ? -1 : 1);
      const load = loadOf(junctions[before], direction);
      if (!load || occupancyOf(load) > ROOMY_OCCUPANCY) return;
      weights[before]![approachOf(junctions[before], direction)!]! *= metering.holdBack;
      metered.add(before);
    });
  }
  return { weights, metered: [...metered].sort((a, b) => a - b) };
}
