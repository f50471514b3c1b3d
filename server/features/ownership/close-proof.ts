import { RefusalError, requireFound } from '@vanity/core/rules/refusal';
import { selectNumberHolders } from '../../db/listing-rows.ts';
import type { Transaction } from '../../db/transaction.ts';
import { findPartyIds } from '../../steps/listing-parties.ts';
import { lockUser } from '../../steps/locks.ts';
import { recordDecision } from '../../steps/moderation-log.ts';

/** Records a moderator's decision on a certificate, and queues the certificate for deletion. */
export async function closeProof(
  tx: Transaction,
  proofId: string,
  status: 'upheld' | 'rejected',
  decision: { moderatorId: string; reason: string },
) {
  const proof = requireFound(
    await tx.db
      .selectFrom('ownershipProofs')
      .selectAll()
      .where('id', '=', proofId)
      .executeTakeFirst(),
  );
  await lockUser(tx, proof.userId);
  const listings = await selectNumberHolders(tx)
    .where('numberKey', '=', proof.numberKey)
    .forNoKeyUpdate()
    .execute();
  const action = status === 'upheld' ? 'uphold_proof' : 'reject_proof';
  await recordDecision(tx, {
    ...decision,
    action,
    targetId: proof.userId,
    number: proof.number,
    involvedUserIds: [proof.userId, ...(await findPartyIds(tx, listings))],
  });
  const closed = await tx.db
    .updateTable('ownershipProofs')
    .set({ status })
    .where('id', '=', proofId)
    .where('status', '=', 'open')
    .returning('id')
    .executeTakeFirst();
  if (!closed) throw new RefusalError('already_done');
  await tx.db
    .updateTable('photos')
    .set({ deleteDueAt: tx.getNow() })
    .where('id', '=', proof.certificateId)
    .execute();
  return proof;
}
