import { sql } from 'kysely';
import { getIds, isAnyOf, toRecordSet } from '../db/expressions.ts';
import { LISTING_COLUMNS, type ListingColumns, type ListingRow } from '../db/listing-rows.ts';
import type { Transaction } from '../db/transaction.ts';

export type ListingChanges = Partial<
  Omit<ListingColumns, 'id' | 'sellerId' | 'version' | 'createdAt' | 'updatedAt'>
>;

export interface ListingUpdate {
  listing: ListingRow;
  changes: ListingChanges;
}

export const NO_HOLD = {
  holdOrderId: null,
  holdKind: null,
  holdExpiresAt: null,
} satisfies ListingChanges;
export const NO_BIDS = {
  bidCount: 0,
  highBid: null,
  highMaximum: null,
  highBidderId: null,
  highBidderNumber: null,
} satisfies ListingChanges;

/** Returns the ids that were inserted. A row whose number is already listed is skipped. */
export async function insertListings(
  tx: Transaction,
  listings: ListingColumns[],
): Promise<Set<string>> {
  if (listings.length === 0) return new Set();
  const columns = sql.join(LISTING_COLUMNS.map((column) => sql.ref(column)));
  const { rows } = await sql<{ id: string }>`
    INSERT INTO listings (${columns})
    SELECT ${columns} FROM ${toRecordSet('listings', [...LISTING_COLUMNS], listings)}
    ON CONFLICT DO NOTHING RETURNING id`.execute(tx.db);
  return new Set(getIds(rows));
}

/**
 * Writes changes to locked listings in one statement and notifies their watchers.
 * It also updates each `listing` object, so later steps of the transaction see the new state.
 */
export async function updateListings(tx: Transaction, updates: ListingUpdate[]): Promise<void> {
  if (updates.length === 0) return;
  const updatedAt = tx.getNow();
  const listings = updates.map(({ listing, changes }) =>
    Object.assign(listing, changes, { version: listing.version + 1, updatedAt }),
  );
  const columns = [
    ...new Set(updates.flatMap(({ changes }) => Object.keys(changes))),
    'version',
    'updatedAt',
  ];
  const assignments = columns.map(
    (column) => sql`${sql.ref(column)} = ${sql.ref(`changed.${column}`)}`,
  );
  await sql`
    UPDATE listings SET ${sql.join(assignments)}
    FROM ${toRecordSet('listings', ['id', ...columns], listings)} AS changed
    WHERE listings.id = changed.id AND ${isAnyOf('listings.id', getIds(listings))}`.execute(tx.db);
  for (const { id } of listings) tx.liveEvents.push({ type: 'listing', id });
}

export function updateListing(
  tx: Transaction,
  listing: ListingRow,
  changes: ListingChanges,
): Promise<void> {
  return updateListings(tx, [{ listing, changes }]);
}
