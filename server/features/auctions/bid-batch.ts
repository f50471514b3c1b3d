import type { Profile } from '@vanity/core/api/accounts';
import type { ListingDetail } from '@vanity/core/api/listings';
import type { BidRequest } from '@vanity/core/rules/bidding';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { indexById } from '../../db/expressions.ts';
import type { Idempotency } from '../../db/idempotency.ts';
import { selectListings, type ListingRow } from '../../db/listing-rows.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import type { Transaction } from '../../db/transaction.ts';
import { lockListings } from '../../steps/locks.ts';
import { loadProfiles } from '../../views/users.ts';
import { createBidWrites, type BidWrites } from './bid-writes.ts';

export interface BidCommand extends BidRequest {
  listingId: string;
  idempotency: Idempotency | null;
}

/** A batch leaves out the locked rows that it does not wait for. */
export interface LockPolicy {
  waitsForBidders: boolean;
  waitsForListings: boolean;
}

interface RoundBidder {
  listingId: string;
  round: number;
  bidderId: string;
}

type StoredReply = Idempotency & { reply: ListingDetail };

/** Everything that a batch of bids reads, and the writes that its accepted bids accumulate. */
export interface BidBatch {
  bidders: Map<string, Awaited<ReturnType<typeof lockBidders>>[number]>;
  listings: Map<string, ListingRow>;
  sellers: Map<string, Profile>;
  /** By `getBidderKey`. */
  bidderNumbers: Map<string, number>;
  /** By `getReplyKey`. */
  storedReplies: Map<string, StoredReply>;
  writes: BidWrites;
}

function selectBidders({ db }: Context) {
  return db
    .selectFrom('users')
    .select(['id', 'role', 'status', 'isBuyingRestricted', 'emailVerified', 'phone', 'deletedAt'])
    .where(sql<boolean>`id = ANY($1)`)
    .orderBy('id')
    .forNoKeyUpdate();
}

const lockBidders = definePreparedQuery((context) => selectBidders(context).compile());

const lockAvailableBidders = definePreparedQuery((context) =>
  selectBidders(context).skipLocked().compile(),
);

const lockAvailableListings = definePreparedQuery((context) =>
  selectListings(context)
    .where(sql<boolean>`id = ANY($1)`)
    .forNoKeyUpdate()
    .skipLocked()
    .compile(),
);

// In these two queries, LIMIT keeps the plan at one index lookup per bid, whatever the statistics.
const selectBidderNumbers = definePreparedQuery(({ db }) =>
  sql<RoundBidder & { bidderNumber: number }>`
    SELECT stored.* FROM unnest($1::uuid[], $2::uuid[]) AS bid (listing_id, bidder_id), LATERAL (
      SELECT listing_id, round, bidder_id, bidder_number FROM auction_bidders
      WHERE listing_id = bid.listing_id AND bidder_id = bid.bidder_id
        AND round = (SELECT round FROM listings WHERE id = bid.listing_id)
      LIMIT 1
    ) AS stored
  `.compile(db),
);

const selectStoredReplies = definePreparedQuery(({ db }) =>
  sql<StoredReply>`
    SELECT stored.* FROM unnest($1::uuid[], $2::text[]) AS bid (user_id, key), LATERAL (
      SELECT user_id, key, request_hash, reply FROM idempotency_keys
      WHERE user_id = bid.user_id AND key = bid.key
      LIMIT 1
    ) AS stored
  `.compile(db),
);

export function getBidderKey({ listingId, round, bidderId }: RoundBidder): string {
  return `${listingId}:${round}:${bidderId}`;
}

export function getReplyKey({ userId, key }: Idempotency): string {
  return `${userId}:${key}`;
}

export async function lockBidBatch(
  tx: Transaction,
  commands: BidCommand[],
  { waitsForBidders, waitsForListings }: LockPolicy,
): Promise<BidBatch> {
  const bidderIds = commands.map(({ bidderId }) => bidderId);
  const listingIds = commands.map(({ listingId }) => listingId);
  const idempotencyKeys = commands.map(({ idempotency }) => idempotency?.key ?? null);
  // The order matters: the last two queries must read what was committed before the locks were
  // granted. A bidder's lock also serialises requests that share an idempotency key.
  const [bidders, listings, knownBidders, storedReplies] = await Promise.all([
    waitsForBidders ? lockBidders(tx, bidderIds) : lockAvailableBidders(tx, bidderIds),
    waitsForListings ? lockListings(tx, listingIds) : lockAvailableListings(tx, listingIds),
    selectBidderNumbers(tx, listingIds, bidderIds),
    selectStoredReplies(tx, bidderIds, idempotencyKeys),
  ]);
  const sellerIds = listings.map(({ sellerId }) => sellerId);
  return {
    bidders: indexById(bidders),
    listings: indexById(listings),
    sellers: await loadProfiles(tx, sellerIds, true),
    bidderNumbers: new Map(
      knownBidders.map((bidder) => [getBidderKey(bidder), bidder.bidderNumber]),
    ),
    storedReplies: new Map(storedReplies.map((stored) => [getReplyKey(stored), stored])),
    writes: createBidWrites(),
  };
}
