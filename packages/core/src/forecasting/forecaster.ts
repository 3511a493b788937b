// Forecasts each segment's speed from its usual and from how unusual it is now. Every minute some forecasts are put
// aside and later checked against the readings, which teaches both the weights and the confidence.
import { MINUTE_MS } from '../time';
import type { LearnedPart, MinuteFrame, TrafficMemory } from '../usual';
import { horizonsMin, type CityForecast } from './city-forecast';
import { MedianRegression } from './median-regression';
import { RecentLevels } from './recent-levels';
import { priorFirmness, priorWeights, REGIMES, Situation, SPREAD_CLASSES } from './situation';

/** Confidence is the chance of being this close. */
const CLOSE_KMH = 10;
const CHECKED_SEGMENTS = 500;
const CONFIDENCE_MEMORY = 2000;
/** By spread class, before any forecast has been checked. It counts as PRIOR_CHECKS checks. */
const PRIOR_CONFIDENCE = [0.9, 0.85, 0.75, 0.6, 0.5, 0.4];
const PRIOR_CHECKS = 10;
const MAX_KMH = 200;
const CASES = horizonsMin.length * REGIMES;
/** The estimate for now is checked against the next reading, if that comes within this time. */
const NEXT_READING_MIN = 5;

interface Check {
  segment: number;
  regressionCase: number;
  confidenceCase: number;
  inputs: Float64Array;
  usualKmh: number;
  forecastKmh: number;
}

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
  private waiting: { fromMinute: number; toMinute: number; checks: Check[] }[] = [];
  private newestMinute = 0;

  constructor(private readonly memory: TrafficMemory) {}

  observe(frame: MinuteFrame): void {
    const { minute } = frame;
    this.levels.resize(this.memory.graph.segmentCount);
    if (minute < this.newestMinute - NEXT_READING_MIN) return;
    this.levels.add(frame, this.memory.usual.at(minute));
    if (minute <= this.newestMinute) return;
    this.newestMinute = minute;
    for (const { fromMinute, toMinute, checks } of this.waiting) {
      if (minute >= fromMinute && minute <= toMinute) checks.forEach((check) => this.learn(check, frame));
    }
    this.waiting = this.waiting.filter(({ fromMinute }) => fromMinute > minute);
    this.putChecksAside(minute);
  }

  forecast(minute: number): CityForecast {
    const { segmentCount } = this.memory.graph;
    const situation = this.situationAt(minute);
    const views = horizonsMin.map((horizonMin) => this.memory.usual.at(minute + horizonMin));
    const layers = horizonsMin.map(() => ({
      speedKmh: new Float32Array(segmentCount),
      confidencePct: new Uint8Array(segmentCount),
    }));
    for (let segment = 0; segment < segmentCount; segment++) {
      situation.lookAt(segment);
      for (let horizon = 0; horizon < views.length; horizon++) {
        situation.lookAhead(segment, views[horizon]!);
        const regressionCase = horizon * REGIMES + situation.regime;
        const layer = layers[horizon]!;
        layer.speedKmh[segment] = this.speedKmh(regressionCase, situation);
        layer.confidencePct[segment] =
          100 * this.confidence[regressionCase * SPREAD_CLASSES + situation.spreadClass]! + 0.5;
      }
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

  private situationAt(minute: number): Situation {
    this.levels.resize(this.memory.graph.segmentCount);
    return new Situation(this.memory.graph, this.levels, this.memory.usual.at(minute), minute);
  }

  private speedKmh(regressionCase: number, { usualThenKmh, inputs }: Situation): number {
    return Math.max(0, Math.min(MAX_KMH, usualThenKmh + this.regression.predict(regressionCase, inputs)));
  }

  private putChecksAside(minute: number): void {
    const { segmentCount } = this.memory.graph;
    const stride = Math.ceil(segmentCount / CHECKED_SEGMENTS);
    const situation = this.situationAt(minute);
    horizonsMin.forEach((horizonMin, horizon) => {
      const usualThen = this.memory.usual.at(minute + horizonMin);
      const checks: Check[] = [];
      for (let segment = minute % stride; segment < segmentCount; segment += stride) {
        situation.lookAt(segment);
        situation.lookAhead(segment, usualThen);
        const regressionCase = horizon * REGIMES + situation.regime;
        checks.push({
          segment,
          regressionCase,
          confidenceCase: regressionCase * SPREAD_CLASSES + situation.spreadClass,
          inputs: situation.inputs.slice(),
          usualKmh: situation.usualThenKmh,
          forecastKmh: this.speedKmh(regressionCase, situation),
        });
      }
      const fromMinute = minute + Math.max(1, horizonMin);
      this.waiting.push({ fromMinute, toMinute: horizonMin === 0 ? minute + NEXT_READING_MIN : fromMinute, checks });
    });
  }

  private learn(
    { segment, regressionCase, confidenceCase, inputs, usualKmh, forecastKmh }: Check,
    frame: MinuteFrame,
  ): void {
    if (frame.probes[segment] === 0) return;
    const measuredKmh = frame.speedKmh[segment]!;
    this.regression.learn(regressionCase, inputs, measuredKmh - usualKmh);
    if (this.checkCounts[confidenceCase]! < CONFIDENCE_MEMORY) this.checkCounts[confidenceCase]!++;
    const close = Number(Math.abs(measuredKmh - forecastKmh) <= CLOSE_KMH);
    this.confidence[confidenceCase]! += (close - this.confidence[confidenceCase]!) / this.checkCounts[confidenceCase]!;
  }
}
