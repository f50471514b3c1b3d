import type { Order } from '@vanity/core/api/orders';
import { addMoney, subtractMoney, type Money } from '@vanity/core/rules/money';
import { pickNumber } from '@vanity/core/rules/numbers';
import { hasBankInstructions } from '@vanity/core/rules/orders';
import { requireFound } from '@vanity/core/rules/refusal';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../context.ts';

export function selectOrders({ db }: Context) {
  return db
    .selectFrom('orders')
    .innerJoin('listings', 'listings.id', 'orders.listingId')
    .selectAll('orders')
    .select(['type', 'value', 'plateCode', 'region', 'holdOrderId', 'holdExpiresAt'])
    .select((eb) => [
      eb
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'orders.buyerId')
        .as('buyerName'),
      eb
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'orders.sellerId')
        .as('sellerName'),
      eb
        .selectFrom('ratings')
        .select('stars')
        .whereRef('orderId', '=', 'orders.id')
        .as('ratingStars'),
      // Receipts that were refunded no longer count towards the total.
      sql<Money>`(SELECT coalesce(sum(amount), 0.00) FROM payments
          WHERE order_id = orders.id AND method = 'bank_transfer')
        - (SELECT coalesce(sum(amount), 0.00) FROM refunds
          WHERE order_id = orders.id AND card_payment_id IS NULL)`.as('receivedAmount'),
      sql<Order['refunds']>`(SELECT coalesce(json_agg(json_build_object(
          'id', id, 'amount', amount::text, 'isConfirmed', confirmed_at IS NOT NULL
        ) ORDER BY sequence), '[]') FROM refunds WHERE order_id = orders.id)`.as('refunds'),
    ]);
}

export type OrderViewRow = InferResult<ReturnType<typeof selectOrders>>[number];

export function toOrder({ settings }: Context, row: OrderViewRow, viewerId: string): Order {
  const total = addMoney(row.amount, row.fee);
  // Until they pay, a runner-up is only a bidder, whose identity is secret.
  const isBuyerSecret =
    viewerId === row.sellerId && row.source === 'runner_up' && row.paidAt === null;
  const showsBankInstructions =
    viewerId === row.buyerId && row.status === 'pending_payment' && hasBankInstructions(row);
  return {
    ...row,
    ...(isBuyerSecret && { buyerId: null, buyerName: null }),
    number: pickNumber(row),
    total,
    holdExpiresAt: row.holdOrderId === row.id ? row.holdExpiresAt : null,
    bankInstructions: showsBankInstructions
      ? {
          ...settings.bankAccount,
          reference: row.reference,
          amountDue: subtractMoney(total, row.receivedAmount),
        }
      : null,
  };
}

export async function loadOwnOrder(
  context: Context,
  orderId: string,
  userId: string,
): Promise<Order> {
  const row = await selectOrders(context)
    .where('orders.id', '=', orderId)
    .where((eb) => eb.or([eb('orders.buyerId', '=', userId), eb('orders.sellerId', '=', userId)]))
    .executeTakeFirst();
  return toOrder(context, requireFound(row), userId);
}
