// Work that the command line does on stored data, with no server running in this process.
import { randomUUID } from 'node:crypto';
import type { Queries, Settings } from '../platform';
import type { openDatabase } from '../platform/database/open-database';
import { createLog } from '../platform/log';
import { readSettings } from '../platform/settings';

export interface DataLocation {
  dataDir: string;
  environment: Record<string, string | undefined>;
}

/** Runs `work` in one transaction that sees every tenant. */
export async function withData<Result>(
  { dataDir, environment }: DataLocation,
  open: typeof openDatabase,
  work: (queries: Queries, settings: Settings) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings({ purpose: 'real', dataDir }, environment);
  const database = await open(settings, createLog('silent'), randomUUID());
  return database.asSystem((queries) => work(queries, settings)).finally(() => database.driver.close());
}
