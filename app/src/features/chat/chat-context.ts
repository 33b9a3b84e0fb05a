import { useStore } from 'zustand';
import { createRequiredContext } from '../../required-context';
import type { ChatClient } from './client/chat-client';
import type { ChatState } from './client/chat-state';

export const [ChatClientContext, useChatClient] =
  createRequiredContext<ChatClient>('ChatClientContext');

/** Renders again only when the selected value changes. */
export function useChatState<Value>(selectValue: (state: ChatState) => Value): Value {
  return useStore(useChatClient().store, selectValue);
}
