// Gradient-boosted decision trees, as the trainer writes them.

/**
 * Nodes in depth-first order. A split is three numbers: the feature, the threshold, and where its right branch
 * starts; values at or under the threshold go on to the next node. A leaf is two: LEAF and its value.
 */
export type Tree = number[];
export const LEAF = -1;

export interface BoostedTrees {
  bias: number;
  trees: Tree[];
}

function leafValueOf(tree: Tree, features: ArrayLike<number>): number {
  let node = 0;
  while (tree[node] !== LEAF) node = features[tree[node]!]! <= tree[node + 1]! ? node + 3 : tree[node + 2]!;
  return tree[node + 1]!;
}

/** Nearly every candidate is plainly nothing, so the sum stops early once it has sunk under `hopeless`. */
export function logOddsOf({ bias, trees }: BoostedTrees, features: ArrayLike<number>, hopeless = -Infinity): number {
  let logOdds = bias;
  for (let index = 0; index < trees.length && logOdds > hopeless; index++)
    logOdds += leafValueOf(trees[index]!, features);
  return logOdds;
}

export const probabilityOf = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));
