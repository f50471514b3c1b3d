import { checkOrderAction, type OrderAction, type OrderRole } from '@vanity/core/rules/orders';
import { assertAllowed, RefusalError, requireFound } from '@vanity/core/rules/refusal';
import { sql, type Selectable } from 'kysely';
import { getEntry, indexById, isAnyOf } from '../db/expressions.ts';
import { selectListings, type ListingRow } from '../db/listing-rows.ts';
import { definePreparedQuery } from '../db/prepared-query.ts';
import type { Orders } from '../db/row-types.ts';
import type { SessionUser } from '../db/sessions.ts';
import type { Transaction } from '../db/transaction.ts';
import { requireVisible, type Viewer } from '../views/listings.ts';
import type { UserRow } from '../views/users.ts';

// To avoid deadlocks, lock users, then listings, then orders, each in id order.
// FOR NO KEY UPDATE lets other transactions insert rows that reference the locked row.

export type OrderRow = Selectable<Orders>;

export interface LockedOrder {
  order: OrderRow;
  listing: ListingRow;
  buyer: UserRow;
}

export async function lockUsers(
  { db }: Transaction,
  userIds: string[],
): Promise<Map<string, UserRow>> {
  return indexById(
    await db
      .selectFrom('users')
      .selectAll()
      .where(isAnyOf('id', userIds))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute(),
  );
}

/** Locks an account that has not been deleted. */
export async function lockUser(tx: Transaction, userId: string): Promise<UserRow> {
  const user = requireFound((await lockUsers(tx, [userId])).get(userId));
  if (user.deletedAt) throw new RefusalError('not_found');
  return user;
}

/** Repeats the session check under the lock, since a password reset may have committed in between. */
export async function lockSessionUser(
  tx: Transaction,
  { id, sessionId }: SessionUser,
): Promise<UserRow> {
  const user = await lockUser(tx, id);
  const session = await tx.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw new RefusalError('unauthenticated');
  return user;
}

/** Repeats the access check under the lock, since a suspension may have committed in between. */
export async function lockActiveUser(tx: Transaction, userId: string): Promise<UserRow> {
  const user = await lockUser(tx, userId);
  if (user.status === 'suspended') throw new RefusalError('account_suspended');
  return user;
}

const selectListingsForUpdate = definePreparedQuery((context) =>
  selectListings(context)
    .where(sql<boolean>`id = ANY($1)`)
    .orderBy('id')
    .forNoKeyUpdate()
    .compile(),
);

export async function lockListings(tx: Transaction, listingIds: string[]): Promise<ListingRow[]> {
  return listingIds.length === 0 ? [] : selectListingsForUpdate(tx, listingIds);
}

export async function lockListing(tx: Transaction, listingId: string): Promise<ListingRow> {
  const [listing] = await lockListings(tx, [listingId]);
  return requireFound(listing);
}

export async function lockOwnListing(
  tx: Transaction,
  listingId: string,
  seller: NonNullable<Viewer>,
): Promise<ListingRow> {
  const listing = requireVisible(await lockListing(tx, listingId), seller);
  if (listing.sellerId !== seller.id) throw new RefusalError('forbidden');
  return listing;
}

/** Locks an order together with its buyer, its seller and its listing. */
export async function lockOrder(tx: Transaction, orderId: string): Promise<LockedOrder> {
  const query = tx.db.selectFrom('orders').selectAll().where('id', '=', orderId);
  const { buyerId, sellerId, listingId } = requireFound(await query.executeTakeFirst());
  const users = await lockUsers(tx, [buyerId, sellerId]);
  const listing = await lockListing(tx, listingId);
  const order = await query.forNoKeyUpdate().executeTakeFirstOrThrow();
  return { order, listing, buyer: getEntry(users, buyerId) };
}

/** Locks an order and checks that `userId` is a party who may perform `action` now. */
export async function lockOrderForAction(
  tx: Transaction,
  orderId: string,
  userId: string,
  action: OrderAction,
): Promise<LockedOrder & { role: OrderRole }> {
  const locked = await lockOrder(tx, orderId);
  const { order } = locked;
  if (userId !== order.buyerId && userId !== order.sellerId) throw new RefusalError('not_found');
  const role = userId === order.buyerId ? 'buyer' : 'seller';
  assertAllowed(checkOrderAction(action, order, role, tx.getNow()));
  return { ...locked, role };
}
