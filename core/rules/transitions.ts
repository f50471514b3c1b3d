import type { Refusal, RefusalCode } from './refusal.ts';

export const LISTING_STATUSES = ['draft', 'active', 'sold', 'expired', 'hidden'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const ORDER_STATUSES = [
  'pending_payment',
  'awaiting_transfer',
  'completed',
  'cancelled',
  'refunded',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const OFFER_STATUSES = ['open', 'accepted', 'declined', 'expired'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export interface Transition<Status> {
  from: readonly Status[];
  to: Status;
  /** The refusal for a status that is not in `from`. */
  refusalCode: RefusalCode;
}

export const LISTING_TRANSITIONS = {
  publish: { from: ['draft'], to: 'active', refusalCode: 'listing_not_draft' },
  relist: { from: ['expired'], to: 'active', refusalCode: 'listing_not_expired' },
  sell: { from: ['active'], to: 'sold', refusalCode: 'listing_not_active' },
  expire: { from: ['active'], to: 'expired', refusalCode: 'listing_not_active' },
  refund: { from: ['sold'], to: 'expired', refusalCode: 'order_not_paid' },
  hide: { from: ['draft', 'active', 'sold', 'expired'], to: 'hidden', refusalCode: 'already_done' },
} as const satisfies Record<string, Transition<ListingStatus>>;

export const ORDER_TRANSITIONS = {
  pay: { from: ['pending_payment'], to: 'awaiting_transfer', refusalCode: 'order_not_pending' },
  cancel: { from: ['pending_payment'], to: 'cancelled', refusalCode: 'order_not_pending' },
  complete: { from: ['awaiting_transfer'], to: 'completed', refusalCode: 'order_not_in_transfer' },
  refund: { from: ['awaiting_transfer'], to: 'refunded', refusalCode: 'order_not_in_transfer' },
  refundDisputed: {
    from: ['awaiting_transfer', 'completed'],
    to: 'refunded',
    refusalCode: 'order_not_paid',
  },
} as const satisfies Record<string, Transition<OrderStatus>>;

export const OFFER_TRANSITIONS = {
  accept: { from: ['open'], to: 'accepted', refusalCode: 'offer_not_open' },
  decline: { from: ['open'], to: 'declined', refusalCode: 'offer_not_open' },
  expire: { from: ['open'], to: 'expired', refusalCode: 'offer_not_open' },
} as const satisfies Record<string, Transition<OfferStatus>>;

export function checkTransition<Status>(
  transition: Transition<NoInfer<Status>>,
  status: Status,
): Refusal | null {
  return transition.from.includes(status) ? null : { code: transition.refusalCode };
}
