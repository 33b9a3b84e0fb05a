import type { Command } from 'commander';

// TODO: add the commands.
export function registerCampusesCommands(program: Command): void {
  program.name();
}
