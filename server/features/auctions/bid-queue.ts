import type { ListingDetail } from '@vanity/core/api/listings';
import { unwrapResult, type Refusal } from '@vanity/core/rules/refusal';
import { defineServerState, type Context } from '../../context.ts';
import type { BidCommand } from './bid-batch.ts';
import { placeBids } from './place-bids.ts';

/** Bids wait in memory and use at most this many connections, which leaves the pool for browsing. */
const QUEUE_COUNT = 2;
const MAX_BATCH_SIZE = 200;

interface QueuedBid extends PromiseWithResolvers<ListingDetail | Refusal> {
  command: BidCommand;
}

interface BidQueue {
  waiting: QueuedBid[];
  isDraining: boolean;
}

const getQueues = defineServerState(() => new Map<number, BidQueue>());

async function processBatch(context: Context, batch: QueuedBid[]): Promise<void> {
  try {
    const results = await placeBids(
      context,
      batch.map(({ command }) => command),
    );
    for (const [index, result] of results.entries()) batch[index]?.resolve(result);
  } catch (error) {
    // Retrying singly confines the failure to the bid that caused it.
    for (const queued of batch) {
      if (batch.length === 1) queued.reject(error);
      else await processBatch(context, [queued]);
    }
  }
}

async function drainQueue(context: Context, queue: BidQueue): Promise<void> {
  queue.isDraining = true;
  while (queue.waiting.length > 0)
    await processBatch(context, queue.waiting.splice(0, MAX_BATCH_SIZE));
  queue.isDraining = false;
}

/** Resolves after the transaction that decided the bid has committed. */
export async function submitBid(context: Context, command: BidCommand): Promise<ListingDetail> {
  const queues = getQueues(context);
  const queueIndex = Number.parseInt(command.listingId.slice(0, 4), 16) % QUEUE_COUNT;
  const queue = queues.get(queueIndex) ?? { waiting: [], isDraining: false };
  queues.set(queueIndex, queue);
  const queued: QueuedBid = { command, ...Promise.withResolvers<ListingDetail | Refusal>() };
  queue.waiting.push(queued);
  if (!queue.isDraining) void drainQueue(context, queue);
  return unwrapResult(await queued.promise);
}
