import type { Message } from '@quadlet/core/chat/message';
import { commonErrors, ProblemError } from '@quadlet/core/contract/errors';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Context } from '../../../context';
import type { ChatWrite, WriteResult } from './chat-write';
import { writeBatch } from './write-batch';

const MAX_BATCH_SIZE = 500;
const MAX_QUEUE_LENGTH = 10_000;
/** Each batch has a fixed cost of one transaction and one job, which small batches multiply. */
const MIN_BATCH_INTERVAL_MS = 15;
const MEDIAN_UUID = '80000000-0000-0000-0000-000000000000';
/** SQLSTATE classes that one write can cause: bad data, a violated constraint, a deadlock. */
const WRITE_ERROR_PATTERN = /^(22|23|40)/;

/** The only path by which messages and read state change. */
export interface ChatWriter {
  /** Resolves after the commit, with the message or null for a read. Rejects with a `ProblemError`. */
  enqueueWrite(write: ChatWrite): Promise<Message | null>;
  waitUntilIdle(): Promise<void>;
}

type WriterContext = Pick<Context, 'db' | 'clock' | 'log'>;

interface QueueEntry {
  write: ChatWrite;
  resolve: (result: WriteResult) => void;
}

function isWriteError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && WRITE_ERROR_PATTERN.test(error.code ?? '');
}

/**
 * NOTIFY holds a global lock through each commit, so writes are committed in batches. A batch is
 * whatever arrived since the previous one began, which adds no delay when the queue is idle.
 */
function createBatchQueue({ db, clock, log }: WriterContext): ChatWriter {
  const queue: QueueEntry[] = [];
  let drainPromise: Promise<void> | undefined;

  async function commitBatch(batch: QueueEntry[]): Promise<void> {
    const writes = batch.map((entry) => entry.write);
    try {
      const results = await db
        .transaction()
        .execute((transaction) => writeBatch(transaction, writes, clock.now()));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      if (batch.length > 1 && isWriteError(error)) {
        // Bisecting isolates the write that caused the error, so that it fails alone.
        const middleIndex = Math.floor(batch.length / 2);
        await commitBatch(batch.slice(0, middleIndex));
        await commitBatch(batch.slice(middleIndex));
        return;
      }
      log.error({ err: error, batchSize: batch.length }, 'Chat batch failed');
      for (const entry of batch) entry.resolve(new ProblemError(commonErrors.unavailable));
    }
  }

  async function drainQueue(): Promise<void> {
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH_SIZE);
      await Promise.all([commitBatch(batch), sleep(MIN_BATCH_INTERVAL_MS)]);
    }
    drainPromise = undefined;
  }

  return {
    async enqueueWrite(write) {
      if (queue.length >= MAX_QUEUE_LENGTH) throw new ProblemError(commonErrors.unavailable);
      const result = await new Promise<WriteResult>((resolve) => {
        queue.push({ write, resolve });
        drainPromise ??= drainQueue();
      });
      if (result instanceof ProblemError) throw result;
      return result;
    },
    async waitUntilIdle() {
      await drainPromise;
    },
  };
}

/**
 * With two queues, PostgreSQL stores one batch while this process delivers the other. A conversation
 * always uses the same queue, so its writes keep their order.
 */
export function createChatWriter(context: WriterContext): ChatWriter {
  const lowIdQueue = createBatchQueue(context);
  const highIdQueue = createBatchQueue(context);
  return {
    enqueueWrite: (write) =>
      (write.conversationId < MEDIAN_UUID ? lowIdQueue : highIdQueue).enqueueWrite(write),
    async waitUntilIdle() {
      await Promise.all([lowIdQueue.waitUntilIdle(), highIdQueue.waitUntilIdle()]);
    },
  };
}
