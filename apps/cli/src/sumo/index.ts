// `traffic sumo`: try the control on a SUMO model before touching a street.
import { sensingKinds } from '@traffic/simulator/sumo';
import { Option, type Command } from 'commander';
import { emergencyPriority } from './emergency-priority';
import { controlModes, runModel, type RunSettings } from './run-model';

export { ControlledSignal } from './controlled-signal';
export { longestChain } from './corridor';
export { runModel, type ModelRun, type RunHook } from './run-model';

export function addSumoCommand(program: Command): void {
  program
    .command('sumo')
    .description("run a SUMO model's signals under the server's own control, keeping the config's options and outputs")
    .argument('<config>', "the model's .sumocfg")
    .addOption(new Option('--mode <mode>', 'how the signals are run').choices(controlModes).makeOptionMandatory())
    .addOption(new Option('--sensing <kind>', 'what the control can see').choices(sensingKinds).default('tracked'))
    .option('--no-priority', 'give vehicles of class emergency no priority')
    .action(async (config: string, options: Pick<RunSettings, 'mode' | 'sensing'> & { priority: boolean }) => {
      const hooks = options.priority ? [emergencyPriority] : [];
      const run = await runModel(config, { ...options, hooks, report: console.error });
      console.log(
        `Signals: ${run.signals}. Simulated: ${run.simulatedSec} s. Vehicles: ${run.vehicles}. ` +
          `Mean time at a standstill: ${run.meanStandingSec.toFixed(1)} s.`,
      );
    });
}
