import type { ListingDetail } from '@vanity/core/api/listings';
import { requireFound, unwrapResult } from '@vanity/core/rules/refusal';
import type { Transaction } from '../../db/transaction.ts';
import { lockActiveUser, lockOwnListing } from '../../steps/locks.ts';
import { reviseListings, type ListingRevision } from '../../steps/revise-listings.ts';
import { loadListingDetail } from '../../views/listing-detail.ts';

export async function reviseOwnListing(
  tx: Transaction,
  sellerId: string,
  listingId: string,
  { patch, activation }: Omit<ListingRevision, 'listing'>,
): Promise<ListingDetail> {
  const seller = await lockActiveUser(tx, sellerId);
  const listing = await lockOwnListing(tx, listingId, seller);
  const isAlreadyPublished = activation === 'publish' && listing.status === 'active';
  const [result] = await reviseListings(tx, seller, [
    { listing, patch, activation: isAlreadyPublished ? null : activation },
  ]);
  return loadListingDetail(tx, unwrapResult(requireFound(result)), seller);
}
