import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { subtle } from 'node:crypto';

const MAX_CACHED_TOKENS = 20_000;

export interface SessionTokens {
  signToken(sessionId: string): Promise<string>;
  /** Returns null when `token` is malformed or its signature is invalid. */
  readSessionId(token: string): Promise<string | null>;
}

/** A token names a session row and has no expiry of its own, so that use can renew it. */
export function createSessionTokens(secret: string): SessionTokens {
  // jose would import a raw secret again on each call.
  const key = subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    signToken: async (sessionId) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setJti(sessionId)
        .sign(await key),
    async readSessionId(token) {
      try {
        const { payload } = await jwtVerify(token, await key, { algorithms: ['HS256'] });
        return payload.jti ?? null;
      } catch {
        return null;
      }
    },
  };
}

/** Checks each token's signature once. Whether its session is still valid is never cached. */
export function createCachedTokenReader(secret: string): SessionTokens['readSessionId'] {
  const tokens = createSessionTokens(secret);
  const sessionIdByToken = new LRUCache<string, string>({ max: MAX_CACHED_TOKENS });
  return async (token) => {
    const sessionId = sessionIdByToken.get(token) ?? (await tokens.readSessionId(token));
    if (sessionId) sessionIdByToken.set(token, sessionId);
    return sessionId;
  };
}
