// Grows one regression tree on gradients, always splitting the leaf that gains most.
import { BINS, type BinnedTable } from './binned-table';

export interface Growth {
  table: BinnedTable;
  gradients: Float32Array;
  hessians: Float32Array;
  /** The features that this tree may use. */
  features: number[];
  leaves: number;
  /** Pulls the value of a leaf with little weight towards zero. */
  ridge: number;
}

export interface TreeNode {
  value: number;
  split?: { feature: number; bin: number; left: TreeNode; right: TreeNode };
}

interface Leaf {
  node: TreeNode;
  rows: Uint32Array;
  /** The gradient and hessian sums of each bin of each usable feature. */
  histogram: Float64Array;
  best: { gain: number; feature: number; bin: number };
}

const MIN_HESSIAN = 4;

function histogramOf(
  { table: { bins, featureCount }, gradients, hessians, features }: Growth,
  rows: Uint32Array,
): Float64Array {
  const histogram = new Float64Array(features.length * BINS * 2);
  for (const row of rows) {
    const first = row * featureCount;
    const gradient = gradients[row]!;
    const hessian = hessians[row]!;
    for (let index = 0; index < features.length; index++) {
      const cell = (index * BINS + bins[first + features[index]!]!) * 2;
      histogram[cell]! += gradient;
      histogram[cell + 1]! += hessian;
    }
  }
  return histogram;
}

function leafOf({ features, ridge }: Growth, rows: Uint32Array, histogram: Float64Array): Leaf {
  let [gradient, hessian] = [0, 0];
  for (let bin = 0; bin < BINS; bin++) {
    gradient += histogram[2 * bin]!;
    hessian += histogram[2 * bin + 1]!;
  }
  const worth = (gradients: number, hessians: number) => (gradients * gradients) / (hessians + ridge);
  const best = { gain: 0, feature: 0, bin: 0 };
  features.forEach((feature, index) => {
    let [leftGradient, leftHessian] = [0, 0];
    for (let bin = 0; bin < BINS - 1; bin++) {
      leftGradient += histogram[(index * BINS + bin) * 2]!;
      leftHessian += histogram[(index * BINS + bin) * 2 + 1]!;
      if (leftHessian < MIN_HESSIAN || hessian - leftHessian < MIN_HESSIAN) continue;
      const gain =
        worth(leftGradient, leftHessian) +
        worth(gradient - leftGradient, hessian - leftHessian) -
        worth(gradient, hessian);
      if (gain > best.gain) Object.assign(best, { gain, feature, bin });
    }
  });
  return { node: { value: -gradient / (hessian + ridge) }, rows, histogram, best };
}

function divide(growth: Growth, { node, rows, histogram, best: { feature, bin } }: Leaf): Leaf[] {
  const { bins, featureCount } = growth.table;
  const goesLeft = (row: number) => bins[row * featureCount + feature]! <= bin;
  const sides = [rows.filter(goesLeft), rows.filter((row) => !goesLeft(row))];
  // Only the smaller side is counted; the other is what remains.
  const smaller = sides[0]!.length <= sides[1]!.length ? 0 : 1;
  const counted = histogramOf(growth, sides[smaller]!);
  const remaining = histogram.map((sum, cell) => sum - counted[cell]!);
  const [left, right] = sides.map((side, index) => leafOf(growth, side, index === smaller ? counted : remaining));
  node.split = { feature, bin, left: left!.node, right: right!.node };
  return [left!, right!];
}

export function growTree(growth: Growth, rows: Uint32Array): TreeNode {
  const root = leafOf(growth, rows, histogramOf(growth, rows));
  const leaves = [root];
  while (leaves.length < growth.leaves) {
    leaves.sort((a, b) => a.best.gain - b.best.gain);
    if (leaves.at(-1)!.best.gain <= 0) break;
    leaves.push(...divide(growth, leaves.pop()!));
  }
  return root.node;
}
