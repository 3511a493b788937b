// Measured traffic, as the console reads it.
import { z } from 'zod';
import { idParams, instantSchema, phraseSchema } from './common';
import { endpoint, everyRole } from './endpoint';
import { feedReceiptSchema } from './feed';

export const feedHealthSchema = z.object({
  state: z
    .enum(['waiting', 'live', 'silent'])
    .describe('`waiting` until the first reading; `silent` once the newest is over 3 minutes old'),
  latestMinute: instantSchema.nullable(),
  reportingSegments: z.number().describe('Segments with a reading in that minute'),
  lastDelivery: feedReceiptSchema.extend({ at: instantSchema }).nullable().describe('Since the server started'),
  lastRefusal: z
    .object({ at: instantSchema, message: phraseSchema })
    .nullable()
    .describe('Why the newest file was refused whole; null once a later one has been taken'),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

export const segmentReadingSchema = z.object({
  minute: instantSchema,
  speedKmh: z.number().nullable(),
  coverage: z.number(),
  sampleCount: z.number(),
});
export type SegmentReading = z.infer<typeof segmentReadingSchema>;

const shared = { topic: 'traffic', access: everyRole } as const;

export const trafficEndpoints = {
  feedHealth: endpoint({
    ...shared,
    method: 'GET',
    path: '/traffic/feed',
    summary: 'Whether floating car data is arriving',
    response: feedHealthSchema,
  }),
  segmentReadings: endpoint({
    ...shared,
    method: 'GET',
    path: '/segments/:id/readings',
    summary: "A segment's last 60 minutes, oldest first. A minute with no probe is left out",
    params: idParams,
    response: z.object({ now: instantSchema, readings: z.array(segmentReadingSchema) }),
  }),
};
