// The floating car data feed, as its provider sees it.
import { z } from 'zod';
import { instantSchema, phraseSchema } from './common';
import { endpoint } from './endpoint';

/** The most that one delivery may hold, before and after gzip is undone. */
export const MAX_FEED_BYTES = 128 * 1024 * 1024;

export const READINGS_CSV_HEADER = 'segment_id,minute,speed_kmh,coverage,sample_count';

export const rowFaults = [
  'malformed_row',
  'unknown_segment',
  'bad_minute',
  'ambiguous_minute',
  'future_minute',
  'expired_minute',
  'bad_speed',
  'bad_coverage',
  'bad_sample_count',
] as const;
export type RowFault = (typeof rowFaults)[number];

export const rowProblemSchema = z.object({
  line: z.number().describe('The line of a CSV file, or the position in a JSON list, counted from 1'),
  fault: z.enum(rowFaults),
  message: phraseSchema,
});
export type RowProblem = z.infer<typeof rowProblemSchema>;

export const feedReceiptSchema = z.object({
  accepted: z.number().describe('Readings stored. Of rows with the same segment and minute, the last counts'),
  late: z.number().describe('How many of them were over 3 minutes old, and so only fill history'),
  rejected: z.number(),
  firstMinute: instantSchema.nullable(),
  lastMinute: instantSchema.nullable(),
  problems: z.array(rowProblemSchema).describe('The first 20 rejected rows of each fault'),
});
export type FeedReceipt = z.infer<typeof feedReceiptSchema>;

export const feedEndpoints = {
  deliver: endpoint({
    method: 'POST',
    path: '/feed/readings',
    summary: `Deliver one or many minutes of readings as CSV (${READINGS_CSV_HEADER}) or JSON, gzipped or not`,
    topic: 'feed',
    access: { key: 'feed' },
    upload: { maxBytes: MAX_FEED_BYTES },
    response: feedReceiptSchema,
  }),
};
