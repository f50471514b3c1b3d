import {
  DIGIT_COUNT_RANGES,
  parseNumber,
  type NumberType,
  type VanityNumber,
} from '@vanity/core/rules/numbers';
import { isUaeMobile, stripPhonePunctuation, toUaeNationalForm } from '@vanity/core/rules/phone';
import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import { findRegionByName } from '@vanity/core/rules/regions';
import { parsePhonePrefix } from '@vanity/core/rules/search';
import { parseSearchText } from '@vanity/core/rules/search-text';
import type { RowCells } from '../../spreadsheets/table.ts';
import { findTypeByName, isNoCodeName, normalizeCell } from './cell-values.ts';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const SUBSCRIBER_DIGIT_COUNT = 7;

/** A number as far as its row gives it. A plate's `region` is null if the row names none. */
export interface RowNumber extends VanityNumber {
  /** False if the file does not say whether this plate has a code. */
  isCodeKnown: boolean;
}

/** Undoes a spreadsheet's number format, as in 1,081 or 1081.00. */
function removeNumberFormat(text: string): string {
  const [, digits] = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?$/.exec(text) ?? [];
  return digits?.replaceAll(',', '') ?? text;
}

/** Splits a cell such as "Dubai A 123" or "123". */
function splitPlateText(text: string): Omit<VanityNumber, 'type'> | Refusal {
  if (/^\d+$/.test(text)) return { value: text, plateCode: null, region: null };
  const [value, ...otherDigitGroups] = text.match(/\d+/g) ?? [];
  // The spaces stop X, Y and Z from being read as part of a search mask.
  const parts = parseSearchText(text.replace(/\d+/g, ' $& '));
  if (value === undefined || isRefusal(parts) || parts.term?.kind !== 'digits')
    return { code: 'digits_only', field: 'value' };
  const { plateCode, region } = parts;
  // "50 116" may be 50116 or have the code 50, and "AD" may be a code or Abu Dhabi.
  if (otherDigitGroups.length > 0 || (plateCode && findRegionByName(plateCode)))
    return { code: 'ambiguous_plate_text', field: 'value', text };
  return plateCode || region
    ? { value, plateCode, region }
    : { code: 'digits_only', field: 'value' };
}

function parsePlate(text: string, codeText: string, cells: RowCells): RowNumber | Refusal {
  const regionText = normalizeCell(cells.region);
  const region = findRegionByName(regionText);
  if (regionText && !region) return { code: 'unknown_region', field: 'region', text: regionText };
  const inline = splitPlateText(text);
  if (isRefusal(inline)) return inline;
  const plate = parseNumber({
    type: 'plate',
    value: inline.value,
    plateCode: codeText || inline.plateCode,
  });
  if (isRefusal(plate)) return plate;
  const hasConflict =
    (inline.plateCode && inline.plateCode !== plate.plateCode) ||
    (inline.region && region && inline.region !== region);
  if (hasConflict) return { code: 'ambiguous_plate_text', field: 'value', text };
  return {
    ...plate,
    region: region ?? inline.region,
    isCodeKnown: cells.plateCode !== undefined || plate.plateCode !== null,
  };
}

/** A phone's code cell may hold its prefix, as in "050" beside "1234567". */
function parsePhone(text: string, codeText: string, type: NumberType | null): RowNumber | Refusal {
  const digits = stripPhonePunctuation(text);
  if (digits === null) return { code: 'digits_only', field: 'value' };
  const codeRefusal: Refusal = { code: 'code_on_phone', field: 'plateCode', text: codeText };
  const prefix = codeText && parsePhonePrefix(codeText);
  if (isRefusal(prefix)) return codeRefusal;
  const value = digits.length === SUBSCRIBER_DIGIT_COUNT ? prefix + digits : digits;
  const phoneType = type ?? inferPhoneType(value);
  if (!phoneType) return { code: 'ambiguous_type', field: 'value', text };
  const phone = parseNumber({ type: phoneType, value });
  if (isRefusal(phone)) return phone;
  return phone.value.startsWith(prefix) ? { ...phone, isCodeKnown: true } : codeRefusal;
}

function inferPhoneType(digits: string): NumberType | null {
  const nationalForm = toUaeNationalForm(digits);
  if (nationalForm === null) return null;
  return isUaeMobile(nationalForm) ? 'mobile' : 'landline';
}

/** Beside a code, six digits are a mistyped plate rather than a phone number. */
function isPlateLength(text: string, hasCode: boolean): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return hasCode
    ? digitCount < SUBSCRIBER_DIGIT_COUNT
    : digitCount <= DIGIT_COUNT_RANGES.plate.maximum;
}

export function parseRowNumber(cells: RowCells): RowNumber | Refusal {
  const text = removeNumberFormat(normalizeCell(cells.value));
  if (text === '') return { code: 'required', field: 'value' };
  if (SCIENTIFIC_NOTATION.test(text)) return { code: 'number_rounded', field: 'value', text };
  const typeText = normalizeCell(cells.type);
  const type = findTypeByName(typeText);
  if (typeText && !type) return { code: 'unknown_type', field: 'type', text: typeText };

  const codeCell = removeNumberFormat(normalizeCell(cells.plateCode));
  const codeText = isNoCodeName(codeCell) ? '' : codeCell;
  const isPlate = type ? type === 'plate' : isPlateLength(text, codeText !== '');
  return isPlate ? parsePlate(text, codeText, cells) : parsePhone(text, codeText, type);
}
