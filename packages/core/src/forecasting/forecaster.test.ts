import { expect, test } from 'vitest';
import { networkFromGeoJson } from '../network';
import { seededRandom } from '../random';
import { straightRoad } from '../sample-networks';
import { minuteAt, MINUTES_PER_DAY } from '../time';
import { TrafficMemory } from '../usual';
import { Forecaster } from './forecaster';

const { graph } = networkFromGeoJson(straightRoad(1500));
const MONDAY = minuteAt(Date.parse('2026-10-05T00:00:00Z'));

/** Four days of a morning peak, slow drifts, and noise that grows along the road. The last day is scored. */
function forecastsAndOutcomes() {
  const random = seededRandom(1);
  const memory = new TrafficMemory(graph, 'UTC', () => []);
  const forecaster = new Forecaster(memory);
  const segments = Uint32Array.from({ length: graph.segmentCount }, (_, segment) => segment);
  const issued = new Map();
  const cases = [];
  let driftKmh = 0;
  for (let minute = MONDAY; minute < MONDAY + 4 * MINUTES_PER_DAY; minute += 5) {
    driftKmh = 0.95 * driftKmh + random.normal(0, 1.5);
    const usualKmh = 60 - 25 * Math.exp(-((((minute % MINUTES_PER_DAY) - 480) / 60) ** 2));
    const speedKmh = Float32Array.from(segments, (segment) =>
      Math.max(0, random.normal(usualKmh + driftKmh, 2 + segment / 3)),
    );
    const present = { coverage: speedKmh.map(() => 1), sampleCount: new Uint8Array(segments.length) };
    forecaster.observe(memory.add({ minute, segments, speedKmh, ...present }));
    if (minute < MONDAY + 3 * MINUTES_PER_DAY) continue;
    issued.set(minute, { ...forecaster.forecast(minute).layers[30], lastKmh: speedKmh });
    const earlier = issued.get(minute - 30);
    for (const segment of earlier ? segments : []) {
      const errorOf = (guessKmh: number) => Math.abs(guessKmh - speedKmh[segment]);
      const errors = {
        forecast: errorOf(earlier.speedKmh[segment]),
        last: errorOf(earlier.lastKmh[segment]),
        usual: errorOf(usualKmh),
      };
      cases.push({ ...errors, confidence: earlier.confidencePct[segment] / 100 });
    }
  }
  return cases;
}

const cases = forecastsAndOutcomes();
const meanOf = (rows, value) => rows.reduce((sum, row) => sum + value(row), 0) / rows.length;

test('beats both the last reading and the true daily curve', () => {
  const [forecast, last, usual] = ['forecast', 'last', 'usual'].map((name) => meanOf(cases, (row) => row[name]));
  expect(forecast).toBeLessThan(Math.min(last, usual));
});

test('confidence is the share of forecasts that come within 10 km/h', () => {
  const groups = [
    cases.filter(({ confidence }) => confidence < 0.75),
    cases.filter(({ confidence }) => confidence >= 0.85),
  ];
  for (const rows of groups) {
    expect(rows.length).toBeGreaterThan(500);
    expect(meanOf(rows, (row) => Number(row.forecast <= 10))).toBeCloseTo(
      meanOf(rows, (row) => row.confidence),
      1,
    );
  }
});
