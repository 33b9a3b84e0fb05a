import { tryParseJson } from '@quadlet/core/chat/frames';
import { messageContentSchema } from '@quadlet/core/chat/message';
import { z } from 'zod';
import type { KeyValueStorage } from '../../../ports';
import type { ChatStore } from './chat-store';
import { coalesceCalls } from './coalesce-calls';

/** Exists only while there are unsent messages, which is how Sign Out knows to ask first. */
export const OUTBOX_KEY = 'outbox/messages';

const entriesSchema = z
  .array(z.object({ id: z.string(), conversationId: z.string(), content: messageContentSchema }))
  .catch([]);

/** With unusable storage, messages are still sent. They only fail to survive a restart. */
const ignoreStorageError = () => null;

/** Restores the outbox of the previous run, then saves each change. */
export async function persistOutbox(store: ChatStore, storage: KeyValueStorage): Promise<void> {
  const saveOutbox = coalesceCalls(async () => {
    const { outbox } = store.getState();
    const write =
      outbox.length > 0
        ? storage.setItem(OUTBOX_KEY, JSON.stringify(outbox))
        : storage.removeItem(OUTBOX_KEY);
    await write.catch(ignoreStorageError);
  });

  const json = await storage.getItem(OUTBOX_KEY).catch(ignoreStorageError);
  store.dispatch({
    type: 'outboxRestored',
    entries: entriesSchema.parse(tryParseJson(json ?? '[]')),
  });
  store.subscribe((state, previousState) => {
    if (state.outbox !== previousState.outbox) saveOutbox();
  });
  saveOutbox();
}
