import { MINUTE_MS, SECOND_MS } from '@quadlet/core/dates';
import { SignJWT } from 'jose';
import { request } from 'undici';
import { z } from 'zod';
import type { ServiceAccount } from './service-account';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const EXPIRY_MARGIN_MS = 5 * MINUTE_MS;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

interface AccessToken {
  value: string;
  expiresAtMs: number;
}

interface AccessTokenCache {
  getAccessToken: () => Promise<string>;
  clearAccessToken: () => void;
}

/** Exchanges a signed assertion for an access token, by the JWT bearer grant of RFC 7523. */
async function requestAccessToken(account: ServiceAccount): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT', kid: account.private_key_id })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(account.private_key);
  const { statusCode, body } = await request(account.token_uri, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }).toString(),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (statusCode !== 200) {
    throw new Error(`OAuth token request returned ${statusCode}: ${await body.text()}`);
  }
  const token = tokenResponseSchema.parse(await body.json());
  return { value: token.access_token, expiresAtMs: Date.now() + token.expires_in * SECOND_MS };
}

/** Reuses a token until shortly before it expires. Concurrent callers share one request. */
export function createAccessTokenCache(account: ServiceAccount): AccessTokenCache {
  let token: AccessToken | undefined;
  let pendingRequest: Promise<AccessToken> | undefined;

  return {
    async getAccessToken() {
      if (token && token.expiresAtMs - Date.now() > EXPIRY_MARGIN_MS) return token.value;
      pendingRequest ??= requestAccessToken(account).finally(() => {
        pendingRequest = undefined;
      });
      token = await pendingRequest;
      return token.value;
    },
    clearAccessToken() {
      token = undefined;
    },
  };
}
