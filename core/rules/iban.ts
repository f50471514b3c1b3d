import { isValidIBAN } from 'ibantools';
import type { Refusal } from './refusal.ts';
import { compactTypedText } from './typed-text.ts';

export function parseIban(text: string): string | Refusal {
  const iban = compactTypedText(text).replace(/-/g, '').toUpperCase();
  return isValidIBAN(iban) ? iban : { code: 'invalid_iban' };
}
