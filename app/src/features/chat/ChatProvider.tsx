import type { ServerFrame } from '@quadlet/core/chat/frames';
import { ProblemError } from '@quadlet/core/contract/errors';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import {
  useAccountStorage,
  useApi,
  useIsForeground,
  useIsOnline,
  usePorts,
  useServerUrl,
} from '../../services';
import { useShowError } from '../../ui/ToastProvider';
import { useSession, useSessionActions } from '../accounts/session';
import { ChatClientContext } from './chat-context';
import { createChatClient, type ChatClient } from './client/chat-client';
import { createQueryRefresher } from './query-refresher';

function useSessionChatClient(): ChatClient {
  const api = useApi();
  const serverUrl = useServerUrl();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const showError = useShowError();
  const { createId } = usePorts();
  const { endSession } = useSessionActions();
  const { token, profile } = useSession();
  const userId = profile.uid;

  return useMemo(() => {
    const refreshQueries = createQueryRefresher(queryClient, userId);

    function handleFrame(frame: ServerFrame): void {
      if (frame.type === 'rejected' && frame.messageId !== null) {
        showError(new ProblemError(frame.problem, frame.problem));
      }
      refreshQueries(frame);
    }

    return createChatClient({
      WebSocket,
      serverUrl,
      token,
      userId,
      api,
      storage,
      createId,
      onFrame: handleFrame,
      onUnauthenticated: () => endSession(token),
    });
  }, [api, serverUrl, storage, queryClient, showError, createId, endSession, token, userId]);
}

/** Decides when the chat client is connected. */
export function ChatProvider({ children }: PropsWithChildren) {
  const client = useSessionChatClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  // In the background the socket is left to the system, so that a message in flight can finish.
  useEffect(() => {
    if (!isOnline) client.disconnect();
    else if (isForeground) client.connect();
  }, [client, isOnline, isForeground]);
  useEffect(() => client.disconnect, [client]);

  return <ChatClientContext value={client}>{children}</ChatClientContext>;
}
