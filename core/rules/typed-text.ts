const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

/**
 * Maps Arabic-Indic and Persian digits and Arabic punctuation to ASCII, removes direction marks
 * and collapses whitespace. Every number, amount, code and search field goes through this.
 */
export function normalizeTypedText(text: string): string {
  return text
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) - PERSIAN_ZERO))
    .replace(/٫/g, '.')
    .replace(/[٬،]/g, ',')
    .replace(/؟/g, '?')
    .replace(/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function compactTypedText(text: string): string {
  return normalizeTypedText(text).replace(/ /g, '');
}

/** Counts Unicode code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
