import { addDuration, DAY_MS, getUaeDate } from '@vanity/core/rules/time';
import { LISTING_STATUSES } from '@vanity/core/rules/transitions';
import { isAnyOf } from '../../db/expressions.ts';
import { defineRoute } from '../../define.ts';

const DAY_COUNT = 30;

export default defineRoute('GET /v1/me/listings/summary', async ({ db, getNow }, { user }) => {
  const now = getNow();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
    getUaeDate(addDuration(now, (index + 1 - DAY_COUNT) * DAY_MS)),
  );
  const counterNames = [
    ...LISTING_STATUSES.map((status) => `listings:${status}`),
    ...dates.map((day) => `bids:${day}`),
  ];
  // Triggers in 008-stock.sql maintain these counters.
  const counters = await db
    .selectFrom('sellerCounters')
    .select(['name', db.fn.sum<number>('value').as('total')])
    .where('sellerId', '=', user.id)
    .where(isAnyOf('name', counterNames))
    .groupBy('name')
    .execute();
  const dailyViews = await db
    .selectFrom('sellerDailyViews')
    .select(['day', 'viewCount'])
    .where('sellerId', '=', user.id)
    .where(isAnyOf('day', dates))
    .execute();

  const totalsByName = new Map(counters.map(({ name, total }) => [name, total]));
  const counts = { draft: 0, active: 0, sold: 0, expired: 0, hidden: 0 };
  for (const status of LISTING_STATUSES)
    counts[status] = totalsByName.get(`listings:${status}`) ?? 0;
  const days = dates.map((day) => ({
    day,
    viewCount: dailyViews.find((row) => row.day === day)?.viewCount ?? 0,
    bidCount: totalsByName.get(`bids:${day}`) ?? 0,
  }));
  return { counts, days };
});
