// Fits the detector's trees to labelled examples.
import { featureNames, modelledCauses, type BoostedTrees, type DetectorModel } from '@traffic/core/detection';
import type { Random } from '@traffic/core/random';
import { binTable } from './boosting/binned-table';
import { boost, type BoostingSettings } from './boosting/boost';
import type { Example } from './examples';

const pilotSettings = { trees: 40, leaves: 16, learningRate: 0.25, featureShare: 0.4, ridge: 20 };
const incidentSettings = { trees: 500, leaves: 14, learningRate: 0.09, featureShare: 0.25, ridge: 12 };
const causeSettings = { trees: 50, leaves: 12, learningRate: 0.15, featureShare: 0.25, ridge: 20 };

const isIncident = ({ cause }: Example) => cause !== undefined;

function fitterFor(examples: Example[], settings: BoostingSettings, random: Random) {
  const table = binTable(examples.map(({ features }) => features));
  const weights = examples.map(({ weight }) => weight);
  return (isWanted: (example: Example) => boolean) => boost(table, examples.map(isWanted), weights, settings, random);
}

export const fitPilot = (examples: Example[], random: Random): BoostedTrees =>
  fitterFor(examples, pilotSettings, random)(isIncident);

/** The threshold is left for cities that the trees have not seen. */
export function fitModel(examples: Example[], random: Random): Omit<DetectorModel, 'threshold'> {
  const fitCause = fitterFor(examples.filter(isIncident), causeSettings, random);
  const causes = modelledCauses.map((name) => [name, fitCause(({ cause }) => cause === name)]);
  return {
    features: featureNames,
    incident: fitterFor(examples, incidentSettings, random)(isIncident),
    causes: Object.fromEntries(causes) as DetectorModel['causes'],
  };
}
