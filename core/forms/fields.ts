import Joi from 'joi';
import { isRefusal, type Refusal } from '../rules/refusal.ts';
import { normalizeTypedText } from '../rules/typed-text.ts';

export type FieldRefusals = Record<string, Refusal>;

export type FormResult<Values> =
  { values: Values; refusals: null } | { values: null; refusals: FieldRefusals };

/** Converts a rule's result into the return value of a joi `custom` validator. */
function toJoiResult<Value>(
  result: Value | Refusal,
  helpers: Joi.CustomHelpers,
): Value | Joi.ErrorReport {
  return isRefusal(result) ? helpers.error('any.invalid', { refusal: result }) : result;
}

const BLANK_TEXT = Joi.any().custom((value: unknown, helpers) =>
  isBlank(value) ? value : helpers.error('any.invalid'),
);

export function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return normalizeTypedText(value) === '';
  return value === null || value === undefined;
}

/** A text field that `parse` converts. Blank text and null count as absent. */
export function defineTextField(parse: (text: string) => unknown): Joi.StringSchema {
  return Joi.string()
    .empty(BLANK_TEXT)
    .custom((text: string, helpers) => toJoiResult(parse(text), helpers));
}

function toRefusal({ type, context }: Joi.ValidationErrorItem): Refusal {
  const refusal: unknown = context?.['refusal'];
  if (isRefusal(refusal)) return refusal;
  return { code: type === 'any.required' ? 'required' : 'invalid_field' };
}

/** Validates every field and returns the first refusal of each. */
export function validateForm<Values>(
  schema: Joi.ObjectSchema<Values>,
  input: unknown,
): FormResult<Values> {
  const result = schema.validate(input, {
    abortEarly: false,
    stripUnknown: true,
    errors: { render: false },
  });
  if (!result.error) return { values: result.value, refusals: null };
  const refusals: FieldRefusals = {};
  for (const detail of result.error.details) {
    const field = String(detail.path[0]);
    refusals[field] ??= { ...toRefusal(detail), field };
  }
  return { values: null, refusals };
}

/** Returns the form's values, or the refusal of its first invalid field. */
export function getValuesOrRefusal<Values>(result: FormResult<Values>): Values | Refusal {
  if (result.refusals === null) return result.values;
  return Object.values(result.refusals)[0] ?? { code: 'invalid_request' };
}
