import type { Money } from '@vanity/core/rules/money';
import type { VanityNumber } from '@vanity/core/rules/numbers';
import type { Timestamp } from '@vanity/core/rules/time';

export interface NotificationDetails {
  number?: VanityNumber;
  amount?: Money;
  count?: number;
  /** The time of the latest match that a `search_match` notification counts. */
  lastMatchedAt?: Timestamp;
}
