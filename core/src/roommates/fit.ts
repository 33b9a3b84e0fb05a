import { z } from 'zod';
import { answerDefinitions, habitLabels, habits, habitSchema, type Habit } from './habits';
import type { RoommateProfile } from './roommate-profile';

/** In the order that they are shown. */
const outcomes = ['deal_breaker', 'shared', 'different'] as const;

const fitNoteSchema = z.object({ habit: habitSchema, outcome: z.enum(outcomes), text: z.string() });
export type FitNote = z.infer<typeof fitNoteSchema>;

/** How another student's habits compare with the viewer's, worded for the viewer. */
export const fitSchema = z.object({ score: z.int(), notes: z.array(fitNoteSchema) });
export type Fit = z.infer<typeof fitSchema>;

/** One deal-breaker outweighs everything that the other habits can add or subtract. */
const scoreByOutcome = { deal_breaker: -100, shared: 2, different: -1 };

/** The score of a student without a profile: below a good fit and above a poor one. */
export const UNKNOWN_FIT_SCORE = 0;

type Preferences = Pick<RoommateProfile, 'answers' | 'dealBreakers'>;

/** Returns who marked `habit` as a deal-breaker, or null when neither did. */
function describeDealBreakerOwners(
  habit: Habit,
  viewer: Preferences,
  other: Preferences,
): string | null {
  const isViewerDealBreaker = viewer.dealBreakers.includes(habit);
  const isOtherDealBreaker = other.dealBreakers.includes(habit);
  if (isViewerDealBreaker && isOtherDealBreaker) return 'you both';
  if (isViewerDealBreaker) return 'you';
  return isOtherDealBreaker ? 'them' : null;
}

/** Returns null when the habit is unanswered, or when the answers neither match nor conflict. */
function compareHabit(habit: Habit, viewer: Preferences, other: Preferences): FitNote | null {
  const viewerAnswer = viewer.answers[habit];
  const otherAnswer = other.answers[habit];
  if (!viewerAnswer || !otherAnswer) return null;

  const { sharedText, conflict } = answerDefinitions[viewerAnswer];
  if (otherAnswer === viewerAnswer) return { habit, outcome: 'shared', text: sharedText };
  if (otherAnswer !== conflict?.answer) return null;

  const habitName = habitLabels[habit].toLowerCase();
  const dealBreakerOwners = describeDealBreakerOwners(habit, viewer, other);
  return dealBreakerOwners
    ? {
        habit,
        outcome: 'deal_breaker',
        text: `Deal-breaker for ${dealBreakerOwners}: ${habitName}`,
      }
    : { habit, outcome: 'different', text: `You differ on ${habitName}` };
}

/** The only definition of fit. The score is a sum over habits, which the SQL sort relies on. */
export function computeFit(viewer: Preferences, other: Preferences): Fit {
  const notes = habits
    .flatMap((habit) => compareHabit(habit, viewer, other) ?? [])
    .sort((first, second) => outcomes.indexOf(first.outcome) - outcomes.indexOf(second.outcome));
  const score = notes.reduce((sum, { outcome }) => sum + scoreByOutcome[outcome], 0);
  return { score, notes };
}
