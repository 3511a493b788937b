import { randomUUID } from 'node:crypto';
import { alertEndpoints } from '@traffic/contract/alerts';
import { deviceEndpoints as api } from '@traffic/contract/devices';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { junctionSiteEndpoints, segmentEndpoints } from '@traffic/contract/network';
import { signalGrid } from '@traffic/core/sample-networks';
import type { SignClaim } from '@traffic/server/modules/devices';
import { SimulatedSign } from '@traffic/simulator/field';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { addController, addSign, stopDevices } from '../support/field';
import { importNetwork } from '../support/network';
import { startStandIn, type StandIn } from '../support/stand-in';

let standIn: StandIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterEach(stopDevices);
afterAll(() => standIn.close());

const pass = (seconds: number) => standIn.clock.advance(seconds * 1000);

async function cityWithSign(kind: 'speed_sign' | 'message_sign' = 'speed_sign') {
  const city = await standIn.addTenant();
  const network = await importNetwork(city, signalGrid({ rows: 1, columns: 1 }));
  const sign = await addSign(city, kind, network.segments[0]!.id);
  const {
    context,
    city: { devices },
  } = await city.inside();
  return {
    ...network,
    city,
    sign,
    params: { id: sign.id },
    alerts: async () => (await city.operator(alertEndpoints.list)).items,
    async claim(showing: { limitKmh: number } | { text: string }, severity = 1) {
      const owner = { id: randomUUID(), incidentId: randomUUID(), severity };
      await context.transaction((tx) =>
        devices.claimSigns(tx, owner, [{ deviceId: sign.id, ...showing } as SignClaim]),
      );
      return {
        progress: () => devices.progressOf(owner.id)[0],
        rerank: (to: number) => context.transaction((tx) => devices.rerankSigns(tx, owner.id, to)),
        release: () => context.transaction((tx) => devices.releaseSigns(tx, owner.id)),
      };
    },
  };
}

describe('signs', () => {
  test('show the lowest limit for as long as it is claimed, then the next, then nothing', async () => {
    const { city, sign, params, claim } = await cityWithSign();
    const [lower, higher] = [await claim({ limitKmh: 30 }), await claim({ limitKmh: 50 }, 4)];
    await expect.poll(higher.progress).toMatchObject({ answer: { accepted: true }, overridden: true });
    await pass(320);
    expect(sign.limitKmh).toBe(30);
    await lower.release();
    await expect.poll(() => sign.limitKmh).toBe(50);
    await higher.release();
    await expect.poll(sign.read).toMatchObject({ reported: { en: 'Blank' }, inSync: true, revertPending: false });

    const { items } = await city.operator(api.commands, { params });
    expect(items.map(({ summary }) => summary.en)).toEqual(['Blank', '50 km/h', '30 km/h', '30 km/h', 'Blank']);
    expect(items.every(({ outcome }) => outcome === 'accepted')).toBe(true);
  });

  test('show the text of the worst incident, and get it again after a power cut', async () => {
    const { sign, claim } = await cityWithSign('message_sign');
    await claim({ text: 'KAZA VAR' }, 3);
    await claim({ text: 'YOL ÇALIŞMASI' }, 2);
    await expect.poll(sign.read).toMatchObject({ inSync: true });
    sign.link.dropOrder();
    await pass(7);
    expect(sign.text).toBe('KAZA VAR');
  });

  test('go back to the text of an incident that has become the worse', async () => {
    const { sign, claim } = await cityWithSign('message_sign');
    const first = await claim({ text: 'ACCIDENT' }, 2);
    await claim({ text: 'ROAD WORKS' }, 3);
    await expect.poll(() => sign.text).toBe('ROAD WORKS');
    await first.rerank(4);
    await expect.poll(() => sign.text).toBe('ACCIDENT');
  });

  test('a refusal is reported with its reason, and silence is not taken for a yes', async () => {
    const { city, sign, params, claim } = await cityWithSign();
    sign.link.conduct = 'refuse';
    const refused = await claim({ limitKmh: 50 });
    await expect.poll(refused.progress).toMatchObject({ answer: { accepted: false, reason: 'fault' } });
    expect((await city.operator(api.commands, { params })).items[0]).toMatchObject({ outcome: 'refused' });

    sign.link.conduct = 'withhold_ack';
    const unanswered = await claim({ limitKmh: 40 });
    await pass(20);
    expect(sign.limitKmh).toBe(40);
    expect(unanswered.progress()).toMatchObject({ answer: null, online: true });
  });
});

describe('contact', () => {
  test('a brief drop raises no alert; a lasting one raises one, and one on recovery', async () => {
    const { city, sign, alerts } = await cityWithSign();
    await sign.link.disconnect();
    await expect.poll(sign.read).toMatchObject({ link: 'no_contact' });
    await pass(10);
    await sign.link.connect();
    await pass(2);
    expect(await alerts()).toEqual([]);

    await sign.link.disconnect();
    await pass(100);
    expect(await city.operator(junctionEndpoints.inForce)).toMatchObject([{ kind: 'no_contact', refId: sign.id }]);
    await sign.link.connect();
    await pass(20);
    expect(await alerts()).toMatchObject([
      { kind: 'device_recovered' },
      { kind: 'device_fault', refKind: 'device', refId: sign.id },
    ]);
  });

  test('an outage of many devices is one alert', async () => {
    const { city, sign, segments, alerts } = await cityWithSign();
    const signs = [sign];
    for (const { id } of segments.slice(1, 8)) signs.push(await addSign(city, 'speed_sign', id));
    await Promise.all(signs.map(({ link }) => link.disconnect()));
    await pass(35);
    expect(await alerts()).toMatchObject([{ title: { en: 'No contact with 8 devices' } }]);
  });

  test('half an emoji in a device’s words stops neither the command record nor the alert', async () => {
    const { city, sign, params, claim, alerts } = await cityWithSign();
    const cutShort = 'Lamp 🚦'.slice(0, -1);
    sign.link.conduct = 'ignore';
    sign.link.onCommand = ({ id }) =>
      sign.link.send('ack', { commandId: id, accepted: false, reason: 'fault', detail: cutShort });
    await expect.poll((await claim({ limitKmh: 50 })).progress).toMatchObject({ answer: { accepted: false } });
    expect((await city.operator(api.commands, { params })).items[0]).toMatchObject({ outcome: 'refused' });

    sign.link.send('status', { commandId: null, faults: [{ code: cutShort, major: false }] });
    await expect.poll(async () => (await sign.read()).faults).toHaveLength(1);
    await pass(1);
    await expect.poll(alerts).toMatchObject([{ kind: 'device_fault' }]);
  });

  test('a malformed message changes nothing', async () => {
    const { sign } = await cityWithSign();
    sign.link.send('status', { faults: 'many' } as never);
    sign.link.send('ack', { commandId: randomUUID(), accepted: false, reason: 'fault' });
    await pass(2);
    expect(await sign.read()).toMatchObject({ link: 'online', faults: [], inSync: true });
  });
});

describe('records', () => {
  test('a revoked secret no longer connects, raises no alert, and a new one works', async () => {
    const { city, sign, params, alerts } = await cityWithSign();
    await city.supervisor(api.revokeCredential, { params });
    await sign.link.disconnect();
    await expect(sign.link.connect()).rejects.toThrow();
    await pass(35);
    expect(await sign.read()).toMatchObject({ hasCredential: false, link: 'no_contact' });
    expect(await alerts()).toEqual([]);

    const credential = await city.supervisor(api.issueCredential, { params });
    const renewed = new SimulatedSign(
      { brokerUrl: credential.brokerUrl, credential, nowMs: city.clock.now },
      'speed_sign',
    );
    await renewed.link.connect();
    await expect.poll(sign.read).toMatchObject({ link: 'online' });
    expect(JSON.stringify(await city.supervisor(api.list))).not.toContain(credential.secret);
    await renewed.link.disconnect();
  });

  test('a device needs a place, and a junction has one controller', async () => {
    const { city, junctions } = await cityWithSign();
    const junctionId = junctions[0]!.id;
    const fieldOf = (body: object) =>
      city
        .supervisor(api.create, { body: { name: 'New', kind: 'controller', ...body } })
        .catch(({ problem }) => problem.field);
    await addController(city, junctionId);
    expect(await fieldOf({ junctionId })).toBe('junctionId');
    expect(await fieldOf({ junctionId: randomUUID() })).toBe('junctionId');
    expect(await fieldOf({ kind: 'speed_sign' })).toBe('segmentId');
    expect(await fieldOf({ kind: 'sensor', junctionId, approach: 4 })).toBe('approach');
  });

  test('of two supervisors who edit a device, the second is told who did what', async () => {
    const { city, sign, params } = await cityWithSign();
    const seen = await sign.read();
    const { version } = await city.supervisor(api.update, { params, body: { ...seen, name: 'First' } });
    await expect(city.supervisor(api.update, { params, body: { ...seen, name: 'Second' } })).rejects.toMatchObject({
      status: 409,
      message: expect.stringContaining('Test Supervisor'),
    });
    await city.supervisor(api.update, { params, body: { ...seen, version, name: 'Third' } });
    expect((await sign.read()).name).toBe('Third');
  });

  test('nothing in use can be deleted, and the refusal names what uses it', async () => {
    const { city, params, segments, junctions, claim } = await cityWithSign();
    await addController(city, junctions[0]!.id, 'Cabinet 7');
    await expect(city.supervisor(junctionSiteEndpoints.remove, { params: { id: junctions[0]!.id } })).rejects.toThrow(
      'Cabinet 7',
    );
    await expect(city.supervisor(segmentEndpoints.archive, { params: { id: segments[0]!.id } })).rejects.toThrow(
      'Test speed_sign',
    );
    const { release } = await claim({ limitKmh: 50 });
    await expect(city.supervisor(api.remove, { params })).rejects.toThrow('in use by a strategy');
    await release();
    await city.supervisor(api.remove, { params });
    await pass(2);
    expect(await city.supervisor(api.list)).toMatchObject([{ name: 'Cabinet 7' }]);
  });
});
