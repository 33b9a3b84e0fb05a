import { serverFrameSchema, type ServerFrame } from '@quadlet/core/chat/frames';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database';
import type { EventListener } from '../../db/events';
import { prepareQuery, type BindParameter } from '../../db/prepared-query';

/** As base64 with line breaks, and with a chunk's other fields, this fits NOTIFY's 8,000 bytes. */
const CHUNK_BYTES = 5700;

/** A frame for every socket of `userIds`, on any node. */
export interface Delivery<Frame = ServerFrame> {
  frame: Frame;
  userIds: string[];
  /** The socket that sent a message gets the frame directly, as its acknowledgement. */
  excludedSocketId?: string;
}

/** A node forwards the frame's JSON as it is. */
export type SerializedDelivery = Delivery<string>;

const compiledFrameSchema = z.compile(serverFrameSchema);

/** JSON escapes tabs and line breaks, so these can separate fields and deliveries. */
function formatDelivery({ frame, excludedSocketId = '', userIds }: Delivery): string {
  const frameJson = JSON.stringify(compiledFrameSchema.parse(frame));
  return [frameJson, excludedSocketId, ...userIds].join('\t');
}

function parseDelivery(line: string): SerializedDelivery {
  const [frame = '', excludedSocketId, ...userIds] = line.split('\t');
  return { frame, excludedSocketId, userIds };
}

const chunkChannel = {
  name: 'chat_deliveries',
  // `offset` also keeps equal chunks distinct, which PostgreSQL would deliver only once.
  payloadSchema: z.object({ offset: z.int(), isLast: z.boolean(), base64: z.string() }),
};

const notifyChunks = prepareQuery((db, bind: BindParameter<{ bytes: Buffer }>) => ({
  compile: () =>
    sql`
      select pg_notify(${chunkChannel.name}, json_build_object(
        'offset', start - 1,
        'isLast', start + size > length(bytes),
        'base64', encode(substring(bytes from start for size), 'base64')
      )::text)
      from (values (${bind('bytes')}::bytea, ${sql.lit(CHUNK_BYTES)})) as batch (bytes, size),
        generate_series(1, length(bytes), size) as start`.compile(db),
}));

/**
 * Sends `deliveries` to every node on commit. One message can exceed a payload, so the batch is
 * split into chunks, which PostgreSQL delivers together and in order.
 */
export async function publishDeliveries(
  transaction: Database,
  deliveries: Delivery[],
): Promise<void> {
  if (deliveries.length === 0) return;
  const bytes = Buffer.from(deliveries.map(formatDelivery).join('\n'));
  await notifyChunks(transaction, { bytes });
}

export function subscribeToDeliveries(
  events: EventListener,
  handleDelivery: (delivery: SerializedDelivery) => void,
): void {
  let chunks: Buffer[] = [];
  events.subscribe(chunkChannel, ({ offset, isLast, base64 }) => {
    if (offset === 0) chunks = [];
    chunks.push(Buffer.from(base64, 'base64'));
    if (!isLast) return;
    const lines = Buffer.concat(chunks).toString().split('\n');
    for (const line of lines) handleDelivery(parseDelivery(line));
  });
}
