import type { ServerFrame } from '@quadlet/core/chat/frames';
import type { QueryClient } from '@tanstack/react-query';
import { coalesceCalls } from './client/coalesce-calls';
import { refreshChatQueries, refreshConversationLists } from './queries';

/** Returns a function that refetches what a frame made stale. Only the server counts unread. */
export function createQueryRefresher(queryClient: QueryClient, userId: string) {
  const refreshAll = coalesceCalls(() => refreshChatQueries(queryClient));
  const refreshLists = coalesceCalls(() => refreshConversationLists(queryClient));

  return (frame: ServerFrame): void => {
    switch (frame.type) {
      case 'message':
        // After the first, my own message changes only its preview in Chats.
        if (frame.message.senderId === userId && frame.message.sequence > 1) refreshLists();
        else refreshAll();
        break;
      case 'read':
        if (frame.userId === userId) refreshAll();
        break;
      case 'ready':
      case 'rejected':
        refreshAll();
        break;
      case 'pong':
        break;
    }
  };
}
