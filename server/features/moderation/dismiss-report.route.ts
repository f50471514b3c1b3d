import { RefusalError, requireFound } from '@vanity/core/rules/refusal';
import { selectListings } from '../../db/listing-rows.ts';
import { defineTransactionRoute } from '../../define.ts';
import { findPartyIds } from '../../steps/listing-parties.ts';
import { recordDecision } from '../../steps/moderation-log.ts';

export default defineTransactionRoute(
  'POST /v1/moderation/reports/:id/dismiss',
  async (tx, { id, user, body }) => {
    const report = requireFound(
      await tx.db
        .selectFrom('reports')
        .selectAll()
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirst(),
    );
    const listings = await selectListings(tx).where('id', '=', report.targetId).execute();
    await recordDecision(tx, {
      moderatorId: user.id,
      action: 'dismiss_report',
      reason: body.reason,
      targetId: report.targetId,
      number: report.number,
      involvedUserIds: [report.reportedUserId, ...(await findPartyIds(tx, listings))],
    });
    if (report.status !== 'open') throw new RefusalError('already_done');
    await tx.db.updateTable('reports').set({ status: 'resolved' }).where('id', '=', id).execute();
    return {};
  },
);
