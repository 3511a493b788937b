// From noisy 50 m cells to a speed and a travel time that can be shown.
import type { RoadGraph } from '@traffic/core/graph';
import { isMeasured, sampleCountOf, speedKmhOf, valueAt, type PackedMinute } from '@traffic/core/readings';
import type { TravelTime } from './traffic-types';

/** One standing probe would otherwise make a whole road take for ever. */
const SPEED_FLOOR_KMH = 5;

export const driveSec = (lengthM: number, speedKmh: number): number =>
  (3.6 * lengthM) / Math.max(speedKmh, SPEED_FLOOR_KMH);

export const probeWeightOf = (value: number): number => (isMeasured(value) ? sampleCountOf(value) || 1 : 0);

export function pooledSpeedKmh(minutes: readonly PackedMinute[], segment: number): number | undefined {
  let weightedKmh = 0;
  let weights = 0;
  for (const minute of minutes) {
    const value = valueAt(minute, segment) ?? 0;
    const weight = probeWeightOf(value);
    if (weight > 0) weightedKmh += weight * speedKmhOf(value);
    weights += weight;
  }
  return weights > 0 ? weightedKmh / weights : undefined;
}

/** A list of segments with what is needed to drive them, as columns. */
export interface Route {
  segments: Uint32Array;
  lengthsM: Float64Array;
  freeFlowSec: Float64Array;
}

export function routeOf({ lengthM, freeFlowKmh }: RoadGraph, list: Iterable<number>): Route {
  const segments = Uint32Array.from(list);
  return {
    segments,
    lengthsM: Float64Array.from(segments, (segment) => lengthM[segment]!),
    freeFlowSec: Float64Array.from(segments, (segment) => driveSec(lengthM[segment]!, freeFlowKmh[segment]!)),
  };
}

/** A speed is NaN where there are no readings. That road is taken to be delayed in the same proportion as the rest. */
export function travelTimeOver({ lengthsM, freeFlowSec }: Route, speedsKmh: Float64Array): TravelTime {
  let totalM = 0;
  let totalFreeFlowSec = 0;
  let measuredM = 0;
  let measuredFreeFlowSec = 0;
  let measuredSec = 0;
  for (let position = 0; position < speedsKmh.length; position++) {
    totalM += lengthsM[position]!;
    totalFreeFlowSec += freeFlowSec[position]!;
    if (Number.isNaN(speedsKmh[position])) continue;
    measuredM += lengthsM[position]!;
    measuredFreeFlowSec += freeFlowSec[position]!;
    measuredSec += driveSec(lengthsM[position]!, speedsKmh[position]!);
  }
  const travelSec = totalFreeFlowSec * (measuredM > 0 ? measuredSec / measuredFreeFlowSec : 1);
  return {
    travelSec,
    freeFlowSec: totalFreeFlowSec,
    lengthM: totalM,
    speedKmh: totalM > 0 ? (3.6 * totalM) / travelSec : 0,
    measuredShare: totalM > 0 ? measuredM / totalM : 0,
  };
}
