import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { openDurablePglite } from './durable-pglite';
import { migrate } from './migrate';
import { connectDatabase, openDatabase } from './open-database';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'traffic-embedded-'));
const open = (purpose = 'real', how = openDatabase) =>
  how(readSettings({ purpose, dataDir }, {}), createLog('silent'), '');
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

test('a folder in use is refused, and free again after closing', async () => {
  const first = await open();
  await expect(open()).rejects.toThrow('Another traffic process is using');
  await first.driver.close();
  await (await open()).driver.close();
});

test('every table is under row-level security', async () => {
  const database = await open();
  const unguarded = await database.asSystem((queries) =>
    queries.execute(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity`),
  );
  await database.driver.close();
  expect(unguarded).toEqual([]);
});

test('starting on a current database does not wait for the lock that a backup holds', async () => {
  const database = await open();
  const locks = await database.asSystem(async (queries) => {
    await migrate(queries);
    return queries.execute(sql`SELECT objid FROM pg_locks WHERE locktype = 'advisory'`);
  });
  await database.driver.close();
  expect(locks).toEqual([]);
});

test('a long query leaves this thread free', async () => {
  const database = await open();
  let turns = 0;
  const counting = setInterval(() => turns++, 1);
  await database.driver.withConnection((connection) =>
    connection.run('SELECT count(*) FROM generate_series(1, 1000000)'),
  );
  clearInterval(counting);
  await database.driver.close();
  expect(turns).toBeGreaterThan(1);
});

test('the demo and a real server refuse each other’s data', async () => {
  await expect(open('demo')).rejects.toThrow('belongs to a real server');
});

test('a commit is flushed to the disk before it is confirmed', async () => {
  const database = await openDurablePglite(join(dataDir, 'database'));
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await database.exec(`INSERT INTO processes VALUES (gen_random_uuid(), '', now())`);
  const flushes = fsync.mock.calls.length;
  await database.close();
  expect(flushes).toBeGreaterThan(0);
});

test('a database from a newer version is refused', async () => {
  const database = await open('real', connectDatabase);
  await database.asSystem((queries) => queries.execute(sql`INSERT INTO meta.migrations VALUES (999)`));
  await database.driver.close();
  await expect(open()).rejects.toThrow('The database is from a newer version');
});
