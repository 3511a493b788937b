// What a signal controller and the sensors around it report, once a second.
import type { ControlRequest, Lamp } from './signal-plan';

export interface ControllerState {
  /** By group. A crossing shows yellow during its pedestrian clearance. */
  lamps: Lamp[];
  /** The phase that is green, or that the running clearance leads to. Null in a priority green and in a fault. */
  phase: number | null;
  stage: 'green' | 'clearance';
  /** Whole seconds since this green or clearance began. */
  stageSec: number;
  /** The kind of request in force; `own_plan` when there is none. */
  following: ControlRequest['kind'] | 'own_plan';
  /** The approach whose priority green is showing, or that the running clearance leads to. */
  priorityApproach: number | null;
  /** Why it takes no requests: its conflict monitor tripped, its hardware failed, or someone runs it from the cabinet. */
  fault: 'conflict' | 'hardware' | 'local_control' | null;
}

/** One vehicle that a camera or radar follows, up to 200 m from the stop line. */
export interface TrackedVehicle {
  /** Stays the same while the sensor follows it. */
  id: number;
  /** An index into the approach's lanes. */
  lane: number;
  distanceM: number;
  speedKmh: number;
}

/** A tracked vehicle that has crossed the stop line, and the signal group of the turn that it took. */
export interface Departure {
  id: number;
  group: number;
}

/** One loop's last second. A loop is known by its lane and distance. */
export interface LoopReading {
  lane: number;
  /** From the stop line: 0 for a stop-line loop. */
  distanceM: number;
  /** Vehicles that came onto it. */
  count: number;
  /** The share of the second for which it was covered, 0 to 1. */
  occupancy: number;
}

/** A field that is absent means no such sensor, or no word from it; an empty `vehicles` means an empty road. */
export interface SensorReport {
  approach: number;
  vehicles?: TrackedVehicle[];
  departures?: Departure[];
  /** For a sensor that sees the junction itself: the group of each vehicle that is held up inside it. */
  inside?: number[];
  loops?: LoopReading[];
  /** How old the picture already was when it was sent. */
  ageSec?: number;
}

export interface LaneLayout {
  /** The signal groups that can be reached from this lane at the stop line. Empty for a lane that ends before it. */
  groups: number[];
  /** For a lane that ends before the stop line: the lanes that it runs into. */
  leadsTo?: number[];
}

/** What control needs to know of an approach besides the plan. */
export interface ApproachLayout {
  speedLimitKmh: number;
  lanes: LaneLayout[];
}
