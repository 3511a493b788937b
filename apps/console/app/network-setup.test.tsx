import { screen } from '@testing-library/react-native';
import { corridorEndpoints } from '@traffic/contract/corridors';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { junctionSiteEndpoints, networkEndpoints } from '@traffic/contract/network';
import { press } from '@/testing/gestures';
import { emptySummary, sampleSite } from '@/testing/network-samples';
import { renderScreen } from '@/testing/render-screen';
import { NetworkSetupScreen } from './network-setup';

test('an empty city is asked for its first junction', async () => {
  const { opened } = renderScreen(<NetworkSetupScreen />, {
    role: 'supervisor',
    answers: [[networkEndpoints.summary, emptySummary]],
  });
  expect(await screen.findByText('Add your first junction')).toBeOnTheScreen();
  await press('Add junction');
  expect(opened()).toEqual([['JunctionSetup', undefined]]);
});

test('a failed read never looks like an empty city', async () => {
  renderScreen(<NetworkSetupScreen />, { role: 'supervisor' });
  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
  expect(screen.queryByText('Add your first junction')).toBeNull();
});

test('a junction says what it still lacks', async () => {
  const { opened } = renderScreen(<NetworkSetupScreen />, {
    role: 'supervisor',
    answers: [
      [networkEndpoints.summary, { ...emptySummary, junctions: 1 }],
      [junctionSiteEndpoints.list, [{ ...sampleSite, approachCount: 2 }]],
      [junctionEndpoints.list, [{ id: sampleSite.id, obstacle: 'no_controller' }]],
      [corridorEndpoints.list, []],
    ],
  });
  await press('Meydan, 2 approaches, No controller');
  expect(opened()).toEqual([['JunctionSetup', { id: sampleSite.id }]]);
});
