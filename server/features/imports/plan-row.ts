import type { ListingInput } from '@vanity/core/forms/listing-form';
import type { Activation } from '@vanity/core/forms/listing-revision';
import type { SaleMode } from '@vanity/core/rules/listings';
import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import { getDurationMs, MINUTE_MS } from '@vanity/core/rules/time';
import type { ListingStatus } from '@vanity/core/rules/transitions';
import type { ListingRow } from '../../db/listing-rows.ts';
import type { ListingRevision } from '../../steps/revise-listings.ts';
import { checkCellsIntact } from './cell-values.ts';
import type { ListingMatch } from './match-listing.ts';
import type { RowContent } from './parse-listing-row.ts';

export type RowPlan =
  | { outcome: 'created'; input: ListingInput }
  | { outcome: 'updated'; revision: ListingRevision }
  | { outcome: 'unchanged'; listing: ListingRow };

const ACTIVATION_BY_STATUS: Partial<Record<ListingStatus, Activation>> = {
  draft: 'publish',
  expired: 'relist',
};

/** The form drops the terms of the other sale mode. In a file, that would silently lose a cell. */
function resolveSaleMode(
  content: RowContent,
  listing: ListingRow | null,
): (RowContent & { saleMode: SaleMode }) | Refusal {
  const { price, ...otherContent } = content;
  if (content.saleMode === 'auction' && price && !content.startBid)
    return { ...otherContent, saleMode: 'auction', startBid: price };

  const hasAuctionTerms = Boolean(
    content.startBid ?? content.reserve ?? content.minIncrement ?? content.endsAt,
  );
  if (hasAuctionTerms && (price || content.saleMode === 'fixed'))
    return { code: 'mixed_sale_terms' };
  const saleMode = content.saleMode ?? listing?.saleMode ?? (hasAuctionTerms ? 'auction' : 'fixed');
  if (saleMode === 'auction' && price) return { code: 'not_fixed_price', field: 'price' };
  if (saleMode === 'fixed' && hasAuctionTerms) return { code: 'not_an_auction' };
  return { ...content, saleMode };
}

/** Removes what a spreadsheet does not preserve: control characters and the kind of line break. */
function toComparableText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/(?!\n)[\p{Control}\p{Noncharacter_Code_Point}\ufffd]/gu, '')
    .trim();
}

/** Returns the part of `content` that differs from `listing`. */
function getChangedContent(content: RowContent, listing: ListingRow): RowContent {
  const { endsAt, description, ...patch }: RowContent = content;
  for (const field of ['saleMode', 'price', 'startBid', 'reserve', 'minIncrement'] as const) {
    if (patch[field] === listing[field]) delete patch[field];
  }
  // A spreadsheet shows, and may save, a time without its seconds.
  const isEndChanged =
    endsAt && (!listing.endsAt || Math.abs(getDurationMs(endsAt, listing.endsAt)) >= MINUTE_MS);
  const isDescriptionChanged =
    description && toComparableText(description) !== toComparableText(listing.description);
  return {
    ...patch,
    ...(isEndChanged && { endsAt }),
    ...(isDescriptionChanged && { description }),
  };
}

export function planRow(
  { number, listing }: ListingMatch,
  rowContent: RowContent,
  shouldPublish: boolean,
): RowPlan | Refusal {
  const content = resolveSaleMode(rowContent, listing);
  if (isRefusal(content)) return content;
  const patch = listing ? getChangedContent(content, listing) : content;
  const descriptionRefusal = checkCellsIntact({ description: patch.description ?? '' });
  if (descriptionRefusal) return descriptionRefusal;
  if (!listing) return { outcome: 'created', input: { ...number, ...content } };

  const activation = shouldPublish ? (ACTIVATION_BY_STATUS[listing.status] ?? null) : null;
  if (!activation && Object.keys(patch).length === 0) return { outcome: 'unchanged', listing };
  if (listing.status === 'sold') return { code: 'number_already_sold' };
  return { outcome: 'updated', revision: { listing, patch, activation } };
}
