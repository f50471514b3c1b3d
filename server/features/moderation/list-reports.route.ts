import { fetchPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';

export default defineRoute('GET /v1/moderation/reports', ({ db }, { user, query }) => {
  const reports = db
    .selectFrom('reports')
    .innerJoin('users as reporter', 'reporter.id', 'reporterId')
    .innerJoin('users as reported', 'reported.id', 'reportedUserId')
    .selectAll('reports')
    .select(['reporter.displayName as reporterName', 'reported.displayName as reportedUserName'])
    .where('reports.status', '=', 'open')
    // A reported moderator must not learn who reported them.
    .where('reportedUserId', '<>', user.id);
  return fetchPage(reports, 'reports.sequence', query, 'asc');
});
