import { parseAmount, type Money } from '@vanity/core/rules/money';
import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import { normalizeTypedText } from '@vanity/core/rules/typed-text';

/** Matches 9000,5 and 1.250.000, but not 215,00, which may be a mistyped 215,000. */
const DECIMAL_COMMA_EVIDENCE = /\d[. ]?\d{3},\d\d?(?!\d)|\d(\.\d{3}){2}/;
const DECIMAL_POINT_EVIDENCE = /\d,\d{3}|\d\.\d\d?(?!\d)/;
/** Price lists write dirhams as "Dhs 500" and "500/-". */
const DIRHAM_MARKS = /^(dhs?\.?|dirhams?)|(dhs?\.?|dirhams?|\/[-=])$/gi;

export type AmountParser = (text: string) => Money | Refusal;

function swapSeparators(text: string): string {
  return text.replace(/(?<=\d)[.,](?=\d)/g, (separator) => (separator === '.' ? ',' : '.'));
}

/** Creates the parser for a file's amounts. A comma is a decimal mark only if they all agree. */
export function createAmountParser(amountTexts: string[]): AmountParser {
  const texts = amountTexts.filter((text) => /\D/.test(text)).map(normalizeTypedText);
  const hasDecimalComma =
    texts.some((text) => DECIMAL_COMMA_EVIDENCE.test(text)) &&
    !texts.some((text) => DECIMAL_POINT_EVIDENCE.test(text));
  return (text) => {
    const unmarkedText = text.replace(DIRHAM_MARKS, '');
    const amount = parseAmount(hasDecimalComma ? swapSeparators(unmarkedText) : unmarkedText);
    return isRefusal(amount) ? { code: 'unreadable_amount', text } : amount;
  };
}
