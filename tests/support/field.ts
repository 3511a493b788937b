// Scripted field devices: the simulator's own, on the real broker, running by the stand-in's clock.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { deviceEndpoints } from '@traffic/contract/devices';
import { junctionEndpoints } from '@traffic/contract/junctions';
import type { SensorReport } from '@traffic/core/plans';
import { SimulatedController, SimulatedSign, simulatedSensor, type DeviceLink } from '@traffic/simulator/field';
import type { z } from 'zod';
import type { TestCity } from './stand-in';
import { until } from './until';

type City = Pick<TestCity, 'supervisor' | 'clock' | 'mqttUrl'>;

const stops = new Set<() => Promise<void>>();

/** Call it in `afterEach` or `afterAll`, before the server closes. */
export async function stopDevices(): Promise<void> {
  await Promise.all([...stops].map((stop) => stop()));
  stops.clear();
}

/** Registers a device, connects it, and resolves once it is doing what the server wants. */
async function install<Unit extends { link: DeviceLink }>(
  city: City,
  body: z.input<typeof deviceEndpoints.create.body>,
  build: (address: ConstructorParameters<typeof SimulatedSign>[0]) => Unit,
  tick: (unit: Unit) => unknown,
) {
  const { device, credential } = await city.supervisor(deviceEndpoints.create, { body });
  const unit = build({ brokerUrl: city.mqttUrl, credential: credential!, nowMs: city.clock.now });
  const read = () => city.supervisor(deviceEndpoints.get, { params: { id: device.id } });
  const tickSoon = (): (() => void) =>
    city.clock.after(1000, async () => {
      cancelTick = tickSoon();
      tick(unit);
      // `clock.advance` waits for this, so that messages keep pace with a clock that is moved by minutes.
      for (let turn = 0; turn < 3; turn++) await nextTurn();
    });
  let cancelTick = tickSoon();
  stops.add(() => (cancelTick(), unit.link.disconnect()));
  await unit.link.connect();
  await until(`${body.name} to be in sync`, async () => (await read()).inSync);
  return Object.assign(unit, { id: device.id, credential: credential!, read });
}

/** Script it through `link`: `link.conduct = 'refuse' | 'ignore' | 'withhold_ack'`, `link.disconnect()`, `link.connect()`. */
export const addSign = (city: City, kind: 'speed_sign' | 'message_sign', segmentId: string, name = `Test ${kind}`) =>
  install(
    city,
    { kind, name, segmentId },
    (address) => new SimulatedSign(address, kind),
    ({ link }) => link.tick(),
  );

/** Sends `reports` each second. */
export const addSensor = (city: City, junctionId: string, approach: number | null = null) =>
  install(
    city,
    { kind: 'sensor', name: 'Test sensor', junctionId, approach },
    (address) => ({ link: simulatedSensor(address), reports: [] as SensorReport[] }),
    ({ link, reports }) => {
      link.tick();
      if (reports.length > 0) link.send('sensors', { reports });
    },
  );

export const addController = (city: City, junctionId: string, name = 'Test controller') =>
  install(
    city,
    { kind: 'controller', name, junctionId },
    (address) => new SimulatedController(address),
    (controller) => controller.tick(),
  );

/** Confirms a junction's draft plan and gives it a controller, whose lamps change as the clock moves. */
export async function makeJunctionWork(city: City, junctionId: string) {
  const { name, planId } = await city.supervisor(junctionEndpoints.get, { params: { id: junctionId } });
  await city.supervisor(junctionEndpoints.confirmPlan, { params: { id: junctionId, planId }, body: {} });
  const controller = await addController(city, junctionId, `${name.slice(0, 100)} controller`);
  controller.tick();
  return Object.assign(controller, { junctionId });
}

export type ScriptedSign = Awaited<ReturnType<typeof addSign>>;
