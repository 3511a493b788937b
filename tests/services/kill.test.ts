// kill -9 in mid-write, twenty times on each database.
import { deviceEndpoints } from '@traffic/contract/devices';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { trafficEndpoints } from '@traffic/contract/traffic';
import { seededRandom } from '@traffic/core/random';
import { minuteAt, minuteToIso } from '@traffic/core/time';
import { SimulatedSign } from '@traffic/simulator/field';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, test } from 'vitest';
import { createTenantByCommand, scratchFolder, serve } from '../support/command';
import { freePort } from '../support/free-port';
import { deskOf } from '../support/incident-town';
import { liveCity } from '../support/live-city';
import { startPostgres } from '../support/postgres';

const KILLS = 20;
const MINUTES_WRITTEN = 20;
let postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.stop());

/** Keeps writing until the server goes, and returns what it acknowledged. */
async function writeUntilKilled(write, counter) {
  const acknowledged = [];
  try {
    for (;;) acknowledged.push(await write(counter.next++));
  } catch (error) {
    if (error.status) throw error;
  }
  return acknowledged;
}

test.concurrent.for(['embedded', 'PostgreSQL'])(
  'on the %s database nothing acknowledged is lost, and holds and deadlines resume',
  { timeout: 900_000 },
  async (kind, { expect, onTestFinished }) => {
    const scratch = scratchFolder();
    const env = {
      TRAFFIC_MQTT_PORT: String(await freePort()),
      DATABASE_URL: kind === 'embedded' ? '' : await postgres.newDatabase(),
    };
    const args = ['--data', scratch.path];
    const code = await createTenantByCommand('Kill', args, { env });
    args.push('--port', String(await freePort()));
    let server = await serve(args, { env });
    onTestFinished(() => server.stop('SIGKILL').then(scratch.remove));
    const city = await liveCity(server, code);
    onTestFinished(city.stop);

    const { holdEndsAt } = await city.setMode({ mode: 'manual', phase: 1, minutes: 30 });
    // This sign never answers, so the strategy can only end by its deadline.
    const { device, credential } = await city.supervisor(deviceEndpoints.create, {
      body: { kind: 'speed_sign', name: 'Silent', segmentId: city.segments[2].id },
    });
    const { link } = new SimulatedSign({ brokerUrl: server.mqttUrl, credential }, 'speed_sign');
    link.conduct = 'ignore';
    await link.connect();
    onTestFinished(() => link.disconnect());
    await expect
      .poll(() => city.operator(deviceEndpoints.get, { params: { id: device.id } }))
      .toMatchObject({ link: 'online' });
    const body = { type: 'accident', severity: 1, segmentIds: [city.segments[9].id] };
    const desk = deskOf(city.operator, (await city.detector(incidentEndpoints.detect, { body })).id);
    await desk.apply();
    expect(await desk.latest()).toMatchObject({ type: 'vsl', state: 'applying' });

    const firstMinute = minuteAt(Date.now()) - 1;
    const addNote = async (n) => {
      await city.operator(incidentEndpoints.addNote, { params: desk.params, body: { text: `Note ${n}.` } });
      await sleep(40);
      return `Note ${n}.`;
    };
    const addReading = async (n) => {
      const [segment, minute] = [
        n % city.segments.length,
        firstMinute - (Math.floor(n / city.segments.length) % MINUTES_WRITTEN),
      ];
      const speedKmh = 10 + ((segment + minute) % 30);
      await city.feedOne(segment, speedKmh, minute);
      return { segment, minute, speedKmh };
    };
    const [notes, readings, counters, random] = [[], [], [{ next: 0 }, { next: 0 }], seededRandom(1)];
    for (let kill = 0; kill < KILLS; kill++) {
      notes.push(await addNote(counters[0].next++));
      readings.push(await addReading(counters[1].next++));
      const writing = Promise.all([writeUntilKilled(addNote, counters[0]), writeUntilKilled(addReading, counters[1])]);
      await sleep(random.between(20, 300));
      await server.stop('SIGKILL');
      const [newNotes, newReadings] = await writing;
      notes.push(...newNotes);
      readings.push(...newReadings);
      server = await serve(args, { env });
    }

    const timeline = JSON.stringify((await desk.detail()).timeline);
    expect(notes.filter((note) => !timeline.includes(note))).toEqual([]);
    for (const { segment, minute, speedKmh } of readings) {
      const stored = await city.operator(trafficEndpoints.segmentReadings, {
        params: { id: city.segments[segment].id },
      });
      expect(stored.readings).toContainEqual(expect.objectContaining({ minute: minuteToIso(minute), speedKmh }));
    }
    expect(await city.readJunction()).toMatchObject({ mode: 'manual', holdEndsAt });
    await expect.poll(() => city.controller.state).toMatchObject({ following: 'hold', phase: 1 });
    await expect.poll(async () => (await desk.latest()).state, { timeout: 70_000 }).toBe('failed');
    expect([...city.faultsSeen]).toEqual([]);
  },
);
