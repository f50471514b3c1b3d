import type { NotificationKind } from '@vanity/core/rules/notifications';
import type { DisputeReason } from '@vanity/core/rules/orders';
import type { ListingRow } from '../db/listing-rows.ts';
import type { Transaction } from '../db/transaction.ts';
import type { OrderRow } from './locks.ts';
import { notifyUsers } from './notify.ts';
import { updateOrder } from './order-writes.ts';

interface OrderWithListing {
  order: OrderRow;
  listing: ListingRow;
}

export function notifyBothParties(
  tx: Transaction,
  { order, listing }: OrderWithListing,
  kind: NotificationKind,
): Promise<void> {
  return notifyUsers(
    tx,
    [order.buyerId, order.sellerId].map((userId) => ({
      userId,
      kind,
      refId: order.id,
      number: listing,
    })),
  );
}

export async function openDispute(
  tx: Transaction,
  locked: OrderWithListing,
  reason: DisputeReason,
  note = '',
): Promise<void> {
  const { order } = locked;
  await tx.db
    .insertInto('disputes')
    .values({ orderId: order.id, reason, note, createdAt: tx.getNow() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (order.isDisputed) return;
  await updateOrder(tx, order, { isDisputed: true });
  await notifyBothParties(tx, locked, 'dispute_opened');
}

/** Disputes the order of a locked listing that is awaiting transfer. */
export async function disputeListingTransfer(
  tx: Transaction,
  listing: ListingRow,
  reason: DisputeReason,
): Promise<void> {
  const order = await tx.db
    .selectFrom('orders')
    .selectAll()
    .where('listingId', '=', listing.id)
    .where('status', '=', 'awaiting_transfer')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await openDispute(tx, { order, listing }, reason);
}

export async function resolveDisputes(tx: Transaction, order: OrderRow): Promise<void> {
  if (!order.isDisputed) return;
  await tx.db
    .updateTable('disputes')
    .set({ resolvedAt: tx.getNow() })
    .where('orderId', '=', order.id)
    .where('resolvedAt', 'is', null)
    .execute();
  await updateOrder(tx, order, { isDisputed: false });
}
