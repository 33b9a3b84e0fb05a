import { textKinds, type TextFlag } from '@quadlet/core/safety/finding';
import { screenText } from '@quadlet/core/safety/screen-text';
import { InvalidArgumentError, type Command } from 'commander';
import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { addOperator, operatorEmailSchema, removeOperator } from '../features/safety/operators';
import { mapInputLines, withPreparedDatabase } from './command-io';

const SCREEN_INPUT_FORMAT = '{"kind": "listing" | "message", "text": "…"}';
const screenInputSchema = z.object({ kind: z.enum(textKinds), text: z.string() });

function parseEmailArgument(argument: string): string {
  const email = operatorEmailSchema.safeParse(argument).data;
  if (!email) throw new InvalidArgumentError('Expected an email address.');
  return email;
}

function parseScreenInput(line: string, lineNumber: number) {
  try {
    return screenInputSchema.parse(JSON.parse(line));
  } catch (error) {
    throw new Error(`Line ${lineNumber}: expected ${SCREEN_INPUT_FORMAT}`, { cause: error });
  }
}

function screenLine(line: string, lineNumber: number): TextFlag[] {
  // Trimming also removes a byte order mark.
  const trimmedLine = line.trim();
  if (trimmedLine === '') return [];
  const { kind, text } = parseScreenInput(trimmedLine, lineNumber);
  return [...new Set(screenText(text, kind).map(({ flag }) => flag))];
}

export function registerSafetyCommands(program: Command): void {
  const operators = program.command('operators').description('Manage access to /console');

  operators
    .command('add')
    .description("Grant access, or reset an operator's password, and print the new password")
    .argument('<email>', 'the sign-in, which also receives new reports', parseEmailArgument)
    .action(async (email: string) => {
      const password = randomBytes(18).toString('base64url');
      await withPreparedDatabase((db) => addOperator(db, email, password));
      console.log(`${email} can now sign in at /console.\nPassword: ${password}`);
    });

  operators
    .command('remove')
    .description("Revoke access and end the operator's sessions")
    .argument('<email>', "the operator's sign-in", parseEmailArgument)
    .action(async (email: string) => {
      await withPreparedDatabase((db) => removeOperator(db, email));
      console.log(`Removed ${email}`);
    });

  program
    .command('screen')
    .description('Read one JSON text a line, and print a JSON array of its flags a line')
    .addHelpText(
      'after',
      `\nInput: ${SCREEN_INPUT_FORMAT}\nFlags: scam, discrimination, contact, offensive`,
    )
    .action(() => mapInputLines(screenLine));
}
