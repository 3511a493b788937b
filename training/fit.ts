// Fits the detector's trees to labelled examples.
import { featureNames, modelledCauses, type DetectorModel } from '@traffic/core/detection';
import type { Random } from '@traffic/core/random';
import { binTable } from './boosting/binned-table';
import { boost } from './boosting/boost';
import type { Example } from './examples';

const incidentSettings = { trees: 300, leaves: 31, learningRate: 0.08, featureShare: 0.4, ridge: 20 };
const causeSettings = { trees: 50, leaves: 12, learningRate: 0.15, featureShare: 0.4, ridge: 20 };

/** The threshold is left for cities that the trees have not seen. */
export function fitModel(examples: Example[], random: Random): Omit<DetectorModel, 'threshold'> {
  const fitter = (rows: Example[], settings: typeof incidentSettings) => {
    const table = binTable(rows.map(({ features }) => features));
    const weights = rows.map(({ weight }) => weight);
    return (isWanted: (example: Example) => boolean) => boost(table, rows.map(isWanted), weights, settings, random);
  };
  const isIncident = ({ cause }: Example) => cause !== undefined;
  const fitCause = fitter(examples.filter(isIncident), causeSettings);
  const causes = modelledCauses.map((name) => [name, fitCause(({ cause }) => cause === name)]);
  return {
    features: featureNames,
    incident: fitter(examples, incidentSettings)(isIncident),
    causes: Object.fromEntries(causes) as DetectorModel['causes'],
  };
}
