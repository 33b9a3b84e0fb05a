import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createBatchQueue } from './batch-queue';

const INTERVAL_MS = 1;

/** The key of an item is its first letter. No batch finishes before `finishAllBatches`. */
function createBlockedQueue(items: string[]) {
  const events = new EventEmitter();
  const unblocked = once(events, 'unblock');
  const startedBatches: string[][] = [];
  let runningCount = 0;
  let maxRunningCount = 0;
  const queue = createBatchQueue<string>({
    maxBatchSize: 2,
    maxConcurrentBatches: 2,
    intervalMs: INTERVAL_MS,
    getKey: (item) => item.charAt(0),
    async processBatch(batch) {
      startedBatches.push(batch);
      runningCount += 1;
      maxRunningCount = Math.max(maxRunningCount, runningCount);
      events.emit('start');
      await unblocked;
      runningCount -= 1;
    },
  });
  for (const item of items) queue.addItem(item);

  return {
    startedBatches,
    getMaxRunningCount: () => maxRunningCount,
    waitForNextBatch: () => once(events, 'start'),
    async finishAllBatches() {
      events.emit('unblock');
      await queue.waitUntilIdle();
    },
  };
}

it('starts a batch at once when it is idle', async () => {
  const queue = createBlockedQueue(['a1']);
  expect(queue.startedBatches).toEqual([['a1']]);
  await queue.finishAllBatches();
});

it('splits the waiting items into batches of at most maxBatchSize, in order', async () => {
  const queue = createBlockedQueue(['a1', 'a2', 'a3', 'a4']);
  await queue.finishAllBatches();
  expect(queue.startedBatches).toEqual([['a1'], ['a2', 'a3'], ['a4']]);
});

it('holds back only the items whose key is in a running batch', async () => {
  const queue = createBlockedQueue(['a1', 'a2', 'b1']);
  await queue.waitForNextBatch();
  await queue.finishAllBatches();
  expect(queue.startedBatches).toEqual([['a1'], ['b1'], ['a2']]);
});

it('runs at most maxConcurrentBatches at once', async () => {
  const queue = createBlockedQueue(['a1', 'b1', 'c1', 'd1']);
  await queue.waitForNextBatch();
  await sleep(10 * INTERVAL_MS);
  await queue.finishAllBatches();
  expect(queue.getMaxRunningCount()).toBe(2);
});
