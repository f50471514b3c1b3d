import Big from 'big.js';
import Joi from 'joi';
import { MAX_DESCRIPTION_LENGTH, MAX_PRICE } from '../rules/limits.ts';
import { checkAuctionEnd, SALE_MODES, type SaleMode } from '../rules/listings.ts';
import { parsePositiveAmount, parsePrice, type Money } from '../rules/money.ts';
import {
  NUMBER_TYPES,
  parseNumberValue,
  parsePlateCode,
  type TypedNumber,
  type VanityNumber,
} from '../rules/numbers.ts';
import { isRefusal, type Refusal } from '../rules/refusal.ts';
import { DEFAULT_REGION, REGIONS } from '../rules/regions.ts';
import { toTimestamp, type Timestamp } from '../rules/time.ts';
import { countCharacters } from '../rules/typed-text.ts';
import {
  defineTextField,
  isBlank,
  validateForm,
  type FieldRefusals,
  type FormResult,
} from './fields.ts';

export interface SaleTerms {
  saleMode: SaleMode;
  price: Money | null;
  startBid: Money | null;
  reserve: Money | null;
  minIncrement: Money | null;
  endsAt: Timestamp | null;
}

export const SALE_TERM_FIELDS = [
  'saleMode',
  'price',
  'startBid',
  'reserve',
  'minIncrement',
  'endsAt',
] as const;

export interface ListingValues extends VanityNumber, SaleTerms {
  description: string;
}

export interface ListingInput extends TypedNumber {
  saleMode: SaleMode;
  price?: string | null;
  startBid?: string | null;
  reserve?: string | null;
  minIncrement?: string | null;
  endsAt?: string | null;
  description?: string | null;
}

/** A draft may omit its prices and its end. `auctionStart` is null when `endsAt` is not being set. */
type ListingFormMode = { isDraft: true } | { isDraft: false; auctionStart: Timestamp | null };

function parseDescription(text: string): string | Refusal {
  const description = text.trim();
  if (countCharacters(description) <= MAX_DESCRIPTION_LENGTH) return description;
  return { code: 'text_too_long', maximum: MAX_DESCRIPTION_LENGTH };
}

function parseIncrement(text: string): Money | Refusal {
  const amount = parsePositiveAmount(text);
  if (isRefusal(amount) || Big(amount).lte(MAX_PRICE)) return amount;
  return { code: 'price_out_of_range', minimum: '0.01', maximum: MAX_PRICE };
}

function parseEnd(text: string): Timestamp | Refusal {
  const epochMs = Date.parse(text);
  return epochMs > 0 && new Date(epochMs).getUTCFullYear() <= 9999
    ? toTimestamp(epochMs)
    : { code: 'invalid_auction_end' };
}

/** Applies `schema` when `field` equals `value`, and yields null for any input otherwise. */
function defineConditionalField(field: string, value: string, schema: Joi.Schema) {
  return Joi.when(field, {
    is: value,
    // oxlint-disable-next-line unicorn/no-thenable -- `then` is joi's option name.
    then: schema,
    otherwise: Joi.any().empty(Joi.any()).default(null),
  });
}

function createSchema(type: (typeof NUMBER_TYPES)[number]) {
  const optionalPrice = defineTextField(parsePrice).default(null);
  return Joi.object<ListingValues>({
    type: Joi.valid(type).required(),
    value: defineTextField((text) => parseNumberValue(type, text)).required(),
    plateCode: defineConditionalField(
      'type',
      'plate',
      defineTextField(parsePlateCode).default(null),
    ),
    region: defineConditionalField(
      'type',
      'plate',
      Joi.valid(...REGIONS)
        .empty(null)
        .default(DEFAULT_REGION),
    ),
    saleMode: Joi.valid(...SALE_MODES).required(),
    price: defineConditionalField('saleMode', 'fixed', optionalPrice),
    startBid: defineConditionalField('saleMode', 'auction', optionalPrice),
    reserve: defineConditionalField('saleMode', 'auction', optionalPrice),
    minIncrement: defineConditionalField(
      'saleMode',
      'auction',
      defineTextField(parseIncrement).default(null),
    ),
    endsAt: defineConditionalField('saleMode', 'auction', defineTextField(parseEnd).default(null)),
    description: defineTextField(parseDescription).default(''),
  });
}

const SCHEMAS = {
  plate: createSchema('plate'),
  mobile: createSchema('mobile'),
  landline: createSchema('landline'),
};

const REQUIRED_TERMS = { fixed: ['price'], auction: ['startBid', 'endsAt'] } as const;

export function validateListingForm(
  input: ListingInput,
  mode: ListingFormMode,
): FormResult<ListingValues> {
  const { values, refusals: fieldRefusals } = validateForm(SCHEMAS[input.type], input);
  const refusals: FieldRefusals = { ...fieldRefusals };
  if (values?.reserve && values.startBid && Big(values.reserve).lt(values.startBid)) {
    refusals['reserve'] = { code: 'reserve_below_start', field: 'reserve' };
  }
  if (!mode.isDraft) {
    for (const field of REQUIRED_TERMS[input.saleMode]) {
      if (isBlank(input[field])) refusals[field] = { code: 'required', field };
    }
    const endRefusal =
      values?.endsAt && mode.auctionStart && checkAuctionEnd(values.endsAt, mode.auctionStart);
    if (endRefusal) refusals['endsAt'] = endRefusal;
  }
  const isValid = values !== null && Object.keys(refusals).length === 0;
  return isValid ? { values, refusals: null } : { values: null, refusals };
}
