import type { Page, PageQuery } from '@vanity/core/api/definition';
import type { Listing } from '@vanity/core/api/listings';
import { createStepFunction, getMinimumBid, isReserveMet } from '@vanity/core/rules/bidding';
import { isListingVisible, PUBLIC_LISTING_STATUSES } from '@vanity/core/rules/listings';
import { CURRENCY } from '@vanity/core/rules/money';
import { RefusalError } from '@vanity/core/rules/refusal';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { indexById, isAnyOf } from '../db/expressions.ts';
import { selectListings, type ListingRow } from '../db/listing-rows.ts';
import { decodeCursor, mapPage, toPage } from '../db/pagination.ts';
import type { UserRole } from '../db/row-types.ts';
import { getPublicPhotoUrl, getSignedPhotoUrl } from './photos.ts';

export type Viewer = { id: string; role: UserRole } | null;

const MAX_EPOCH_MS = Date.UTC(9999, 0);
const listedPositionSchema = z.tuple([z.int().min(0).max(MAX_EPOCH_MS), z.guid()]);

export function toListing(context: Context, row: ListingRow, viewer: Viewer): Listing {
  const getPhotoUrl = PUBLIC_LISTING_STATUSES.includes(row.status)
    ? getPublicPhotoUrl
    : getSignedPhotoUrl;
  return {
    id: row.id,
    sellerId: row.sellerId,
    type: row.type,
    value: row.value,
    plateCode: row.plateCode,
    region: row.region,
    patterns: row.patterns,
    version: row.version,
    status: row.status,
    saleMode: row.saleMode,
    round: row.round,
    price: row.price,
    startBid: row.startBid,
    highBid: row.highBid,
    minIncrement: row.minIncrement,
    minNextBid:
      row.startBid &&
      getMinimumBid(row.startBid, row.highBid, createStepFunction(row.minIncrement)),
    bidCount: row.bidCount,
    highBidderNumber: row.highBidderNumber,
    reserve: viewer?.id === row.sellerId ? row.reserve : undefined,
    reserveMet: row.reserve === null ? null : isReserveMet(row.highBid, row.reserve),
    endsAt: row.endsAt,
    holdKind: row.holdKind,
    holdExpiresAt: row.holdExpiresAt,
    currency: CURRENCY,
    description: row.description,
    photos: row.photos,
    photoUrls: row.photos.map((photoId) => getPhotoUrl(context, photoId)),
    ownerVerified: row.ownerVerified,
    viewCount: row.viewCount ?? 0,
    listedAt: row.listedAt,
    expiresAt: row.expiresAt,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

export function requireVisible(listing: ListingRow | undefined, viewer: Viewer): ListingRow {
  if (!listing || !isListingVisible(listing, viewer)) throw new RefusalError('not_found');
  return listing;
}

export async function findVisibleListing(
  context: Context,
  listingId: string,
  viewer: Viewer,
): Promise<ListingRow> {
  return requireVisible(
    await selectListings(context).where('id', '=', listingId).executeTakeFirst(),
    viewer,
  );
}

/** Omits the listings that `viewer` may not see. */
export async function loadListings(
  context: Context,
  listingIds: string[],
  viewer: Viewer,
): Promise<Map<string, Listing>> {
  const rows = await selectListings(context).where(isAnyOf('id', listingIds)).execute();
  return indexById(
    rows
      .filter((row) => isListingVisible(row, viewer))
      .map((row) => toListing(context, row, viewer)),
  );
}

/** Fetches one page of `query`, most recently listed first. */
export async function fetchListingPage(
  context: Context,
  query: ReturnType<typeof selectListings>,
  { cursor, limit }: PageQuery,
  viewer: Viewer,
): Promise<Page<Listing>> {
  let remaining = query;
  if (cursor) {
    const [listedAtMs, id] = decodeCursor(cursor, listedPositionSchema);
    remaining = query.where(sql<boolean>`(listed_at, id) < (${new Date(listedAtMs)}, ${id})`);
  }
  // Selecting the ids first allows an index-only scan, which reads no rows that a filter rejects.
  const pageIds = remaining
    .clearSelect()
    .select('id')
    .orderBy('listedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const rows = await selectListings(context)
    .where('id', 'in', pageIds)
    .orderBy('listedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const page = toPage(rows, limit, (row) => [Date.parse(row.listedAt), row.id]);
  return mapPage(page, (row) => toListing(context, row, viewer));
}
