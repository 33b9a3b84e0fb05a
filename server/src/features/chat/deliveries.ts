import { serverFrameSchema } from '@quadlet/core/chat/frames';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database';
import type { EventListener } from '../../db/events';
import { prepareQuery, type BindParameter } from '../../db/prepared-query';

/** Leaves room for a chunk's other fields within NOTIFY's limit of 8,000 bytes. */
const CHUNK_LENGTH = 7900;

const deliveriesSchema = z.array(
  z.object({
    userIds: z.array(z.string()),
    frame: serverFrameSchema,
    /** The socket that sent a message gets the frame directly, as its acknowledgement. */
    excludedSocketId: z.string().optional(),
  }),
);

/** A frame for every socket of `userIds`, on any node. */
export type Delivery = z.infer<typeof deliveriesSchema>[number];

const chunkChannel = {
  name: 'chat_deliveries',
  payloadSchema: z.object({ index: z.int(), count: z.int(), data: z.string() }),
};

const notifyChunks = prepareQuery((db, bind: BindParameter<{ payloads: string[] }>) =>
  db
    .selectFrom(sql`unnest(${bind('payloads')}::text[])`.as('payload'))
    .select(sql`pg_notify(${chunkChannel.name}, payload)`.as('result')),
);

/**
 * Sends `deliveries` to every node on commit. One message can exceed a payload, so the batch is
 * split into chunks, which PostgreSQL delivers together and in order. Base64 makes each character
 * one byte that needs no escaping.
 */
export async function publishDeliveries(
  transaction: Database,
  deliveries: Delivery[],
): Promise<void> {
  if (deliveries.length === 0) return;
  const encoded = Buffer.from(JSON.stringify(deliveries)).toString('base64');
  const count = Math.ceil(encoded.length / CHUNK_LENGTH);
  const payloads = Array.from({ length: count }, (_, index) => {
    const data = encoded.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    return JSON.stringify({ index, count, data });
  });
  await notifyChunks(transaction, { payloads });
}

export function subscribeToDeliveries(
  events: EventListener,
  handleDelivery: (delivery: Delivery) => void,
): void {
  let encoded = '';
  events.subscribe(chunkChannel, ({ index, count, data }) => {
    encoded = index === 0 ? data : encoded + data;
    if (index < count - 1) return;
    const json = Buffer.from(encoded, 'base64').toString();
    for (const delivery of deliveriesSchema.parse(JSON.parse(json))) handleDelivery(delivery);
  });
}
