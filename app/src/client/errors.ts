import { ProblemError } from '@quadlet/core/contract/errors';

/** Returns the text to show the student for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ProblemError)) return 'Something went wrong. Try again shortly';
  const [firstFieldMessage] = Object.values(error.problem.fields ?? {});
  return error.problem.detail ?? firstFieldMessage ?? error.problem.title;
}
