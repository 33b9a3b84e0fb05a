import type { Generated } from 'kysely';
import type { Timestamp } from './common';

export interface AccountsTables {
  users: {
    id: Generated<string>;
    email: string;
    /** `email` in lower case and without its `+tag`: the form that is compared. */
    emailKey: string;
    emailVerified: Generated<boolean>;
    passwordHash: string;
    displayName: string;
    universityId: string | null;
    createdAt: Timestamp;
    bannedAt: Timestamp | null;
    /** Set on the scrubbed row of a deleted account, whose `displayName` is "Deleted user". */
    deletedAt: Timestamp | null;
  };
  sessions: { id: Generated<string>; userId: string; createdAt: Timestamp; expiresAt: Timestamp };
  account_tokens: {
    tokenHash: string;
    purpose: 'verification' | 'password_reset' | 'password_reset_backup' | 'data_export';
    userId: string;
    /** The address that the account had when the token was issued. */
    emailKey: string;
    expiresAt: Timestamp;
  };
}
