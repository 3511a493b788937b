// The colour code of each segment, from measured or forecast speeds.
import { colourOfReading, colourOfSpeed, type RoadColour } from '@traffic/core/display';
import type { RoadGraph } from '@traffic/core/graph';
import { minuteAt } from '@traffic/core/time';
import type { LatestReadings } from '../../traffic';

/** A forecast for a road that no probe has used for this long is only its class's usual speed, and is not shown. */
const FORECAST_NEEDS_READING_WITHIN_MIN = 60;

export interface Painter {
  /** The minute from which ages count; 0 for a forecast. */
  minute: number;
  colourOf(segment: number): RoadColour;
  ageMinOf(segment: number): number;
}

export function measuredPainter(
  graph: RoadGraph,
  { speedKmh, coverage, minute }: LatestReadings,
  nowMs: number,
): Painter {
  const thisMinute = minuteAt(nowMs);
  return {
    minute: thisMinute,
    colourOf: (segment) =>
      colourOfReading(
        { speedKmh: speedKmh[segment] ?? null, coverage: coverage[segment] ?? 0, minute: minute[segment] ?? 0 },
        graph.freeFlowKmh[segment]!,
        nowMs,
      ),
    ageMinOf: (segment) => Math.max(0, thisMinute - minute[segment]!),
  };
}

export function forecastPainter(
  graph: RoadGraph,
  latest: LatestReadings,
  forecast?: { issuedAtMs: number; speedKmh: Float32Array },
): Painter {
  const seenSince = minuteAt(forecast?.issuedAtMs ?? 0) - FORECAST_NEEDS_READING_WITHIN_MIN;
  return {
    minute: 0,
    colourOf: (segment) =>
      forecast && (latest.measuredMinute[segment] ?? 0) >= seenSince
        ? colourOfSpeed(forecast.speedKmh[segment] ?? null, graph.freeFlowKmh[segment]!)
        : 'grey',
    ageMinOf: () => 0,
  };
}
