import type { Database } from '../../db/database';
import { publishEvents, type EventListener } from '../../db/events';

const DELIVERY_CHANNEL = 'chat_deliveries';
/** A UTF-16 code unit takes at most three bytes, so a chunk and its index fit in a payload. */
const CHUNK_LENGTH = 2650;

/** A frame for every socket of `userIds`, on any node. */
export interface Delivery {
  frameJson: string;
  userIds: string[];
  /** The socket that sent a message gets the frame directly, as its acknowledgement. */
  excludedSocketId?: string;
}

/** JSON escapes tabs and line breaks, so these can separate fields and end a delivery. */
function formatDelivery({ frameJson, excludedSocketId = '', userIds }: Delivery): string {
  return `${frameJson}\t${excludedSocketId}\t${userIds.join('\t')}\n`;
}

function parseDelivery(line: string): Delivery {
  const [frameJson = '', excludedSocketId, ...userIds] = line.split('\t');
  return { frameJson, excludedSocketId, userIds };
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + CHUNK_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(endIndex - 1) ?? 0) > 0xffff;
    if (splitsSurrogatePair) endIndex -= 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/** Sends `deliveries` to every node on commit, in chunks, because one can exceed a payload. */
export function publishDeliveries(transaction: Database, deliveries: Delivery[]): Promise<void> {
  const chunks = splitIntoChunks(deliveries.map(formatDelivery).join(''));
  // The index marks the start of a batch, and keeps equal chunks distinct.
  const payloads = chunks.map((chunk, index) => `${index} ${chunk}`);
  return publishEvents(transaction, DELIVERY_CHANNEL, payloads);
}

export function subscribeToDeliveries(
  events: EventListener,
  handleDelivery: (delivery: Delivery) => void,
): void {
  let incompleteLine = '';
  events.subscribe(DELIVERY_CHANNEL, (payload) => {
    // A lost connection can have cut the previous batch short.
    if (payload.startsWith('0 ')) incompleteLine = '';
    const chunk = payload.slice(payload.indexOf(' ') + 1);
    const lines = (incompleteLine + chunk).split('\n');
    incompleteLine = lines.pop() ?? '';
    for (const line of lines) handleDelivery(parseDelivery(line));
  });
}
