import { groupDigits } from '@vanity/core/locales/format';
import type { Translator } from '@vanity/core/locales/translator';
import { MAX_BANK_REFERENCE_LENGTH } from '@vanity/core/rules/limits';
import { parsePositiveAmount } from '@vanity/core/rules/money';
import type { PromptField } from '../../ui/prompt.tsx';
import { AmountField } from '../../ui/text-field.tsx';

export function createReferenceField({ translate }: Translator): PromptField<'reference'> {
  return {
    name: 'reference',
    label: translate('order.bankReference'),
    maxLength: MAX_BANK_REFERENCE_LENGTH,
    isLeftToRight: true,
  };
}

export function createAmountField(
  { translate }: Translator,
  initialAmount = '',
): PromptField<'amount'> {
  return {
    name: 'amount',
    label: translate('moderation.amount'),
    Input: AmountField,
    parse: parsePositiveAmount,
    initialValue: groupDigits(initialAmount),
  };
}
