import { createStore, type StoreApi } from 'zustand/vanilla';
import { reduceChatState } from './chat-reducer';
import { initialChatState, type ChatAction, type ChatState } from './chat-state';

export interface ChatStore extends Omit<StoreApi<ChatState>, 'setState'> {
  dispatch: (action: ChatAction) => void;
}

export function createChatStore(): ChatStore {
  const { setState, ...store } = createStore(() => initialChatState);
  return { ...store, dispatch: (action) => setState((state) => reduceChatState(state, action)) };
}
