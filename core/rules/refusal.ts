import type { refusalTexts } from '../locales/refusals.ts';

export type RefusalCode = keyof typeof refusalTexts;

/** A rule's negative result. Additional properties are interpolated into the message for `code`. */
export interface Refusal {
  code: RefusalCode;
  /** The input field that caused the refusal, if there is one. */
  field?: string;
  [detail: string]: unknown;
}

export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(code: RefusalCode, details: Record<string, unknown> = {}) {
    super(`Request refused with code ${code}`);
    this.refusal = { ...details, code };
  }
}

export function isRefusal(result: unknown): result is Refusal {
  return typeof result === 'object' && result !== null && 'code' in result;
}

export function assertAllowed(refusal: Refusal | null): void {
  if (refusal) throw new RefusalError(refusal.code, refusal);
}

export function unwrapResult<Value>(result: Value | Refusal): Value {
  if (isRefusal(result)) throw new RefusalError(result.code, result);
  return result;
}

export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new RefusalError('not_found');
  return value;
}
