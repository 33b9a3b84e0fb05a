import { sessionSchema, type Session } from '@quadlet/core/accounts/profile';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import type { KeyValueStorage } from '../../ports';
import { usePorts } from '../../services';
import { SessionActionsContext, SessionContext, type SessionActions } from './session';

const SESSION_KEY = 'session';

async function readStoredSession(storage: KeyValueStorage): Promise<Session | null> {
  const json = await storage.getItem(SESSION_KEY);
  return json === null ? null : sessionSchema.parse(JSON.parse(json));
}

/** Keeps the session in secure storage, profile included, so that the app starts offline. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { secureStorage } = usePorts();
  const [state, setState] = useState<{ session: Session | null }>();

  useEffect(() => {
    void readStoredSession(secureStorage)
      .catch(() => null)
      .then((session) => setState({ session }));
  }, [secureStorage]);

  const session = state?.session;
  useEffect(() => {
    if (session) void secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    if (session === null) void secureStorage.removeItem(SESSION_KEY);
  }, [secureStorage, session]);

  const actions = useMemo<SessionActions>(
    () => ({
      startSession: (newSession) => setState({ session: newSession }),
      updateProfile: (profile) =>
        setState((current) =>
          current?.session?.profile.uid === profile.uid
            ? { session: { ...current.session, profile } }
            : current,
        ),
      endSession: (token) =>
        setState((current) => (current?.session?.token === token ? { session: null } : current)),
    }),
    [],
  );

  if (!state) return null;
  return (
    <SessionActionsContext value={actions}>
      <SessionContext value={state}>{children}</SessionContext>
    </SessionActionsContext>
  );
}
