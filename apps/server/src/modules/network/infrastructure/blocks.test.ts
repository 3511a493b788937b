import { networkFromGeoJson } from '@traffic/core/network';
import { withSignals } from '@traffic/core/graph';
import { cityOfSize } from '@traffic/core/sample-networks';
import { expect, test } from 'vitest';
import { packBlocks, unpackGraph } from './blocks';

test('a graph of several blocks comes back exactly', async () => {
  const { graph } = networkFromGeoJson(cityOfSize(5000));
  const blocks = packBlocks(graph, graph.flags.keys());
  expect(blocks).toHaveLength(2);
  expect(await unpackGraph(blocks.toReversed())).toEqual(withSignals(graph, []));
});
