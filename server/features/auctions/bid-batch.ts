import type { Profile } from '@vanity/core/api/accounts';
import type { ListingDetail } from '@vanity/core/api/listings';
import type { BidRequest } from '@vanity/core/rules/bidding';
import type { Insertable } from 'kysely';
import { indexById, isAnyOf } from '../../db/expressions.ts';
import type { Idempotency } from '../../db/idempotency.ts';
import type { ListingRow } from '../../db/listing-rows.ts';
import type { AuctionBidders, Bids, IdempotencyKeys, MaxBids } from '../../db/row-types.ts';
import type { Transaction } from '../../db/transaction.ts';
import { updateListings, type ListingUpdate } from '../../steps/listing-writes.ts';
import { lockListings, lockUsers } from '../../steps/locks.ts';
import { notifyUsers, type NewNotification } from '../../steps/notify.ts';
import { expireListingOffers } from '../../steps/offers.ts';
import { loadProfiles, type UserRow } from '../../views/users.ts';

export interface BidCommand extends BidRequest {
  listingId: string;
  idempotency: Idempotency | null;
}

interface StoredReply {
  requestHash: string;
  reply: ListingDetail;
}

/** Everything that a batch of bids reads, and the writes that its accepted bids accumulate. */
export interface BidBatch {
  bidders: Map<string, UserRow>;
  listings: Map<string, ListingRow>;
  sellers: Map<string, Profile>;
  /** By `getBidderKey`. */
  bidderNumbers: Map<string, number>;
  /** By `getReplyKey`. */
  storedReplies: Map<string, StoredReply>;
  writes: {
    bidders: Insertable<AuctionBidders>[];
    bids: Insertable<Bids>[];
    maxBids: Insertable<MaxBids>[];
    idempotencyKeys: Insertable<IdempotencyKeys>[];
    listingUpdates: Map<string, ListingUpdate>;
    firstBidListingIds: string[];
    notifications: NewNotification[];
  };
}

export function getBidderKey({
  listingId,
  round,
  bidderId,
}: {
  listingId: string;
  round: number;
  bidderId: string;
}): string {
  return `${listingId}:${round}:${bidderId}`;
}

export function getReplyKey({ userId, key }: { userId: string; key: string }): string {
  return `${userId}:${key}`;
}

async function loadStoredReplies(
  { db }: Transaction,
  commands: BidCommand[],
): Promise<Map<string, StoredReply>> {
  const requests = commands.flatMap(({ idempotency }) => idempotency ?? []);
  if (requests.length === 0) return new Map();
  const rows = await db
    .selectFrom('idempotencyKeys')
    .select(['userId', 'key', 'requestHash', 'reply'])
    .where(
      isAnyOf(
        'userId',
        requests.map(({ userId }) => userId),
      ),
    )
    .where(
      isAnyOf(
        'key',
        requests.map(({ key }) => key),
      ),
    )
    .$narrowType<{ reply: ListingDetail }>()
    .execute();
  return new Map(rows.map((row) => [getReplyKey(row), row]));
}

export async function lockBidBatch(tx: Transaction, commands: BidCommand[]): Promise<BidBatch> {
  const bidderIds = [...new Set(commands.map(({ bidderId }) => bidderId))];
  const listingIds = [...new Set(commands.map(({ listingId }) => listingId))];
  // A bidder's lock also serialises requests that share an idempotency key.
  const bidders = await lockUsers(tx, bidderIds);
  const listings = await lockListings(tx, listingIds);
  const knownBidders = await tx.db
    .selectFrom('auctionBidders')
    .selectAll()
    .where(isAnyOf('listingId', listingIds))
    .where(isAnyOf('bidderId', bidderIds))
    .execute();
  return {
    bidders,
    listings: indexById(listings),
    sellers: await loadProfiles(
      tx,
      listings.map(({ sellerId }) => sellerId),
      true,
    ),
    bidderNumbers: new Map(
      knownBidders.map((bidder) => [getBidderKey(bidder), bidder.bidderNumber]),
    ),
    storedReplies: await loadStoredReplies(tx, commands),
    writes: {
      bidders: [],
      bids: [],
      maxBids: [],
      idempotencyKeys: [],
      listingUpdates: new Map(),
      firstBidListingIds: [],
      notifications: [],
    },
  };
}

export async function writeBidBatch(tx: Transaction, { writes }: BidBatch): Promise<void> {
  const { db } = tx;
  if (writes.bidders.length > 0)
    await db.insertInto('auctionBidders').values(writes.bidders).execute();
  if (writes.bids.length > 0) await db.insertInto('bids').values(writes.bids).execute();
  if (writes.maxBids.length > 0) await db.insertInto('maxBids').values(writes.maxBids).execute();
  if (writes.idempotencyKeys.length > 0)
    await db.insertInto('idempotencyKeys').values(writes.idempotencyKeys).execute();
  await updateListings(tx, [...writes.listingUpdates.values()]);
  await expireListingOffers(tx, writes.firstBidListingIds);
  await notifyUsers(tx, writes.notifications);
}
