import {
  applyBid,
  createStepFunction,
  type BidRequest,
  type Leader,
  type PlacedBid,
} from '@vanity/core/rules/bidding';
import type { Timestamp } from '@vanity/core/rules/time';
import { assignBidSequences } from '../db/bid-sequence.ts';
import { getIds, isAnyOf } from '../db/expressions.ts';
import type { ListingRow } from '../db/listing-rows.ts';
import type { Transaction } from '../db/transaction.ts';
import { splitIntoChunks } from './chunks.ts';
import { NO_BIDS, updateListing } from './listing-writes.ts';
import { notifyUsers } from './notify.ts';

type SequencedBid = PlacedBid & { sequence: number; createdAt: Timestamp };

function getBidKey({ sequence, bidderId, amount }: SequencedBid): string {
  return `${sequence}:${bidderId}:${amount}`;
}

async function loadRound({ db }: Transaction, { id, round }: ListingRow) {
  const bids = await db
    .selectFrom('bids')
    .selectAll()
    .where('listingId', '=', id)
    .where('round', '=', round)
    .where('voidedAt', 'is', null)
    .execute();
  const maximums = await db
    .selectFrom('maxBids')
    .selectAll()
    .where('listingId', '=', id)
    .where('round', '=', round)
    .where('voidedAt', 'is', null)
    .execute();
  const bidders = await db
    .selectFrom('auctionBidders')
    .innerJoin('users', 'users.id', 'bidderId')
    .select(['bidderId', 'bidderNumber'])
    .where('listingId', '=', id)
    .where('round', '=', round)
    .where('deletedAt', 'is', null)
    .execute();
  const bidderNumbers = new Map(bidders.map((bidder) => [bidder.bidderId, bidder.bidderNumber]));
  const requests: (BidRequest & { sequence: number; createdAt: Timestamp })[] = [
    ...bids.filter((bid) => !bid.isAutomatic).map((bid) => ({ ...bid, kind: 'plain' as const })),
    ...maximums.map((maximum) => ({ ...maximum, kind: 'maximum' as const })),
  ];
  return {
    storedBids: bids,
    bidderNumbers,
    requests: requests
      .filter(({ bidderId }) => bidderNumbers.has(bidderId))
      .sort((first, second) => first.sequence - second.sequence),
  };
}

/**
 * Voids one bidder's bids and maximums in the current round, or everyone's if `bidderId` is null,
 * and notifies their owners.
 */
export async function voidRoundBids(
  tx: Transaction,
  listing: ListingRow,
  bidderId: string | null,
): Promise<void> {
  const voidedBidderIds = new Set<string>();
  for (const table of ['bids', 'maxBids'] as const) {
    const update = tx.db
      .updateTable(table)
      .set({ voidedAt: tx.getNow() })
      .where('listingId', '=', listing.id)
      .where('round', '=', listing.round)
      .where('voidedAt', 'is', null)
      .returning('bidderId');
    const rows = await (bidderId ? update.where('bidderId', '=', bidderId) : update).execute();
    for (const row of rows) voidedBidderIds.add(row.bidderId);
  }
  await replayAuction(tx, listing);
  await notifyVoidedBidders(tx, listing, [...voidedBidderIds]);
}

export async function notifyVoidedBidders(
  tx: Transaction,
  listing: ListingRow,
  bidderIds: string[],
): Promise<void> {
  const bidders = await tx.db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('id', bidderIds))
    .where('deletedAt', 'is', null)
    .execute();
  await notifyUsers(
    tx,
    bidders.map(({ id }) => ({
      userId: id,
      kind: 'bid_voided',
      refId: listing.id,
      number: listing,
    })),
  );
}

/** Rebuilds a locked auction's history and price from its surviving bids and maximums. */
export async function replayAuction(tx: Transaction, listing: ListingRow): Promise<void> {
  const { startBid, reserve, highBidderId: previousLeaderId } = listing;
  if (startBid === null) return;
  const { storedBids, bidderNumbers, requests } = await loadRound(tx, listing);

  let leader: Leader | null = null;
  const replayedBids: SequencedBid[] = [];
  for (const request of requests) {
    const outcome = applyBid(
      { startBid, reserve },
      leader,
      request,
      createStepFunction(listing.minIncrement),
    );
    leader = outcome.leader;
    for (const bid of assignBidSequences(request.sequence, outcome.bids))
      replayedBids.push({ ...bid, createdAt: request.createdAt });
  }

  const replayedKeys = new Set(replayedBids.map(getBidKey));
  const obsoleteBids = storedBids.filter((bid) => !replayedKeys.has(getBidKey(bid)));
  await tx.db
    .updateTable('bids')
    .set({ voidedAt: tx.getNow() })
    .where(isAnyOf('id', getIds(obsoleteBids)))
    .execute();
  const storedKeys = new Set(storedBids.map(getBidKey));
  const addedBids = replayedBids
    .filter((bid) => !storedKeys.has(getBidKey(bid)))
    .map((bid) => ({ ...bid, listingId: listing.id, round: listing.round }));
  for (const chunk of splitIntoChunks(addedBids))
    await tx.db.insertInto('bids').values(chunk).execute();

  if (!leader) return updateListing(tx, listing, NO_BIDS);
  await updateListing(tx, listing, {
    bidCount: replayedBids.length,
    highBid: leader.price,
    highMaximum: leader.maximum,
    highBidderId: leader.bidderId,
    highBidderNumber: bidderNumbers.get(leader.bidderId) ?? null,
  });
  if (leader.bidderId !== previousLeaderId) {
    await notifyUsers(tx, [
      {
        userId: leader.bidderId,
        kind: 'leading_again',
        refId: listing.id,
        number: listing,
        amount: leader.price,
      },
    ]);
  }
}
