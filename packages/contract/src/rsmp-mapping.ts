// How a junction's plan is programmed into its RSMP controller: the `settings` of a device whose protocol is `rsmp`.
import type { SignalPlan } from '@traffic/core/plans';
import { z } from 'zod';
import { textSchema } from './common';
import { approachIndexSchema, laneIndexSchema, MAX_APPROACHES, MAX_GROUPS } from './plans';

const MAX_BANDS = 10;
const name = textSchema(100).min(1);
const number = z.int().min(1).max(255);

export const rsmpMappingSchema = z.object({
  siteId: name,
  componentId: name.describe('Of the controller itself'),
  securityCode: textSchema(100).default('').describe('Level 2. Never returned; leave it empty to keep the stored one'),
  timePlan: number.describe('The time plan that is set aside for the centre to retime'),
  fallbackMin: z.int().min(1).max(60).describe('How long the controller keeps those timings after losing the centre'),
  cabinetLimitSec: z
    .int()
    .min(10)
    .max(1800)
    .nullable()
    .describe('How long the cabinet itself lets an input or emergency route last; with none, neither is used'),
  phases: z
    .array(
      z.object({
        band: z.int().min(1).max(MAX_BANDS).nullable().describe('Null for a phase that takes the rest of the cycle'),
        baseGreenSec: z.int().min(0).max(255).describe('Its green when the band adds nothing'),
        holdInput: number.nullable(),
      }),
    )
    .min(1)
    .max(32),
  groups: z
    .array(z.object({ position: number.describe('In the signal group status, counted from 1') }))
    .min(1)
    .max(MAX_GROUPS),
  approaches: z
    .array(
      z.object({ signalGroupId: textSchema(100).describe('Empty for no priority request'), route: number.nullable() }),
    )
    .max(MAX_APPROACHES),
  detectors: z
    .array(
      z.object({
        logic: number,
        approach: approachIndexSchema,
        lane: laneIndexSchema,
        distanceM: z.number().min(0).max(200),
      }),
    )
    .max(255),
});
export type RsmpMapping = z.infer<typeof rsmpMappingSchema>;

/** A starting point for the supervisor: everything numbered in the plan's order, with no holds, routes or detectors. */
export const draftMapping = (plan: SignalPlan, approachCount: number): RsmpMapping => ({
  siteId: '',
  componentId: 'TC',
  securityCode: '',
  timePlan: 2,
  fallbackMin: 2,
  cabinetLimitSec: null,
  phases: plan.phases.map(({ minGreenSec }, phase) => ({
    band: phase < MAX_BANDS ? phase + 1 : null,
    baseGreenSec: Math.floor(minGreenSec),
    holdInput: null,
  })),
  groups: plan.groups.map((_, group) => ({ position: group + 1 })),
  approaches: Array.from({ length: approachCount }, () => ({ signalGroupId: '', route: null })),
  detectors: [],
});
