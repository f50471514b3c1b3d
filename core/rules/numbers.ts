import { isUaeNationalForm, stripPhonePunctuation, toUaeNationalForm } from './phone.ts';
import { isRefusal, type Refusal } from './refusal.ts';
import { DEFAULT_REGION, type Region } from './regions.ts';
import { compactTypedText } from './typed-text.ts';

export const NUMBER_TYPES = ['plate', 'mobile', 'landline'] as const;
export type NumberType = (typeof NUMBER_TYPES)[number];

export interface VanityNumber {
  type: NumberType;
  /** ASCII digits only. */
  value: string;
  plateCode: string | null;
  region: Region | null;
}

export interface TypedNumber {
  type: NumberType;
  value: string;
  plateCode?: string | null;
  region?: Region | null;
}

export const DIGIT_COUNT_RANGES: Record<NumberType, { minimum: number; maximum: number }> = {
  plate: { minimum: 1, maximum: 5 },
  mobile: { minimum: 7, maximum: 15 },
  landline: { minimum: 6, maximum: 15 },
};

function checkDigitCount(type: NumberType, digits: string): Refusal | null {
  const range = DIGIT_COUNT_RANGES[type];
  const isInRange = digits.length >= range.minimum && digits.length <= range.maximum;
  return isInRange ? null : { code: 'invalid_digit_count', ...range };
}

export function parseNumberValue(type: NumberType, text: string): string | Refusal {
  const compactText = compactTypedText(text);
  if (compactText === '') return { code: 'required' };
  if (type === 'plate') {
    if (!/^\d+$/.test(compactText)) return { code: 'digits_only' };
    if (compactText.startsWith('0')) return { code: 'plate_leading_zero' };
    return checkDigitCount(type, compactText) ?? compactText;
  }
  const stripped = stripPhonePunctuation(compactText);
  if (stripped === null) return { code: 'digits_only' };
  // The plus sign is not stored, so it must not affect the result: edits parse the stored value.
  const typedDigits = stripped.replace('+', '');
  const digits = toUaeNationalForm(typedDigits) ?? typedDigits;
  return checkDigitCount(type, digits) ?? digits;
}

export function parsePlateCode(text: string): string | null | Refusal {
  const plateCode = compactTypedText(text);
  if (plateCode === '') return null;
  return /^[A-Za-z\d]{1,2}$/.test(plateCode)
    ? plateCode.toUpperCase()
    : { code: 'invalid_plate_code' };
}

export function parseNumber(typed: TypedNumber): VanityNumber | Refusal {
  const { type } = typed;
  const value = parseNumberValue(type, typed.value);
  if (isRefusal(value)) return { ...value, field: 'value' };
  if (type !== 'plate') return { type, value, plateCode: null, region: null };
  const plateCode = parsePlateCode(typed.plateCode ?? '');
  if (isRefusal(plateCode)) return { ...plateCode, field: 'plateCode' };
  return { type, value, plateCode, region: typed.region ?? DEFAULT_REGION };
}

export function pickNumber({ type, value, plateCode, region }: VanityNumber): VanityNumber {
  return { type, value, plateCode, region };
}

/**
 * Returns the identity that uniqueness is enforced on. A UAE phone number's key omits `type`,
 * so that one line cannot be listed both as a mobile and as a landline.
 */
export function getNumberKey({ type, value, plateCode, region }: VanityNumber): string {
  if (type === 'plate') return `${region}:${plateCode ?? ''}:${value}`;
  return isUaeNationalForm(value) ? value : `${type}:${value}`;
}
