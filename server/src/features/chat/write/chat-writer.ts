import { commonErrors, ProblemError } from '@quadlet/core/contract/errors';
import pg from 'pg';
import type { Context } from '../../../context';
import { createBatchQueue } from './batch-queue';
import type { ChatWrite } from './chat-write';
import { writeBatch } from './write-batch';

const MAX_QUEUE_LENGTH = 10_000;
const batchLimits = {
  maxBatchSize: 500,
  /** PostgreSQL stores some batches while this process delivers another. */
  maxConcurrentBatches: 3,
  /** Each batch has a fixed cost of one transaction and one job, which small batches multiply. */
  intervalMs: 10,
};
/** SQLSTATE classes that one write can cause: bad data, a violated constraint, a deadlock. */
const WRITE_ERROR_PATTERN = /^(22|23|40)/;

/** The only path by which messages and read state change. */
export interface ChatWriter {
  /**
   * Resolves after the commit, with the JSON of the message's frame or null for a read.
   * Rejects with a `ProblemError`.
   */
  enqueueWrite(write: ChatWrite): Promise<string | null>;
  waitUntilIdle(): Promise<void>;
}

type WriterContext = Pick<Context, 'db' | 'clock' | 'log'>;

interface QueueEntry {
  write: ChatWrite;
  resolve: (frameJson: string | null) => void;
  reject: (error: ProblemError) => void;
}

function isWriteError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && WRITE_ERROR_PATTERN.test(error.code ?? '');
}

/** NOTIFY holds a global lock through each commit, so writes are committed in batches. */
export function createChatWriter({ db, clock, log }: WriterContext): ChatWriter {
  async function commitBatch(batch: QueueEntry[]): Promise<void> {
    const writes = batch.map((entry) => entry.write);
    try {
      const results = await db
        .transaction()
        .execute((transaction) => writeBatch(transaction, writes, clock.now()));
      results.forEach((result, index) => {
        if (result instanceof ProblemError) batch[index]?.reject(result);
        else batch[index]?.resolve(result);
      });
    } catch (error) {
      if (batch.length > 1 && isWriteError(error)) {
        // Bisecting isolates the write that caused the error, so that it fails alone.
        const middleIndex = Math.floor(batch.length / 2);
        await commitBatch(batch.slice(0, middleIndex));
        await commitBatch(batch.slice(middleIndex));
        return;
      }
      log.error({ err: error, batchSize: batch.length }, 'Chat batch failed');
      for (const entry of batch) entry.reject(new ProblemError(commonErrors.unavailable));
    }
  }

  const queue = createBatchQueue<QueueEntry>({
    ...batchLimits,
    getKey: ({ write }) => write.conversationId,
    processBatch: commitBatch,
  });

  function enqueueWrite(write: ChatWrite): Promise<string | null> {
    if (queue.getWaitingCount() >= MAX_QUEUE_LENGTH) {
      return Promise.reject(new ProblemError(commonErrors.unavailable));
    }
    return new Promise((resolve, reject) => queue.addItem({ write, resolve, reject }));
  }

  return { enqueueWrite, waitUntilIdle: queue.waitUntilIdle };
}
