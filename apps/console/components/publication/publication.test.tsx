import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { publicationEndpoints } from '@traffic/contract/publication';
import { toast } from 'react-hot-toast/headless';
import { PublicationScreen } from '@/app/publication';
import { refusal, renderScreen } from '@/testing/render-screen';

const { review, decide, list } = publicationEndpoints;
const road = { name: 'Bağdat Caddesi', speedKmh: 12, slowKm: 0.4, jammedKm: 0.8 };
const estimate = { speedKmh: 34, flowingKm: 40, slowKm: 0.4, jammedKm: 0.8, roads: [road] };
const summaryOf = (minutesOld) => ({
  issuedAt: new Date(Date.now() - minutesOld * 60_000).toISOString(),
  measuredShare: 0.6,
  estimates: [0, 60].map((horizonMin) => ({ ...estimate, horizonMin })),
});
const button = (name) => screen.findByRole('button', { name });

const show = (summary, { latest = null, answer = {} } = {}) =>
  renderScreen(<PublicationScreen />, {
    role: 'supervisor',
    answers: [
      [review, { summary, stale: false, latest }],
      [list, { items: latest ? [latest] : [], next: null }],
      [decide, answer],
    ],
  });

test('publishes the estimate that is on screen', async () => {
  const summary = summaryOf(1);
  const { sent } = show(summary);
  expect(await screen.findAllByText('1.2 km at 12 km/h')).toHaveLength(2);
  fireEvent.press(await button('Publish'));
  await waitFor(() =>
    expect(sent(decide)).toMatchObject([{ body: { status: 'published', issuedAt: summary.issuedAt } }]),
  );
});

test("marks a stale estimate, and shows the server's refusal", async () => {
  show(summaryOf(12), { answer: refusal(409, 'Forecast stale') });
  expect(await screen.findByText('Stale')).toBeOnTheScreen();
  fireEvent.press(await button('Publish'));
  await waitFor(() => expect(toast.error).toHaveBeenCalledWith('Forecast stale', expect.anything()));
});

test('asks before a withholding takes down what is public', async () => {
  const summary = summaryOf(1);
  const { issuedAt } = summary;
  const latest = { id: '1', status: 'published', issuedAt, decidedAt: issuedAt, userName: 'Test supervisor', summary };
  const { sent } = show(summary, { latest });
  fireEvent.press(await button('Withhold'));
  expect(sent(decide)).toEqual([]);
  fireEvent.press(screen.getAllByRole('button', { name: 'Withhold' }).at(-1));
  await waitFor(() => expect(sent(decide)).toMatchObject([{ body: { status: 'withheld' } }]));
});

test('has nothing to publish before the first forecast', async () => {
  show(null);
  expect(await screen.findByText('No estimate yet')).toBeOnTheScreen();
  expect(await button('Publish')).toBeDisabled();
});
