import { screen, waitFor } from '@testing-library/react-native';
import { keyEndpoints } from '@traffic/contract/identity';
import { trafficEndpoints } from '@traffic/contract/traffic';
import { fill, press } from '@/testing/gestures';
import { renderScreen } from '@/testing/render-screen';
import { KeysScreen } from './keys';

const key = { id: 'first', kind: 'feed', name: 'Provider', createdAt: '2026-10-05T04:00:00Z' };

test('a new key is shown once, with the address that it opens', async () => {
  renderScreen(<KeysScreen />, {
    role: 'supervisor',
    answers: [
      [keyEndpoints.list, []],
      [keyEndpoints.issue, { ...key, secret: 's3cret' }],
    ],
  });
  await press('Issue a key');
  await fill('Name', 'Provider');
  await press('Issue a key');
  expect(await screen.findByText('s3cret')).toBeOnTheScreen();
  expect(screen.getByText('http://server.test/api/v1/feed/readings')).toBeOnTheScreen();
  await press('Done');
  expect(screen.queryByText('s3cret')).toBeNull();
});

test("the feed's last delivery shows one refused line for each fault", async () => {
  const problem = (line, fault, en) => ({ line, fault, message: { en: `Line ${line}: ${en}` } });
  const problems = [
    problem(2, 'unknown_segment', 'No such segment'),
    problem(3, 'unknown_segment', 'No such segment'),
    problem(9, 'bad_speed', 'Not a speed'),
  ];
  const lastDelivery = { at: key.createdAt, accepted: 1200, late: 0, rejected: 3, problems };
  renderScreen(<KeysScreen />, {
    role: 'supervisor',
    answers: [
      [keyEndpoints.list, [key]],
      [trafficEndpoints.feedHealth, { lastDelivery }],
    ],
  });
  expect(await screen.findByText('1,200')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Line/).map(({ props }) => props.children)).toEqual([
    'Line 2: No such segment',
    'Line 9: Not a speed',
  ]);
});

test('a file that was refused whole shows why, in place of the receipt before it', async () => {
  const lastDelivery = { at: key.createdAt, accepted: 1200, late: 0, rejected: 0, problems: [] };
  const lastRefusal = { at: key.createdAt, message: { en: 'The readings file is empty.' } };
  renderScreen(<KeysScreen />, {
    role: 'supervisor',
    answers: [
      [keyEndpoints.list, [key]],
      [trafficEndpoints.feedHealth, { lastDelivery, lastRefusal }],
    ],
  });
  expect(await screen.findByText('The readings file is empty.')).toBeOnTheScreen();
  expect(screen.queryByText('1,200')).toBeNull();
});

test('revoking asks first', async () => {
  const { sent } = renderScreen(<KeysScreen />, {
    role: 'supervisor',
    answers: [
      [keyEndpoints.list, [key]],
      [keyEndpoints.revoke, undefined],
    ],
  });
  await press('Revoke Provider');
  expect(sent(keyEndpoints.revoke)).toEqual([]);
  await press('Revoke');
  await waitFor(() => expect(sent(keyEndpoints.revoke)).toHaveLength(1));
});
