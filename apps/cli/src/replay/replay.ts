// Plays minutes to the analyser in order, and writes what it raises and forecasts.
import { mkdir, open, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Analyser } from '@traffic/core/analysis';
import type { TrackedQueue } from '@traffic/core/detection';
import { horizonsMin, type CityForecast } from '@traffic/core/forecasting';
import { providerIdOf, textsOf, type RoadGraph } from '@traffic/core/graph';
import { unpackMinute, type PackedMinute } from '@traffic/core/readings';
import { minuteAt, minuteToIso } from '@traffic/core/time';
import { stringify } from 'csv-stringify/sync';

const INCIDENTS_HEADER = ['id', 'detected_at', 'onset_estimate_at', 'type', 'severity', 'segment_ids'];
const FORECASTS_HEADER = 'segment_id,issued_at,horizon_min,speed_kmh,confidence\n';
const FORECAST_EVERY_MIN = 15;
const PROGRESS_STEPS = 10;

export interface Replay {
  graph: RoadGraph;
  /** Oldest first. */
  minutes: PackedMinute[];
  timezone: string;
  out: string;
  forecastsFromMinute?: number;
}

const incidentRow = (graph: RoadGraph, queue: TrackedQueue) => [
  queue.id,
  minuteToIso(minuteAt(queue.detectedAtMs)),
  minuteToIso(minuteAt(queue.onsetAtMs)),
  queue.type,
  queue.severity,
  queue.segments.map((segment) => providerIdOf(graph, segment)).join(' '),
];

/** Only the ids can need quoting, so they are quoted once rather than in each of millions of rows. */
function* forecastRows(quotedIds: string[], { layers }: CityForecast, issuedAt: string) {
  for (const horizonMin of horizonsMin.filter((each) => each > 0)) {
    const { speedKmh, confidencePct } = layers[horizonMin];
    yield quotedIds.map(
      (id, segment) =>
        `${id},${issuedAt},${horizonMin},${speedKmh[segment]!.toFixed(1)},${confidencePct[segment]! / 100}\n`,
    );
  }
}

export async function replay({ graph, minutes, timezone, out, forecastsFromMinute }: Replay) {
  await mkdir(out, { recursive: true });
  const analyser = new Analyser(graph, timezone);
  const raised = new Map<string, unknown[]>();
  const forecastsFile = forecastsFromMinute === undefined ? undefined : await open(join(out, 'forecasts.csv'), 'w');
  const quotedIds = forecastsFile ? textsOf(graph.providerIds).map((id) => stringify([[id]], { eof: false })) : [];
  let forecasts = 0;
  try {
    await forecastsFile?.appendFile(FORECASTS_HEADER);
    for (const [index, packed] of minutes.entries()) {
      const { minute } = packed;
      analyser.add(unpackMinute(packed));
      analyser.judge(minute);
      for (const [id, { queue }] of analyser.tracker.tracks)
        if (!raised.has(id)) raised.set(id, incidentRow(graph, queue));

      if (forecastsFile && minute >= forecastsFromMinute! && minute % FORECAST_EVERY_MIN === 0) {
        for (const rows of forecastRows(quotedIds, analyser.forecaster.forecast(minute), minuteToIso(minute))) {
          await forecastsFile.appendFile(rows.join(''));
          forecasts += rows.length;
        }
      }
      const stepAt = (done: number) => Math.floor((PROGRESS_STEPS * done) / minutes.length);
      if (stepAt(index + 1) > stepAt(index)) {
        const percent = Math.floor((100 * (index + 1)) / minutes.length);
        console.error(`${percent} % replayed, up to ${minuteToIso(minute)}: ${raised.size} incidents`);
      }
    }
  } finally {
    await forecastsFile?.close();
  }
  await writeFile(join(out, 'incidents.csv'), stringify([INCIDENTS_HEADER, ...raised.values()]));
  return { incidents: raised.size, forecasts };
}
