// What the modules above see of a junction's signals.
import type { ControlObstacle, JunctionMode } from '@traffic/contract/junctions';
import type { ControllerState, SignalPlan, Timing } from '@traffic/core/plans';

export interface JunctionView {
  id: string;
  mode: JunctionMode;
  /** Why the centre cannot command it now; null when it can. */
  obstacle: ControlObstacle | null;
  controllerId: string | null;
  plan: SignalPlan;
  /** The greens and offset that it runs when no strategy claims it: its corridor's, or else its own. */
  timing: Timing;
  /** Whether its controller takes the timings that strategies and corridors send. */
  takesTiming: boolean;
  /** Decided each second from live sensors, so a strategy steers it by weights and not by `timing`. */
  sensed: boolean;
  /** As last reported; null when the controller is not reporting. */
  lamps: ControllerState | null;
  /** Standing vehicles by approach; null where no sensor can tell. */
  queues: (number | null)[];
}

export interface StrategyClaim {
  junctionId: string;
  timing: Timing;
  /** By approach: 1 is neutral, less holds traffic back, more favours it. */
  approachWeights: number[];
}

export interface PriorityClaim {
  junctionId: string;
  approach: number;
  expiresAtMs: number;
}

/** `withdrawn`: it was released, replaced or expired before the controller answered. */
export type PriorityAnswer = 'granted' | 'no_contact' | 'fault' | 'local_control' | 'unsupported' | 'withdrawn';

export interface SignalEvents {
  /** `progressOf` this owner has changed. */
  progress: [ownerId: string];
  lamps: [junctionId: string, lamps: ControllerState];
  /** Its mode or its obstacle changed. */
  mode: [junctionId: string];
  /** Its plan or its approaches changed. */
  plan: [junctionId: string];
}
