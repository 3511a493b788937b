// Forecasts, and the evidence behind a detected incident.
import { z } from 'zod';
import { idParams, instantSchema, phraseSchema } from './common';
import { endpoint, everyRole } from './endpoint';

const FORECAST_STALE_AFTER_MS = 10 * 60_000;
const MAX_FORECAST_PAGE = 10_000;

export const isForecastStale = (issuedAtMs: number, nowMs: number): boolean =>
  nowMs - issuedAtMs > FORECAST_STALE_AFTER_MS;

export const horizonSchema = z.literal([0, 15, 30, 45, 60]);

const issueSchema = z.object({
  issuedAt: instantSchema.nullable().describe('Null until there has been a fresh minute of readings'),
  stale: z.boolean().describe('Issued more than 10 minutes ago'),
});

const estimate = {
  speedKmh: z.number(),
  confidence: z.number().describe('The chance that the speed then measured is within 10 km/h of this one'),
};

const segmentForecastSchema = issueSchema.extend({
  points: z.array(z.object({ horizonMin: horizonSchema, ...estimate, usualKmh: z.number() })),
});

export const evidenceSchema = z.object({
  reason: phraseSchema,
  confidence: z.number().nullable().describe('Null when the incident was reported rather than detected'),
  onsetAt: instantSchema,
  detectedAt: instantSchema,
  /** Stretches of road in the direction of travel, in metres from the obstruction: negative is upstream. */
  cells: z.array(z.object({ fromM: z.number(), toM: z.number(), freeFlowKmh: z.number() })),
  minutes: z.array(
    z.object({
      minute: instantSchema,
      speedKmh: z.number().nullable().describe('Of all probes just upstream of the obstruction'),
      usualKmh: z.number(),
      cellSpeedsKmh: z.array(z.number().nullable()).describe('Null where no probe passed'),
    }),
  ),
});
export type Evidence = z.infer<typeof evidenceSchema>;

const forecasts = { topic: 'forecasts', access: everyRole, method: 'GET' } as const;

export const analysisEndpoints = {
  segmentForecast: endpoint({
    ...forecasts,
    path: '/segments/:id/forecast',
    summary: "Read one segment's forecast at every horizon",
    params: idParams,
    response: segmentForecastSchema,
  }),
  forecasts: endpoint({
    ...forecasts,
    path: '/forecasts',
    summary: 'List the forecast of every segment at one horizon, a page at a time',
    query: z.object({
      horizonMin: z.coerce.number().pipe(horizonSchema),
      from: z.coerce.number().int().nonnegative().default(0),
      limit: z.coerce.number().int().min(1).max(MAX_FORECAST_PAGE).default(1000),
    }),
    response: issueSchema.extend({
      items: z.array(z.object({ segmentId: z.uuid(), ...estimate })),
      next: z.number().nullable().describe('Pass as `from` for the next page'),
    }),
  }),
  evidence: endpoint({
    topic: 'evidence',
    access: everyRole,
    method: 'GET',
    path: '/detections/:id/evidence',
    summary: "Read why an incident was raised, by the incident's detectionId",
    params: z.object({ id: z.string().regex(/^[\w-]{1,64}$/) }),
    response: evidenceSchema,
  }),
};
