import { parseNumber, type TypedNumber, type VanityNumber } from '@vanity/core/rules/numbers';
import { parseAccountPhone, toAccountPhone } from '@vanity/core/rules/phone';
import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';

/** Parses a number that can receive an SMS code. */
export function parseMobileNumber(
  typed: TypedNumber,
): { number: VanityNumber; recipient: string } | Refusal {
  if (typed.type === 'plate') return { code: 'phone_not_mobile', field: 'type' };
  const number = parseNumber(typed);
  if (isRefusal(number)) return number;
  const recipient = parseAccountPhone(toAccountPhone(number.value));
  return isRefusal(recipient) ? { ...recipient, field: 'value' } : { number, recipient };
}
