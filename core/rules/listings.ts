import { checkCanPurchase, type Buyer } from './accounts.ts';
import {
  AUCTION_DURATION_TOLERANCE_MS,
  MAX_AUCTION_DURATION_MS,
  MIN_AUCTION_DURATION_MS,
} from './limits.ts';
import type { Money } from './money.ts';
import type { Refusal } from './refusal.ts';
import { getDurationMs, type Timestamp } from './time.ts';
import { checkTransition, LISTING_TRANSITIONS, type ListingStatus } from './transitions.ts';

export const SALE_MODES = ['fixed', 'auction'] as const;
export type SaleMode = (typeof SALE_MODES)[number];

/** A `checkout` hold expires by time. The others last until their order is paid or cancelled. */
export const HOLD_KINDS = ['checkout', 'auction', 'offer', 'reservation'] as const;
type HoldKind = (typeof HOLD_KINDS)[number];

export const PUBLIC_LISTING_STATUSES: readonly ListingStatus[] = ['active', 'sold', 'expired'];

export interface ListingState {
  sellerId: string;
  status: ListingStatus;
  saleMode: SaleMode;
  bidCount: number;
  endsAt: Timestamp | null;
  holdKind: HoldKind | null;
  holdExpiresAt: Timestamp | null;
}

export function getShownPrice(listing: {
  price: Money | null;
  highBid: Money | null;
  startBid: Money | null;
}): Money | null {
  return listing.price ?? listing.highBid ?? listing.startBid;
}

export function isListingVisible(
  listing: Pick<ListingState, 'sellerId' | 'status'>,
  viewer: { id: string; role: 'user' | 'moderator' } | null,
): boolean {
  if (PUBLIC_LISTING_STATUSES.includes(listing.status) || viewer?.id === listing.sellerId)
    return true;
  return listing.status === 'hidden' && viewer?.role === 'moderator';
}

export function isHeld(listing: ListingState, now: Timestamp): boolean {
  return (
    listing.holdKind !== null && (listing.holdExpiresAt === null || now < listing.holdExpiresAt)
  );
}

function hasAuctionEnded(listing: ListingState, now: Timestamp): boolean {
  return listing.endsAt !== null && now >= listing.endsAt;
}

export function checkIsAvailable(listing: ListingState, now: Timestamp): Refusal | null {
  if (listing.status !== 'active') return { code: 'listing_not_active' };
  if (hasAuctionEnded(listing, now)) return { code: 'auction_ended' };
  return isHeld(listing, now) ? { code: 'listing_held' } : null;
}

export function checkCanBid(listing: ListingState, bidder: Buyer, now: Timestamp): Refusal | null {
  if (listing.saleMode !== 'auction') return { code: 'not_an_auction' };
  return checkCanPurchase(bidder, listing.sellerId) ?? checkIsAvailable(listing, now);
}

export function checkCanBuy(listing: ListingState, buyer: Buyer, now: Timestamp): Refusal | null {
  if (listing.saleMode !== 'fixed') return { code: 'not_fixed_price' };
  return checkCanPurchase(buyer, listing.sellerId) ?? checkIsAvailable(listing, now);
}

export function checkAcceptsOffers(listing: ListingState, now: Timestamp): Refusal | null {
  return (
    checkIsAvailable(listing, now) ?? (listing.bidCount > 0 ? { code: 'offers_closed' } : null)
  );
}

/** Covers the sale mode, the prices, the reserve and the end time. */
export function checkCanChangeTerms(listing: ListingState, now: Timestamp): Refusal | null {
  if (listing.status !== 'active') return null;
  if (listing.bidCount > 0) return { code: 'listing_has_bids' };
  return isHeld(listing, now) ? { code: 'listing_held' } : null;
}

export function checkCanEdit(listing: Pick<ListingState, 'status'>): Refusal | null {
  const isFinal = listing.status === 'sold' || listing.status === 'hidden';
  return isFinal ? { code: 'listing_not_editable' } : null;
}

/** Covers both "end early" and "mark sold". */
export function checkCanWithdraw(listing: ListingState, now: Timestamp): Refusal | null {
  return (
    checkTransition(LISTING_TRANSITIONS.expire, listing.status) ?? checkCanChangeTerms(listing, now)
  );
}

export function checkAuctionEnd(endsAt: Timestamp, now: Timestamp): Refusal | null {
  const durationMs = getDurationMs(now, endsAt);
  const isInRange =
    durationMs >= MIN_AUCTION_DURATION_MS - AUCTION_DURATION_TOLERANCE_MS &&
    durationMs <= MAX_AUCTION_DURATION_MS + AUCTION_DURATION_TOLERANCE_MS;
  return isInRange ? null : { code: 'invalid_auction_end', field: 'endsAt' };
}
