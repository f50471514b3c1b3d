const MAX_REPORTS_PER_WINDOW = 20;
const WINDOW_MS = 60_000;

/** Returns a function that counts reports, so that an error in a loop cannot use up the quota. */
export function createReportLimiter(): () => boolean {
  let windowEndMs = 0;
  let reportCount = 0;
  return () => {
    if (Date.now() >= windowEndMs) {
      windowEndMs = Date.now() + WINDOW_MS;
      reportCount = 0;
    }
    reportCount += 1;
    return reportCount <= MAX_REPORTS_PER_WINDOW;
  };
}
