import type { Context } from './context.ts';
import type { Job } from './define.ts';

export function createJobRunner(context: Context, jobs: Job[]) {
  const latestRuns = new Map<Job, Promise<number>>();
  const timers = new Map<Job, NodeJS.Timeout>();
  let isStopped = false;

  async function runBatches(job: Job): Promise<number> {
    let totalCount = 0;
    try {
      for (;;) {
        const batchSize = isStopped ? 0 : await job.runBatch(context);
        totalCount += batchSize;
        if (batchSize < job.repeatThreshold) break;
      }
    } catch (error) {
      context.reportError(error);
    }
    return totalCount;
  }

  /** Runs of one job never overlap within a process. */
  function enqueueRun(job: Job): Promise<number> {
    const run = Promise.resolve(latestRuns.get(job)).then(() => runBatches(job));
    latestRuns.set(job, run);
    return run;
  }

  async function runPeriodically(job: Job): Promise<void> {
    await enqueueRun(job);
    if (!isStopped)
      timers.set(
        job,
        setTimeout(() => void runPeriodically(job), job.intervalMs),
      );
  }

  return {
    start: () => {
      for (const job of jobs) void runPeriodically(job);
    },
    /** Repeats all jobs until none has work, since one job can make another's work due. */
    runDueJobs: async () => {
      let processedCount;
      do {
        processedCount = 0;
        for (const job of jobs) processedCount += await enqueueRun(job);
      } while (processedCount > 0);
    },
    stop: async () => {
      isStopped = true;
      for (const timer of timers.values()) clearTimeout(timer);
      await Promise.all(latestRuns.values());
    },
  };
}
