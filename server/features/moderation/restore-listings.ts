import { findListedNumberKeys, type ListingRow } from '../../db/listing-rows.ts';
import type { Transaction } from '../../db/transaction.ts';
import { updateListings } from '../../steps/listing-writes.ts';
import { checkCanPublishNumber } from '../../steps/publication.ts';
import type { UserRow } from '../../views/users.ts';

/** Restores hidden listings. One that could not be published now returns as `expired`. */
export async function restoreListings(
  tx: Transaction,
  seller: UserRow,
  listings: ListingRow[],
): Promise<void> {
  const listedKeys = await findListedNumberKeys(
    tx,
    listings.map(({ numberKey }) => numberKey),
  );
  await updateListings(
    tx,
    listings.map((listing) => {
      const previousStatus = listing.restoreStatus ?? 'expired';
      const isBlocked =
        listedKeys.has(listing.numberKey) || checkCanPublishNumber(tx, seller, listing) !== null;
      const status = previousStatus === 'active' && isBlocked ? 'expired' : previousStatus;
      return { listing, changes: { status, hiddenCause: null, restoreStatus: null } };
    }),
  );
}
