// Gradient boosting with the logistic loss.
import { LEAF, probabilityOf, type BoostedTrees, type Tree } from '@traffic/core/detection';
import type { Random } from '@traffic/core/random';
import type { BinnedTable } from './binned-table';
import { growTree, type TreeNode } from './grow-tree';

export interface BoostingSettings {
  trees: number;
  leaves: number;
  learningRate: number;
  /** The share of the features that each tree may use. */
  featureShare: number;
  ridge: number;
}

/** A row whose gradient is under this is drawn with a chance in proportion, and weighted up to match. */
const SURE_DRAW_GRADIENT = 0.5;
const MIN_DRAW_CHANCE = 0.02;
const MAX_LEAF_STEP = 3;

const round = (value: number) => Number(value.toFixed(4));

/** Turns each leaf's value into the step that the tree takes there. */
function shrink(node: TreeNode, learningRate: number): void {
  node.value = round(learningRate * Math.max(-MAX_LEAF_STEP, Math.min(MAX_LEAF_STEP, node.value)));
  for (const child of node.split ? [node.split.left, node.split.right] : []) shrink(child, learningRate);
}

function flatten(node: TreeNode, { edges }: BinnedTable): Tree {
  const tree: Tree = [];
  const write = (each: TreeNode) => {
    if (!each.split) return void tree.push(LEAF, each.value);
    const { feature, bin, left, right } = each.split;
    const pointer = tree.push(feature, edges[feature]![bin]!, 0) - 1;
    write(left);
    tree[pointer] = tree.length;
    write(right);
  };
  write(node);
  return tree;
}

function leafFor(root: TreeNode, { bins, featureCount }: BinnedTable, row: number): TreeNode {
  let node = root;
  while (node.split)
    node = bins[row * featureCount + node.split.feature]! <= node.split.bin ? node.split.left : node.split.right;
  return node;
}

export function boost(
  table: BinnedTable,
  labels: boolean[],
  weights: number[],
  settings: BoostingSettings,
  random: Random,
): BoostedTrees {
  const weightOf = (label: boolean) =>
    weights.reduce((sum, weight, row) => sum + (labels[row] === label ? weight : 0), 1);
  const model: BoostedTrees = { bias: round(Math.log(weightOf(true) / weightOf(false))), trees: [] };
  const logOdds = new Float64Array(table.rowCount).fill(model.bias);
  const [gradients, hessians] = [new Float32Array(table.rowCount), new Float32Array(table.rowCount)];
  const allFeatures = Array.from({ length: table.featureCount }, (_, feature) => feature);

  while (model.trees.length < settings.trees) {
    const rows: number[] = [];
    for (let row = 0; row < table.rowCount; row++) {
      const probability = probabilityOf(logOdds[row]!);
      const gradient = weights[row]! * (probability - Number(labels[row]));
      const drawChance = Math.min(1, Math.max(MIN_DRAW_CHANCE, Math.abs(gradient) / SURE_DRAW_GRADIENT));
      if (drawChance < 1 && !random.chance(drawChance)) continue;
      gradients[row] = gradient / drawChance;
      hessians[row] = (weights[row]! * probability * (1 - probability)) / drawChance;
      rows.push(row);
    }
    const features = allFeatures.filter(() => random.chance(settings.featureShare));
    const root = growTree({ table, gradients, hessians, ...settings, features }, new Uint32Array(rows));
    shrink(root, settings.learningRate);
    model.trees.push(flatten(root, table));
    for (let row = 0; row < table.rowCount; row++) logOdds[row]! += leafFor(root, table, row).value;
  }
  return model;
}
