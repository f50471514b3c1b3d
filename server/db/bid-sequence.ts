import type { PlacedBid } from '@vanity/core/rules/bidding';

/**
 * Each accepted request owns three sequence values: an automatic bid before it, the request itself,
 * and an automatic bid after it. A plain bid therefore keeps its sequence when a round is replayed.
 */
const SEQUENCES_PER_REQUEST = 3;

export function getRequestSequence(requestIndex: number): number {
  return requestIndex * SEQUENCES_PER_REQUEST + 1;
}

export function assignBidSequences(
  requestSequence: number,
  bids: PlacedBid[],
): (PlacedBid & { sequence: number })[] {
  return bids.map((bid, index) => {
    const automaticOffset = index === 0 ? -1 : 1;
    return { ...bid, sequence: requestSequence + (bid.isAutomatic ? automaticOffset : 0) };
  });
}
