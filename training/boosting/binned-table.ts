// Training rows with each value replaced by the number of its quantile, which is all that a split needs.

export const BINS = 64;
const SAMPLED_ROWS = 30_000;

export interface BinnedTable {
  rowCount: number;
  featureCount: number;
  /** Row by row. */
  bins: Uint8Array;
  /** For each feature: a value is in bin b or lower exactly when it is at or under `edges[b]`. */
  edges: number[][];
}

function edgesOf(rows: Float32Array[], feature: number): number[] {
  const stride = Math.ceil(rows.length / SAMPLED_ROWS);
  const values = Float32Array.from(
    { length: Math.floor(rows.length / stride) },
    (_, index) => rows[index * stride]![feature]!,
  ).sort();
  const edges = Array.from({ length: BINS - 1 }, (_, bin) => values[Math.floor(((bin + 1) / BINS) * values.length)]!);
  // Short numbers keep the model file small.
  return [...new Set(edges.map((edge) => Number(edge.toPrecision(3))))];
}

function binOf(edges: number[], value: number): number {
  let [low, high] = [0, edges.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (value <= edges[middle]!) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function binTable(rows: Float32Array[]): BinnedTable {
  const featureCount = rows[0]!.length;
  const edges = Array.from({ length: featureCount }, (_, feature) => edgesOf(rows, feature));
  const bins = new Uint8Array(rows.length * featureCount);
  rows.forEach((row, index) => {
    for (let feature = 0; feature < featureCount; feature++) {
      bins[index * featureCount + feature] = binOf(edges[feature]!, row[feature]!);
    }
  });
  return { rowCount: rows.length, featureCount, bins, edges };
}
