import { computeFit, UNKNOWN_FIT_SCORE, type Fit } from '@quadlet/core/roommates/fit';
import { getAnswerOptions, habits, type Habit } from '@quadlet/core/roommates/habits';
import type { RoommateProfile } from '@quadlet/core/roommates/roommate-profile';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';
import { prepareQuery, type BindParameter } from '../../db/prepared-query';
import { findRoommateProfile } from './roommate-profiles';

const selectPreferences = prepareQuery((db, bind: BindParameter<{ userIds: string[] }>) =>
  db
    .selectFrom('roommate_profiles')
    .select(['userId', 'answers', 'dealBreakers'])
    .where((eb) => eb('userId', '=', eb.fn.any(bind('userIds')))),
);

/** Has an entry for each other student with a profile. Empty when the viewer has none. */
export async function getFitsByUserId(
  db: Database,
  viewerId: string,
  userIds: string[],
): Promise<Map<string, Fit>> {
  if (userIds.length === 0) return new Map();
  const profiles = await selectPreferences(db, { userIds: [viewerId, ...userIds] });
  const viewerProfile = profiles.find((profile) => profile.userId === viewerId);
  if (!viewerProfile) return new Map();
  return new Map(
    profiles
      .filter((profile) => profile !== viewerProfile)
      .map((profile) => [profile.userId, computeFit(viewerProfile, profile)]),
  );
}

/** Tabulates `computeFit` for each answer to `habit`, so that SQL holds no copy of the rule. */
function buildHabitScore(viewerProfile: RoommateProfile, habit: Habit): RawBuilder<number> {
  const branches = getAnswerOptions(habit).map((answer) => {
    const computeScore = (dealBreakers: Habit[]) =>
      computeFit(viewerProfile, { answers: { [habit]: answer }, dealBreakers }).score;
    const score = computeScore([]);
    const dealBreakerScore = computeScore([habit]);
    if (score === dealBreakerScore) return sql`when ${sql.lit(answer)} then ${sql.lit(score)}`;
    return sql`when ${sql.lit(answer)} then case
      when ${sql.lit(habit)} = any(listings."ownerDealBreakers") then ${sql.lit(dealBreakerScore)}
      else ${sql.lit(score)} end`;
  });
  return sql`case listings."ownerAnswers" ->> ${sql.lit(habit)} ${sql.join(branches, sql` `)} else 0 end`;
}

/** The fit score that the viewer sees on a `listings` row, or null when the viewer has no profile. */
export async function buildFitScore(
  db: Database,
  viewerId: string,
): Promise<RawBuilder<number> | null> {
  const viewerProfile = await findRoommateProfile(db, viewerId);
  if (!viewerProfile) return null;
  const habitScores = habits.map((habit) => buildHabitScore(viewerProfile, habit));
  return sql<number>`case
    when listings."ownerAnswers" is null or listings."ownerId" = ${viewerId} then ${sql.lit(UNKNOWN_FIT_SCORE)}
    else ${sql.join(habitScores, sql` + `)} end`;
}
