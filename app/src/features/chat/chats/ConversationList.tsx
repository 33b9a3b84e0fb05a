import type { Conversation } from '@quadlet/core/chat/conversation';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useRef } from 'react';
import { loadNextPage } from '../../../client/pages';
import { useManualRefresh } from '../../../client/use-manual-refresh';
import { useRefetchOnFocus } from '../../../client/use-refetch-on-focus';
import { NextPageButton } from '../../../ui/NextPageButton';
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
  const { isRefreshing, startRefresh } = useManualRefresh(query.refetch);
  useRefetchOnFocus(query);
  useScrollToTop(listRef);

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
            refreshing={isRefreshing}
            onRefresh={startRefresh}
            onEndReached={() => void loadNextPage(query)}
            ListFooterComponent={
              query.isFetchingNextPage ? ConversationRowSkeleton : <NextPageButton query={query} />
            }
          />
        )
      }
    </QueryView>
  );
}
