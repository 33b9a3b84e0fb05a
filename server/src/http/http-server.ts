import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import {
  commonErrors,
  createFieldError,
  getFieldErrors,
  ProblemError,
} from '@quadlet/core/contract/errors';
import { APP_NAME } from '@quadlet/core/links';
import { fastify, LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../context';
import { API_DESCRIPTION } from './api-description';
import { allowEmptyJsonBody, parseQueryString } from './empty-input';
import { registerHealthChecks } from './health';
import { sendProblem } from './problem';
import { registerRequestLog } from './request-log';

const MAX_BODY_BYTES = 64 * 1024;
/** The time to receive a whole request: enough for a photo on a weak signal. */
const REQUEST_TIMEOUT_MS = 120_000;

/** Creates the Fastify instance with what all features share: validation, errors and OpenAPI. */
export async function createHttpServer({ config, db, log }: Context): Promise<FastifyInstance> {
  const http = fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: config.TRUSTED_PROXY ?? false,
    frameworkErrors: sendProblem,
    routerOptions: { querystringParser: parseQueryString },
  });

  allowEmptyJsonBody(http);
  http.decorateRequest('viewer', null);
  http.setValidatorCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (input) => {
      const result = compiledSchema.safeParse(input);
      return result.success
        ? { value: result.data }
        : { error: createFieldError(getFieldErrors(result.error)) };
    };
  });
  http.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (output) => JSON.stringify(compiledSchema.parse(output));
  });
  http.setErrorHandler(sendProblem);
  http.setNotFoundHandler((request, reply) => {
    const detail = 'No endpoint has this method and path. See /openapi.json';
    sendProblem(new ProblemError(commonErrors.notFound, { detail }), request, reply);
  });

  // A connection that was busy at `close` would otherwise stay open for its next request.
  http.addHook('preClose', (done) => {
    http.server.keepAliveTimeout = 1;
    done();
  });
  registerRequestLog(http);
  await http.register(compress, { global: false });
  if (config.CORS_ORIGINS) {
    await http.register(cors, {
      origin: config.CORS_ORIGINS.split(','),
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 7200,
    });
  }
  await http.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: `${APP_NAME} API`, version: '1', description: API_DESCRIPTION },
      servers: [{ url: config.PUBLIC_URL }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });

  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());
  registerHealthChecks(http, db);
  return http;
}
