import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { ListingDetail } from '@vanity/core/api/listings';
import { unwrapResult, type Refusal } from '@vanity/core/rules/refusal';
import pg from 'pg';
import { defineServerState, type Context } from '../../context.ts';
import { isDatabaseUnavailable } from '../../db/connection-errors.ts';
import type { BidCommand, LockPolicy } from './bid-batch.ts';
import { placeBids, type BidResult } from './place-bids.ts';

const SHARED_QUEUE_COUNT = 2;
const MAX_BATCH_SIZE = 200;

interface QueuedBid extends PromiseWithResolvers<ListingDetail | Refusal> {
  command: BidCommand;
}

interface QueueType extends LockPolicy {
  getKey: (command: BidCommand) => string;
  maxBatchSize: number;
}

/**
 * Bids wait in a few queues, which leaves the connection pool for browsing. These queues never
 * wait for a lock, so a long transaction on one listing or bidder delays nobody else's bids.
 */
const SHARED_QUEUE: QueueType = {
  getKey: ({ listingId }) =>
    `shared:${Number.parseInt(listingId.slice(0, 4), 16) % SHARED_QUEUE_COUNT}`,
  maxBatchSize: MAX_BATCH_SIZE,
  waitsForBidders: false,
  waitsForListings: false,
};

/** Takes the bids on a listing that another transaction has locked. */
const LISTING_QUEUE: QueueType = {
  getKey: ({ listingId }) => `listing:${listingId}`,
  maxBatchSize: MAX_BATCH_SIZE,
  waitsForBidders: false,
  waitsForListings: true,
};

/** Takes a locked bidder's bids, and those of a failed batch so that only the faulty one fails. */
const BIDDER_QUEUE: QueueType = {
  getKey: ({ bidderId }) => `bidder:${bidderId}`,
  maxBatchSize: 1,
  waitsForBidders: true,
  waitsForListings: true,
};

/** Holds only the queues that are being drained. */
const getQueues = defineServerState(() => new Map<string, QueuedBid[]>());

function handleResult(context: Context, bid: QueuedBid, result: BidResult): void {
  if (result === 'bidder_locked') enqueueBid(context, BIDDER_QUEUE, bid);
  else if (result === 'listing_locked') enqueueBid(context, LISTING_QUEUE, bid);
  else bid.resolve(result);
}

function handleError(context: Context, type: QueueType, bid: QueuedBid, error: unknown): void {
  // After a lost connection, the batch may have committed. Without an idempotency key, a retry
  // would then refuse a stored bid as too low.
  const isRolledBack = error instanceof pg.DatabaseError && !isDatabaseUnavailable(error);
  const isRetrySafe = isRolledBack || bid.command.idempotency !== null;
  if (isRetrySafe && type !== BIDDER_QUEUE) enqueueBid(context, BIDDER_QUEUE, bid);
  else bid.reject(error);
}

async function processBatch(context: Context, type: QueueType, batch: QueuedBid[]): Promise<void> {
  try {
    for (const [bid, result] of await placeBids(context, batch, type))
      handleResult(context, bid, result);
  } catch (error) {
    context.log.warn({ err: error, bidCount: batch.length }, 'Bid batch failed');
    for (const bid of batch) handleError(context, type, bid, error);
  }
}

async function drainQueue(context: Context, type: QueueType, firstBid: QueuedBid): Promise<void> {
  const key = type.getKey(firstBid.command);
  const queue = [firstBid];
  getQueues(context).set(key, queue);
  // The other bids of this event loop iteration join the first batch.
  await yieldToEventLoop();
  while (queue.length > 0) await processBatch(context, type, queue.splice(0, type.maxBatchSize));
  getQueues(context).delete(key);
}

function enqueueBid(context: Context, type: QueueType, bid: QueuedBid): void {
  const queue = getQueues(context).get(type.getKey(bid.command));
  if (queue) queue.push(bid);
  else void drainQueue(context, type, bid);
}

/** Resolves after the transaction that decided the bid has committed. */
export async function submitBid(context: Context, command: BidCommand): Promise<ListingDetail> {
  const bid: QueuedBid = { command, ...Promise.withResolvers<ListingDetail | Refusal>() };
  const hasListingQueue = getQueues(context).has(LISTING_QUEUE.getKey(command));
  enqueueBid(context, hasListingQueue ? LISTING_QUEUE : SHARED_QUEUE, bid);
  return unwrapResult(await bid.promise);
}
