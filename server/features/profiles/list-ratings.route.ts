import { fetchPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';

export default defineRoute('GET /v1/users/:id/ratings', ({ db }, { id, query }) => {
  const ratings = db
    .selectFrom('ratings')
    .innerJoin('users', 'users.id', 'ratings.raterId')
    .select([
      'ratings.id',
      'ratings.sequence',
      'stars',
      'comment',
      'ratings.createdAt',
      'displayName as raterName',
    ])
    .where('sellerId', '=', id);
  return fetchPage(ratings, 'ratings.sequence', query);
});
