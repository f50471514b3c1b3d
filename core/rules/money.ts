import Big from 'big.js';
import { FEE_RATE, MAX_PRICE, MIN_PRICE } from './limits.ts';
import { isRefusal, type Refusal } from './refusal.ts';
import { compactTypedText } from './typed-text.ts';

/** Dirhams as a decimal string with two decimal places. */
export type Money = string;

export const CURRENCY = 'AED';
export const ZERO_AMOUNT: Money = '0.00';

const CURRENCY_LABEL = '(?:AED|د\\.?[إا]\\.?|درهم)';
const AMOUNT_PATTERN = new RegExp(
  `^${CURRENCY_LABEL}?(\\d{1,12}|[1-9]\\d{0,2}(?:,\\d{3}){1,3})(\\.\\d{1,2})?${CURRENCY_LABEL}?$`,
  'i',
);
const PRICE_OUT_OF_RANGE: Refusal = {
  code: 'price_out_of_range',
  minimum: MIN_PRICE,
  maximum: MAX_PRICE,
};

export function toMoney(amount: Big.BigSource): Money {
  return Big(amount).toFixed(2, Big.roundHalfUp);
}

export function parseAmount(text: string): Money | Refusal {
  const compactText = compactTypedText(text);
  if (compactText === '') return { code: 'required' };
  const [, dirhams, fraction = ''] = AMOUNT_PATTERN.exec(compactText) ?? [];
  if (dirhams === undefined) return { code: 'invalid_amount' };
  return toMoney(dirhams.replace(/,/g, '') + fraction);
}

export function parsePositiveAmount(text: string): Money | Refusal {
  const amount = parseAmount(text);
  return amount === ZERO_AMOUNT ? { code: 'amount_not_positive' } : amount;
}

export function parsePrice(text: string): Money | Refusal {
  const amount = parseAmount(text);
  if (isRefusal(amount)) return amount;
  return Big(amount).lt(MIN_PRICE) || Big(amount).gt(MAX_PRICE) ? PRICE_OUT_OF_RANGE : amount;
}

/** Has no lower bound, so that a low bid is refused with its auction's minimum. */
export function parseBidAmount(text: string): Money | Refusal {
  const amount = parseAmount(text);
  return !isRefusal(amount) && Big(amount).gt(MAX_PRICE) ? PRICE_OUT_OF_RANGE : amount;
}

export function addMoney(...amounts: Money[]): Money {
  return toMoney(amounts.reduce((sum, amount) => sum.plus(amount), Big(0)));
}

export function subtractMoney(minuend: Money, subtrahend: Money): Money {
  return toMoney(Big(minuend).minus(subtrahend));
}

export function getSmallerAmount(first: Money, second: Money): Money {
  return Big(first).lte(second) ? first : second;
}

export function getLargerAmount(first: Money, second: Money): Money {
  return Big(first).gte(second) ? first : second;
}

export function isPositive(amount: Money): boolean {
  return Big(amount).gt(0);
}

export function calculateFee(amount: Money): Money {
  return toMoney(Big(amount).times(FEE_RATE));
}

export function calculateTotal(amount: Money): Money {
  return addMoney(amount, calculateFee(amount));
}
