import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { serverDirectory } from './server-process';

/** Runs an admin command with only `settings` as its environment. Rejects on a non-zero exit. */
export function runAdmin(commandArguments: string[], settings: NodeJS.ProcessEnv, input = '') {
  const result = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/admin/main.ts', ...commandArguments],
    { cwd: serverDirectory, env: settings },
  );
  result.child.stdin?.end(input);
  return result;
}
