import { screen, waitFor } from '@testing-library/react-native';
import { junctionSiteEndpoints, networkEndpoints, segmentEndpoints } from '@traffic/contract/network';
import { toast } from 'react-hot-toast/headless';
import { fill, press } from '@/testing/gestures';
import { emptySummary, sampleSegment } from '@/testing/network-samples';
import { renderScreen } from '@/testing/render-screen';
import { RoadsScreen } from './roads';

const answers = [
  [networkEndpoints.summary, emptySummary],
  [networkEndpoints.searchRoads, []],
  [junctionSiteEndpoints.list, []],
  [networkEndpoints.drawRoad, [50, 50, 20].map((lengthM) => ({ ...sampleSegment, lengthM }))],
  [segmentEndpoints.road, { segment: sampleSegment, road: { segments: 3, lengthM: 120, line: [] } }],
  [segmentEndpoints.edit, { segments: 3 }],
];

test('a road is drawn point by point, with undo and a decimal comma', async () => {
  const { sent } = renderScreen(<RoadsScreen />, { role: 'supervisor', answers });
  await press('Draw a road');
  for (const place of ['41, 29', '41.5, 29', '41,001 29']) {
    await fill('Latitude, longitude', place);
    await press('Add point');
    if (place === '41.5, 29') await press('Undo');
  }
  await fill('Road name', 'Sahil Yolu');
  await fill('Free flow (km/h)', '42,5');
  await press('Save road');
  await waitFor(() => expect(toast.success).toHaveBeenCalledWith('3 segments created: 50 m, 50 m, 20 m'));
  expect(sent(networkEndpoints.drawRoad)[0].body).toMatchObject({
    points: [
      [29, 41],
      [29, 41.001],
    ],
    freeFlowKmh: 42.5,
    twoWay: false,
  });
});

test('an edit of a whole road sends only what was changed', async () => {
  const { sent } = renderScreen(<RoadsScreen segmentId={sampleSegment.id} />, { role: 'supervisor', answers });
  await press('Whole road', 'radio');
  await fill('Road name', 'Kordon');
  await press('Save');
  await waitFor(() => expect(sent(segmentEndpoints.edit)[0].body).toEqual({ roadName: 'Kordon', scope: 'road' }));
});

test('nothing can be drawn offline', async () => {
  renderScreen(<RoadsScreen />, { role: 'supervisor', answers, offline: true });
  expect(await screen.findByText('No roads yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Draw a road' })).toBeDisabled();
});
