// The `traffic` command.
import { Refusal } from '@traffic/core/text';
import { Command } from 'commander';
import { addDemoCommand } from './demo';
import { addNetworkCommand } from './network';
import { addReplayCommand } from './replay';
import { addServeCommand } from './serve';
import { addSumoCommand } from './sumo';
import { addTenantCommand } from './tenant';

const program = new Command('traffic').description('Traffic Management Platform');
addDemoCommand(program);
addServeCommand(program);
addTenantCommand(program);
addNetworkCommand(program);
addReplayCommand(program);
addSumoCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  const expected = error instanceof Refusal || (error instanceof Error && 'syscall' in error);
  const message = error instanceof Error ? error.message : String(error);
  if (process.env.TRAFFIC_LOG_LEVEL === 'debug') console.error(error);
  console.error(expected ? message : `Unexpected fault: ${message} (TRAFFIC_LOG_LEVEL=debug shows where)`);
  process.exit(1);
}
