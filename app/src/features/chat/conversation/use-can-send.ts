import type { Conversation } from '@quadlet/core/chat/conversation';
import { useIsOnline } from '../../../services';

export function useCanSend({ restriction }: Conversation): boolean {
  return useIsOnline() && restriction === null;
}
