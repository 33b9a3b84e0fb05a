import { setTimeout as sleep } from 'node:timers/promises';

interface BatchQueueOptions<Item> {
  maxBatchSize: number;
  maxConcurrentBatches: number;
  /** The least time between the starts of two batches. An idle queue starts one at once. */
  intervalMs: number;
  /** Items with the same key keep their order, because no two running batches share a key. */
  getKey: (item: Item) => string;
  /** Must not reject. */
  processBatch: (items: Item[]) => Promise<void>;
}

export function createBatchQueue<Item>(options: BatchQueueOptions<Item>) {
  const { maxBatchSize, maxConcurrentBatches, intervalMs, getKey, processBatch } = options;
  const runningKeys = new Set<string>();
  let runningBatchCount = 0;
  let waitingItems: Item[] = [];
  let drainPromise: Promise<void> | undefined;

  function takeBatch(): Item[] {
    const batch: Item[] = [];
    const remainingItems: Item[] = [];
    for (const item of waitingItems) {
      if (batch.length < maxBatchSize && !runningKeys.has(getKey(item))) batch.push(item);
      else remainingItems.push(item);
    }
    waitingItems = remainingItems;
    return batch;
  }

  async function runBatch(batch: Item[]): Promise<void> {
    const keys = batch.map(getKey);
    for (const key of keys) runningKeys.add(key);
    runningBatchCount += 1;
    await processBatch(batch);
    runningBatchCount -= 1;
    for (const key of keys) runningKeys.delete(key);
  }

  async function drainQueue(): Promise<void> {
    while (waitingItems.length > 0 || runningBatchCount > 0) {
      const batch = runningBatchCount < maxConcurrentBatches ? takeBatch() : [];
      if (batch.length > 0) void runBatch(batch);
      await sleep(intervalMs);
    }
    drainPromise = undefined;
  }

  return {
    addItem(item: Item): void {
      waitingItems.push(item);
      drainPromise ??= drainQueue();
    },
    getWaitingCount: () => waitingItems.length,
    waitUntilIdle: async () => drainPromise,
  };
}
