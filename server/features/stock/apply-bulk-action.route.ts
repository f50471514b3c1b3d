import { pickNumber, type VanityNumber } from '@vanity/core/rules/numbers';
import { RefusalError, type Refusal } from '@vanity/core/rules/refusal';
import { indexById, isAnyOf } from '../../db/expressions.ts';
import { runIdempotentTransaction } from '../../db/idempotency.ts';
import { selectListings } from '../../db/listing-rows.ts';
import type { Transaction } from '../../db/transaction.ts';
import { defineRoute } from '../../define.ts';
import { getChunkIdempotency, splitIntoChunks } from '../../steps/chunks.ts';
import { lockActiveUser } from '../../steps/locks.ts';
import { toRowError } from '../../views/row-errors.ts';
import { createBulkAction, type BulkAction, type BulkRequest } from './bulk-actions.ts';
import { findOwnListingIds } from './own-listings.ts';

interface RefusedListing {
  listingId: string;
  number: VanityNumber | null;
  refusal: Refusal;
}

async function resolveSelection(
  tx: Transaction,
  sellerId: string,
  { listingIds, filter }: BulkRequest,
): Promise<string[]> {
  if (listingIds && filter) throw new RefusalError('invalid_field', { field: 'filter' });
  if (filter) return findOwnListingIds(tx, sellerId, filter);
  if (!listingIds) throw new RefusalError('missing_field', { field: 'listingIds' });
  return [...new Set(listingIds)];
}

async function applyToChunk(
  tx: Transaction,
  sellerId: string,
  listingIds: string[],
  applyAction: BulkAction,
): Promise<RefusedListing[]> {
  const seller = await lockActiveUser(tx, sellerId);
  const listings = await selectListings(tx)
    .where(isAnyOf('id', listingIds))
    .where('sellerId', '=', sellerId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const refusals = await applyAction(tx, seller, listings);
  const listingsById = indexById(listings);
  return listingIds.flatMap((listingId): RefusedListing[] => {
    const listing = listingsById.get(listingId);
    if (!listing) return [{ listingId, number: null, refusal: { code: 'not_found' } }];
    const refusal = refusals.get(listingId);
    return refusal ? [{ listingId, number: pickNumber(listing), refusal }] : [];
  });
}

export default defineRoute('POST /v1/me/listings/bulk', async (context, request) => {
  const { user, body, idempotency, translator } = request;
  const applyAction = createBulkAction(body);
  // The selection is stored under the request's key, so that a retry has the same chunks.
  const listingIds = await runIdempotentTransaction(context, idempotency, (tx) =>
    resolveSelection(tx, user.id, body),
  );
  const refused: RefusedListing[] = [];
  for (const [chunkIndex, chunk] of splitIntoChunks(listingIds).entries()) {
    const refusedInChunk = await runIdempotentTransaction(
      context,
      getChunkIdempotency(idempotency, chunkIndex),
      (tx) => applyToChunk(tx, user.id, chunk, applyAction),
    );
    refused.push(...refusedInChunk);
  }
  return {
    changedCount: listingIds.length - refused.length,
    refused: refused.map(({ refusal, ...listing }) => ({
      ...listing,
      error: toRowError(translator, refusal),
    })),
  };
});
