// Runs a SUMO model's signals under the server's own control code.
import { PLATOON_RANGE_M } from '@traffic/core/signals';
import { readModel, signalsOf, Simulation, type SensingKind, type SumoModel } from '@traffic/simulator/sumo';
import { ControlledSignal } from './controlled-signal';
import { coordinateLongestChain } from './corridor';

export const controlModes = ['adaptive', 'fixed', 'coordinated'] as const;

export interface ModelRun {
  model: SumoModel;
  simulation: Simulation;
  signals: ControlledSignal[];
  /** A line of progress for the person running it. */
  report(line: string): void;
}

/** Called once at the start. What it returns runs every second, after the sensors are read and before control decides. */
export type RunHook = (run: ModelRun) => () => void | Promise<void>;

export interface RunSettings {
  mode: (typeof controlModes)[number];
  sensing: SensingKind;
  hooks?: RunHook[];
  /** Added to SUMO's command line. */
  sumoOptions?: string[];
  report?: ModelRun['report'];
}

export interface RunSummary {
  signals: number;
  simulatedSec: number;
  vehicles: number;
  /** Seconds that a vehicle spent standing, on average. */
  meanStandingSec: number;
}

export async function runModel(configFile: string, settings: RunSettings): Promise<RunSummary> {
  const { mode, sensing, hooks = [], sumoOptions = [], report = () => {} } = settings;
  const model = await readModel(configFile);
  const found = signalsOf(model);
  for (const { id, reason } of found.leftAlone) report(`Signal ${id} keeps its own program. ${reason}.`);
  const signals = found.signals.map((signal, index) => new ControlledSignal(signal, sensing, mode !== 'fixed', index));
  linkNeighbours(signals);

  return Simulation.run(model, sumoOptions, async (simulation) => {
    const run = { model, simulation, signals, report };
    const steps = [...(mode === 'coordinated' ? [coordinateLongestChain] : []), ...hooks].map((hook) => hook(run));
    const beganSec = simulation.timeSec;
    let standingSec = 0;
    while (!(await simulation.finished())) {
      const nowMs = simulation.timeSec * 1000;
      const vehicles = simulation.vehiclesByLane();
      for (const signal of signals) signal.observe(nowMs, vehicles);
      for (const step of steps) await step();
      for (const signal of signals) simulation.showLamps(signal.signal.id, signal.act(nowMs));
      await simulation.step();
      for (const { speedMs, lane } of simulation.vehicles.values()) standingSec += Number(lane && speedMs < 0.1);
    }
    const vehicles = simulation.vehiclesSeen;
    return {
      signals: signals.length,
      simulatedSec: simulation.timeSec - beganSec,
      vehicles,
      meanStandingSec: standingSec / (vehicles || 1),
    };
  });
}

function linkNeighbours(signals: ControlledSignal[]): void {
  const byId = new Map(signals.map((one) => [one.signal.id, one]));
  for (const { signal, control } of signals) {
    const links = signal.approaches.flatMap(({ upstream }, approach) => {
      const ways = upstream.flatMap(({ link, distanceM, turns }) => {
        const neighbour = byId.get(link.signal!.id);
        const group = neighbour?.signal.links.findIndex((links) => links.includes(link)) ?? -1;
        return neighbour && group >= 0 && turns === 0 && distanceM <= PLATOON_RANGE_M
          ? [{ approach, from: neighbour.control, group, distanceM }]
          : [];
      });
      return ways.filter(
        (way, n) => ways.findIndex(({ from, group }) => from === way.from && group === way.group) === n,
      );
    });
    control.setUpstream(links);
  }
}
