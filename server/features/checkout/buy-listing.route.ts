import { checkCanBuy } from '@vanity/core/rules/listings';
import { checkOrderAction } from '@vanity/core/rules/orders';
import { assertAllowed, RefusalError } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { checkContactVerified } from '../../steps/account-checks.ts';
import { lockActiveUser, lockListing } from '../../steps/locks.ts';
import { openOrder } from '../../steps/order-writes.ts';
import { requireVisible } from '../../views/listings.ts';
import { loadOwnOrder } from '../../views/orders.ts';
import { takeCheckoutHold } from './take-checkout-hold.ts';

export default defineTransactionRoute(
  'POST /v1/listings/:id/buy',
  async (tx, { id, user, body }) => {
    const buyer = await lockActiveUser(tx, user.id);
    const listing = requireVisible(await lockListing(tx, id), user);
    const pendingOrder = await tx.db
      .selectFrom('orders')
      .selectAll()
      .where('listingId', '=', id)
      .where('buyerId', '=', user.id)
      .where('status', '=', 'pending_payment')
      .where('source', '=', 'buy_now')
      .forNoKeyUpdate()
      .executeTakeFirst();

    const now = tx.getNow();
    assertAllowed(
      pendingOrder
        ? checkOrderAction('pay', pendingOrder, 'buyer', now)
        : checkCanBuy(listing, buyer, now),
    );
    if (listing.price !== body.price)
      throw new RefusalError('price_changed', { price: listing.price });
    assertAllowed(checkContactVerified(tx, buyer));

    const order =
      pendingOrder ??
      (await openOrder(tx, { listing, buyerId: user.id, amount: body.price, source: 'buy_now' }));
    await takeCheckoutHold(tx, { order, listing, buyer });
    return loadOwnOrder(tx, order.id, user.id);
  },
);
