import type { Selectable } from 'kysely';
import type { Context } from '../context.ts';
import type { Listings } from './row-types.ts';

/** Every column except those that exist only for search indexes. */
export const LISTING_COLUMNS = [
  'id',
  'sellerId',
  'type',
  'value',
  'plateCode',
  'region',
  'numberKey',
  'patterns',
  'saleMode',
  'price',
  'startBid',
  'reserve',
  'minIncrement',
  'endsAt',
  'description',
  'photos',
  'status',
  'version',
  'ownerVerified',
  'round',
  'bidCount',
  'bidderCount',
  'bidRequestCount',
  'highBid',
  'highMaximum',
  'highBidderId',
  'highBidderNumber',
  'holdOrderId',
  'holdKind',
  'holdExpiresAt',
  'isInTransfer',
  'hiddenCause',
  'restoreStatus',
  'reminderDueAt',
  'expiresAt',
  'listedAt',
  'createdAt',
  'updatedAt',
] as const;

export type ListingColumns = Pick<Selectable<Listings>, (typeof LISTING_COLUMNS)[number]>;
export type ListingRow = ListingColumns & { viewCount: number | null };

export function selectListings({ db }: Context) {
  return db
    .selectFrom('listings')
    .select(LISTING_COLUMNS)
    .select((eb) =>
      eb
        .selectFrom('listingViewTotals')
        .select('viewCount')
        .whereRef('listingId', '=', 'listings.id')
        .as('viewCount'),
    );
}

/** Selects the listings that own their number: active ones, and sold ones awaiting transfer. */
export function selectNumberHolders(context: Context) {
  return selectListings(context).where((eb) =>
    eb.or([eb('status', '=', 'active'), eb.ref('isInTransfer')]),
  );
}
