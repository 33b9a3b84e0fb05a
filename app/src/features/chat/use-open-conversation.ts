import type { Conversation } from '@quadlet/core/chat/conversation';
import { chatEndpoints } from '@quadlet/core/chat/endpoints';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../services';
import { useShowError } from '../../ui/ToastProvider';
import { cacheConversation } from './queries';

/** Caches the conversation first, so that its screen shows at once, offline too. */
export function useShowConversation(): (conversation: Conversation) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (conversation) => {
    cacheConversation(queryClient, conversation);
    navigation.navigate('Conversation', { conversationId: conversation.id }, { pop: true });
  };
}

/** Opens my conversation about a listing, creating it if there is none. */
export function useOpenConversation() {
  const api = useApi();
  const { mutate, isPending } = useMutation({
    mutationFn: (listingId: string) =>
      api.request(chatEndpoints.openConversation, { body: { listingId } }),
    onSuccess: useShowConversation(),
    onError: useShowError(),
  });
  return { openConversation: (listingId: string) => mutate(listingId), isOpening: isPending };
}
