// Emergency vehicles, their trackers and the priority that they are given at junctions.
import { z } from 'zod';
import {
  idParams,
  instantSchema,
  lonLatSchema,
  pageOf,
  pageQuery,
  phraseSchema,
  textSchema,
  versionSchema,
} from './common';
import { controlRoom, endpoint, everyRole, supervisorOnly } from './endpoint';
import type { LiveChannel } from './stream';

export const vehicleKinds = ['ambulance', 'fire', 'police', 'other'] as const;
export type VehicleKind = (typeof vehicleKinds)[number];

export const dropReasons = [
  'malformed',
  'no_position',
  'inaccurate',
  'old',
  'future',
  'out_of_order',
  'impossibly_fast',
  'too_frequent',
  'vehicle_inactive',
] as const;
export type DropReason = (typeof dropReasons)[number];

export const priorityOutcomes = ['granted', 'denied', 'timeout'] as const;

/** Why a call ended, whatever its outcome. */
export const priorityCauses = [
  'passed',
  'turned_off',
  'gave_way',
  'tracker_silent',
  'time_limit',
  'waited_too_long',
  'no_contact',
  'fault',
  'local_control',
  'unsupported',
  'vehicle_removed',
  'server_restart',
] as const;
export type PriorityCause = (typeof priorityCauses)[number];

export const vehicleInputSchema = z.object({
  callSign: textSchema(40).min(1),
  kind: z.enum(vehicleKinds),
  trackerId: textSchema(60).min(1).describe('What is printed on the tracker, such as its IMEI'),
  active: z.boolean(),
});
export type VehicleInput = z.infer<typeof vehicleInputSchema>;

export const emergencyVehicleSchema = vehicleInputSchema.extend({
  id: z.uuid(),
  version: versionSchema,
  lastFix: z.object({ at: instantSchema, location: lonLatSchema }).nullable(),
  lastDropped: z.object({ at: instantSchema, reason: z.enum(dropReasons) }).nullable(),
});
export type EmergencyVehicle = z.infer<typeof emergencyVehicleSchema>;

const vehicleWithSecretSchema = z.object({
  vehicle: emergencyVehicleSchema,
  secret: z.string(),
  mqtt: z.object({ url: z.string(), username: z.string(), topic: z.string() }),
});
export type VehicleWithSecret = z.infer<typeof vehicleWithSecretSchema>;

const vehicles = { topic: 'vehicles', access: supervisorOnly } as const;

export const vehicleEndpoints = {
  list: endpoint({
    ...vehicles,
    method: 'GET',
    path: '/vehicles',
    summary: 'List emergency vehicles',
    response: z.array(emergencyVehicleSchema),
  }),
  create: endpoint({
    ...vehicles,
    method: 'POST',
    path: '/vehicles',
    summary: 'Add an emergency vehicle; its tracker’s secret is shown once',
    body: vehicleInputSchema,
    response: vehicleWithSecretSchema,
  }),
  update: endpoint({
    ...vehicles,
    method: 'PUT',
    path: '/vehicles/:id',
    summary: 'Edit, deactivate or reactivate an emergency vehicle',
    params: idParams,
    body: vehicleInputSchema.extend({ version: versionSchema }),
    response: emergencyVehicleSchema,
  }),
  renewSecret: endpoint({
    ...vehicles,
    method: 'POST',
    path: '/vehicles/:id/secret',
    summary: 'Revoke a tracker’s secret and issue a new one',
    params: idParams,
    response: vehicleWithSecretSchema,
  }),
  remove: endpoint({
    ...vehicles,
    method: 'DELETE',
    path: '/vehicles/:id',
    summary: 'Delete an emergency vehicle; its priority events are kept',
    params: idParams,
  }),
};

export const priorityEventSchema = z.object({
  id: z.uuid(),
  sequence: z.number(),
  junctionId: z.uuid(),
  vehicleId: z.uuid(),
  callSign: z.string(),
  vehicleKind: z.enum(vehicleKinds),
  approachLabel: phraseSchema,
  requestedAt: instantSchema,
  greenAt: instantSchema.nullable().describe('From the lamps that the controller reported'),
  releasedAt: instantSchema.nullable(),
  outcome: z.enum(priorityOutcomes).nullable().describe('Null while waiting, or when withdrawn before it was served'),
  cause: z.enum(priorityCauses).nullable().describe('Why it ended'),
});
export type PriorityEvent = z.infer<typeof priorityEventSchema>;

export const movingVehicleSchema = z.object({
  id: z.uuid(),
  callSign: z.string(),
  kind: z.enum(vehicleKinds),
  location: lonLatSchema,
  headingDeg: z.number().nullable(),
  speedKmh: z.number(),
  at: instantSchema,
});
export type MovingVehicle = z.infer<typeof movingVehicleSchema>;

export const priorityCallSchema = z.object({
  eventId: z.uuid(),
  vehicleId: z.uuid(),
  callSign: z.string(),
  junctionId: z.uuid(),
  junctionName: z.string(),
  approach: z.int(),
  distanceM: z.number(),
  arrivalSec: z.number(),
  state: z
    .enum(['queued', 'requested', 'granted', 'green'])
    .describe('Behind another vehicle; sent to the controller; confirmed by it; its lamps are green'),
});
export type PriorityCall = z.infer<typeof priorityCallSchema>;

export const priorityNowSchema = z.object({
  vehicles: z.array(movingVehicleSchema).describe('Those heard from in the last minute'),
  calls: z.array(priorityCallSchema).describe('Oldest first'),
});
export type PriorityNow = z.infer<typeof priorityNowSchema>;

/** The same as `priorityEndpoints.now`, sent as it changes. */
export const priorityChannel: LiveChannel<PriorityNow> = {
  name: 'priority',
  access: controlRoom,
  schema: priorityNowSchema,
};

export const priorityEndpoints = {
  now: endpoint({
    topic: 'priority-now',
    access: controlRoom,
    method: 'GET',
    path: '/priority/now',
    summary: 'Emergency vehicles on the road, and the calls in force',
    response: priorityNowSchema,
  }),
  events: endpoint({
    topic: 'priority-events',
    access: everyRole,
    method: 'GET',
    path: '/priority/events',
    summary: 'List priority events, newest first',
    query: pageQuery.extend({ junctionId: z.uuid().optional(), vehicleId: z.uuid().optional() }),
    response: pageOf(priorityEventSchema),
  }),
};

/** A position as JSON, the same over HTTP and MQTT. */
export const trackerFixSchema = z.object({
  at: instantSchema.optional().describe('When it was measured; on arrival if left out'),
  lon: z.number().min(-180).max(180),
  lat: z.number().min(-90).max(90),
  speedKmh: z.number().nonnegative().optional(),
  headingDeg: z.number().min(0).max(360).optional().describe('Clockwise from north'),
  accuracyM: z.number().nonnegative().optional(),
});
export type TrackerFix = z.infer<typeof trackerFixSchema>;

// A dropped fix is still a 200: trackers send anything else again, and their newer fixes would wait behind it.
const fixReceiptSchema = z.object({ dropped: z.enum(dropReasons).nullable() });
const tracker = { topic: 'trackers', access: { key: 'tracker' }, response: fixReceiptSchema } as const;
const osmAnd = {
  ...tracker,
  path: '/trackers/osmand',
  keyInQuery: ['key', 'id', 'deviceid'],
  query: z.looseObject({}),
} as const;

export const trackerEndpoints = {
  sendFix: endpoint({
    ...tracker,
    method: 'POST',
    path: '/trackers/fix',
    summary: 'Send a position',
    body: trackerFixSchema,
  }),
  osmAndGet: endpoint({ ...osmAnd, method: 'GET', summary: 'Send a position in the OsmAnd protocol, as a query' }),
  osmAndPost: endpoint({
    ...osmAnd,
    method: 'POST',
    summary: 'Send a position in the OsmAnd protocol, as a query, a form or JSON',
    upload: { maxBytes: 16_384 },
  }),
};
