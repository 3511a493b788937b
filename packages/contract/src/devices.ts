// Field devices as the console sees them. What the devices themselves send and receive is in field.ts.
import { z } from 'zod';
import {
  idParams,
  instantSchema,
  lonLatSchema,
  nameSchema,
  pageOf,
  pageQuery,
  phraseSchema,
  versionSchema,
} from './common';
import { controlRoom, endpoint, everyRole, supervisorOnly } from './endpoint';
import { faultSchema, orderSchema } from './field';
import { approachIndexSchema } from './plans';

export const deviceKinds = ['controller', 'speed_sign', 'message_sign', 'sensor'] as const;
export type DeviceKind = (typeof deviceKinds)[number];

export const deviceProtocols = ['mqtt', 'rsmp'] as const;
export type DeviceProtocol = (typeof deviceProtocols)[number];

export const linkStates = ['never_seen', 'online', 'no_contact'] as const;
export type LinkState = (typeof linkStates)[number];

export const capabilitiesSchema = z.object({
  adaptive: z
    .enum(['phases', 'timings', 'none'])
    .describe('A phase request each second, new greens once a cycle, or neither'),
  timing: z.boolean().describe('Takes greens and an offset, as splits, corridors and strategies need'),
  holdPhases: z.union([z.literal('all'), z.array(z.int())]).describe('The phases that an operator can hold'),
  longestHoldMin: z.int().optional().describe('Where the cabinet puts its own limit on a hold'),
  priorityApproaches: z.union([z.literal('all'), z.array(z.int())]).describe('The approaches that can have priority'),
});
export type ControllerCapabilities = z.infer<typeof capabilitiesSchema>;

export const offers = (offered: 'all' | number[], index: number): boolean =>
  offered === 'all' || offered.includes(index);

/** A controller and a sensor belong to a junction; a sign stands at the start of a segment. */
export const deviceInputSchema = z.object({
  kind: z.enum(deviceKinds),
  name: nameSchema,
  protocol: z.enum(deviceProtocols).default('mqtt'),
  settings: z
    .record(z.string().max(60), z.json())
    .default({})
    .describe('Whatever the protocol needs; nothing for MQTT'),
  junctionId: z.uuid().nullable().default(null),
  approach: approachIndexSchema.nullable().default(null).describe('The one approach that a sensor sees; null for all'),
  segmentId: z.uuid().nullable().default(null),
});
export type DeviceInput = z.infer<typeof deviceInputSchema>;

export const deviceSchema = deviceInputSchema.extend({
  id: z.uuid(),
  version: versionSchema.describe('Changes with each edit, in no order'),
  /** The junction's or the road's name. */
  place: z.string(),
  location: lonLatSchema,
  hasCredential: z.boolean(),
  rsmpPort: z.int().nullable().describe('The TCP port that an RSMP controller dials; null while the listener is off'),
  link: z.enum(linkStates),
  lastSeenAt: instantSchema.nullable(),
  faults: z.array(faultSchema),
  /** What the centre wants, and what the device last confirmed or reported. */
  wanted: phraseSchema,
  reported: phraseSchema.nullable(),
  inSync: z.boolean(),
  /** A strategy has let go of it, and it has not confirmed that yet. */
  revertPending: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const credentialSchema = z.object({
  brokerUrl: z.string(),
  username: z.string(),
  secret: z.string(),
  topicPrefix: z.string().describe('The device publishes under `up/` and subscribes to `down/command` below this'),
});
export type DeviceCredential = z.infer<typeof credentialSchema>;

export const deviceCommandSchema = z.object({
  id: z.uuid(),
  sequence: z.number(),
  order: orderSchema,
  summary: phraseSchema,
  sentAt: instantSchema,
  answeredAt: instantSchema.nullable(),
  outcome: z.enum(['unanswered', 'accepted', 'refused']),
  reason: phraseSchema.nullable(),
});
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;

const read = { topic: 'devices', access: controlRoom, method: 'GET' } as const;
const edit = { topic: 'devices', access: supervisorOnly } as const;

export const deviceEndpoints = {
  list: endpoint({
    ...read,
    access: everyRole,
    path: '/devices',
    summary: 'List field devices',
    query: z.object({ junctionId: z.uuid().optional(), kind: z.enum(deviceKinds).optional() }),
    response: z.array(deviceSchema),
  }),
  get: endpoint({ ...read, path: '/devices/:id', summary: 'Read a device', params: idParams, response: deviceSchema }),
  commands: endpoint({
    ...read,
    path: '/devices/:id/commands',
    summary: 'List the commands sent to a device, newest first, without renewals and routine adaptive changes',
    params: idParams,
    query: pageQuery,
    response: pageOf(deviceCommandSchema),
  }),
  create: endpoint({
    ...edit,
    method: 'POST',
    path: '/devices',
    summary: 'Add a device; its secret is shown once',
    body: deviceInputSchema,
    response: z.object({ device: deviceSchema, credential: credentialSchema.nullable() }),
  }),
  update: endpoint({
    ...edit,
    method: 'PUT',
    path: '/devices/:id',
    summary: 'Rename, move or set up a device; its kind and protocol cannot change',
    params: idParams,
    body: deviceInputSchema.extend({ version: versionSchema.optional() }),
    response: deviceSchema,
  }),
  remove: endpoint({ ...edit, method: 'DELETE', path: '/devices/:id', summary: 'Delete a device', params: idParams }),
  issueCredential: endpoint({
    ...edit,
    method: 'POST',
    path: '/devices/:id/credential',
    summary: 'Replace the secret of a device; the new one is shown once',
    params: idParams,
    response: credentialSchema,
  }),
  revokeCredential: endpoint({
    ...edit,
    method: 'DELETE',
    path: '/devices/:id/credential',
    summary: 'Revoke the secret of a device, which disconnects it',
    params: idParams,
  }),
};
