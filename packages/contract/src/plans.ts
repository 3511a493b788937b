// The shape of a signal plan, for the console and for controllers. Whether a plan is safe is judged by core's validator.
import { signalLimits, type LaneLayout, type SignalPlan, type Timing } from '@traffic/core/plans';
import { z } from 'zod';
import { nameSchema } from './common';

export const MAX_GROUPS = signalLimits.maxGroups;
const MAX_PHASES = signalLimits.maxPhases;
export const MAX_APPROACHES = 32;
const MAX_LANES = 32;

export const groupIndexSchema = z.int().min(0).lt(MAX_GROUPS);
export const phaseIndexSchema = z.int().min(0).lt(MAX_PHASES);
export const approachIndexSchema = z.int().min(0).lt(MAX_APPROACHES);
export const laneIndexSchema = z.int().min(0).lt(MAX_LANES);

const secondsSchema = z.number().min(0).max(600);
const groupListSchema = z.array(groupIndexSchema).max(MAX_GROUPS);

const signalGroupSchema = z.object({
  name: nameSchema,
  kind: z.enum(['vehicle', 'pedestrian']),
  approach: approachIndexSchema.nullable(),
});

const phaseSchema = z.object({
  name: nameSchema,
  greenSec: secondsSchema,
  minGreenSec: secondsSchema,
  maxGreenSec: secondsSchema,
  yellowSec: secondsSchema,
  allRedSec: secondsSchema,
  pedestrianClearanceSec: secondsSchema,
  protectedGroups: groupListSchema,
  permissiveGroups: groupListSchema,
});

export const signalPlanSchema = z.object({
  groups: z.array(signalGroupSchema).min(1).max(MAX_GROUPS),
  conflicts: z.array(z.tuple([groupIndexSchema, groupIndexSchema])).max(MAX_GROUPS ** 2),
  phases: z.array(phaseSchema).min(1).max(MAX_PHASES),
  offsetSec: secondsSchema,
}) satisfies z.ZodType<SignalPlan>;

export const timingSchema = z.object({
  greensSec: z.array(secondsSchema).min(1).max(MAX_PHASES),
  offsetSec: secondsSchema,
}) satisfies z.ZodType<Timing>;

export const lampSchema = z.enum(['protected', 'permissive', 'yellow', 'red']);

const laneSchema = z.object({
  groups: groupListSchema,
  leadsTo: z.array(laneIndexSchema).max(MAX_LANES).optional(),
}) satisfies z.ZodType<LaneLayout>;

/** By approach, the signal groups that each lane leads to. */
export const laneMarkingsSchema = z.array(z.array(laneSchema).min(1).max(MAX_LANES)).max(MAX_APPROACHES);
