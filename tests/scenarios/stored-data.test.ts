// Every stored format that was ever released must open whole. To add the fixture of a new one, run this file with
// WRITE_STORED_FIXTURE=1. Existing fixtures are never rewritten.
import { callerFor } from '@traffic/contract/client';
import { sessionEndpoints } from '@traffic/contract/identity';
import { backUp, restore, startServer } from '@traffic/server';
import { settableClock } from '@traffic/server/platform';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../support/command';
import { stopDevices } from '../support/field';
import { furnishCity, readStored } from '../support/furnished-city';
import { PASSWORD, startStandIn } from '../support/stand-in';

const DAY = '2026-10-06';
const FIXTURES = join(import.meta.dirname, '../fixtures/stored');
const migrations = readdirSync(join(import.meta.dirname, '../../apps/server/migrations')).filter((name) =>
  name.endsWith('.sql'),
);
const currentFormat = `format-${migrations.length}`;
const scratch = scratchFolder();
const locationOf = (name) => ({ dataDir: join(scratch.path, name), environment: {} });
const postgresVersionIn = ({ dataDir }) => readFileSync(join(dataDir, 'database/PG_VERSION'), 'utf8');
afterAll(scratch.remove);

async function writeFixture(folder) {
  const location = locationOf('new');
  const city = await startStandIn({ dataDir: location.dataDir, startMs: Date.parse(`${DAY}T09:00:30Z`) });
  const { ids } = await furnishCity(city, 'Işıklı');
  const shown = await readStored(city.supervisor, ids, DAY);
  await stopDevices();
  await city.close();
  mkdirSync(folder, { recursive: true });
  await backUp(location, join(folder, 'city.backup'));
  const facts = {
    nowMs: city.clock.now(),
    postgres: postgresVersionIn(location),
    email: city.supervisor.email,
    ids,
    shown,
  };
  writeFileSync(join(folder, 'expected.json.gz'), gzipSync(JSON.stringify(facts)));
}
if (process.env.WRITE_STORED_FIXTURE && !existsSync(join(FIXTURES, currentFormat)))
  await writeFixture(join(FIXTURES, currentFormat));

test('the current format has a fixture', () => {
  expect(readdirSync(FIXTURES)).toContain(currentFormat);
});

test.each(readdirSync(FIXTURES))('%s opens whole', async (format) => {
  const { nowMs, postgres, email, ids, shown } = JSON.parse(
    gunzipSync(readFileSync(join(FIXTURES, format, 'expected.json.gz'))),
  );
  const location = locationOf(format);
  await restore(location, join(FIXTURES, format, 'city.backup'));
  // Another major version could not open the data folders of that release.
  expect(postgresVersionIn(location)).toBe(postgres);

  const server = await startServer({
    purpose: 'real',
    dataDir: location.dataDir,
    clock: settableClock({ startMs: nowMs }),
  });
  onTestFinished(server.close);
  const { token } = await callerFor({ serverUrl: server.url })(sessionEndpoints.signIn, {
    body: { email, password: PASSWORD },
  });
  const stored = await readStored(callerFor({ serverUrl: server.url, token }), ids, DAY);
  expect(stored.audit.items.shift()).toMatchObject({ action: 'user.signed_in' });
  expect(stored).toMatchObject(shown);
});
