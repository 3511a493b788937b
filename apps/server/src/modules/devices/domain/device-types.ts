// What the modules above see of field devices.
import type {
  ControllerCapabilities,
  DeviceInput,
  DeviceKind,
  DeviceProtocol,
  LinkState,
} from '@traffic/contract/devices';
import type { DeviceFault, FieldLamps, Order, RefusalReason } from '@traffic/contract/field';
import type { SensorReport } from '@traffic/core/plans';

export interface DeviceRecord {
  id: string;
  kind: DeviceKind;
  name: string;
  protocol: DeviceProtocol;
  settings: DeviceInput['settings'];
  junctionId: string | null;
  approach: number | null;
  /** A sign stands at the start of this segment. */
  segment: number | null;
}

export type Answer = { accepted: true } | { accepted: false; reason: RefusalReason; detail?: string };

export interface DeviceHealth {
  link: LinkState;
  lastSeenMs: number | null;
  faults: DeviceFault[];
  localControl: boolean;
  /** Online, with no major fault and nobody at the cabinet. */
  usable: boolean;
  /** It has accepted what the centre wants of it now. */
  inSync: boolean;
  /** A strategy has let go of it, and it has not confirmed that yet. Survives a restart. */
  revertPending: boolean;
}

export interface SignView extends DeviceRecord, DeviceHealth {
  kind: 'speed_sign' | 'message_sign';
  segment: number;
  /** What the winning claim asks for; both null when it is blank. */
  limitKmh: number | null;
  text: string | null;
}

/** Who holds a claim on a sign or junction: an applied strategy. Of two, the higher severity wins, then the newer. */
export interface ClaimOwner {
  id: string;
  incidentId: string;
  severity: number;
}

export type SignClaim = { deviceId: string; limitKmh: number } | { deviceId: string; text: string };

export interface ClaimProgress {
  deviceId: string;
  /** The device's latest answer to a command sent since the claim was placed, or since the server started. */
  answer: Answer | null;
  /** Something that ranks higher is in force there. The device still answers, for that. */
  overridden: boolean;
  online: boolean;
}

export type ControlOrder = Extract<Order, { type: 'control' }>;
export type PlanOrder = Extract<Order, { type: 'plan' }>;

/** A junction's controller, as the signals module commands it. No call waits on the database or the device. */
export interface Controller {
  id: string;
  name: string;
  capabilities: ControllerCapabilities;
  health(): DeviceHealth;
  /** Null while the junction has no confirmed plan. */
  wantPlan(order: PlanOrder | null): void;
  /** Renewed until `untilMs`, or until something else is wanted. `afresh` asks again for the order in force. */
  want(order: ControlOrder, options?: { untilMs?: number; afresh?: boolean }): void;
  /** The answer to what is wanted now; undefined while there is none. */
  answer(): Answer | undefined;
  /** Take a mark before asking; `answerSince` then ignores answers to anything older. */
  mark(): number;
  answerSince(mark: number): Answer | null;
}

export interface DeviceEvents {
  /** Its link, faults, local control or pending revert changed. */
  health: [deviceId: string];
  /** `progressOf` this owner has changed. */
  progress: [ownerId: string];
  answer: [device: DeviceRecord];
  /** A junction's controller was added, changed or removed. */
  controller: [junctionId: string];
  /** A controller is about to be deleted, moved or mapped anew. A listener may throw a refusal. */
  detaching: [junctionId: string];
  lamps: [junctionId: string, lamps: FieldLamps];
  sensors: [junctionId: string, reports: SensorReport[]];
}
