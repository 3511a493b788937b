import { screen } from '@testing-library/react-native';
import { sessionEndpoints } from '@traffic/contract/identity';
import { fill, press } from '@/testing/gestures';
import { refusal, renderScreen } from '@/testing/render-screen';
import { PasswordScreen } from './password';

test('a mistyped repeat and a wrong password are named, and what was typed stays', async () => {
  const { sent } = renderScreen(<PasswordScreen />, {
    answers: [[sessionEndpoints.changePassword, refusal(400, 'Wrong password', 'currentPassword')]],
  });
  await fill('Current password', 'old');
  await fill('New password', 'a long enough one');
  await fill('Repeat the new password', 'a long enough two');
  await press('Save');
  expect(await screen.findByText('The two passwords differ')).toBeOnTheScreen();

  await fill('Repeat the new password', 'a long enough one');
  await press('Save');
  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
  expect(sent(sessionEndpoints.changePassword).map(({ body }) => body)).toEqual([
    { currentPassword: 'old', password: 'a long enough one' },
  ]);
  expect(screen.getAllByDisplayValue('a long enough one')).toHaveLength(2);
});
