// How far a queue reaches back from its head, and how bad it is.
import { followRoad, roadClasses } from '../graph';
import type { Scene } from './scene';
import { walkWithoutUTurns } from './surroundings';

const MAX_REACH_M = 4000;
const MAX_SEGMENTS = 400;
const WINDOW_MIN = 5;
const QUEUED_RATIO = 0.55;
/** Probes are sparse, so a queue continues over this much road on which none was slow. */
const BRIDGE_M = 130;
/** Slow traffic this far behind a queue, or ahead of its head, is still put down to it. */
const WAKE_BEHIND_M = 420;
const WAKE_AHEAD_M = 300;
/** The traffic that a standstill releases all at once queues again at the signals this far along the road. */
const SURGE_M = 700;
const STANDING_RATIO = 0.3;

export interface Extent {
  /** The head first. */
  segments: number[];
  queueM: number;
  /** The queue and the road around it that it may disturb. */
  wake: number[];
  /** At the head, over the last three minutes. Undefined if no probe came. */
  speedRatio: number | undefined;
}

/** Walks upstream for as long as slow segments keep coming, at most `bridgeM` apart. */
function slowTrail(scene: Scene, head: number, bridgeM: number) {
  const sinceSlowM = new Map([[head, 0]]);
  const steps = walkWithoutUTurns(scene.graph, head, 'upstream', MAX_REACH_M, (segment, via) => {
    const gapM = sinceSlowM.get(via)!;
    if (gapM >= bridgeM) return false;
    const slow = (scene.speedRatio([segment], WINDOW_MIN) ?? 1) < QUEUED_RATIO;
    sinceSlowM.set(
      segment,
      Math.min(sinceSlowM.get(segment) ?? Infinity, slow ? 0 : gapM + scene.graph.lengthM[segment]!),
    );
    return true;
  });
  return steps.map((step) => ({ ...step, slow: sinceSlowM.get(step.segment) === 0 }));
}

export function extentOf(scene: Scene, head: number): Extent {
  const { graph } = scene;
  const trail = slowTrail(scene, head, BRIDGE_M).slice(0, MAX_SEGMENTS);
  const leadsToSlow = new Set<number>();
  for (const { segment, via, slow } of trail.toReversed()) {
    if (slow || leadsToSlow.has(segment)) leadsToSlow.add(segment).add(via);
  }
  const queue = trail.filter(({ segment }) => leadsToSlow.has(segment));
  const reachM = Math.max(0, ...queue.map(({ segment, gapM }) => gapM + graph.lengthM[segment]!));
  const segments = [head, ...queue.map(({ segment }) => segment)];
  const around = [
    ...segments.flatMap((segment) =>
      walkWithoutUTurns(graph, segment, 'upstream', WAKE_BEHIND_M, (next) => !leadsToSlow.has(next)),
    ),
    ...walkWithoutUTurns(graph, head, 'downstream', WAKE_AHEAD_M),
  ];
  const speedRatio = scene.speedRatio([head, ...followRoad(graph, head, 'upstream', 60)], 3);
  const surge = (speedRatio ?? 1) < STANDING_RATIO ? followRoad(graph, head, 'downstream', SURGE_M) : [];
  return {
    segments,
    queueM: Math.round(graph.lengthM[head]! + reachM),
    wake: [...new Set([...segments, ...surge, ...around.map(({ segment }) => segment)])],
    speedRatio,
  };
}

/** One step up each for standing traffic, for a queue of 250 m, and for one of 700 m or a standing main road. */
export function severityOf({ graph }: Scene, { segments: [head], queueM, speedRatio = 1 }: Extent): number {
  const standing = speedRatio < STANDING_RATIO;
  const mainRoad = graph.roadClass[head!]! <= roadClasses.indexOf('trunk') || graph.lanes[head!]! >= 3;
  return 1 + Number(standing) + Number(queueM >= 250) + Number(queueM >= 700 || (standing && mainRoad));
}
