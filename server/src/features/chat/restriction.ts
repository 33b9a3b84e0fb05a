import { sql } from 'kysely';
import { isBlockedBetween } from '../safety/blocked-users';

const seekerId = sql.ref<string>('conversations.seekerId');
const posterId = sql.ref<string>('conversations.posterId');

/** True for a `conversations` row that takes no messages: a member is deleted, banned or blocked. */
export const isRestricted = sql<boolean>`(
  exists (select from users where users.id in (${seekerId}, ${posterId})
    and (users."deletedAt" is not null or users."bannedAt" is not null))
  or ${isBlockedBetween(seekerId, posterId)})`;
