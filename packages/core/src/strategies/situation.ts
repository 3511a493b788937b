// What a proposal is made from, and what it is.
import type { Approach, LonLat, RoadGraph } from '../graph';
import type { IncidentType } from '../incidents';
import type { SignalPlan, Timing } from '../plans';
import type { Language, Phrase } from '../text';

export interface StrategyDevice {
  deviceId: string;
  name: string;
  location: LonLat;
  /** It can take an order now. */
  usable: boolean;
}

/** A sign stands at the start of its segment. */
export interface StrategySign extends StrategyDevice {
  kind: 'speed_sign' | 'message_sign';
  segment: number;
  /** What it shows now. */
  limitKmh: number | null;
  text: string | null;
}

export interface StrategyJunction extends StrategyDevice {
  junctionId: string;
  approaches: Approach[];
  plan: SignalPlan;
  /** What it runs without a strategy. */
  timing: Timing;
  /** Decided each second from sensors, so it is steered by weights and not by a timing. */
  sensed: boolean;
  /** Standing vehicles by approach; null where no sensor can tell. */
  queues: (number | null)[];
}

export interface StopLine {
  junction: StrategyJunction;
  approach: number;
}

export interface StrategyCorridor {
  name: string;
  /** In the direction of the incident's traffic. */
  segments: number[];
  /** A common cycle and offsets by junction id, given approach weights by junction id. */
  timingsFor(weights: Map<string, number[]>): Map<string, Timing>;
}

/** Look-ups, not lists, so that the work depends on the incident's surroundings and not on the size of the city. */
export interface Situation {
  graph: RoadGraph;
  incident: { type: IncidentType; severity: number; ageMin: number; /** Head first. */ segments: number[] };
  /** Pooled over the last few minutes; null where nothing fresh is known. */
  speedKmh(segment: number): number | null;
  /** The segments of other incidents and of works. */
  obstructed: ReadonlySet<number>;
  signsOn(segment: number): StrategySign[];
  /** The stop line at the end of a segment, if the centre controls that junction. */
  stopLineOf(segment: number): StopLine | undefined;
  corridor: StrategyCorridor | null;
  signLanguage: Language;
}

export interface StrategySettings {
  limitKmh?: number;
  signText?: string;
  greenShiftSec?: number;
}

export interface SignalOrder {
  kind: 'signal';
  device: StrategyJunction;
  /** The approach that the order is about. */
  approach: number;
  timing: Timing;
  approachWeights: number[];
}

export type StrategyOrder =
  | {
      kind: 'limit';
      device: StrategySign;
      limitKmh: number;
      /** Up to the next sign or the incident. */ segments: number[];
    }
  | { kind: 'text'; device: StrategySign; text: string }
  | SignalOrder;

export interface ExpectedEffect {
  verdict: 'helps' | 'neutral' | 'harms';
  /** Negative when it adds delay. */
  delaySavedVehMin: number;
  summary: Phrase;
}

export interface Detour {
  /** The sign that announces it. */
  deviceId: string;
  /** The last segment before the turn-off. */
  turnOff: number;
  /** From the turn-off to the first segment back on the main road. */
  segments: number[];
}

export interface StrategyPlan {
  sentence: Phrase;
  /** The settings as they came out, within the rules. */
  settings: StrategySettings;
  orders: StrategyOrder[];
  effect: ExpectedEffect;
  detours?: Detour[];
  limitRangeKmh?: { min: number; max: number };
  /** Devices that it would have used, had they been usable. */
  leftOut?: StrategyOrder[];
}

export type Unavailable = { unavailable: Phrase };
export type StrategyOutcome = StrategyPlan | Unavailable;
export type Planner = (situation: Situation, settings: StrategySettings) => StrategyOutcome;

export const isPlan = (outcome: StrategyOutcome): outcome is StrategyPlan => !('unavailable' in outcome);

/** By the segment that ends at each. */
export function stopLinesOf<Junction extends { approaches: Approach[] }>(junctions: readonly Junction[]) {
  const stopLines = new Map<number, { junction: Junction; approach: number }>();
  for (const junction of junctions) {
    junction.approaches.forEach(({ segments: [stopLine] }, approach) => {
      if (stopLine !== undefined) stopLines.set(stopLine, { junction, approach });
    });
  }
  return stopLines;
}

/** The look-ups of a situation, from lists of devices. */
export function deviceLookups(
  signs: StrategySign[],
  junctions: StrategyJunction[],
): Pick<Situation, 'signsOn' | 'stopLineOf'> {
  const signsBySegment = new Map<number, StrategySign[]>();
  for (const sign of signs) signsBySegment.set(sign.segment, [...(signsBySegment.get(sign.segment) ?? []), sign]);
  const stopLines = stopLinesOf(junctions);
  return { signsOn: (segment) => signsBySegment.get(segment) ?? [], stopLineOf: (segment) => stopLines.get(segment) };
}
