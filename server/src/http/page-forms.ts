import { createFieldError, getFieldErrors, ProblemError } from '@quadlet/core/contract/errors';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { z } from 'zod';

export const passwordInput = html`<label>
  Password
  <input name="password" type="password" autocomplete="current-password" required />
</label>`;

export function parseForm<Output>(schema: z.ZodType<Output>, body: unknown): Output {
  const result = schema.safeParse(body ?? {});
  if (!result.success) throw createFieldError(getFieldErrors(result.error));
  return result.data;
}

/** Converts a `ProblemError` to a status and an alert for the form. Rethrows any other error. */
export function describeFormError(error: unknown): { status: number; alert: SafeHtml } {
  if (!(error instanceof ProblemError)) throw error;
  const [message = error.message] = Object.values(error.problem.fields ?? {});
  return {
    status: error.problem.status,
    alert: html`<p class="error" role="alert">${message}</p>`,
  };
}
