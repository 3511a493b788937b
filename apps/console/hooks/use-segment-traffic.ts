// One segment's last hour and next hour, as chart points.
import { analysisEndpoints, isForecastStale } from '@traffic/contract/analysis';
import type { Segment } from '@traffic/contract/network';
import { trafficEndpoints, type SegmentReading } from '@traffic/contract/traffic';
import { colourOfReading } from '@traffic/core/display';
import { HOUR_MS, MINUTE_MS } from '@traffic/core/time';
import type { ChartPoint } from '@/utils/chart-scale';
import { useNow } from './use-now';
import { useRead } from './use-read';

/** The line bridges minutes without a probe, up to the pace of the slowest feeds. */
const LONGEST_BRIDGE_MS = 5 * MINUTE_MS;

export type SegmentTraffic = ReturnType<typeof useSegmentTraffic>;

function speedPoints(readings: SegmentReading[]): ChartPoint[] {
  const measured = readings.filter(({ speedKmh, coverage }) => speedKmh !== null && coverage > 0);
  const points = measured.map(({ minute, speedKmh }) => ({ x: Date.parse(minute), y: speedKmh }));
  return points.flatMap((point, index) =>
    index > 0 && point.x - points[index - 1]!.x > LONGEST_BRIDGE_MS ? [{ ...point, y: null }, point] : [point],
  );
}

/** A minute without a probe has no reading, which is a coverage of zero. */
function coveragePoints(readings: SegmentReading[], untilMs: number): ChartPoint[] {
  const byMinute = new Map(readings.map(({ minute, coverage }) => [Date.parse(minute), coverage]));
  const lastMs = Math.max(untilMs - 2 * MINUTE_MS, ...byMinute.keys());
  return Array.from({ length: 61 }, (_, index) => untilMs - HOUR_MS + index * MINUTE_MS)
    .filter((x) => x <= lastMs)
    .map((x) => ({ x, y: 100 * (byMinute.get(x) ?? 0) }));
}

export function useSegmentTraffic(id: string, segment: Segment | undefined) {
  const history = useRead(trafficEndpoints.segmentReadings, { params: { id } });
  const forecast = useRead(analysisEndpoints.segmentForecast, { params: { id } });
  const nowMs = useNow();
  const thisMinuteMs = nowMs - (nowMs % MINUTE_MS);
  const range: [number, number] = [thisMinuteMs - HOUR_MS, thisMinuteMs + HOUR_MS];
  const inRange = ({ x }: ChartPoint) => x >= range[0] && x <= range[1];

  const readings = history.data?.readings ?? [];
  const latest = readings.at(-1);
  const shown = latest && { ...latest, minute: Date.parse(latest.minute) / MINUTE_MS };
  const colour = segment && history.data && (shown ? colourOfReading(shown, segment.freeFlowKmh, nowMs) : 'grey');
  const issuedAtMs = forecast.data?.issuedAt ? Date.parse(forecast.data.issuedAt) : undefined;
  const estimates =
    issuedAtMs === undefined
      ? []
      : forecast.data!.points.map((point) => ({ ...point, atMs: issuedAtMs + point.horizonMin * MINUTE_MS }));

  return {
    history,
    forecast,
    colour,
    /** The reading behind the colour, unless it has gone grey. */
    current: colour && colour !== 'grey' ? latest : undefined,
    range,
    thisMinuteMs,
    speeds: speedPoints(readings).filter(inRange),
    coverage: coveragePoints(readings, thisMinuteMs),
    estimates,
    forecastSpeeds: estimates
      .map(({ atMs, speedKmh }) => ({ x: Math.min(atMs, range[1]), y: speedKmh }))
      .filter(inRange),
    staleSinceMs:
      issuedAtMs !== undefined && (forecast.data!.stale || isForecastStale(issuedAtMs, nowMs)) ? issuedAtMs : undefined,
  };
}
