import { randomInt, randomUUID } from 'node:crypto';
import { PAYMENT_WINDOW_MS } from '@vanity/core/rules/limits';
import { calculateFee, type Money } from '@vanity/core/rules/money';
import type { OrderSource } from '@vanity/core/rules/orders';
import { addDuration } from '@vanity/core/rules/time';
import type { ListingRow } from '../db/listing-rows.ts';
import type { Transaction } from '../db/transaction.ts';
import type { OrderRow } from './locks.ts';

/** Omits the characters that are misread when a reference is copied from a bank statement. */
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const REFERENCE_LENGTH = 10;

interface NewOrder {
  listing: ListingRow;
  buyerId: string;
  amount: Money;
  source: OrderSource;
}

function generateReference(): string {
  const characters = Array.from({ length: REFERENCE_LENGTH }, () =>
    REFERENCE_ALPHABET.charAt(randomInt(REFERENCE_ALPHABET.length)),
  );
  return `VN${characters.join('')}`;
}

function buildOrder({ getNow }: Transaction, { listing, ...order }: NewOrder) {
  const createdAt = getNow();
  return {
    ...order,
    id: randomUUID(),
    reference: generateReference(),
    listingId: listing.id,
    listingRound: listing.round,
    sellerId: listing.sellerId,
    fee: calculateFee(order.amount),
    paymentDueAt: addDuration(createdAt, PAYMENT_WINDOW_MS),
    createdAt,
  };
}

export function openOrder(tx: Transaction, order: NewOrder): Promise<OrderRow> {
  return tx.db
    .insertInto('orders')
    .values(buildOrder(tx, order))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns the new orders' ids by listing id. */
export async function openOrders(
  tx: Transaction,
  orders: NewOrder[],
): Promise<Map<string, string>> {
  const rows = orders.map((order) => buildOrder(tx, order));
  if (rows.length > 0) await tx.db.insertInto('orders').values(rows).execute();
  return new Map(rows.map((row) => [row.listingId, row.id]));
}

/** Also updates the `order` object, so later steps of the transaction see the new state. */
export async function updateOrder(
  tx: Transaction,
  order: OrderRow,
  changes: Partial<OrderRow>,
): Promise<void> {
  await tx.db.updateTable('orders').set(changes).where('id', '=', order.id).execute();
  Object.assign(order, changes);
}

/** Queues an order's open card session for the job that closes it at the gateway. */
export async function scheduleCardSessionClose(tx: Transaction, orderId: string): Promise<void> {
  await tx.db
    .updateTable('cardSessions')
    .set({ status: 'closing', closeDueAt: tx.getNow() })
    .where('orderId', '=', orderId)
    .where('status', '=', 'open')
    .execute();
}
