import type { FastifyInstance } from 'fastify';

/** Logs one line a request. It has the route's pattern, because URLs hold tokens and addresses. */
export function registerRequestLog(http: FastifyInstance): void {
  http.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  http.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const durationMs = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs }, 'Request');
    done();
  });
}
