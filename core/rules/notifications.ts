export const PUSH_GROUPS = ['bids', 'messages', 'orders', 'listings', 'searches'] as const;
export type PushGroup = (typeof PUSH_GROUPS)[number];

/** What a notification opens. For the first four, `refId` is that entity's id. */
export type NotificationSubject =
  | 'listing'
  | 'order'
  | 'conversation'
  | 'saved_search'
  | 'expired_listings'
  | 'own_listings'
  | 'earnings'
  | 'account';

/** A kind with a null `pushGroup` concerns account security and cannot be muted. */
export const NOTIFICATION_KINDS = {
  bid: { subject: 'listing', pushGroup: 'bids' },
  outbid: { subject: 'listing', pushGroup: 'bids' },
  leading_again: { subject: 'listing', pushGroup: 'bids' },
  bid_voided: { subject: 'listing', pushGroup: 'bids' },
  ending_soon: { subject: 'listing', pushGroup: 'bids' },
  ended: { subject: 'listing', pushGroup: 'bids' },
  message: { subject: 'conversation', pushGroup: 'messages' },
  offer: { subject: 'conversation', pushGroup: 'messages' },
  offer_declined: { subject: 'conversation', pushGroup: 'messages' },
  offer_accepted: { subject: 'order', pushGroup: 'orders' },
  won: { subject: 'order', pushGroup: 'orders' },
  runner_up_offer: { subject: 'order', pushGroup: 'orders' },
  sold: { subject: 'order', pushGroup: 'orders' },
  paid: { subject: 'order', pushGroup: 'orders' },
  order_cancelled: { subject: 'order', pushGroup: 'orders' },
  reservation_requested: { subject: 'order', pushGroup: 'orders' },
  reservation_accepted: { subject: 'order', pushGroup: 'orders' },
  reservation_declined: { subject: 'order', pushGroup: 'orders' },
  bank_transfer_incomplete: { subject: 'order', pushGroup: 'orders' },
  transfer_confirmed: { subject: 'order', pushGroup: 'orders' },
  order_completed: { subject: 'order', pushGroup: 'orders' },
  dispute_opened: { subject: 'order', pushGroup: 'orders' },
  order_refunded: { subject: 'order', pushGroup: 'orders' },
  refund_sent: { subject: 'order', pushGroup: 'orders' },
  chargeback_reversed: { subject: 'order', pushGroup: 'orders' },
  payout_sent: { subject: 'earnings', pushGroup: 'orders' },
  expired: { subject: 'expired_listings', pushGroup: 'listings' },
  listing_hidden: { subject: 'listing', pushGroup: 'listings' },
  listing_restored: { subject: 'listing', pushGroup: 'listings' },
  ownership_upheld: { subject: 'own_listings', pushGroup: 'listings' },
  ownership_disputed: { subject: 'own_listings', pushGroup: 'listings' },
  ownership_rejected: { subject: 'own_listings', pushGroup: 'listings' },
  search_match: { subject: 'saved_search', pushGroup: 'searches' },
  iban_changed: { subject: 'earnings', pushGroup: null },
  buying_restricted: { subject: 'account', pushGroup: null },
  buying_restored: { subject: 'account', pushGroup: null },
} as const satisfies Record<string, { subject: NotificationSubject; pushGroup: PushGroup | null }>;

export type NotificationKind = keyof typeof NOTIFICATION_KINDS;

export function isNotificationKind(value: unknown): value is NotificationKind {
  return typeof value === 'string' && Object.hasOwn(NOTIFICATION_KINDS, value);
}
