import type { RowError } from '@vanity/core/api/stock';
import { inputRefusalTexts } from '@vanity/core/locales/refusals';
import { columnHeaderTexts } from '@vanity/core/locales/spreadsheets';
import type { Translator } from '@vanity/core/locales/translator';
import type { Refusal } from '@vanity/core/rules/refusal';

const HEADER_BY_FIELD = new Map(Object.entries(columnHeaderTexts));

/** A form shows "This is required." beside its field. In a list, the message must name the field. */
export function toRowError(translator: Translator, refusal: Refusal): RowError {
  const { code, field } = refusal;
  const header = field && code in inputRefusalTexts ? HEADER_BY_FIELD.get(field) : undefined;
  const cause = translator.describeRefusal(refusal);
  return { code, field, message: header ? `${header[translator.locale]}: ${cause}` : cause };
}
