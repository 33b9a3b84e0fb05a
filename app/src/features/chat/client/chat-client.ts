import type { ServerFrame } from '@quadlet/core/chat/frames';
import type { MessageContent } from '@quadlet/core/chat/message';
import type { ApiClient } from '../../../client/api-client';
import type { KeyValueStorage } from '../../../ports';
import { createChatSocket, type ChatSocketOptions } from './chat-socket';
import { createChatStore, type ChatStore } from './chat-store';
import { createMessageSender } from './message-sender';
import { persistOutbox } from './outbox-storage';
import { createReadReporter } from './read-reporter';
import { createThreadLoader, type ThreadLoader } from './thread-loader';

export interface ChatClientOptions extends Omit<ChatSocketOptions, 'onFrame' | 'onDisconnected'> {
  userId: string;
  api: ApiClient;
  storage: KeyValueStorage;
  createId: () => string;
  /** Called after the store has applied `frame`. */
  onFrame?: (frame: ServerFrame) => void;
}

export interface ChatClient {
  store: ChatStore;
  /** Connects now and stays connected. If already connected, checks that the server answers. */
  connect: () => void;
  disconnect: () => void;
  /** Returns the id of the message, which is in the outbox until the server acknowledges it. */
  sendMessage: (conversationId: string, content: MessageContent) => string;
  retryMessage: (id: string) => void;
  discardMessage: (id: string) => void;
  markRead: (conversationId: string, sequence: number) => void;
  /** Keeps the thread current across reconnects, until the returned function is called. */
  watchThread: (conversationId: string) => () => void;
  refreshThread: (conversationId: string) => void;
  loadEarlierMessages: (conversationId: string) => Promise<void>;
}

/** All chat logic of the app. It depends on neither React nor React Native. */
export function createChatClient(options: ChatClientOptions): ChatClient {
  const store = createChatStore();
  const socket = createChatSocket({
    ...options,
    onFrame: handleFrame,
    onDisconnected: handleDisconnected,
  });
  const sender = createMessageSender(store, socket);
  const reads = createReadReporter(store, socket, options.userId);
  const loaders = new Map<string, ThreadLoader>();
  const outboxRestored = persistOutbox(store, options.storage);

  function getLoader(conversationId: string): ThreadLoader {
    const loader =
      loaders.get(conversationId) ?? createThreadLoader(store, options.api, conversationId);
    loaders.set(conversationId, loader);
    return loader;
  }

  function catchUpThreads(): void {
    const unsentIds = store.getState().outbox.map((entry) => entry.conversationId);
    for (const id of new Set([...loaders.keys(), ...unsentIds])) getLoader(id).catchUp();
  }

  function handleFrame(frame: ServerFrame): void {
    store.dispatch(frame);
    if (frame.type === 'ready') {
      sender.transmitQueuedEntries();
      reads.resendReads();
      void outboxRestored.then(catchUpThreads);
    }
    if (frame.type === 'message') loaders.get(frame.message.conversationId)?.catchUpIfIncomplete();
    options.onFrame?.(frame);
  }

  function handleDisconnected(): void {
    store.dispatch({ type: 'disconnected' });
    reads.cancelRetry();
    for (const loader of loaders.values()) loader.cancelRetry();
  }

  return {
    store,
    connect: socket.connect,
    disconnect: socket.disconnect,
    sendMessage(conversationId, content) {
      const id = options.createId();
      sender.enqueueEntry({ id, conversationId, content });
      return id;
    },
    retryMessage: sender.retryEntry,
    discardMessage: (id) => store.dispatch({ type: 'entryDiscarded', id }),
    markRead: reads.markRead,
    watchThread: (conversationId) => getLoader(conversationId).watchThread(),
    refreshThread: (conversationId) => getLoader(conversationId).catchUp(),
    loadEarlierMessages: (conversationId) => getLoader(conversationId).loadEarlierMessages(),
  };
}
