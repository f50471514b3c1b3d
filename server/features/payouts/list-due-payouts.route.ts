import { fetchPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';
import { selectDuePayouts } from './due-payouts.ts';

export default defineRoute('GET /v1/moderation/payouts', (context, { query }) =>
  fetchPage(selectDuePayouts(context), 'sellerBalances.sequence', query, 'asc'),
);
