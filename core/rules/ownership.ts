import { DAY_MS } from './time.ts';

/** After an upheld claim, only the claimant can publish the number for this long. */
export const CLAIM_RESERVATION_DURATION_MS = 7 * DAY_MS;
