import type { ListingDetail } from '@vanity/core/api/listings';
import {
  createStepFunction,
  decideBid,
  getEndAfterBid,
  type BidOutcome,
  type Leader,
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
  writeBidBatch,
  type BidBatch,
  type BidCommand,
} from './bid-batch.ts';

function getLeader({ highBidderId, highBid, highMaximum }: ListingRow): Leader | null {
  return highBidderId && highBid && highMaximum
    ? { bidderId: highBidderId, price: highBid, maximum: highMaximum }
    : null;
}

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

  const details = { refId: listing.id, number: listing, amount: leader.price };
  if (bids.length > 0)
    writes.notifications.push({ ...details, userId: listing.sellerId, kind: 'bid' });
  if (listing.highBidderId && listing.highBidderId !== leader.bidderId)
    writes.notifications.push({ ...details, userId: listing.highBidderId, kind: 'outbid' });

  const changes = {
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
    // Raising a secret maximum places no bid, and an extension would reveal it.
    endsAt:
      listing.endsAt && bids.length > 0 ? getEndAfterBid(listing.endsAt, now) : listing.endsAt,
  };
  // Each reply gets its own version, so that a client can order it against live frames.
  Object.assign(listing, changes, { version: listing.version + 1 });
  writes.listingUpdates.set(listing.id, { listing, changes });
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
  batch.writes.idempotencyKeys.push({
    ...idempotency,
    reply: JSON.stringify(reply),
    createdAt: now,
  });
  return reply;
}

/** Decides bids in arrival order, in one transaction. Returns one result for each command. */
export function placeBids(
  context: Context,
  commands: BidCommand[],
): Promise<(ListingDetail | Refusal)[]> {
  return runTransaction(context, async (tx) => {
    const batch = await lockBidBatch(tx, commands);
    // The clock is read after the locks are held, so waiting for them cannot admit a late bid.
    const now = tx.getNow();
    const results = commands.map((command) => decideCommandOnce(tx, batch, command, now));
    await writeBidBatch(tx, batch);
    return results;
  });
}
