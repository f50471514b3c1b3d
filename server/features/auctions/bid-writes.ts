import type { ListingDetail } from '@vanity/core/api/listings';
import type { Timestamp } from '@vanity/core/rules/time';
import { sql, type Insertable } from 'kysely';
import type { Idempotency } from '../../db/idempotency.ts';
import type { ListingRow } from '../../db/listing-rows.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import type { AuctionBidders, Bids, MaxBids } from '../../db/row-types.ts';
import type { Transaction } from '../../db/transaction.ts';
import { notifyUsers, type NewNotification } from '../../steps/notify.ts';
import { expireListingOffers } from '../../steps/offers.ts';

/** A listing's id and the columns that a bid changes. */
export type AuctionState = Pick<
  ListingRow,
  | 'id'
  | 'version'
  | 'updatedAt'
  | 'bidderCount'
  | 'bidRequestCount'
  | 'bidCount'
  | 'highBid'
  | 'highMaximum'
  | 'highBidderId'
  | 'highBidderNumber'
  | 'endsAt'
>;

export interface BidWrites {
  auctionStates: Map<string, AuctionState>;
  bidders: Insertable<AuctionBidders>[];
  bids: Insertable<Bids>[];
  maxBids: Insertable<MaxBids>[];
  storedReplies: (Idempotency & { reply: ListingDetail; createdAt: Timestamp })[];
  notifications: NewNotification[];
  firstBidListingIds: string[];
  /** The listings whose watchers need a new frame. */
  changedListingIds: Set<string>;
}

// Foreign keys are checked when the statement ends, so bids can refer to bidders that it adds.
// search_tokens encodes the price, so a bid clears it. A job restores it when bidding pauses.
const writeRows = definePreparedQuery(({ db }) =>
  sql`
    WITH added_bidders AS (
      INSERT INTO auction_bidders (listing_id, round, bidder_id, bidder_number)
      SELECT * FROM json_to_recordset($1)
        AS ("listingId" uuid, round int, "bidderId" uuid, "bidderNumber" int)
    ), added_bids AS (
      INSERT INTO bids (listing_id, round, bidder_id, sequence, amount, is_automatic, created_at)
      SELECT * FROM json_to_recordset($2) AS ("listingId" uuid, round int, "bidderId" uuid,
        sequence int, amount numeric, "isAutomatic" boolean, "createdAt" timestamptz)
    ), added_max_bids AS (
      INSERT INTO max_bids (listing_id, round, bidder_id, sequence, amount, created_at)
      SELECT * FROM json_to_recordset($3) AS ("listingId" uuid, round int, "bidderId" uuid,
        sequence int, amount numeric, "createdAt" timestamptz)
    ), added_replies AS (
      INSERT INTO idempotency_keys (user_id, key, request_hash, reply, created_at)
      SELECT * FROM json_to_recordset($4)
        AS ("userId" uuid, key text, "requestHash" text, reply json, "createdAt" timestamptz)
    )
    UPDATE listings
    SET version = state.version, updated_at = "updatedAt", bidder_count = "bidderCount",
      bid_request_count = "bidRequestCount", bid_count = "bidCount", high_bid = "highBid",
      high_maximum = "highMaximum", high_bidder_id = "highBidderId",
      high_bidder_number = "highBidderNumber", ends_at = "endsAt", search_tokens = NULL
    FROM json_to_recordset($5) AS state (id uuid, version int, "updatedAt" timestamptz,
      "bidderCount" int, "bidRequestCount" int, "bidCount" int, "highBid" numeric,
      "highMaximum" numeric, "highBidderId" uuid, "highBidderNumber" int, "endsAt" timestamptz)
    WHERE listings.id = state.id AND listings.id = ANY($6)
  `.compile(db),
);

export function createBidWrites(): BidWrites {
  return {
    auctionStates: new Map(),
    bidders: [],
    bids: [],
    maxBids: [],
    storedReplies: [],
    notifications: [],
    firstBidListingIds: [],
    changedListingIds: new Set(),
  };
}

export async function executeBidWrites(tx: Transaction, writes: BidWrites): Promise<void> {
  const listingIds = [...writes.auctionStates.keys()];
  if (listingIds.length === 0) return;
  for (const id of writes.changedListingIds) tx.liveEvents.push({ type: 'listing', id });
  await Promise.all([
    writeRows(
      tx,
      JSON.stringify(writes.bidders),
      JSON.stringify(writes.bids),
      JSON.stringify(writes.maxBids),
      JSON.stringify(writes.storedReplies),
      JSON.stringify([...writes.auctionStates.values()]),
      listingIds,
    ),
    notifyUsers(tx, writes.notifications),
  ]);
  await expireListingOffers(tx, writes.firstBidListingIds);
}
