// Turns the screen's candidates into labelled examples.
import {
  featuresOf,
  logOddsOf,
  probabilityOf,
  screen,
  Surveyor,
  type BoostedTrees,
  type ModelledCause,
} from '@traffic/core/detection';
import type { Random } from '@traffic/core/random';
import type { Moment } from './playback';

export interface Example {
  features: Float32Array;
  /** Undefined where there is no incident. */
  cause: ModelledCause | undefined;
  weight: number;
}

/** An incident's later minutes are easy and many, and the alarm is due before them. */
const EARLY_MIN = 16;
const LATE_KEEP_CHANCE = 0.15;
const DRAINING_MIN = 12;
/** Road works are long, so each gives several examples a minute where an accident gives one. */
const causeWeights = { accident: 1, abandoned: 1, roadworks: 0.4 };
/** An alarm in an incident's wake is only a duplicate, and the tracker stops most of those. */
const WAKE_WEIGHT = 0.08;

/** Mild slowdowns are most of the candidates and teach little, so fewer are kept and each stands for more. */
const chanceByScore = (score: number) => Math.min(1, 0.05 * score ** 2.2);
const chanceByPilot = (pilot: BoostedTrees, features: Float32Array) =>
  Math.min(1, 0.02 + 12 * probabilityOf(logOddsOf(pilot, features, -6.5)));

/** With a `pilot` model, the examples without an incident are mostly those that it finds hard. */
export function* examplesOf(
  moments: Iterable<Moment>,
  pilot: BoostedTrees | undefined,
  random: Random,
): Generator<Example> {
  let surveyor: Surveyor | undefined;
  for (const { scene, nowMin, incidents } of moments) {
    surveyor ??= new Surveyor(scene.graph);
    const current = incidents.filter(
      ({ startMin, endMin }) => nowMin > startMin + 0.3 && nowMin < endMin + DRAINING_MIN,
    );
    for (const { segment, score } of screen(scene)) {
      const found = current.find(({ head, endMin }) => head.has(segment) && nowMin < endMin);
      if (found) {
        if (nowMin - found.startMin > EARLY_MIN && !random.chance(LATE_KEEP_CHANCE)) continue;
        yield {
          features: featuresOf(surveyor.measure(scene, segment)),
          cause: found.type,
          weight: causeWeights[found.type],
        };
        continue;
      }
      // Elsewhere in an incident's zone an alarm is neither what is wanted nor wrong.
      if (current.some(({ zone }) => zone.has(segment)) || !random.chance(chanceByScore(score))) continue;
      const features = featuresOf(surveyor.measure(scene, segment));
      const secondChance = pilot ? chanceByPilot(pilot, features) : 0.25;
      if (!random.chance(secondChance)) continue;
      const inWake = current.some(({ wake, disturbs }) => disturbs && wake.has(segment));
      yield { features, cause: undefined, weight: (inWake ? WAKE_WEIGHT : 1) / (chanceByScore(score) * secondChance) };
    }
  }
}
