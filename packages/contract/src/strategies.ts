// Strategy proposals for an incident, and the strategies that operators have applied.
import { strategyStates, strategyTypes } from '@traffic/core/incidents';
import { z } from 'zod';
import { idParams, instantSchema, lonLatSchema, phraseSchema, reasonSchema, textSchema, versionSchema } from './common';
import { controlRoom, endpoint, everyRole } from './endpoint';
import { linesSchema, versioned } from './incidents';

/** Every device has to confirm within this time, or all of them are put back. */
export const APPLY_DEADLINE_SEC = 60;

export const parameterRules = {
  limitKmh: { min: 30, max: 110, step: 10 },
  greenShiftSec: { min: 2, max: 30, step: 2 },
  signTextLength: 72,
} as const;

const stepped = ({ min, max, step }: { min: number; max: number; step: number }) =>
  z.int().min(min).max(max).multipleOf(step);

/** What an operator may edit. Whatever is left out follows the live state. */
export const strategyParamsSchema = z
  .object({
    limitKmh: stepped(parameterRules.limitKmh).describe('Speed limit: the limit nearest to the queue'),
    signText: textSchema(parameterRules.signTextLength).min(1).describe('Alternative route: what the signs say'),
    greenShiftSec: stepped(parameterRules.greenShiftSec).describe('The most green moved at any one junction'),
  })
  .partial();
export type StrategyParams = z.infer<typeof strategyParamsSchema>;

export const deviceChangeSchema = z.object({
  deviceId: z.uuid(),
  kind: z.enum(['speed_sign', 'message_sign', 'controller']),
  name: z.string(),
  location: lonLatSchema,
  /** Before and after, in one line. */
  change: phraseSchema,
  online: z.boolean(),
});
export type DeviceChange = z.infer<typeof deviceChangeSchema>;

export const expectedEffectSchema = z.object({
  verdict: z.enum(['helps', 'neutral', 'harms']),
  delaySavedVehMin: z.number().describe('Estimated against doing nothing; negative when it adds delay'),
  summary: phraseSchema,
});

export const proposalSchema = z.object({
  type: z.enum(strategyTypes),
  sentence: phraseSchema,
  params: strategyParamsSchema,
  limitRangeKmh: z.object({ min: z.number(), max: z.number() }).nullable().describe('What the signs here allow'),
  devices: z.array(deviceChangeSchema),
  leftOut: z.array(deviceChangeSchema).describe('Would have been used, but cannot take an order now'),
  detour: linesSchema,
  effect: expectedEffectSchema,
  fingerprint: z.string().describe('Apply sends it back, so that nothing is applied that the operator did not see'),
});
export type Proposal = z.infer<typeof proposalSchema>;

export const strategyOptionSchema = z.object({
  type: z.enum(strategyTypes),
  proposal: proposalSchema.nullable(),
  edits: strategyParamsSchema.describe('The parameters that an operator has fixed'),
  unavailable: phraseSchema.nullable().describe('Why it cannot work here'),
});
export type StrategyOption = z.infer<typeof strategyOptionSchema>;

export const deviceProgress = [
  'waiting',
  'confirmed',
  'overridden',
  'lost',
  'refused',
  'revert_pending',
  'reverted',
] as const;
export type DeviceProgress = (typeof deviceProgress)[number];

const measurementSchema = z.object({ at: instantSchema, queueM: z.number(), travelSec: z.number().nullable() });

export const strategyActionSchema = z.object({
  id: z.uuid(),
  incidentId: z.uuid(),
  type: z.enum(strategyTypes),
  state: z.enum(strategyStates),
  params: strategyParamsSchema,
  road: phraseSchema,
  sentence: phraseSchema,
  detour: linesSchema,
  devices: z.array(deviceChangeSchema.extend({ progress: z.enum(deviceProgress) })),
  userId: z.uuid(),
  userName: z.string(),
  reason: z.string().nullable(),
  failure: phraseSchema.nullable(),
  deadlineAt: instantSchema.nullable(),
  startedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  measurements: z.array(measurementSchema).describe('The queue and the time to drive through it, since it began'),
  current: measurementSchema.nullable().describe('The same at this moment, while it is active'),
});
export type StrategyAction = z.infer<typeof strategyActionSchema>;

export const strategyBoardSchema = z.object({
  version: versionSchema.describe("The incident's version"),
  suggested: z.enum(strategyTypes).describe('By the severity table'),
  offered: z.enum(strategyTypes).nullable().describe('What Apply would apply now; null when nothing is on offer'),
  chosenBy: z.string().nullable().describe('Who changed the strategy'),
  rejection: z.object({ type: z.enum(strategyTypes), userName: z.string(), reason: z.string() }).nullable(),
  options: z.array(strategyOptionSchema).describe('All four; empty once the incident is closed'),
  actions: z.array(strategyActionSchema).describe('Newest first'),
});
export type StrategyBoard = z.infer<typeof strategyBoardSchema>;

const choiceSchema = z.object({ type: z.enum(strategyTypes), params: strategyParamsSchema.default({}) });

const reading = { topic: 'strategies', access: everyRole, method: 'GET' } as const;
const acting = {
  topic: 'strategies',
  access: controlRoom,
  method: 'POST',
  params: idParams,
  response: strategyBoardSchema,
} as const;

export const strategyEndpoints = {
  inForce: endpoint({
    ...reading,
    path: '/strategies',
    summary: 'List strategies that are applying or active, or that failed in the last few minutes',
    response: z.array(strategyActionSchema),
  }),
  board: endpoint({
    ...reading,
    path: '/incidents/:id/strategies',
    summary: "Read an incident's four proposals and its applied strategies",
    params: idParams,
    response: strategyBoardSchema,
  }),
  change: endpoint({
    ...acting,
    path: '/incidents/:id/change',
    summary: 'Choose another strategy or edit its parameters; nothing is sent to a device',
    body: choiceSchema.extend(versioned.shape),
  }),
  apply: endpoint({
    ...acting,
    path: '/incidents/:id/apply',
    summary: 'Apply the strategy on offer. It answers "applying"; poll until it is active or failed',
    body: versioned.extend({ fingerprint: textSchema(100) }),
    response: strategyActionSchema,
  }),
  reject: endpoint({
    ...acting,
    path: '/incidents/:id/reject',
    summary: 'Reject the strategy on offer',
    body: versioned.extend({ reason: reasonSchema }),
  }),
  end: endpoint({
    ...acting,
    path: '/incidents/:id/end',
    summary: 'End the active strategy, and cancel one that is still applying',
    body: versioned,
  }),
};
