import cookie, { type CookieSerializeOptions } from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Config } from '../../../config';

interface CookieDefinition {
  name: string;
  options: CookieSerializeOptions;
}

/** `SameSite=Lax`, so that the link in a report mail opens signed in. No GET changes anything. */
export function defineCookie(config: Config, purpose: 'session' | 'csrf'): CookieDefinition {
  const isHttps = config.PUBLIC_URL.startsWith('https:');
  return {
    // The prefix stops a sibling subdomain from setting the cookie.
    name: `${isHttps ? '__Host-' : ''}console-${purpose}`,
    options: { path: '/', httpOnly: true, secure: isHttps, sameSite: 'lax' },
  };
}

export function getSessionToken(request: FastifyRequest, config: Config): string | undefined {
  return request.cookies[defineCookie(config, 'session').name] || undefined;
}

/** Every POST in `scope` then needs a CSRF token, which is bound to the session. */
export async function registerCookiesAndCsrf(
  scope: FastifyInstance,
  config: Config,
): Promise<void> {
  const csrfCookie = defineCookie(config, 'csrf');
  await scope.register(cookie);
  await scope.register(csrfProtection, {
    sessionPlugin: '@fastify/cookie',
    cookieKey: csrfCookie.name,
    cookieOpts: csrfCookie.options,
    getUserInfo: (request) => getCsrfUserInfo(request, config),
    csrfOpts: { hmacKey: config.SESSION_SECRET, userInfo: true },
  });

  scope.decorateRequest('csrfToken', '');
  scope.addHook('preHandler', (request, reply, done) => {
    const userInfo = getCsrfUserInfo(request, config);
    request.setDecorator('csrfToken', reply.generateCsrf({ userInfo }));
    if (request.method === 'POST') scope.csrfProtection(request, reply, done);
    else done();
  });
}

function getCsrfUserInfo(request: FastifyRequest, config: Config): string {
  return getSessionToken(request, config) ?? 'signed-out';
}

export function getCsrfToken(request: FastifyRequest): string {
  return request.getDecorator<string>('csrfToken');
}
