// How drivers find their way: for one destination, the segment to take after each other segment.
import { roadClasses, segmentsAfter, segmentsBefore, type RoadGraph } from '@traffic/core/graph';
import TinyQueue from 'tinyqueue';

export const NOWHERE = -1;

/** By segment, the next one toward a destination; NOWHERE at the destination and where it cannot be reached. */
export type Way = Int32Array;

const SIGNAL_DELAY_SEC = 12;
const TURN_DELAY_SEC = 6;

export const isMainRoad = (graph: RoadGraph, segment: number): boolean =>
  graph.roadClass[segment]! <= roadClasses.indexOf('tertiary');

export class Router {
  readonly after: number[][];
  readonly before: number[][];
  private readonly costSec: Float32Array;

  constructor(private readonly graph: RoadGraph) {
    this.after = Array.from(graph.lengthM, (_, segment) => segmentsAfter(graph, segment));
    this.before = Array.from(graph.lengthM, (_, segment) => segmentsBefore(graph, segment));
    this.costSec = graph.lengthM.map((lengthM, segment) => {
      const reluctance = isMainRoad(graph, segment) ? 1 : 1.6;
      const signalSec = graph.signalled[graph.toNode[segment]!] ? SIGNAL_DELAY_SEC : 0;
      return (reluctance * 3.6 * lengthM) / graph.freeFlowKmh[segment]! + signalSec;
    });
  }

  wayTo(destination: number, extraCostSec: (segment: number) => number = () => 0): Way {
    const { segmentCount, nameIndex } = this.graph;
    const way = new Int32Array(segmentCount).fill(NOWHERE);
    const bestSec = new Float64Array(segmentCount).fill(Infinity);
    const open = new TinyQueue([{ segment: destination, sec: 0 }], (a, b) => a.sec - b.sec);
    bestSec[destination] = 0;
    for (let reached = open.pop(); reached; reached = open.pop()) {
      const { segment, sec } = reached;
      if (sec > bestSec[segment]!) continue;
      const throughSec = sec + this.costSec[segment]! + extraCostSec(segment);
      for (const earlier of this.before[segment]!) {
        const totalSec = throughSec + (nameIndex[earlier] === nameIndex[segment] ? 0 : TURN_DELAY_SEC);
        if (totalSec >= bestSec[earlier]!) continue;
        bestSec[earlier] = totalSec;
        way[earlier] = segment;
        open.push({ segment: earlier, sec: totalSec });
      }
    }
    return way;
  }
}

export function pathAlong(way: Way, origin: number): number[] {
  const path: number[] = [];
  for (let segment = origin; segment !== NOWHERE; segment = way[segment]!) path.push(segment);
  return path;
}
