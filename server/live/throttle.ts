/** Returns a trigger that runs `task` at once, or once more after the current run and its interval. */
export function throttleTask(intervalMs: number, task: () => Promise<void>): () => void {
  let isRequested = false;
  let isRunning = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      const intervalEnd = new Promise((resolve) => setTimeout(resolve, intervalMs));
      await task();
      await intervalEnd;
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}
