import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bearingOf, roadNameOf, segmentsAfter, segmentsNear, type RoadGraph } from '../graph';
import { mainWay } from '../incidents';
import { networkFromGeoJson } from '../network';
import { sampleNetwork, samplePoint, sampleRoad, signalGrid, straightRoad } from '../sample-networks';
import { isPlan, propose, sampleSign, sampleSituation, type StrategyPlan } from '.';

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

test('every detour can be driven, and touches no queue or obstruction', () => {
  const network = networkFromGeoJson(signalGrid({ rows: 5, columns: 5, mainEvery: 2 }));
  const { graph } = network;
  const anySegment = fc.nat(graph.segmentCount - 1);
  let found = 0;
  fc.assert(
    fc.property(anySegment, fc.nat(600), fc.array(anySegment, { maxLength: 12 }), (head, queueM, others) => {
      const queue = mainWay(graph, head, 'upstream', queueM);
      const outcome = propose({ ...sampleSituation(network, queue), obstructed: new Set(others) }, 'alt_route');
      for (const { turnOff, segments } of isPlan(outcome) ? outcome.detours! : []) {
        found++;
        segments.forEach((segment, index) =>
          expect(segmentsAfter(graph, segments[index - 1] ?? turnOff)).toContain(segment),
        );
        expect(segments.filter((segment) => queue.includes(segment) || others.includes(segment))).toEqual([]);
        expect(mainWay(graph, head, 'downstream', 800)).toContain(segments.at(-1));
      }
    }),
    { seed: 1 },
  );
  expect(found).toBeGreaterThan(50);
});
