import { MAX_SAVED_LISTINGS, MAX_SAVED_SEARCHES } from '@vanity/core/rules/limits';
import { getShownPrice } from '@vanity/core/rules/listings';
import { RefusalError, unwrapResult } from '@vanity/core/rules/refusal';
import { parseSearchText } from '@vanity/core/rules/search-text';
import { sql } from 'kysely';
import { defineTransactionRoute } from '../../define.ts';
import { lockUser } from '../../steps/locks.ts';
import { findVisibleListing, toListing } from '../../views/listings.ts';
import { hashSavedSearchFeatures } from './saved-search-features.ts';

export default defineTransactionRoute(
  'POST /v1/wishlist',
  async (tx, { user, body: { listingId, savedQuery } }) => {
    if (!listingId && !savedQuery) throw new RefusalError('missing_field', { field: 'listingId' });
    if (listingId && savedQuery) throw new RefusalError('invalid_field', { field: 'savedQuery' });
    const text = unwrapResult(parseSearchText(savedQuery?.q ?? ''));
    await lockUser(tx, user.id);
    const listing = listingId
      ? toListing(tx, await findVisibleListing(tx, listingId, null), user)
      : null;

    const itemsOfKind = tx.db
      .selectFrom('wishlistItems')
      .where('userId', '=', user.id)
      .where('listingId', listing ? 'is not' : 'is', null);
    const isSameItem = listing
      ? sql<boolean>`listing_id = ${listingId}`
      : sql<boolean>`saved_query = ${savedQuery}`;
    const existingItem = await itemsOfKind.selectAll().where(isSameItem).executeTakeFirst();
    if (existingItem) return { ...existingItem, listing };

    const maximum = listing ? MAX_SAVED_LISTINGS : MAX_SAVED_SEARCHES;
    const { itemCount } = await itemsOfKind
      .select((eb) => eb.fn.countAll<number>().as('itemCount'))
      .executeTakeFirstOrThrow();
    if (itemCount >= maximum) throw new RefusalError('wishlist_full', { maximum });
    const item = await tx.db
      .insertInto('wishlistItems')
      .values({
        userId: user.id,
        listingId,
        savedQuery,
        featureHashes: savedQuery && hashSavedSearchFeatures(savedQuery, text),
        savedPrice: listing && getShownPrice(listing),
        createdAt: tx.getNow(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ...item, listing };
  },
);
