import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { priorityEndpoints, vehicleEndpoints } from '@traffic/contract/priority';
import { VehiclesScreen } from '@/app/vehicles';
import { Dock } from '@/components/shell/dock';
import { refusal, renderScreen } from '@/testing/render-screen';
import { PriorityCard } from './priority-card';

const vehicle = {
  id: 'vehicle-1',
  version: 3,
  callSign: 'AMB 34-12',
  kind: 'ambulance',
  trackerId: '356938035643809',
  active: true,
  lastFix: null,
  lastDropped: { at: '2026-10-05T05:14:00Z', reason: 'future' },
};
const issued = { vehicle, secret: 's3cret', mqtt: { url: 'mqtt://broker.test', username: 'u', topic: 't' } };
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const vehiclesScreen = (answers, offline = false) =>
  renderScreen(<VehiclesScreen />, { role: 'supervisor', answers, offline });

async function fillInNewVehicle() {
  await screen.findByText('No emergency vehicles');
  press('Add vehicle');
  fireEvent.changeText(screen.getByLabelText('Call sign'), 'AMB 34-12');
  fireEvent.changeText(screen.getByLabelText('Tracker ID'), '356938035643809');
  press('Save');
}

test('adding a vehicle shows its secret and set-up address once', async () => {
  vehiclesScreen([
    [vehicleEndpoints.list, []],
    [vehicleEndpoints.create, issued],
  ]);
  await fillInNewVehicle();
  await screen.findByText('http://server.test/api/v1/trackers/osmand?key=s3cret');
  press('Done');
  expect(screen.queryByText('s3cret')).toBeNull();
});

test('a call sign in use is named beside its field, and what was typed stays', async () => {
  vehiclesScreen([
    [vehicleEndpoints.list, []],
    [vehicleEndpoints.create, refusal(409, 'Another vehicle has this call sign', 'callSign')],
  ]);
  await fillInNewVehicle();
  await screen.findByText('Another vehicle has this call sign');
  expect(screen.getByDisplayValue('356938035643809')).toBeTruthy();
});

test('a vehicle shows why its last position was dropped, and is saved under the version that was seen', async () => {
  const { sent } = vehiclesScreen([
    [vehicleEndpoints.list, [vehicle]],
    [vehicleEndpoints.update, vehicle],
  ]);
  await screen.findByText(/dated in the future/);
  press(/^AMB 34-12/);
  fireEvent.changeText(screen.getByLabelText('Call sign'), 'AMB 34-14');
  press('Save');
  await waitFor(() =>
    expect(sent(vehicleEndpoints.update)[0]?.body).toMatchObject({ callSign: 'AMB 34-14', version: 3 }),
  );
});

test('offline, no vehicle can be added', () => {
  vehiclesScreen([[vehicleEndpoints.list, []]], true);
  expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeDisabled();
});

const call = {
  eventId: 'event-1',
  vehicleId: vehicle.id,
  callSign: 'AMB 34-12',
  junctionId: 'junction-1',
  junctionName: 'Göztepe Kavşağı',
  approach: 1,
  distanceM: 90,
  arrivalSec: 7,
  state: 'green',
};
const further = { ...call, eventId: 'event-2', junctionId: 'junction-2', junctionName: 'Ziverbey', distanceM: 280 };
const now = [priorityEndpoints.now, { vehicles: [], calls: [further, call] }];

test('the dock shows each vehicle at its next junction, and opens it', async () => {
  const { opened } = renderScreen(<Dock />, { answers: [now] });
  await screen.findByText('AMB 34-12 at Göztepe Kavşağı');
  press(/^Priority granted/);
  expect(opened()).toEqual([['Junction', { id: 'junction-1' }]]);
});

test('a junction shows who is approaching, its last event and its history', async () => {
  const granted = {
    id: 'event-0',
    callSign: 'AMB 34-09',
    vehicleKind: 'ambulance',
    approachLabel: { en: 'Bağdat Caddesi, eastbound', tr: '' },
    requestedAt: '2026-10-05T05:14:05Z',
    greenAt: '2026-10-05T05:14:11Z',
    releasedAt: '2026-10-05T05:14:26Z',
    outcome: 'granted',
    cause: 'passed',
  };
  const denied = { ...granted, id: 'event-earlier', greenAt: null, outcome: 'denied', cause: 'no_contact' };
  const events = ({ query }) =>
    query.limit === '1' ? { items: [granted], next: 2 } : { items: [granted, denied], next: null };
  renderScreen(<PriorityCard junctionId="junction-1" />, { answers: [now, [priorityEndpoints.events, events]] });
  await screen.findByText('90 m away · 7 s');
  await screen.findByText(/08:14:05 · green after 6 s/);
  press('Priority history');
  await screen.findByText(/no contact with the controller/);
});
