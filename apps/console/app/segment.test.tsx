import { screen } from '@testing-library/react-native';
import { analysisEndpoints } from '@traffic/contract/analysis';
import { segmentEndpoints } from '@traffic/contract/network';
import { trafficEndpoints } from '@traffic/contract/traffic';
import { renderScreen } from '@/testing/render-screen';
import { SegmentScreen } from './segment';

const minutesAgo = (minutes: number) => new Date((Math.floor(Date.now() / 60_000) - minutes) * 60_000).toISOString();

const segment = {
  id: 'segment-1',
  roadName: 'İnönü Caddesi',
  geometry: {
    coordinates: [
      [29, 41],
      [29.0006, 41],
    ],
  },
  bearingDeg: 90,
  lengthM: 50,
  freeFlowKmh: 50,
  limitKmh: 70,
  lanes: 2,
};

const show = (ageMin: number, role = 'operator') =>
  renderScreen(<SegmentScreen id={segment.id} />, {
    role,
    answers: [
      [segmentEndpoints.get, segment],
      [trafficEndpoints.segmentReadings, { readings: [{ minute: minutesAgo(ageMin), speedKmh: 18, coverage: 0.6 }] }],
      [
        analysisEndpoints.segmentForecast,
        { issuedAt: minutesAgo(ageMin), points: [{ horizonMin: 60, speedKmh: 44, confidence: 0.8 }] },
      ],
    ],
  });

test('shows the road, its reading and its forecast', async () => {
  show(1);
  for (const text of ['İnönü Caddesi', 'Jammed', '18 km/h', '50 km/h', '50 m', '60%', '44 km/h']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/Forecast stale/)).toBeNull();
});

test('an old reading is not the speed now, and an old forecast is marked', async () => {
  show(12);
  expect(await screen.findByText('No data')).toBeOnTheScreen();
  expect(await screen.findByText(/Forecast stale/)).toBeOnTheScreen();
  expect(screen.queryByText('18 km/h')).toBeNull();
});

test('a planner can read on in Analytics, and report nothing', async () => {
  show(1, 'planner');
  expect(await screen.findByRole('button', { name: 'History in Analytics' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report an incident here' })).toBeNull();
});
