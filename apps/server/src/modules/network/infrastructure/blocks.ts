// The graph as it is stored: blocks of consecutive segments, each a deflated JSON object of columns. A million
// segments are 245 rows, and an edit rewrites only the blocks that it touches.
import { setImmediate as breathe } from 'node:timers/promises';
import { deflateSync, inflateSync } from 'node:zlib';
import { blankGraph, connect, plainColumns, TextColumnBuilder, textsOf, type RoadGraph } from '@traffic/core/graph';
import { STEPS_PER_DEGREE } from '@traffic/core/network';
import { finishInSlices } from '../../../platform/in-slices';

const BLOCK_SEGMENTS = 4096;
const storedColumns = [...plainColumns, 'roadClass'] as const;

export interface Block {
  block: number;
  pointCount: number;
  segmentCount: number;
  data: Uint8Array;
}

interface BlockContents extends Record<(typeof storedColumns)[number], number[]> {
  providerIds: string[];
  names: string[];
  pointCounts: number[];
  /** Each longitude and latitude as its difference from the one before, in whole steps. */
  steps: number[];
}

function packBlock(graph: RoadGraph, block: number): Block {
  const from = block * BLOCK_SEGMENTS;
  const to = Math.min(from + BLOCK_SEGMENTS, graph.segmentCount);
  const starts = graph.pointStart.subarray(from, to + 1);
  const degrees = graph.coordinates.subarray(2 * starts[0]!, 2 * starts.at(-1)!);
  const stepsAt = (index: number) => Math.round((degrees[index] ?? 0) * STEPS_PER_DEGREE);
  const contents = {
    ...Object.fromEntries(storedColumns.map((column) => [column, Array.from(graph[column].subarray(from, to))])),
    providerIds: textsOf(graph.providerIds, from, to),
    names: Array.from(graph.nameIndex.subarray(from, to), (index) => graph.names[index]!),
    pointCounts: Array.from(starts.subarray(1), (end, index) => end - starts[index]!),
    steps: Array.from(degrees, (_, index) => stepsAt(index) - stepsAt(index - 2)),
  };
  const data = deflateSync(JSON.stringify(contents), { level: 3 });
  return { block, segmentCount: to - from, pointCount: degrees.length / 2, data };
}

/** The blocks that hold these segments. */
export function packBlocks(graph: RoadGraph, segments: Iterable<number>): Block[] {
  const blocks = new Set(Array.from(segments, (segment) => Math.floor(segment / BLOCK_SEGMENTS)));
  return [...blocks].map((block) => packBlock(graph, block));
}

/** Takes every block, in any order. Lets other work run between blocks, so that signal control never waits long. */
export async function unpackGraph(blocks: readonly Block[]): Promise<RoadGraph> {
  const total = (count: 'segmentCount' | 'pointCount') => blocks.reduce((sum, block) => sum + block[count], 0);
  const graph = blankGraph(total('segmentCount'), total('pointCount'));
  const ids = new TextColumnBuilder(graph.segmentCount);
  const nameIndexes = new Map<string, number>();
  for (const { block, data } of blocks.toSorted((a, b) => a.block - b.block)) {
    const contents = JSON.parse(inflateSync(data).toString()) as BlockContents;
    const from = block * BLOCK_SEGMENTS;
    for (const column of storedColumns) graph[column].set(contents[column], from);
    for (const id of contents.providerIds) ids.add(id);
    contents.names.forEach((name, index) => {
      if (!nameIndexes.has(name)) nameIndexes.set(name, nameIndexes.size);
      graph.nameIndex[from + index] = nameIndexes.get(name)!;
      graph.pointStart[from + index + 1] = graph.pointStart[from + index]! + contents.pointCounts[index]!;
    });
    const position = [0, 0];
    const first = 2 * graph.pointStart[from]!;
    contents.steps.forEach((step, index) => {
      graph.coordinates[first + index] = (position[index % 2]! += step) / STEPS_PER_DEGREE;
    });
    await breathe();
  }
  return finishInSlices(connect({ ...graph, providerIds: ids.finish(), names: [...nameIndexes.keys()] }));
}
