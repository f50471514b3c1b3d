import { createReportLimiter } from '@vanity/entry-common/report-limiter';
import type { ErrorReporter } from '@vanity/server/ports';
import { Client } from 'raygun';

export interface RaygunOptions {
  apiKey: string;
  /** Replaces the address of Raygun's API. */
  apiAddress?: { host: string; port: number; useSSL: boolean };
}

export interface RaygunErrorReporter extends ErrorReporter {
  /** Resolves once the reports in flight are sent or have timed out. */
  flushReports(): Promise<void>;
}

export function createRaygunErrorReporter({
  apiKey,
  apiAddress,
}: RaygunOptions): RaygunErrorReporter {
  const client = new Client().init({ apiKey, reportColumnNumbers: true, ...apiAddress });
  const allowReport = createReportLimiter();
  const pendingReports = new Set<Promise<unknown>>();
  return {
    reportError(error, userId) {
      if (!allowReport()) return;
      // Given a `request`, the SDK would send the address, the headers and the body.
      const report = client
        .send(error, { userInfo: userId ? { identifier: userId } : undefined })
        // The SDK prints its own failures, and a failed report must not cause another error.
        .catch(() => {})
        .finally(() => pendingReports.delete(report));
      pendingReports.add(report);
    },
    async flushReports() {
      await Promise.all(pendingReports);
    },
  };
}
