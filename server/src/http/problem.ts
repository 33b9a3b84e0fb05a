import { commonErrors, ProblemError, type Problem } from '@quadlet/core/contract/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { DatabaseUnavailableError } from '../db/pool-adapter';

/** Fastify's own rejections, such as malformed JSON or an unsupported content type. */
const clientErrorSchema = z.object({ statusCode: z.int().min(400).max(499), message: z.string() });

export function convertToProblem(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  if (error instanceof DatabaseUnavailableError) return commonErrors.unavailable;
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return commonErrors.internal;
  if (clientError.statusCode === 413) return commonErrors.payloadTooLarge;
  return {
    ...commonErrors.invalidInput,
    status: clientError.statusCode,
    detail: clientError.message,
  };
}

export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const problem = convertToProblem(error);
  if (problem.status >= 500) request.log.error({ err: error }, 'Request failed');
  if (problem.retryAfterSeconds) reply.header('retry-after', problem.retryAfterSeconds);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(problem.status).type('application/problem+json').send(problem);
}
