import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { cycleSecOf } from '@traffic/core/plans';
import { afterAll, expect, test } from 'vitest';
import { readModel, SignalSensors, signalsOf, type SensingKind, type SumoVehicle } from '.';

const folder = mkdtempSync(join(tmpdir(), 'traffic-sumo-'));
afterAll(() => rmSync(folder, { recursive: true }));

const edge = (id: string, lengthM: number, kind = 'from="a" to="b"') =>
  `<edge id="${id}" ${kind}><lane id="${id}_0" length="${lengthM}" speed="13.9" shape="0,0 ${lengthM},0"/></edge>`;
const link = (from: string, to: string, more = '') =>
  `<connection from="${from}" to="${to}" fromLane="0" toLane="0" ${more}/>`;
const program = (steps: string) =>
  `<tlLogic id="J" offset="0">${steps.replace(/(\w+):(\d+)/g, '<phase state="$1" duration="$2"/>')}</tlLogic>`;

/** A 12 m stop-line lane behind a long road (link 0), a side road (1) and a crossing (2). */
async function modelWith(steps: string, additional = '') {
  const edges = [edge('far', 400), edge('near', 12), edge('side', 80), edge('out', 90)];
  const onFoot = [edge(':w', 2, 'function="walkingarea"'), edge(':c', 8, 'function="crossing"')];
  const links = [
    link('far', 'near'),
    ...[
      ['near', 'out'],
      ['side', 'out'],
      [':w', ':c'],
    ].map(([from, to], n) => link(from!, to!, `tl="J" linkIndex="${n}"`)),
  ];
  writeFileSync(
    join(folder, 'a.net.xml.gz'),
    gzipSync(`<net>${[...edges, ...onFoot, program(steps), ...links].join('')}</net>`),
  );
  writeFileSync(join(folder, 'more.xml'), `<additional>${additional}</additional>`);
  writeFileSync(
    join(folder, 'a.sumocfg'),
    '<configuration><n v="a.net.xml.gz"/><additional-files value="more.xml"/></configuration>',
  );
  const model = await readModel(join(folder, 'a.sumocfg'));
  return { model, ...signalsOf(model) };
}

const usual = 'Grr:30 yrr:5 rrr:2 rGG:20 rGr:6 ryr:3';

test('a plan has the program’s own greens and clearances', async () => {
  const { plan, lettersOf } = (await modelWith(usual)).signals[0]!;
  expect(plan.phases).toMatchObject([
    { greenSec: 30, yellowSec: 5, allRedSec: 2, protectedGroups: [0] },
    { greenSec: 20, yellowSec: 3, allRedSec: 0, pedestrianClearanceSec: 9, protectedGroups: [1, 2] },
  ]);
  expect(plan.conflicts).toEqual([
    [0, 1],
    [0, 2],
  ]);
  expect(cycleSecOf(plan)).toBe(66);
  expect(lettersOf(['red', 'yellow', 'yellow'])).toBe('ryr');
});

test('a protected green keeps its right of way through a yellow that it shares with a give-way turn', async () => {
  const { lettersOf } = (await modelWith('Ggr:30 yyr:3 rGG:20 ryr:3')).signals[0]!;
  lettersOf(['protected', 'permissive', 'red']);
  expect(lettersOf(['yellow', 'yellow', 'red'])).toBe('Yyr');
});

test('a program in an additional file wins, and one with no phases only moves the offset', async () => {
  expect((await modelWith(usual, program('Grr:9 yrr:4 rGG:11 ryr:4'))).signals[0]!.plan.phases[0]!.greenSec).toBe(9);
  const { plan } = (await modelWith(usual, '<tlLogic id="J" offset="-6"/>')).signals[0]!;
  expect([plan.offsetSec, plan.phases.length]).toEqual([60, 2]);
});

test('short yellows and over-long waits are made safe', async () => {
  const { plan } = (await modelWith('Grr:200 yrr:2 rGG:3 ryr:2')).signals[0]!;
  expect(plan.phases).toMatchObject([{ greenSec: 114, yellowSec: 3 }, { greenSec: 5 }]);
});

test('a signal with one phase is left to SUMO, with the reason', async () => {
  expect(await modelWith('GGG:60')).toMatchObject({
    signals: [],
    leftAlone: [{ id: 'J', reason: expect.stringContaining('phases') }],
  });
});

test.each([
  ['<configuration/>', /names no net-file/],
  ['<configuration><net-file value="gone.xml"/></configuration>', /gone.xml: no such file/],
  ['not XML', /Cannot read/],
])('the config %s is refused with its cause', async (content, cause) => {
  writeFileSync(join(folder, 'bad.sumocfg'), content);
  await expect(readModel(join(folder, 'bad.sumocfg'))).rejects.toThrow(cause);
});

/** What the main approach reports as `count` cars drive through it together at 10 m/s. */
async function driveThrough(kind: SensingKind, count = 1) {
  const { model, signals } = await modelWith(usual);
  const sensors = new SignalSensors(signals[0]!, kind, 1);
  const cars = Array.from({ length: count }, (_, serial) => ({ serial, lengthM: 5, speedMs: 10 }) as SumoVehicle);
  return Array.from({ length: 45 }, (_, sec) => {
    const [id, positionM] = sec <= 40 ? ['far_0', 10 * sec] : sec === 41 ? ['near_0', 10] : ['out_0', 10 * sec - 412];
    const lane = model.lanes.get(id)!;
    return sensors.read(new Map([[lane, cars.map((car) => Object.assign(car, { lane, positionM }))]]))[0]!;
  });
}

test('tracking continues upstream of a short lane, for 200 m and no further', async () => {
  const reports = await driveThrough('tracked');
  const distancesM = reports.flatMap(({ vehicles }) => vehicles!.map(({ distanceM }) => distanceM));
  expect([distancesM[0], distancesM.at(-1)]).toEqual([192, 2]);
  expect(reports.flatMap(({ departures }) => departures)).toEqual([{ id: 0, group: 0 }]);
});

test('noisy tracking misses a tenth of vehicles, is 3 m off and a second late', async () => {
  const errorsM = (await driveThrough('noisy', 1000))[31]!.vehicles!.map(({ distanceM }) => distanceM - 112);
  expect(errorsM.length / 1000).toBeCloseTo(0.9, 1);
  expect(Math.hypot(...errorsM) / Math.sqrt(errorsM.length)).toBeCloseTo(3, 0);
});

test('each of the two loops counts a vehicle once, and shows nothing else', async () => {
  const reports = await driveThrough('loops');
  const counted = reports.flatMap(({ loops }) => loops!.filter(({ count }) => count > 0));
  expect(counted).toMatchObject([
    { distanceM: 50, count: 1 },
    { distanceM: 0, count: 1 },
  ]);
  expect(reports.some(({ vehicles }) => vehicles)).toBe(false);
});
