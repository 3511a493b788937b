// Written by `npm run train`.
import stored from './detector.model.json' with { type: 'json' };
import type { DetectorModel } from './model';

export const trainedModel: DetectorModel = stored;
