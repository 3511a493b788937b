import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { corridorEndpoints as api } from '@traffic/contract/corridors';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { renderScreen } from '@/testing/render-screen';
import { namedJunction } from '@/testing/sample-junction';
import { CorridorScreen } from './corridor';
import { CorridorSetupScreen } from './corridor-setup';
import { CorridorsScreen } from './tabs/corridors';

// Dragging runs on Reanimated's own thread, which Jest does not have. A browser check drags a row.
jest.mock('react-native-sortables', () => {
  const { createElement, Fragment } = require('react');
  const Grid = ({ data, renderItem }) =>
    data.map((item) => createElement(Fragment, { key: item.id }, renderItem({ item })));
  return { __esModule: true, default: { Grid, Handle: Fragment } };
});

const junctions = ['Moda', 'Göztepe', 'Bostancı'].map((name, index) => namedJunction(index + 1, name));
const greens = [{ startSec: 0, durationSec: 30 }];
const corridor = {
  id: '00000000-0000-4000-8000-0000000000c1',
  name: 'Sahil',
  version: 2,
  junctionIds: junctions.slice(0, 2).map(({ id }) => id),
  coordinationOn: false,
  lengthM: 400,
  baselineTravelSec: 100,
  travelSec: 135,
  measuredShare: 0.8,
  path: junctions.map(({ location }) => location),
  segmentIds: [],
  baselineIsFreeFlow: true,
  cycleSec: 70,
  favoured: 'outbound',
  stops: junctions.slice(0, 2).map((junction, index) => ({
    ...junction,
    ...{ distanceM: 400 * index, outboundSec: 29 * index, inboundSec: 29 - 29 * index, offsetSec: 29 * index },
    ...{ outboundGreens: greens, inboundGreens: greens, metered: false, note: null },
  })),
};
const answers = [
  [api.list, [corridor]],
  [api.get, corridor],
  [api.setCoordination, corridor],
  [api.update, corridor],
  [junctionEndpoints.list, junctions],
];

test('the list sets travel time against the baseline, and says what it rests on', async () => {
  renderScreen(<CorridorsScreen />, { answers });
  for (const text of ['2 min 15 s', '1 min 40 s', '+35%', 'Measured on 80% of the road'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a corridor' })).toBeNull();
});

test('the detail shows the offsets, and the switch asks for a reason', async () => {
  const { sent } = renderScreen(<CorridorScreen id={corridor.id} />, { answers });
  expect(await screen.findByText('400 m · offset 29 s')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('switch', { name: 'Coordination' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Peak hour' }));
  fireEvent.press(screen.getByRole('button', { name: 'Switch on' }));
  await waitFor(() =>
    expect(sent(api.setCoordination)[0]?.body).toEqual({ on: true, reason: 'Peak hour', version: 2 }),
  );
});

test('a supervisor adds a junction and reorders without dragging', async () => {
  const { sent } = renderScreen(<CorridorSetupScreen id={corridor.id} />, { role: 'supervisor', answers });
  await screen.findByText('2 · Göztepe');
  fireEvent.press(screen.getByRole('button', { name: 'Add a junction' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Bostancı' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Move Bostancı up' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() =>
    expect(sent(api.update)[0]?.body.junctionIds).toEqual([0, 2, 1].map((index) => junctions[index].id)),
  );
});

test('the form points out an order that no road follows, until the order is changed', async () => {
  renderScreen(<CorridorSetupScreen id={corridor.id} />, { role: 'supervisor', answers });
  expect(await screen.findByText(/^No mapped road leads through/)).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('button', { name: 'Move Göztepe up' }));
  expect(screen.queryByText(/^No mapped road leads through/)).toBeNull();
});
