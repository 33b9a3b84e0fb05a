import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import {
  createFieldError,
  createNotFoundError,
  getFieldErrors,
} from '@quadlet/core/contract/errors';
import { APP_NAME } from '@quadlet/core/links';
import { fastify, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Context } from '../context';
import { sendProblem } from './problem';

const MAX_BODY_BYTES = 64 * 1024;

/** Creates the Fastify instance with what all features share: validation, errors and OpenAPI. */
export async function createHttpServer({ config, log }: Context): Promise<FastifyInstance> {
  const http = fastify({
    loggerInstance: log,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: config.TRUSTED_PROXY ?? false,
    frameworkErrors: sendProblem,
  });

  http.decorateRequest('viewer', null);
  http.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input);
    return result.success
      ? { value: result.data }
      : { error: createFieldError(getFieldErrors(result.error)) };
  });
  http.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (output) =>
        JSON.stringify(schema.parse(output)),
  );
  http.setErrorHandler(sendProblem);
  http.setNotFoundHandler((request, reply) => sendProblem(createNotFoundError(), request, reply));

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
      info: { title: `${APP_NAME} API`, version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });

  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());
  http.get('/health', () => ({ status: 'ok' }));
  return http;
}
