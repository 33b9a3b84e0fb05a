import { Command } from 'commander';
import { registerCampusesCommands } from './campuses';
import { registerPlacesCommands } from './places';
import { registerSafetyCommands } from './safety';

const program = new Command('admin')
  .description('Operator commands. All but `screen` need the setting DATABASE_URL.')
  .showHelpAfterError();
registerCampusesCommands(program);
registerPlacesCommands(program);
registerSafetyCommands(program);

// EPIPE means that the reader of the output, such as `head`, has exited.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exitCode = 1;
}
