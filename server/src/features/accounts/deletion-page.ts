import { credentialsSchema, DELETED_USER_NAME } from '@quadlet/core/accounts/inputs';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import type { UserDataStep } from '../../feature';
import { sendPage } from '../../http/page';
import { describeFormError, parseForm } from '../../http/page-forms';
import { renderCredentialFields } from './credential-fields';
import { requireCredentials } from './credentials';
import { deleteAccount } from './deletion';

const DELETION_PATH = '/delete-account';

const deletedPage = {
  title: 'Your account was deleted',
  body: html`<p>You can sign up again with the same email at any time.</p>`,
};

function renderFormPage(formBody?: unknown, alert?: SafeHtml) {
  return {
    title: 'Delete your account',
    body: html`<p>
        This deletes your listings, photos, saved places and roommate profile, and can't be undone.
        Messages that you sent stay in other people's chats, labelled “${DELETED_USER_NAME}”. The
        <a href="/privacy">privacy notice</a> says what else is kept.
      </p>
      <form method="post">
        ${alert} ${renderCredentialFields('College email', formBody)}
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
      return sendPage(reply.code(status), renderFormPage(body, alert));
    }
    return sendPage(reply, deletedPage);
  });
}
