// A backup moves a whole city from the embedded database to PostgreSQL and back.
import { callerFor } from '@traffic/contract/client';
import { keyEndpoints } from '@traffic/contract/identity';
import { startServer } from '@traffic/server';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runCommand, scratchFolder } from '../support/command';
import { stopDevices } from '../support/field';
import { furnishCity, readStored } from '../support/furnished-city';
import { startPostgres } from '../support/postgres';
import { startStandIn } from '../support/stand-in';

const DAY = '2026-10-06';
const scratch = scratchFolder();
const at = (name) => join(scratch.path, name);
const traffic = (command, file, folder, env = {}) => runCommand([command, at(file), '--data', at(folder)], { env });
let postgres, original, ids, stored;

beforeAll(async () => {
  postgres = await startPostgres();
  original = await startStandIn({ dataDir: at('original'), startMs: Date.parse(`${DAY}T09:00:30Z`) });
  ({ ids } = await furnishCity(original, 'Işık "çift" \\ \u2028'));
  stored = await readStored(original.supervisor, ids, DAY);
  await stopDevices();
  expect((await traffic('backup', 'first', 'original')).stderr).toContain('Another traffic process is using');
  await original.close();
  expect(await traffic('backup', 'first', 'original')).toMatchObject({ code: 0 });
}, 240_000);
afterAll(async () => {
  await postgres.stop();
  scratch.remove();
});

async function expectWhole(options) {
  const server = await startServer({ purpose: 'real', clock: original.clock, ...options });
  try {
    const supervisor = callerFor({ serverUrl: server.url, token: original.supervisor.token });
    expect(await readStored(supervisor, ids, DAY)).toEqual(stored);
    return await options.whileRunning?.(supervisor);
  } finally {
    await server.close();
  }
}

test('to PostgreSQL, from there while it runs, and back', async () => {
  const env = { DATABASE_URL: await postgres.newDatabase() };
  expect(await traffic('restore', 'first', 'unused', env)).toMatchObject({ code: 0 });
  await expectWhole({ environment: env, whileRunning: () => traffic('backup', 'second', 'unused', env) });
  expect(await traffic('restore', 'second', 'copy')).toMatchObject({ code: 0 });
  const whileRunning = (supervisor) => supervisor(keyEndpoints.issue, { body: { kind: 'feed', name: 'New' } });
  expect(await expectWhole({ dataDir: at('copy'), whileRunning })).toHaveProperty('secret');
  expect(statSync(at('second')).mode & 0o077).toBe(0);
});

test('nothing is overwritten, and a damaged file restores nothing', async () => {
  const env = { DATABASE_URL: await postgres.newDatabase() };
  const refusal = (text) => ({ code: 1, stderr: expect.stringMatching(new RegExp(`^[^\\n]*${text}[^\\n]*\\n$`)) });
  writeFileSync(at('notes'), 'Not a backup');
  writeFileSync(at('cut'), readFileSync(at('first')).subarray(0, -200));

  expect(await traffic('restore', 'first', 'original')).toMatchObject(refusal('already in use'));
  expect(await traffic('backup', 'notes', 'original')).toMatchObject(refusal('left alone'));
  expect(await traffic('backup', 'third', 'mistyped')).toMatchObject(refusal('Nothing is stored'));
  expect(await traffic('restore', 'notes', 'unused', env)).toMatchObject(refusal('not a backup'));
  expect(await traffic('restore', 'missing', 'unused', env)).toMatchObject(refusal('no such file'));
  expect(await traffic('restore', 'cut', 'unused', env)).toMatchObject(refusal('damaged or cut short'));
  expect(await traffic('restore', 'first', 'unused', env)).toMatchObject({ code: 0 });
  expect(existsSync(at('mistyped'))).toBe(false);
});
