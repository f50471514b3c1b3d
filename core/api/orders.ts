import { z } from 'zod';
import { parseIban } from '../rules/iban.ts';
import { MAX_NOTE_LENGTH, MAX_RATING_COMMENT_LENGTH } from '../rules/limits.ts';
import { parsePrice } from '../rules/money.ts';
import {
  BANK_TRANSFER_STATUSES,
  CANCEL_REASONS,
  ORDER_SOURCES,
  PAYMENT_METHODS,
} from '../rules/orders.ts';
import { ORDER_STATUSES } from '../rules/transitions.ts';
import {
  bankReferenceInput,
  defineNumericString,
  defineOptionalText,
  definePage,
  defineParsedString,
  defineRequiredText,
  emptyReply,
  moneySchema,
  numberSchema,
  pageQuery,
  timestampSchema,
  type EndpointTable,
} from './definition.ts';

const bankInstructionsSchema = z.object({
  bankName: z.string(),
  accountName: z.string(),
  iban: z.string(),
  reference: z.string(),
  amountDue: moneySchema,
});

export const orderSchema = z.object({
  id: z.string(),
  reference: z.string(),
  listingId: z.string(),
  number: numberSchema,
  buyerId: z.string().nullable().describe('Withheld from the seller until a runner-up pays'),
  buyerName: z.string().nullable(),
  sellerId: z.string(),
  sellerName: z.string().nullable(),
  source: z.enum(ORDER_SOURCES),
  status: z.enum(ORDER_STATUSES),
  amount: moneySchema,
  fee: moneySchema,
  total: moneySchema,
  paymentRef: z.string().nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  paymentDueAt: timestampSchema,
  holdExpiresAt: timestampSchema.nullable().describe('The end of the order’s checkout hold'),
  isCardDeclined: z.boolean().describe('The latest card attempt was declined'),
  bankTransferStatus: z.enum(BANK_TRANSFER_STATUSES).nullable(),
  bankInstructions: bankInstructionsSchema.nullable(),
  buyerConfirmed: z.boolean(),
  sellerConfirmed: z.boolean(),
  isDisputed: z.boolean(),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  ratingStars: z.number().nullable(),
  refunds: z.array(z.object({ id: z.string(), amount: moneySchema, isConfirmed: z.boolean() })),
  paidAt: timestampSchema.nullable(),
  transferDueAt: timestampSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  payoutDueAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Order = z.output<typeof orderSchema>;

const balanceSchema = z.object({
  held: moneySchema.describe('Paid by buyers and waiting for transfer'),
  payable: moneySchema.describe('Owed to this seller and not yet paid out'),
  paid: moneySchema,
  iban: z.string().nullable(),
  accountName: z.string().nullable(),
  payoutsPausedUntil: timestampSchema.nullable(),
});
export type Balance = z.output<typeof balanceSchema>;

const orderAction = { access: 'signed_in', isOwnerOnly: true, reply: orderSchema } as const;

export const orderEndpoints = {
  'POST /v1/listings/:id/buy': {
    summary: 'Open an order and a checkout hold',
    access: 'active',
    body: z.object({ price: defineNumericString<string>(parsePrice) }),
    reply: orderSchema,
  },
  'GET /v1/orders': {
    summary: 'List your orders',
    access: 'signed_in',
    query: pageQuery.extend({ role: z.enum(['buyer', 'seller']).optional() }),
    reply: definePage(orderSchema),
  },
  'GET /v1/orders/:id': { ...orderAction, summary: 'Get an order' },
  'POST /v1/orders/:id/payments': {
    summary: 'Start a card payment or a bank transfer',
    access: 'active',
    isOwnerOnly: true,
    body: z.object({ method: z.enum(PAYMENT_METHODS).default('card') }),
    reply: z.object({
      url: z.string().optional(),
      returnUrl: z.string().optional(),
      order: orderSchema,
    }),
  },
  'POST /v1/orders/:id/payments/close': {
    ...orderAction,
    summary: 'Close the card page’s session and settle it if it was paid',
  },
  'POST /v1/orders/:id/reservation': {
    ...orderAction,
    access: 'active',
    summary: 'Accept or decline a reservation request',
    body: z.object({ accept: z.boolean() }),
  },
  'POST /v1/orders/:id/bank-transfer': {
    ...orderAction,
    summary: 'Report a bank transfer as sent',
    body: z.object({ reference: bankReferenceInput }),
  },
  'POST /v1/orders/:id/cancel': { ...orderAction, summary: 'Cancel an unpaid order as its buyer' },
  'POST /v1/orders/:id/refund': {
    ...orderAction,
    summary: 'Cancel and refund a paid order as its seller',
  },
  'POST /v1/orders/:id/confirm': { ...orderAction, summary: 'Confirm the ownership transfer' },
  'POST /v1/orders/:id/dispute': {
    ...orderAction,
    summary: 'Ask a moderator to decide the order',
    body: z.object({ note: defineRequiredText(MAX_NOTE_LENGTH) }),
  },
  'POST /v1/orders/:id/rating': {
    ...orderAction,
    summary: 'Rate the seller',
    body: z.object({
      stars: z.int().min(1).max(5),
      comment: defineOptionalText(MAX_RATING_COMMENT_LENGTH).default(''),
    }),
    reply: z.object({
      id: z.string(),
      orderId: z.string(),
      raterId: z.string(),
      sellerId: z.string(),
      stars: z.number(),
      comment: z.string(),
    }),
  },
  'POST /v1/payments/webhook': {
    summary: 'Receive a signed event from the payment gateway',
    access: 'public',
    hasRawBody: true,
    reply: emptyReply,
  },
  'GET /v1/me/balance': {
    summary: 'Get what is held, payable and paid',
    access: 'signed_in',
    reply: balanceSchema,
  },
  'PUT /v1/me/iban': {
    summary: 'Set the bank account for payouts',
    access: 'signed_in',
    body: z.object({
      iban: defineParsedString<string>(parseIban),
      accountName: defineRequiredText(140),
    }),
    reply: balanceSchema,
  },
  'GET /v1/me/payouts': {
    summary: 'List your payouts',
    access: 'signed_in',
    query: pageQuery,
    reply: definePage(
      z.object({
        id: z.string(),
        amount: moneySchema,
        reference: z.string(),
        createdAt: timestampSchema,
      }),
    ),
  },
} satisfies EndpointTable;
