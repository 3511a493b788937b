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

export interface Leg {
  segment: number;
  lengthM: number;
  freeFlowSec: number;
}

export const legsOf = ({ lengthM, freeFlowKmh }: RoadGraph, segments: Iterable<number>): Leg[] =>
  Array.from(segments, (segment) => ({
    segment,
    lengthM: lengthM[segment]!,
    freeFlowSec: driveSec(lengthM[segment]!, freeFlowKmh[segment]!),
  }));

/** `speedOf` gives NaN for road with no readings, which is taken to be delayed in the same proportion as the rest. */
export function travelTimeOver(
  legs: readonly Leg[],
  speedOf: (segment: number, position: number) => number,
): TravelTime {
  let [totalM, totalFreeFlowSec, measuredM, measuredFreeFlowSec, measuredSec] = [0, 0, 0, 0, 0];
  for (let position = 0; position < legs.length; position++) {
    const { segment, lengthM, freeFlowSec } = legs[position]!;
    totalM += lengthM;
    totalFreeFlowSec += freeFlowSec;
    const speedKmh = speedOf(segment, position);
    if (Number.isNaN(speedKmh)) continue;
    measuredM += lengthM;
    measuredFreeFlowSec += freeFlowSec;
    measuredSec += driveSec(lengthM, speedKmh);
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
