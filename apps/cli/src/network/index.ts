import type { Command } from 'commander';

export function addNetworkCommand(program: Command): void {
  program.command('network');
}
