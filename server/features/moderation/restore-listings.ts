import { getIds, isAnyOf } from '../../db/expressions.ts';
import type { ListingRow } from '../../db/listing-rows.ts';
import type { Transaction } from '../../db/transaction.ts';
import { updateListings } from '../../steps/listing-writes.ts';
import { checkCanPublishNumber, findNumberOwnership } from '../../steps/publication.ts';
import type { UserRow } from '../../views/users.ts';

/** Returns the ids of `listings` whose number a later listing has sold. */
async function findSupersededIds(
  { db }: Transaction,
  listings: ListingRow[],
): Promise<Set<string>> {
  const candidates = listings.filter(({ restoreStatus }) => restoreStatus === 'active');
  if (candidates.length === 0) return new Set();
  const rows = await db
    .selectFrom('listings as hidden')
    .innerJoin('listings as later', 'later.numberKey', 'hidden.numberKey')
    .select('hidden.id')
    .where(isAnyOf('hidden.id', getIds(candidates)))
    // Implied by the join, but only `value` has an index that covers sold listings.
    .whereRef('later.value', '=', 'hidden.value')
    .where('later.status', '=', 'sold')
    .whereRef('later.listedAt', '>', 'hidden.listedAt')
    .execute();
  return new Set(getIds(rows));
}

/** Restores hidden listings. One that could not be published now returns as `expired`. */
export async function restoreListings(
  tx: Transaction,
  seller: UserRow,
  listings: ListingRow[],
): Promise<void> {
  const { verifiedKeys, takenKeys } = await findNumberOwnership(
    tx,
    seller.id,
    listings.map(({ numberKey }) => numberKey),
  );
  const supersededIds = await findSupersededIds(tx, listings);
  await updateListings(
    tx,
    listings.map((listing) => {
      const previousStatus = listing.restoreStatus ?? 'expired';
      const isBlocked =
        takenKeys.has(listing.numberKey) ||
        supersededIds.has(listing.id) ||
        checkCanPublishNumber(tx, seller, listing) !== null;
      const status = previousStatus === 'active' && isBlocked ? 'expired' : previousStatus;
      const ownerVerified =
        status === 'active' ? verifiedKeys.has(listing.numberKey) : listing.ownerVerified;
      return {
        listing,
        changes: { status, ownerVerified, hiddenCause: null, restoreStatus: null },
      };
    }),
  );
}
