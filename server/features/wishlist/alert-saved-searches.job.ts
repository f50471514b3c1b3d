import { SECOND_MS } from '@vanity/core/rules/time';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { selectListings } from '../../db/listing-rows.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { defineJob } from '../../define.ts';
import { splitIntoChunks } from '../../steps/chunks.ts';
import { findCandidateSearches, type ListingHistory } from './find-search-matches.ts';
import { sendSearchAlerts } from './send-search-alerts.ts';

export const EVENT_BATCH_SIZE = 500;

/** Marks the listings' events as processed. The result has `isPending` as it was before. */
async function claimHistories(tx: Transaction, listingIds: string[]): Promise<ListingHistory[]> {
  const events = await tx.db
    .selectFrom('listingPriceEvents')
    .selectAll()
    .where(isAnyOf('listingId', listingIds))
    .orderBy('sequence')
    .execute();
  const sequences = events.map(({ sequence }) => sequence);
  await tx.db
    .updateTable('listingPriceEvents')
    .set({ isPending: false })
    .where('isPending', '=', true)
    .where(isAnyOf('sequence', sequences))
    .execute();
  const eventsByListingId = Map.groupBy(events, (event) => event.listingId);
  const listings = await selectListings(tx).where(isAnyOf('id', listingIds)).execute();
  return listings
    .filter(({ status, holdKind }) => status === 'active' && holdKind !== 'auction')
    .map((listing) => ({
      listing,
      events: (eventsByListingId.get(listing.id) ?? []).filter(
        (event) => event.round === listing.round,
      ),
    }));
}

/** Returns the number of events that were processed. */
async function processPendingEvents(tx: Transaction): Promise<number> {
  // Two processes working at once would split one burst of matches into two alerts.
  await sql`SELECT pg_advisory_xact_lock(hashtext('search alerts'))`.execute(tx.db);
  const pendingEvents = await tx.db
    .selectFrom('listingPriceEvents')
    .select('listingId')
    .where('isPending', '=', true)
    .orderBy('sequence')
    .limit(EVENT_BATCH_SIZE)
    .execute();
  if (pendingEvents.length === 0) return 0;

  const listingIds = pendingEvents.map(({ listingId }) => listingId);
  const histories = await claimHistories(tx, listingIds);
  const searches = await findCandidateSearches(tx, histories);
  for (const chunk of splitIntoChunks(searches)) await sendSearchAlerts(tx, chunk, histories);
  return pendingEvents.length;
}

// Only a full batch repeats at once, since a run writes one row for each search however many
// listings match it.
export default defineJob(
  SECOND_MS,
  (context) => runTransaction(context, processPendingEvents),
  EVENT_BATCH_SIZE,
);
