import type { Conversation } from '@quadlet/core/chat/conversation';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { QueryView } from '../../../ui/QueryView';
import { useConversations, type ChatsFilter } from '../queries';
import { ChatsEmptyState } from './ChatsEmptyState';
import { ConversationRow, ConversationRowSkeleton } from './ConversationRow';

const skeleton = Array.from({ length: 5 }, (_, index) => <ConversationRowSkeleton key={index} />);
const getKey = (conversation: Conversation) => conversation.id;
const renderRow: ListRenderItem<Conversation> = ({ item }) => (
  <ConversationRow conversation={item} />
);

export function ConversationList({ filter }: { filter: ChatsFilter }) {
  const query = useConversations(filter);
  const listRef = useRef<FlashListRef<Conversation>>(null);
  // Each incoming message refetches too, and that must not show the spinner.
  const [isPulled, setIsPulled] = useState(false);
  useScrollToTop(listRef);

  function refreshList() {
    setIsPulled(true);
    void query.refetch().finally(() => setIsPulled(false));
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {(conversations) =>
        conversations.length === 0 ? (
          <ChatsEmptyState filter={filter} />
        ) : (
          <FlashList
            ref={listRef}
            data={conversations}
            keyExtractor={getKey}
            renderItem={renderRow}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshing={isPulled && query.isFetching}
            onRefresh={refreshList}
            onEndReached={loadNextPage}
            ListFooterComponent={query.isFetchingNextPage ? ConversationRowSkeleton : null}
          />
        )
      }
    </QueryView>
  );
}
