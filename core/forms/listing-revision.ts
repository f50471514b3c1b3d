import { checkCanChangeTerms, checkCanEdit, type ListingState } from '../rules/listings.ts';
import { getNumberKey } from '../rules/numbers.ts';
import { isRefusal, type Refusal } from '../rules/refusal.ts';
import type { Timestamp } from '../rules/time.ts';
import { checkTransition, LISTING_TRANSITIONS } from '../rules/transitions.ts';
import { getValuesOrRefusal } from './fields.ts';
import {
  SALE_TERM_FIELDS,
  validateListingForm,
  type ListingInput,
  type ListingValues,
} from './listing-form.ts';

export type Activation = 'publish' | 'relist';

export interface RevisedListing {
  values: ListingValues;
  hasChangedTerms: boolean;
}

/** Validates `patch` against a stored listing, optionally together with publishing or relisting it. */
export function decideRevision(
  listing: ListingState & ListingValues,
  patch: Partial<ListingInput>,
  activation: Activation | null,
  now: Timestamp,
): RevisedListing | Refusal {
  const stateRefusal = activation
    ? checkTransition(LISTING_TRANSITIONS[activation], listing.status)
    : checkCanEdit(listing);
  if (stateRefusal) return stateRefusal;

  const input = { ...listing, ...patch };
  const isEndMoved = Date.parse(input.endsAt ?? '') !== Date.parse(listing.endsAt ?? '');
  const startsAuction = activation !== null || (listing.status === 'active' && isEndMoved);
  const values = getValuesOrRefusal(
    validateListingForm(
      input,
      listing.status === 'draft' && !activation
        ? { isDraft: true }
        : { isDraft: false, auctionStart: startsAuction ? now : null },
    ),
  );
  if (isRefusal(values)) return values;

  const hasChangedNumber =
    values.type !== listing.type || getNumberKey(values) !== getNumberKey(listing);
  if (hasChangedNumber && listing.status !== 'draft')
    return { code: 'number_locked', field: 'value' };
  const hasChangedTerms = SALE_TERM_FIELDS.some((field) => values[field] !== listing[field]);
  if (!hasChangedTerms || activation) return { values, hasChangedTerms };
  // An expired auction keeps its bids until it is relisted, so its terms stay fixed too.
  if (listing.bidCount > 0) return { code: 'listing_has_bids' };
  return checkCanChangeTerms(listing, now) ?? { values, hasChangedTerms };
}
