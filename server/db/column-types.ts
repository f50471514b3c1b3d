import type { Money } from '@vanity/core/rules/money';
import type { VanityNumber } from '@vanity/core/rules/numbers';

export interface NotificationDetails {
  number?: VanityNumber;
  amount?: Money;
  count?: number;
}
