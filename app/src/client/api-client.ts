import type { Endpoint, EndpointInput, EndpointOutput } from '@quadlet/core/contract/endpoint';
import {
  commonErrors,
  isProblem,
  ProblemError,
  problemSchema,
} from '@quadlet/core/contract/errors';
import ky from 'ky';

export const REQUEST_TIMEOUT_MS = 8000;

type RequestArguments<E> = keyof EndpointInput<E> extends never ? [] : [input: EndpointInput<E>];

export interface ApiClient {
  /** Rejects with a `ProblemError`. A timeout or a network failure has the code `unavailable`. */
  request: <E extends Endpoint>(
    endpoint: E,
    ...input: RequestArguments<E>
  ) => Promise<EndpointOutput<E>>;
}

interface ApiClientOptions {
  serverUrl: string;
  token?: string;
  timeoutMs?: number;
  /** Called when the server says that `token` has expired or was revoked. */
  onUnauthenticated?: () => void;
}

type QueryValue = string | number | boolean | (string | number)[] | null | undefined;

interface RequestInput {
  params?: Record<string, string>;
  query?: Record<string, QueryValue>;
  body?: unknown;
}

/** Built as a string, because React Native's `URL` and `URLSearchParams` are incomplete. */
function buildPath(endpoint: Endpoint, { params = {}, query = {} }: RequestInput): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query)
    .map(([name, value]) => [name, String(value ?? '')] as const)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { serverUrl, token, timeoutMs = REQUEST_TIMEOUT_MS, onUnauthenticated } = options;

  async function sendRequest(endpoint: Endpoint, input: RequestInput) {
    // On React Native, ky's own timeout rejects without aborting the request.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await ky(serverUrl + buildPath(endpoint, input), {
        method: endpoint.method,
        json: input.body,
        headers: token ? { authorization: `Bearer ${token}` } : {},
        signal: controller.signal,
        timeout: false,
        retry: 0,
        throwHttpErrors: false,
      });
      return {
        isOk: response.ok,
        body: response.status === 204 ? undefined : await response.json(),
      };
    } catch {
      throw new ProblemError(commonErrors.unavailable);
    } finally {
      clearTimeout(timer);
    }
  }

  async function request<E extends Endpoint>(endpoint: E, ...[input]: RequestArguments<E>) {
    // TypeScript cannot resolve `EndpointInput<E>` for a generic `E`.
    const { isOk, body } = await sendRequest(endpoint, (input ?? {}) as RequestInput);
    // The server has parsed the body through `endpoint.output`.
    if (isOk) return body as EndpointOutput<E>;

    const problem = problemSchema.safeParse(body).data;
    const error = new ProblemError(problem ?? commonErrors.unavailable, problem);
    if (isProblem(error, commonErrors.unauthenticated)) onUnauthenticated?.();
    throw error;
  }

  return { request };
}
