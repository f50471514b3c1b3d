import { defineTransactionRoute } from '../../define.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { closeProof } from './close-proof.ts';
import { upholdOwnership } from './uphold-ownership.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/proofs/:id/uphold',
  async (tx, { id, user, body }) => {
    const decision = { moderatorId: user.id, reason: body.reason };
    const { userId, number } = await closeProof(tx, id, 'upheld', decision);
    const outcome = await upholdOwnership(tx, userId, number, decision);
    await notifyUsers(tx, [
      {
        userId,
        kind: outcome === 'verified' ? 'ownership_upheld' : 'ownership_disputed',
        refId: id,
        number,
      },
    ]);
    return {};
  },
);
