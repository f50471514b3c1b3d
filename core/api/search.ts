import { z } from 'zod';
import { MAX_SEARCH_TEXT_LENGTH } from '../rules/limits.ts';
import { SALE_MODES } from '../rules/listings.ts';
import { parseAmount } from '../rules/money.ts';
import { DIGIT_COUNT_RANGES, NUMBER_TYPES, parsePlateCode } from '../rules/numbers.ts';
import { PATTERNS } from '../rules/patterns.ts';
import { REGIONS } from '../rules/regions.ts';
import { parsePhonePrefix, SEARCH_SORTS } from '../rules/search.ts';
import {
  booleanParameter,
  defineNumericString,
  defineOptionalText,
  definePage,
  defineParsedString,
  emptyReply,
  moneySchema,
  pageQuery,
  timestampSchema,
  uuidInput,
  type EndpointTable,
} from './definition.ts';
import { listingSchema } from './listings.ts';

const searchQuerySchema = z
  .object({
    q: z.string(),
    type: z.enum(NUMBER_TYPES),
    pattern: z.enum(PATTERNS),
    saleMode: z.enum(SALE_MODES),
    region: z.enum(REGIONS),
    plateCode: z.string(),
    digitCount: z.number(),
    prefix: z.string(),
    minPrice: moneySchema,
    maxPrice: moneySchema,
    ownerVerified: z.boolean(),
    status: z.enum(['active', 'sold']),
    sort: z.enum(SEARCH_SORTS),
  })
  .partial();

const searchQueryInput = searchQuerySchema
  .extend({
    q: defineOptionalText(MAX_SEARCH_TEXT_LENGTH),
    plateCode: defineParsedString<string | undefined>((text) => parsePlateCode(text) ?? undefined),
    digitCount: z.coerce.number<number>().int().min(1).max(DIGIT_COUNT_RANGES.mobile.maximum),
    prefix: defineParsedString<string>(parsePhonePrefix),
    minPrice: defineNumericString<string>(parseAmount),
    maxPrice: defineNumericString<string>(parseAmount),
    ownerVerified: booleanParameter,
  })
  .partial();

const wishlistItemSchema = z.object({
  id: z.string(),
  userId: z.string(),
  listingId: z.string().nullable(),
  listing: listingSchema.nullable(),
  savedPrice: moneySchema.nullable().describe('The listing’s price when it was saved'),
  savedQuery: searchQuerySchema.nullable(),
  createdAt: timestampSchema,
});
export type WishlistItem = z.output<typeof wishlistItemSchema>;

export const searchEndpoints = {
  'GET /v1/home': {
    summary: 'Get the auctions ending soonest and the newest listings',
    access: 'public',
    reply: z.object({ endingSoon: z.array(listingSchema), newest: z.array(listingSchema) }),
  },
  'GET /v1/listings': {
    summary: 'Search listings',
    access: 'public',
    rateLimit: 'search',
    query: searchQueryInput.extend(pageQuery.shape),
    reply: definePage(listingSchema).extend({
      hint: z.string().optional().describe('Present when `q` could not be read'),
      isFallback: z.boolean().optional().describe('True when only the `type` filter was applied'),
    }),
  },
  'GET /v1/wishlist': {
    summary: 'List saved listings and searches',
    access: 'signed_in',
    query: pageQuery.extend({ kind: z.enum(['listing', 'search']).optional() }),
    reply: definePage(wishlistItemSchema),
  },
  'GET /v1/wishlist/listing-ids': {
    summary: 'Get the ids of all saved listings',
    access: 'signed_in',
    reply: z.object({ listingIds: z.array(z.string()) }),
  },
  'POST /v1/wishlist': {
    summary: 'Save a listing or a search',
    access: 'signed_in',
    body: z.object({ listingId: uuidInput.optional(), savedQuery: searchQueryInput.optional() }),
    reply: wishlistItemSchema,
  },
  'DELETE /v1/wishlist/:id': {
    summary: 'Remove one of your items, by its id or its listing’s id',
    access: 'signed_in',
    reply: emptyReply,
  },
} satisfies EndpointTable;
