import { selectListings } from '../../db/listing-rows.ts';
import { defineRoute } from '../../define.ts';
import { toListing } from '../../views/listings.ts';

const ENDING_SOON_COUNT = 10;
const NEWEST_COUNT = 24;
const NEWEST_PER_SELLER = 4;
const RECENT_SELLER_COUNT = 100;

export default defineRoute('GET /v1/home', async (context, { user }) => {
  const { db } = context;
  const endingSoon = await selectListings(context)
    .where('searchStatus', '=', 'active')
    .where('endsAt', '>', context.getNow())
    .orderBy('endsAt')
    .orderBy('id')
    .limit(ENDING_SOON_COUNT)
    .execute();

  // Starting from sellers bounds the work, however many listings one of them has just published.
  const recentSellers = db
    .selectFrom('users')
    .select('id')
    .where('lastListedAt', 'is not', null)
    .orderBy('lastListedAt', 'desc')
    .limit(RECENT_SELLER_COUNT);
  const newestIds = db
    .selectFrom(recentSellers.as('seller'))
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('listings')
        .select(['listings.id', 'listedAt'])
        .whereRef('sellerId', '=', 'seller.id')
        .where('status', '=', 'active')
        .where('holdKind', 'is distinct from', 'auction')
        .orderBy('listedAt', 'desc')
        .limit(NEWEST_PER_SELLER)
        .as('recent'),
    )
    .select('recent.id')
    .orderBy('recent.listedAt', 'desc')
    .limit(NEWEST_COUNT);
  const newest = await selectListings(context)
    .where('id', 'in', newestIds)
    .orderBy('listedAt', 'desc')
    .execute();
  return {
    endingSoon: endingSoon.map((row) => toListing(context, row, user)),
    newest: newest.map((row) => toListing(context, row, user)),
  };
});
