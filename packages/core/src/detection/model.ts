// The trained detector: is this the head of an incident's queue, and of what kind?
import { logOddsOf, probabilityOf, type BoostedTrees } from './boosted-trees';
import type { QueueCause } from './queue-types';

export const modelledCauses = ['abandoned', 'accident', 'roadworks'] as const;
export type ModelledCause = (typeof modelledCauses)[number];

/** Under this confidence the type is given as `other`. */
const MIN_TYPE_CONFIDENCE = 0.55;

export interface DetectorModel {
  features: string[];
  incident: BoostedTrees;
  /** The log-odds from which an incident is raised. */
  threshold: number;
  causes: Record<ModelledCause, BoostedTrees>;
}

export function estimateType(
  model: DetectorModel,
  features: Float32Array,
): { type: QueueCause; typeConfidence: number } {
  const chances = modelledCauses.map((cause) => probabilityOf(logOddsOf(model.causes[cause], features)));
  const best = Math.max(...chances);
  const typeConfidence = best / chances.reduce((sum, chance) => sum + chance);
  return {
    type: typeConfidence >= MIN_TYPE_CONFIDENCE ? modelledCauses[chances.indexOf(best)]! : 'other',
    typeConfidence,
  };
}
