// `traffic backup` and `traffic restore`.
import { backUp, restore } from '@traffic/server';
import type { Command } from 'commander';
import { dataOption } from '../shared';

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write everything stored to one file')
    .argument('<file>')
    .addOption(dataOption())
    .action(async (file: string, { data: dataDir }: { data: string }) => {
      await backUp({ dataDir, environment: process.env }, file);
      console.log(`Backed up to ${file}`);
    });

  program
    .command('restore')
    .description('load a backup into a new data folder or an empty database')
    .argument('<file>')
    .addOption(dataOption())
    .action(async (file: string, { data: dataDir }: { data: string }) => {
      await restore({ dataDir, environment: process.env }, file);
      console.log(`Restored from ${file}`);
    });
}
