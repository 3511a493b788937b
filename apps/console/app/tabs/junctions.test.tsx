import { fireEvent, screen } from '@testing-library/react-native';
import { junctionEndpoints as api } from '@traffic/contract/junctions';
import { strategyEndpoints } from '@traffic/contract/strategies';
import { verbatim } from '@traffic/core/text';
import { refusal, renderScreen } from '@/testing/render-screen';
import { namedJunction } from '@/testing/sample-junction';
import { JunctionsScreen } from './junctions';

const junctions = [
  namedJunction(1, 'İnönü'),
  namedJunction(2, 'Kızılay', { mode: 'fault', state: 'fault', obstacle: 'fault' }),
  namedJunction(3, 'Ulus', { obstacle: 'no_contact' }),
];
const shown = () => screen.getAllByText(/^(İnönü|Kızılay|Ulus)$/).map(({ props }) => props.children);

test('trouble comes first, search ignores Turkish letters, and an unreachable junction is not "normal"', async () => {
  const { opened } = renderScreen(<JunctionsScreen />, { answers: [[api.list, junctions]] });
  await screen.findByText('3 junctions · 2 need attention');
  expect(shown()).toEqual(['Kızılay', 'Ulus', 'İnönü']);
  for (const [typed, name] of [
    ['inonu', 'İnönü'],
    ['KIZILAY', 'Kızılay'],
  ]) {
    fireEvent.changeText(screen.getByLabelText('Search junctions'), typed);
    expect(shown()).toEqual([name]);
  }
  fireEvent.changeText(screen.getByLabelText('Search junctions'), '');
  fireEvent.press(screen.getByRole('radio', { name: 'Normal (1)' }));
  fireEvent.press(screen.getByRole('button', { name: /^İnönü/ }));
  expect(opened()).toEqual([['Junction', { id: junctions[0].id }]]);
});

test('an empty city prompts its supervisor', async () => {
  renderScreen(<JunctionsScreen />, { role: 'supervisor', answers: [[api.list, []]] });
  expect(await screen.findByRole('button', { name: 'Add your first junction' })).toBeOnTheScreen();
});

test('a failed read does not look like an empty city', async () => {
  renderScreen(<JunctionsScreen />, { answers: [[api.list, refusal(403, 'No')]] });
  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
});

test('"In force now" lists holds and running strategies, and opens them', async () => {
  const endsAt = new Date(Date.now() + 220_000).toISOString();
  const hold = {
    key: 'h',
    kind: 'hold',
    refKind: 'junction',
    refId: 'j',
    name: 'Bostancı',
    detail: verbatim('Parade'),
    userName: 'Test operator',
    since: null,
    endsAt,
  };
  const action = {
    id: 'a',
    incidentId: 'i',
    type: 'vsl',
    state: 'active',
    road: verbatim('D100'),
    userName: 'Test operator',
    startedAt: null,
  };
  const { opened } = renderScreen(<JunctionsScreen />, {
    answers: [
      [api.list, []],
      [api.inForce, [hold]],
      [strategyEndpoints.inForce, [action, { ...action, id: 'b', type: 'corridor', state: 'failed' }]],
    ],
  });
  fireEvent.press(screen.getByRole('button', { name: 'In force now' }));
  expect(await screen.findByText(/^3:\d\d left · Test operator · Parade$/)).toBeOnTheScreen();
  expect(screen.queryByText('Corridor management')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: /^Variable speed limit/ }));
  expect(opened()).toEqual([['Incident', { id: 'i' }]]);
});
