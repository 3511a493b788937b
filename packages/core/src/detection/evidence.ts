// What an operator is shown of a queue: the readings along its road, minute by minute, and one sentence.
import { followRoad, lengthOfM } from '../graph';
import type { Phrase } from '../text';
import type { Site } from './features';
import { reasonFor } from './messages';
import type { Scene } from './scene';

const BEHIND_M = 500;
const AHEAD_M = 200;
/** The speed line pools the road this far back from the head's downstream end. */
const POOLED_M = 150;
const BEFORE_MIN = 25;
const AFTER_MIN = 35;
const CLEAR_SHORTFALL = 1.5;

export interface QueueEvidence {
  fromMinute: number;
  toMinute: number;
  /** In the direction of travel. Metres count from the head's downstream end. */
  cells: { segment: number; fromM: number; toM: number; freeFlowKmh: number }[];
  /** Oldest first; a minute in which the feed was silent is left out. */
  minutes: { minute: number; speedKmh: number | null; usualKmh: number; cellSpeedsKmh: (number | null)[] }[];
}

export function beginEvidence({ graph, minute }: Scene, head: number): QueueEvidence {
  const behind = [...followRoad(graph, head, 'upstream', BEHIND_M).reverse(), head];
  let atM = -lengthOfM(graph, behind);
  const cells = [...behind, ...followRoad(graph, head, 'downstream', AHEAD_M)].map((segment) => ({
    segment,
    fromM: Math.round(atM),
    toM: Math.round((atM += graph.lengthM[segment]!)),
    freeFlowKmh: Math.round(graph.freeFlowKmh[segment]!),
  }));
  return { fromMinute: minute - BEFORE_MIN, toMinute: minute + AFTER_MIN, cells, minutes: [] };
}

/** Adds the minutes that are new, and reads the newest again, since more of it may have come. */
export function extendEvidence(evidence: QueueEvidence, scene: Scene): void {
  const pooled = evidence.cells.filter(({ toM }) => toM <= 0 && toM > -POOLED_M).map(({ segment }) => segment);
  const mean = (values: number[]) => Math.round(values.reduce((sum, value) => sum + value) / values.length);
  const usualKmh = mean(pooled.map((segment) => scene.usual.speedKmh(segment)));
  const known = new Map(evidence.minutes.map((row) => [row.minute, row]));
  for (const { minute, probes, speedKmh } of scene.frames) {
    const wanted = minute >= evidence.fromMinute && minute <= evidence.toMinute;
    if (!wanted || (known.has(minute) && minute !== scene.minute)) continue;
    const speedsKmh = pooled.filter((segment) => probes[segment]).map((segment) => speedKmh[segment]!);
    known.set(minute, {
      minute,
      speedKmh: speedsKmh.length > 0 ? mean(speedsKmh) : null,
      usualKmh,
      cellSpeedsKmh: evidence.cells.map(({ segment }) => (probes[segment] ? speedKmh[segment]! : null)),
    });
  }
  evidence.minutes = [...known.values()].sort((a, b) => a.minute - b.minute);
}

export function explain({ scene, segment, place, bands, slowdownMin: minutes }: Site): Phrase {
  const onward = place.bands.ahead.length > 0 ? bands.ahead : bands.beyond;
  const [seen, expected] = [Math.round(onward.probes(minutes)), Math.round(onward.expectedProbes(minutes))];
  return reasonFor({
    speedKmh: Math.round(bands.here.speedKmh(minutes)),
    usualKmh: Math.round(scene.usual.speedKmh(segment)),
    minutes,
    ...(onward.shortfall(minutes) >= CLEAR_SHORTFALL &&
      expected > Math.max(1, seen) && { probesBeyond: { seen, expected } }),
  });
}
