// Signal control on SUMO: through the `traffic sumo` command, and through the running server and its broker.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { signalGrid } from '@traffic/core/sample-networks';
import { SimulatedController } from '@traffic/simulator/field';
import { readModel, SignalSensors, signalsOf, Simulation } from '@traffic/simulator/sumo';
import { deviceEndpoints } from '@traffic/contract/devices';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { runCommand, scratchFolder } from '../support/command';
import { importNetwork } from '../support/network';
import { startStandIn } from '../support/stand-in';

const folder = scratchFolder();
afterAll(folder.remove);
const inFolder = (name: string) => join(folder.path, name);

/** A street with `count` signalled crossroads on fixed plans, most of its traffic going east. */
function writeModel(name: string, count: number, endSec: number | null): string {
  const signals = ['A0', 'B0', 'C0'].slice(0, count).join(',');
  const grid = `--grid --grid.x-number ${count} --grid.y-number 1 --grid.length 250 --grid.attach-length 250`;
  const rest = `--default.lanenumber 2 --no-turnarounds --tls.set ${signals} --xml-validation never`;
  execFileSync('netgenerate', [...`${grid} ${rest}`.split(' '), '-o', inFolder(`${name}.net.xml`)], {
    stdio: 'ignore',
  });
  const last = signals.slice(-2);
  const flows = [
    ['left0A0', `${last}right0`, 0.2],
    [`right0${last}`, 'A0left0', 0.08],
    ['top0A0', 'A0bottom0', 0.06],
  ].map(
    ([from, to, probability], id) =>
      `<flow id="${id}" from="${from}" to="${to}" end="400" probability="${probability}" departSpeed="max"/>`,
  );
  writeFileSync(inFolder(`${name}.rou.xml`), `<routes>${flows.join('')}</routes>`);
  const options = {
    'net-file': `${name}.net.xml`,
    'route-files': `${name}.rou.xml`,
    'tripinfo-output': 'trips.xml',
    end: endSec ?? -1,
    'xml-validation': 'never',
  };
  const lines = Object.entries(options).map(([option, value]) => `<${option} value="${value}"/>`);
  writeFileSync(inFolder(`${name}.sumocfg`), `<configuration>${lines.join('')}</configuration>`);
  return inFolder(`${name}.sumocfg`);
}

function lastMeanDelaySec(): number {
  const losses = [...readFileSync(inFolder('trips.xml'), 'utf8').matchAll(/timeLoss="([\d.]+)"/g)];
  expect(losses.length).toBeGreaterThan(80);
  return losses.reduce((total, [, sec]) => total + Number(sec), 0) / losses.length;
}

function delayUnderSumoItself(config: string): number {
  execFileSync('sumo', ['-c', config], { stdio: 'ignore' });
  return lastMeanDelaySec();
}

describe('traffic sumo', () => {
  let config: string;
  let ownDelaySec: number;
  beforeAll(() => void (ownDelaySec = delayUnderSumoItself((config = writeModel('street', 3, null)))));

  test('--mode fixed runs the model’s own plans, to the last vehicle where no end is set', async () => {
    const { code, stdout } = await runCommand(['sumo', config, '--mode', 'fixed']);
    expect({ code, stdout }).toEqual({ code: 0, stdout: expect.stringContaining('Signals: 3.') });
    expect(lastMeanDelaySec()).toBeCloseTo(ownDelaySec, 0);
  });

  test.each(['adaptive', 'adaptive --sensing noisy', 'adaptive --sensing loops', 'coordinated'])(
    '--mode %s has far less delay',
    async (options) => {
      expect((await runCommand(['sumo', config, '--mode', ...options.split(' ')])).code).toBe(0);
      expect(lastMeanDelaySec()).toBeLessThan(0.6 * ownDelaySec);
    },
  );

  test('says in one line that SUMO is missing, or why it gave up', async () => {
    const missing = await runCommand(['sumo', config, '--mode', 'fixed'], { env: { PATH: folder.path } });
    expect(missing).toMatchObject({ code: 1, stderr: expect.stringMatching(/^SUMO is not installed.*\n$/) });
    writeFileSync(inFolder('broken.sumocfg'), readFileSync(config, 'utf8').replace('street.rou', 'gone.rou'));
    const broken = await runCommand(['sumo', inFolder('broken.sumocfg'), '--mode', 'fixed']);
    expect(broken).toMatchObject({ code: 1, stderr: expect.stringMatching(/^SUMO stopped: .*gone\.rou\.xml.*\n$/) });
  });
});

test('the server controls a SUMO junction over MQTT, with far less delay than its fixed plan', async () => {
  const config = writeModel('junction', 1, 420);
  const fixedDelaySec = delayUnderSumoItself(config);
  const model = await readModel(config);
  const signal = signalsOf(model).signals[0]!;

  const city = await startStandIn();
  onTestFinished(() => city.close());
  const { junctions } = await importNetwork(city, signalGrid({ rows: 1, columns: 1 }));
  const junctionId = junctions[0]!.id;
  const read = () => city.operator(junctionEndpoints.get, { params: { id: junctionId } });
  const params = { id: junctionId, planId: (await read()).planId };
  const lanes = signal.approaches.map(({ layout }) => layout.lanes);
  await city.supervisor(junctionEndpoints.savePlan, { params, body: { name: 'From SUMO', plan: signal.plan, lanes } });
  await city.supervisor(junctionEndpoints.confirmPlan, { params, body: {} });
  const { credential } = await city.supervisor(deviceEndpoints.create, {
    body: { kind: 'controller', name: 'SUMO', junctionId },
  });
  const controller = new SimulatedController({
    brokerUrl: city.mqttUrl,
    credential: credential!,
    nowMs: city.clock.now,
  });
  await controller.link.connect();
  onTestFinished(() => controller.link.disconnect());
  await expect.poll(() => controller.plan).toEqual(signal.plan);

  const sensors = new SignalSensors(signal, 'tracked', 1);
  await Simulation.run(model, [], async (simulation) => {
    while (!(await simulation.finished())) {
      const state = controller.tick(sensors.read(simulation.vehiclesByLane()), sensors.waiting)!;
      simulation.showLamps(signal.id, signal.lettersOf(state.lamps));
      // Each round trip through the server lets the messages sent before it arrive.
      await Promise.all([simulation.step(), read()]);
      await city.clock.advance(1000);
      await read();
    }
  });

  expect(controller.state).toMatchObject({ following: 'phase', fault: null });
  expect((await city.operator(junctionEndpoints.live, { params: { id: junctionId } })).guidance).toBe('tracked');
  expect(lastMeanDelaySec()).toBeLessThan(0.7 * fixedDelaySec);
});
