import { passwordInputSchema } from '@quadlet/core/accounts/inputs';
import { APP_LINK_PATH, APP_URL_PREFIX, buildSchemeLink } from '@quadlet/core/links';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { sendPage } from '../../http/page';
import { describeFormError, parseForm, passwordInput } from '../../http/page-forms';
import { findAccountByToken } from './account-tokens';
import { requirePassword } from './credentials';
import { verifySignUp } from './verification';

const VERIFICATION_PATH = `${APP_LINK_PATH}verify/:token`;

interface VerificationRequest {
  Params: { token: string };
}

const expiredLinkPage = {
  title: 'This link has expired or was already used',
  body: html`<p>Open the app. If it still asks you to verify, tap Resend for a new link.</p>
    <a class="button" href="${APP_URL_PREFIX}open">Open the app</a>`,
};

const verifiedPage = {
  title: 'Your email is verified',
  body: html`<p>Go back to the app on your phone and tap “I've verified”.</p>`,
};

function renderFormPage(token: string, alert?: SafeHtml) {
  const appLink = buildSchemeLink({ screen: 'verify', id: token });
  return {
    title: 'Verify your email',
    body: html`<p>On the phone that you signed up with? The app finishes this for you.</p>
      <a class="button" href="${appLink}">Open the app</a>
      <h2>On another device?</h2>
      <p class="muted">Enter the password that you chose when you signed up.</p>
      <form method="post">
        ${alert} ${passwordInput}
        <button class="secondary">Verify my email</button>
      </form>`,
  };
}

/** Mail filters open links and submit empty forms, so only the sign-up's password verifies here. */
export function registerVerificationPage(scope: FastifyInstance, context: Context): void {
  const findSignUp = (value: string) =>
    findAccountByToken(context.db, context, { purpose: 'verification', value });

  scope.get<VerificationRequest>(VERIFICATION_PATH, async ({ params }, reply) => {
    const signUp = await findSignUp(params.token);
    if (!signUp) return sendPage(reply.code(404), expiredLinkPage);
    return sendPage(reply, renderFormPage(params.token));
  });

  scope.post<VerificationRequest>(VERIFICATION_PATH, async ({ params, body }, reply) => {
    const signUp = await findSignUp(params.token);
    if (!signUp) return sendPage(reply.code(404), expiredLinkPage);
    try {
      const { password } = parseForm(passwordInputSchema, body);
      await requirePassword(context, signUp.id, password);
      await verifySignUp(context, signUp, params.token);
    } catch (error) {
      const { status, alert } = describeFormError(error);
      return sendPage(reply.code(status), renderFormPage(params.token, alert));
    }
    return sendPage(reply, verifiedPage);
  });
}
