import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deviceEndpoints as api } from '@traffic/contract/devices';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { verbatim } from '@traffic/core/text';
import { renderScreen } from '@/testing/render-screen';
import { sampleJunction } from '@/testing/sample-junction';
import { DeviceScreen } from './device';
import { DeviceSetupScreen } from './device-setup';
import { DevicesScreen } from './devices';

const junction = sampleJunction({ obstacle: 'no_controller' });
const sign = {
  ...{
    id: '00000000-0000-4000-8000-0000000000d2',
    kind: 'speed_sign',
    name: 'Sign 12',
    protocol: 'mqtt',
    settings: {},
  },
  ...{ junctionId: null, approach: null, segmentId: 's', place: 'Bağdat Caddesi', location: [29, 41] },
  ...{ hasCredential: true, link: 'no_contact', lastSeenAt: '2026-10-05T05:14:00Z', faults: [] },
  ...{ wanted: verbatim('Blank'), reported: verbatim('50 km/h'), inSync: false, revertPending: true },
};
const credential = {
  brokerUrl: 'mqtt://server.test',
  username: sign.id,
  secret: 'shown-once',
  topicPrefix: 'traffic/a/b',
};
const answers = [
  [api.list, [sign]],
  [api.get, sign],
  [api.commands, { items: [], next: null }],
  [api.create, { device: sign, credential }],
  [api.revokeCredential, undefined],
  [junctionEndpoints.list, [junction]],
];

test('the list finds a device by its road', async () => {
  const { opened } = renderScreen(<DevicesScreen />, { answers });
  fireEvent.changeText(await screen.findByLabelText('Search devices'), 'bagdat');
  fireEvent.press(screen.getByRole('button', { name: /^Sign 12.*Revert pending/ }));
  expect(opened()).toEqual([['Device', { id: sign.id }]]);
});

test('an operator sees wanted against confirmed, and no set-up controls', async () => {
  renderScreen(<DeviceScreen id={sign.id} />, { answers });
  for (const text of ['Blank', '50 km/h']) expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Revoke the secret' })).toBeNull();
});

test('revoking a secret asks first', async () => {
  const { sent } = renderScreen(<DeviceScreen id={sign.id} />, { role: 'supervisor', answers });
  fireEvent.press(await screen.findByRole('button', { name: 'Revoke the secret' }));
  expect(sent(api.revokeCredential)).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  await waitFor(() => expect(sent(api.revokeCredential)).toHaveLength(1));
});

test('a new controller’s secret is shown before its page opens', async () => {
  const { sent, opened } = renderScreen(<DeviceSetupScreen junctionId={junction.id} />, {
    role: 'supervisor',
    answers,
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Cabinet 7');
  fireEvent.press(screen.getByRole('button', { name: 'Add a device' }));
  expect(await screen.findByText('shown-once')).toBeOnTheScreen();
  expect(sent(api.create)[0].body).toMatchObject({ kind: 'controller', name: 'Cabinet 7', junctionId: junction.id });
  expect(opened()).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(opened()).toEqual([['Device', { id: sign.id }]]);
});

test.each([
  [12111, 'Set the controller to connect to this server on TCP port 12111, with the site id “KK+1”.'],
  [null, /accepts no RSMP connections/],
])('an RSMP controller that has never connected says where to connect: %s', async (rsmpPort, text) => {
  const controller = { ...sign, protocol: 'rsmp', settings: { siteId: 'KK+1' }, link: 'never_seen', rsmpPort };
  renderScreen(<DeviceScreen id={sign.id} />, { answers: [[api.get, controller], ...answers] });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
