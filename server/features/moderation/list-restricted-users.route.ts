import { fetchPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';

export default defineRoute('GET /v1/moderation/restricted-users', ({ db }, { query }) =>
  fetchPage(
    db
      .selectFrom('users')
      .select(['id', 'sequence', 'displayName'])
      .where('isBuyingRestricted', '=', true),
    'sequence',
    query,
    'asc',
  ),
);
