import { fetchPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';

export default defineRoute('GET /v1/me/payouts', ({ db }, { user, query }) =>
  fetchPage(
    db.selectFrom('payouts').selectAll().where('sellerId', '=', user.id),
    'sequence',
    query,
  ),
);
