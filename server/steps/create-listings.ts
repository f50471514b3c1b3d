import { randomUUID } from 'node:crypto';
import { getValuesOrRefusal } from '@vanity/core/forms/fields';
import { validateListingForm, type ListingInput } from '@vanity/core/forms/listing-form';
import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import type { ListingRow } from '../db/listing-rows.ts';
import type { Transaction } from '../db/transaction.ts';
import type { UserRow } from '../views/users.ts';
import { insertListings, NO_BIDS, NO_HOLD } from './listing-writes.ts';
import { attachPhotos } from './photos.ts';
import {
  beginPublication,
  checkCanPublishNumber,
  getContentColumns,
  getDeadlineColumns,
} from './publication.ts';

type NewListing = ListingInput & { photos?: string[] };

function buildListing(
  tx: Transaction,
  seller: UserRow,
  input: NewListing,
  shouldPublish: boolean,
): ListingRow | Refusal {
  const now = tx.getNow();
  const values = getValuesOrRefusal(
    validateListingForm(
      input,
      shouldPublish ? { isDraft: false, auctionStart: now } : { isDraft: true },
    ),
  );
  if (isRefusal(values)) return values;
  const refusal = shouldPublish ? checkCanPublishNumber(tx, seller, values) : null;
  if (refusal) return refusal;
  return {
    ...getContentColumns(values),
    ...(shouldPublish
      ? getDeadlineColumns(values, now, now)
      : { expiresAt: null, reminderDueAt: null }),
    ...NO_BIDS,
    ...NO_HOLD,
    id: randomUUID(),
    sellerId: seller.id,
    status: shouldPublish ? 'active' : 'draft',
    photos: input.photos ?? [],
    version: 1,
    round: 1,
    bidderCount: 0,
    bidRequestCount: 0,
    viewCount: 0,
    ownerVerified: false,
    isInTransfer: false,
    hiddenCause: null,
    restoreStatus: null,
    listedAt: now,
    createdAt: now,
    updatedAt: now,
  };
}

/** Creates listings for a locked seller. Returns a listing or a refusal for each input, in order. */
export async function createListings(
  tx: Transaction,
  seller: UserRow,
  inputs: NewListing[],
  shouldPublish: boolean,
): Promise<(ListingRow | Refusal)[]> {
  const results = inputs.map((input) => buildListing(tx, seller, input, shouldPublish));
  const listings = results.filter((result): result is ListingRow => !isRefusal(result));
  const publishedKeys = shouldPublish ? listings.map(({ numberKey }) => numberKey) : [];
  const { verifiedKeys, takenKeys } = await beginPublication(tx, seller, publishedKeys);
  for (const listing of listings) listing.ownerVerified = verifiedKeys.has(listing.numberKey);
  const availableListings = listings.filter(({ numberKey }) => !takenKeys.has(numberKey));
  const insertedIds = await insertListings(tx, availableListings);
  for (const listing of listings) {
    if (listing.photos.length > 0 && insertedIds.has(listing.id)) await attachPhotos(tx, listing);
  }
  return results.map((result) =>
    isRefusal(result) || insertedIds.has(result.id)
      ? result
      : { code: 'number_already_listed', field: 'value' },
  );
}
