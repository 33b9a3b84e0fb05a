import type { NewSession, Profile, Session } from '@quadlet/core/accounts/profile';
import type { University } from '@quadlet/core/campuses/university';
import { getDateInTimeZone, type CalendarDate } from '@quadlet/core/dates';
import { createRequiredContext } from '../../required-context';

export interface SessionActions {
  startSession: (session: NewSession) => void;
  /** Ignored when `profile` belongs to an account that has since signed out. */
  updateProfile: (profile: Profile) => void;
  /** Call when the server rejects `token`. Ignored when it has been replaced. Stored data stays. */
  endSession: (token: string) => void;
  /** Forgets the session because the student is leaving. */
  clearSession: () => void;
}

export interface SessionState {
  session: Session | null;
  /** The server ended the last session, so the student did not choose to sign out. */
  hasExpired?: boolean;
  /** Secure storage could not be read. Its session is kept, because the next start may succeed. */
  hasReadFailed?: boolean;
}

export const [SessionContext, useSessionState] =
  createRequiredContext<SessionState>('SessionContext');

export const [SessionActionsContext, useSessionActions] =
  createRequiredContext<SessionActions>('SessionActionsContext');

/** For screens that are reachable only when signed in. */
export function useSession(): Session {
  const { session } = useSessionState();
  if (!session) throw new Error('useSession was called while session is null');
  return session;
}

export function useProfile(): Profile {
  return useSession().profile;
}

/** For screens that are reachable only after Campus Confirm. */
export function useCampus(): University {
  const { university } = useProfile();
  if (!university) throw new Error('useCampus was called while profile.university is null');
  return university;
}

/** Returns the date at the campus. */
export function useToday(): CalendarDate {
  return getDateInTimeZone(new Date(), useCampus().timeZone);
}
