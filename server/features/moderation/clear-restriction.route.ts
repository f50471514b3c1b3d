import { RefusalError } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { lockUser } from '../../steps/locks.ts';
import { recordDecision } from '../../steps/moderation-log.ts';
import { notifyUsers } from '../../steps/notify.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/users/:id/clear-restriction',
  async (tx, { id, user, body }) => {
    const target = await lockUser(tx, id);
    await recordDecision(tx, {
      moderatorId: user.id,
      action: 'clear_restriction',
      reason: body.reason,
      targetId: id,
      involvedUserIds: [id],
    });
    if (!target.isBuyingRestricted) throw new RefusalError('already_done');
    await tx.db
      .updateTable('users')
      .set({ isBuyingRestricted: false, restrictionClearedAt: tx.getNow() })
      .where('id', '=', id)
      .execute();
    await notifyUsers(tx, [{ userId: id, kind: 'buying_restored', refId: id }]);
    return {};
  },
);
