// The whole phone app, from Sign-in on.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { alertEndpoints } from '@traffic/contract/alerts';
import { sessionEndpoints } from '@traffic/contract/identity';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { forgetSession } from '@/services/session';
import { accountOf, refusal, serve } from '@/testing/render-screen';
import { Root } from './root';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('@/services/api/stream', () => ({ openStream: () => () => {}, watchChannel: () => () => {} }));

const timed = (role) => ({ ...accountOf(role), serverTime: new Date().toISOString() });
const tabs = () => screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

const alertNow = () => ({
  id: 'alert-1',
  sequence: 1,
  kind: 'incident_detected',
  refKind: 'incident',
  refId: 'incident-1',
  title: { en: 'Accident detected', tr: 'Kaza algılandı' },
  detail: { en: 'İnönü Caddesi', tr: 'İnönü Caddesi' },
  urgent: true,
  createdAt: new Date().toISOString(),
  read: false,
});

async function signIn(role, answers = []) {
  await forgetSession({ expired: false });
  const sent = serve([
    ...answers,
    [sessionEndpoints.signIn, () => ({ ...timed(role), token: 'secret' })],
    [sessionEndpoints.account, () => timed(role)],
    [sessionEndpoints.setPushToken, undefined],
    [alertEndpoints.list, { items: [], next: null, unread: 0 }],
  ]);
  render(<Root />);
  fireEvent.changeText(await screen.findByLabelText('Server address'), ' traffic.example.org/ ');
  fireEvent.changeText(screen.getByLabelText('E-mail'), ' Someone@Example.org');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  return sent;
}

async function openAs(role, answers = []) {
  const sent = await signIn(role, answers);
  await screen.findByText('Live map');
  return sent;
}

test('signs in at the typed address, keeps the token in the keychain, and opens the Map', async () => {
  const sent = await openAs('operator');
  expect(sent(sessionEndpoints.signIn)).toMatchObject([
    { origin: 'https://traffic.example.org', body: { email: 'someone@example.org' } },
  ]);
  expect(await SecureStore.getItemAsync('session-token')).toBe('secret');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('secret');
  expect(tabs()).toEqual(['Map', 'Incidents', 'Junctions', 'Alerts', 'More']);
});

test('a planner has three tabs and is not asked for notifications', async () => {
  await openAs('planner');
  expect(tabs()).toEqual(['Map', 'Analytics', 'More']);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a refused sign-in says why and keeps what was typed', async () => {
  await signIn('operator', [[sessionEndpoints.signIn, refusal(403, 'Account not assigned — contact your supervisor')]]);
  expect(await screen.findByText('Account not assigned — contact your supervisor')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long password');
});

test('a 401 returns to Sign-in', async () => {
  let revoked = false;
  await openAs('operator', [[sessionEndpoints.account, () => (revoked ? refusal(401, 'Sign in') : timed('operator'))]]);
  revoked = true;
  await pass(61_000);
  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('session-token')).toBeNull();
});

test('a new alert becomes one local notification, and the push token is stored', async () => {
  let items = [];
  const sent = await openAs('operator', [[alertEndpoints.list, () => ({ items, next: null, unread: items.length })]]);
  await waitFor(() => expect(sent(sessionEndpoints.setPushToken)[0].body.pushToken).toMatch(/^local:/));
  items = [alertNow()];
  await pass(25_000);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Accident detected', sound: true } }],
  ]);
  expect(tabs()).toContain('Alerts, 1 unread');
});

test('with notifications denied, Alerts explains it and still lists them', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openAs('operator', [[alertEndpoints.list, { items: [alertNow()], next: null, unread: 1 }]]);
  fireEvent.press(await screen.findByRole('tab', { name: /Alerts/ }));
  expect(await screen.findByText(/Background alerts are off/)).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('button', { name: /Accident detected/ }));
  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('one read that gets no answer does not make the console read everything over and over', async () => {
  const after = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
  const sent = await openAs('operator', [
    [alertEndpoints.list, () => after(100).then(() => Promise.reject(new TypeError('Failed to fetch')))],
    [sessionEndpoints.account, () => after(300).then(() => timed('operator'))],
  ]);
  // In steps, so that the console renders between a failure and the next answer.
  for (let step = 0; step < 50; step++) await pass(100);
  expect(sent(alertEndpoints.list)).toHaveLength(2);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('when the server comes back, the banner goes and everything is read again', async () => {
  let down = false;
  const unlessDown = (reply) => () => (down ? Promise.reject(new TypeError('Failed to fetch')) : reply());
  const sent = await openAs('operator', [
    [sessionEndpoints.account, unlessDown(() => timed('operator'))],
    [sessionEndpoints.setPushToken, unlessDown(() => undefined)],
  ]);
  await pass(1_000);
  down = true;
  const [report] = NetInfo.addEventListener.mock.calls.at(-1);
  act(() => report({ isConnected: false }));
  await pass(2_000);
  act(() => report({ isConnected: true }));
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

  down = false;
  const readBefore = sent(alertEndpoints.list).length;
  await pass(6_000);
  expect(screen.queryByText(/^Offline/)).toBeNull();
  expect(sent(alertEndpoints.list).length).toBeGreaterThan(readBefore);
});

test('losing the network shows the banner', async () => {
  await openAs('operator');
  const [report] = NetInfo.addEventListener.mock.calls.at(-1);
  act(() => report({ isConnected: false }));
  expect(screen.getByText(/^Offline — showing data from \d\d:\d\d$/)).toBeOnTheScreen();
  act(() => report({ isConnected: true }));
  expect(screen.queryByText(/^Offline/)).toBeNull();
});
