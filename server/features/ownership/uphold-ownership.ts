import {
  CLAIM_RESERVATION_DURATION_MS,
  OWNERSHIP_PROOF_LIFETIME_MS,
} from '@vanity/core/rules/limits';
import { getNumberKey, type VanityNumber } from '@vanity/core/rules/numbers';
import { addDuration } from '@vanity/core/rules/time';
import { selectNumberHolders } from '../../db/listing-rows.ts';
import type { Transaction } from '../../db/transaction.ts';
import { disputeListingTransfer } from '../../steps/disputes.ts';
import { hideOffendingListing } from '../../steps/hide-listings.ts';
import { updateListing } from '../../steps/listing-writes.ts';
import { recordDecision } from '../../steps/moderation-log.ts';

/** Accepts a proof of ownership. `moderatorId` is null when the proof is an SMS code. */
export async function upholdOwnership(
  tx: Transaction,
  ownerId: string,
  number: VanityNumber,
  decision: { moderatorId: string | null; reason: string },
): Promise<'verified' | 'disputed'> {
  const numberKey = getNumberKey(number);
  const listing = await selectNumberHolders(tx)
    .where('numberKey', '=', numberKey)
    .forNoKeyUpdate()
    .executeTakeFirst();

  if (listing?.sellerId === ownerId) {
    await updateListing(tx, listing, { ownerVerified: true });
  } else if (listing?.isInTransfer) {
    // The claimant may be the buyer after a transfer that neither side has confirmed yet.
    await disputeListingTransfer(tx, listing, 'ownership_claim');
    return 'disputed';
  } else if (listing) {
    await recordDecision(tx, {
      ...decision,
      action: 'hide_listing',
      targetId: listing.id,
      number,
      involvedUserIds: [ownerId],
    });
    await hideOffendingListing(tx, listing);
    if (listing.ownerVerified) await updateListing(tx, listing, { ownerVerified: false });
  }

  const now = tx.getNow();
  const isClaim = listing !== undefined && listing.sellerId !== ownerId;
  const proof = {
    userId: ownerId,
    ...(isClaim && { reservedUntil: addDuration(now, CLAIM_RESERVATION_DURATION_MS) }),
    expiresAt: addDuration(now, OWNERSHIP_PROOF_LIFETIME_MS),
  };
  await tx.db
    .insertInto('verifiedOwners')
    .values({ numberKey, ...proof })
    .onConflict((conflict) => conflict.column('numberKey').doUpdateSet(proof))
    .execute();
  return 'verified';
}
