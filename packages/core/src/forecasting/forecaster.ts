// Forecasts each segment's speed from its usual and from how unusual it is now. Every minute some forecasts are put
// aside and later checked against the readings, which teaches both the weights and the confidence.
import { MINUTE_MS } from '../time';
import type { LearnedPart, MinuteFrame, TrafficMemory } from '../usual';
import { horizonsMin, type CityForecast, type ForecastLayer } from './city-forecast';
import { MedianRegression, type Inputs } from './median-regression';
import { RecentLevels } from './recent-levels';
import { BATCH, priorFirmness, priorWeights, REGIMES, Situations } from './situations';

/** Confidence is the chance of being this close. */
const CLOSE_KMH = 10;
const CONFIDENCE_MEMORY = 2000;
/** Confidence is learned apart for roads whose readings scatter more or less widely. */
const SPREAD_CLASSES = 6;
const SPREAD_CLASS_KMH = 3;
/** By spread class, before any forecast has been checked. It counts as PRIOR_CHECKS checks. */
const PRIOR_CONFIDENCE = [0.9, 0.85, 0.75, 0.6, 0.5, 0.4];
const PRIOR_CHECKS = 10;
const MAX_KMH = 200;
const HORIZONS = horizonsMin.length;
const CASES = HORIZONS * REGIMES;
/** The estimate for now is checked against the next reading, if that comes within this time. */
const NEXT_READING_MIN = 5;

/** One forecast, with all that it was made from. */
interface Check {
  segment: number;
  regressionCase: number;
  confidenceCell: number;
  inputs: Inputs;
  usualThenKmh: number;
  forecastKmh: number;
}

/** A batch of forecasts at one horizon, waiting for the readings of a minute in the given range. */
interface Waiting {
  fromMinute: number;
  toMinute: number;
  checks: Check[];
}

const emptyLayer = (count: number): ForecastLayer => ({
  speedKmh: new Float32Array(count),
  confidencePct: new Uint8Array(count),
});

export class Forecaster {
  private readonly levels = new RecentLevels();
  private readonly regression = new MedianRegression(
    CASES,
    (regressionCase) => priorWeights(horizonsMin[Math.floor(regressionCase / REGIMES)]!),
    priorFirmness,
  );
  private readonly confidence = Float64Array.from(
    { length: CASES * SPREAD_CLASSES },
    (_, index) => PRIOR_CONFIDENCE[index % SPREAD_CLASSES]!,
  );
  private readonly checkCounts = new Float64Array(CASES * SPREAD_CLASSES).fill(PRIOR_CHECKS);
  /** The last batch, by horizon and then by row. */
  private readonly predicted = emptyLayer(HORIZONS * BATCH);
  private waiting: Waiting[] = [];
  private newestMinute = 0;
  private batchesChecked = 0;

  constructor(private readonly memory: TrafficMemory) {}

  observe(frame: MinuteFrame): void {
    const { minute } = frame;
    this.levels.resize(this.memory.graph.segmentCount);
    if (minute < this.newestMinute - NEXT_READING_MIN) return;
    this.levels.add(frame, this.memory.usual.at(minute));
    if (minute <= this.newestMinute) return;
    this.newestMinute = minute;
    for (const batch of this.waiting)
      if (minute >= batch.fromMinute && minute <= batch.toMinute) this.learn(batch, frame);
    this.waiting = this.waiting.filter(({ fromMinute }) => fromMinute > minute);
    this.putChecksAside(minute);
  }

  forecast(minute: number): CityForecast {
    const { segmentCount } = this.memory.graph;
    const situations = this.situationsAt(minute);
    const layers = horizonsMin.map(() => emptyLayer(segmentCount));
    for (let first = 0; first < segmentCount; first += BATCH) {
      situations.lookAt(first, 1);
      this.predict(situations);
      layers.forEach(({ speedKmh, confidencePct }, horizon) => {
        const [from, to] = [horizon * BATCH, horizon * BATCH + situations.count];
        speedKmh.set(this.predicted.speedKmh.subarray(from, to), first);
        confidencePct.set(this.predicted.confidencePct.subarray(from, to), first);
      });
    }
    return {
      issuedAtMs: (minute + 1) * MINUTE_MS,
      layers: Object.fromEntries(
        horizonsMin.map((horizonMin, index) => [horizonMin, layers[index]]),
      ) as CityForecast['layers'],
    };
  }

  /** The bytes are not copies. */
  learnedParts(): LearnedPart[] {
    const parts = { weights: this.regression.sums, confidence: this.confidence, checks: this.checkCounts };
    return Object.entries(parts).map(([name, values]) => ({
      name: `forecast-${name}`,
      bytes: new Uint8Array(values.buffer),
    }));
  }

  restore({ name, bytes }: LearnedPart): void {
    const part = this.learnedParts().find((each) => each.name === name);
    if (part?.bytes.length !== bytes.length) return;
    part.bytes.set(bytes);
    this.regression.refitAll();
  }

  private situationsAt(minute: number): Situations {
    const { graph, usual } = this.memory;
    this.levels.resize(graph.segmentCount);
    return new Situations(
      graph,
      this.levels,
      horizonsMin.map((horizonMin) => usual.at(minute + horizonMin)),
      minute,
    );
  }

  /** Fills `predicted`, and `checks` by horizon if it is given. */
  private predict(situations: Situations, checks?: Check[][]): void {
    const { first, stride, count, usualKmh, spreadKmh, medianKmh, regimesNow } = situations;
    const { regression, confidence } = this;
    const { speedKmh, confidencePct } = this.predicted;
    for (let row = 0, segment = first; row < count; row++, segment += stride) {
      const last = situations.lastKmh[row]!;
      const quick = situations.quickKmh[row]!;
      const slow = situations.slowKmh[row]!;
      const beside = situations.neighboursKmh[row]!;
      const usualNowKmh = usualKmh[row]!;
      const city = this.levels.cityOffset * usualNowKmh;
      const spread = spreadKmh[row]!;
      const dayKmh = medianKmh[segment]!;
      const regimeNow = regimesNow[row]!;
      for (let horizon = 0, at = row; horizon < HORIZONS; horizon++, at += BATCH) {
        const usualThenKmh = usualKmh[at]!;
        const fall = usualNowKmh - usualThenKmh;
        const below = dayKmh - usualThenKmh;
        // Speeds are skewed, so their median lies off the usual mean by some share of the spread.
        const skew = spreadKmh[at]!;
        const regressionCase =
          horizon * REGIMES + regimeNow + +(usualThenKmh > 0.75 * dayKmh) + +(usualThenKmh > 0.94 * dayKmh);
        const confidenceCell =
          regressionCase * SPREAD_CLASSES + Math.min(SPREAD_CLASSES - 1, (skew / SPREAD_CLASS_KMH) | 0);
        const kmh =
          usualThenKmh +
          regression.predict(regressionCase, last, quick, slow, beside, city, spread, fall, below, skew, 1);
        speedKmh[at] = kmh < 0 ? 0 : kmh > MAX_KMH ? MAX_KMH : kmh;
        confidencePct[at] = (100 * confidence[confidenceCell]! + 0.5) | 0;
        if (!checks) continue;
        const inputs: Inputs = [last, quick, slow, beside, city, spread, fall, below, skew, 1];
        checks[horizon]!.push({
          segment,
          regressionCase,
          confidenceCell,
          inputs,
          usualThenKmh,
          forecastKmh: speedKmh[at]!,
        });
      }
    }
  }

  /** One batch a minute, spread over the network, and another each time. */
  private putChecksAside(minute: number): void {
    const stride = Math.max(1, Math.ceil(this.memory.graph.segmentCount / BATCH));
    const situations = this.situationsAt(minute);
    situations.lookAt(this.batchesChecked++ % stride, stride);
    const batches = horizonsMin.map((horizonMin): Waiting => ({
      fromMinute: minute + Math.max(1, horizonMin),
      toMinute: minute + (horizonMin || NEXT_READING_MIN),
      checks: [],
    }));
    this.predict(
      situations,
      batches.map(({ checks }) => checks),
    );
    this.waiting.push(...batches);
  }

  private learn({ checks }: Waiting, frame: MinuteFrame): void {
    for (const { segment, regressionCase, confidenceCell: cell, inputs, usualThenKmh, forecastKmh } of checks) {
      if (frame.probes[segment] === 0) continue;
      const measuredKmh = frame.speedKmh[segment]!;
      this.regression.learn(regressionCase, inputs, measuredKmh - usualThenKmh);

      if (this.checkCounts[cell]! < CONFIDENCE_MEMORY) this.checkCounts[cell]!++;
      const close = Number(Math.abs(measuredKmh - forecastKmh) <= CLOSE_KMH);
      this.confidence[cell]! += (close - this.confidence[cell]!) / this.checkCounts[cell]!;
    }
  }
}
