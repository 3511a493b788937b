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

/** The segments that had readings, added up. */
export interface MeasuredRoad {
  measuredM: number;
  freeFlowSec: number;
  measuredSec: number;
}

type Roads = Pick<RoadGraph, 'lengthM' | 'freeFlowKmh'>;

export function measureRoad(
  { lengthM, freeFlowKmh }: Roads,
  segments: Iterable<number>,
  speedOf: (segment: number) => number | undefined,
): MeasuredRoad {
  const sums = { measuredM: 0, freeFlowSec: 0, measuredSec: 0 };
  for (const segment of segments) {
    const speedKmh = speedOf(segment);
    if (speedKmh === undefined) continue;
    sums.measuredM += lengthM[segment]!;
    sums.freeFlowSec += driveSec(lengthM[segment]!, freeFlowKmh[segment]!);
    sums.measuredSec += driveSec(lengthM[segment]!, speedKmh);
  }
  return sums;
}

/** Every segment, at free flow. */
export const wholeRoad = (roads: Roads, segments: Iterable<number>): MeasuredRoad =>
  measureRoad(roads, segments, (segment) => roads.freeFlowKmh[segment]);

/** Road with no readings is taken to be delayed in the same proportion as the road with them. */
export function travelTimeOver(whole: MeasuredRoad, measured: MeasuredRoad): TravelTime {
  const travelSec = whole.freeFlowSec * (measured.freeFlowSec > 0 ? measured.measuredSec / measured.freeFlowSec : 1);
  return {
    travelSec,
    lengthM: whole.measuredM,
    speedKmh: travelSec > 0 ? (3.6 * whole.measuredM) / travelSec : 0,
    measuredShare: whole.measuredM > 0 ? measured.measuredM / whole.measuredM : 0,
  };
}
