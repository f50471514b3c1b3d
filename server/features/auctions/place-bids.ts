import type { ListingDetail } from '@vanity/core/api/listings';
import {
  createStepFunction,
  decideBid,
  getEndAfterBid,
  getLeader,
  type BidOutcome,
} from '@vanity/core/rules/bidding';
import { checkCanBid, isListingVisible } from '@vanity/core/rules/listings';
import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import type { Timestamp } from '@vanity/core/rules/time';
import type { Context } from '../../context.ts';
import { assignBidSequences, getRequestSequence } from '../../db/bid-sequence.ts';
import { getEntry } from '../../db/expressions.ts';
import type { ListingRow } from '../../db/listing-rows.ts';
import { runTransaction } from '../../db/transaction.ts';
import { checkContactVerified } from '../../steps/account-checks.ts';
import { toListingDetail } from '../../views/listing-detail.ts';
import {
  getBidderKey,
  getReplyKey,
  lockBidBatch,
  type BidBatch,
  type BidCommand,
  type LockPolicy,
} from './bid-batch.ts';
import { executeBidWrites, type AuctionState } from './bid-writes.ts';

/** A string means that the bid is undecided, because its batch did not wait for that lock. */
export type BidResult = ListingDetail | Refusal | 'bidder_locked' | 'listing_locked';

/** Adds an accepted request to the batch's writes and to its in-memory listing. */
function recordOutcome(
  { bidderNumbers, writes }: BidBatch,
  listing: ListingRow,
  command: BidCommand,
  { leader, bids }: BidOutcome,
  now: Timestamp,
): void {
  const round = { listingId: listing.id, round: listing.round };
  const bidder = { ...round, bidderId: command.bidderId };
  let { bidderCount } = listing;
  if (!bidderNumbers.has(getBidderKey(bidder))) {
    bidderCount++;
    bidderNumbers.set(getBidderKey(bidder), bidderCount);
    writes.bidders.push({ ...bidder, bidderNumber: bidderCount });
  }

  const sequence = getRequestSequence(listing.bidRequestCount);
  if (command.kind === 'maximum')
    writes.maxBids.push({ ...bidder, sequence, amount: command.amount, createdAt: now });
  for (const bid of assignBidSequences(sequence, bids))
    writes.bids.push({ ...round, ...bid, createdAt: now });
  if (listing.bidCount === 0) writes.firstBidListingIds.push(listing.id);

  // Raising one's own maximum places no bid, and must change nothing that others can see.
  const isPublic = bids.length > 0;
  if (isPublic) writes.changedListingIds.add(listing.id);

  const details = { refId: listing.id, number: listing, amount: leader.price };
  if (isPublic) writes.notifications.push({ ...details, userId: listing.sellerId, kind: 'bid' });
  if (listing.highBidderId && listing.highBidderId !== leader.bidderId)
    writes.notifications.push({ ...details, userId: listing.highBidderId, kind: 'outbid' });

  const state: AuctionState = {
    id: listing.id,
    version: isPublic ? listing.version + 1 : listing.version,
    updatedAt: isPublic ? now : listing.updatedAt,
    bidderCount,
    bidRequestCount: listing.bidRequestCount + 1,
    bidCount: listing.bidCount + bids.length,
    highBid: leader.price,
    highMaximum: leader.maximum,
    highBidderId: leader.bidderId,
    highBidderNumber:
      leader.bidderId === command.bidderId
        ? getEntry(bidderNumbers, getBidderKey(bidder))
        : listing.highBidderNumber,
    endsAt: listing.endsAt && isPublic ? getEndAfterBid(listing.endsAt, now) : listing.endsAt,
  };
  Object.assign(listing, state);
  writes.auctionStates.set(listing.id, state);
}

function decideCommand(
  context: Context,
  batch: BidBatch,
  command: BidCommand,
  now: Timestamp,
): ListingDetail | Refusal {
  const bidder = getEntry(batch.bidders, command.bidderId);
  const listing = batch.listings.get(command.listingId);
  if (bidder.deletedAt) return { code: 'unauthenticated' };
  if (!listing || !isListingVisible(listing, bidder)) return { code: 'not_found' };
  const { startBid, reserve } = listing;
  const refusal = checkCanBid(listing, bidder, now) ?? checkContactVerified(context, bidder);
  if (refusal || startBid === null) return refusal ?? { code: 'not_an_auction' };

  const outcome = decideBid(
    { startBid, reserve },
    getLeader(listing),
    command,
    createStepFunction(listing.minIncrement),
  );
  if (isRefusal(outcome)) return outcome;
  recordOutcome(batch, listing, command, outcome, now);

  const bidderNumber = getEntry(
    batch.bidderNumbers,
    getBidderKey({ ...command, round: listing.round }),
  );
  return toListingDetail(context, listing, bidder, getEntry(batch.sellers, listing.sellerId), {
    bidderNumber,
  });
}

function decideCommandOnce(
  context: Context,
  batch: BidBatch,
  command: BidCommand,
  now: Timestamp,
): ListingDetail | Refusal {
  const { idempotency } = command;
  if (!idempotency) return decideCommand(context, batch, command, now);
  const stored = batch.storedReplies.get(getReplyKey(idempotency));
  if (stored)
    return stored.requestHash === idempotency.requestHash
      ? stored.reply
      : { code: 'idempotency_key_reused' };
  const reply = decideCommand(context, batch, command, now);
  if (isRefusal(reply)) return reply;
  batch.storedReplies.set(getReplyKey(idempotency), { ...idempotency, reply });
  batch.writes.storedReplies.push({ ...idempotency, reply, createdAt: now });
  return reply;
}

/** Decides bids in arrival order, in one transaction. */
export function placeBids<Bid extends { command: BidCommand }>(
  context: Context,
  bids: Bid[],
  lockPolicy: LockPolicy,
): Promise<Map<Bid, BidResult>> {
  const commands = bids.map(({ command }) => command);
  return runTransaction(context, async (tx) => {
    const batch = await lockBidBatch(tx, commands, lockPolicy);
    // The clock is read after the locks are held, so waiting for them cannot admit a late bid.
    const now = tx.getNow();

    function getResult(command: BidCommand): BidResult {
      if (!lockPolicy.waitsForBidders && !batch.bidders.has(command.bidderId))
        return 'bidder_locked';
      if (!lockPolicy.waitsForListings && !batch.listings.has(command.listingId))
        return 'listing_locked';
      return decideCommandOnce(tx, batch, command, now);
    }

    const results = new Map(bids.map((bid) => [bid, getResult(bid.command)]));
    await executeBidWrites(tx, batch.writes);
    return results;
  });
}
