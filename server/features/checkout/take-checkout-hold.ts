import { checkCanBuy, isHeld } from '@vanity/core/rules/listings';
import { decideCheckoutHold } from '@vanity/core/rules/orders';
import { assertAllowed, unwrapResult } from '@vanity/core/rules/refusal';
import type { Transaction } from '../../db/transaction.ts';
import { updateListing } from '../../steps/listing-writes.ts';
import type { LockedOrder } from '../../steps/locks.ts';
import { updateOrder } from '../../steps/order-writes.ts';

/** Gives a pending order the listing's hold, unless it already has it. */
export async function takeCheckoutHold(
  tx: Transaction,
  { order, listing, buyer }: LockedOrder,
): Promise<void> {
  const now = tx.getNow();
  if (listing.holdOrderId === order.id && isHeld(listing, now)) return;
  assertAllowed(checkCanBuy(listing, buyer, now));

  const buyerOrders = tx.db.selectFrom('orders').where('buyerId', '=', buyer.id);
  const history = await tx.db
    .selectNoFrom([
      buyerOrders
        .select((eb) => eb.fn.countAll<number>().as('count'))
        .where('status', '=', 'pending_payment')
        .where('listingId', '<>', listing.id)
        .where('checkoutHoldEndsAt', '>', now)
        .$asScalar()
        .as('activeHoldCount'),
      buyerOrders
        .select((eb) => eb.fn.max('checkoutHoldEndsAt').as('endsAt'))
        .where('listingId', '=', listing.id)
        .as('previousEndsAt'),
    ])
    .executeTakeFirstOrThrow();
  const holdExpiresAt = unwrapResult(decideCheckoutHold(history, now));
  await updateOrder(tx, order, { checkoutHoldEndsAt: holdExpiresAt });
  await updateListing(tx, listing, { holdOrderId: order.id, holdKind: 'checkout', holdExpiresAt });
}
