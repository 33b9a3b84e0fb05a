import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../../../services';
import { useChatClient } from '../chat-context';

/** A message is read only once it is on screen in the foreground. That also suppresses its push. */
export function useMarkRead(conversationId: string, lastSequence: number, isAtEnd: boolean): void {
  const client = useChatClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isShown = isAtEnd && isFocused && isForeground;
  useEffect(() => {
    if (isShown) client.markRead(conversationId, lastSequence);
  }, [client, conversationId, lastSequence, isShown]);
}
