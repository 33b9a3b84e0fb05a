import type { Command } from 'commander';

// TODO: add the commands.
export function registerSafetyCommands(program: Command): void {
  program.name();
}
