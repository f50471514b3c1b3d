import { DAY_MS, getDurationMs, toTimestamp, type Timestamp } from '@vanity/core/rules/time';
import { useEffect, useReducer } from 'react';
import { proxy, useSnapshot } from 'valtio';
import { useIsInForeground } from './foreground.ts';

export const serverClock = proxy({ offsetMs: 0 });

export function getServerNow(): Timestamp {
  return toTimestamp(Date.now() + serverClock.offsetMs);
}

/** The server read its clock between `sentAtMs` and now, which bounds the offset on both sides. */
export function observeServerTime(serverTime: Timestamp, sentAtMs: number): void {
  const serverTimeMs = Date.parse(serverTime);
  serverClock.offsetMs = Math.min(
    Math.max(serverClock.offsetMs, serverTimeMs - Date.now()),
    serverTimeMs - sentAtMs,
  );
}

/** Returns the server's time, and renders the caller again after `getDelayMs(now)`, unless that is null. */
export function useServerNow(getDelayMs: (now: Timestamp) => number | null): Timestamp {
  const { offsetMs } = useSnapshot(serverClock);
  // Android's timers exclude the time in deep sleep, so the timer restarts when the app resumes.
  const isInForeground = useIsInForeground();
  const [tickCount, recordTick] = useReducer((count: number) => count + 1, 0);
  const now = getServerNow();
  const delayMs = getDelayMs(now);
  useEffect(() => {
    if (delayMs === null) return undefined;
    // Timers overflow above 24 days.
    const timer = setTimeout(recordTick, Math.min(delayMs, DAY_MS));
    return () => clearTimeout(timer);
  }, [delayMs, offsetMs, tickCount, isInForeground]);
  return now;
}

/** Returns the server's time, and renders the caller again when `deadline` passes. */
export function useServerNowUntil(deadline: Timestamp | null): Timestamp {
  return useServerNow((now) =>
    deadline !== null && now < deadline ? getDurationMs(now, deadline) : null,
  );
}
