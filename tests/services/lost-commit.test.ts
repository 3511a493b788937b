// The database stores a change, and the connection breaks before its answer arrives.
import { vehicleEndpoints } from '@traffic/contract/priority';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../support/postgres';
import { startStandIn } from '../support/stand-in';

const MARK = 'Unanswered';

/** Cuts the first connection that commits a change holding MARK, as its answer comes back. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const port = Number(url.port);
  let hasCut = false;
  const relay = createServer((server) => {
    const database = connect(port, url.hostname);
    let [marked, committing] = [false, false];
    server.on('data', (bytes) => {
      marked ||= bytes.includes(MARK);
      committing = marked && bytes.includes('COMMIT');
      database.write(bytes);
    });
    database.on('data', (bytes) => {
      if (hasCut || !committing) return server.write(bytes);
      hasCut = true;
      server.destroy();
    });
    server.on('error', () => {}).on('close', () => database.end());
    database.on('error', () => {}).on('close', () => server.end());
  });
  await once(relay.listen(0, url.hostname), 'listening');
  onTestFinished(() => void relay.close());
  url.port = String(relay.address().port);
  return url.href;
}

test('a change whose commit was never answered shows up, and the tenant works on', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const city = await startStandIn({ environment: { DATABASE_URL: await relayTo(await postgres.newDatabase()) } });
  onTestFinished(city.close);
  const add = (callSign) =>
    city.supervisor(vehicleEndpoints.create, { body: { callSign, kind: 'fire', trackerId: callSign, active: true } });
  const callSigns = async () => (await city.supervisor(vehicleEndpoints.list)).map(({ callSign }) => callSign).sort();

  await expect(add(MARK)).rejects.toMatchObject({ status: 503 });
  await expect.poll(callSigns).toEqual([MARK]);
  await add('Next');
  expect(await callSigns()).toEqual(['Next', MARK]);
});
