import { selectListings } from '../../db/listing-rows.ts';
import { defineRoute } from '../../define.ts';
import { fetchListingPage } from '../../views/listings.ts';

export default defineRoute('GET /v1/users/:id/listings', (context, { id, query, user }) =>
  fetchListingPage(
    context,
    selectListings(context).where('sellerId', '=', id).where('status', '=', 'active'),
    query,
    user,
  ),
);
