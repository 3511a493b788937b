import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { callerFor } from '@traffic/contract/client';
import { corridorEndpoints } from '@traffic/contract/corridors';
import { deviceEndpoints } from '@traffic/contract/devices';
import { sessionEndpoints } from '@traffic/contract/identity';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { priorityEndpoints } from '@traffic/contract/priority';
import { publicationEndpoints } from '@traffic/contract/publication';
import { straightRoad } from '@traffic/core/sample-networks';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { runCommand, scratchFolder, startCommand } from '../support/command';

const SLOW = { timeout: 400_000 };
const folder = scratchFolder();
const running = new Set<ReturnType<typeof startCommand>>();
afterEach(() => Promise.all([...running].map((command) => command.stop())));
afterAll(folder.remove);

async function startDemo(data: string, ...more: string[]) {
  const command = startCommand(['demo', '--port', '0', '--data', join(folder.path, data), ...more]);
  running.add(command);
  const [, serverUrl] = await command.printed(/running at (\S+)[^]+planner@\S+ +\S+\n/);
  async function signIn(role: string) {
    const [, email, password] = new RegExp(`${role} +(\\S+) +(\\S+)`).exec(command.output.stdout)!;
    const account = await callerFor({ serverUrl })(sessionEndpoints.signIn, { body: { email, password } });
    expect(account).toMatchObject({ user: { role }, tenant: { simulated: true } });
    return callerFor({ serverUrl, token: account.token });
  }
  return { ...command, signIn };
}

function fileWith(name: string, content: string): string {
  writeFileSync(join(folder.path, name), content);
  return join(folder.path, name);
}

describe('traffic demo', SLOW, () => {
  test('opens a working town with an accident that the detector has found, and carries on after a restart', async () => {
    const demo = await startDemo('town');
    const [operator] = await Promise.all(['operator', 'supervisor', 'planner'].map(demo.signIn));
    const patiently = { timeout: 180_000, interval: 500 };
    const incidents = (call = operator) => call(incidentEndpoints.list);
    await expect.poll(incidents, patiently).toMatchObject([{ type: 'accident', status: 'detected' }]);
    const [{ id }] = await incidents();
    expect(await operator(corridorEndpoints.list)).toHaveLength(2);
    const outOfControl = async (call) => (await call(junctionEndpoints.list)).filter(({ obstacle }) => obstacle);
    await expect.poll(() => outOfControl(operator), patiently).toEqual([]);
    const outcomes = async () => (await operator(priorityEndpoints.events)).items.map(({ outcome }) => outcome);
    await expect.poll(outcomes, patiently).toContain('granted');
    const { tenant } = await operator(sessionEndpoints.account);
    const page = await operator(publicationEndpoints.publicPage, { params: { tenantId: tenant.id } });
    expect(new TextDecoder().decode(page)).toContain('This city is simulated');
    const devices = await operator(deviceEndpoints.list);
    expect((await demo.stop()).code).toBe(0);

    const again = await (await startDemo('town')).signIn('operator');
    expect(await again(deviceEndpoints.list)).toHaveLength(devices.length);
    await expect.poll(() => outOfControl(again), patiently).toEqual([]);
    expect((await incidents(again)).map((incident) => incident.id)).toContain(id);
  });

  test('stops when only the npm that started it is told to', async () => {
    const road = fileWith('short.geojson', JSON.stringify(straightRoad(300)));
    const args = ['--port', '0', '--data', join(folder.path, 'by-npm'), '--network', road];
    const npm = startCommand(args, { program: ['npm', 'start', '--'] });
    running.add(npm);
    const [, serverUrl] = await npm.printed(/running at (\S+)/);
    // This waits for the output to close, which the demo shares with npm.
    await npm.stop();
    await expect(fetch(serverUrl)).rejects.toThrow();
  });

  test('names what is wrong with a network file, runs one with no signals, and keeps to it', async () => {
    const refusal = (file: string) =>
      runCommand(['demo', '--port', '0', '--data', join(folder.path, 'own'), '--network', file]);
    expect(await refusal('nowhere.geojson')).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('no such file'),
    });
    const broken = await refusal(fileWith('broken.geojson', '{"type":"FeatureCollection","features":['));
    expect(broken).toMatchObject({ code: 1, stderr: expect.not.stringContaining('Unexpected fault') });

    const road = fileWith('road.geojson', JSON.stringify(straightRoad(1500)));
    const demo = await startDemo('own', '--network', road);
    expect(await (await demo.signIn('operator'))(junctionEndpoints.list)).toEqual([]);
    await demo.stop();
    const other = await refusal(fileWith('other.geojson', readFileSync(road, 'utf8').replace('Sahil', 'Liman')));
    expect(other).toMatchObject({ code: 1, stderr: expect.stringContaining('another network') });
  });
});
