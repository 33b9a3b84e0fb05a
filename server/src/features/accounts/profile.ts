import type { Profile } from '@quadlet/core/accounts/profile';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../db/database';

export function getProfile(db: Database, userId: string): Promise<Profile> {
  return db
    .selectFrom('users')
    .select(['id as uid', 'email', 'emailVerified', 'displayName', 'createdAt'])
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom('universities')
          .selectAll()
          .whereRef('universities.id', '=', 'users.universityId'),
      ).as('university'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}
