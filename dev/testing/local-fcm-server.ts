import { fastify } from 'fastify';
import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { z } from 'zod';

const PROJECT_ID = 'test-project';
const CLIENT_EMAIL = 'sender@test-project.example';
const MAX_PAYLOAD_BYTES = 4096;

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const tokenRequestSchema = z.object({
  grant_type: z.literal('urn:ietf:params:oauth:grant-type:jwt-bearer'),
  assertion: z.string(),
});
const claimsSchema = z.object({
  scope: z.literal('https://www.googleapis.com/auth/firebase.messaging'),
});
const messageSchema = z.looseObject({ token: z.string(), data: z.record(z.string(), z.string()) });

export interface FcmFailure {
  statusCode: number;
  /** Sent as an `FcmError` detail. */
  errorCode?: string;
  message?: string;
  retryAfter?: string;
}

function buildErrorResponse({ statusCode, errorCode, message = 'Failed', retryAfter }: FcmFailure) {
  const details = errorCode && [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  return Response.json(
    { error: { code: statusCode, message, details } },
    { status: statusCode, headers: retryAfter ? { 'retry-after': retryAfter } : {} },
  );
}

/** A loopback stand-in for Google's OAuth token endpoint and FCM's HTTP v1 API, from their documentation. */
export async function startLocalFcmServer() {
  const state = {
    validAccessTokens: new Set<string>(),
    accessTokenLifetimeSeconds: 3599,
    acceptedMessages: [] as z.infer<typeof messageSchema>[],
    failureByToken: new Map<string, FcmFailure>(),
  };
  const http = fastify({ forceCloseConnections: true });
  const getTokenUri = () => `${http.listeningOrigin}/token`;

  http.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );

  http.post('/token', async (request) => {
    const { payload } = await jwtVerify(
      tokenRequestSchema.parse(request.body).assertion,
      publicKey,
      {
        algorithms: ['RS256'],
        issuer: CLIENT_EMAIL,
        audience: getTokenUri(),
        requiredClaims: ['iat', 'exp'],
      },
    );
    claimsSchema.parse(payload);
    const accessToken = randomUUID();
    state.validAccessTokens.add(accessToken);
    return {
      access_token: accessToken,
      token_type: 'Bearer',
      expires_in: state.accessTokenLifetimeSeconds,
    };
  });

  // Fastify reads a doubled colon as a literal one.
  http.post(`/v1/projects/${PROJECT_ID}/messages::send`, ({ headers, body }) => {
    const accessToken = headers.authorization?.replace('Bearer ', '') ?? '';
    if (!state.validAccessTokens.has(accessToken)) return buildErrorResponse({ statusCode: 401 });

    const message = z.object({ message: messageSchema }).safeParse(body).data?.message;
    if (!message || Buffer.byteLength(JSON.stringify(message)) > MAX_PAYLOAD_BYTES) {
      return buildErrorResponse({ statusCode: 400, errorCode: 'INVALID_ARGUMENT' });
    }
    const failure = state.failureByToken.get(message.token);
    if (failure) return buildErrorResponse(failure);

    state.acceptedMessages.push(message);
    return { name: `projects/${PROJECT_ID}/messages/${randomUUID()}` };
  });

  return {
    state,
    url: await http.listen({ host: '127.0.0.1', port: 0 }),
    /** The content of a service account key file whose `token_uri` is this server. */
    serviceAccountJson: JSON.stringify({
      type: 'service_account',
      project_id: PROJECT_ID,
      client_email: CLIENT_EMAIL,
      private_key_id: 'test-key',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      token_uri: getTokenUri(),
    }),
    stop: () => http.close(),
  };
}
