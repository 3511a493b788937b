// What goes into adaptive control and corridor coordination, and what comes out.
import type { ApproachLayout, ControllerState, SensorReport, SignalPlan, Timing } from '../plans';

export interface JunctionLayout {
  plan: SignalPlan;
  /** By approach. */
  approaches: ApproachLayout[];
}

/** Further than this, a platoon has spread out too much to be worth announcing. */
export const PLATOON_RANGE_M = 500;

/** A way from a neighbouring junction's stop line to one of this junction's approaches. */
export interface UpstreamLink<Junction> {
  approach: number;
  from: Junction;
  /** The neighbour's signal group that lets traffic onto it. */
  group: number;
  distanceM: number;
}

/** From best to worst. A junction has the sensing of its worst approach. */
export const sensingLevels = ['tracked', 'loops', 'floating_car', 'none'] as const;
export type Sensing = (typeof sensingLevels)[number];

export interface SetAsideSensor {
  approach: number;
  sensor: 'tracked' | 'loops';
  reason: 'silent' | 'stuck' | 'chattering';
}

/** One second of a junction. */
export interface Observation {
  nowMs: number;
  controller: ControllerState;
  /** The reports that came since the last observation, oldest first. */
  reports: SensorReport[];
  /** By approach: floating car speed over free-flow speed, or null where there is no fresh reading. */
  speedRatios?: (number | null)[];
}

export interface JunctionPicture {
  sensing: Sensing;
  setAside: SetAsideSensor[];
  /** Standing vehicles by approach; null where no sensor can tell. */
  queues: (number | null)[];
}

/** How busy an approach has been in the last few minutes. Null means not measured. */
export interface ApproachLoad {
  speedRatio: number | null;
  /** The share of its storage that standing vehicles fill, 0 to 1. */
  occupancy: number | null;
  flowVph: number | null;
}

export interface JunctionLoad {
  approaches: ApproachLoad[];
  /** By phase, the share of the cycle that its busiest lane needs as green; null without counts on every approach. */
  flowRatios: number[] | null;
}

/** A control request without its expiry. Null leaves the controller on its fixed plan. */
export type Decision = { kind: 'phase'; phase: number } | { kind: 'timing'; timing: Timing } | null;

export interface CorridorJunction {
  plan: SignalPlan;
  load: JunctionLoad;
  /** The approach on which corridor traffic arrives, in each direction; null where none does. */
  forwardApproach: number | null;
  backwardApproach: number | null;
  /** The road from the junction before; ignored for the first. */
  distanceM: number;
  freeFlowKmh: number;
  /** Measured speed of moving traffic on that road, in each direction. */
  forwardSpeedKmh: number | null;
  backwardSpeedKmh: number | null;
  /** By approach, as for adaptive control. */
  weights?: number[];
}

export interface CorridorTiming {
  cycleSec: number;
  favoured: 'forward' | 'backward';
  /** By junction. Null where its plan cannot run the common cycle. */
  timings: (Timing | null)[];
  /** The junctions that hold traffic back from a bottleneck further on. */
  metered: number[];
}
