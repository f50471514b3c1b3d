import type { Transaction } from '../../db/transaction.ts';

const TABLES_OF_USER_ROWS = [
  'sessions',
  'userActivity',
  'notifications',
  'wishlistItems',
  'idempotencyKeys',
  'ownershipProofs',
  'verifiedOwners',
] as const;

/** Keeps the user's id, so that orders, bids, ratings and the ledger remain without a name. */
export async function erasePersonalData(
  { db, getNow }: Transaction,
  userId: string,
): Promise<void> {
  const now = getNow();
  await db
    .updateTable('users')
    .set({
      displayName: null,
      email: null,
      emailVerified: false,
      phone: null,
      passwordHash: null,
      iban: null,
      accountName: null,
      role: 'user',
      contactMode: 'none',
      hideLastSeen: true,
      isBuyingRestricted: false,
      lastListedAt: null,
      deletedAt: now,
    })
    .where('id', '=', userId)
    .execute();
  for (const table of TABLES_OF_USER_ROWS)
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  await db.deleteFrom('blocks').where('blockerId', '=', userId).execute();
  await db.updateTable('payouts').set({ iban: null }).where('sellerId', '=', userId).execute();
  await db.updateTable('messages').set({ text: null }).where('senderId', '=', userId).execute();
  await db
    .updateTable('photos')
    .set({ listingId: null, deleteDueAt: now })
    .where('ownerId', '=', userId)
    .execute();
  await db
    .deleteFrom('listings')
    .where('sellerId', '=', userId)
    .where('status', '=', 'draft')
    .execute();
}
