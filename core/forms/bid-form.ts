import Joi from 'joi';
import { checkBidAmount, type BidRequest } from '../rules/bidding.ts';
import { parseBidAmount, type Money } from '../rules/money.ts';
import { isRefusal } from '../rules/refusal.ts';
import { defineTextField, validateForm, type FormResult } from './fields.ts';

interface BidConstraints {
  kind: BidRequest['kind'];
  minimum: Money;
  ownMaximum: Money | null;
}

export function validateBidForm(
  input: { amount: string },
  { kind, minimum, ownMaximum }: BidConstraints,
): FormResult<{ amount: Money }> {
  const schema = Joi.object<{ amount: Money }>({
    amount: defineTextField((text) => {
      const amount = parseBidAmount(text);
      if (isRefusal(amount)) return amount;
      return checkBidAmount({ amount, kind }, minimum, ownMaximum) ?? amount;
    }).required(),
  });
  return validateForm(schema, input);
}
