import { defineTransactionRoute } from '../../define.ts';
import { completeOrder } from '../../steps/finish-order.ts';
import { lockOrderForAction } from '../../steps/locks.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { updateOrder } from '../../steps/order-writes.ts';
import { loadOwnOrder } from '../../views/orders.ts';

export default defineTransactionRoute('POST /v1/orders/:id/confirm', async (tx, { id, user }) => {
  const locked = await lockOrderForAction(tx, id, user.id, 'confirm');
  const { order, listing, role } = locked;
  if (!order[`${role}Confirmed`]) {
    await updateOrder(tx, order, { [`${role}Confirmed`]: true });
    const counterpartId = role === 'buyer' ? order.sellerId : order.buyerId;
    if (order.buyerConfirmed && order.sellerConfirmed) await completeOrder(tx, locked);
    else
      await notifyUsers(tx, [
        { userId: counterpartId, kind: 'transfer_confirmed', refId: id, number: listing },
      ]);
  }
  return loadOwnOrder(tx, id, user.id);
});
