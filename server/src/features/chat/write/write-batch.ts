import type { Database } from '../../../db/database';
import { disableSequentialScans } from '../../../db/prepared-query';
import { enqueueMessageNotifications } from '../../notifications/message-notifications';
import { publishDeliveries, type Delivery } from '../deliveries';
import { getViewings } from '../messages';
import { serializeFrame } from '../serialize-frame';
import { enqueueViewingReminders } from '../viewing-reminder-job';
import type { ChatWrite, MessageWrite, ReadWrite, WriteResult } from './chat-write';
import { createMessageSequencer, type NewMessage } from './message-sequencer';
import { advanceReadState, getMessagesById, insertMessages, lockConversations } from './queries';

function getViewingIds(writes: MessageWrite[]): string[] {
  return writes.flatMap(({ content }) => ('viewingId' in content ? [content.viewingId] : []));
}

async function storeMessages(
  transaction: Database,
  newMessages: NewMessage[],
): Promise<Delivery[]> {
  if (newMessages.length === 0) return [];
  const messages = newMessages.map(({ message }) => message);
  await insertMessages(
    transaction,
    newMessages.map(({ frameJson }) => frameJson),
  );
  await enqueueViewingReminders(transaction, messages);
  await enqueueMessageNotifications(
    transaction,
    messages.map(({ id }) => id),
  );
  return newMessages.map(({ message, frameJson, recipientId, socketId }) => ({
    userIds: [recipientId, message.senderId],
    frameJson,
    excludedSocketId: socketId,
  }));
}

async function storeReads(transaction: Database, reads: ReadWrite[]): Promise<Delivery[]> {
  if (reads.length === 0) return [];
  const changes = await advanceReadState(transaction, reads);
  return changes.map(({ userIds, ...read }) => ({
    userIds,
    frameJson: serializeFrame({ type: 'read', ...read }),
  }));
}

/** Returns one result for each of `writes`, in the same order. */
export async function writeBatch(
  transaction: Database,
  writes: ChatWrite[],
  now: Date,
): Promise<WriteResult[]> {
  const messageWrites = writes.filter((write) => write.type === 'send');
  const readWrites = writes.filter((write) => write.type === 'read');
  const conversationIds = writes.map((write) => write.conversationId);
  const messageIds = messageWrites.map((write) => write.id);

  await disableSequentialScans(transaction);
  const conversations = await lockConversations(transaction, { conversationIds });
  // These reads follow the locks, so they see what any other node committed before.
  const storedMessages = await getMessagesById(transaction, { messageIds });
  const viewings = await getViewings(transaction, getViewingIds(messageWrites));

  const sequencer = createMessageSequencer({ conversations, storedMessages, viewings }, now);
  const results = writes.map((write) => (write.type === 'send' ? sequencer.addWrite(write) : null));

  const messageDeliveries = await storeMessages(transaction, sequencer.newMessages);
  const readDeliveries = await storeReads(transaction, readWrites);
  await publishDeliveries(transaction, [...messageDeliveries, ...readDeliveries]);
  return results;
}
