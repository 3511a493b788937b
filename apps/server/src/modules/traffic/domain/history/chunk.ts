// History is kept in chunks, each covering one period of time and one run of segment numbers.

export interface Chunk {
  /** Hours since the epoch for minute frames, and days for tiles; both in UTC. */
  period: number;
  /** The block of minute frames, or the tile. */
  part: number;
  data: Uint8Array;
}
