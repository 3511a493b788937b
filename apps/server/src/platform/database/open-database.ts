// Opens the database that the settings name.
import { Refusal } from '@traffic/core/text';
import type { Logger } from '../log';
import { cannotStart } from '../messages';
import type { Settings } from '../settings';
import { databaseOn, type Database, type Queries } from './database';
import { openEmbedded } from './embedded';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { installation } from './tables';

const POOL_SIZE = 10;
const QUERY_PATIENCE_MS = 60_000;

/** As it is, with no migration. */
export async function connectDatabase(settings: Settings, log: Logger, processId: string): Promise<Database> {
  const url = settings.databaseUrl;
  if (!url) return databaseOn(await openEmbedded(settings.dataDir, log));
  const driver = openPostgres({ url, processId, size: POOL_SIZE, queryPatienceMs: QUERY_PATIENCE_MS, log });
  try {
    await driver.withConnection((connection) => connection.run('SELECT 1'));
  } catch (error) {
    await driver.close();
    const cause = (error instanceof Refusal ? error.cause : error) as NodeJS.ErrnoException;
    throw cannotStart(`Cannot reach the database at DATABASE_URL: ${cause.message || cause.code}`);
  }
  return databaseOn(driver);
}

async function claimFor(queries: Queries, purpose: Settings['purpose']): Promise<void> {
  const [existing] = await queries.select().from(installation);
  if (!existing) await queries.insert(installation).values({ purpose });
  else if (existing.purpose !== purpose) {
    throw cannotStart(
      existing.purpose === 'demo'
        ? 'This data belongs to the demo, whose accounts must not reach a real server; choose another folder with --data'
        : 'This data belongs to a real server, which the demo must not touch; choose another folder with --data',
    );
  }
}

export async function openDatabase(settings: Settings, log: Logger, processId: string): Promise<Database> {
  const database = await connectDatabase(settings, log, processId);
  try {
    await database.asSystem(async (queries) => {
      await migrate(queries);
      await claimFor(queries, settings.purpose);
    });
    return database;
  } catch (error) {
    await database.driver.close();
    throw error;
  }
}
