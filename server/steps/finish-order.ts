import { CARD_PAYOUT_DELAY_MS } from '@vanity/core/rules/limits';
import { addMoney } from '@vanity/core/rules/money';
import { addDuration } from '@vanity/core/rules/time';
import { LISTING_TRANSITIONS, ORDER_TRANSITIONS } from '@vanity/core/rules/transitions';
import type { Transaction } from '../db/transaction.ts';
import { notifyBothParties, resolveDisputes } from './disputes.ts';
import { getOrderBalance, postToLedger } from './ledger.ts';
import { updateListing } from './listing-writes.ts';
import type { LockedOrder } from './locks.ts';
import { updateOrder } from './order-writes.ts';
import { openRefund } from './refunds.ts';

// Both steps move the order's ledger balances, which a chargeback may have reduced below its amount.

export async function completeOrder(tx: Transaction, locked: LockedOrder): Promise<void> {
  const { order, listing } = locked;
  const completedAt = tx.getNow();
  const payoutDueAt = addDuration(
    completedAt,
    order.paymentMethod === 'card' ? CARD_PAYOUT_DELAY_MS : 0,
  );
  await resolveDisputes(tx, order);
  await updateOrder(tx, order, { status: ORDER_TRANSITIONS.complete.to, completedAt, payoutDueAt });
  const amount = await getOrderBalance(tx, order.id, 'held');
  await postToLedger(tx, 'order_completed', order, [
    { debit: 'held', credit: 'seller_payable', amount },
  ]);
  await updateListing(tx, listing, { isInTransfer: false });
  await tx.db
    .deleteFrom('verifiedOwners')
    .where('numberKey', '=', listing.numberKey)
    .where('userId', '=', order.sellerId)
    .execute();
  await notifyBothParties(tx, locked, 'order_completed');
}

export async function refundOrder(tx: Transaction, locked: LockedOrder): Promise<void> {
  const { order, listing } = locked;
  await resolveDisputes(tx, order);
  await updateOrder(tx, order, { status: ORDER_TRANSITIONS.refund.to });

  const postings = [];
  for (const debit of ['held', 'seller_payable', 'fees'] as const) {
    postings.push({
      debit,
      credit: 'buyer_funds' as const,
      amount: await getOrderBalance(tx, order.id, debit),
    });
  }
  await postToLedger(tx, 'order_refunded', order, postings);
  const cardPayment = await tx.db
    .selectFrom('payments')
    .select('id')
    .where('orderId', '=', order.id)
    .where('method', '=', 'card')
    .where('reference', '=', order.paymentRef)
    .executeTakeFirst();
  await openRefund(
    tx,
    order,
    addMoney(...postings.map(({ amount }) => amount)),
    cardPayment?.id ?? null,
  );

  const status = LISTING_TRANSITIONS.refund.to;
  await updateListing(tx, listing, {
    isInTransfer: false,
    ...(listing.status === 'hidden' ? { restoreStatus: status } : { status }),
  });
  await notifyBothParties(tx, locked, 'order_refunded');
}
