// History for planning: a corridor or a segment over a range of days.
import { languages, searchKey, type Language } from '@traffic/core/text';
import { DAY_MS, MINUTE_MS } from '@traffic/core/time';
import { z } from 'zod';
import { instantSchema, phraseSchema } from './common';
import { endpoint } from './endpoint';
import { strategyTypes } from './incidents';

export const MAX_RANGE_DAYS = 90;
export const BEFORE_STRATEGY_MIN = 15;
export const AFTER_STRATEGY_MIN = 30;

/** Until then a strategy's "after" covers only the minutes so far. */
export const isAfterComplete = (startedAt: string, nowMs: number): boolean =>
  nowMs - Date.parse(startedAt) >= AFTER_STRATEGY_MIN * MINUTE_MS;

export const daysInRange = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

const daySchema = z.iso.date().regex(/^20/);

export type RangeFault = 'incomplete' | 'reversed' | 'too_long';

/** The one rule for the form and the server. */
export function rangeFaultOf(from: string, to: string): RangeFault | undefined {
  if (![from, to].every((day) => daySchema.safeParse(day).success)) return 'incomplete';
  const days = daysInRange(from, to);
  if (days < 1) return 'reversed';
  return days > MAX_RANGE_DAYS ? 'too_long' : undefined;
}

export const subjectKinds = ['corridor', 'segment'] as const;

const subjectParams = z.object({ kind: z.enum(subjectKinds), id: z.uuid() });
export type ReportSubject = z.infer<typeof subjectParams>;

const rangeQuery = z.object({
  from: daySchema.describe("The first day, in the municipality's time zone"),
  to: daySchema.describe(`The last day, included. A range has at most ${MAX_RANGE_DAYS} days`),
});
export type DayRange = z.infer<typeof rangeQuery>;

export const directions = ['outbound', 'inbound'] as const;
const reportQuery = rangeQuery.extend({
  direction: z.enum(directions).default('outbound').describe("Outbound follows a corridor's junctions in order"),
});
export type ReportQuery = z.infer<typeof reportQuery>;

const travelSchema = z
  .object({
    speedKmh: z.number(),
    travelSec: z.number(),
    measuredShare: z.number().describe('The share of the road that had readings'),
  })
  .nullable()
  .describe('Null with no readings');
export type TravelFigures = z.infer<typeof travelSchema>;

const againstUsualSchema = z.object({
  measured: travelSchema,
  usual: travelSchema.describe('The median for that hour on the same kind of day, over the four weeks before'),
});

export const strategyEffectSchema = z.object({
  id: z.uuid(),
  incidentId: z.uuid(),
  type: z.enum(strategyTypes),
  startedAt: instantSchema,
  before: againstUsualSchema.describe(`The ${BEFORE_STRATEGY_MIN} minutes before it started`),
  after: againstUsualSchema.describe(`The ${AFTER_STRATEGY_MIN} minutes after`),
});
export type StrategyEffect = z.infer<typeof strategyEffectSchema>;

export const analyticsReportSchema = rangeQuery.extend({
  name: phraseSchema,
  lengthM: z.number(),
  freeFlowKmh: z.number(),
  freeFlowSec: z.number(),
  overall: travelSchema,
  incidentCount: z.number().describe('Incidents open at any time in the range. False alarms are left out'),
  days: z.array(z.object({ date: z.iso.date(), travel: travelSchema, incidentCount: z.number() })),
  hoursOfDay: z.array(travelSchema).describe('From 00:00 to 23:00, over the whole range'),
  strategies: z.array(strategyEffectSchema).describe('Newest first'),
});
export type AnalyticsReport = z.infer<typeof analyticsReportSchema>;

/** Plain letters only, so that it is a safe name on any device. */
export function exportFileName({ name, from, to }: AnalyticsReport, language: Language): string {
  const words = searchKey(name[language]).match(/[a-z0-9]+/g) ?? [];
  return `${[...words, from, to].join('-')}.csv`;
}

const shared = { topic: 'analytics', access: ['planner', 'supervisor'], method: 'GET', params: subjectParams } as const;

export const analyticsEndpoints = {
  report: endpoint({
    ...shared,
    path: '/analytics/:kind/:id',
    summary: 'Read speed, travel time, incidents and the effect of strategies on a corridor or a segment',
    query: reportQuery,
    response: analyticsReportSchema,
  }),
  exportCsv: endpoint({
    ...shared,
    path: '/analytics/:kind/:id/csv',
    summary: 'Export the same report for Excel in English or Turkish',
    query: reportQuery.extend({ language: z.enum(languages).default('en') }),
    download: 'text/csv; charset=utf-8',
  }),
};
