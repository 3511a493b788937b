// SUMO's drivers either stop at an obstacle or pass it smoothly, while real ones often inch past it. A squeeze adds
// such an incident to a simulated day by delaying the probes that pass it, as a queue at a bottleneck would.
import type { ModelledCause } from '@traffic/core/detection';
import type { RoadGraph } from '@traffic/core/graph';
import type { Random } from '@traffic/core/random';
import type { City } from './simulation/city';
import { DAY_SEC, FIX_SEC, type Day } from './simulation/day';
import { inventObstacles, type Obstacle } from './simulation/obstacles';
import { segmentsUnder, type RoadMap } from './simulation/road-map';

/** A probe's time on one segment within one report. */
export interface Sighting {
  step: number;
  segment: number;
  speedKmh: number;
  seconds: number;
}

export interface Squeeze extends Obstacle {
  type: ModelledCause;
  segments: number[];
  passingKmh: number;
  queueKmh: number;
  growthMps: number;
  /** The share of the arriving traffic that gets through. */
  servedShare: number;
}

const passingRangesKmh = { accident: [1, 9], abandoned: [6, 20], roadworks: [6, 22] } as const;
const CAR_M = 7;
const HEADWAY_SEC = 1.6;
/** Drivers who would join a longer queue turn away. */
const MAX_QUEUE_M = 600;
const DISCHARGE_KMH = 22;
const SQUEEZES_A_DAY = 2;

export function inventSqueezes(city: City, map: RoadMap, day: Day, random: Random): Squeeze[] {
  return inventObstacles(city, SQUEEZES_A_DAY, DAY_SEC, random, day.obstacles).flatMap((obstacle) => {
    const { type, street } = obstacle;
    if (type === 'short-stop') return [];
    const { lanes } = city.layout.streets[street]!;
    const [slowestKmh, fastestKmh] = passingRangesKmh[type];
    const passingKmh = slowestKmh * (fastestKmh / slowestKmh) ** random.next();
    const capacityPerSec = Math.max(1, lanes - obstacle.lanesBlocked) / (HEADWAY_SEC + (3.6 * CAR_M) / passingKmh);
    const flowPerSec = (0.85 * city.demand.peakFlows[street]!) / 3600;
    return {
      ...obstacle,
      type,
      segments: segmentsUnder(map, obstacle),
      passingKmh,
      queueKmh: (3.6 * capacityPerSec * CAR_M) / lanes,
      growthMps: (Math.max(0, flowPerSec - capacityPerSec) * CAR_M) / lanes,
      servedShare: capacityPerSec / flowPerSec,
    };
  });
}

export function throughSqueeze(trip: Sighting[], squeeze: Squeeze, graph: RoadGraph, random: Random): Sighting[] {
  const last = trip.findLastIndex(({ segment }) => squeeze.segments.includes(segment));
  const arrivalSec = last < 0 ? -1 : trip[last]!.step * FIX_SEC;
  if (arrivalSec < squeeze.startSec || arrivalSec > squeeze.endSec) return trip;

  const queueM = squeeze.growthMps * (arrivalSec - squeeze.startSec);
  const slowed = new Set<number>();
  let first = last + 1;
  for (let leftM = Math.min(queueM, MAX_QUEUE_M); first > 0; first--) {
    const { segment } = trip[first - 1]!;
    if (!slowed.has(segment) && !squeeze.segments.includes(segment)) leftM -= graph.lengthM[segment]!;
    if (leftM < 0) break;
    slowed.add(segment);
  }
  const delayed = trip.slice(0, first);
  if (queueM > MAX_QUEUE_M && !random.chance(squeeze.servedShare)) return delayed;

  let atSec = trip[first]!.step * FIX_SEC;
  for (const segment of [...slowed].reverse()) {
    const heldKmh = squeeze.segments.includes(segment) ? squeeze.passingKmh : squeeze.queueKmh;
    for (let leftM = graph.lengthM[segment]!; leftM > 0.01;) {
      const speedKmh = atSec < squeeze.endSec ? heldKmh * random.between(0.5, 1.5) : DISCHARGE_KMH;
      const seconds = Math.min(FIX_SEC, (3.6 * leftM) / speedKmh);
      delayed.push({ step: Math.ceil(atSec / FIX_SEC), segment, speedKmh, seconds });
      leftM -= (speedKmh * seconds) / 3.6;
      atSec += seconds;
    }
  }
  const delaySteps = Math.max(0, Math.ceil((atSec - arrivalSec) / FIX_SEC));
  return delayed.concat(trip.slice(last + 1).map((sighting) => ({ ...sighting, step: sighting.step + delaySteps })));
}
