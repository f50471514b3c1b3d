import type { ParsedBody } from '@vanity/core/api/endpoints';
import { applyPercent } from '@vanity/core/rules/bulk-actions';
import { checkCanWithdraw } from '@vanity/core/rules/listings';
import { isRefusal, RefusalError, type Refusal } from '@vanity/core/rules/refusal';
import type { ListingRow } from '../../db/listing-rows.ts';
import type { Transaction } from '../../db/transaction.ts';
import { expireListings } from '../../steps/end-listings.ts';
import { reviseListings, type ListingRevision } from '../../steps/revise-listings.ts';
import type { UserRow } from '../../views/users.ts';

export type BulkRequest = ParsedBody<'POST /v1/me/listings/bulk'>;

/** Changes a locked seller's locked listings, and returns the refusals by listing id. */
export type BulkAction = (
  tx: Transaction,
  seller: UserRow,
  listings: ListingRow[],
) => Promise<Map<string, Refusal>>;

const endListings: BulkAction = async (tx, _seller, listings) => {
  const refusals = new Map<string, Refusal>();
  for (const listing of listings) {
    const refusal = checkCanWithdraw(listing, tx.getNow());
    if (refusal) refusals.set(listing.id, refusal);
  }
  await expireListings(
    tx,
    listings.filter(({ id }) => !refusals.has(id)),
  );
  return refusals;
};

function createRevisionAction(
  buildRevision: (listing: ListingRow) => ListingRevision | Refusal,
): BulkAction {
  return async (tx, seller, listings) => {
    const refusals = new Map<string, Refusal>();
    const revisions: ListingRevision[] = [];
    for (const listing of listings) {
      const revision = buildRevision(listing);
      if (isRefusal(revision)) refusals.set(listing.id, revision);
      else revisions.push(revision);
    }
    const results = await reviseListings(tx, seller, revisions);
    for (const [index, { listing }] of revisions.entries()) {
      const result = results[index];
      if (isRefusal(result)) refusals.set(listing.id, result);
    }
    return refusals;
  };
}

function buildRepricing(listing: ListingRow, percent: string): ListingRevision | Refusal {
  const { price, startBid, reserve } = listing;
  if (price === null && startBid === null) return { code: 'no_price_to_change' };
  const patch = {
    price: price && applyPercent(price, percent),
    startBid: startBid && applyPercent(startBid, percent),
    reserve: reserve && applyPercent(reserve, percent),
  };
  return { listing, patch, activation: null };
}

export function createBulkAction({ action, percent, endsAt }: BulkRequest): BulkAction {
  if (action === 'end') return endListings;
  if (action === 'reprice') {
    if (percent === undefined) throw new RefusalError('missing_field', { field: 'percent' });
    return createRevisionAction((listing) => buildRepricing(listing, percent));
  }
  // The listing form ignores `endsAt` for a fixed-price listing.
  const patch = endsAt ? { endsAt } : {};
  return createRevisionAction((listing) => ({ listing, patch, activation: action }));
}
