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

const ORDER_SALE_DATE = sql<string>`(paid_at AT TIME ZONE 'Asia/Dubai')::date`;

function selectCompletedOrders(db: Kysely<DB>) {
  return db
    .selectFrom('orders')
    .innerJoin('listings', 'listings.id', 'orders.listingId')
    .where('orders.status', '=', 'completed')
    .where('isDisputed', '=', false)
    .where('listings.status', '<>', 'hidden');
}

/** An order that is also stored as a reference sale counts once, as the reference sale. */
export async function loadSales(db: Kysely<DB>): Promise<Sale[]> {
  const orders = await selectCompletedOrders(db)
    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom('referenceSales')
            .select('referenceSales.id')
            .whereRef('referenceSales.value', '=', 'listings.value')
            .whereRef('referenceSales.region', 'is not distinct from', 'listings.region')
            .whereRef('referenceSales.plateCode', 'is not distinct from', 'listings.plateCode')
            .whereRef('referenceSales.price', '=', 'orders.amount')
            .where('referenceSales.soldOn', '=', ORDER_SALE_DATE),
        ),
      ),
    )
    .select(['type', 'value', 'plateCode', 'region', 'amount as price'])
    .select([
      ORDER_SALE_DATE.as('soldOn'),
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
    // Files are often sorted by price, so file order would bias the sample that `selectSales` keeps.
    .orderBy(sql`hashint8(id)`)
    .limit(MAX_LOADED_SALE_COUNT)
    .execute();
  return [...orders, ...referenceSales];
}

/** One index lookup, whose result increases with every import that adds a sale. */
export async function getLastReferenceSaleId(db: Kysely<DB>): Promise<number> {
  const { lastId } = await db
    .selectFrom('referenceSales')
    .select(sql<number>`coalesce(max(id), 0)`.as('lastId'))
    .executeTakeFirstOrThrow();
  return lastId;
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
