import { proxy, useSnapshot } from 'valtio';

/** A mobile network drops single requests, and the end of an outage refetches every query. */
const OUTAGE_FAILURE_COUNT = 3;

export const connection = proxy({ isOnline: true, isServerReachable: true, isChannelDown: false });

let consecutiveFailureCount = 0;

export function recordRequestOutcome(outcome: 'answered' | 'failed' | 'timed_out'): void {
  consecutiveFailureCount = outcome === 'answered' ? 0 : consecutiveFailureCount + 1;
  if (outcome === 'answered') connection.isServerReachable = true;
  else if (outcome === 'timed_out' || consecutiveFailureCount >= OUTAGE_FAILURE_COUNT)
    connection.isServerReachable = false;
}

/** True while writes are disabled and screens show cached data. */
export function useIsReadOnly(): boolean {
  const { isOnline, isServerReachable } = useSnapshot(connection);
  return !isOnline || !isServerReachable;
}
