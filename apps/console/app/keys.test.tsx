import { screen, waitFor } from '@testing-library/react-native';
import { keyEndpoints } from '@traffic/contract/identity';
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
