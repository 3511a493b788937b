// The MQTT protocol of signal controllers, signs and approach sensors. See docs/device-protocol.md.
import type { ControllerState, SensorReport } from '@traffic/core/plans';
import { z } from 'zod';
import { instantSchema, textSchema } from './common';
import {
  approachIndexSchema,
  groupIndexSchema,
  laneIndexSchema,
  lampSchema,
  MAX_APPROACHES,
  MAX_GROUPS,
  phaseIndexSchema,
  signalPlanSchema,
  timingSchema,
} from './plans';

/** A device sends `status` at least this often. */
export const HEARTBEAT_SEC = 10;
/** A device that has been silent for this long has lost contact. */
export const CONTACT_LOST_SEC = 30;
/** A device forgets the highest epoch that it has seen after this long without a command that carries it. */
export const EPOCH_MEMORY_SEC = 600;
const MAX_SIGN_TEXT = 200;

export const topicPrefixOf = (tenantId: string, deviceId: string): string => `traffic/${tenantId}/${deviceId}`;

/** Without one, the controller runs its stored plan. */
export const requestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('timing'), timing: timingSchema }),
  z.object({ kind: z.literal('phase'), phase: phaseIndexSchema }),
  z.object({ kind: z.literal('hold'), phase: phaseIndexSchema }),
  z.object({ kind: z.literal('priority'), approach: approachIndexSchema }),
]);
export type SignalRequest = z.infer<typeof requestSchema>;

/** What a device is told to do. Each order but `plan` replaces the one before, and lapses when its command expires. */
export const orderSchema = z.discriminatedUnion('type', [
  // Controllers keep this plan for good, and fall back to it.
  z.object({ type: z.literal('plan'), planVersion: textSchema(60), plan: signalPlanSchema }),
  // Its indices refer to that version of the plan. Null releases the controller, whichever plan it holds.
  z.object({ type: z.literal('control'), planVersion: textSchema(60).nullable(), request: requestSchema.nullable() }),
  // Null blanks the sign.
  z.object({ type: z.literal('limit'), limitKmh: z.int().min(30).max(110).multipleOf(10).nullable() }),
  z.object({ type: z.literal('message'), text: textSchema(MAX_SIGN_TEXT).min(1).nullable() }),
]);
export type Order = z.infer<typeof orderSchema>;

/** On `down/command`. */
export const commandSchema = z.object({
  id: z.uuid(),
  /** Rises whenever another server process takes over. A device refuses a lower one than it has seen. */
  epoch: z.int().nonnegative(),
  issuedAt: instantSchema,
  expiresAt: instantSchema,
  order: orderSchema,
});
export type FieldCommand = z.infer<typeof commandSchema>;

export const refusalReasons = [
  'expired',
  'stale_epoch',
  'unknown_plan',
  'unsafe',
  'unsupported',
  'local_control',
  'fault',
] as const;
export type RefusalReason = (typeof refusalReasons)[number];

/** On `up/ack`, once for each command. Accepted means that the order is now in force, not merely understood. */
export const ackSchema = z.discriminatedUnion('accepted', [
  z.object({ commandId: z.uuid(), accepted: z.literal(true) }),
  z.object({
    commandId: z.uuid(),
    accepted: z.literal(false),
    reason: z.enum(refusalReasons),
    detail: textSchema(200).optional(),
  }),
]);
export type FieldAck = z.infer<typeof ackSchema>;

export const faultSchema = z.object({
  code: textSchema(60).min(1),
  /** A major fault takes the device out of the centre's control: flashing amber, dark, a dead display. */
  major: z.boolean(),
  detail: textSchema(200).optional(),
});
export type DeviceFault = z.infer<typeof faultSchema>;

/** On `up/status`: on connecting, on any change of plan, fault or local control, and as the heartbeat. */
export const statusSchema = z.object({
  /** The command whose order is in force; null when it has lapsed, or there is none. A `plan` order does not count. */
  commandId: z.uuid().nullable().default(null),
  /** Of the plan that a controller has stored. */
  planVersion: textSchema(60).nullable().default(null),
  /** Someone at the cabinet has taken over. */
  localControl: z.boolean().default(false),
  faults: z.array(faultSchema).max(20).default([]),
});
export type FieldStatus = z.infer<typeof statusSchema>;

/** On `up/lamps`: on connecting, whenever anything but `stageSec` changes, and with each heartbeat. */
export const lampsSchema = z.object({
  lamps: z.array(lampSchema).max(MAX_GROUPS),
  phase: phaseIndexSchema.nullable(),
  stage: z.enum(['green', 'clearance']),
  stageSec: z.int().nonnegative(),
  following: z.enum(['own_plan', 'timing', 'phase', 'hold', 'priority']),
  priorityApproach: approachIndexSchema.nullable(),
}) satisfies z.ZodType<Omit<ControllerState, 'fault'>>;
export type FieldLamps = z.infer<typeof lampsSchema>;

const distanceSchema = z.number().min(-50).max(1000);
const vehicleSchema = z.object({
  id: z.int(),
  lane: laneIndexSchema,
  distanceM: distanceSchema,
  speedKmh: z.number().min(0).max(300),
});
const loopSchema = z.object({
  lane: laneIndexSchema,
  distanceM: distanceSchema,
  count: z.int().min(0).max(1000),
  occupancy: z.number().min(0).max(1),
});
const sensorReportSchema = z.object({
  approach: approachIndexSchema,
  vehicles: z.array(vehicleSchema).max(300).optional(),
  departures: z
    .array(z.object({ id: z.int(), group: groupIndexSchema }))
    .max(100)
    .optional(),
  inside: z.array(groupIndexSchema).max(100).optional(),
  loops: z.array(loopSchema).max(64).optional(),
  ageSec: z.number().min(0).max(10).optional(),
}) satisfies z.ZodType<SensorReport>;

/** On `up/sensors`, once a second, from an approach sensor or from a controller that has detectors wired to it. */
const sensorsSchema = z.object({ reports: z.array(sensorReportSchema).max(MAX_APPROACHES) });

/** What a device publishes, by the last level of the topic. `offline` is its MQTT last will. */
export const upMessages = {
  ack: ackSchema,
  status: statusSchema,
  lamps: lampsSchema,
  sensors: sensorsSchema,
  offline: z.object({}),
} as const;
