import { screen } from '@testing-library/react-native';
import { importEndpoints, networkEndpoints } from '@traffic/contract/network';
import { press } from '@/testing/gestures';
import { emptySummary } from '@/testing/network-samples';
import { renderScreen } from '@/testing/render-screen';
import { ImportScreen } from './import';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ name: 'city.osm.pbf', size: 3, uri: 'file:///city.osm.pbf' }] }),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    bytes = async () => Uint8Array.of(1, 2, 3);
  },
}));

const counts = {
  segments: 96,
  lengthKm: 4.8,
  junctions: 4,
  added: 96,
  updated: 0,
  unchanged: 0,
  archived: 0,
  junctionsAdded: 4,
};
const preview = { ...counts, bounds: [29, 41, 29.1, 41.1], warnings: [{ en: 'Roads with nodes missing', tr: '' }] };

function open(outcome) {
  let latest = { id: 'first', mode: 'add', state: 'reading', progress: 0.4, preview: null, failure: null };
  const { sent } = renderScreen(<ImportScreen />, {
    role: 'supervisor',
    answers: [
      [networkEndpoints.summary, emptySummary],
      [importEndpoints.start, latest],
      [importEndpoints.get, () => latest],
      [importEndpoints.confirm, () => (latest = { ...latest, state: 'done' })],
    ],
  });
  return { sent, finishReading: () => (latest = { ...latest, ...outcome }) };
}

test('a file shows progress and a preview, and is stored only when confirmed', async () => {
  const { sent, finishReading } = open({ state: 'ready', preview });
  await press('Choose a file');
  expect(await screen.findByText('40%')).toBeOnTheScreen();
  expect([...sent(importEndpoints.start)[0].body]).toEqual([1, 2, 3]);
  finishReading();
  expect(await screen.findByText('Roads with nodes missing')).toBeOnTheScreen();
  expect(sent(importEndpoints.confirm)).toEqual([]);
  await press('Import');
  expect(await screen.findByText('The network is imported')).toBeOnTheScreen();
});

test('a bad file shows its cause, and another can be chosen', async () => {
  open({ state: 'failed', failure: { en: 'The file is empty.', tr: '' } }).finishReading();
  await press('Choose a file');
  expect(await screen.findByText('The file is empty.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});
