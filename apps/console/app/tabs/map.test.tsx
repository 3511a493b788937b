import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { analysisEndpoints } from '@traffic/contract/analysis';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { networkEndpoints } from '@traffic/contract/network';
import { trafficEndpoints } from '@traffic/contract/traffic';
import { segmentIdOf } from '@traffic/core/graph';
import { samplePoint } from '@traffic/core/sample-networks';
import Constants from 'expo-constants';
import { Path } from 'react-native-svg';
import { palettes } from '@/constants/theme';
import { useLiveMapMemory } from '@/stores/live-map';
import { renderScreen, TENANT_ID } from '@/testing/render-screen';
import { layOutMap, mapAnswers } from '@/testing/sample-map';
import { MapScreen } from './map';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const { road } = palettes.light;
const plainColours = () => screen.UNSAFE_queryAllByType(Path).map(({ props }) => props.stroke);
const googleColours = () => screen.UNSAFE_queryAllByType('GooglePolyline').map(({ props }) => props.strokeColor);

function show({ answers = [], googleKey = false, role = 'operator' } = {}) {
  Constants.expoConfig.extra.googleMaps = { ios: googleKey, android: googleKey };
  useLiveMapMemory.setState({ level: 'meso' }, true);
  const shown = renderScreen(<MapScreen />, {
    role,
    answers: [...answers, ...mapAnswers((horizonMin) => (horizonMin === 0 ? 'red' : 'green'))],
  });
  layOutMap();
  return shown;
}

test('without a Google key the roads are drawn on a plain background', async () => {
  show();
  await waitFor(() => expect(plainColours()).toContain(road.red));
  expect(screen.UNSAFE_queryByType('GoogleMap')).toBeNull();
});

test("with a key, Google's map draws them, and a tap opens the nearest segment", async () => {
  const { opened } = show({ googleKey: true });
  await waitFor(() => expect(googleColours()).toContain(road.red));
  const map = screen.UNSAFE_getByType('GoogleMap');
  expect(map.props.provider).toBe('google');

  const [longitude, latitude] = samplePoint(80, 3);
  act(() => map.props.onPress({ nativeEvent: { coordinate: { longitude, latitude } } }));
  expect(opened()).toEqual([['Segment', { id: segmentIdOf(TENANT_ID, 1) }]]);
});

test("when Google's tiles do not come, the plain view takes over", async () => {
  show({ googleKey: true });
  await waitFor(() => expect(googleColours()).toContain(road.red));
  await act(() => jest.advanceTimersByTimeAsync(16_000));
  expect(plainColours()).toContain(road.red);
});

test('the slider shows the forecast with its label, and marks a stale one', async () => {
  const issuedAt = new Date(Date.now() - 12 * 60_000).toISOString();
  show({ answers: [[analysisEndpoints.forecasts, { issuedAt, stale: true, items: [] }]] });
  fireEvent(screen.getByLabelText('Time shown'), 'valueChange', 60);
  expect(await screen.findByText(/Forecast \+60 min · stale/)).toBeOnTheScreen();
  await waitFor(() => expect(plainColours()).toContain(road.green));
  expect(plainColours()).not.toContain(road.red);
});

test('a junction pin says its state and opens the junction', async () => {
  const junction = { id: 'junction-1', name: 'Göztepe', state: 'manual', location: samplePoint(50, 0) };
  const { opened } = show({ answers: [[junctionEndpoints.list, [junction]]] });
  fireEvent.press(await screen.findByRole('button', { name: 'Göztepe, Manual' }));
  expect(opened()).toEqual([['Junction', { id: 'junction-1' }]]);
});

test('Enter in the search goes to the name that begins with what was typed', async () => {
  const junctions = ['Otogar', 'Gar'].map((name) => ({
    id: name,
    name,
    state: 'normal',
    location: samplePoint(50, 0),
  }));
  show({
    answers: [
      [junctionEndpoints.list, junctions],
      [networkEndpoints.searchRoads, []],
    ],
  });
  await screen.findByRole('button', { name: 'Gar, Normal' });
  fireEvent.press(screen.getByRole('button', { name: 'Find a road or junction' }));
  const box = screen.getByPlaceholderText('Find a road or junction');
  fireEvent.changeText(box, 'gar');
  fireEvent(box, 'submitEditing');
  expect(await screen.findByRole('button', { name: 'Gar' })).toBeOnTheScreen();
});

test("a silent feed is said to be silent, in the municipality's time", async () => {
  show({ answers: [[trafficEndpoints.feedHealth, { state: 'silent', latestMinute: '2026-10-05T05:13:00Z' }]] });
  expect(await screen.findByText('No traffic data since 08:13, detection paused')).toBeOnTheScreen();
});

test.each([
  ['supervisor', 'Add your first junction'],
  ['operator', 'Nothing on the map yet'],
])('an empty city tells the %s what comes next', async (role, prompt) => {
  show({ role, answers: [[networkEndpoints.summary, { segments: 0, junctions: 0, bounds: null }]] });
  expect(await screen.findByText(prompt)).toBeOnTheScreen();
});
