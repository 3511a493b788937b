import { expect, test } from 'vitest';
import { walk } from '../graph';
import { networkFromGeoJson } from '../network';
import { signalGrid, straightRoad } from '../sample-networks';
import { linesOf, mainWay, queueLengthM } from '.';

test('a queue that branches is as long as its longest arm', () => {
  const { graph, junctions } = networkFromGeoJson(signalGrid({ rows: 1, columns: 1 }));
  const head = mainWay(graph, junctions[0]!.approaches[0]!.segments[0]!, 'downstream', 100)[1]!;
  const queue = [head, ...walk(graph, head, 'upstream', 100).map(({ segment }) => segment)];
  expect(queue).toHaveLength(7);
  expect(queueLengthM(graph, queue)).toBe(150);
});

test('segments in either order make one line, and a gap makes two', () => {
  const { graph } = networkFromGeoJson(straightRoad(500));
  expect(linesOf(graph, [5, 4, 3])).toEqual(linesOf(graph, [3, 4, 5]));
  expect(linesOf(graph, [5, 4, 3])).toHaveLength(1);
  expect(linesOf(graph, [5, 3])).toHaveLength(2);
  expect(queueLengthM(graph, [5, 3])).toBe(100);
});
