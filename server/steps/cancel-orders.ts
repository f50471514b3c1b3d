import type { CancelReason } from '@vanity/core/rules/orders';
import { LISTING_TRANSITIONS, ORDER_TRANSITIONS } from '@vanity/core/rules/transitions';
import { getEntry, getIds, indexById, isAnyOf } from '../db/expressions.ts';
import type { ListingRow } from '../db/listing-rows.ts';
import type { Transaction } from '../db/transaction.ts';
import { NO_HOLD, updateListing } from './listing-writes.ts';
import type { OrderRow } from './locks.ts';
import { notifyUsers } from './notify.ts';
import { expireListingOffers } from './offers.ts';
import { scheduleCardSessionClose, updateOrder } from './order-writes.ts';
import { refundUnusedBankFunds } from './refunds.ts';

/** Cancels an unpaid order. If its card session turns out to be paid, that payment is refunded. */
export async function cancelOrder(
  tx: Transaction,
  order: OrderRow,
  listing: ListingRow,
  cancelReason: CancelReason,
): Promise<void> {
  await updateOrder(tx, order, { status: ORDER_TRANSITIONS.cancel.to, cancelReason });
  await scheduleCardSessionClose(tx, order.id);
  await refundUnusedBankFunds(tx, order);

  const recipientIds = cancelReason === 'buyer_cancelled' ? [] : [order.buyerId];
  if (listing.holdOrderId === order.id) {
    if (listing.holdKind !== 'checkout') recipientIds.push(order.sellerId);
    const status = listing.holdKind === 'auction' ? LISTING_TRANSITIONS.expire.to : listing.status;
    await updateListing(tx, listing, { ...NO_HOLD, status });
  }
  await notifyUsers(
    tx,
    recipientIds.map((userId) => ({
      userId,
      kind: 'order_cancelled',
      refId: order.id,
      number: listing,
    })),
  );
}

/** Cancels the unpaid orders of locked listings, optionally only those of one buyer. */
export async function cancelPendingOrders(
  tx: Transaction,
  listings: ListingRow[],
  reason: CancelReason,
  buyerId?: string,
): Promise<void> {
  if (listings.length === 0) return;
  let query = tx.db
    .selectFrom('orders')
    .selectAll()
    .where(isAnyOf('listingId', getIds(listings)))
    .where('status', '=', 'pending_payment');
  if (buyerId) query = query.where('buyerId', '=', buyerId);
  const listingsById = indexById(listings);
  for (const order of await query.orderBy('id').forNoKeyUpdate().execute()) {
    await cancelOrder(tx, order, getEntry(listingsById, order.listingId), reason);
  }
}

/** Cancels the unpaid orders and expires the open offers of listings that are leaving the market. */
export async function cancelOrdersAndOffers(
  tx: Transaction,
  listings: ListingRow[],
  reason: CancelReason,
): Promise<void> {
  await cancelPendingOrders(tx, listings, reason);
  await expireListingOffers(tx, getIds(listings));
}
