// The unbroken road that a segment is part of.
import { continuationOf, reverseOf, roadNameOf, type RoadGraph, type WalkDirection } from '../graph';
import { isCrossing } from './junction-nodes';

export interface WholeRoad {
  /** In the segment's own direction, in driving order. */
  chain: number[];
  /** The chain, and the other direction where it is two-way. */
  segments: number[];
}

/** A named road runs on for as long as it keeps its name; an unnamed one ends at the next crossing. */
export function wholeRoadOf(graph: RoadGraph, start: number): WholeRoad {
  const name = roadNameOf(graph, start);
  const seen = new Set([start]);
  const follow = (direction: WalkDirection, farNode: Uint32Array) => {
    const found: number[] = [];
    for (let segment = start; name !== '' || !isCrossing(graph, farNode[segment]!);) {
      const next = continuationOf(graph, segment, direction);
      if (next === undefined || seen.has(next) || roadNameOf(graph, next) !== name) break;
      seen.add(next);
      found.push((segment = next));
    }
    return found;
  };
  const chain = [...follow('upstream', graph.fromNode).reverse(), start, ...follow('downstream', graph.toNode)];
  const otherSide = chain.flatMap((segment) => reverseOf(graph, segment) ?? []);
  return {
    chain,
    segments: [...new Set([...chain, ...otherSide.filter((segment) => roadNameOf(graph, segment) === name)])],
  };
}
