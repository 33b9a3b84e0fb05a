import { Command } from 'commander';
import { registerCampusesCommands } from './campuses';
import { registerPlacesCommands } from './places';
import { registerSafetyCommands } from './safety';

const program = new Command('admin').description('Operator commands').showHelpAfterError();
registerCampusesCommands(program);
registerPlacesCommands(program);
registerSafetyCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exitCode = 1;
}
