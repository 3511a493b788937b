// Turns the screen's candidates into labelled examples.
import { featuresOf, screen, Surveyor, type ModelledCause } from '@traffic/core/detection';
import type { Random } from '@traffic/core/random';
import { play, type LabelledCity, type Moment } from './playback';
import { inventProvider } from './probes';

export interface Example {
  features: Float32Array;
  /** Undefined where there is no incident. */
  cause: ModelledCause | undefined;
  weight: number;
}

/** An incident's later minutes are easy and many, and the alarm is due before them. */
const EARLY_MIN = 16;
const DRAINING_MIN = 12;

type Label = { cause: ModelledCause | undefined; keepChance: number; weight: number } | undefined;

/** Undefined where an alarm would be neither what is wanted nor wrong. */
function labelOf({ nowMin, incidents }: Moment, segment: number, score: number): Label {
  const current = incidents.filter(({ startMin, endMin }) => nowMin > startMin + 0.3 && nowMin < endMin + DRAINING_MIN);
  const found = current.find(({ head, endMin }) => head.has(segment) && nowMin < endMin);
  if (found) {
    const early = nowMin - found.startMin <= EARLY_MIN;
    return { cause: found.type, keepChance: early ? 1 : 0.15, weight: 1 };
  }
  if (current.some(({ zone }) => zone.has(segment))) return undefined;
  // Mild slowdowns are most of the candidates and teach little, so fewer are kept and each stands for more.
  const keepChance = Math.min(0.5, 0.012 * score ** 2.2);
  const inWake = current.some(({ wake, disturbs }) => disturbs && wake.has(segment));
  return { cause: undefined, keepChance, weight: (inWake ? 0.5 : 1) / keepChance };
}

export function* examplesOf(labelled: LabelledCity, warm: boolean, random: Random): Generator<Example> {
  const surveyor = new Surveyor(labelled.map.graph);
  for (const moment of play(labelled, inventProvider(random), warm, random)) {
    for (const { segment, score } of screen(moment.scene)) {
      const label = labelOf(moment, segment, score);
      if (!label || !random.chance(label.keepChance)) continue;
      yield { features: featuresOf(surveyor.measure(moment.scene, segment)), cause: label.cause, weight: label.weight };
    }
  }
}
