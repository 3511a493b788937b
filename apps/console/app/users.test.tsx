import { screen, waitFor } from '@testing-library/react-native';
import { userEndpoints } from '@traffic/contract/identity';
import { fill, press } from '@/testing/gestures';
import { accountOf, renderScreen } from '@/testing/render-screen';
import { UsersScreen } from './users';

const operator = { ...accountOf('operator').user, id: 'other' };
const answers = [
  [userEndpoints.list, [accountOf('supervisor').user, operator]],
  [userEndpoints.invite, { user: operator, code: 'ABCD-EFGH', expiresAt: '2026-10-12T04:00:00Z' }],
  [userEndpoints.update, operator],
];

test('an invitation ignores the case and spaces of the e-mail, and shows its code', async () => {
  const { sent } = renderScreen(<UsersScreen />, { role: 'supervisor', answers });
  await press('Invite a user');
  await fill('E-mail', ' Planner@Example.org ');
  await fill('Name', 'Test planner');
  await press('Planner', 'radio');
  await press('Create invitation');
  expect(await screen.findByText('ABCD-EFGH')).toBeOnTheScreen();
  expect(sent(userEndpoints.invite)[0].body).toEqual({
    email: 'planner@example.org',
    displayName: 'Test planner',
    role: 'planner',
  });
});

test('deactivating asks first', async () => {
  const { sent } = renderScreen(<UsersScreen />, { role: 'supervisor', answers });
  await press(/^Test operator/);
  await press('Deactivate');
  expect(screen.getByText('Deactivate Test operator?')).toBeOnTheScreen();
  await press('Deactivate');
  await waitFor(() => expect(sent(userEndpoints.update)[0].body).toEqual({ active: false }));
});

test('renaming sends no role, so it cannot undo another supervisor’s change of it', async () => {
  const { sent } = renderScreen(<UsersScreen />, { role: 'supervisor', answers });
  await press(/^Test operator/);
  await fill('Name', 'Night operator');
  await press('Save');
  await waitFor(() => expect(sent(userEndpoints.update)[0].body).toEqual({ displayName: 'Night operator' }));
});

test('offline, every action is disabled', async () => {
  renderScreen(<UsersScreen />, { role: 'supervisor', answers, offline: true });
  await press(/^Test operator/);
  for (const name of ['Save', 'Deactivate', 'Issue a password reset code', 'Remove from the municipality']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
