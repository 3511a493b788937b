// Roads, their segments and the places of junctions. Signal plans and live state are in junctions.ts.
import { roadClasses, segmentLevels } from '@traffic/core/graph';
import { z } from 'zod';
import { boundsSchema } from './bounds';
import { idParams, lonLatSchema, nameSchema, textSchema, versionSchema } from './common';
import { endpoint, everyRole, supervisorOnly } from './endpoint';

export * from './network-files';

export const MAX_APPROACHES = 16;
export const MAX_DRAWN_POINTS = 500;

const speedSchema = z.number().min(5).max(200);
const placeQuery = z.object({ lon: z.coerce.number().min(-180).max(180), lat: z.coerce.number().min(-90).max(90) });

export const networkSummarySchema = z.object({
  version: versionSchema.describe('Rises whenever a segment or a junction changes'),
  segments: z.int(),
  lengthKm: z.number().describe('Each direction counts'),
  junctions: z.int(),
  fromOpenStreetMap: z.boolean().describe('Whoever shows the roads must then credit OpenStreetMap'),
  bounds: boundsSchema.nullable().describe('Of the roads and junctions; null when there are none'),
});
export type NetworkSummary = z.infer<typeof networkSummarySchema>;

export const segmentSchema = z.object({
  id: z.uuid(),
  tenantId: z.uuid(),
  providerId: z.string().describe('The `segment_id` that readings use'),
  roadName: z.string().describe('Empty when the road has no name'),
  geometry: z.object({ type: z.literal('LineString'), coordinates: z.array(lonLatSchema) }),
  bearingDeg: z.number(),
  lengthM: z.int(),
  freeFlowKmh: z.number(),
  limitKmh: z.int(),
  lanes: z.int(),
  roadClass: z.enum(roadClasses),
  level: z.enum(segmentLevels),
  twoWay: z.boolean(),
  archived: z.boolean().describe('Deleted, and kept for its history'),
});
export type Segment = z.infer<typeof segmentSchema>;

const roadFactsSchema = z.object({
  roadName: textSchema(120),
  roadClass: z.enum(roadClasses),
  limitKmh: speedSchema.int(),
  freeFlowKmh: speedSchema,
  lanes: z.int().min(1).max(12).describe('In each direction'),
});

export const drawnRoadSchema = roadFactsSchema.partial().extend({
  roadName: nameSchema,
  points: z.array(lonLatSchema).min(2).max(MAX_DRAWN_POINTS).describe('In driving order; a point on a road joins it'),
  twoWay: z.boolean().default(false),
  joinsCrossings: z.boolean().default(true).describe('False for a bridge or a tunnel'),
});
export type DrawnRoad = z.infer<typeof drawnRoadSchema>;

export const editScopes = ['segment', 'road'] as const;
export type EditScope = (typeof editScopes)[number];
const scopeSchema = z
  .enum(editScopes)
  .default('segment')
  .describe('`road` is the whole unbroken road of this name, in both directions');
export const segmentEditSchema = roadFactsSchema.partial().extend({ scope: scopeSchema });
export type SegmentEdit = z.infer<typeof segmentEditSchema>;

export const roadMatchSchema = z.object({
  name: z.string(),
  segmentId: z.uuid().describe('A segment near the middle of the road'),
  location: lonLatSchema,
  bounds: boundsSchema,
  lengthM: z.number(),
});
export type RoadMatch = z.infer<typeof roadMatchSchema>;

const armSchema = z.object({
  name: textSchema(120),
  bearingDeg: z.number().min(0).lt(360).describe('Direction of travel at the stop line, clockwise from north'),
});
const placedArmSchema = armSchema.extend({
  segmentIds: z.array(z.uuid()).describe('From the stop line backwards; empty where no road is mapped'),
});
const siteSchema = z.object({ name: z.string(), location: lonLatSchema, approaches: z.array(placedArmSchema) });
export const junctionSiteSchema = siteSchema.extend({ id: z.uuid(), version: versionSchema });
export type JunctionSiteView = z.infer<typeof junctionSiteSchema>;

export const junctionInputSchema = z.object({
  name: nameSchema,
  location: lonLatSchema,
  approaches: z.array(armSchema).min(1).max(MAX_APPROACHES).optional().describe('Found from the roads when left out'),
});
export type JunctionInput = z.infer<typeof junctionInputSchema>;

const reads = { topic: 'network', access: everyRole, method: 'GET' } as const;
const setup = { topic: 'network', access: supervisorOnly } as const;
const changedSchema = z.object({ segments: z.int().describe('How many were changed') });

export const networkEndpoints = {
  summary: endpoint({
    ...reads,
    path: '/network',
    summary: 'The size and extent of the network',
    response: networkSummarySchema,
  }),
  export: endpoint({
    ...reads,
    path: '/network/export',
    summary: 'The network as GeoJSON, with the segment ids that readings use',
    download: 'application/geo+json',
  }),
  searchRoads: endpoint({
    ...reads,
    path: '/roads',
    summary: 'Find roads by name, ignoring case and accents',
    query: z.object({ search: textSchema(120).default(''), limit: z.coerce.number().int().min(1).max(50).default(10) }),
    response: z.array(roadMatchSchema),
  }),
  drawRoad: endpoint({
    ...setup,
    method: 'POST',
    path: '/roads',
    summary: 'Add a road, which is cut into 50 m segments',
    body: drawnRoadSchema,
    response: z.array(segmentSchema),
  }),
  snap: endpoint({
    ...reads,
    path: '/network/snap',
    summary: 'The nearest segment, and the point at which a drawn road would join it',
    query: placeQuery.extend({ radiusM: z.coerce.number().positive().max(500).default(15) }),
    response: z.object({ match: z.object({ point: lonLatSchema, segment: segmentSchema }).nullable() }),
  }),
};

export const segmentEndpoints = {
  list: endpoint({
    ...reads,
    path: '/segments',
    summary: 'List the segments in use, a page at a time',
    query: z.object({
      from: z.coerce.number().int().min(0).default(0),
      limit: z.coerce.number().int().min(1).max(2000).default(200),
      providerId: textSchema(100).optional(),
    }),
    response: z.object({
      items: z.array(segmentSchema),
      next: z.int().nullable().describe('Pass as `from` for the next page'),
    }),
  }),
  get: endpoint({
    ...reads,
    path: '/segments/:id',
    summary: 'Read a segment',
    params: idParams,
    response: segmentSchema,
  }),
  road: endpoint({
    ...reads,
    path: '/segments/:id/road',
    summary: 'A segment with the whole unbroken road that it is on',
    params: idParams,
    response: z.object({
      segment: segmentSchema,
      road: z.object({
        segments: z.int().describe('In both directions'),
        lengthM: z.number(),
        line: z.array(lonLatSchema),
      }),
    }),
  }),
  edit: endpoint({
    ...setup,
    method: 'PATCH',
    path: '/segments/:id',
    summary: 'Edit a segment or its whole road',
    params: idParams,
    body: segmentEditSchema,
    response: changedSchema,
  }),
  archive: endpoint({
    ...setup,
    method: 'DELETE',
    path: '/segments/:id',
    summary: 'Delete a segment or its whole road; the history is kept',
    params: idParams,
    query: z.object({ scope: scopeSchema }),
    response: changedSchema,
  }),
};

export const junctionSiteEndpoints = {
  list: endpoint({
    ...reads,
    path: '/network/junctions',
    summary: 'List where the junctions are',
    response: z.array(junctionSiteSchema.omit({ approaches: true }).extend({ approachCount: z.int() })),
  }),
  get: endpoint({
    ...reads,
    path: '/network/junctions/:id',
    summary: 'Read a junction’s place and approaches',
    params: idParams,
    response: junctionSiteSchema,
  }),
  suggest: endpoint({
    ...setup,
    method: 'GET',
    path: '/network/junction-suggestion',
    summary: 'The name and approaches that a junction at this point would have',
    query: placeQuery.extend({ junctionId: z.uuid().optional().describe('The junction that is being moved') }),
    response: siteSchema,
  }),
  create: endpoint({
    ...setup,
    method: 'POST',
    path: '/network/junctions',
    summary: 'Add a junction',
    body: junctionInputSchema,
    response: junctionSiteSchema,
  }),
  update: endpoint({
    ...setup,
    method: 'PUT',
    path: '/network/junctions/:id',
    summary: 'Rename or move a junction, or change its approaches',
    params: idParams,
    body: junctionInputSchema.extend({ version: versionSchema }),
    response: junctionSiteSchema,
  }),
  remove: endpoint({
    ...setup,
    method: 'DELETE',
    path: '/network/junctions/:id',
    summary: 'Delete a junction',
    params: idParams,
  }),
};
