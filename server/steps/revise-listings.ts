import type { ListingInput } from '@vanity/core/forms/listing-form';
import { decideRevision, type Activation } from '@vanity/core/forms/listing-revision';
import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import { LISTING_TRANSITIONS } from '@vanity/core/rules/transitions';
import type { ListingRow } from '../db/listing-rows.ts';
import type { Transaction } from '../db/transaction.ts';
import type { UserRow } from '../views/users.ts';
import { cancelPendingOrders } from './cancel-orders.ts';
import { NO_BIDS, updateListings, type ListingUpdate } from './listing-writes.ts';
import { attachPhotos } from './photos.ts';
import {
  beginPublication,
  checkCanPublishNumber,
  getContentColumns,
  getDeadlineColumns,
} from './publication.ts';

export interface ListingRevision {
  listing: ListingRow;
  /** Holds only the fields that change. */
  patch: Partial<ListingInput> & { photos?: string[] };
  activation: Activation | null;
}

interface PlannedRevision extends ListingUpdate {
  /** The number key that the listing starts to occupy, if it is being activated. */
  activatedKey: string | null;
  hasChangedTerms: boolean;
}

function planRevision(
  tx: Transaction,
  seller: UserRow,
  { listing, patch, activation }: ListingRevision,
): PlannedRevision | Refusal {
  const now = tx.getNow();
  const revised = decideRevision(listing, patch, activation, now);
  if (isRefusal(revised)) return revised;
  const { values, hasChangedTerms } = revised;
  const content = { ...getContentColumns(values), ...(patch.photos && { photos: patch.photos }) };

  if (!activation) {
    const hasNewDeadline = listing.status === 'active' && values.endsAt !== listing.endsAt;
    const changes = {
      ...content,
      ...(hasNewDeadline && getDeadlineColumns(values, listing.listedAt, now)),
    };
    return { listing, changes, hasChangedTerms, activatedKey: null };
  }
  const changes = {
    ...content,
    ...getDeadlineColumns(values, now, now),
    ...NO_BIDS,
    status: LISTING_TRANSITIONS[activation].to,
    round: activation === 'relist' ? listing.round + 1 : listing.round,
    bidderCount: 0,
    bidRequestCount: 0,
    listedAt: now,
  };
  return (
    checkCanPublishNumber(tx, seller, values) ?? {
      listing,
      changes,
      hasChangedTerms,
      activatedKey: content.numberKey,
    }
  );
}

/** Edits, publishes or relists a locked seller's locked listings. Returns one result for each, in order. */
export async function reviseListings(
  tx: Transaction,
  seller: UserRow,
  revisions: ListingRevision[],
): Promise<(ListingRow | Refusal)[]> {
  const plans = revisions.map((revision) => planRevision(tx, seller, revision));
  const activatedKeys = plans.flatMap((plan) => (isRefusal(plan) ? [] : (plan.activatedKey ?? [])));
  const { verifiedKeys, takenKeys } = await beginPublication(tx, seller, activatedKeys);

  const accepted: PlannedRevision[] = [];
  const results = plans.map((plan): ListingRow | Refusal => {
    if (isRefusal(plan)) return plan;
    if (plan.activatedKey !== null) {
      if (takenKeys.has(plan.activatedKey))
        return { code: 'number_already_listed', field: 'value' };
      takenKeys.add(plan.activatedKey);
      plan.changes.ownerVerified = verifiedKeys.has(plan.activatedKey);
    }
    accepted.push(plan);
    return plan.listing;
  });

  const repricedListings = accepted
    .filter((plan) => plan.hasChangedTerms)
    .map((plan) => plan.listing);
  await cancelPendingOrders(tx, repricedListings, 'terms_changed');
  await updateListings(tx, accepted);
  for (const { listing, changes } of accepted) if (changes.photos) await attachPhotos(tx, listing);
  return results;
}
