import { defineTransactionRoute } from '../../define.ts';
import { notifyUsers } from '../../steps/notify.ts';
import { closeProof } from './close-proof.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/proofs/:id/reject',
  async (tx, { id, user, body }) => {
    const { userId, number } = await closeProof(tx, id, 'rejected', {
      moderatorId: user.id,
      reason: body.reason,
    });
    await notifyUsers(tx, [{ userId, kind: 'ownership_rejected', refId: id, number }]);
    return {};
  },
);
