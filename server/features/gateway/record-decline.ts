import { MAX_HOLD_RESTARTS } from '@vanity/core/rules/orders';
import type { Context } from '../../context.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { closeCardSession } from '../../steps/close-card-sessions.ts';
import { NO_HOLD, updateListing } from '../../steps/listing-writes.ts';
import { lockOrder, type OrderRow } from '../../steps/locks.ts';
import { updateOrder } from '../../steps/order-writes.ts';

/** Counts across the buyer's orders for the listing, since cancelling one and buying again is free. */
async function countCardSessions({ db }: Transaction, order: OrderRow): Promise<number> {
  const { sessionCount } = await db
    .selectFrom('cardSessions')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select((eb) => eb.fn.countAll<number>().as('sessionCount'))
    .where('buyerId', '=', order.buyerId)
    .where('listingId', '=', order.listingId)
    .executeTakeFirstOrThrow();
  return sessionCount;
}

/** Closes the declined session and frees a checkout hold. The order stays pending. */
export async function recordDecline(
  context: Context,
  { orderId, sessionId }: { orderId: string; sessionId: string },
): Promise<void> {
  const declinedSession = await runTransaction(context, async (tx) => {
    const { order, listing } = await lockOrder(tx, orderId);
    // A late or repeated event finds its session closed, and must not free a retry's hold.
    const session = await tx.db
      .updateTable('cardSessions')
      .set({ status: 'closing', closeDueAt: tx.getNow() })
      .where('gatewaySessionId', '=', sessionId)
      .where('status', '=', 'open')
      .returning('id')
      .executeTakeFirst();
    if (!session) return null;
    const restartsHold = (await countCardSessions(tx, order)) <= MAX_HOLD_RESTARTS;
    await updateOrder(tx, order, {
      isCardDeclined: true,
      checkoutHoldEndsAt: restartsHold ? null : order.checkoutHoldEndsAt,
    });
    if (listing.holdOrderId === order.id && listing.holdKind === 'checkout')
      await updateListing(tx, listing, NO_HOLD);
    return session;
  });
  // After a gateway failure, the closing job retries.
  if (declinedSession)
    await closeCardSession(context, declinedSession.id).catch(context.reportError);
}
