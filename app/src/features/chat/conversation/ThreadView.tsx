import type { Conversation } from '@quadlet/core/chat/conversation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { EmptyState } from '../../../ui/EmptyState';
import { QueryView } from '../../../ui/QueryView';
import { ScrollArea } from '../../../ui/ScrollArea';
import { MessageList } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useThread } from './use-thread';

interface ThreadViewProps {
  conversation: Conversation;
  /** Set while the student chooses a message to report. */
  onReport: ((messageId: string) => void) | undefined;
}

export function ThreadView({ conversation, onReport }: ThreadViewProps) {
  const query = useThread(conversation.id);
  return (
    <QueryView query={query} skeleton={<ThreadSkeleton />}>
      {({ thread, outbox }) =>
        thread.messages.length + outbox.length > 0 ? (
          <MessageList
            conversation={conversation}
            thread={thread}
            outbox={outbox}
            onReport={onReport}
          />
        ) : (
          <ScrollArea>
            <EmptyState
              icon={ShieldCheck}
              title={`Say hello to ${conversation.otherUser.displayName}`}
              message="They see your name, never your email. See the place before you pay anything."
            />
          </ScrollArea>
        )
      }
    </QueryView>
  );
}
