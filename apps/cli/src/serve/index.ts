// `traffic serve`: the real thing, with no sample data and no accounts.
import { startServer } from '@traffic/server';
import type { Command } from 'commander';
import { consoleDir, dataOption, hostOption, portOption, stopOnSignal } from '../shared';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the server and the web console')
    .addOption(portOption())
    .addOption(hostOption())
    .addOption(dataOption())
    .action(async ({ port, host, data }: { port: number; host: string; data: string }) => {
      const environment = process.env;
      const server = await startServer({ purpose: 'real', dataDir: data, port, host, consoleDir, environment });
      stopOnSignal(server.close);
      if ((await server.listTenants()).length === 0) {
        const first = environment.DATABASE_URL ? 'Run' : 'Stop the server and run';
        console.error(`There is no municipality yet. ${first} "traffic tenant create" to add one.`);
      }
      console.log(`Console: ${server.url}\nDevices: ${server.mqttUrl}`);
    });
}
