// Traffic estimates for the media: the supervisor's review, and the public addresses.
import { languages } from '@traffic/core/text';
import { z } from 'zod';
import { instantSchema, pageOf, pageQuery } from './common';
import { endpoint, supervisorOnly } from './endpoint';

export const publishedHorizonsMin = [0, 60] as const;
export const publicationStatuses = ['published', 'withheld'] as const;

const congestion = { speedKmh: z.number(), slowKm: z.number(), jammedKm: z.number() };

export const estimateSchema = z.object({
  horizonMin: z.literal(publishedHorizonsMin),
  ...congestion,
  flowingKm: z.number(),
  roads: z.array(z.object({ name: z.string(), ...congestion })).describe('The most congested, worst first'),
});
export type Estimate = z.infer<typeof estimateSchema>;

export const summarySchema = z.object({
  issuedAt: instantSchema,
  measuredShare: z.number().describe('The share of the network described: roads with a reading in the last hour'),
  estimates: z.array(estimateSchema).describe('Now, then in 60 minutes'),
});
export type EstimateSummary = z.infer<typeof summarySchema>;

export const publicationSchema = z.object({
  id: z.uuid(),
  sequence: z.number(),
  issuedAt: instantSchema.nullable(),
  horizonMin: z.number(),
  summary: summarySchema.nullable().describe('Null when withheld before there was any forecast'),
  status: z.enum(publicationStatuses),
  userId: z.string(),
  userName: z.string(),
  decidedAt: instantSchema,
});
export type PublicationRecord = z.infer<typeof publicationSchema>;

export const publicationReviewSchema = z.object({
  summary: summarySchema.nullable().describe('Null until there is a forecast'),
  stale: z.boolean(),
  latest: publicationSchema.nullable().describe('The last decision, which the public addresses follow'),
});
export type PublicationReview = z.infer<typeof publicationReviewSchema>;

export const publicEstimateSchema = summarySchema.extend({
  city: z.string(),
  publishedAt: instantSchema,
  outOfDate: z.boolean().describe('The hour that it forecasts has passed'),
});
export type PublicEstimate = z.infer<typeof publicEstimateSchema>;

const internal = { topic: 'publications', access: supervisorOnly } as const;
const open = { topic: 'public', access: 'public', method: 'GET', params: z.object({ tenantId: z.uuid() }) } as const;

export const publicationEndpoints = {
  review: endpoint({
    ...internal,
    method: 'GET',
    path: '/publications/review',
    summary: 'Read the estimate for now and for 60 minutes ahead, as it would be published',
    response: publicationReviewSchema,
  }),
  decide: endpoint({
    ...internal,
    method: 'POST',
    path: '/publications',
    summary: 'Publish the reviewed estimate, or withhold it. One over 10 minutes old is refused: "Forecast stale"',
    body: z.object({
      status: z.enum(publicationStatuses).default('published'),
      issuedAt: instantSchema.optional().describe('Of the summary that was reviewed. The newest unless given'),
    }),
    response: publicationSchema,
  }),
  list: endpoint({
    ...internal,
    method: 'GET',
    path: '/publications',
    summary: 'List past publications, newest first',
    query: pageQuery,
    response: pageOf(publicationSchema),
  }),
  publicJson: endpoint({
    ...open,
    path: '/public/:tenantId/traffic.json',
    summary: 'Read the published estimate',
    response: publicEstimateSchema,
  }),
  publicGeoJson: endpoint({
    ...open,
    path: '/public/:tenantId/traffic.geojson',
    summary: 'Read the slow and jammed stretches of the published estimate',
    download: 'application/geo+json',
  }),
  publicPage: endpoint({
    ...open,
    path: '/public/:tenantId/traffic',
    summary: 'Read the published estimate as a page',
    query: z.object({ language: z.enum(languages).optional() }),
    download: 'text/html; charset=utf-8',
  }),
};
