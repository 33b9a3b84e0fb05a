import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../../../context';
import { findOperatorBySession, type Operator } from '../operators';
import { getSessionToken } from './cookies';

export const SIGN_IN_PATH = '/console/sign-in';

/** Redirects every request in `scope` that has no valid operator session to the sign-in page. */
export function requireOperator(scope: FastifyInstance, { config, db, clock }: Context): void {
  scope.decorateRequest('operator', null);
  scope.addHook('onRequest', async (request, reply) => {
    const token = getSessionToken(request, config);
    const operator = token && (await findOperatorBySession(db, token, clock.now()));
    if (!operator) {
      const query = request.method === 'GET' ? `?next=${encodeURIComponent(request.url)}` : '';
      return reply.redirect(SIGN_IN_PATH + query, 303);
    }
    request.setDecorator('operator', operator);
  });
}

export function getOperator(request: FastifyRequest): Operator {
  return request.getDecorator<Operator>('operator');
}
