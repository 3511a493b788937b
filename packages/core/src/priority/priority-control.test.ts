import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { networkFromGeoJson } from '../network';
import { draftPlan } from '../plan-drafts';
import { seededRandom } from '../random';
import { sampleNetwork, samplePoint, sampleRoad, sampleSignal, signalGrid } from '../sample-networks';
import { PriorityControl, SignalMap, type Call } from '.';

const START_MS = Date.UTC(2026, 9, 5, 8);
const [NORTH, EAST, SOUTH, WEST] = [0, 90, 180, 270];
const arms = [NORTH, EAST, SOUTH, WEST].map((bearingDeg) => ({ name: '', bearingDeg, segments: [] }));
const plan = draftPlan(arms.map((arm) => ({ ...arm, lanes: 1, limitKmh: 50 })));
const road = (from, to, properties) => sampleRoad([from, to], { oneway: 'no', ...properties });
const through = (places, properties) => sampleRoad(places, { oneway: 'no', ...properties });
const eastWest = (...stopsM) => stopsM.map((eastM): [number, number] => [eastM, 0]);
const crossStreet = (eastM, name) =>
  through(
    [-600, 0, 600].map((northM) => [eastM, northM]),
    { name },
  );
const crossroads = [through(eastWest(-600, -150, 0, 600)), crossStreet(0, 'Gazi Caddesi'), sampleSignal(0, 0)];

function streetWith(features, { queuePerLane = null, obstacle = null, bare = false } = {}) {
  const { graph, junctions } = networkFromGeoJson(Array.isArray(features) ? sampleNetwork(features) : features);
  const sites = bare
    ? [{ id: 'J0', location: samplePoint(0, 0), approaches: arms }]
    : junctions.map((site, index) => ({ ...site, id: `J${index}` }));
  const conditions = { plan, queuePerLane, obstacle };
  const control = new PriorityControl(new SignalMap(graph, sites), () => conditions);
  const calls = new Set<Call>();
  const collect = () => control.queues.takeChanges().forEach((call) => calls.add(call));
  const street = {
    control,
    conditions,
    sites,
    nowMs: START_MS,
    fix(vehicle, eastM, northM, headingDeg, speedMps = 14, more = {}) {
      const fix = { atMs: street.nowMs, location: samplePoint(eastM, northM), headingDeg, speedMps, ...more };
      const fault = control.takeFix(vehicle, fix, street.nowMs);
      collect();
      return fault;
    },
    wait(seconds, eachSecond = () => {}) {
      for (let second = 0; second < seconds; second++) {
        street.nowMs += 1000;
        control.tick(street.nowMs);
        eachSecond();
        collect();
      }
    },
    driveEast(vehicle, fromM, toM) {
      for (let eastM = fromM; eastM <= toM; eastM += 14) street.wait(1, () => street.fix(vehicle, eastM, 0, EAST));
    },
    /** The bearing of the approach that has priority. */
    green(junction = 0) {
      const approach = control.queues.approachServed(`J${junction}`);
      return approach === null ? null : sites[junction]!.approaches[approach]!.bearingDeg;
    },
    story: () => [...calls].map((call) => `${call.vehicleId} ${call.stop.junctionId} ${call.ended?.cause ?? 'open'}`),
  };
  return street;
}

describe.each([
  ['on mapped roads', {}],
  ['at a junction with no road geometry', { bare: true }],
])('%s', (_, options) => {
  test('one fix 250 m out is enough, and passing releases it', () => {
    const street = streetWith(crossroads, options);
    street.fix('A', -250, 0, EAST);
    expect(street.green()).toBe(EAST);
    street.driveEast('A', -236, -5);
    expect(street.green()).toBe(EAST);
    street.driveEast('A', 12, 60);
    expect(street.story()).toEqual(['A J0 passed']);
  });

  test.each([
    ['beyond 300 m', [-320, 0, EAST, 14]],
    ['driving away', [-100, 0, WEST, 14]],
    ['parked', [-80, 0, EAST, 0]],
    ['parked, with a drifting receiver', [-80, 0, EAST, 1.2]],
  ])('a vehicle %s gets nothing', (_, fix) => {
    const street = streetWith(crossroads, options);
    street.wait(5, () => street.fix('A', fix[0], fix[1], fix[2], fix[3]));
    expect(street.story()).toEqual([]);
  });

  test('stopping 80 m short with speed 0 and bearing 0 keeps the green, until the limit of 90 s', () => {
    const street = streetWith(crossroads, options);
    street.fix('A', -94, 0, EAST);
    street.wait(89, () => street.fix('A', -80, 0, 0, 0));
    expect(street.green()).toBe(EAST);
    street.wait(30, () => street.fix('A', -80, 0, 0, 0));
    expect(street.story()).toEqual(['A J0 time_limit']);
  });

  test('a buffered fix from before the junction gives no second priority', () => {
    const street = streetWith(crossroads, options);
    street.driveEast('A', -100, 40);
    expect(street.fix('A', -250, 0, EAST, 14, { atMs: street.nowMs - 40_000 })).toBe('old');
    expect(street.fix('A', -30, 0, EAST, 14, { atMs: street.nowMs - 5000 })).toBe('out_of_order');
    expect(street.story()).toEqual(['A J0 passed']);
  });
});

describe('matching to the road', () => {
  test('a parallel street gets nothing, mapped or not', () => {
    const street = streetWith([...crossroads, road([-500, 30], [-20, 30], { name: 'Lale Sokak' })]);
    street.fix('mapped', -250, 30, EAST);
    street.fix('unmapped', -250, -45, EAST);
    expect(street.story()).toEqual([]);
  });

  test('a flyover right above the approach gets nothing', () => {
    const flyover = [
      [-900, 80],
      [-400, 4],
      [300, 4],
    ] as [number, number][];
    const street = streetWith([...crossroads, sampleRoad(flyover, { name: 'Viyadük' })]);
    for (let eastM = -600; eastM < -400; eastM += 14) {
      street.wait(1, () => street.fix('A', eastM, 4 + ((-400 - eastM) * 76) / 500, 99));
    }
    street.driveEast('A', -390, 50);
    expect(street.story()).toEqual([]);
  });

  test('one stray fix keeps the green, and turning off drops it', () => {
    const street = streetWith([...crossroads, road([-150, 0], [-150, 300], { name: 'Lale Sokak' })]);
    street.driveEast('A', -250, -200);
    street.wait(1, () => street.fix('A', -190, 45, EAST));
    street.driveEast('A', -178, -150);
    expect(street.story()).toEqual(['A J0 open']);
    [10, 20, 30].forEach((northM) => street.wait(1, () => street.fix('A', -150, northM, NORTH, 10)));
    expect(street.story()).toEqual(['A J0 turned_off']);
  });

  test('a tracker that sends neither speed nor heading is followed by its positions', () => {
    const street = streetWith(crossroads);
    const bare = { speedMps: undefined, headingDeg: undefined };
    street.fix('A', -280, 0, 0, 0, bare);
    street.wait(2, () => street.fix('A', -255, 0, 0, 0, bare));
    expect(street.green()).toBe(EAST);
  });

  test.each([3, 8, 14])('such a tracker loses its call within 60 m of turning off at %i m/s', (speedMps) => {
    const street = streetWith([...crossroads, road([-150, 0], [-150, 300], { name: 'Lale Sokak' })]);
    const at = (eastM, northM) =>
      street.wait(1, () => street.fix('A', eastM, northM, 0, 0, { speedMps: undefined, headingDeg: undefined }));
    for (let eastM = -290; eastM <= -150; eastM += speedMps) at(eastM, 0);
    expect(street.green()).toBe(EAST);
    for (let northM = speedMps; northM <= 60; northM += speedMps) at(-150, northM);
    expect(street.story()).toEqual(['A J0 turned_off']);
  });

  test.each([
    ['never sends speed or heading', { speedMps: undefined, headingDeg: undefined }],
    ['sends them only while moving', {}],
  ])('a noisy tracker that %s keeps one call through a queue, and a parked one starts none', (_, whileMoving) => {
    for (let seed = 1; seed <= 100; seed++) {
      const [street, random] = [streetWith(crossroads), seededRandom(seed)];
      const near = (vehicle, eastM, more) =>
        street.fix(vehicle, random.normal(eastM, 4), random.normal(0, 4), EAST, 14, more);
      const unknown = { speedMps: undefined, headingDeg: undefined };
      for (let eastM = -284; eastM <= -60; eastM += 14) street.wait(1, () => near('A', eastM, whileMoving));
      street.wait(40, () => [near('A', -60, unknown), near('parked', -100, unknown)]);
      expect(street.story(), `seed ${seed}`).toEqual(['A J0 open']);
      for (let eastM = -56; eastM <= 60; eastM += 8) street.wait(1, () => near('A', eastM, whileMoving));
      expect(street.story(), `seed ${seed}`).toEqual(['A J0 passed']);
    }
  });

  test('the junction behind the next one is prepared, and dropped when the vehicle turns', () => {
    const street = streetWith([
      through(eastWest(-600, 0, 150, 600)),
      ...[0, 150].flatMap((eastM) => [crossStreet(eastM, `${eastM}. Sokak`), sampleSignal(eastM, 0)]),
    ]);
    street.driveEast('A', -200, -4);
    expect([street.green(0), street.green(1)]).toEqual([EAST, EAST]);
    [12, 22, 32].forEach((southM) => street.wait(1, () => street.fix('A', 0, -southM, SOUTH, 10)));
    expect(street.story()).toEqual(['A J0 passed', 'A J1 turned_off']);
  });
});

test('a junction prepared from over 300 m keeps its one call once the junction before it is passed', () => {
  const street = streetWith(signalGrid({ rows: 1, columns: 2, blockM: 400 }));
  street.driveEast('A', -100, 440);
  expect(street.story()).toEqual(['A J0 passed', 'A J1 passed']);
});

describe('timing the green', () => {
  const calledAtM = (queuePerLane) => {
    const slowStreet = through(eastWest(-600, 0, 600), { maxspeed: 30 });
    const street = streetWith([slowStreet, crossStreet(0, 'Gazi Caddesi'), sampleSignal(0, 0)], { queuePerLane });
    let eastM = -400;
    while (street.green() === null) street.wait(1, () => street.fix('A', (eastM += 8), 0, EAST, 8));
    return -eastM;
  };

  test('an empty approach is called later than a queued one', () => {
    expect(calledAtM(0)).toBeLessThan(calledAtM(8) - 20);
  });

  test('with no sensor to go by, it is called at 300 m', () => {
    expect(calledAtM(null)).toBeGreaterThan(285);
  });
});

describe('several vehicles', () => {
  const hold = (street, vehicle, eastM, northM) => street.fix(vehicle, eastM, northM, 0, 0);

  test('on conflicting approaches the second waits for the first', () => {
    const street = streetWith(crossroads);
    street.fix('A', -60, 0, EAST);
    street.fix('B', 0, -100, NORTH);
    expect(street.green()).toBe(EAST);
    street.driveEast('A', -46, 20);
    expect(street.green()).toBe(NORTH);
  });

  test('the second times out after 30 s, and calls again once the junction is free', () => {
    const street = streetWith(crossroads);
    street.fix('A', -60, 0, EAST);
    street.fix('B', 0, -100, NORTH);
    const standStill = () => [hold(street, 'A', -55, 0), hold(street, 'B', 0, -95)];
    street.wait(29, standStill);
    expect(street.story()).toEqual(['A J0 open', 'B J0 open']);
    street.wait(3, standStill);
    expect(street.story()).toEqual(['A J0 open', 'B J0 waited_too_long']);
    street.driveEast('A', -40, 20);
    hold(street, 'B', 0, -95);
    expect(street.green()).toBe(NORTH);
  });

  test('a junction prepared for a turn that may not be taken gives way to a vehicle that is really coming', () => {
    const street = streetWith(signalGrid({ rows: 2, columns: 1, blockM: 150 }));
    street.fix('A', -100, 0, EAST);
    expect([street.green(0), street.green(1)]).toEqual([EAST, NORTH]);
    street.fix('B', -100, 150, EAST);
    street.driveEast('A', -86, -72);
    expect(street.green(1)).toBe(EAST);
    expect(street.story().filter((line) => line.includes('J1'))).toEqual(['A J1 gave_way', 'B J1 open']);
  });

  test('two on one approach are served together, until the last has passed', () => {
    const street = streetWith(crossroads);
    street.fix('A', -30, 0, EAST);
    street.fix('B', -90, 0, EAST);
    expect(street.control.queues.at('J0').map((call) => call.servedAtMs)).toEqual([START_MS, START_MS]);
    street.driveEast('A', -16, 20);
    expect(street.green()).toBe(EAST);
    street.driveEast('B', -40, 20);
    expect(street.green()).toBeNull();
  });
});

describe('after a restart', () => {
  function restarted(options) {
    const street = streetWith(crossroads, options);
    const served = { vehicleId: 'A', junctionId: 'J0', headingDeg: EAST, wasServed: true };
    street.control.resume([served, { ...served, vehicleId: 'B', headingDeg: NORTH, wasServed: false }], street.nowMs);
    return { street, fromA: () => street.fix('A', -60, 0, 0, 0), fromB: () => street.fix('B', 0, -60, 0, 0) };
  }

  test('the vehicle that had the green gets it back, whoever is heard first', () => {
    const { street, fromA, fromB } = restarted({ obstacle: 'no_contact' });
    street.wait(3, () => [fromB(), fromA()]);
    expect(street.story()).toEqual([]);
    street.conditions.obstacle = null;
    street.wait(2, () => [fromB(), fromA()]);
    expect([street.green(), ...street.story()]).toEqual([EAST, 'A J0 open', 'B J0 open']);
  });

  test('the others wait only until it is seen to have gone, or has been silent for 15 s', () => {
    const gone = restarted();
    gone.fromB();
    gone.street.fix('A', 80, 0, EAST);
    gone.fromB();
    expect(gone.street.green()).toBe(NORTH);

    const { street } = restarted();
    street.fix('new', 0, 100, SOUTH);
    street.wait(14, () => street.fix('new', 0, 90, 0, 0));
    expect(street.green()).toBeNull();
    street.wait(1, () => street.fix('new', 0, 90, 0, 0));
    expect(street.green()).toBe(SOUTH);
  });

  test('a controller that stays away denies the call after 15 s', () => {
    const { street, fromA } = restarted({ obstacle: 'no_contact' });
    street.wait(15, fromA);
    expect(street.story()).toEqual(['A J0 no_contact']);
  });
});

describe('bad fixes and bad days', () => {
  test.each([
    ['future', { atMs: Date.UTC(2032, 0, 1) }],
    ['old', { atMs: START_MS - 11_000 }],
    ['no_position', { location: [0, 0] }],
    ['inaccurate', { accuracyM: 400 }],
    ['impossibly_fast', { location: samplePoint(5000, 0) }],
    ['impossibly_fast', { speedMps: 120 }],
  ])('a fix dropped as %s does not block the good one after it', (reason, flaw) => {
    const street = streetWith(crossroads);
    street.fix('A', -310, 0, EAST);
    expect(street.fix('A', -305, 0, EAST, 14, flaw)).toBe(reason);
    street.wait(1);
    expect(street.fix('A', -290, 0, EAST)).toBeNull();
    expect(street.green()).toBe(EAST);
  });

  test('a silent tracker loses its green after 15 s', () => {
    const street = streetWith(crossroads);
    street.fix('A', -250, 0, EAST);
    street.wait(14);
    expect(street.green()).toBe(EAST);
    street.wait(1);
    expect(street.story()).toEqual(['A J0 tracker_silent']);
  });

  test('a junction out of contact denies once, and is called again when it is back', () => {
    const street = streetWith(crossroads, { obstacle: 'no_contact' });
    street.driveEast('A', -290, -130);
    expect(street.story()).toEqual(['A J0 no_contact']);
    street.conditions.obstacle = null;
    street.driveEast('A', -115, -115);
    expect(street.green()).toBe(EAST);
  });
});

test('whatever trackers send, a junction serves one approach at a time, and every call ends in time', () => {
  const move = fc.record({
    vehicle: fc.constantFrom('A', 'B', 'C'),
    headingDeg: fc.constantFrom(NORTH, EAST, SOUTH, WEST),
    speedMps: fc.constantFrom(0, 0, 5, 14),
    seconds: fc.integer({ min: 1, max: 40 }),
    skewSec: fc.constantFrom(0, 0, 0, 3, -8, -60, 600),
  });
  const grid = signalGrid({ rows: 2, columns: 2 });
  let served = 0;
  fc.assert(
    fc.property(fc.array(move, { minLength: 5, maxLength: 20 }), (moves) => {
      const street = streetWith(grid);
      const start = (eastM, northM) => ({ eastM, northM, headingDeg: 0, speedMps: 0, skewSec: 0 });
      const fleet = { A: start(-100, 0), B: start(0, -100), C: start(300, 200) };
      for (const { vehicle, seconds, ...change } of moves) {
        Object.assign(fleet[vehicle], change);
        street.wait(seconds, () => {
          for (const [name, state] of Object.entries(fleet)) {
            state.eastM += state.speedMps * Math.sin((state.headingDeg * Math.PI) / 180);
            state.northM += state.speedMps * Math.cos((state.headingDeg * Math.PI) / 180);
            const atMs = street.nowMs + 1000 * state.skewSec;
            street.fix(name, state.eastM, state.northM, state.headingDeg, state.speedMps, { atMs });
          }
          for (const { id } of street.sites) {
            const calls = street.control.queues.at(id);
            const approach = street.control.queues.approachServed(id);
            served += Number(approach !== null);
            expect(approach === null).toBe(calls.length === 0);
            for (const { stop, servedAtMs, requestedAtMs } of calls) {
              expect(servedAtMs !== null).toBe(stop.approach === approach);
              expect(street.nowMs - (servedAtMs ?? requestedAtMs)).toBeLessThan(servedAtMs === null ? 30_000 : 90_000);
            }
          }
        });
      }
      street.wait(15);
      expect(street.control.queues.all()).toEqual([]);
    }),
    { seed: 5, numRuns: 25 },
  );
  expect(served).toBeGreaterThan(500);
});
