import type { Money } from '@vanity/core/rules/money';
import type { VanityNumber } from '@vanity/core/rules/numbers';
import { sql, type Kysely } from 'kysely';
import type { DB } from '../../db/row-types.ts';

export interface Sale extends VanityNumber {
  price: Money;
  /** YYYY-MM-DD, in the UAE. */
  soldOn: string;
  isMadeUp: boolean;
  /** Identifies an order's two accounts, whichever of them sold. Null for a reference sale. */
  accountPair: string | null;
}

/** Bounds the memory of a fit. It applies to each of the two sources. */
const MAX_LOADED_SALE_COUNT = 200_000;

function selectCompletedOrders(db: Kysely<DB>) {
  return db
    .selectFrom('orders')
    .innerJoin('listings', 'listings.id', 'orders.listingId')
    .where('orders.status', '=', 'completed')
    .where('isDisputed', '=', false)
    .where('listings.status', '<>', 'hidden');
}

export async function loadSales(db: Kysely<DB>): Promise<Sale[]> {
  const orders = await selectCompletedOrders(db)
    .select(['type', 'value', 'plateCode', 'region', 'amount as price'])
    .select([
      sql<string>`(paid_at AT TIME ZONE 'Asia/Dubai')::date`.as('soldOn'),
      sql<boolean>`false`.as('isMadeUp'),
      sql<string>`concat(least(buyer_id, orders.seller_id), greatest(buyer_id, orders.seller_id))`.as(
        'accountPair',
      ),
    ])
    .orderBy('paidAt', 'desc')
    .limit(MAX_LOADED_SALE_COUNT)
    .execute();
  const referenceSales = await db
    .selectFrom('referenceSales')
    .select(['type', 'value', 'plateCode', 'region', 'price', 'soldOn', 'isMadeUp'])
    .select(sql<null>`NULL`.as('accountPair'))
    .orderBy('soldOn', 'desc')
    .orderBy('id')
    .limit(MAX_LOADED_SALE_COUNT)
    .execute();
  return [...orders, ...referenceSales];
}

/** `checksum` changes whenever a sale is added, corrected or removed. */
export async function summarizeSales(
  db: Kysely<DB>,
): Promise<{ saleCount: number; checksum: number }> {
  const rowHashes = selectCompletedOrders(db)
    .select(sql<number>`hashtext(orders.id::text)`.as('hash'))
    .unionAll(
      db.selectFrom('referenceSales').select(sql<number>`hash_record(reference_sales)`.as('hash')),
    );
  return db
    .selectFrom(rowHashes.as('rowHashes'))
    .select([
      sql<number>`count(*)`.as('saleCount'),
      sql<number>`coalesce(sum(hash), 0)`.as('checksum'),
    ])
    .executeTakeFirstOrThrow();
}
