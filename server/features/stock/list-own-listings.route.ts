import { selectListings } from '../../db/listing-rows.ts';
import { defineRoute } from '../../define.ts';
import { fetchListingPage } from '../../views/listings.ts';

export default defineRoute('GET /v1/me/listings', (context, { user, query }) => {
  let listings = selectListings(context).where('sellerId', '=', user.id);
  if (query.status) listings = listings.where('status', '=', query.status);
  return fetchListingPage(context, listings, query, user);
});
