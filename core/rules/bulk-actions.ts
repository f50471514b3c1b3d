import Big from 'big.js';
import { toMoney, type Money } from './money.ts';
import type { Refusal } from './refusal.ts';
import { compactTypedText } from './typed-text.ts';

export const BULK_ACTIONS = ['publish', 'reprice', 'end', 'relist'] as const;

const MAX_DECREASE_PERCENT = 99;
const MAX_INCREASE_PERCENT = 1000;

/** Parses a price change such as `10`, `+7.5%` or `-٥` into a signed decimal string. */
export function parsePercent(text: string): string | Refusal {
  const percent = compactTypedText(text)
    .replace(/^\+(?=\d)|[%٪]$/g, '')
    .replace('\u2212', '-');
  const isValid =
    /^-?\d{1,4}(\.\d{1,2})?$/.test(percent) &&
    !Big(percent).eq(0) &&
    Big(percent).gte(-MAX_DECREASE_PERCENT) &&
    Big(percent).lte(MAX_INCREASE_PERCENT);
  return isValid
    ? Big(percent).toString()
    : { code: 'invalid_percent', decrease: MAX_DECREASE_PERCENT, increase: MAX_INCREASE_PERCENT };
}

export function applyPercent(amount: Money, percent: string): Money {
  return toMoney(Big(percent).plus(100).times(amount).div(100));
}
