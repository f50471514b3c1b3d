/** A UTC instant in `Date.prototype.toISOString` format, so string order is time order. */
export type Timestamp = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const UAE_UTC_OFFSET_MS = 4 * HOUR_MS;

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

export function addDuration(time: Timestamp, durationMs: number): Timestamp {
  return toTimestamp(Date.parse(time) + durationMs);
}

export function getDurationMs(start: Timestamp, end: Timestamp): number {
  return Date.parse(end) - Date.parse(start);
}

/** Returns the UAE calendar date as YYYY-MM-DD. The UAE has no daylight saving time. */
export function getUaeDate(time: Timestamp): string {
  return addDuration(time, UAE_UTC_OFFSET_MS).slice(0, 10);
}
