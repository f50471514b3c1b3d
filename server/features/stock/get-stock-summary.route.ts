import { addDuration, DAY_MS, getUaeDate } from '@vanity/core/rules/time';
import { sql } from 'kysely';
import { defineRoute } from '../../define.ts';

const DAY_COUNT = 30;

export default defineRoute('GET /v1/me/listings/summary', async ({ db, getNow }, { user }) => {
  const windowStart = addDuration(getNow(), -DAY_COUNT * DAY_MS);
  const statusCounts = await db
    .selectFrom('listings')
    .select(['status', db.fn.countAll<number>().as('listingCount')])
    .where('sellerId', '=', user.id)
    .groupBy('status')
    .execute();
  const dailyViews = await db
    .selectFrom('sellerDailyViews')
    .select(['day', 'viewCount'])
    .where('sellerId', '=', user.id)
    .where('day', '>', getUaeDate(windowStart))
    .execute();
  const dailyBids = await db
    .selectFrom('listings')
    .innerJoin('bids', 'bids.listingId', 'listings.id')
    .select([
      sql<string>`(bids.created_at AT TIME ZONE 'Asia/Dubai')::date`.as('day'),
      db.fn.countAll<number>().as('bidCount'),
    ])
    .where('sellerId', '=', user.id)
    // Skips the lookup in `bids` for listings that cannot have any.
    .where((eb) => eb.or([eb('listings.bidCount', '>', 0), eb('listings.round', '>', 1)]))
    .where('bids.voidedAt', 'is', null)
    .where('bids.createdAt', '>', windowStart)
    .groupBy('day')
    .execute();

  const counts = { draft: 0, active: 0, sold: 0, expired: 0, hidden: 0 };
  for (const { status, listingCount } of statusCounts) counts[status] = listingCount;
  const days = Array.from({ length: DAY_COUNT }, (_, index) => {
    const day = getUaeDate(addDuration(windowStart, (index + 1) * DAY_MS));
    return {
      day,
      viewCount: dailyViews.find((row) => row.day === day)?.viewCount ?? 0,
      bidCount: dailyBids.find((row) => row.day === day)?.bidCount ?? 0,
    };
  });
  return { counts, days };
});
