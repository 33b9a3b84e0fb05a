import type { AccessLevel } from '@quadlet/core/contract/endpoint';
import type { CalendarDate } from '@quadlet/core/dates';

/** The holder of a valid token, who may not have verified an email or confirmed a campus. */
export interface SessionViewer {
  sessionId: string;
  userId: string;
}

/** A verified student with a confirmed campus. */
export interface Viewer extends SessionViewer {
  universityId: string;
  campus: { lat: number; lon: number; timeZone: string };
  /** The date at the campus. */
  today: CalendarDate;
}

export interface ViewerByAccessLevel extends Record<AccessLevel, unknown> {
  public: undefined;
  session: SessionViewer;
  verifiedEmail: SessionViewer;
  student: Viewer;
}

/** One function for each access level. It resolves `token` to a viewer, or throws a 401 or 403. */
export type Authenticator = {
  [Level in AccessLevel]: (token: string | undefined) => Promise<ViewerByAccessLevel[Level]>;
};
