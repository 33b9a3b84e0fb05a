import { jwtVerify, SignJWT } from 'jose';
import { subtle } from 'node:crypto';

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
