import { analysisEndpoints, isForecastStale, type Evidence } from '@traffic/contract/analysis';
import type { Track } from '@traffic/core/detection';
import { horizonsMin, type CityForecast, type ForecastLayer } from '@traffic/core/forecasting';
import { hasFlag } from '@traffic/core/graph';
import { MINUTE_MS, minuteToIso } from '@traffic/core/time';
import { found, isoOf, type Routes } from '../../../platform';
import type { NetworkView } from '../../network';
import type { Analysis } from '../domain/analysis-types';

const toTenth = (value: number) => Math.round(10 * value) / 10;

const issueOf = (forecast: CityForecast | undefined, nowMs: number) => ({
  issuedAt: forecast ? isoOf(forecast.issuedAtMs) : null,
  stale: forecast !== undefined && isForecastStale(forecast.issuedAtMs, nowMs),
});

const estimateOf = ({ speedKmh, confidencePct }: ForecastLayer, segment: number) => ({
  speedKmh: toTenth(speedKmh[segment]!),
  confidence: confidencePct[segment]! / 100,
});

const evidenceOf = ({ queue, evidence }: Track): Evidence => ({
  reason: queue.reason,
  confidence: queue.raisedByDetection ? queue.confidence : null,
  onsetAt: isoOf(queue.onsetAtMs),
  detectedAt: isoOf(queue.detectedAtMs),
  cells: evidence?.cells ?? [],
  minutes: evidence?.minutes.map((row) => ({ ...row, minute: minuteToIso(row.minute) })) ?? [],
});

export function analysisRoutes(routes: Routes<{ analysis: Analysis; network: NetworkView }>): void {
  routes.handle(analysisEndpoints.segmentForecast, async ({ city: { analysis, network }, context, params }) => {
    const segment = network.segmentNumber(params.id);
    const forecast = analysis.forecast();
    // A segment drawn since the last forecast has none yet.
    if (!forecast || segment >= forecast.layers[0].speedKmh.length) return { ...issueOf(undefined, 0), points: [] };
    const points = horizonsMin.map(async (horizonMin) => {
      const [usualKmh] = await analysis.usualSpeedsKmh([segment], forecast.issuedAtMs + horizonMin * MINUTE_MS);
      return { horizonMin, ...estimateOf(forecast.layers[horizonMin], segment), usualKmh: toTenth(usualKmh!) };
    });
    return { ...issueOf(forecast, context.clock.now()), points: await Promise.all(points) };
  });

  routes.handle(analysisEndpoints.forecasts, ({ city: { analysis, network }, context, query }) => {
    const forecast = analysis.forecast();
    const layer = forecast?.layers[query.horizonMin];
    const count = layer?.speedKmh.length ?? 0;
    const end = Math.min(count, query.from + query.limit);
    const items = Array.from({ length: end - query.from }, (_, index) => query.from + index)
      .filter((segment) => !hasFlag(network.graph, segment, 'archived'))
      .map((segment) => ({ segmentId: network.segmentId(segment), ...estimateOf(layer!, segment) }));
    return { ...issueOf(forecast, context.clock.now()), items, next: end < count ? end : null };
  });

  routes.handle(analysisEndpoints.evidence, async ({ city, params }) =>
    evidenceOf(found(await city.analysis.trackOf(params.id))),
  );
}
