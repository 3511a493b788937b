// Spillback, blocked junctions and diverted traffic make queues of their own around an incident. This says how far
// a queue that is already tracked explains another.
import { distanceM } from '../geo';
import { followRoad, startOf, type RoadGraph } from '../graph';
import type { Track } from './track';

/** Two heads this close in a straight line, at the same time, are one event. */
const SAME_EVENT_M = 350;
const NEAR_M = 750;
export const NEAR_LOG_ODDS = 2;
/** A slowdown that took this long to stand out has crept up, as spillback does. */
const CREEPING_MIN = 15;
/** A queue goes on spreading for this long after its head has recovered. */
const SPREADING_MIN = 8;
const DISTURBING_RATIO = 0.3;
/** A queue that comes back this far along the road from a cleared one's head is the same one. */
const SAME_HEAD_M = 250;

export interface Slowdown {
  segment: number;
  sinceMinute: number;
  minutes: number;
}

/** The log-odds that a slowdown needs beyond the threshold to be an incident of its own; Infinity if it cannot be. */
export function cautionNear(graph: RoadGraph, track: Track, { segment, sinceMinute, minutes }: Slowdown): number {
  const { segments, queueM, looksCleared } = track.queue;
  const place = startOf(graph, segment);
  const awayM = (other: number) => distanceM(place, startOf(graph, other));
  const fromHeadM = awayM(segments[0]!);
  const inWake = track.wake.includes(segment);
  if (looksCleared && sinceMinute > track.recoveredSinceMinute! + SPREADING_MIN) return inWake ? NEAR_LOG_ODDS : 0;
  if (inWake) return Infinity;

  const disturbs = track.speedRatio < DISTURBING_RATIO;
  if (track.closed?.verdict === 'false_alarm' || fromHeadM > queueM + NEAR_M) return 0;
  if (fromHeadM < SAME_EVENT_M) return disturbs ? Infinity : NEAR_LOG_ODDS;
  if (!disturbs || !segments.some((other) => awayM(other) < NEAR_M)) return 0;
  return minutes >= CREEPING_MIN ? Infinity : NEAR_LOG_ODDS;
}

export function isAtHead(graph: RoadGraph, track: Track, segment: number): boolean {
  const head = track.queue.segments[0]!;
  if (!track.wake.includes(segment)) return false;
  return (
    head === segment ||
    (['upstream', 'downstream'] as const).some((way) => followRoad(graph, head, way, SAME_HEAD_M).includes(segment))
  );
}
