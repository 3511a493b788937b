import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sessionEndpoints } from '@traffic/contract/identity';
import { useSession } from '@/stores/session';
import { renderScreen } from '@/testing/render-screen';
import { MoreScreen } from './more';

test('a supervisor reaches the set-up screens', () => {
  const { opened } = renderScreen(<MoreScreen />, { role: 'supervisor' });
  fireEvent.press(screen.getByRole('button', { name: 'Network Setup' }));
  fireEvent.press(screen.getByRole('button', { name: 'Corridors' }));
  expect(opened().map(([name]) => name)).toEqual(['NetworkSetup', 'Corridors']);
});

test.each(['operator', 'planner'])('%s is offered no administration', (role) => {
  renderScreen(<MoreScreen />, { role });
  expect(screen.getByRole('button', { name: 'Change password' })).toBeOnTheScreen();
  for (const name of ['Network Setup', 'Users', 'Publication'])
    expect(screen.queryByRole('button', { name })).toBeNull();
});

test('signing out revokes the token and forgets it', async () => {
  const { sent } = renderScreen(<MoreScreen />, { answers: [[sessionEndpoints.signOut, undefined]] });
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await waitFor(() => expect(useSession.getState().token).toBeUndefined());
  expect(sent(sessionEndpoints.signOut)[0].headers.authorization).toBe('Bearer token');
});

test('the language switch changes every text', async () => {
  renderScreen(<MoreScreen />);
  fireEvent.press(screen.getByRole('radio', { name: 'Türkçe' }));
  expect(await screen.findByRole('button', { name: 'Çıkış yap' })).toBeOnTheScreen();
  expect(screen.getByText('DİL')).toBeOnTheScreen();
});
