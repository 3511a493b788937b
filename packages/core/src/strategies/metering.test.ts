import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bearingOf, segmentsNear } from '../graph';
import { mainWay } from '../incidents';
import { networkFromGeoJson } from '../network';
import { cycleSecOf, validateTiming } from '../plans';
import { samplePoint, signalGrid } from '../sample-networks';
import { describeOrder, propose, sampleJunctions, sampleSituation, type SignalOrder, type StrategyPlan } from '.';
import { shiftGreen } from './green-shift';

const network = networkFromGeoJson(signalGrid({ rows: 1, columns: 6, blockM: 400 }));
const { graph } = network;
const eastboundAt = (eastM: number) =>
  segmentsNear(graph, samplePoint(eastM, 0), 5).find(({ segment }) => bearingOf(graph, segment) < 180)!.segment;

function accidentAt(eastM: number, queueM: number) {
  const junctions = sampleJunctions(network).sort((a, b) => a.location[0] - b.location[0]);
  const situation = sampleSituation(network, mainWay(graph, eastboundAt(eastM), 'upstream', queueM), [], junctions);
  /** Each junction's position from the west, and whether the approach is held or favoured. */
  const changes = (plan: unknown) =>
    ((plan as StrategyPlan).orders as SignalOrder[]).map(({ device, approach, approachWeights }) => [
      junctions.indexOf(device),
      Math.sign(approachWeights[approach]! - 1),
    ]);
  return { junctions, situation, changes };
}

test('a bottleneck holds traffic before the queue and releases it after', () => {
  const { situation, changes } = accidentAt(1475, 200);
  const plan = propose(situation, 'bottleneck') as StrategyPlan;
  expect(changes(plan)).toEqual([
    [2, -1],
    [3, -1],
    [4, 1],
  ]);
  expect(describeOrder(graph, plan.orders[2]!).en).toMatch(/^Eastbound green \d+ s to \d+ s$/);
});

test('the estimate says why green cannot help a closed road', () => {
  const { situation } = accidentAt(1475, 200);
  const summaryAt = (kmh: number) =>
    (propose({ ...situation, speedKmh: (at) => situation.speedKmh(at) && kmh }, 'bottleneck') as StrategyPlan).effect
      .summary.en;
  expect(summaryAt(0.1)).toContain('Almost nothing gets past');
  expect(summaryAt(5)).not.toContain('Almost nothing gets past');
});

test('traffic is not held inside the queue, nor where the approach is already full', () => {
  const { situation, changes, junctions } = accidentAt(1475, 400);
  junctions[2]!.queues.fill(200);
  expect(changes(propose(situation, 'bottleneck'))).toEqual([
    [0, -1],
    [1, -1],
    [4, 1],
  ]);
});

test('a corridor is retimed from end to end, and metered less with distance', () => {
  const { situation, changes, junctions } = accidentAt(1875, 100);
  const corridor = {
    name: '1. Cadde',
    segments: mainWay(graph, eastboundAt(25), 'downstream', 2000),
    timingsFor: () => new Map(junctions.map(({ junctionId, timing }) => [junctionId, { ...timing, offsetSec: 7 }])),
  };
  const plan = propose({ ...situation, corridor }, 'corridor') as StrategyPlan;
  expect(changes(plan)).toEqual([
    [0, 0],
    [1, -1],
    [2, -1],
    [3, -1],
    [4, -1],
    [5, 1],
  ]);
  const [, far, , , near] = (plan.orders as SignalOrder[]).map((order) => order.approachWeights[order.approach]!);
  expect(near).toBeLessThan(far!);
  expect(propose(situation, 'corridor')).toMatchObject({
    unavailable: { en: expect.stringContaining('not in a corridor') },
  });
});

test('moving green never changes the cycle or breaks a limit of the plan', () => {
  const [junction] = sampleJunctions(network);
  fc.assert(
    fc.property(fc.nat(3), fc.integer({ min: 1, max: 60 }), fc.constantFrom(1, -1), (approach, shiftSec, sign) => {
      const { timing } = shiftGreen({ junction: junction!, approach }, sign * shiftSec)!;
      expect(validateTiming(junction!.plan, timing)).toEqual([]);
      expect(cycleSecOf(junction!.plan, timing.greensSec)).toBe(cycleSecOf(junction!.plan));
    }),
    { seed: 1 },
  );
});
