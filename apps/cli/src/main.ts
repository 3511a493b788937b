// The `traffic` command.
import { Refusal } from '@traffic/core/text';
import { Command } from 'commander';

const loadBackup = async () => (await import('./backup')).addBackupCommands;

// Only the command that was asked for is loaded, so that `traffic sumo` does not wait for the whole server.
const commandLoaders = new Map([
  ['demo', async () => (await import('./demo')).addDemoCommand],
  ['serve', async () => (await import('./serve')).addServeCommand],
  ['tenant', async () => (await import('./tenant')).addTenantCommand],
  ['network', async () => (await import('./network')).addNetworkCommand],
  ['replay', async () => (await import('./replay')).addReplayCommand],
  ['sumo', async () => (await import('./sumo')).addSumoCommand],
  ['backup', loadBackup],
  ['restore', loadBackup],
]);

const program = new Command('traffic').description('Traffic Management Platform');
const wanted = commandLoaders.get(process.argv[2] ?? '');
for (const load of wanted ? [wanted] : new Set(commandLoaders.values())) (await load())(program);

try {
  await program.parseAsync();
} catch (error) {
  const expected = error instanceof Refusal || (error instanceof Error && 'syscall' in error);
  // A failed query's own message lists its values.
  const { message } = ((expected ? undefined : (error as Error).cause) ?? error) as Error;
  if (process.env.TRAFFIC_LOG_LEVEL === 'debug') console.error(error);
  const { code, path, syscall } = error as NodeJS.ErrnoException;
  if (code === 'ENOENT' && (syscall === 'open' || syscall === 'stat'))
    console.error(`There is no such file or folder: ${path}`);
  else console.error(expected ? message : `Unexpected fault: ${message} (TRAFFIC_LOG_LEVEL=debug shows where)`);
  process.exit(1);
}
