import type { FastifyInstance } from 'fastify';
import type { Context } from '../../../context';
import { sendPage } from '../../../http/page';
import { getOperatorIdentity } from '../operator-identity';
import { renderPrivacyNotice } from './privacy-notice';
import { renderTerms } from './terms';

export function registerLegalPages(scope: FastifyInstance, { config }: Context): void {
  const operator = getOperatorIdentity(config);
  const termsPage = { title: 'Terms of Use', body: renderTerms(operator) };
  const privacyPage = { title: 'Privacy Notice', body: renderPrivacyNotice(operator) };
  scope.get('/terms', (_request, reply) => sendPage(reply, termsPage));
  scope.get('/privacy', (_request, reply) => sendPage(reply, privacyPage));
}
