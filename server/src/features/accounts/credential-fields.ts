import { html, type SafeHtml } from '@remix-run/html-template';
import { z } from 'zod';
import { passwordInput } from '../../http/page-forms';

const submittedEmailSchema = z.object({ email: z.string() }).catch({ email: '' });

/** The email and password inputs of a page. After a failed attempt, `formBody` refills the email. */
export function renderCredentialFields(emailLabel: string, formBody: unknown): SafeHtml {
  const { email } = submittedEmailSchema.parse(formBody);
  return html`<label>
      ${emailLabel}
      <input name="email" type="email" autocomplete="username" value="${email}" required />
    </label>
    ${passwordInput}`;
}
