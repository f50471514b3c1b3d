import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
  ONE_TIME_CODE_LENGTH,
} from './limits.ts';
import type { Refusal } from './refusal.ts';
import { compactTypedText, countCharacters, normalizeTypedText } from './typed-text.ts';

export const CONTACT_MODES = ['chat', 'chat_phone', 'none'] as const;
export type ContactMode = (typeof CONTACT_MODES)[number];

export const USER_STATUSES = ['active', 'suspended'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export interface Buyer {
  id: string;
  status: UserStatus;
  isBuyingRestricted: boolean;
}

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;
/** In a name, these would reorder the text that surrounds it. */
const DIRECTION_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export function parseEmail(text: string): string | Refusal {
  const email = normalizeTypedText(text).toLowerCase();
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? email : { code: 'invalid_email' };
}

export function parseNewPassword(password: string): string | Refusal {
  if (password.length < MIN_PASSWORD_LENGTH) {
    return { code: 'password_too_short', minimum: MIN_PASSWORD_LENGTH };
  }
  if (password.length > MAX_PASSWORD_LENGTH) {
    return { code: 'text_too_long', maximum: MAX_PASSWORD_LENGTH };
  }
  return password;
}

export function parseDisplayName(text: string): string | Refusal {
  const name = text.replace(DIRECTION_CONTROLS, '').replace(/\s+/g, ' ').trim();
  const isValid =
    countCharacters(compactTypedText(name)) >= MIN_DISPLAY_NAME_LENGTH &&
    countCharacters(name) <= MAX_DISPLAY_NAME_LENGTH;
  if (isValid) return name;
  return {
    code: 'invalid_display_name',
    minimum: MIN_DISPLAY_NAME_LENGTH,
    maximum: MAX_DISPLAY_NAME_LENGTH,
  };
}

export function parseOneTimeCode(text: string): string | Refusal {
  const digits = compactTypedText(text);
  const isValid = /^\d+$/.test(digits) && digits.length === ONE_TIME_CODE_LENGTH;
  return isValid ? digits : { code: 'invalid_code_format', length: ONE_TIME_CODE_LENGTH };
}

export function checkCanPurchase(buyer: Buyer, sellerId: string): Refusal | null {
  if (buyer.id === sellerId) return { code: 'own_listing' };
  if (buyer.status === 'suspended') return { code: 'account_suspended' };
  return buyer.isBuyingRestricted ? { code: 'buying_restricted' } : null;
}
