import { getIds } from '../../db/expressions.ts';
import { limitToPage, toPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';
import { selectDuePayouts } from './due-payouts.ts';
import { selectStartedPayouts } from './started-payouts.ts';

const SEQUENCE_COLUMN = 'sellerBalances.sequence';

export default defineRoute('GET /v1/moderation/payouts', async (context, { query }) => {
  const [duePayouts, startedPayouts] = await Promise.all([
    limitToPage(selectDuePayouts(context), SEQUENCE_COLUMN, query, 'asc').execute(),
    limitToPage(selectStartedPayouts(context), SEQUENCE_COLUMN, query, 'asc').execute(),
  ]);
  const startedIds = new Set(getIds(startedPayouts));
  const payouts = [...startedPayouts, ...duePayouts.filter(({ id }) => !startedIds.has(id))]
    .map((payout) => ({ ...payout, isStarted: startedIds.has(payout.id) }))
    .sort((first, second) => first.sequence - second.sequence);
  return toPage(payouts, query.limit, ({ sequence }) => sequence);
});
