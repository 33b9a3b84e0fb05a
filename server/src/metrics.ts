import { SECOND_MS } from '@quadlet/core/dates';
import { fastify, type FastifyInstance } from 'fastify';
import { promisify } from 'node:util';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from './db/database';
import { countJobs } from './jobs/queue';

function collectHttpMetrics(registry: Registry, http: FastifyInstance): void {
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from receiving a request to finishing its response',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  const countConnections = promisify(http.server.getConnections.bind(http.server));
  new Gauge({
    name: 'http_open_connections',
    help: 'Open connections, chat sockets included',
    registers: [registry],
    async collect() {
      this.set(await countConnections());
    },
  });
}

function collectJobMetrics(registry: Registry, db: Database): void {
  new Gauge({
    name: 'queued_jobs',
    help: 'Jobs that are due, and jobs that await a retry. Absent while the database is unavailable',
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      const countByState = await countJobs(db).catch(() => ({}));
      this.reset();
      for (const [state, count] of Object.entries<number>(countByState)) this.set({ state }, count);
    },
  });
}

/** Measures `http`, and returns a second server for `/metrics`, to keep it off the public port. */
export function createMetricsServer(http: FastifyInstance, db: Database): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  collectHttpMetrics(registry, http);
  collectJobMetrics(registry, db);

  const metricsServer = fastify();
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  return metricsServer;
}
