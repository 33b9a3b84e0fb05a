import { HOUR_MS } from '@quadlet/core/dates';
import { hash, randomBytes } from 'node:crypto';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { hashPassword } from '../accounts/password';

export const OPERATOR_SESSION_LIFETIME_MS = 12 * HOUR_MS;

const INVALID_EMAIL_MESSAGE = 'Enter a valid email address';

export const operatorEmailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export interface Operator {
  id: string;
  email: string;
}

const hashToken = (token: string) => hash('sha256', token);

/** For an existing operator, this replaces the password and ends the sessions. */
export async function addOperator(db: Database, email: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  const { id } = await db
    .insertInto('operators')
    .values({ email: operatorEmailSchema.parse(email), passwordHash })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ passwordHash }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.deleteFrom('operator_sessions').where('operatorId', '=', id).execute();
}

export async function removeOperator(db: Database, email: string): Promise<void> {
  await db
    .deleteFrom('operators')
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`No operator has the email ${email}`));
}

export function findOperatorByEmail(db: Database, email: string) {
  return db.selectFrom('operators').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Returns the session token. Only its hash is stored. */
export async function insertOperatorSession(
  db: Database,
  operatorId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now.getTime() + OPERATOR_SESSION_LIFETIME_MS);
  await db
    .insertInto('operator_sessions')
    .values({ tokenHash: hashToken(token), operatorId, expiresAt })
    .execute();
  return token;
}

export function findOperatorBySession(
  db: Database,
  token: string,
  now: Date,
): Promise<Operator | undefined> {
  return db
    .selectFrom('operator_sessions')
    .innerJoin('operators', 'operators.id', 'operator_sessions.operatorId')
    .select(['operators.id', 'operators.email'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
}

export async function deleteOperatorSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('operator_sessions').where('tokenHash', '=', hashToken(token)).execute();
}
