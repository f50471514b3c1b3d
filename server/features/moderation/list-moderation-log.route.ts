import { fetchPage, mapPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';

export default defineRoute('GET /v1/moderation/log', async ({ db }, { query }) => {
  const entries = db
    .selectFrom('moderationLog')
    .leftJoin('users as moderator', 'moderator.id', 'moderatorId')
    .leftJoin('users as target', 'target.id', 'targetId')
    .leftJoin('listings', 'listings.id', 'targetId')
    .selectAll('moderationLog')
    .select([
      'moderator.displayName as moderatorName',
      'target.displayName as userName',
      'target.status as userStatus',
      'target.deletedAt',
      'hiddenCause',
    ]);
  return mapPage(await fetchPage(entries, 'moderationLog.sequence', query), (entry) => ({
    ...entry,
    canUndo:
      (entry.action === 'hide_listing' && entry.hiddenCause === 'moderation') ||
      (entry.action === 'suspend_user' && entry.userStatus === 'suspended' && !entry.deletedAt),
  }));
});
