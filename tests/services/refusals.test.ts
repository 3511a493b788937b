// A busy folder, a busy port and a full disk each give a clear refusal, and no damage.
import { keyEndpoints } from '@traffic/contract/identity';
import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTenantByCommand, runCommand, scratchFolder, serve } from '../support/command';
import { freePort } from '../support/free-port';
import { staffTenant } from '../support/stand-in';

const DISK_MB = 320;
const [disk, elsewhere] = [scratchFolder(), scratchFolder()];
const data = ['--data', join(disk.path, 'data')];
let server, staff;

beforeAll(async () => {
  execFileSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_MB}m`, 'tmpfs', disk.path]);
  const code = await createTenantByCommand('Refusals', data);
  server = await serve(data);
  staff = await staffTenant(server.url, code);
});
afterAll(async () => {
  await server?.stop('SIGKILL');
  execFileSync('umount', [disk.path]);
  disk.remove();
  elsewhere.remove();
});

const oneLine = (text) => ({ code: 1, stderr: expect.stringMatching(new RegExp(`^[^\\n]*${text}[^\\n]*\\n$`)) });
const issueKey = (name) => staff.supervisor(keyEndpoints.issue, { body: { kind: 'feed', name } });

test('a second process on the same folder', async () => {
  expect(await runCommand(['serve', '--port', '0', ...data])).toMatchObject(
    oneLine('Another traffic process is using'),
  );
  expect(await issueKey('After a second process')).toHaveProperty('secret');
});

test('a port in use, and a database or broker that is not there', async () => {
  const { port } = new URL(server.url);
  const start = (env, httpPort = '0') => runCommand(['serve', '--port', httpPort, '--data', elsewhere.path], { env });
  expect(await start({ TRAFFIC_MQTT_PORT: '0' }, port)).toMatchObject(
    oneLine(`Port ${port} is already in use.*--port`),
  );
  expect(await start({ TRAFFIC_MQTT_PORT: port })).toMatchObject(oneLine('already in use.*TRAFFIC_MQTT_PORT'));
  const closedPort = await freePort();
  expect(await start({ DATABASE_URL: `postgres://a:b@127.0.0.1:${closedPort}/c` })).toMatchObject(
    oneLine('Cannot reach the database'),
  );
  expect(await start({ MQTT_URL: `mqtt://127.0.0.1:${closedPort}` })).toMatchObject(oneLine('Cannot reach the broker'));
});

test('a full disk', async () => {
  const filler = join(disk.path, 'filler');
  expect(() => writeFileSync(filler, Buffer.alloc(DISK_MB * 2 ** 20))).toThrow('ENOSPC');
  await expect(issueKey('While full')).rejects.toMatchObject({
    status: 503,
    message: expect.stringContaining('disk is full'),
  });
  expect(await staff.supervisor(keyEndpoints.list)).toHaveLength(3);
  await server.stop('SIGKILL');
  expect(await runCommand(['serve', '--port', '0', ...data])).toMatchObject(oneLine('disk is full'));

  rmSync(filler);
  server = await serve(['--port', new URL(server.url).port, ...data], { env: { TRAFFIC_MQTT_PORT: '0' } });
  await issueKey('After making room');
  expect((await staff.supervisor(keyEndpoints.list)).map(({ name }) => name)).not.toContain('While full');
  expect(await staff.supervisor(keyEndpoints.list)).toHaveLength(4);
});
