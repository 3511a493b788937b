import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bearingOf, isBannedTurn, roadNameOf, segmentFlags, segmentsAfter, segmentsNear, walk } from '../graph';
import type { RoadGraph } from '../graph';
import { mainWay } from '../incidents';
import { networkFromGeoJson } from '../network';
import { sampleNetwork, samplePoint, sampleRoad, signalGrid, straightRoad } from '../sample-networks';
import { isPlan, propose, proposeInSteps, sampleSign, sampleSituation, type StrategyPlan } from '.';

const eastboundAt = (graph: RoadGraph, eastM: number, northM = 0) =>
  segmentsNear(graph, samplePoint(eastM, northM), 5).find(({ segment }) => bearingOf(graph, segment) < 180)!.segment;

/** A main road with a loop on each side: a short street to the south and a longer main road to the north. */
function twoWaysRound(northProperties = {}) {
  const loop = (northM: number): [number, number][] => [
    [500, 0],
    [500, northM],
    [1000, northM],
    [1000, 0],
  ];
  const network = networkFromGeoJson(
    sampleNetwork([
      sampleRoad([
        [0, 0],
        [500, 0],
        [1000, 0],
        [1500, 0],
      ]),
      sampleRoad(loop(200), { name: 'Kuzey Caddesi', ...northProperties }),
      sampleRoad(loop(-100), { name: 'Dar Sokak', highway: 'residential' }),
    ]),
  );
  const { graph } = network;
  const queue = mainWay(graph, eastboundAt(graph, 925), 'upstream', 300);
  return sampleSituation(network, queue, [sampleSign(graph, 'message_sign', eastboundAt(graph, 325))]);
}

const viaOf = (situation: ReturnType<typeof twoWaysRound>) =>
  roadNameOf(situation.graph, (propose(situation, 'alt_route') as StrategyPlan).detours![0]!.segments[0]!);

test('the detour prefers a main road to a shorter street, and the sign names it', () => {
  expect(propose(twoWaysRound(), 'alt_route')).toMatchObject({
    orders: [{ text: 'ACCIDENT AHEAD - USE KUZEY CADDESI' }],
    effect: { verdict: 'helps' },
  });
  expect(propose({ ...twoWaysRound(), signLanguage: 'tr' }, 'alt_route')).toMatchObject({
    orders: [{ text: 'İLERİDE KAZA - ALTERNATİF: KUZEY CADDESİ' }],
  });
});

test('it keeps out of a one-way road, a jam and another incident', () => {
  expect(viaOf(twoWaysRound({ oneway: '-1' }))).toBe('Dar Sokak');
  const situation = twoWaysRound();
  const north = (segment: number) => roadNameOf(situation.graph, segment) === 'Kuzey Caddesi';
  expect(viaOf({ ...situation, speedKmh: (segment) => (north(segment) ? 8 : null) })).toBe('Dar Sokak');
  expect(viaOf({ ...situation, obstructed: new Set([eastboundAt(situation.graph, 725, 200)]) })).toBe('Dar Sokak');
});

test('it takes no banned turn and no private road', () => {
  expect(viaOf(twoWaysRound({ access: 'private' }))).toBe('Dar Sokak');
  const situation = twoWaysRound();
  const turnOff = eastboundAt(situation.graph, 475);
  situation.graph.flags[turnOff]! |= segmentFlags.noLeftTurn;
  expect(viaOf(situation)).toBe('Dar Sokak');
  situation.graph.flags[turnOff]! |= segmentFlags.noRightTurn;
  expect(propose(situation, 'alt_route')).toHaveProperty('unavailable');
});

test('it makes no U-turn through a gap in a dual carriageway, but will go round a block', () => {
  function outcomeWith(apartM: number) {
    const oneWay = (...points: [number, number][]) => sampleRoad(points, { oneway: 'yes' });
    const network = networkFromGeoJson(
      sampleNetwork([
        oneWay([0, 0], [500, 0], [1000, 0], [1500, 0]),
        oneWay([500, 0], [500, apartM], [300, apartM], [300, 300], [1000, 300], [1000, 0]),
      ]),
    );
    const { graph } = network;
    const sign = sampleSign(graph, 'message_sign', eastboundAt(graph, 325));
    return propose(sampleSituation(network, [eastboundAt(graph, 925)], [sign]), 'alt_route');
  }
  expect(outcomeWith(100)).toHaveProperty('detours');
  expect(outcomeWith(15)).toHaveProperty('unavailable');
});

/** A main road with a way round from 300 m, and a shorter one from 800 m. */
function earlyAndLate(signsAtM: number[], headKmh: number) {
  const loop = (fromM: number, northM: number, name: string) =>
    sampleRoad(
      [
        [fromM, 0],
        [fromM, northM],
        [1100, northM],
        [1100, 0],
      ],
      { name },
    );
  const main = sampleRoad([0, 300, 800, 1100, 1500].map((eastM) => [eastM, 0]));
  const network = networkFromGeoJson(sampleNetwork([main, loop(300, 250, 'Erken'), loop(800, -60, 'Geç')]));
  const { graph } = network;
  const queue = mainWay(graph, eastboundAt(graph, 1025), 'upstream', 200);
  const signs = signsAtM.map((eastM) => sampleSign(graph, 'message_sign', eastboundAt(graph, eastM)));
  return { ...sampleSituation(network, queue, signs), speedKmh: (at: number) => (queue.includes(at) ? headKmh : null) };
}

test('it turns off before the corner that a growing queue is about to reach', () => {
  expect(viaOf(earlyAndLate([125], 0))).toBe('Erken');
  expect(viaOf(earlyAndLate([125], 10))).toBe('Geç');
});

test('a sign whose drivers would first wait out the queue is left blank, or else is warned against', () => {
  const stuck = (signsAtM: number[]) => {
    const situation = earlyAndLate(signsAtM, 0);
    const segments = mainWay(situation.graph, situation.incident.segments[0]!, 'upstream', 400);
    const speedKmh = (at: number) => (segments.includes(at) ? 0 : 10);
    return propose(
      { ...situation, speedKmh, incident: { ...situation.incident, segments } },
      'alt_route',
    ) as StrategyPlan;
  };
  expect(stuck([125, 725]).orders).toEqual(stuck([125]).orders);
  expect(stuck([725]).effect.verdict).toBe('harms');
});

test('a motorway sent down a lane that cannot carry it is predicted to do harm', () => {
  function verdictVia(highway: string) {
    const network = networkFromGeoJson(
      sampleNetwork([
        sampleRoad(
          [
            [0, 0],
            [1000, 0],
            [2500, 0],
            [3000, 0],
          ],
          { highway: 'motorway', lanes: 3 },
        ),
        sampleRoad(
          [
            [1000, 0],
            [1100, -50],
            [2400, -50],
            [2500, 0],
          ],
          { highway, oneway: 'yes', lanes: 1 },
        ),
      ]),
    );
    const { graph } = network;
    const queue = mainWay(graph, eastboundAt(graph, 2475), 'upstream', 300);
    const sign = sampleSign(graph, 'message_sign', eastboundAt(graph, 525));
    return (propose(sampleSituation(network, queue, [sign]), 'alt_route') as StrategyPlan).effect.verdict;
  }
  expect(['trunk', 'living_street'].map(verdictVia)).toEqual(['helps', 'harms']);
});

test('a long search pauses often', () => {
  const network = networkFromGeoJson(signalGrid({ rows: 12, columns: 12, mainEvery: 3 }));
  const situation = sampleSituation(network, [network.junctions[5]!.approaches[0]!.segments[1]!]);
  const seen = new Set<number>();
  const watched = { ...situation, speedKmh: (at: number) => (seen.add(at), situation.speedKmh(at)) };
  const seenByStep = Array.from(proposeInSteps(watched, 'alt_route'), () => seen.size);
  expect(seen.size).toBeGreaterThan(600);
  expect(Math.max(...seenByStep.map((count, step) => count - (seenByStep[step - 1] ?? 0)))).toBeLessThan(400);
});

test('a detour round a road that is flowing is predicted to do harm', () => {
  const situation = twoWaysRound();
  const flowing = (segment: number) => (situation.incident.segments.includes(segment) ? 48 : 15);
  expect(propose({ ...situation, speedKmh: flowing }, 'alt_route')).toMatchObject({ effect: { verdict: 'harms' } });
});

test('a dead end has no detour, and a road with no sign says so', () => {
  const network = networkFromGeoJson(straightRoad(1000));
  const reasonWith = (signs: number[]) =>
    propose(
      sampleSituation(
        network,
        [15],
        signs.map((at) => sampleSign(network.graph, 'message_sign', at)),
      ),
      'alt_route',
    );
  expect(reasonWith([5])).toMatchObject({ unavailable: { en: expect.stringContaining('No open road') } });
  expect(reasonWith([])).toMatchObject({ unavailable: { en: expect.stringContaining('no message sign') } });
});

test('every detour can be driven, takes no banned turn, and touches no queue or obstruction', () => {
  const network = networkFromGeoJson(signalGrid({ rows: 5, columns: 5, mainEvery: 2 }));
  const { graph } = network;
  const anySegment = fc.nat(graph.segmentCount - 1);
  const bans = [0, 0, segmentFlags.noLeftTurn, segmentFlags.noRightTurn, segmentFlags.noStraightOn];
  fc.sample(fc.constantFrom(...bans), { seed: 1, numRuns: graph.segmentCount }).forEach(
    (ban, at) => (graph.flags[at]! |= ban),
  );
  let found = 0;
  fc.assert(
    fc.property(anySegment, fc.nat(600), fc.array(anySegment, { maxLength: 12 }), (head, queueM, others) => {
      const queue = mainWay(graph, head, 'upstream', queueM);
      const outcome = propose({ ...sampleSituation(network, queue), obstructed: new Set(others) }, 'alt_route');
      for (const { turnOff, segments } of isPlan(outcome) ? outcome.detours! : []) {
        found++;
        segments.forEach((segment, index) => {
          const from = segments[index - 1] ?? turnOff;
          expect(segmentsAfter(graph, from)).toContain(segment);
          expect(isBannedTurn(graph, from, segment)).toBe(false);
        });
        expect(segments.filter((segment) => queue.includes(segment) || others.includes(segment))).toEqual([]);
        expect(walk(graph, head, 'downstream', 850).map(({ segment }) => segment)).toContain(segments.at(-1));
      }
    }),
    { seed: 1 },
  );
  expect(found).toBeGreaterThan(50);
});
