// Importing a road network from a file: upload, preview, confirm.
import { z } from 'zod';
import { boundsSchema } from './bounds';
import { idParams, phraseSchema } from './common';
import { endpoint, supervisorOnly } from './endpoint';

/** Gzipped or not. The export of a million segments takes about 330 MB. */
export const MAX_NETWORK_FILE_BYTES = 500 * 2 ** 20;

export const importModes = ['add', 'replace'] as const;
export type ImportMode = (typeof importModes)[number];

export const importPreviewSchema = z.object({
  segments: z.int().describe('In the file'),
  lengthKm: z.number(),
  junctions: z.int(),
  bounds: boundsSchema.nullable(),
  warnings: z.array(phraseSchema),
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  archived: z.int().describe('Segments that the file covers under other ids or, when replacing, does not hold'),
  junctionsAdded: z.int(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const networkImportSchema = z.object({
  id: z.uuid(),
  mode: z.enum(importModes),
  state: z.enum(['reading', 'ready', 'saving', 'done', 'failed']),
  progress: z.number().describe('Of reading or saving, from 0 to 1'),
  preview: importPreviewSchema.nullable(),
  failure: phraseSchema.nullable(),
});
export type NetworkImport = z.infer<typeof networkImportSchema>;

const imports = { topic: 'network-imports', access: supervisorOnly } as const;

export const importEndpoints = {
  start: endpoint({
    ...imports,
    method: 'POST',
    path: '/network/imports',
    summary: 'Upload a GeoJSON or OpenStreetMap file. Poll until it is `ready`; nothing changes until you confirm',
    query: z.object({
      mode: z.enum(importModes).default('add').describe('`replace` archives the roads not in the file'),
    }),
    upload: { maxBytes: MAX_NETWORK_FILE_BYTES },
    response: networkImportSchema,
  }),
  get: endpoint({
    ...imports,
    method: 'GET',
    path: '/network/imports/:id',
    summary: 'The progress and preview of an import',
    params: idParams,
    response: networkImportSchema,
  }),
  confirm: endpoint({
    ...imports,
    method: 'POST',
    path: '/network/imports/:id/confirm',
    summary: 'Store a previewed import, all or nothing. Poll until it is `done` or `failed`',
    params: idParams,
    response: networkImportSchema,
  }),
  cancel: endpoint({
    ...imports,
    method: 'DELETE',
    path: '/network/imports/:id',
    summary: 'Drop an import',
    params: idParams,
  }),
};
