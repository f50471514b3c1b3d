import { VIEW_DEDUPLICATION_WINDOW_MS } from '@vanity/core/rules/limits';
import { addDuration, getUaeDate } from '@vanity/core/rules/time';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { ListingRow } from '../../db/listing-rows.ts';
import { defineRoute } from '../../define.ts';
import { createKeyedHash } from '../../signing.ts';
import { loadListingDetail } from '../../views/listing-detail.ts';
import { findVisibleListing } from '../../views/listings.ts';

/** Returns the new total, or null if this viewer was already counted within the window. */
async function countView(
  context: Context,
  listing: ListingRow,
  viewerKey: string,
): Promise<number | null> {
  const now = context.getNow();
  const { rows } = await sql<{ viewCount: number }>`
    WITH counted AS (
      INSERT INTO listing_views AS seen (listing_id, viewer_hash, viewed_at)
      VALUES (${listing.id}, ${createKeyedHash(context, 'viewer', viewerKey)}, ${now})
      ON CONFLICT (listing_id, viewer_hash) DO UPDATE SET viewed_at = excluded.viewed_at
      WHERE seen.viewed_at <= ${addDuration(now, -VIEW_DEDUPLICATION_WINDOW_MS)}
      RETURNING listing_id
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

export default defineRoute('GET /v1/listings/:id', async (context, { id, user, headers, ip }) => {
  const listing = await findVisibleListing(context, id, user);
  if (listing.status === 'active' && user?.id !== listing.sellerId) {
    const viewerKey = user ? `user:${user.id}` : `device:${String(headers['x-device-id'] ?? ip)}`;
    listing.viewCount = (await countView(context, listing, viewerKey)) ?? listing.viewCount;
  }
  return loadListingDetail(context, listing, user);
});
