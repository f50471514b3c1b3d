import { defineRoute } from '../../define.ts';
import { fetchListingPage } from '../../views/listings.ts';
import { selectOwnListings } from './own-listings.ts';

export default defineRoute('GET /v1/me/listings', (context, { user, query }) =>
  fetchListingPage(context, selectOwnListings(context, user.id, query), query, user),
);
