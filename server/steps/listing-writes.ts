import { getShownPrice } from '@vanity/core/rules/listings';
import Big from 'big.js';
import { sql } from 'kysely';
import { getIds, isAnyOf, toRecordSet } from '../db/expressions.ts';
import { LISTING_COLUMNS, type ListingColumns, type ListingRow } from '../db/listing-rows.ts';
import { getSearchTokens } from '../db/search-tokens.ts';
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

const PRICE_EVENT_COLUMNS = ['listingId', 'round', 'price', 'previousPrice'];

/** Returns the ids that were inserted. A row whose number is already listed is skipped. */
export async function insertListings(
  tx: Transaction,
  listings: ListingColumns[],
): Promise<Set<string>> {
  if (listings.length === 0) return new Set();
  const records = listings.map((listing) => ({
    ...listing,
    searchTokens: getSearchTokens(listing),
  }));
  const columnNames = [...LISTING_COLUMNS, 'searchTokens'];
  const columns = sql.join(columnNames.map((column) => sql.ref(column)));
  const { rows } = await sql<{ id: string }>`
    WITH inserted AS (
      INSERT INTO listings (${columns})
      SELECT ${columns} FROM ${toRecordSet('listings', columnNames, records)}
      ON CONFLICT DO NOTHING RETURNING id, status, round, shown_price, listed_at
    ), published AS (
      INSERT INTO listing_price_events (listing_id, round, price, created_at)
      SELECT id, round, shown_price, listed_at FROM inserted WHERE status = 'active'
    )
    SELECT id FROM inserted`.execute(tx.db);
  return new Set(getIds(rows));
}

/** Returns the event for saved-search alerts, if the update is a publication or a price drop. */
function getPriceEvent({ listing, changes }: ListingUpdate) {
  const updated = { ...listing, ...changes };
  const price = getShownPrice(updated);
  if (updated.status !== 'active' || price === null) return null;
  const isPublication = listing.status === 'draft' || listing.status === 'expired';
  const previousPrice = isPublication ? null : getShownPrice(listing);
  if (previousPrice !== null && Big(price).gte(previousPrice)) return null;
  return { listingId: listing.id, round: updated.round, price, previousPrice };
}

async function writeColumns(
  tx: Transaction,
  columns: string[],
  records: { id: string }[],
): Promise<void> {
  const assignments = columns.map(
    (column) => sql`${sql.ref(column)} = ${sql.ref(`changed.${column}`)}`,
  );
  await sql`
    UPDATE listings SET ${sql.join(assignments)}
    FROM ${toRecordSet('listings', ['id', ...columns], records)} AS changed
    WHERE listings.id = changed.id AND ${isAnyOf('listings.id', getIds(records))}`.execute(tx.db);
}

/**
 * Writes changes to locked listings in one statement and notifies their watchers.
 * It also updates each `listing` object, so later steps of the transaction see the new state.
 */
export async function updateListings(tx: Transaction, updates: ListingUpdate[]): Promise<void> {
  if (updates.length === 0) return;
  const updatedAt = tx.getNow();
  const priceEvents = updates.flatMap((update) => getPriceEvent(update) ?? []);
  const records = updates.map(({ listing, changes }) => ({
    ...Object.assign(listing, changes, { version: listing.version + 1, updatedAt }),
    searchTokens: getSearchTokens(listing),
  }));
  const changedColumns = new Set(updates.flatMap(({ changes }) => Object.keys(changes)));
  await writeColumns(tx, [...changedColumns, 'version', 'updatedAt', 'searchTokens'], records);
  if (priceEvents.length > 0) {
    await sql`
      INSERT INTO listing_price_events (listing_id, round, price, previous_price, created_at)
      SELECT listing_id, round, price, previous_price, ${updatedAt}
      FROM ${toRecordSet('listingPriceEvents', PRICE_EVENT_COLUMNS, priceEvents)}`.execute(tx.db);
  }
  for (const { id } of records) tx.liveEvents.push({ type: 'listing', id });
}

/** Writes the search tokens of locked listings. Watchers see no change, so `version` stays. */
export async function tokenizeListings(tx: Transaction, listings: ListingRow[]): Promise<void> {
  if (listings.length === 0) return;
  const records = listings.map((listing) => ({
    id: listing.id,
    searchTokens: getSearchTokens(listing),
  }));
  await writeColumns(tx, ['searchTokens'], records);
}

export function updateListing(
  tx: Transaction,
  listing: ListingRow,
  changes: ListingChanges,
): Promise<void> {
  return updateListings(tx, [{ listing, changes }]);
}
