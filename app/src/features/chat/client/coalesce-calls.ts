/**
 * Returns a function that runs `task`, never concurrently. Any number of calls during a run cause
 * one more run after it. `task` handles its own errors.
 */
export function coalesceCalls(task: () => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task();
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}
