import { expect, test } from 'vitest';
import { Backlog } from './backlog';

function deliver(backlog, ...minutes) {
  for (const [minute, segments, fresh] of minutes) backlog.add({ readings: { minute, segments }, fresh });
  backlog.endDelivery();
}
const taken = (backlog) => backlog.take().map(({ readings, fresh }) => [readings.minute, readings.segments, fresh]);

test('a minute that came in parts waits once, whole, and is still judged if its first part was fresh', () => {
  const backlog = new Backlog();
  deliver(backlog, [10, [1], true]);
  deliver(backlog, [8, [4], false], [10, [1, 2], false]);
  expect(taken(backlog)).toEqual([
    [8, [4], false],
    [10, [1, 2], true],
  ]);
  expect(taken(backlog)).toEqual([]);
});

test('half a delivery is not handed out', () => {
  const backlog = new Backlog();
  backlog.add({ readings: { minute: 10, segments: [1] }, fresh: true });
  expect(taken(backlog)).toEqual([]);
  backlog.endDelivery();
  expect(taken(backlog)).toEqual([[10, [1], true]]);
});
