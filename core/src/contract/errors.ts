import { z } from 'zod';

export interface ErrorDefinition {
  /** Stable identifier that clients branch on. */
  code: string;
  status: number;
  /** Shown to the student when the error carries no more specific detail. */
  title: string;
}

export function defineError(code: string, status: number, title: string): ErrorDefinition {
  return { code, status, title };
}

/** Errors that any endpoint may return without declaring them. */
export const commonErrors = {
  invalidInput: defineError('invalid_input', 400, 'Check the highlighted fields'),
  unauthenticated: defineError('unauthenticated', 401, 'Sign in to continue'),
  emailUnverified: defineError('email_unverified', 403, 'Verify your email to continue'),
  campusUnconfirmed: defineError('campus_unconfirmed', 403, 'Confirm your campus to continue'),
  notFound: defineError('not_found', 404, 'This is no longer available'),
  payloadTooLarge: defineError('payload_too_large', 413, 'That is too large to send'),
  rateLimited: defineError('rate_limited', 429, 'Too many attempts. Wait a little and try again'),
  internal: defineError('internal_error', 500, 'Try again shortly'),
  unavailable: defineError('unavailable', 503, 'Try again shortly'),
};

/** Messages keyed by the dotted path of the invalid field. */
export type FieldErrors = Record<string, string>;

/** An RFC 9457 problem document. */
export const problemSchema = z.object({
  code: z.string(),
  status: z.int(),
  title: z.string(),
  detail: z.string().optional(),
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterSeconds: z.int().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** Thrown by server handlers, and by the API client for each error response. */
export class ProblemError extends Error {
  override readonly name = 'ProblemError';
  readonly problem: Problem;

  constructor(definition: ErrorDefinition, details: Omit<Problem, keyof ErrorDefinition> = {}) {
    super(details.detail ?? definition.title);
    this.problem = { ...definition, ...details };
  }
}

export function isProblem(error: unknown, definition: ErrorDefinition): error is ProblemError {
  return error instanceof ProblemError && error.problem.code === definition.code;
}

export function createFieldError(fields: FieldErrors): ProblemError {
  return new ProblemError(commonErrors.invalidInput, { fields });
}

export function createNotFoundError(): ProblemError {
  return new ProblemError(commonErrors.notFound);
}

/** Returns the first message of each invalid field. Issues without a path are keyed `input`. */
export function getFieldErrors(error: z.ZodError): FieldErrors {
  const fields = new Map<string, string>();
  for (const issue of error.issues) {
    const path = issue.path.join('.') || 'input';
    if (!fields.has(path)) fields.set(path, issue.message);
  }
  return Object.fromEntries(fields);
}
