import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { incidentEndpoints, worksEndpoints } from '@traffic/contract/incidents';
import { networkEndpoints } from '@traffic/contract/network';
import { strategyEndpoints } from '@traffic/contract/strategies';
import { IncidentScreen } from '@/app/incident';
import { PlannedWorksScreen } from '@/app/planned-works';
import { ReportIncidentScreen } from '@/app/report-incident';
import { IncidentsScreen } from '@/app/tabs/incidents';
import { ApplySheet } from '@/components/strategies/apply-sheet';
import { refusal, renderScreen, TENANT_ID } from '@/testing/render-screen';

const phrase = (text: string) => ({ en: text, tr: text });
const id = '11111111-1111-4111-8111-111111111111';
const at = '2027-01-06T05:10:00.000Z';
const place = {
  segmentIds: [TENANT_ID],
  road: phrase('Bağdat Caddesi'),
  direction: phrase('eastbound'),
  location: [29, 41],
  lines: [],
};
const incident = {
  ...place,
  ...{ id, version: 3, type: 'accident', typeConfidence: null, severity: 2, status: 'detected', source: 'detector' },
  ...{ detectionId: id, queueM: 620, detectedAt: at, onsetEstimateAt: at, closedAt: null, looksCleared: false },
  ...{ suggestedStrategy: 'alt_route', appliedStrategyId: null, appliedStrategyType: null, handledBy: null },
  ...{ lanes: 2, timeline: [] },
};
const proposal = {
  type: 'alt_route',
  sentence: phrase('Send traffic round by Sahil Yolu.'),
  params: { signText: 'KAZA' },
  limitRangeKmh: null,
  devices: [
    {
      deviceId: 'sign',
      kind: 'message_sign',
      name: 'West sign',
      location: [29, 41],
      change: phrase('Blank to KAZA'),
      online: true,
    },
  ],
  leftOut: [],
  detour: [],
  effect: { verdict: 'harms', delaySavedVehMin: -40, summary: phrase('Likely to add delay.') },
  fingerprint: 'seen',
};
const board = {
  ...{ version: 3, suggested: 'alt_route', offered: 'alt_route', chosenBy: null, rejection: null, actions: [] },
  options: [
    { type: 'vsl', proposal: null, edits: {}, unavailable: phrase('There is no speed sign before the queue.') },
    { type: 'alt_route', proposal, edits: {}, unavailable: null },
  ],
};

const openIncident = (setting = {}, more = []) =>
  renderScreen(<IncidentScreen id={id} />, {
    ...setting,
    answers: [
      [incidentEndpoints.get, incident],
      [strategyEndpoints.board, board],
      [incidentEndpoints.acknowledge, incident],
      ...more,
    ],
  });
async function press(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

test('the list names the suggestion and opens the incident', async () => {
  const { opened } = renderScreen(<IncidentsScreen />, { answers: [[incidentEndpoints.list, [incident]]] });
  await press(/^Accident, Bağdat Caddesi, eastbound, Severity 2.*queue 620 m, Alternative route$/);
  expect(opened()).toEqual([['Incident', { id }]]);
  expect(screen.getByText('1 open · 1 needs you')).toBeOnTheScreen();
});

test('a failed read never says that there are no incidents', async () => {
  renderScreen(<IncidentsScreen />, { answers: [[incidentEndpoints.list, refusal(403, 'Not allowed')]] });
  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
  expect(screen.queryByText('No open incidents')).toBeNull();
});

test('opening acknowledges, and Apply warns of harm and sends what was seen', async () => {
  const { sent } = openIncident({}, [[strategyEndpoints.apply, { id: 'action', state: 'applying' }]]);
  await press('Apply');
  expect(screen.getByText('West sign')).toBeOnTheScreen();
  expect(screen.getAllByText('Estimate: Likely to add delay.').length).toBeGreaterThan(0);
  fireEvent(screen.getByRole('button', { name: /Confirm and apply/ }), 'accessibilityAction');
  await waitFor(() =>
    expect(sent(strategyEndpoints.apply)).toMatchObject([{ body: { version: 3, fingerprint: 'seen' } }]),
  );
  expect(sent(incidentEndpoints.acknowledge)).toHaveLength(1);
});

test('Reject needs a reason, and a refusal keeps what was typed', async () => {
  const { sent } = openIncident({}, [[strategyEndpoints.reject, refusal(409, 'Changed meanwhile')]]);
  await press('Reject');
  await press('Reject');
  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Reason'), 'Police are there'));
  await press('Reject');
  await waitFor(() => expect(sent(strategyEndpoints.reject)).toHaveLength(1));
  expect(screen.getByDisplayValue('Police are there')).toBeOnTheScreen();
});

test('Change strategy gives the reason for one that cannot work, and sends only what was edited', async () => {
  const { sent } = openIncident({}, [[strategyEndpoints.change, board]]);
  await press('Change strategy');
  expect(screen.getByText('There is no speed sign before the queue.')).toBeOnTheScreen();
  await press('Use this strategy');
  await waitFor(() =>
    expect(sent(strategyEndpoints.change)[0]?.body).toEqual({ version: 3, type: 'alt_route', params: {} }),
  );
});

test('an offer that will not help points to the strategy that will', async () => {
  const helpful = { ...proposal, type: 'bottleneck', params: {} };
  helpful.effect = { verdict: 'helps', delaySavedVehMin: 240, summary: phrase('Less delay.') };
  const options = [...board.options, { type: 'bottleneck', proposal: helpful, edits: {}, unavailable: null }];
  const { sent } = renderScreen(<IncidentScreen id={id} />, {
    answers: [
      [incidentEndpoints.get, incident],
      [strategyEndpoints.board, { ...board, options }],
      [incidentEndpoints.acknowledge, incident],
      [strategyEndpoints.change, board],
    ],
  });
  expect(await screen.findByText(/^Bottleneck management should do better: about 240 /)).toBeOnTheScreen();
  await press('Compare');
  await press('Use this strategy');
  await waitFor(() => expect(sent(strategyEndpoints.change)[0]?.body).toMatchObject({ type: 'bottleneck' }));
});

test('an open Apply sheet warns when the same orders come to do harm', () => {
  const seen = { ...proposal, effect: { verdict: 'helps', delaySavedVehMin: 90, summary: phrase('Less delay.') } };
  renderScreen(<ApplySheet id={id} version={3} proposal={seen} latest={proposal} replacing={false} />);
  expect(screen.getByText('Estimate: Likely to add delay.')).toBeOnTheScreen();
});

test.each(['Resolve', 'Mark false alarm'])('%s names the incident that it would close', async (action) => {
  openIncident();
  await press(action);
  expect(await screen.findByText('Bağdat Caddesi, eastbound')).toBeOnTheScreen();
});

test('a planner sees no action and acknowledges nothing', async () => {
  const { sent } = openIncident({ role: 'planner' });
  await screen.findByText('Send traffic round by Sahil Yolu.');
  expect(screen.queryAllByRole('button', { name: /Apply|Reject|Change|Resolve|false alarm|Amend|note/ })).toEqual([]);
  expect(sent(incidentEndpoints.acknowledge)).toEqual([]);
});

test('a report needs a place, which can be found by name', async () => {
  const { sent, opened } = renderScreen(<ReportIncidentScreen />, {
    answers: [
      [networkEndpoints.searchRoads, [{ name: 'Bağdat Caddesi', segmentId: TENANT_ID, location: [29, 41] }]],
      [incidentEndpoints.placesNear, [place]],
      [incidentEndpoints.report, incident],
    ],
  });
  await press('Report incident');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Tap the road on the map/);
  fireEvent.changeText(screen.getByLabelText('Search for a road'), 'bagdat');
  await press('Bağdat Caddesi');
  await screen.findByRole('radio', { name: 'Bağdat Caddesi, eastbound', checked: true });
  await press('Report incident');
  await waitFor(() => expect(opened()).toEqual([['Incident', { id }]]));
  expect(sent(incidentEndpoints.report)[0].body).toMatchObject({ segmentId: TENANT_ID, type: 'accident', severity: 2 });
});

test('planned works are removed only after a question', async () => {
  const works = {
    ...place,
    id,
    title: 'Resurfacing',
    lengthM: 200,
    startsAt: at,
    endsAt: at,
    enteredBy: 'Test operator',
  };
  const { sent } = renderScreen(<PlannedWorksScreen />, {
    answers: [
      [worksEndpoints.list, [works]],
      [worksEndpoints.remove, undefined],
    ],
  });
  await press('Remove: Resurfacing');
  expect(sent(worksEndpoints.remove)).toEqual([]);
  await press('Remove');
  await waitFor(() => expect(sent(worksEndpoints.remove)).toHaveLength(1));
});
