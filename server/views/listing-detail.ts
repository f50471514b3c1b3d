import type { Profile } from '@vanity/core/api/accounts';
import type { ListingDetail } from '@vanity/core/api/listings';
import type { Context } from '../context.ts';
import { getEntry } from '../db/expressions.ts';
import type { ListingRow } from '../db/listing-rows.ts';
import { findRunnerUp } from './bids.ts';
import { toListing, type Viewer } from './listings.ts';
import { loadProfiles } from './users.ts';

type StoredRelation = Partial<
  Pick<ListingDetail['viewer'], 'bidderNumber' | 'orderId' | 'runnerUpBid'>
>;

export function toListingDetail(
  context: Context,
  row: ListingRow,
  viewer: Viewer,
  seller: Profile,
  relation: StoredRelation,
): ListingDetail {
  const isLeading = row.highBidderId === viewer?.id;
  const maxBid = isLeading && row.highMaximum !== row.highBid ? row.highMaximum : null;
  return {
    ...toListing(context, row, viewer),
    seller,
    viewer: {
      bidderNumber: null,
      orderId: null,
      runnerUpBid: null,
      ...relation,
      isLeading,
      maxBid,
    },
  };
}

async function loadRelation(
  context: Context,
  row: ListingRow,
  viewerId: string,
): Promise<StoredRelation> {
  const { db } = context;
  const orders = db.selectFrom('orders').select('id').where('listingId', '=', row.id).limit(1);
  if (viewerId === row.sellerId) {
    const paidOrder =
      row.status === 'sold'
        ? await orders.where('status', 'in', ['awaiting_transfer', 'completed']).executeTakeFirst()
        : undefined;
    const runnerUp = await findRunnerUp(context, row);
    return { orderId: paidOrder?.id ?? row.holdOrderId, runnerUpBid: runnerUp?.amount ?? null };
  }
  return db
    .selectNoFrom([
      orders
        .where('buyerId', '=', viewerId)
        .where('status', 'not in', ['cancelled', 'refunded'])
        .as('orderId'),
      db
        .selectFrom('auctionBidders')
        .select('bidderNumber')
        .where('listingId', '=', row.id)
        .where('round', '=', row.round)
        .where('bidderId', '=', viewerId)
        .as('bidderNumber'),
    ])
    .executeTakeFirstOrThrow();
}

export async function loadListingDetail(
  context: Context,
  row: ListingRow,
  viewer: Viewer,
): Promise<ListingDetail> {
  const profiles = await loadProfiles(context, [row.sellerId], viewer !== null);
  const relation = viewer ? await loadRelation(context, row, viewer.id) : {};
  return toListingDetail(context, row, viewer, getEntry(profiles, row.sellerId), relation);
}
