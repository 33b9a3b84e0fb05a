import type { FastifyInstance } from 'fastify';
import { parse } from 'node:querystring';

/** Omits the parameters that have no value, so that `?maxPrice=` is not coerced to 0. */
export function parseQueryString(queryString: string): Record<string, unknown> {
  return Object.fromEntries(Object.entries(parse(queryString)).filter(([, value]) => value !== ''));
}

/** Many clients send `content-type: application/json` on every request, with or without a body. */
export function allowEmptyJsonBody(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}
