import { SECOND_MS } from '@quadlet/core/dates';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../../ports';

export const MAX_FRAMES_PER_WINDOW = 200;
const RATE_WINDOW_MS = 10 * SECOND_MS;

/**
 * Returns a function that counts one frame for `key`, and is false past the limit. The count is
 * per node and in memory, because a database write for each frame would undo the batching.
 */
export function createFrameRateLimit(clock: Clock): (key: string) => boolean {
  const windowByKey = new LRUCache<string, { endMs: number; frameCount: number }>({ max: 25_000 });
  return (key) => {
    const nowMs = clock.now().getTime();
    let window = windowByKey.get(key);
    if (!window || window.endMs <= nowMs) {
      window = { endMs: nowMs + RATE_WINDOW_MS, frameCount: 0 };
      windowByKey.set(key, window);
    }
    window.frameCount += 1;
    return window.frameCount <= MAX_FRAMES_PER_WINDOW;
  };
}
