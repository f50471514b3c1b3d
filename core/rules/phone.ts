import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { Refusal } from './refusal.ts';
import { compactTypedText } from './typed-text.ts';

/** Toll-free, shared-cost and premium numbers, which are dialled without the trunk prefix 0. */
const SERVICE_NUMBER_PATTERN = /^(800\d{2,9}|[4679]00\d{6})$/;

/** Returns the digits with an optional leading `+`, or null if `text` has other characters. */
export function stripPhonePunctuation(text: string): string | null {
  const stripped = compactTypedText(text).replace(/[-\u2010-\u2015\u2212()]/g, '');
  return /^\+?\d{1,20}$/.test(stripped) ? stripped : null;
}

function parseValidPhone(text: string) {
  const phone = parsePhoneNumberFromString(text, 'AE');
  return phone?.isValid() ? phone : null;
}

/** Returns the national form, such as `0501234567`, or null if `text` is not a UAE number. */
export function toUaeNationalForm(text: string): string | null {
  const phone = parseValidPhone(text);
  if (phone?.country !== 'AE') return null;
  const { nationalNumber } = phone;
  if (SERVICE_NUMBER_PATTERN.test(nationalNumber)) return nationalNumber;
  // The minimal metadata also accepts unassigned ranges, such as 077 777 7777.
  return isUaeNationalForm(`0${nationalNumber}`) ? `0${nationalNumber}` : null;
}

export function isUaeNationalForm(digits: string): boolean {
  return /^0(5\d|[2-4679])\d{7}$/.test(digits);
}

export function isUaeMobile(digits: string): boolean {
  return isUaeNationalForm(digits) && digits.startsWith('05');
}

/** Parses a sign-in phone: national form for a UAE mobile, E.164 for other countries. */
export function parseAccountPhone(text: string): string | Refusal {
  const stripped = stripPhonePunctuation(text);
  const phone = stripped === null ? null : parseValidPhone(stripped);
  if (!phone) return { code: 'invalid_phone' };
  if (phone.country !== 'AE') return phone.number;
  const nationalForm = `0${phone.nationalNumber}`;
  return isUaeMobile(nationalForm) ? nationalForm : { code: 'phone_not_mobile' };
}

/** Returns the form in which a listed phone number would be stored on an account. */
export function toAccountPhone(listedDigits: string): string {
  return isUaeNationalForm(listedDigits) ? listedDigits : `+${listedDigits.replace(/^00/, '')}`;
}

export function toE164(accountPhone: string): string {
  return accountPhone.startsWith('+') ? accountPhone : `+971${accountPhone.slice(1)}`;
}

export function formatPhone(digits: string): string {
  if (!isUaeNationalForm(digits)) return digits;
  return `${digits.slice(0, -7)} ${digits.slice(-7, -4)} ${digits.slice(-4)}`;
}
