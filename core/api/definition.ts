import { z } from 'zod';
import { DEFAULT_PAGE_SIZE, MAX_BANK_REFERENCE_LENGTH, MAX_PAGE_SIZE } from '../rules/limits.ts';
import { NUMBER_TYPES } from '../rules/numbers.ts';
import { isRefusal, type Refusal } from '../rules/refusal.ts';
import { REGIONS } from '../rules/regions.ts';
import { compactTypedText, countCharacters } from '../rules/typed-text.ts';

/** `active` means signed in and not suspended. */
type AccessLevel = 'public' | 'signed_in' | 'active' | 'moderator';

export type RouteRateLimitName =
  'signUp' | 'signIn' | 'codeRequest' | 'message' | 'report' | 'upload' | 'search';

export interface EndpointDefinition {
  summary: string;
  access: AccessLevel;
  /** The handler also requires the caller to own, or be a party to, the entity that `:id` names. */
  isOwnerOnly?: true;
  rateLimit?: RouteRateLimitName;
  /** The schema of `:id`. The default is a UUID. */
  id?: z.ZodType<string>;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart, with one `file` part of at most this size. */
  maxUploadBytes?: number;
  /** The handler receives the unparsed request body. */
  hasRawBody?: true;
  reply: z.ZodType | 'file';
}

export type EndpointTable = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /v1/${string}`,
  EndpointDefinition
>;

/** PostgreSQL cannot store a NUL character or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** A string that a core parser converts. The parser's refusal becomes the request's refusal. */
export function defineParsedString<Value>(parse: (text: string) => Value | Refusal) {
  return z.string().transform((text, context): Value => {
    const result: Value | Refusal = UNSTORABLE_CHARACTER.test(text)
      ? { code: 'invalid_characters' }
      : parse(text);
    if (!isRefusal(result)) return result;
    context.addIssue({ code: 'custom', params: result });
    return z.NEVER;
  });
}

/** Also reads a JSON number, as its shortest decimal text, which is exact up to 15 digits. */
export function defineNumericString<Value>(parse: (text: string) => Value | Refusal) {
  return z.preprocess(
    (input: string | number) => (typeof input === 'number' ? String(input) : input),
    defineParsedString(parse),
  );
}

export function defineOptionalText(maximum: number) {
  return defineParsedString<string>((text) =>
    countCharacters(text.trim()) > maximum ? { code: 'text_too_long', maximum } : text.trim(),
  );
}

export function defineRequiredText(maximum: number) {
  return defineOptionalText(maximum).refine((text) => text !== '', {
    params: { code: 'required' },
  });
}

export function definePage<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const uuidInput = z.guid().toLowerCase();
export const textInput = defineParsedString<string>((text) => text);
export const numericTextInput = defineNumericString<string>((text) => text);
export const timestampInput = z.union(
  [
    z.iso.datetime({ offset: true }),
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
  ],
  'Expected an ISO 8601 time with Z or an offset such as +04:00',
);
export const bankReferenceInput = z
  .string()
  .overwrite((text) => compactTypedText(text).toUpperCase())
  .pipe(defineRequiredText(MAX_BANK_REFERENCE_LENGTH));
export const booleanParameter = z.union([z.boolean(), z.stringbool()]);
const limitParameter = z.coerce
  .number<number>()
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .default(DEFAULT_PAGE_SIZE);
export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: limitParameter,
});
export type PageQuery = z.output<typeof pageQuery>;

export const typedNumberInput = z.object({
  type: z.enum(NUMBER_TYPES),
  value: numericTextInput,
  plateCode: numericTextInput.nullish(),
  region: z.enum(REGIONS).nullish(),
});

export const moneySchema = z.string().describe('AED as a decimal string');
export const timestampSchema = z.string().describe('ISO 8601, in UTC');
export const emptyReply = z.object({});
export const numberSchema = z.object({
  type: z.enum(NUMBER_TYPES),
  value: z.string(),
  plateCode: z.string().nullable(),
  region: z.enum(REGIONS).nullable(),
});
