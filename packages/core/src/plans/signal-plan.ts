// The words that the centre and a signal controller share. Groups, phases and approaches are referred to by index.

export interface SignalGroup {
  name: string;
  kind: 'vehicle' | 'pedestrian';
  /** The junction approach that it controls; null for a crossing. */
  approach: number | null;
}

export interface Phase {
  name: string;
  /** Its green under the fixed plan. */
  greenSec: number;
  minGreenSec: number;
  maxGreenSec: number;
  yellowSec: number;
  allRedSec: number;
  pedestrianClearanceSec: number;
  protectedGroups: number[];
  /** Green, but giving way to the protected groups. */
  permissiveGroups: number[];
}

export interface SignalPlan {
  groups: SignalGroup[];
  /** Pairs of groups that may never both have a protected green. */
  conflicts: [number, number][];
  phases: Phase[];
  /** The first phase turns green this long after each whole cycle, counted from the Unix epoch. */
  offsetSec: number;
}

/** Greens by phase and an offset, run in the plan's order with the plan's own clearances. */
export interface Timing {
  greensSec: number[];
  offsetSec: number;
  /** In a corridor's timing, for adaptive control: the green wave's phase, and by approach the weights that meter it. */
  wave?: { phase: number; weights: number[] };
}

export type Lamp = 'protected' | 'permissive' | 'yellow' | 'red';

/** What the centre may ask. The controller decides when that is safe, and returns to its own plan on expiry. */
export type ControlRequest = { expiresAtMs: number } & (
  | { kind: 'timing'; timing: Timing }
  /** Adaptive control. The controller still ends a green at its maximum and serves whoever has waited too long. */
  | { kind: 'phase'; phase: number }
  /** An operator's hold: no maximum green. */
  | { kind: 'hold'; phase: number }
  /** Emergency priority: a protected green for one whole approach. */
  | { kind: 'priority'; approach: number }
);
