import { fetchPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';

export default defineRoute('GET /v1/me/blocks', ({ db }, { user, query }) => {
  const blocks = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['id', 'displayName', 'blocks.sequence'])
    .where('blockerId', '=', user.id);
  return fetchPage(blocks, 'blocks.sequence', query);
});
