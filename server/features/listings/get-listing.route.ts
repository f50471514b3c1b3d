import { VIEW_DEDUPLICATION_WINDOW_MS } from '@vanity/core/rules/limits';
import { addDuration, getUaeDate } from '@vanity/core/rules/time';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { ListingRow } from '../../db/listing-rows.ts';
import { defineRoute, type RouteRequest } from '../../define.ts';
import { createKeyedHash } from '../../signing.ts';
import { loadListingDetail } from '../../views/listing-detail.ts';
import { findVisibleListing } from '../../views/listings.ts';

/** Returns the new total, or null if any of `viewerKeys` was already counted within the window. */
async function countView(
  context: Context,
  listing: ListingRow,
  viewerKeys: string[],
): Promise<number | null> {
  const now = context.getNow();
  const windowStart = addDuration(now, -VIEW_DEDUPLICATION_WINDOW_MS);
  const viewerHashes = viewerKeys.map((key) => createKeyedHash(context, 'viewer', key));
  // NOT EXISTS keeps a repeated view read-only. The conflict condition covers concurrent views.
  const { rows } = await sql<{ viewCount: number }>`
    WITH recorded AS (
      INSERT INTO listing_views AS seen (listing_id, viewer_hash, viewed_at)
      SELECT ${listing.id}, unnest(${viewerHashes}::text[]), ${now}
      WHERE NOT EXISTS (
        SELECT FROM listing_views WHERE listing_id = ${listing.id}
          AND viewer_hash = ANY(${viewerHashes}) AND viewed_at > ${windowStart})
      ON CONFLICT (listing_id, viewer_hash) DO UPDATE SET viewed_at = excluded.viewed_at
      WHERE seen.viewed_at <= ${windowStart}
      RETURNING listing_id
    ), counted AS (
      SELECT listing_id FROM recorded GROUP BY listing_id HAVING count(*) = ${viewerHashes.length}
    ), daily AS (
      INSERT INTO seller_daily_views AS total (seller_id, day, view_count)
      SELECT ${listing.sellerId}, ${getUaeDate(now)}, 1 FROM counted
      ON CONFLICT (seller_id, day) DO UPDATE SET view_count = total.view_count + 1
    )
    INSERT INTO listing_view_totals AS total (listing_id, view_count)
    SELECT listing_id, 1 FROM counted
    ON CONFLICT (listing_id) DO UPDATE SET view_count = total.view_count + 1
    RETURNING view_count`.execute(context.db);
  return rows[0]?.viewCount ?? null;
}

/** A signed-in viewer also has their device's key, so signing in does not count a second view. */
function getViewerKeys({ user, headers, ip }: RouteRequest<'GET /v1/listings/:id'>): string[] {
  const deviceId = headers['x-device-id'];
  const viewerKeys = [];
  if (user) viewerKeys.push(`user:${user.id}`);
  if (deviceId) viewerKeys.push(`device:${String(deviceId)}`);
  return viewerKeys.length > 0 ? viewerKeys : [`address:${ip}`];
}

export default defineRoute('GET /v1/listings/:id', async (context, request) => {
  const { id, user } = request;
  const listing = await findVisibleListing(context, id, user);
  if (listing.status === 'active' && user?.id !== listing.sellerId) {
    listing.viewCount =
      (await countView(context, listing, getViewerKeys(request))) ?? listing.viewCount;
  }
  return loadListingDetail(context, listing, user);
});
