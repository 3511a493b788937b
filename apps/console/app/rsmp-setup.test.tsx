import { screen, waitFor } from '@testing-library/react-native';
import { deviceEndpoints } from '@traffic/contract/devices';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { fill, press } from '@/testing/gestures';
import { renderScreen } from '@/testing/render-screen';
import { RsmpSetupScreen } from './rsmp-setup';

const plan = { groups: [{ name: 'East' }], phases: [{ name: 'Main', minGreenSec: 7 }] };
const junction = {
  id: 'j',
  name: 'Moda',
  planId: 'p',
  plans: [{ id: 'p', plan }],
  approaches: [{ name: 'Moda Cd.', bearingDeg: 90 }],
};

test('the mapping starts from the plan, and is saved as an RSMP controller', async () => {
  const { sent } = renderScreen(<RsmpSetupScreen junctionId="j" />, {
    role: 'supervisor',
    answers: [
      [junctionEndpoints.get, junction],
      [deviceEndpoints.list, []],
      [deviceEndpoints.create, { device: { id: 'd' } }],
    ],
  });
  await press('Save');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(sent(deviceEndpoints.create)).toEqual([]);

  await fill('Site id', 'KK+AG0001');
  await fill('Security code 2', '2222');
  await press('Add a detector');
  await fill('From the stop line (m)', '12,5');
  await press('Save');
  await waitFor(() => expect(sent(deviceEndpoints.create)).toHaveLength(1));
  expect(sent(deviceEndpoints.create)[0].body).toMatchObject({
    protocol: 'rsmp',
    junctionId: 'j',
    settings: {
      siteId: 'KK+AG0001',
      phases: [{ band: 1, baseGreenSec: 7 }],
      detectors: [{ logic: 1, distanceM: 12.5 }],
    },
  });
});
