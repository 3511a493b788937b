// A crossroads as the server describes it, for screen tests.
const phase = (name: string, protectedGroups: number[]) => ({
  name,
  protectedGroups,
  permissiveGroups: [],
  ...{ greenSec: 30, minGreenSec: 7, maxGreenSec: 34, yellowSec: 3, allRedSec: 2, pedestrianClearanceSec: 0 },
});

export const samplePlan = {
  groups: [0, 1, 2, 3].map((approach) => ({ name: `V${approach + 1}`, kind: 'vehicle', approach })),
  conflicts: [
    [0, 1],
    [0, 3],
    [1, 2],
    [2, 3],
  ],
  phases: [phase('Bağdat Caddesi', [0, 2]), phase('Moda Sokak', [1, 3])],
  offsetSec: 0,
};

const approaches = [0, 90, 180, 270].map((bearingDeg) => ({
  name: bearingDeg % 180 ? 'Moda Sokak' : 'Bağdat Caddesi',
  bearingDeg,
}));

export const sampleLive = {
  mode: 'adaptive',
  phase: 0,
  stage: 'green',
  guidance: 'tracked',
  lamps: ['protected', 'red', 'protected', 'red'],
  approaches: approaches.map(({ bearingDeg }, index) => ({
    bearingDeg,
    lamp: index % 2 ? 'red' : 'protected',
    queue: index === 1 ? 7 : 0,
  })),
};

export const sampleController = {
  id: '00000000-0000-4000-8000-0000000000d1',
  name: 'Cabinet 7',
  link: 'online',
  faults: [],
  capabilities: { adaptive: 'phases', timing: true, holdPhases: 'all', priorityApproaches: 'all' },
  confirmed: true,
  refusal: null,
};

const planId = '00000000-0000-4000-8000-0000000000f1';

export const sampleJunction = (changes = {}) => ({
  id: '00000000-0000-4000-8000-0000000000a1',
  name: 'İnönü Kavşağı',
  location: [29, 41],
  mode: 'adaptive',
  state: 'normal',
  obstacle: null,
  planId,
  cycleSec: 70,
  lastSeenAt: '2026-10-05T05:14:00Z',
  holdEndsAt: null,
  underStrategy: false,
  version: 3,
  baseMode: 'adaptive',
  approaches,
  exitBearingsDeg: [0, 90, 180, 270],
  plans: [{ id: planId, name: 'Day', status: 'confirmed', cycleSec: 70, plan: samplePlan, lanes: null }],
  timing: { greensSec: [30, 30], offsetSec: 0 },
  splitsSec: [30, 30],
  hold: null,
  strategy: null,
  corridor: null,
  nextMode: 'adaptive',
  controller: sampleController,
  sensorNotes: [],
  live: sampleLive,
  ...changes,
});

/** More junctions, each with an id of its own. */
export const namedJunction = (number: number, name: string, changes = {}) =>
  sampleJunction({
    id: `00000000-0000-4000-8000-0000000000a${number}`,
    name,
    location: [29 + number / 500, 41],
    ...changes,
  });
