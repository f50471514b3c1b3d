import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time.ts';

export const MIN_PRICE = '2.00';
export const MAX_PRICE = '500000000.00';
export const FEE_RATE = '0.02';

export const DEFAULT_BID_STEP_RATE = '0.01';
export const DEFAULT_MIN_BID_STEP = '50.00';
export const LARGE_BID_FACTOR = 3;
export const MIN_AUCTION_DURATION_MS = MINUTE_MS;
export const MAX_AUCTION_DURATION_MS = 30 * DAY_MS;
/** Network latency must not invalidate an `endsAt` that was valid when it was sent. */
export const AUCTION_DURATION_TOLERANCE_MS = 5 * SECOND_MS;
export const ANTI_SNIPING_WINDOW_MS = 5 * MINUTE_MS;
export const ANTI_SNIPING_EXTENSION_MS = 5 * MINUTE_MS;
export const AUCTION_REMINDER_LEAD_MS = 15 * MINUTE_MS;
export const FIXED_PRICE_LIFETIME_MS = 60 * DAY_MS;
export const VIEW_DEDUPLICATION_WINDOW_MS = DAY_MS;

export const CHECKOUT_HOLD_DURATION_MS = 15 * MINUTE_MS;
export const CHECKOUT_HOLD_COOLDOWN_MS = 15 * MINUTE_MS;
export const MAX_CHECKOUT_HOLDS = 2;
export const PAYMENT_WINDOW_MS = 48 * HOUR_MS;
export const OFFER_LIFETIME_MS = DAY_MS;
export const TRANSFER_WINDOW_MS = 14 * DAY_MS;
export const CARD_PAYOUT_DELAY_MS = 7 * DAY_MS;
export const IBAN_CHANGE_PAYOUT_DELAY_MS = 48 * HOUR_MS;
export const UNPAID_COMMITMENT_LIMIT = 2;
export const UNPAID_COMMITMENT_WINDOW_MS = 90 * DAY_MS;
export const OWNERSHIP_PROOF_LIFETIME_MS = 90 * DAY_MS;
/** After an upheld claim, only the claimant can publish the number for this long. */
export const CLAIM_RESERVATION_DURATION_MS = 7 * DAY_MS;

export const SESSION_LIFETIME_MS = 30 * DAY_MS;
export const FRESH_SESSION_MAX_AGE_MS = 10 * MINUTE_MS;
export const ONE_TIME_CODE_LENGTH = 6;
export const ONE_TIME_CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const ONE_TIME_CODE_MAX_ATTEMPTS = 5;
export const IDEMPOTENCY_KEY_LIFETIME_MS = 30 * DAY_MS;
export const NOTIFICATION_AGGREGATION_WINDOW_MS = HOUR_MS;

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_RATING_COMMENT_LENGTH = 300;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_NOTE_LENGTH = 500;
export const MAX_BANK_REFERENCE_LENGTH = 64;
export const MAX_SEARCH_TEXT_LENGTH = 100;

export const MAX_LISTING_PHOTOS = 3;
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 100_000_000;
export const UNATTACHED_PHOTO_LIFETIME_MS = 30 * DAY_MS;
export const MAX_SAVED_LISTINGS = 1000;
export const MAX_SAVED_SEARCHES = 100;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const LIVE_BID_COUNT = 10;
export const LIVE_POLL_INTERVAL_MS = 10 * SECOND_MS;
export const MAX_WATCHED_LISTINGS = 50;
