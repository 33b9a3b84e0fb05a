import { createNotFoundError } from '@quadlet/core/contract/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { html } from '@remix-run/html-template';
import type { Context } from '../../../context';
import { sendPage } from '../../../http/page';
import { convertToProblem } from '../../../http/problem';
import { registerAuditPage } from './audit-page';
import { registerBannedPage } from './banned-page';
import { registerCampusRoutes } from './campuses/routes';
import { registerCaseRoutes } from './cases/routes';
import { registerCookiesAndCsrf } from './cookies';
import { requireOperator } from './operator-guard';
import { registerSignInRoutes } from './sign-in-routes';
import { consoleStyles, STYLESHEET_PATH } from './styles';

const EXPIRED_FORM_MESSAGE = 'This form has expired. Reload its page and try again';

function sendErrorPage(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { status, title, fields = {} } = convertToProblem(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  // Only the CSRF check answers 403 here.
  const [message = title] = status === 403 ? [EXPIRED_FORM_MESSAGE] : Object.values(fields);
  return sendPage(reply.code(status), {
    title: "That didn't work",
    body: html`<p class="error" role="alert">${message}</p>
      <p><a href="/console">Back to the review queue</a></p>`,
  });
}

export async function registerConsole(scope: FastifyInstance, context: Context): Promise<void> {
  scope.setErrorHandler(sendErrorPage);
  await registerCookiesAndCsrf(scope, context.config);
  scope.get(STYLESHEET_PATH, (_request, reply) => reply.type('text/css').send(consoleStyles));
  registerSignInRoutes(scope, context);

  await scope.register((signedInScope, _options, done) => {
    requireOperator(signedInScope, context);
    registerCaseRoutes(signedInScope, context);
    registerCampusRoutes(signedInScope, context);
    registerBannedPage(signedInScope, context);
    registerAuditPage(signedInScope, context);
    signedInScope.get('/console/*', () => {
      throw createNotFoundError();
    });
    done();
  });
}
