import type { z } from 'zod';
import type { ErrorDefinition } from './errors';

/**
 * - `public`: no token.
 * - `session`: any valid token, even before the email is verified.
 * - `verifiedEmail`: a verified email, even before the campus is confirmed.
 * - `student`: a verified email and a confirmed campus. The default.
 */
export type AccessLevel = 'public' | 'session' | 'verifiedEmail' | 'student';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path parameters are written `:name` and declared in `params`. */
  path: string;
  summary: string;
  access?: AccessLevel;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Responses are parsed through this schema, which drops undeclared fields. Omitted means 204. */
  output?: z.ZodType;
  /** Gzips the response. Worth its CPU time only for large ones. */
  isCompressed?: boolean;
  errors?: readonly ErrorDefinition[];
}

export type EndpointTable = Record<string, Endpoint>;

type InputPart<E> = keyof E & ('params' | 'query' | 'body');

/** What a client passes. */
export type EndpointInput<E> = { [Part in InputPart<E>]: z.input<E[Part]> };

/** What a handler receives after validation. */
export type ParsedInput<E> = { [Part in InputPart<E>]: z.output<E[Part]> };

export type EndpointOutput<E> = E extends { output: infer Schema } ? z.output<Schema> : undefined;

export function getAccessLevel(endpoint: Endpoint): AccessLevel {
  return endpoint.access ?? 'student';
}
