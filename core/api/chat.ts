import { z } from 'zod';
import { READ_ONLY_REASONS } from '../rules/chat.ts';
import { MAX_MESSAGE_LENGTH } from '../rules/limits.ts';
import { parsePrice } from '../rules/money.ts';
import { OFFER_STATUSES } from '../rules/transitions.ts';
import { profileSchema } from './accounts.ts';
import {
  defineNumericString,
  definePage,
  defineRequiredText,
  emptyReply,
  moneySchema,
  numberSchema,
  pageQuery,
  timestampSchema,
  type EndpointTable,
} from './definition.ts';

const offerSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  amount: moneySchema,
  status: z.enum(OFFER_STATUSES),
  expiresAt: timestampSchema,
  orderId: z.string().nullable(),
});
export type Offer = z.output<typeof offerSchema>;

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  sequence: z.number().describe('The message’s position in its conversation, from 1'),
  senderId: z.string(),
  text: z.string().nullable().describe('Null for an offer and for a deleted account’s message'),
  offer: offerSchema.nullable(),
  createdAt: timestampSchema,
});
export type Message = z.output<typeof messageSchema>;

const conversationSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  buyerId: z.string(),
  sellerId: z.string(),
  number: numberSchema,
  price: moneySchema.nullable().describe('Null unless the listing is active'),
  counterpart: profileSchema.pick({ id: true, displayName: true, lastSeenAt: true }),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: timestampSchema.nullable(),
  unreadCount: z.number(),
  readOnlyReason: z.enum(READ_ONLY_REASONS).nullable(),
  acceptsOffers: z.boolean(),
});
export type Conversation = z.output<typeof conversationSchema>;

const conversationIdInput = z.string().regex(/^listing_[\da-f-]{36}_[\da-f-]{36}$/);
const participantOnly = {
  access: 'signed_in',
  isOwnerOnly: true,
  id: conversationIdInput,
} as const;

export const chatEndpoints = {
  'POST /v1/listings/:id/conversation': {
    summary: 'Open your conversation with a listing’s seller',
    access: 'signed_in',
    reply: conversationSchema,
  },
  'POST /v1/orders/:id/conversation': {
    summary: 'Open a paid order’s conversation',
    access: 'signed_in',
    isOwnerOnly: true,
    reply: conversationSchema,
  },
  'GET /v1/conversations': {
    summary: 'List your conversations',
    access: 'signed_in',
    query: pageQuery,
    reply: definePage(conversationSchema),
  },
  'GET /v1/conversations/:id': {
    ...participantOnly,
    summary: 'Get a conversation',
    reply: conversationSchema,
  },
  'GET /v1/conversations/:id/messages': {
    ...participantOnly,
    summary: 'List messages, newest first',
    query: pageQuery,
    reply: definePage(messageSchema),
  },
  'POST /v1/conversations/:id/messages': {
    ...participantOnly,
    summary: 'Send a text or an offer',
    rateLimit: 'message',
    body: z.object({
      text: defineRequiredText(MAX_MESSAGE_LENGTH).optional(),
      offerAmount: defineNumericString<string>(parsePrice).optional(),
    }),
    reply: messageSchema,
  },
  'POST /v1/conversations/:id/read': {
    ...participantOnly,
    summary: 'Mark a conversation as read',
    reply: emptyReply,
  },
  'POST /v1/offers/:id/accept': {
    summary: 'Accept an offer and open its order',
    access: 'active',
    isOwnerOnly: true,
    reply: offerSchema,
  },
  'POST /v1/offers/:id/decline': {
    summary: 'Decline an offer',
    access: 'active',
    isOwnerOnly: true,
    reply: offerSchema,
  },
} satisfies EndpointTable;
