import { isRefusal, RefusalError } from '@vanity/core/rules/refusal';
import { parseSearchText } from '@vanity/core/rules/search-text';
import { selectListings } from '../../db/listing-rows.ts';
import { mapPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';
import { fetchListingPage, toListing } from '../../views/listings.ts';
import { findListings } from './find-listings.ts';

export default defineRoute('GET /v1/listings', async (context, { query, user, translator }) => {
  const text = parseSearchText(query.q ?? '');
  if (isRefusal(text))
    return { items: [], nextCursor: null, hint: translator.describeRefusal(text) };
  try {
    return mapPage(await findListings(context, query, text), (row) =>
      toListing(context, row, user),
    );
  } catch (error) {
    if (error instanceof RefusalError || query.cursor) throw error;
    context.reportError(error, user?.id);
    const searchable = selectListings(context).where('searchStatus', '=', 'active');
    const { items } = await fetchListingPage(
      context,
      query.type ? searchable.where('type', '=', query.type) : searchable,
      query,
      user,
    );
    return { items, nextCursor: null, isFallback: true };
  }
});
