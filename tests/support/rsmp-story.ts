// What happens at one RSMP junction during a shift. Between them, these use every command that the driver can send.
import { callerFor } from '@traffic/contract/client';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { priorityEndpoints, trackerEndpoints, vehicleEndpoints } from '@traffic/contract/priority';
import { cycleSecOf } from '@traffic/core/plans';
import { samplePoint } from '@traffic/core/sample-networks';
import { expect } from 'vitest';
import { buildIncidentTown } from './incident-town';
import { feedSpeeds } from './readings';
import { addRsmpJunction } from './rsmp';
import type { TestCity } from './stand-in';

export async function connectRsmpJunction(city: TestCity, changes = {}, unsupported: string[] = []) {
  const town = await buildIncidentTown(city);
  const site = await addRsmpJunction(city, town.junctionAt(400).id, changes);
  for (const code of unsupported) site.unsupported.add(code);
  await site.link.connect();
  await site.eventually(async () => (await site.read()).controller?.confirmed).toBe(true);
  return Object.assign(site, { town });
}
type Site = Awaited<ReturnType<typeof connectRsmpJunction>>;

export async function changeModes(site: Site): Promise<void> {
  await site.setMode({ mode: 'fixed' });
  await site.eventually(() => site.statuses()).toMatchObject({ S0009: 'True', S0014: '2', S0034: '2' });
  await site.setMode({ mode: 'manual', phase: 1, minutes: 5 });
  await site.eventually(() => site.state).toMatchObject({ following: 'hold', phase: 1, stage: 'green' });
  await site
    .eventually(async () => (await site.read()).live)
    .toMatchObject({ mode: 'manual', phase: 1, lamps: site.state!.lamps });
  await site.setMode({ mode: 'fixed' });
  await site.eventually(() => site.state?.following).toBe('timing');
}

export async function shortenGreens(city: TestCity, site: Site): Promise<void> {
  const { id, planId } = await site.setMode({ mode: 'fixed' });
  const greensSec = site.plan.phases.map(({ minGreenSec }) => minGreenSec);
  await city.operator(junctionEndpoints.setTiming, { params: { id }, body: { planId, greensSec, reason: 'Night' } });
}

/** Once with success and End; then with a controller that acknowledges its new greens and ignores them. */
export async function applyAndRollBack(city: TestCity, site: Site): Promise<void> {
  await site.setMode({ mode: 'fixed' });
  await site.eventually(async () => (await site.read()).controller?.confirmed).toBe(true);
  await site.eventually(() => site.statuses().S0028).toBe(`2-${cycleSecOf(site.plan)}`);
  const ownBands = site.statuses().S0023;
  await feedSpeeds(city, 45, 3);
  const desk = await site.town.raise({ severity: 3 });

  await desk.apply();
  await site.eventually(async () => (await desk.latest()).state).toBe('active');
  expect(site.statuses().S0023).not.toBe(ownBands);
  await desk.end();
  await site.eventually(() => site.statuses().S0023).toBe(ownBands);

  site.ignored.add('M0014');
  await desk.change('bottleneck');
  await desk.apply();
  await expect.poll(async () => (await desk.latest()).state).toBe('failed');
  site.ignored.clear();
  await site.eventually(async () => (await site.read()).controller?.confirmed).toBe(true);
  expect(site.statuses()).toMatchObject({ S0023: ownBands, S0028: `2-${cycleSecOf(site.plan)}` });
}

/** An ambulance comes from the west, waits for its green, and drives on. */
export async function passAmbulance(city: TestCity, site: Site): Promise<void> {
  const callSign = `AMB-${city.clock.now() % 1e6}`;
  const body = { callSign, kind: 'ambulance', trackerId: callSign, active: true } as const;
  const { secret, vehicle } = await city.supervisor(vehicleEndpoints.create, { body });
  const tracker = callerFor({ serverUrl: city.url, token: secret });
  let eastM = 230;
  const driveOn = (limitM: number) => {
    eastM = Math.min(limitM, eastM + 12);
    const [lon, lat] = samplePoint(eastM, 0);
    const fix = { lon, lat, speedKmh: 43, headingDeg: 90, at: new Date(city.clock.now()).toISOString() };
    return tracker(trackerEndpoints.sendFix, { body: fix });
  };
  const lastEvent = async () =>
    (await city.operator(priorityEndpoints.events, { query: { junctionId: site.body.junctionId } })).items[0];

  await site
    .eventually(() => driveOn(380).then(lastEvent))
    .toMatchObject({ vehicleId: vehicle.id, outcome: 'granted', greenAt: expect.any(String) });
  await site.eventually(() => driveOn(380).then(() => site.state?.following)).toBe('priority');
  await site.eventually(() => driveOn(520).then(() => site.state?.following)).not.toBe('priority');
  expect(site.statuses()).toMatchObject({ S0033: [], S0035: [] });
}
