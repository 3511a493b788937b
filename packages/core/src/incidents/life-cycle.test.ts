import { expect, test } from 'vitest';
import { fallbackOrder, incidentStatusAfter, strategyStateAfter, suggestedStrategy } from '.';

test.each([
  [1, false, 'vsl'],
  [2, false, 'alt_route'],
  [3, true, 'bottleneck'],
  [4, true, 'corridor'],
  [4, false, 'bottleneck'],
])('severity %i, in a corridor: %s, suggests %s', (severity, inCorridor, suggested) => {
  expect(suggestedStrategy(severity, inCorridor)).toBe(suggested);
});

test('milder strategies are offered before stronger ones', () => {
  expect(fallbackOrder('bottleneck')).toEqual(['bottleneck', 'alt_route', 'vsl', 'corridor']);
});

test('nothing reopens a closed incident', () => {
  for (const status of ['resolved', 'false_alarm'] as const) {
    for (const step of ['acknowledge', 'mitigate', 'stand_down', 'resolve', 'false_alarm'] as const) {
      expect(incidentStatusAfter(status, step)).toBeUndefined();
    }
  }
});

test('only a strategy that is applying can become active', () => {
  expect(strategyStateAfter('applying', 'confirm')).toBe('active');
  for (const state of ['proposed', 'failed', 'rejected', 'ended'] as const) {
    expect(strategyStateAfter(state, 'confirm')).toBeUndefined();
  }
});
