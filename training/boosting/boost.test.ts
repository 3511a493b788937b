import { logOddsOf, probabilityOf } from '@traffic/core/detection';
import { seededRandom } from '@traffic/core/random';
import { expect, test } from 'vitest';
import { binTable } from './binned-table';
import { boost } from './boost';

function fit() {
  const random = seededRandom(1);
  const rows = Array.from({ length: 6000 }, () => Float32Array.of(random.next(), random.next(), random.next()));
  const labels = rows.map(([x, y]) => random.chance(x > 0.5 && y < 0.3 ? 0.9 : 0.1));
  const settings = { trees: 40, leaves: 4, learningRate: 0.2, featureShare: 0.9, ridge: 5 };
  return boost(
    binTable(rows),
    labels,
    rows.map(() => 1),
    settings,
    random,
  );
}

test('learns the probabilities of a rule that needs two features', () => {
  const model = fit();
  const chanceAt = (...features: number[]) => probabilityOf(logOddsOf(model, features));
  expect(chanceAt(0.8, 0.1, 0.5)).toBeGreaterThan(0.8);
  expect(chanceAt(0.8, 0.6, 0.5)).toBeLessThan(0.2);
  expect(chanceAt(0.2, 0.1, 0.5)).toBeLessThan(0.2);
});

test('the same seed gives the same trees', () => {
  expect(fit()).toEqual(fit());
});
