import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../rules/limits.ts';
import { MODERATION_ACTIONS, REPORT_REASONS } from '../rules/moderation.ts';
import { parsePositiveAmount } from '../rules/money.ts';
import { DISPUTE_REASONS } from '../rules/orders.ts';
import { messageSchema } from './chat.ts';
import {
  bankReferenceInput,
  defineNumericString,
  defineOptionalText,
  definePage,
  defineRequiredText,
  emptyReply,
  moneySchema,
  numberSchema,
  pageQuery,
  timestampSchema,
  uuidInput,
  type EndpointTable,
} from './definition.ts';
import { orderSchema } from './orders.ts';

const targetType = z.enum(['listing', 'user']);
const name = z.string().nullable();

const reportSchema = z.object({
  id: z.string(),
  reporterName: name,
  targetType,
  targetId: z.string(),
  number: numberSchema.nullable(),
  reportedUserId: z.string(),
  reportedUserName: name,
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullable(),
  status: z.enum(['open', 'resolved']),
  createdAt: timestampSchema,
});

const moderatedOrderSchema = orderSchema.extend({
  reportedReference: z.string().nullable(),
  receivedAmount: moneySchema,
  /** The chargebacks of the order's card payment, less their reversals. */
  chargedBackAmount: moneySchema,
  disputes: z.array(z.object({ reason: z.enum(DISPUTE_REASONS), note: z.string() })),
});
export type ModeratedOrder = z.output<typeof moderatedOrderSchema>;

const bankRefundSchema = z.object({
  id: z.string(),
  amount: moneySchema,
  orderReference: z.string(),
  buyerName: name,
  paymentReferences: z.array(z.string()),
  createdAt: timestampSchema,
});
const duePayoutSchema = z.object({
  id: z.string().describe('The seller’s id'),
  sellerName: name,
  amount: moneySchema,
  iban: z.string().nullable(),
  accountName: name,
  isStarted: z.boolean(),
});
const startedPayoutSchema = z.object({
  amount: moneySchema,
  iban: z.string(),
  accountName: z.string(),
  status: z
    .enum(['new', 'resumed', 'not_due'])
    .describe('A `resumed` payout may have been sent. A `not_due` one must no longer be sent.'),
});
export type StartedPayout = z.output<typeof startedPayoutSchema>;
const proofSchema = z.object({
  id: z.string(),
  userName: name,
  number: numberSchema,
  certificateUrl: z.string(),
  contestedListingId: z.string().nullable().describe('Another seller’s listing of this number'),
  createdAt: timestampSchema,
});
const logEntrySchema = z.object({
  id: z.string(),
  moderatorName: name,
  action: z.enum(MODERATION_ACTIONS),
  targetId: z.string(),
  number: numberSchema.nullable(),
  userName: name,
  reason: z.string(),
  canUndo: z.boolean(),
  createdAt: timestampSchema,
});

function defineQueue<Item extends z.ZodType>(summary: string, item: Item) {
  return { summary, access: 'moderator', query: pageQuery, reply: definePage(item) } as const;
}

function defineDecision(summary: string) {
  return {
    summary,
    access: 'moderator',
    body: z.object({ reason: defineRequiredText(MAX_NOTE_LENGTH) }),
    reply: emptyReply,
  } as const;
}

const bankMovementInput = z.object({
  amount: defineNumericString<string>(parsePositiveAmount),
  reference: bankReferenceInput,
});

export const moderationEndpoints = {
  'POST /v1/reports': {
    summary: 'Report a listing or a person',
    access: 'signed_in',
    rateLimit: 'report',
    body: z.object({
      targetType,
      targetId: uuidInput,
      reason: z.enum(REPORT_REASONS),
      note: defineOptionalText(MAX_NOTE_LENGTH).optional(),
    }),
    reply: reportSchema.pick({ id: true, status: true }),
  },
  'GET /v1/moderation/reports': defineQueue('List open reports', reportSchema),
  'POST /v1/moderation/reports/:id/dismiss': defineDecision('Dismiss a report'),
  'POST /v1/moderation/listings/:id/hide': defineDecision('Hide a listing'),
  'POST /v1/moderation/listings/:id/restore': defineDecision('Undo hiding a listing'),
  'POST /v1/moderation/users/:id/suspend': defineDecision('Suspend a person'),
  'POST /v1/moderation/users/:id/restore': defineDecision('Undo a suspension'),
  'GET /v1/moderation/restricted-users': defineQueue(
    'List people restricted for unpaid commitments',
    z.object({ id: z.string(), displayName: name }),
  ),
  'POST /v1/moderation/users/:id/clear-restriction': defineDecision(
    'Let a person bid and buy again',
  ),
  'POST /v1/moderation/bids/:id/void': defineDecision('Void a bid and recalculate the price'),
  'GET /v1/moderation/bank-transfers': {
    ...defineQueue(
      'List expected bank transfers, or find any order by its reference',
      moderatedOrderSchema,
    ),
    query: pageQuery.extend({ reference: bankReferenceInput.optional() }),
  },
  'POST /v1/moderation/orders/:id/bank-receipts': {
    ...defineDecision('Record an amount received by bank transfer'),
    body: bankMovementInput,
  },
  'POST /v1/moderation/orders/:id/reject-bank-transfer': defineDecision(
    'Record that a reported transfer did not arrive',
  ),
  'GET /v1/moderation/disputes': defineQueue('List disputed orders', moderatedOrderSchema),
  'GET /v1/moderation/orders/:id/messages': defineQueue(
    'List a disputed order’s messages',
    messageSchema,
  ),
  'POST /v1/moderation/orders/:id/complete': defineDecision('Decide a dispute for the seller'),
  'POST /v1/moderation/orders/:id/refund': defineDecision('Refund an order, fee included'),
  'GET /v1/moderation/refunds': defineQueue(
    'List refunds to send by bank transfer',
    bankRefundSchema,
  ),
  'POST /v1/moderation/refunds/:id/record': {
    ...defineDecision('Record a bank refund as sent'),
    body: z.object({ reference: bankReferenceInput }),
  },
  'GET /v1/moderation/payouts': defineQueue('List due and started payouts', duePayoutSchema),
  'POST /v1/moderation/users/:id/start-payout': {
    summary: 'Fix the amount and IBAN of a due payout before sending it',
    access: 'moderator',
    reply: startedPayoutSchema,
  },
  'POST /v1/moderation/users/:id/cancel-payout': {
    summary: 'Cancel a started payout that was not sent',
    access: 'moderator',
    reply: emptyReply,
  },
  'POST /v1/moderation/users/:id/payouts': {
    ...defineDecision('Record a payout as sent'),
    body: bankMovementInput,
  },
  'GET /v1/moderation/proofs': defineQueue('List ownership certificates to check', proofSchema),
  'POST /v1/moderation/proofs/:id/uphold': defineDecision('Accept an ownership certificate'),
  'POST /v1/moderation/proofs/:id/reject': defineDecision('Reject an ownership certificate'),
  'GET /v1/moderation/log': defineQueue('List moderator actions, newest first', logEntrySchema),
  'GET /v1/moderation/ledger': {
    summary: 'Export the ledger as CSV',
    access: 'moderator',
    reply: 'file',
  },
} satisfies EndpointTable;
