import Big from 'big.js';
import {
  ANTI_SNIPING_EXTENSION_MS,
  ANTI_SNIPING_WINDOW_MS,
  DEFAULT_BID_STEP_RATE,
  DEFAULT_MIN_BID_STEP,
  LARGE_BID_FACTOR,
  MAX_PRICE,
} from './limits.ts';
import { addMoney, getLargerAmount, getSmallerAmount, toMoney, type Money } from './money.ts';
import type { Refusal } from './refusal.ts';
import { addDuration, getDurationMs, type Timestamp } from './time.ts';

export type StepFunction = (currentPrice: Money) => Money;

export interface AuctionTerms {
  startBid: Money;
  reserve: Money | null;
}

export interface Leader {
  bidderId: string;
  price: Money;
  /** The most that this bidder will pay. It equals `price` if they set no maximum. */
  maximum: Money;
}

export interface BidRequest {
  bidderId: string;
  amount: Money;
  kind: 'plain' | 'maximum';
}

export interface PlacedBid {
  bidderId: string;
  amount: Money;
  isAutomatic: boolean;
}

export interface BidOutcome {
  leader: Leader;
  /** The zero to two bids that the request adds to the public history, oldest first. */
  bids: PlacedBid[];
}

export function getLeader(listing: {
  highBidderId: string | null;
  highBid: Money | null;
  highMaximum: Money | null;
}): Leader | null {
  const { highBidderId: bidderId, highBid: price, highMaximum: maximum } = listing;
  return bidderId && price && maximum ? { bidderId, price, maximum } : null;
}

export function createStepFunction(minIncrement: Money | null): StepFunction {
  if (minIncrement !== null) return () => minIncrement;
  return (price) =>
    getLargerAmount(
      Big(price).times(DEFAULT_BID_STEP_RATE).toFixed(2, Big.roundUp),
      DEFAULT_MIN_BID_STEP,
    );
}

function addStep(amount: Money, getStep: StepFunction): Money {
  return addMoney(amount, getStep(amount));
}

export function getMinimumBid(
  startBid: Money,
  highBid: Money | null,
  getStep: StepFunction,
): Money {
  return highBid === null ? startBid : addStep(highBid, getStep);
}

/** `ownMaximum` is the bidder's current maximum if they lead, and null otherwise. */
export function checkBidAmount(
  { amount, kind }: Omit<BidRequest, 'bidderId'>,
  minimum: Money,
  ownMaximum: Money | null,
): Refusal | null {
  if (Big(amount).lt(minimum)) return { code: 'bid_too_low', field: 'amount', minimum };
  if (kind === 'maximum' && ownMaximum !== null && Big(amount).lte(ownMaximum)) {
    return { code: 'maximum_not_raised', field: 'amount', maximum: ownMaximum };
  }
  return null;
}

/** Returns what a maximum bids: `targetPrice` capped at `maximum`, or the reserve if it is covered. */
function getAutomaticPrice(targetPrice: Money, maximum: Money, reserve: Money | null): Money {
  const price = getSmallerAmount(targetPrice, maximum);
  return reserve !== null && Big(maximum).gte(reserve) ? getLargerAmount(price, reserve) : price;
}

/** Applies an accepted request. Replaying accepted requests in order rebuilds an auction. */
export function applyBid(
  terms: AuctionTerms,
  leader: Leader | null,
  request: BidRequest,
  getStep: StepFunction,
): BidOutcome {
  const { bidderId, amount } = request;
  const isAutomatic = request.kind === 'maximum';
  const getLeadingPrice = (targetPrice: Money) =>
    isAutomatic ? getAutomaticPrice(targetPrice, amount, terms.reserve) : amount;

  if (leader === null) {
    const price = getLeadingPrice(terms.startBid);
    return {
      leader: { bidderId, price, maximum: amount },
      bids: [{ bidderId, amount: price, isAutomatic }],
    };
  }

  if (leader.bidderId === bidderId) {
    const price = getLargerAmount(leader.price, getLeadingPrice(leader.price));
    const isSecretRaise = isAutomatic && Big(price).eq(leader.price);
    return {
      leader: { bidderId, price, maximum: getLargerAmount(leader.maximum, amount) },
      bids: isSecretRaise ? [] : [{ bidderId, amount: price, isAutomatic }],
    };
  }

  // The earlier of two equal amounts leads.
  if (Big(amount).lte(leader.maximum)) {
    const answer = getAutomaticPrice(addStep(amount, getStep), leader.maximum, terms.reserve);
    const price = getLargerAmount(leader.price, answer);
    return {
      leader: { ...leader, price },
      bids: [
        { bidderId, amount, isAutomatic },
        { bidderId: leader.bidderId, amount: price, isAutomatic: true },
      ],
    };
  }

  const price = getLeadingPrice(addStep(leader.maximum, getStep));
  const finalRivalBids = Big(leader.maximum).gt(leader.price)
    ? [{ bidderId: leader.bidderId, amount: leader.maximum, isAutomatic: true }]
    : [];
  return {
    leader: { bidderId, price, maximum: amount },
    bids: [...finalRivalBids, { bidderId, amount: price, isAutomatic }],
  };
}

/** Decides a plain bid or a maximum. */
export function decideBid(
  terms: AuctionTerms,
  leader: Leader | null,
  request: BidRequest,
  getStep: StepFunction,
): BidOutcome | Refusal {
  const minimum = getMinimumBid(terms.startBid, leader?.price ?? null, getStep);
  const ownMaximum = leader?.bidderId === request.bidderId ? leader.maximum : null;
  return checkBidAmount(request, minimum, ownMaximum) ?? applyBid(terms, leader, request, getStep);
}

export function isInAntiSnipingWindow(endsAt: Timestamp, now: Timestamp): boolean {
  return getDurationMs(now, endsAt) <= ANTI_SNIPING_WINDOW_MS;
}

export function getEndAfterBid(endsAt: Timestamp, now: Timestamp): Timestamp {
  return isInAntiSnipingWindow(endsAt, now)
    ? addDuration(endsAt, ANTI_SNIPING_EXTENSION_MS)
    : endsAt;
}

export function isReserveMet(highBid: Money | null, reserve: Money | null): boolean {
  return highBid !== null && (reserve === null || Big(highBid).gte(reserve));
}

export function isLargeBid(amount: Money, minimum: Money): boolean {
  return Big(amount).gte(Big(minimum).times(LARGE_BID_FACTOR));
}

/** Returns the minimum and up to two round amounts above it. */
export function suggestBidAmounts(minimum: Money): Money[] {
  const roundUp = (amount: Big) => toMoney(amount.prec(2, Big.roundUp).round(0, Big.roundUp));
  const second = roundUp(Big(minimum).times('1.02'));
  const third = roundUp(Big(second).times('1.05'));
  return [minimum, second, third].filter((amount) => Big(amount).lte(MAX_PRICE));
}
