import { requireFound } from '@vanity/core/rules/refusal';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { defineRoute } from '../../define.ts';
import { findSharedListing, type SharedListing } from '../../views/shared-listing.ts';
import { renderShareImage } from './render-share-image.ts';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

/** sharp shares libuv's thread pool with password hashing and file reads. */
const limitRendering = pLimit(1);

const imageCache = new LRUCache<string, Buffer, SharedListing>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: (image) => image.length,
  // Without this, evicting an image that is still rendering would fail its requests.
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleImage, { context: listing }) =>
    limitRendering(renderShareImage, listing),
});

export default defineRoute('GET /v1/listings/:id/share.png', async (context, { id }) => {
  const listing = requireFound(await findSharedListing(context, id));
  return {
    content: await imageCache.forceFetch(JSON.stringify(listing), { context: listing }),
    contentType: 'image/png',
    cacheControl: 'public, max-age=600',
  };
});
