import type { Command } from 'commander';

export function addSumoCommand(program: Command): void {
  program.command('sumo');
}
