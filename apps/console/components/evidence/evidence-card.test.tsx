import { fireEvent, screen } from '@testing-library/react-native';
import { analysisEndpoints } from '@traffic/contract/analysis';
import { refusal, renderScreen } from '@/testing/render-screen';
import { EvidenceCard } from './evidence-card';

const evidence = {
  reason: { en: 'Traffic here moved at 3 km/h for 4 minutes.', tr: '' },
  confidence: 0.998,
  onsetAt: '2026-10-05T05:06:00Z',
  detectedAt: '2026-10-05T05:08:00Z',
  cells: [
    { fromM: -50, toM: 0, freeFlowKmh: 50 },
    { fromM: 0, toM: 50, freeFlowKmh: 50 },
  ],
  minutes: [
    { minute: '2026-10-05T05:05:00Z', speedKmh: 43, usualKmh: 41, cellSpeedsKmh: [43, 44] },
    { minute: '2026-10-05T05:06:00Z', speedKmh: 3, usualKmh: 41, cellSpeedsKmh: [3, null] },
    { minute: '2026-10-05T05:07:00Z', speedKmh: null, usualKmh: 41, cellSpeedsKmh: [null, null] },
  ],
};

const show = (answer) =>
  renderScreen(<EvidenceCard detectionId="1-1" />, { answers: [[analysisEndpoints.evidence, answer]] });

test('gives the reason, the speed against the usual, and the queue over time', async () => {
  show(evidence);
  expect(await screen.findByText(evidence.reason.en)).toBeOnTheScreen();
  expect(screen.getByText('WHY THIS WAS RAISED')).toBeOnTheScreen();
  expect(screen.getByText(/^99\s?% sure$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/was 3\skm\/h at 08:06; the usual is 41\skm\/h/)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Queue over time'));
  const picture = screen.getByLabelText(/from 50\sm before the obstruction to 50\sm after it, between 08:05 and 08:08/);
  fireEvent(picture, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(screen.getByText('Jammed')).toBeOnTheScreen();
});

test('a reported incident claims no confidence, and says when there are no readings', async () => {
  show({ ...evidence, confidence: null, cells: [], minutes: [] });
  expect(await screen.findByText(/No readings here yet/)).toBeOnTheScreen();
  expect(screen.getByText('TRAFFIC AT THIS PLACE')).toBeOnTheScreen();
  expect(screen.queryByText(/sure/)).toBeNull();
});

test('a failed read can be tried again', async () => {
  show(refusal(404, 'Not found'));
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
