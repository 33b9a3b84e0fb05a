import type { Conversation } from '@quadlet/core/chat/conversation';
import type { Message, Thread } from '@quadlet/core/chat/message';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { spacing } from '../../../ui/theme';
import { useShowError } from '../../../ui/ToastProvider';
import { useProfile } from '../../accounts/session';
import { useChatClient } from '../chat-context';
import type { OutboxEntry } from '../client/chat-state';
import { getLastSequence, getReadSequence } from '../client/thread';
import { getCurrentViewingMessageIds, getMessageLayout } from './message-layout';
import { MessageRow } from './MessageRow';
import { OutboxRow } from './OutboxRow';
import { useAnnounceMessage } from './use-announce-message';
import { useCanSend } from './use-can-send';
import { useMarkRead } from './use-mark-read';
import { useThreadScroll } from './use-thread-scroll';

type ThreadItem = Message | OutboxEntry;

interface MessageListProps {
  conversation: Conversation;
  thread: Thread;
  outbox: OutboxEntry[];
  onReport: ((messageId: string) => void) | undefined;
}

const getKey = (item: ThreadItem) => item.id;
const scrollAnchoring = { startRenderingFromBottom: true };

export function MessageList({ conversation, thread, outbox, onReport }: MessageListProps) {
  const { messages } = thread;
  const client = useChatClient();
  const userId = useProfile().uid;
  const canSend = useCanSend(conversation);
  const items = useMemo(() => [...messages, ...outbox], [messages, outbox]);
  const cardIds = useMemo(() => getCurrentViewingMessageIds(messages), [messages]);
  const sendingId = outbox.findLast((entry) => entry.status !== 'failed')?.id;
  const { listProps, isAtEnd, scrollToEnd } = useThreadScroll<ThreadItem>(sendingId);
  const { mutate: loadEarlierMessages } = useMutation({
    mutationFn: () => client.loadEarlierMessages(conversation.id),
    networkMode: 'online',
    onError: useShowError(),
  });
  useMarkRead(conversation.id, getLastSequence(thread), isAtEnd);

  const lastIncomingMessage = messages.findLast((message) => message.senderId !== userId);
  const hasUnread = (lastIncomingMessage?.sequence ?? 0) > getReadSequence(thread, userId);
  useAnnounceMessage(conversation.otherUser.displayName, lastIncomingMessage);

  const otherUserReadSequence = getReadSequence(thread, conversation.otherUser.id);
  // FlashList renders every cell again for a new `renderItem`, so it must not depend on `outbox`.
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ThreadItem>) => {
      if ('status' in item) return <OutboxRow entry={item} canSend={canSend} />;
      const isOwn = item.senderId === userId;
      const receipt = item.sequence <= otherUserReadSequence ? 'Read' : 'Sent';
      return (
        <MessageRow
          {...getMessageLayout(messages[index - 1], item, messages[index + 1])}
          message={item}
          isOwn={isOwn}
          isViewingCard={cardIds.has(item.id)}
          receipt={isOwn && item === messages.at(-1) ? receipt : undefined}
          canSend={canSend}
          onReport={onReport}
        />
      );
    },
    [messages, cardIds, userId, otherUserReadSequence, canSend, onReport],
  );

  return (
    <>
      <FlashList
        {...listProps}
        role="log"
        aria-label="Conversation"
        tabIndex={0}
        data={items}
        keyExtractor={getKey}
        renderItem={renderItem}
        maintainVisibleContentPosition={scrollAnchoring}
        onStartReached={loadEarlierMessages}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
      />
      {!isAtEnd && (
        <View style={styles.jumpButton}>
          {hasUnread ? (
            <Chip icon={ArrowDown} label="New messages" isSelected onPress={scrollToEnd} />
          ) : (
            <IconButton
              icon={ArrowDown}
              label="Scroll to latest"
              variant="floating"
              onPress={scrollToEnd}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  jumpButton: { position: 'absolute', bottom: spacing.sm, right: spacing.lg },
});
