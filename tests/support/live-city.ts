// A small city on a server that is a process of its own, running in real time.
import type { Caller } from '@traffic/contract/client';
import { callerFor } from '@traffic/contract/client';
import { deviceEndpoints } from '@traffic/contract/devices';
import { feedEndpoints } from '@traffic/contract/feed';
import { junctionEndpoints, type JunctionSummary, type ModeChange } from '@traffic/contract/junctions';
import { trackerEndpoints, vehicleEndpoints } from '@traffic/contract/priority';
import { samplePoint, signalGrid } from '@traffic/core/sample-networks';
import { minuteAt, minuteToIso } from '@traffic/core/time';
import { SimulatedController } from '@traffic/simulator/field';
import { importNetwork } from './network';
import { staffTenant } from './stand-in';
import { until } from './until';

/** Confirms the junction's plan and connects a controller, which the caller has to tick. */
export async function connectController(supervisor: Caller, brokerUrl: string, { id, name, planId }: JunctionSummary) {
  await supervisor(junctionEndpoints.confirmPlan, { params: { id, planId }, body: {} });
  const { credential } = await supervisor(deviceEndpoints.create, {
    body: { kind: 'controller', name, junctionId: id },
  });
  const controller = new SimulatedController({ brokerUrl, credential: credential! });
  await controller.link.connect();
  return controller;
}

/** One crossroads at the origin, with a controller and an ambulance. */
export async function liveCity({ url, mqttUrl }: { url: string; mqttUrl: string }, invitationCode: string) {
  const staff = await staffTenant(url, invitationCode);
  const { segments } = await importNetwork(staff, signalGrid({ rows: 1, columns: 1, blockM: 600 }));
  const [junction] = await staff.supervisor(junctionEndpoints.list);
  const params = { id: junction!.id };
  const controller = await connectController(staff.supervisor, mqttUrl, junction!);
  const faultsSeen = new Set<string>();
  const ticking = setInterval(() => {
    const fault = controller.tick()?.fault;
    if (fault) faultsSeen.add(fault);
  }, 1000);
  const readJunction = (caller: Caller = staff.operator) => caller(junctionEndpoints.get, { params });
  await until('the controller', async () => (await readJunction()).controller?.confirmed);
  const body = { callSign: 'AMB 1', kind: 'ambulance', trackerId: 'T1', active: true } as const;
  const tracker = callerFor({
    serverUrl: url,
    token: (await staff.supervisor(vehicleEndpoints.create, { body })).secret,
  });

  return {
    ...staff,
    segments,
    controller,
    /** Includes a trip of the cabinet's own conflict monitor. */
    faultsSeen,
    readJunction,
    setMode: (change: Partial<ModeChange>, caller: Caller = staff.operator) =>
      caller(junctionEndpoints.setMode, { params, body: { reason: 'Test', ...change } as ModeChange }),
    feedOne(segment: number, speedKmh: number, minute = minuteAt(Date.now()) - 1) {
      const reading = {
        segment_id: segments[segment]!.id,
        minute: minuteToIso(minute),
        speed_kmh: speedKmh,
        coverage: 1,
      };
      return staff.feed(feedEndpoints.deliver, { file: JSON.stringify([reading]) });
    },
    approachByAmbulance() {
      const [lon, lat] = samplePoint(-80, 0);
      return tracker(trackerEndpoints.sendFix, { body: { lon, lat, speedKmh: 50, headingDeg: 90 } });
    },
    async stop() {
      clearInterval(ticking);
      await controller.link.disconnect();
    },
  };
}
