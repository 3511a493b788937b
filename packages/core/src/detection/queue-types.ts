// What detection reports, and what it is told.
import type { Phrase } from '../text';

export type QueueCause = 'abandoned' | 'accident' | 'roadworks' | 'other';

/** One queue is one incident, from the minute it is raised until an operator closes it. */
export interface TrackedQueue {
  /** Never changes, also across a restart. */
  id: string;
  /** False for a queue that is followed because somebody reported it. */
  raisedByDetection: boolean;
  /** The first is the head, where the obstruction is thought to be; the rest lie upstream. */
  segments: number[];
  queueM: number;
  onsetAtMs: number;
  /** The end of the last minute of readings that was used to raise it. */
  detectedAtMs: number;
  /** 1 to 4; 4 is worst. */
  severity: number;
  type: QueueCause;
  typeConfidence: number;
  /** The model's probability that this is an incident. */
  confidence: number;
  looksCleared: boolean;
  /** Why it was raised, in one sentence. */
  reason: Phrase;
}

export type Verdict = 'confirmed' | 'resolved' | 'false_alarm';

/** Slow traffic that the control room already knows the reason for. */
export type KnownCause =
  | { kind: 'speed_limit'; segments: number[]; limitKmh: number }
  | { kind: 'works'; segments: number[]; fromMs: number; toMs: number };
