import type { Command } from 'commander';

// TODO: add the commands.
export function registerPlacesCommands(program: Command): void {
  program.name();
}
