import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { analyticsEndpoints, daysInRange } from '@traffic/contract/analytics';
import { corridorEndpoints } from '@traffic/contract/corridors';
import { AnalyticsScreen } from '@/app/tabs/analytics';
import { saveFile } from '@/services/export/save-file';
import { renderScreen } from '@/testing/render-screen';

jest.mock('@/services/export/save-file', () => ({ saveFile: jest.fn(async () => {}) }));

const travel = (speedKmh) => ({ speedKmh, travelSec: 7200 / speedKmh, measuredShare: 0.8 });
const report = {
  name: { en: 'Sahil Yolu', tr: 'Sahil Yolu' },
  from: '2027-01-05',
  to: '2027-01-06',
  lengthM: 2000,
  freeFlowKmh: 50,
  freeFlowSec: 144,
  overall: travel(36),
  incidentCount: 1,
  days: [
    { date: '2027-01-05', travel: travel(32), incidentCount: 1 },
    { date: '2027-01-06', travel: travel(40), incidentCount: 0 },
  ],
  hoursOfDay: Array(24).fill(null).with(8, travel(20)),
  strategies: [
    {
      id: 's1',
      incidentId: 'i1',
      type: 'bottleneck',
      startedAt: '2027-01-05T05:14:00Z',
      before: { measured: travel(9), usual: travel(31) },
      after: { measured: travel(24), usual: null },
    },
  ],
};
const csv = Uint8Array.of(1, 2, 3);

const twoWay = {
  segmentIds: ['s1'],
  stops: [
    { name: 'Moda', inboundSec: 144 },
    { name: 'Bostancı', inboundSec: 0 },
  ],
};

const show = (answer = report, corridors = [{ id: 'c1', name: 'Sahil Yolu' }], detail = twoWay) =>
  renderScreen(<AnalyticsScreen />, {
    role: 'planner',
    answers: [
      [corridorEndpoints.list, corridors],
      [corridorEndpoints.get, detail],
      [analyticsEndpoints.report, answer],
      [analyticsEndpoints.exportCsv, csv],
    ],
  });

test("shows the first corridor's figures, charts, and each strategy beside the usual", async () => {
  const { opened } = show();
  expect(await screen.findByText('3 min 20 s')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average speed (km/h), from 32 to 40')).toBeOnTheScreen();
  expect(screen.getByText('Slowest: 5 Jan, at 32 km/h')).toBeOnTheScreen();
  expect(screen.getByText('Usual: 31 km/h')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'By hour of day' }));
  expect(screen.getByLabelText('Average speed (km/h), from 20 to 20')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Incident' }));
  expect(opened()).toEqual([['Incident', { id: 'i1' }]]);
});

test('exports the chosen range and hands the file to the share sheet', async () => {
  const { sent } = show();
  fireEvent.press(await screen.findByRole('radio', { name: '90 days' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Export CSV' }));
  await waitFor(() => expect(saveFile).toHaveBeenCalledWith('sahil-yolu-2027-01-05-2027-01-06.csv', 'text/csv', csv));
  const [{ query }] = sent(analyticsEndpoints.exportCsv);
  expect([daysInRange(query.from, query.to), query.language]).toEqual([90, 'en']);
});

test('names the junctions that each direction runs between', async () => {
  show();
  expect(await screen.findByText('From Moda to Bostancı')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Inbound' }));
  expect(await screen.findByText('From Bostancı to Moda')).toBeOnTheScreen();
});

test('reports on a one-way corridor in the direction that has a road', async () => {
  const { sent } = show(report, undefined, { ...twoWay, segmentIds: [] });
  expect(await screen.findByText('3 min 20 s')).toBeOnTheScreen();
  expect(screen.getByText('One-way, from Bostancı to Moda')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Outbound' })).toBeNull();
  expect(sent(analyticsEndpoints.report).map(({ query }) => query.direction)).toEqual(['inbound']);
});

test('does not call the minutes since a recent strategy its 30 minutes after', async () => {
  const startedAgo = (minutes) => ({
    ...report.strategies[0],
    id: String(minutes),
    startedAt: new Date(Date.now() - minutes * 60_000).toISOString(),
  });
  show({ ...report, strategies: [startedAgo(5), startedAgo(40)] });
  expect(await screen.findByText(/^After, so far$/i)).toBeOnTheScreen();
  expect(screen.getByText(/^30 min after$/i)).toBeOnTheScreen();
});

test('says when the range has no readings', async () => {
  show({ ...report, overall: null, strategies: [] });
  expect(await screen.findByText('No readings in this range')).toBeOnTheScreen();
});

test('says what to do when there is no corridor', async () => {
  show(report, []);
  expect(await screen.findByText('No corridors yet')).toBeOnTheScreen();
});
