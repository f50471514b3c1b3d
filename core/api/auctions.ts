import { z } from 'zod';
import { parseBidAmount } from '../rules/money.ts';
import {
  defineNumericString,
  definePage,
  moneySchema,
  pageQuery,
  timestampSchema,
  type EndpointTable,
} from './definition.ts';
import { listingDetailSchema, listingSchema } from './listings.ts';

export const bidSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  bidderNumber: z.number().describe('The N of "Bidder N"'),
  amount: moneySchema,
  isAutomatic: z.boolean(),
  createdAt: timestampSchema,
});
export type Bid = z.output<typeof bidSchema>;

const participationSchema = z.object({
  listing: listingSchema,
  isLeading: z.boolean(),
  ownBid: moneySchema,
});
export type Participation = z.output<typeof participationSchema>;

const amountInput = z.object({ amount: defineNumericString<string>(parseBidAmount) });

export const auctionEndpoints = {
  'GET /v1/listings/:id/bids': {
    summary: 'List the current round’s bids, newest first',
    access: 'public',
    query: pageQuery,
    reply: definePage(bidSchema.extend({ alias: z.string() })),
  },
  'POST /v1/listings/:id/bids': {
    summary: 'Bid exactly this amount',
    access: 'active',
    body: amountInput,
    reply: listingDetailSchema,
  },
  'PUT /v1/listings/:id/max-bid': {
    summary: 'Set or raise your secret maximum',
    access: 'active',
    body: amountInput,
    reply: listingDetailSchema,
  },
  'POST /v1/listings/:id/runner-up-offer': {
    summary: 'Offer an unpaid auction to the runner-up',
    access: 'active',
    isOwnerOnly: true,
    reply: listingDetailSchema,
  },
  'GET /v1/me/bids': {
    summary: 'List the auctions you bid in',
    access: 'signed_in',
    query: pageQuery,
    reply: definePage(participationSchema),
  },
} satisfies EndpointTable;
