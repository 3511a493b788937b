// Where settled history lives: in the database, or in ClickHouse.
import type { Chunk } from './chunk';

export const chunkKinds = ['frames', 'tiles'] as const;
export type ChunkKind = (typeof chunkKinds)[number];

export interface ChunkQuery {
  fromPeriod: number;
  /** Not included. */
  toPeriod: number;
  /** In ascending order. All of them unless given. */
  parts?: readonly number[];
}

export interface HistoryStore {
  read(kind: ChunkKind, query: ChunkQuery): Promise<Chunk[]>;
  /** Replaces chunks of the same period and part. `readAtMs` is when the writer read what it is replacing. */
  write(kind: ChunkKind, chunks: readonly Chunk[], readAtMs: number): Promise<void>;
  /** May keep up to a month more than asked. */
  forgetBefore(kind: ChunkKind, period: number): Promise<void>;
}
