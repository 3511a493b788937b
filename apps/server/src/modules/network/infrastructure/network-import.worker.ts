// Does the slow part of an import: reads the file, merges it with the stored network and packs the result.
import type { ImportMode, ImportPreview } from '@traffic/contract/network';
import { buildIndex, reviseGraph, type JunctionSite } from '@traffic/core/graph';
import { mergeGraphs, newJunctions, refitJunctions, totalsOf } from '@traffic/core/network';
import { serveAtLowPriority } from '../../../platform/workers';
import type { JunctionRecord } from '../domain/network-types';
import { packBlocks, unpackGraph, type Block } from './blocks';
import { readNetworkFile } from './files/read-network-file';

export interface ImportJob {
  file: Uint8Array;
  mode: ImportMode;
  blocks: Block[];
  junctions: readonly JunctionRecord[];
  /** One shared number, from 0 to 1, that the server reads while this thread is busy. */
  progress: Float64Array;
}

export interface PreparedImport {
  preview: ImportPreview;
  /** Only those that change. */
  blocks: Block[];
  index: ArrayBuffer;
  archived: Uint32Array;
  junctions: (JunctionRecord | JunctionSite)[];
  fromOpenStreetMap: boolean;
}

const READING_SHARE = 0.6;

async function prepare({ file, mode, blocks, junctions, progress }: ImportJob): Promise<PreparedImport> {
  const incoming = await readNetworkFile(file, (share) => (progress[0] = READING_SHARE * share));
  const stored = await unpackGraph(blocks);
  progress[0] = 0.65;
  const { revision, nodeOf, archived, ...counts } = mergeGraphs(stored, incoming.graph, mode === 'replace');
  progress[0] = 0.75;
  const graph = reviseGraph(stored, revision);
  const kept = refitJunctions(graph, stored, junctions);
  const added = newJunctions(graph, kept, incoming.junctions, nodeOf);
  progress[0] = 0.85;
  return {
    preview: {
      ...totalsOf(incoming.graph),
      ...counts,
      junctions: incoming.junctions.length,
      junctionsAdded: added.length,
      archived: archived.length,
      warnings: incoming.warnings,
    },
    blocks: packBlocks(graph, revision.keys()),
    index: buildIndex(graph),
    archived: Uint32Array.from(archived),
    junctions: [...kept, ...added],
    fromOpenStreetMap: incoming.fromOpenStreetMap,
  };
}

const importWorker = { prepare };
export type ImportWorker = typeof importWorker;

serveAtLowPriority(importWorker);
