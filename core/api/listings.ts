import { z } from 'zod';
import { parseOneTimeCode } from '../rules/accounts.ts';
import { MAX_LISTING_PHOTOS, MAX_PHOTO_BYTES } from '../rules/limits.ts';
import { HOLD_KINDS, SALE_MODES } from '../rules/listings.ts';
import { PATTERNS } from '../rules/patterns.ts';
import { LISTING_STATUSES } from '../rules/transitions.ts';
import { profileSchema } from './accounts.ts';
import {
  definePage,
  defineParsedString,
  emptyReply,
  moneySchema,
  numberSchema,
  numericTextInput,
  pageQuery,
  textInput,
  timestampInput,
  timestampSchema,
  typedNumberInput,
  uuidInput,
  type EndpointTable,
} from './definition.ts';

/** The public fields that change while a listing is watched. */
export const listingStateSchema = z.object({
  version: z.number(),
  status: z.enum(LISTING_STATUSES),
  saleMode: z.enum(SALE_MODES),
  round: z.number(),
  price: moneySchema.nullable(),
  startBid: moneySchema.nullable(),
  highBid: moneySchema.nullable(),
  minNextBid: moneySchema.nullable(),
  bidCount: z.number(),
  highBidderNumber: z.number().nullable().describe('The N of the leader’s alias, "Bidder N"'),
  reserveMet: z.boolean().nullable().describe('Null if there is no reserve'),
  endsAt: timestampSchema.nullable(),
  holdKind: z.enum(HOLD_KINDS).nullable(),
  holdExpiresAt: timestampSchema.nullable(),
});

export const listingSchema = z.object({
  id: z.string(),
  sellerId: z.string(),
  ...numberSchema.shape,
  ...listingStateSchema.shape,
  patterns: z.array(z.enum(PATTERNS)).describe('Rarest first'),
  reserve: moneySchema.nullable().optional().describe('Sent to the seller only'),
  minIncrement: moneySchema.nullable(),
  currency: z.string(),
  description: z.string(),
  photos: z.array(z.string()),
  photoUrls: z.array(z.string()),
  ownerVerified: z.boolean(),
  viewCount: z.number(),
  listedAt: timestampSchema.describe('When it was last published or relisted'),
  expiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Listing = z.output<typeof listingSchema>;

export const listingDetailSchema = listingSchema.extend({
  seller: profileSchema,
  viewer: z
    .object({
      bidderNumber: z.number().nullable(),
      isLeading: z.boolean(),
      maxBid: moneySchema.nullable(),
      orderId: z.string().nullable(),
      runnerUpBid: moneySchema.nullable(),
    })
    .describe('The caller’s own relation to the listing'),
});
export type ListingDetail = z.output<typeof listingDetailSchema>;

const listingInput = typedNumberInput.extend({
  saleMode: z.enum(SALE_MODES),
  price: numericTextInput.nullish(),
  startBid: numericTextInput.nullish(),
  reserve: numericTextInput.nullish(),
  minIncrement: numericTextInput.nullish(),
  endsAt: timestampInput.nullish(),
  description: textInput.nullish(),
  photos: z
    .array(uuidInput)
    .refine((ids) => ids.length <= MAX_LISTING_PHOTOS, {
      params: { code: 'too_many_photos', maximum: MAX_LISTING_PHOTOS },
    })
    .optional(),
  publish: z.boolean().optional(),
});

export const listingEndpoints = {
  'POST /v1/listings': {
    summary: 'Create a draft or publish a listing',
    access: 'active',
    body: listingInput,
    reply: listingDetailSchema,
  },
  'GET /v1/listings/:id': {
    summary: 'Get a listing and count a view',
    access: 'public',
    reply: listingDetailSchema,
  },
  'PATCH /v1/listings/:id': {
    summary: 'Edit a listing or publish a draft',
    access: 'active',
    isOwnerOnly: true,
    body: listingInput.partial(),
    reply: listingDetailSchema,
  },
  'DELETE /v1/listings/:id': {
    summary: 'Delete a draft',
    access: 'signed_in',
    isOwnerOnly: true,
    reply: emptyReply,
  },
  'POST /v1/listings/:id/relist': {
    summary: 'Relist an expired listing',
    access: 'active',
    isOwnerOnly: true,
    body: listingInput.omit({ publish: true }).partial(),
    reply: listingDetailSchema,
  },
  'POST /v1/listings/:id/end': {
    summary: 'End a listing early',
    access: 'active',
    isOwnerOnly: true,
    reply: listingDetailSchema,
  },
  'POST /v1/listings/:id/mark-sold': {
    summary: 'Mark a listing as sold elsewhere',
    access: 'active',
    isOwnerOnly: true,
    reply: listingDetailSchema,
  },
  'GET /v1/users/:id/listings': {
    summary: 'List a seller’s active listings',
    access: 'public',
    query: pageQuery,
    reply: definePage(listingSchema),
  },
  'POST /v1/photos': {
    summary: 'Upload a listing photo',
    access: 'active',
    rateLimit: 'upload',
    maxUploadBytes: MAX_PHOTO_BYTES,
    reply: z.object({ id: z.string(), url: z.string() }),
  },
  'GET /v1/photos/:id': {
    summary: 'Get a public listing’s photo, or any photo through a signed URL',
    access: 'public',
    query: z.object({
      expires: z.coerce.number<number>().optional(),
      signature: z.string().max(100).optional(),
    }),
    reply: 'file',
  },
  'POST /v1/ownership/request-code': {
    summary: 'Send an ownership code to a mobile number',
    access: 'active',
    rateLimit: 'codeRequest',
    body: typedNumberInput,
    reply: emptyReply,
  },
  'POST /v1/ownership/verify-code': {
    summary: 'Prove or claim ownership of a mobile number',
    access: 'active',
    body: typedNumberInput.extend({ code: defineParsedString<string>(parseOneTimeCode) }),
    reply: z.object({ outcome: z.enum(['verified', 'disputed']) }),
  },
  'POST /v1/ownership/certificates': {
    summary: 'Upload a certificate photo that only moderators can open',
    access: 'active',
    rateLimit: 'upload',
    maxUploadBytes: MAX_PHOTO_BYTES,
    reply: z.object({ id: z.string() }),
  },
  'POST /v1/ownership/proofs': {
    summary: 'Prove or claim ownership with a certificate',
    access: 'active',
    rateLimit: 'report',
    body: typedNumberInput.extend({ certificateId: uuidInput }),
    reply: z.object({ id: z.string() }),
  },
} satisfies EndpointTable;
