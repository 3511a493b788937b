import { alertEndpoints } from '@traffic/contract/alerts';
import { callerFor } from '@traffic/contract/client';
import { deviceEndpoints } from '@traffic/contract/devices';
import { priorityEndpoints, trackerEndpoints, vehicleEndpoints } from '@traffic/contract/priority';
import { frameOf, MAX_MESSAGE_CHARS, versionMessage } from '@traffic/contract/rsmp';
import { samplePoint } from '@traffic/core/sample-networks';
import { connect } from 'node:net';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addRsmpJunction, SECURITY_CODE, withRsmp } from '../support/rsmp';
import {
  applyAndRollBack,
  changeModes,
  connectRsmpJunction,
  passAmbulance,
  shortenGreens,
} from '../support/rsmp-story';
import { startStandIn } from '../support/stand-in';

let standIn, city;
beforeAll(async () => void (standIn = await startStandIn(withRsmp)));
beforeEach(async () => void (city = await standIn.addTenant()));
afterAll(() => standIn.close());

const controllerOf = async (site) => (await site.read()).controller;
const alertKinds = async () => (await city.operator(alertEndpoints.list)).items.map(({ kind }) => kind);

test('a mode change passes through, even where the optional S0034 is refused', async () => {
  const site = await connectRsmpJunction(city);
  site.unsupported.add('S0034');
  await changeModes(site);
});

test('a strategy passes through, and an acknowledged change that has no effect rolls it back', async () => {
  await applyAndRollBack(city, await connectRsmpJunction(city));
});

test('emergency priority uses a priority request, and an emergency route only where that is refused', async () => {
  const site = await connectRsmpJunction(city);
  await passAmbulance(city, site);
  expect(site.commandCodes()).not.toContain('M0005');
  site.unsupported.add('M0022');
  await passAmbulance(city, site);
  expect(site.commandCodes()).toContain('M0005');
});

test('priority on an approach that is not mapped is denied as unsupported', async () => {
  const site = await connectRsmpJunction(city, { approaches: Array(4).fill({ signalGroupId: '', route: null }) });
  const body = { callSign: 'AMB 1', kind: 'ambulance', trackerId: 'one', active: true } as const;
  const { secret } = await city.supervisor(vehicleEndpoints.create, { body });
  const [lon, lat] = samplePoint(250, 0);
  await callerFor({ serverUrl: city.url, token: secret })(trackerEndpoints.sendFix, {
    body: { lon, lat, speedKmh: 43, headingDeg: 90 },
  });
  await site
    .eventually(async () => (await city.operator(priorityEndpoints.events)).items)
    .toMatchObject([{ outcome: 'denied', cause: 'unsupported' }]);
});

test('nothing is switched on whose status cannot be read back, since it could never be switched off', async () => {
  const site = await connectRsmpJunction(city, {}, ['S0033', 'S0003']);
  await passAmbulance(city, site);
  await site.setMode({ mode: 'manual', phase: 0 });
  await site.eventually(async () => (await controllerOf(site)).refusal?.en).toContain('S0003');
  expect(site.commandCodes().filter((code) => code === 'M0006' || code === 'M0022')).toEqual([]);
});

test('greens are shortened before the cycle is, on a new connection too', async () => {
  const site = await connectRsmpJunction(city);
  await site.link.disconnect();
  await site.eventually(async () => (await controllerOf(site)).link).toBe('no_contact');
  await shortenGreens(city, site);
  site.received.length = 0;
  await site.link.connect();
  await site.eventually(() => site.commandCodes().filter((code) => /M001[48]/.test(code))).toEqual(['M0014', 'M0018']);
});

test('a held controller can be renamed undisturbed but not mapped anew, and a deleted one is let go', async () => {
  const site = await connectRsmpJunction(city);
  const params = { id: site.deviceId };
  const update = (changes) => city.supervisor(deviceEndpoints.update, { params, body: { ...site.body, ...changes } });
  await site.setMode({ mode: 'manual', phase: 0 });
  await site.eventually(() => site.statuses().S0003).toContain('1');
  expect(await update({ name: 'Renamed' })).toMatchObject({ name: 'Renamed', link: 'online' });
  await expect(update({ settings: { ...site.body.settings, timePlan: 3 } })).rejects.toThrow('under a hold');

  await site.setMode({ mode: 'fixed' });
  await site.eventually(async () => (await controllerOf(site)).confirmed).toBe(true);
  await site.eventually(() => site.statuses()).toMatchObject({ S0009: 'True', S0014: '2' });
  await city.supervisor(deviceEndpoints.remove, { params });
  await expect.poll(() => site.statuses()).toMatchObject({ S0009: 'False', S0014: '1' });
  await expect.poll(() => site.link.established).toBe(false);
});

test('a controller whose clock is set back is believed again', async () => {
  const site = await connectRsmpJunction(city);
  const inAnHour = new Date(city.clock.now() + 3_600_000).toISOString();
  const sS = [{ sCI: 'S0011', n: 'status', s: 'True', q: 'recent' }];
  site.link.send({ type: 'Watchdog', wTs: inAnHour });
  site.link.send({ type: 'StatusUpdate', cId: 'TC', sTs: inAnHour, sS });
  await site.eventually(async () => (await site.read()).mode).toBe('fault');
  site.link.send({ type: 'Watchdog', wTs: new Date(city.clock.now()).toISOString() });
  await site.eventually(site.read).toMatchObject({ mode: 'adaptive', obstacle: null });
});

test('holds and routes need the cabinet’s time limit, and the console offers only what is mapped', async () => {
  const site = await connectRsmpJunction(city);
  const update = (changes) =>
    city.supervisor(deviceEndpoints.update, {
      params: { id: site.deviceId },
      body: { ...site.body, settings: { ...site.body.settings, ...changes } },
    });
  await expect(update({ cabinetLimitSec: null })).rejects.toMatchObject({
    problem: { field: 'settings.cabinetLimitSec' },
  });
  await update({ phases: site.body.settings.phases.map((phase) => ({ ...phase, holdInput: null })) });
  expect((await controllerOf(site)).capabilities).toMatchObject({ adaptive: 'timings', holdPhases: [] });
  await site.eventually(async () => (await controllerOf(site)).confirmed).toBe(true);
  await expect(site.setMode({ mode: 'manual', phase: 0 })).rejects.toHaveProperty('status');
});

test('a hold longer than the cabinet allows is refused; one that it ends early is withdrawn, and says why', async () => {
  const site = await connectRsmpJunction(city, { cabinetLimitSec: 20 });
  await expect(site.setMode({ mode: 'manual', phase: 0, minutes: 2 })).rejects.toThrow('at most 1 min');
  await site.setMode({ mode: 'manual', phase: 0, minutes: 1 });
  await site.eventually(() => site.statuses().S0003).toContain('1');
  await site.eventually(() => site.statuses().S0003).not.toContain('1');
  await site.eventually(async () => (await controllerOf(site)).refusal?.en).toContain('time limit');
});

test('a hold left by a lost connection is cleared on reconnecting, and statuses flow again', async () => {
  const site = await connectRsmpJunction(city);
  await site.setMode({ mode: 'manual', phase: 1, minutes: 1 });
  await site.eventually(() => site.state.following).toBe('hold');
  await site.link.disconnect();
  await site.eventually(async () => (await site.read()).mode).toBe('adaptive');
  expect(site.statuses().S0003).toContain('1');

  await site.link.connect();
  await site.eventually(() => site.statuses().S0003).not.toContain('1');
  await site.eventually(async () => (await site.read()).live.phase).toBe(0);
});

test('thousands of buffered messages are history: no alert and no new connection', async () => {
  const site = await connectRsmpJunction(city);
  const old = (n) => new Date(city.clock.now() - 3_600_000 + n).toISOString();
  for (let n = 0; n < 5_000; n++) {
    site.link.send({
      type: 'Alarm',
      cId: 'TC',
      aCId: 'A0001',
      aS: n % 2 ? 'Active' : 'inActive',
      pri: '1',
      aTs: old(n),
    });
    const sS = [{ sCI: 'S0011', n: 'status', s: 'True', q: n % 2 ? 'old' : 'recent' }];
    site.link.send({ type: 'StatusUpdate', cId: 'TC', sTs: old(n), sS });
  }
  await site.eventually(() => site.received.filter(({ type }) => type === 'MessageAck').length).toBeGreaterThan(10_000);
  expect(await controllerOf(site)).toMatchObject({ link: 'online', faults: [] });
  expect(site.received.filter(({ type }) => type === 'Version')).toHaveLength(1);
  expect(await alertKinds()).toEqual([]);
});

test('an alarm is one fault alert and one recovery, and local control is shown as such', async () => {
  const site = await connectRsmpJunction(city);
  site.setFault('hardware');
  await site.eventually(alertKinds).toEqual(['device_fault']);
  expect(await site.read()).toMatchObject({ mode: 'fault' });
  site.setFault('local_control');
  await site.eventually(alertKinds).toEqual(['device_recovered', 'device_fault']);
  expect(await site.read()).toMatchObject({ obstacle: 'local_control' });
});

test('detectors guide the splits', async () => {
  const site = await connectRsmpJunction(city);
  let second = 0;
  const tick = site.tick.bind(site);
  const carsOn = (approach) => [0, 40].map((distanceM) => ({ id: 1, lane: 0, distanceM, speedKmh: 30, approach }));
  site.tick = () =>
    tick([0, 1, 2, 3].map((approach) => ({ approach, vehicles: ++second % 3 ? [] : carsOn(approach) })));
  await site.eventually(async () => (await site.read()).live.guidance).toBe('loops');
});

test('the security code is in no reply, even when the controller repeats it', async () => {
  const site = await connectRsmpJunction(city);
  const { securityCode, ...withoutCode } = site.body.settings;
  const update = (settings) =>
    city.supervisor(deviceEndpoints.update, { params: { id: site.deviceId }, body: { ...site.body, settings } });
  const updated = await update(withoutCode);
  await site.setMode({ mode: 'fixed' }).catch(() => {});
  await site.eventually(async () => (await controllerOf(site)).confirmed).toBe(true);

  await update({ ...withoutCode, securityCode: `${SECURITY_CODE}0` });
  await site.eventually(async () => (await controllerOf(site)).refusal?.en).toContain('Wrong security code');
  const commands = await city.supervisor(deviceEndpoints.commands, { params: { id: site.deviceId } });
  expect(
    JSON.stringify([updated, await site.read(), commands, await city.planner(deviceEndpoints.list)]),
  ).not.toContain(securityCode);
});

test('another tenant cannot take a site id', async () => {
  const site = await connectRsmpJunction(city);
  const other = await standIn.addTenant();
  await expect(connectRsmpJunction(other, { siteId: site.body.settings.siteId })).rejects.toMatchObject({
    status: 409,
  });
});

test('a bad connection is closed alone, with its reason', async () => {
  const site = await connectRsmpJunction(city);
  const idle = await addRsmpJunction(city, site.town.junctionAt(800).id);
  const hello = { mId: 'a', ...versionMessage(idle.body.settings.siteId) };
  const replyTo = (text) =>
    new Promise((closed) => {
      let reply = '';
      const socket = connect(city.rsmpPort, '127.0.0.1').on('error', () => {});
      socket.on('data', (data) => (reply += data)).on('close', () => closed(reply));
      socket.write(text);
    });

  expect(await replyTo('GET / HTTP/1.1\f')).toBe('');
  expect(await replyTo('[1,2]\f')).toBe('');
  expect(await replyTo('x'.repeat(MAX_MESSAGE_CHARS + 1))).toBe('');
  expect(await replyTo(frameOf({ mId: 'a', ...versionMessage('stranger') }))).toContain('Site stranger is not known');
  expect(await replyTo(frameOf({ ...hello, RSMP: [{ vers: '3.1.2' }] }))).toContain('Only RSMP 3.2.2');
  expect(await replyTo(frameOf({ ...hello, SXL: '1.0.7' }))).toContain('Only signal exchange list 1.2.1');
  await changeModes(site);
  expect(site.received.filter(({ type }) => type === 'Version')).toHaveLength(1);
});
