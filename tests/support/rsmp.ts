// A junction whose controller speaks RSMP, running by the stand-in's clock.
import { deviceEndpoints } from '@traffic/contract/devices';
import { junctionEndpoints, type ModeChange } from '@traffic/contract/junctions';
import type { RsmpMapping } from '@traffic/contract/rsmp-mapping';
import { SimulatedRsmpController, typicalProgramme } from '@traffic/simulator/rsmp';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import type { TestCity } from './stand-in';

export const SECURITY_CODE = 'secret-4711';
export const withRsmp = { environment: { TRAFFIC_RSMP_PORT: '0' } };

export async function addRsmpJunction(city: TestCity, junctionId: string, changes: Partial<RsmpMapping> = {}) {
  const params = { id: junctionId };
  const read = () => city.supervisor(junctionEndpoints.get, { params });
  const { planId, plans, approaches } = await read();
  const { plan } = plans[0]!;
  await city.supervisor(junctionEndpoints.confirmPlan, { params: { ...params, planId }, body: {} });
  const settings = { ...typicalProgramme(plan, approaches.length, randomUUID(), SECURITY_CODE), ...changes };
  const body = { kind: 'controller', protocol: 'rsmp', name: 'RSMP controller', junctionId, settings } as const;
  const { device } = await city.supervisor(deviceEndpoints.create, { body });

  const address = { host: '127.0.0.1', port: city.rsmpPort!, nowMs: city.clock.now };
  const controller = new SimulatedRsmpController(address, plan, settings);
  const received: { type: string; arg?: { cCI: string }[] }[] = [];
  controller.link.onMessage = (json) => received.push(json as (typeof received)[number]);
  onTestFinished(() => controller.link.disconnect());

  return Object.assign(controller, {
    body,
    deviceId: device.id,
    received,
    read,
    commandCodes: () => received.flatMap(({ arg }) => arg?.[0]?.cCI ?? []),
    setMode: (change: Partial<ModeChange>) =>
      city.operator(junctionEndpoints.setMode, { params, body: { reason: 'Test', ...change } as ModeChange }),
    /** Lets seconds pass, one between each look, until the controller or the server shows what is expected. */
    eventually: <Seen>(look: () => Seen | Promise<Seen>) =>
      expect.poll(
        async () => {
          await city.clock.advance(1000);
          controller.tick();
          return look();
        },
        { interval: 15 },
      ),
  });
}
