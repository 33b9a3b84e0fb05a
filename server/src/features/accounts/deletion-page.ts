import { credentialsSchema, DELETED_USER_NAME } from '@quadlet/core/accounts/inputs';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import type { UserDataStep } from '../../feature';
import { sendPage } from '../../http/page';
import { describeFormError, parseForm, passwordInput } from '../../http/page-forms';
import { requireCredentials } from './credentials';
import { deleteAccount } from './deletion';

const DELETION_PATH = '/delete-account';

const typedEmailSchema = z.object({ email: z.string() }).catch({ email: '' });

const deletedPage = {
  title: 'Your account was deleted',
  body: html`<p>You can sign up again with the same email at any time.</p>`,
};

function renderFormPage(email = '', alert?: SafeHtml) {
  return {
    title: 'Delete your account',
    body: html`<p>
        This deletes your listings, photos, saved places and roommate profile, and can't be undone.
        Messages that you sent stay in other people's chats, labelled “${DELETED_USER_NAME}”. The
        <a href="/privacy">privacy notice</a> says what else is kept.
      </p>
      <form method="post">
        ${alert}
        <label>
          College email
          <input name="email" type="email" autocomplete="username" value="${email}" required />
        </label>
        ${passwordInput}
        <button class="danger">Delete my account</button>
      </form>`,
  };
}

/** Works without the app, and for a banned student, who cannot sign in. */
export function registerDeletionPage(
  scope: FastifyInstance,
  context: Context,
  userDataSteps: UserDataStep[],
): void {
  scope.get(DELETION_PATH, (_request, reply) => sendPage(reply, renderFormPage()));

  scope.post(DELETION_PATH, async ({ body, ip }, reply) => {
    try {
      const account = await requireCredentials(context, parseForm(credentialsSchema, body), ip);
      await deleteAccount(context, userDataSteps, account.id);
    } catch (error) {
      const { status, alert } = describeFormError(error);
      const { email } = typedEmailSchema.parse(body);
      return sendPage(reply.code(status), renderFormPage(email, alert));
    }
    return sendPage(reply, deletedPage);
  });
}
