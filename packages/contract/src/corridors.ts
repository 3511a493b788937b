// Corridors: chains of junctions that can share a cycle.
import { z } from 'zod';
import { idParams, lonLatSchema, nameSchema, phraseSchema, reasonSchema, versionSchema } from './common';
import { controlRoom, endpoint, everyRole, supervisorOnly } from './endpoint';
import { junctionSummarySchema } from './junctions';

const MAX_CORRIDOR_JUNCTIONS = 40;

export const corridorInputSchema = z.object({
  name: nameSchema,
  junctionIds: z.array(z.uuid()).min(2).max(MAX_CORRIDOR_JUNCTIONS).describe('In driving order'),
  baselineTravelSec: z.int().min(1).max(14_400).nullable().default(null).describe('Null for the time at free flow'),
});
export type CorridorInput = z.infer<typeof corridorInputSchema>;

export const corridorSummarySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  version: versionSchema,
  junctionIds: z.array(z.uuid()),
  coordinationOn: z.boolean(),
  lengthM: z.number(),
  baselineTravelSec: z.number(),
  /** From the first junction to the last; null with no fresh readings. */
  travelSec: z.number().nullable(),
  /** The share of the road, 0 to 1, that the travel time rests on. */
  measuredShare: z.number(),
  path: z.array(lonLatSchema),
});
export type CorridorSummary = z.infer<typeof corridorSummarySchema>;

const greenWindowSchema = z.object({ startSec: z.number(), durationSec: z.number() });

export const corridorStopSchema = junctionSummarySchema
  .pick({ id: true, name: true, location: true, state: true, obstacle: true })
  .extend({
    /** Along the corridor from its first junction. */
    distanceM: z.number(),
    /** Driving time from the first junction, and back from the last. */
    outboundSec: z.number(),
    inboundSec: z.number().nullable(),
    offsetSec: z.number(),
    /** When each direction has green, in seconds of the common cycle. */
    outboundGreens: z.array(greenWindowSchema),
    inboundGreens: z.array(greenWindowSchema),
    /** Its green is cut, to protect a full road ahead. */
    metered: z.boolean(),
    /** Why it is not following the corridor now. */
    note: phraseSchema.nullable(),
  });
export type CorridorStop = z.infer<typeof corridorStopSchema>;

export const corridorDetailSchema = corridorSummarySchema.extend({
  segmentIds: z.array(z.uuid()),
  baselineIsFreeFlow: z.boolean(),
  /** The offset plan in force, or the one that switching on would bring. */
  cycleSec: z.number(),
  favoured: z.enum(['outbound', 'inbound']),
  stops: z.array(corridorStopSchema),
});
export type CorridorDetail = z.infer<typeof corridorDetailSchema>;

const read = { topic: 'corridors', access: everyRole, method: 'GET' } as const;
const edit = { topic: 'corridors', access: supervisorOnly } as const;

export const corridorEndpoints = {
  list: endpoint({ ...read, path: '/corridors', summary: 'List corridors', response: z.array(corridorSummarySchema) }),
  get: endpoint({
    ...read,
    path: '/corridors/:id',
    summary: 'Read a corridor with its offset plan',
    params: idParams,
    response: corridorDetailSchema,
  }),
  setCoordination: endpoint({
    ...edit,
    access: controlRoom,
    method: 'PUT',
    path: '/corridors/:id/coordination',
    summary: 'Switch coordination on or off',
    params: idParams,
    body: z.object({ on: z.boolean(), reason: reasonSchema, version: versionSchema.optional() }),
    response: corridorDetailSchema,
  }),
  create: endpoint({
    ...edit,
    method: 'POST',
    path: '/corridors',
    summary: 'Add a corridor; its segments are the road between its junctions',
    body: corridorInputSchema,
    response: corridorDetailSchema,
  }),
  update: endpoint({
    ...edit,
    method: 'PUT',
    path: '/corridors/:id',
    summary: 'Rename a corridor or change its junctions',
    params: idParams,
    body: corridorInputSchema.extend({ version: versionSchema.optional() }),
    response: corridorDetailSchema,
  }),
  remove: endpoint({
    ...edit,
    method: 'DELETE',
    path: '/corridors/:id',
    summary: 'Delete a corridor',
    params: idParams,
  }),
};
