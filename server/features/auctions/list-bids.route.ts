import { fetchPage, mapPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';
import { selectBids } from '../../views/bids.ts';
import { findVisibleListing } from '../../views/listings.ts';

export default defineRoute(
  'GET /v1/listings/:id/bids',
  async (context, { id, user, query, translator }) => {
    const { round } = await findVisibleListing(context, id, user);
    const page = await fetchPage(
      selectBids(context).where('listingId', '=', id).where('round', '=', round),
      'sequence',
      query,
    );
    return mapPage(page, (bid) => ({
      ...bid,
      alias: translator.translate('number.bidderAlias', bid),
    }));
  },
);
