// Junctions as they run: plans, modes and live lamps. Their names, places and approaches are edited in network.ts.
import { z } from 'zod';
import { idParams, instantSchema, lonLatSchema, nameSchema, phraseSchema, reasonSchema, versionSchema } from './common';
import { capabilitiesSchema, linkStates } from './devices';
import { controlRoom, endpoint, everyRole, supervisorOnly } from './endpoint';
import { faultSchema } from './field';
import { lampSchema, laneMarkingsSchema, phaseIndexSchema, signalPlanSchema, timingSchema } from './plans';
import type { LiveChannel } from './stream';

export const DEFAULT_HOLD_MIN = 5;
export const MAX_HOLD_MIN = 30;

const baseModes = ['adaptive', 'fixed'] as const;
export const junctionModes = [...baseModes, 'manual', 'coordinated', 'priority', 'fault'] as const;
export type JunctionMode = (typeof junctionModes)[number];

/** The list's states: "normal" is adaptive or fixed. */
export const junctionStates = ['normal', 'coordinated', 'priority', 'manual', 'fault'] as const;
export type JunctionState = (typeof junctionStates)[number];

const guidanceKinds = ['tracked', 'loops', 'floating_car', 'none'] as const;

export const junctionSummarySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  location: lonLatSchema,
  mode: z.enum(junctionModes),
  state: z.enum(junctionStates),
  /** Why the centre cannot command it now; null when it can. */
  obstacle: z.enum(['no_controller', 'draft_plan', 'no_contact', 'fault', 'local_control']).nullable(),
  planId: z.uuid(),
  cycleSec: z.number(),
  lastSeenAt: instantSchema.nullable(),
  holdEndsAt: instantSchema.nullable(),
  /** An incident's strategy is shaping its greens. */
  underStrategy: z.boolean(),
});
export type JunctionSummary = z.infer<typeof junctionSummarySchema>;
export type ControlObstacle = NonNullable<JunctionSummary['obstacle']>;

export const junctionLiveSchema = z.object({
  mode: z.enum(junctionModes),
  /** The phase that is green, or that the running clearance leads to; null in priority and when the lamps are unknown. */
  phase: z.number().nullable(),
  stage: z.enum(['green', 'clearance']).nullable(),
  guidance: z.enum(guidanceKinds),
  /** By signal group. Empty when the controller is not reporting. */
  lamps: z.array(lampSchema),
  approaches: z.array(
    z.object({
      bearingDeg: z.number(),
      /** The most permissive lamp of the approach. */
      lamp: lampSchema.nullable(),
      /** Vehicles waiting; null when no sensor sees them. */
      queue: z.number().nullable(),
    }),
  ),
});
export type JunctionLive = z.infer<typeof junctionLiveSchema>;

/** Watched with a junction's id. Sent when a lamp or the mode changes, and each second while queues are sensed. */
export const junctionChannel: LiveChannel<JunctionLive> = {
  name: 'junction',
  access: everyRole,
  schema: junctionLiveSchema,
};

export const storedPlanSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  /** A draft is never sent to a controller. */
  status: z.enum(['draft', 'confirmed']),
  cycleSec: z.number(),
  plan: signalPlanSchema,
  lanes: laneMarkingsSchema.nullable(),
});
export type StoredPlan = z.infer<typeof storedPlanSchema>;

export const junctionDetailSchema = junctionSummarySchema.extend({
  version: versionSchema,
  baseMode: z.enum(baseModes),
  approaches: z.array(z.object({ name: z.string(), bearingDeg: z.number() })),
  /** The direction of travel on each road that leaves it. */
  exitBearingsDeg: z.array(z.number()),
  /** `planId` names the one in use. */
  plans: z.array(storedPlanSchema),
  /** The greens and offset in force, after splits, corridor and strategy. */
  timing: timingSchema,
  /** The plan's greens, as operators have moved them. */
  splitsSec: z.array(z.number()),
  hold: z.object({ phase: z.number(), reason: z.string(), userName: z.string(), endsAt: instantSchema }).nullable(),
  strategy: z.object({ incidentId: z.uuid() }).nullable(),
  corridor: z.object({ id: z.uuid(), name: z.string() }).nullable(),
  /** The mode that would win if priority, or else the hold, ended now. */
  nextMode: z.enum(junctionModes),
  controller: z
    .object({
      id: z.uuid(),
      name: z.string(),
      link: z.enum(linkStates),
      faults: z.array(faultSchema),
      capabilities: capabilitiesSchema,
      /** Whether it has accepted what the centre last asked, and if it refused, why. */
      confirmed: z.boolean(),
      refusal: phraseSchema.nullable(),
    })
    .nullable(),
  /** Sensors that control has set aside, and why. */
  sensorNotes: z.array(phraseSchema),
  live: junctionLiveSchema,
});
export type JunctionDetail = z.infer<typeof junctionDetailSchema>;

const junctionChangeSchema = z.object({
  id: z.uuid(),
  at: instantSchema,
  userName: z.string().nullable(),
  summary: phraseSchema,
});

const changeFields = { reason: reasonSchema, version: versionSchema.optional() };

export const modeChangeSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('adaptive'), ...changeFields }),
  z.object({ mode: z.literal('fixed'), ...changeFields }),
  z.object({
    mode: z.literal('manual'),
    phase: phaseIndexSchema,
    minutes: z.int().min(1).max(MAX_HOLD_MIN).default(DEFAULT_HOLD_MIN),
    ...changeFields,
  }),
]);
export type ModeChange = z.infer<typeof modeChangeSchema>;

export const timingChangeSchema = z.object({
  planId: z.uuid().describe('A confirmed plan of this junction'),
  greensSec: timingSchema.shape.greensSec.optional().describe("By phase; left out, the plan's own"),
  ...changeFields,
});
export type TimingChange = z.infer<typeof timingChangeSchema>;

export const planInputSchema = z.object({
  name: nameSchema,
  plan: signalPlanSchema,
  lanes: laneMarkingsSchema.nullable().default(null).describe('Null lets every lane take every turn'),
});
export type PlanInput = z.infer<typeof planInputSchema>;

export const inForceSchema = z.object({
  key: z.string(),
  kind: z.enum(['hold', 'fault', 'no_contact', 'local_control', 'revert_pending']),
  refKind: z.enum(['junction', 'device']),
  refId: z.uuid(),
  name: z.string(),
  /** A hold's reason, or the faults reported. */
  detail: phraseSchema,
  userName: z.string().nullable(),
  since: instantSchema.nullable(),
  endsAt: instantSchema.nullable(),
});
export type InForce = z.infer<typeof inForceSchema>;

const read = { topic: 'junctions', access: everyRole, method: 'GET' } as const;
const act = { topic: 'junctions', access: controlRoom, params: idParams, response: junctionDetailSchema } as const;
const setUp = { ...act, access: supervisorOnly } as const;
const planParams = idParams.extend({ planId: z.uuid() });

export const junctionEndpoints = {
  list: endpoint({ ...read, path: '/junctions', summary: 'List junctions', response: z.array(junctionSummarySchema) }),
  get: endpoint({
    ...read,
    path: '/junctions/:id',
    summary: 'Read a junction with its plans, mode and lamps',
    params: idParams,
    response: junctionDetailSchema,
  }),
  live: endpoint({
    ...read,
    path: '/junctions/:id/live',
    summary: 'Read the lamps and queues of a junction',
    params: idParams,
    response: junctionLiveSchema,
  }),
  changes: endpoint({
    ...read,
    path: '/junctions/:id/changes',
    summary: 'List the latest changes to a junction, newest first',
    params: idParams,
    response: z.array(junctionChangeSchema),
  }),
  inForce: endpoint({
    ...read,
    access: controlRoom,
    path: '/in-force',
    summary: 'List every hold, fault and pending revert; strategies in force are under /strategies',
    response: z.array(inForceSchema),
  }),
  setMode: endpoint({
    ...act,
    method: 'PUT',
    path: '/junctions/:id/mode',
    summary: 'Switch to adaptive or the fixed plan, which ends a hold, or hold a phase for up to 30 minutes',
    body: modeChangeSchema,
  }),
  setTiming: endpoint({
    ...act,
    method: 'PUT',
    path: '/junctions/:id/timing',
    summary: 'Choose a confirmed plan, and move green within its limits',
    body: timingChangeSchema,
  }),
  addPlan: endpoint({
    ...setUp,
    method: 'POST',
    path: '/junctions/:id/plans',
    summary: 'Add a plan as a draft; without `plan`, one is generated from the approaches',
    body: planInputSchema.partial({ plan: true }),
  }),
  savePlan: endpoint({
    ...setUp,
    method: 'PUT',
    path: '/junctions/:id/plans/:planId',
    summary: 'Change a plan; a confirmed one in use goes to the controller at once',
    params: planParams,
    body: planInputSchema.extend({ version: versionSchema.optional() }),
  }),
  confirmPlan: endpoint({
    ...setUp,
    method: 'POST',
    path: '/junctions/:id/plans/:planId/confirm',
    summary: 'Confirm that a draft matches the street, so that it may be sent to the controller',
    params: planParams,
    body: z.object({ version: versionSchema.optional() }),
  }),
  removePlan: endpoint({
    ...setUp,
    method: 'DELETE',
    path: '/junctions/:id/plans/:planId',
    summary: 'Delete a plan that is not in use',
    params: planParams,
  }),
};
