import { sessionSchema, type Session } from '@quadlet/core/accounts/profile';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import type { KeyValueStorage } from '../../ports';
import { useIsOnline, usePorts, useServerUrl } from '../../services';
import { saveKnownDeviceToken } from './known-device';
import { sendPendingSignOut } from './pending-sign-out';
import {
  SessionActionsContext,
  SessionContext,
  type SessionActions,
  type SessionState,
} from './session';

const SESSION_KEY = 'session';

async function readStoredSession(storage: KeyValueStorage): Promise<Session | null> {
  const json = await storage.getItem(SESSION_KEY);
  return json === null ? null : sessionSchema.parse(JSON.parse(json));
}

/** Keeps the session in secure storage, profile included, so that the app starts offline. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { secureStorage } = usePorts();
  const [state, setState] = useState<SessionState>();

  useEffect(() => {
    readStoredSession(secureStorage).then(
      (session) => setState({ session }),
      () => setState({ session: null, hasReadFailed: true }),
    );
  }, [secureStorage]);

  const session = state?.session;
  const isSignedOut = session === null && !state?.hasReadFailed;
  useEffect(() => {
    if (session) void secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    if (isSignedOut) void secureStorage.removeItem(SESSION_KEY);
  }, [secureStorage, session, isSignedOut]);

  const serverUrl = useServerUrl();
  const isOnline = useIsOnline();
  const token = session?.token;
  // `token` changes on sign-out, which queues the request, and on sign-in, when the server is up.
  useEffect(() => {
    if (isOnline) void sendPendingSignOut(serverUrl, secureStorage);
  }, [isOnline, token, serverUrl, secureStorage]);

  const actions = useMemo<SessionActions>(
    () => ({
      startSession({ knownDeviceToken, ...newSession }) {
        void saveKnownDeviceToken(secureStorage, knownDeviceToken);
        setState({ session: newSession });
      },
      // An unchanged profile keeps its identity, so a routine refresh re-renders nothing.
      updateProfile: (profile) =>
        setState((current) =>
          current?.session?.profile.uid === profile.uid
            ? replaceEqualDeep(current, { session: { ...current.session, profile } })
            : current,
        ),
      endSession: (token) =>
        setState((current) =>
          current?.session?.token === token ? { session: null, hasExpired: true } : current,
        ),
      clearSession: () => setState({ session: null }),
    }),
    [secureStorage],
  );

  if (!state) return null;
  return (
    <SessionActionsContext value={actions}>
      <SessionContext value={state}>{children}</SessionContext>
    </SessionActionsContext>
  );
}
