import { screen, waitFor } from '@testing-library/react-native';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { junctionSiteEndpoints } from '@traffic/contract/network';
import { toast } from 'react-hot-toast/headless';
import { fill, press } from '@/testing/gestures';
import { sampleSite } from '@/testing/network-samples';
import { refusal, renderScreen } from '@/testing/render-screen';
import { JunctionSetupScreen } from './junction-setup';

const { id } = sampleSite;

test('placing a junction fills in its name and approaches', async () => {
  const { sent, opened } = renderScreen(<JunctionSetupScreen />, {
    role: 'supervisor',
    answers: [
      [junctionSiteEndpoints.suggest, sampleSite],
      [junctionSiteEndpoints.create, sampleSite],
    ],
  });
  await press('Save junction');
  expect(await screen.findAllByText('This is required')).toHaveLength(2);

  await fill('Latitude, longitude', '41, 29');
  await press('Place it there');
  await screen.findByDisplayValue('Meydan');
  await press('Remove approach 2');
  await press('Save junction');
  await waitFor(() => expect(opened()).toEqual([['JunctionSetup', { id }]]));
  expect(sent(junctionSiteEndpoints.create)[0].body).toEqual({
    name: 'Meydan',
    location: [29, 41],
    approaches: [{ name: 'Sahil Yolu', bearingDeg: 90 }],
  });
});

test('a saved junction leads to its plan, and a blocked deletion says why', async () => {
  const { opened } = renderScreen(<JunctionSetupScreen id={id} />, {
    role: 'supervisor',
    answers: [
      [junctionSiteEndpoints.get, sampleSite],
      [
        junctionEndpoints.get,
        { obstacle: 'no_controller', controller: null, planId: id, plans: [{ id, status: 'draft' }] },
      ],
      [junctionSiteEndpoints.remove, refusal(409, 'Used by corridor Sahil')],
    ],
  });
  await press('Signal plan, Review the draft and confirm it');
  expect(opened()).toEqual([['PlanSetup', { junctionId: id }]]);
  await press('Delete junction');
  await press('Delete');
  await waitFor(() => expect(toast.error).toHaveBeenCalledWith('Used by corridor Sahil', expect.anything()));
});
