// Incidents, their timeline, and planned works.
import { incidentStatuses, incidentTypes, strategyTypes } from '@traffic/core/incidents';
import { z } from 'zod';
import {
  idParams,
  instantSchema,
  lonLatSchema,
  nameSchema,
  pageOf,
  pageQuery,
  phraseSchema,
  reasonSchema,
  textSchema,
  versionSchema,
} from './common';
import { controlRoom, endpoint, everyRole } from './endpoint';

export { incidentStatuses, incidentTypes, strategyTypes };
export type { IncidentStatus, IncidentType, StrategyType } from '@traffic/core/incidents';

const MAX_QUEUE_M = 10_000;
const MAX_SEGMENTS = 1000;

const severitySchema = z.int().min(1).max(4).describe('4 is worst');
const noteSchema = textSchema(2000);
const queueLengthSchema = z.int().min(1).max(MAX_QUEUE_M);

/** A stretch of road in one direction. */
export const placeSchema = z.object({
  segmentIds: z.array(z.uuid()).describe('The first is where the obstruction is'),
  road: phraseSchema,
  direction: phraseSchema,
  location: lonLatSchema,
});
export type Place = z.infer<typeof placeSchema>;

export const incidentSchema = placeSchema.extend({
  id: z.uuid(),
  tenantId: z.uuid(),
  version: versionSchema,
  type: z.enum(incidentTypes),
  typeConfidence: z.number().nullable().describe('Null when a person or an outside detector gave the type'),
  severity: severitySchema,
  status: z.enum(incidentStatuses),
  source: z.enum(['detection', 'detector', 'operator']),
  detectionId: z.string().describe('The id under which detection tracks its queue and keeps its evidence'),
  queueM: z.number(),
  detectedAt: instantSchema,
  onsetEstimateAt: instantSchema,
  closedAt: instantSchema.nullable(),
  looksCleared: z.boolean(),
  suggestedStrategy: z.enum(strategyTypes),
  appliedStrategyId: z.uuid().nullable(),
  appliedStrategyType: z.enum(strategyTypes).nullable(),
  handledBy: z.string().nullable().describe('Who acted on it last'),
});
export type Incident = z.infer<typeof incidentSchema>;

export const linesSchema = z.array(z.array(lonLatSchema));

const timelineEntrySchema = z.object({
  id: z.uuid(),
  at: instantSchema,
  text: phraseSchema,
  /** What a person wrote: a note or a reason. */
  quote: z.string().nullable(),
});

export const incidentDetailSchema = incidentSchema.extend({
  lines: linesSchema,
  lanes: z.number(),
  timeline: z.array(timelineEntrySchema),
});
export type IncidentDetail = z.infer<typeof incidentDetailSchema>;

export const reportSchema = z.object({
  segmentId: z.uuid(),
  type: z.enum(incidentTypes),
  severity: severitySchema,
  queueM: queueLengthSchema.optional(),
  note: noteSchema.optional(),
});

export const correctionSchema = z
  .object({ type: z.enum(incidentTypes), severity: severitySchema, segmentId: z.uuid(), queueM: queueLengthSchema })
  .partial();

export const detectorPostSchema = z.object({
  externalId: textSchema(200)
    .min(1)
    .optional()
    .describe("The detector's own id. Posting it again updates the incident"),
  type: z.enum(incidentTypes),
  severity: severitySchema,
  segmentIds: z.array(z.uuid()).min(1).max(MAX_SEGMENTS).describe('The first is where the obstruction is'),
  onsetEstimateAt: instantSchema.optional(),
  cleared: z.boolean().optional().describe('Suggests to the operators that it has cleared'),
});

export const versioned = z.object({ version: versionSchema });

const reading = { topic: 'incidents', access: everyRole, method: 'GET' } as const;
const acting = { topic: 'incidents', access: controlRoom, method: 'POST', response: incidentDetailSchema } as const;

export const incidentEndpoints = {
  list: endpoint({
    ...reading,
    path: '/incidents',
    summary: 'List open incidents, worst first and then oldest first',
    query: z.object({
      type: z.enum(incidentTypes).optional(),
      status: z.enum(incidentStatuses).exclude(['resolved', 'false_alarm']).optional(),
    }),
    response: z.array(incidentSchema),
  }),
  listClosed: endpoint({
    ...reading,
    path: '/incidents/closed',
    summary: 'List closed incidents, newest first',
    query: pageQuery.extend({
      type: z.enum(incidentTypes).optional(),
      status: z.enum(['resolved', 'false_alarm']).optional(),
    }),
    response: pageOf(incidentSchema),
  }),
  placesNear: endpoint({
    ...reading,
    access: controlRoom,
    path: '/incidents/places',
    summary: 'Find the roads at a point on the map, one entry for each direction',
    query: z.object({ lon: z.coerce.number().min(-180).max(180), lat: z.coerce.number().min(-90).max(90) }),
    response: z.array(placeSchema.extend({ lines: linesSchema })),
  }),
  get: endpoint({
    ...reading,
    path: '/incidents/:id',
    summary: 'Read an incident with its timeline',
    params: idParams,
    response: incidentDetailSchema,
  }),
  detect: endpoint({
    ...acting,
    access: { key: 'detector' },
    path: '/incidents/detected',
    summary: 'Post an incident from an outside detector',
    body: detectorPostSchema,
    response: incidentSchema,
  }),
  report: endpoint({ ...acting, path: '/incidents', summary: 'Report an incident', body: reportSchema }),
  acknowledge: endpoint({
    ...acting,
    path: '/incidents/:id/acknowledge',
    summary: 'Acknowledge a new incident; any other is left as it is',
    params: idParams,
  }),
  correct: endpoint({
    ...acting,
    method: 'PATCH',
    path: '/incidents/:id',
    summary: 'Correct the type, severity, place or extent',
    params: idParams,
    body: correctionSchema.extend(versioned.shape),
  }),
  addNote: endpoint({
    ...acting,
    path: '/incidents/:id/notes',
    summary: 'Add a note to the timeline',
    params: idParams,
    body: z.object({ text: noteSchema.min(1) }),
  }),
  resolve: endpoint({
    ...acting,
    path: '/incidents/:id/resolve',
    summary: 'Resolve an incident, which ends its strategy',
    params: idParams,
    body: versioned,
  }),
  markFalseAlarm: endpoint({
    ...acting,
    path: '/incidents/:id/false-alarm',
    summary: 'Mark a false alarm, which ends its strategy and teaches detection',
    params: idParams,
    body: versioned.extend({ reason: reasonSchema.optional() }),
  }),
};

export const worksDraftSchema = z.object({
  title: nameSchema,
  segmentId: z.uuid().describe('Where the works begin, in the direction of travel'),
  lengthM: queueLengthSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
});

export const plannedWorksSchema = placeSchema.extend({
  ...worksDraftSchema.omit({ segmentId: true }).shape,
  id: z.uuid(),
  enteredBy: z.string(),
  version: versionSchema.describe('Changes with each edit, in no order'),
});
export type PlannedWorks = z.infer<typeof plannedWorksSchema>;

const works = { topic: 'works', access: controlRoom } as const;

export const worksEndpoints = {
  list: endpoint({
    ...works,
    access: everyRole,
    method: 'GET',
    path: '/works',
    summary: 'List planned works that are under way or still to come',
    response: z.array(plannedWorksSchema),
  }),
  create: endpoint({
    ...works,
    method: 'POST',
    path: '/works',
    summary: 'Enter planned works',
    body: worksDraftSchema,
    response: plannedWorksSchema,
  }),
  update: endpoint({
    ...works,
    method: 'PUT',
    path: '/works/:id',
    summary: 'Change planned works',
    params: idParams,
    body: worksDraftSchema.extend({ version: versionSchema.optional() }),
    response: plannedWorksSchema,
  }),
  remove: endpoint({
    ...works,
    method: 'DELETE',
    path: '/works/:id',
    summary: 'Cancel planned works, or end them early',
    params: idParams,
  }),
};
