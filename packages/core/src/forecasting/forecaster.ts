// Forecasts each segment's speed from its usual and from how unusual it is now. Every minute some forecasts are put
// aside and later checked against the readings, which teaches both the weights and the confidence.
import { MINUTE_MS } from '../time';
import type { LearnedPart, MinuteFrame, TrafficMemory } from '../usual';
import { horizonsMin, type CityForecast, type ForecastLayer } from './city-forecast';
import { INPUTS, MedianRegression } from './median-regression';
import { RecentLevels } from './recent-levels';
import { BATCH, priorFirmness, priorWeights, REGIMES, Situations, SPREAD_CLASSES } from './situations';

/** Confidence is the chance of being this close. */
const CLOSE_KMH = 10;
const CONFIDENCE_MEMORY = 2000;
/** By spread class, before any forecast has been checked. It counts as PRIOR_CHECKS checks. */
const PRIOR_CONFIDENCE = [0.9, 0.85, 0.75, 0.6, 0.5, 0.4];
const PRIOR_CHECKS = 10;
const MAX_KMH = 200;
const CASES = horizonsMin.length * REGIMES;
/** The estimate for now is checked against the next reading, if that comes within this time. */
const NEXT_READING_MIN = 5;

/** A batch of forecasts at one horizon, waiting for the readings of a minute in the given range. */
interface Checks extends Pick<
  Situations,
  'first' | 'stride' | 'inputs' | 'regimes' | 'spreadClasses' | 'usualThenKmh'
> {
  fromMinute: number;
  toMinute: number;
  horizon: number;
  forecastsKmh: Float32Array;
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
  private waiting: Checks[] = [];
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
    for (const checks of this.waiting)
      if (minute >= checks.fromMinute && minute <= checks.toMinute) this.learn(checks, frame);
    this.waiting = this.waiting.filter(({ fromMinute }) => fromMinute > minute);
    this.putChecksAside(minute);
  }

  forecast(minute: number): CityForecast {
    const { segmentCount } = this.memory.graph;
    const situations = this.situationsAt(minute);
    const views = horizonsMin.map((horizonMin) => this.memory.usual.at(minute + horizonMin));
    const layers = horizonsMin.map(() => emptyLayer(segmentCount));
    for (let first = 0; first < segmentCount; first += BATCH) {
      situations.lookAt(first, 1);
      views.forEach((usualThen, horizon) => {
        situations.lookAhead(usualThen);
        this.predictInto(layers[horizon]!, first, situations, horizon);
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
    this.levels.resize(this.memory.graph.segmentCount);
    return new Situations(this.memory.graph, this.levels, this.memory.usual.at(minute), minute);
  }

  private predictInto(
    { speedKmh, confidencePct }: ForecastLayer,
    at: number,
    situations: Situations,
    horizon: number,
  ): void {
    const { count, inputs, regimes, spreadClasses, usualThenKmh } = situations;
    const { regression, confidence } = this;
    const firstCase = horizon * REGIMES;
    for (let row = 0; row < count; row++) {
      const regressionCase = firstCase + regimes[row]!;
      const kmh = usualThenKmh[row]! + regression.predict(regressionCase, inputs, row);
      speedKmh[at + row] = kmh < 0 ? 0 : kmh > MAX_KMH ? MAX_KMH : kmh;
      confidencePct[at + row] = (100 * confidence[regressionCase * SPREAD_CLASSES + spreadClasses[row]!]! + 0.5) | 0;
    }
  }

  /** One batch a minute, spread over the network, and another each time. */
  private putChecksAside(minute: number): void {
    const stride = Math.max(1, Math.ceil(this.memory.graph.segmentCount / BATCH));
    const situations = this.situationsAt(minute);
    situations.lookAt(this.batchesChecked++ % stride, stride);
    horizonsMin.forEach((horizonMin, horizon) => {
      situations.lookAhead(this.memory.usual.at(minute + horizonMin));
      const { first, count, inputs, regimes, spreadClasses, usualThenKmh } = situations;
      const layer = emptyLayer(count);
      this.predictInto(layer, 0, situations, horizon);
      this.waiting.push({
        fromMinute: minute + Math.max(1, horizonMin),
        toMinute: minute + (horizonMin || NEXT_READING_MIN),
        horizon,
        first,
        stride,
        inputs: inputs.slice(0, count * INPUTS),
        regimes: regimes.slice(),
        spreadClasses: spreadClasses.slice(),
        usualThenKmh: usualThenKmh.slice(),
        forecastsKmh: layer.speedKmh,
      });
    });
  }

  private learn(checks: Checks, frame: MinuteFrame): void {
    checks.forecastsKmh.forEach((forecastKmh, row) => {
      const segment = checks.first + row * checks.stride;
      if (frame.probes[segment] === 0) return;
      const measuredKmh = frame.speedKmh[segment]!;
      const regressionCase = checks.horizon * REGIMES + checks.regimes[row]!;
      const inputs = checks.inputs.subarray(row * INPUTS, (row + 1) * INPUTS);
      this.regression.learn(regressionCase, inputs, measuredKmh - checks.usualThenKmh[row]!);

      const cell = regressionCase * SPREAD_CLASSES + checks.spreadClasses[row]!;
      if (this.checkCounts[cell]! < CONFIDENCE_MEMORY) this.checkCounts[cell]!++;
      const close = Number(Math.abs(measuredKmh - forecastKmh) <= CLOSE_KMH);
      this.confidence[cell]! += (close - this.confidence[cell]!) / this.checkCounts[cell]!;
    });
  }
}
