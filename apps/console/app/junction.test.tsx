import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { junctionEndpoints as api } from '@traffic/contract/junctions';
import { priorityEndpoints } from '@traffic/contract/priority';
import { useConnection } from '@/stores/connection';
import { refusal, renderScreen } from '@/testing/render-screen';
import { sampleController, sampleJunction, sampleLive } from '@/testing/sample-junction';
import { JunctionScreen } from './junction';

async function open(changes = {}, { role = 'operator', setMode = sampleJunction() } = {}) {
  const junction = sampleJunction(changes);
  const answers = [
    [api.get, junction],
    [api.live, sampleLive],
    [api.changes, []],
    [api.setMode, setMode],
    [api.setTiming, junction],
    [priorityEndpoints.events, { items: [], next: null }],
  ];
  const rendered = renderScreen(<JunctionScreen id={junction.id} />, { role, answers });
  await screen.findByText('SIGNAL PLAN');
  return rendered;
}

const choose = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('a hold says who waits on red, and is sent only with a reason', async () => {
  const { sent } = await open();
  choose('Manual hold');
  choose('Moda Sokak');
  expect(screen.getByText('Waiting on red: Bağdat Caddesi, northbound; Bağdat Caddesi, southbound')).toBeOnTheScreen();
  press('Hold for 5 min');
  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  choose('Police request');
  press('Hold for 5 min');
  await waitFor(() => expect(sent(api.setMode)).toHaveLength(1));
  expect(sent(api.setMode)[0].body).toEqual({
    mode: 'manual',
    phase: 1,
    minutes: 5,
    reason: 'Police request',
    version: 3,
  });
});

test('a refused change keeps the sheet and its reason', async () => {
  const { sent } = await open({}, { setMode: refusal(409, 'This junction has just changed') });
  choose('Fixed plan');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Match day');
  press('Switch to the fixed plan');
  await waitFor(() => expect(sent(api.setMode)).toHaveLength(1));
  expect(screen.getByDisplayValue('Match day')).toBeOnTheScreen();
});

test.each([
  ['manual', 1],
  ['priority', 0],
])('who waits for a hold is said only while it is in force: %s', async (mode, notices) => {
  const hold = {
    phase: 0,
    endsAt: new Date(Date.now() + 60_000).toISOString(),
    userName: 'Operator',
    reason: 'Parade',
  };
  await open({ mode, state: mode, hold });
  expect(screen.queryAllByText(/^Waiting on red/)).toHaveLength(notices);
});

test('a hold counts down', async () => {
  const hold = {
    phase: 0,
    reason: 'Parade',
    userName: 'Test operator',
    endsAt: new Date(Date.now() + 220_000).toISOString(),
  };
  await open({ mode: 'manual', state: 'manual', hold });
  expect(screen.getByRole('timer')).toHaveTextContent(/^3:(40|39)$/);
  await act(() => jest.advanceTimersByTimeAsync(45_000));
  expect(screen.getByRole('timer')).toHaveTextContent(/^2:5\d$/);
  expect(screen.getByText('Returns to adaptive when the time is up.')).toBeOnTheScreen();
});

test('green moves no further than the plan allows', async () => {
  const { sent } = await open();
  press('Adjust');
  for (let taps = 0; taps < 4; taps++) press('More green for Moda Sokak');
  choose('Clearing a queue');
  press('Set the greens');
  await waitFor(() => expect(sent(api.setTiming)[0]?.body.greensSec).toEqual([30, 34]));
});

test('offline, the lamps are unknown and nothing can be changed', async () => {
  await open();
  expect(await screen.findByText('Red · 7 waiting')).toBeOnTheScreen();
  act(() => useConnection.setState({ networkUp: false }));
  expect(screen.getAllByText('Lamps unknown')).toHaveLength(4);
  expect(screen.getByRole('radio', { name: 'Fixed plan' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Adjust' })).toBeDisabled();
});

test('only what the controller can do is offered', async () => {
  await open({
    controller: { ...sampleController, capabilities: { ...sampleController.capabilities, holdPhases: [] } },
  });
  expect(screen.queryByRole('radio', { name: 'Manual hold' })).toBeNull();
});

test('lost contact is told apart from a fault', async () => {
  await open({ obstacle: 'no_contact' });
  expect(screen.getByText(/^No contact since .*08:14/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Manual hold' })).toBeDisabled();
});

test('a planner sees the mode and no controls', async () => {
  await open({}, { role: 'planner' });
  expect(screen.getByText('Adaptive')).toBeOnTheScreen();
  expect([
    ...screen.queryAllByRole('radio'),
    ...screen.queryAllByRole('button', { name: /Adjust|device|plans/ }),
  ]).toEqual([]);
});
