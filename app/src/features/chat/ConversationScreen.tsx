import { useLayoutEffect } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ConversationView } from './conversation/ConversationView';
import { ThreadSkeleton } from './conversation/ThreadSkeleton';
import { useConversation } from './queries';

export function ConversationScreen({ route, navigation }: ScreenProps<'Conversation'>) {
  const query = useConversation(route.params.conversationId);
  const title = query.data?.otherUser.displayName ?? 'Chat';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (query.data) return <ConversationView conversation={query.data} />;
  return (
    <Screen isScrollable={false}>
      <QueryView query={query} skeleton={<ThreadSkeleton />} />
    </Screen>
  );
}
