import { accountErrors } from '@quadlet/core/accounts/errors';
import { passwordInputSchema } from '@quadlet/core/accounts/inputs';
import { ProblemError } from '@quadlet/core/contract/errors';
import { SECOND_MS } from '@quadlet/core/dates';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../context';
import { sendPage } from '../../../http/page';
import { describeFormError, parseForm } from '../../../http/page-forms';
import { renderCredentialFields } from '../../accounts/credential-fields';
import { verifyPassword } from '../../accounts/password';
import {
  accountThrottles,
  countAttempt,
  countPublicRequest,
  getNetwork,
  resetAttempts,
} from '../../accounts/throttles';
import {
  deleteOperatorSession,
  findOperatorByEmail,
  insertOperatorSession,
  OPERATOR_SESSION_LIFETIME_MS,
  operatorEmailSchema,
} from '../operators';
import { insertAuditEntry } from './audit-log';
import { renderForm } from './components';
import { defineCookie, getSessionToken } from './cookies';
import { SIGN_IN_PATH } from './operator-guard';

const credentialsSchema = passwordInputSchema.extend({ email: operatorEmailSchema });

/** Only a path inside the console, so that a crafted link cannot redirect elsewhere. */
const redirectQuerySchema = z
  .object({ next: z.string().regex(/^\/console[\w/-]*$/) })
  .catch({ next: '/console' });

const passwordThrottle = {
  ...accountThrottles.passwordAttempts,
  message: 'Too many wrong passwords. Wait ten minutes',
};

/** Returns the new session's token. */
async function signIn(context: Context, { body, ip }: FastifyRequest): Promise<string> {
  const { db, clock } = context;
  const { email, password } = parseForm(credentialsSchema, body);
  const throttleSubject = ['operator', email, getNetwork(ip)];
  await countPublicRequest(context, ip);
  await countAttempt(db, context, passwordThrottle, throttleSubject);

  const operator = await findOperatorByEmail(db, email);
  const isCorrect = await verifyPassword(operator?.passwordHash, password);
  if (!operator || !isCorrect) throw new ProblemError(accountErrors.wrongCredentials);

  await resetAttempts(context, passwordThrottle, throttleSubject);
  await insertAuditEntry(db, { operatorEmail: email, action: 'sign_in', detail: '' }, clock.now());
  return insertOperatorSession(db, operator.id, clock.now());
}

function sendSignInPage(request: FastifyRequest, reply: FastifyReply, alert?: SafeHtml) {
  const fields = html`${alert} ${renderCredentialFields('Email', request.body)}
    <button>Sign in</button>`;
  const { next } = redirectQuerySchema.parse(request.query);
  const body = renderForm(request, `${SIGN_IN_PATH}?next=${next}`, fields);
  return sendPage(reply, { title: 'Operator sign-in', body });
}

export function registerSignInRoutes(scope: FastifyInstance, context: Context): void {
  const { name, options } = defineCookie(context.config, 'session');

  scope.get(SIGN_IN_PATH, (request, reply) => sendSignInPage(request, reply));

  scope.post(SIGN_IN_PATH, async (request, reply) => {
    try {
      const token = await signIn(context, request);
      reply.setCookie(name, token, {
        ...options,
        maxAge: OPERATOR_SESSION_LIFETIME_MS / SECOND_MS,
      });
    } catch (error) {
      const { status, alert } = describeFormError(error);
      return sendSignInPage(request, reply.code(status), alert);
    }
    return reply.redirect(redirectQuerySchema.parse(request.query).next, 303);
  });

  scope.post('/console/sign-out', async (request, reply) => {
    const token = getSessionToken(request, context.config);
    if (token) await deleteOperatorSession(context.db, token);
    return reply.clearCookie(name, options).redirect(SIGN_IN_PATH, 303);
  });
}
