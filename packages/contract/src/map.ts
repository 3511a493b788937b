// The map's tiles, in the format of @traffic/core/map.
import { MAX_TILE_ZOOM } from '@traffic/core/map';
import { z } from 'zod';
import { horizonSchema } from './analysis';
import { endpoint, everyRole } from './endpoint';

const index = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** MAX_TILE_ZOOM - 1);
const tileParams = z.object({ z: z.coerce.number().int().min(0).max(MAX_TILE_ZOOM), x: index, y: index });

/** Macro colours the corridors, Meso every segment, and Micro the approaches of junctions. */
export const mapLevels = ['macro', 'meso', 'micro'] as const;
export type MapLevel = (typeof mapLevels)[number];

const tiles = {
  topic: 'map',
  access: everyRole,
  method: 'GET',
  params: tileParams,
  download: 'application/octet-stream',
} as const;

export const mapEndpoints = {
  roads: endpoint({
    ...tiles,
    path: '/map/roads/:z/:x/:y',
    summary: "A tile's roads. Asked for by the edition that its colours name, it may be cached for good",
    query: z.object({ edition: z.string().max(64).optional() }),
  }),
  colours: endpoint({
    ...tiles,
    path: '/map/colours/:z/:x/:y',
    summary: "The colours of a tile's roads, now (horizon 0) or as forecast",
    query: z.object({
      horizonMin: z.coerce.number().pipe(horizonSchema).default(0),
      level: z.enum(mapLevels).default('meso'),
    }),
  }),
  settings: endpoint({
    topic: 'map-settings',
    access: everyRole,
    method: 'GET',
    path: '/map/settings',
    summary: 'How this installation draws the web map',
    response: z.object({
      styleUrl: z.string().nullable().describe('A self-hosted MapLibre style to draw under the roads'),
    }),
  }),
};
