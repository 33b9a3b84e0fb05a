import type { Context, ServerDependencies } from './context';
import { createEventListener } from './db/events';
import { createAuthenticator } from './features/accounts/authenticate';
import { createFeatures } from './features/features';
import { createHttpServer } from './http/http-server';
import { mountRoute } from './http/route';
import { createSweepFailedJobsHandler, createUnlockJobsHandler } from './jobs/queue';
import { startJobRunner, type JobRunner } from './jobs/runner';
import { createLogger } from './log';
import { createSendMailHandler } from './mail/send-mail-job';
import { createMetricsServer } from './metrics';
import { createSweepThrottlesHandler } from './throttle';

export interface Server {
  /** Starts the event listener and the job runner, then accepts requests. */
  start(): Promise<void>;
  /** Drains requests, sockets and jobs. The caller closes the dependencies that it passed. */
  stop(): Promise<void>;
}

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { config } = dependencies;
  const log = createLogger(config.LOG_LEVEL);
  const events = createEventListener(config.DATABASE_URL, log);
  const context: Context = { ...dependencies, log, events };
  const features = createFeatures(context);
  const authenticate = createAuthenticator(context);

  const http = await createHttpServer(context);
  const metrics = config.METRICS_PORT ? createMetricsServer(http, context.db) : undefined;
  for (const { routes, registerPlugin } of features) {
    for (const route of routes) mountRoute(http, route, authenticate);
    if (registerPlugin) await http.register(async (scope) => registerPlugin(scope));
  }

  const jobHandlers = [
    createSendMailHandler(context),
    createSweepThrottlesHandler(context),
    createSweepFailedJobsHandler(context),
    createUnlockJobsHandler(context),
    ...features.flatMap((feature) => feature.jobs ?? []),
  ];
  let jobRunner: JobRunner | undefined;

  return {
    async start() {
      await events.start();
      jobRunner = await startJobRunner(context, jobHandlers);
      await metrics?.listen({ host: config.METRICS_HOST, port: config.METRICS_PORT });
      await http.listen({ host: config.HOST, port: config.PORT });
    },
    async stop() {
      log.info('Stopping');
      await http.close();
      await jobRunner?.stop();
      await events.stop();
      await metrics?.close();
    },
  };
}
