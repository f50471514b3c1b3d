import { RefusalError } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { lockUserListings } from '../../steps/lock-user-listings.ts';
import { lockUser } from '../../steps/locks.ts';
import { recordDecision } from '../../steps/moderation-log.ts';
import { restoreListings } from './restore-listings.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/users/:id/restore',
  async (tx, { id, user, body }) => {
    const target = await lockUser(tx, id);
    await recordDecision(tx, {
      moderatorId: user.id,
      action: 'restore_user',
      reason: body.reason,
      targetId: id,
      involvedUserIds: [id],
    });
    if (target.status === 'active') throw new RefusalError('already_done');
    await tx.db.updateTable('users').set({ status: 'active' }).where('id', '=', id).execute();
    const { ownListings } = await lockUserListings(tx, id);
    await restoreListings(
      tx,
      target,
      ownListings.filter(({ hiddenCause }) => hiddenCause === 'suspension'),
    );
    return {};
  },
);
