import { useIsFocused } from '@react-navigation/native';
import type { Bid } from '@vanity/core/api/auctions';
import type { ListingDetail } from '@vanity/core/api/listings';
import type { ListingFrame } from '@vanity/core/api/live';
import { SECOND_MS } from '@vanity/core/rules/time';
import { throttle } from 'es-toolkit/function';
import { useEffect, useMemo, useState } from 'react';
import { subscribeToFrames, watchListing } from './live-channel.ts';
import { useApiQuery, useFallbackPolling, type QueryState } from './queries.ts';
import { invalidateEndpoints } from './query-client.ts';

/** In a busy auction every frame can miss bids, and all of its watchers would refetch together. */
const refetchBidsThrottled = throttle(
  () => invalidateEndpoints('GET /v1/listings/:id/bids'),
  3 * SECOND_MS,
);

function useListingFrame(listingId: string): ListingFrame | null {
  const [frame, setFrame] = useState<ListingFrame | null>(null);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const unsubscribe = subscribeToFrames((received) => {
      if (received.type === 'listing' && received.listingId === listingId) setFrame(received);
      if (received.type === 'listing_unavailable' && received.listingId === listingId)
        invalidateEndpoints('GET /v1/listings/:id');
    });
    const stopWatching = watchListing(listingId);
    return () => {
      unsubscribe();
      stopWatching();
    };
  }, [listingId, isFocused]);
  return frame?.listingId === listingId ? frame : null;
}

/** Returns the fetched listing, overlaid with its latest live frame when that is newer. */
export function useLiveListing(
  id: string,
): QueryState<ListingDetail> & { latestBids: Bid[] | null } {
  const query = useApiQuery('GET /v1/listings/:id', { id }, useFallbackPolling());
  const frame = useListingFrame(id);
  const fetched = query.data;
  const newerFrame = fetched && frame && frame.version > fetched.version ? frame : null;

  // A frame describes new bids completely. Any other change may involve fields that it lacks.
  const hasOnlyNewBids =
    newerFrame &&
    fetched &&
    newerFrame.bidCount > fetched.bidCount &&
    newerFrame.round === fetched.round &&
    newerFrame.status === fetched.status &&
    newerFrame.holdKind === fetched.holdKind;
  const versionToFetch = hasOnlyNewBids ? undefined : newerFrame?.version;
  useEffect(() => {
    if (versionToFetch) invalidateEndpoints('GET /v1/listings/:id');
  }, [versionToFetch]);

  const data = useMemo(() => {
    if (!fetched || !newerFrame) return fetched;
    const bidderNumber = newerFrame.round === fetched.round ? fetched.viewer.bidderNumber : null;
    const isLeading = bidderNumber !== null && bidderNumber === newerFrame.highBidderNumber;
    const viewer = {
      ...fetched.viewer,
      bidderNumber,
      isLeading,
      maxBid: isLeading ? fetched.viewer.maxBid : null,
    };
    return { ...fetched, ...newerFrame, type: fetched.type, viewer };
  }, [fetched, newerFrame]);
  return {
    ...query,
    data,
    latestBids: frame && frame.version === data?.version ? frame.bids : null,
  };
}

/** Joins a frame's latest bids to the fetched history, and refetches when bids between are missing. */
export function useMergedBids(
  fetchedBids: Bid[] | undefined,
  latestBids: Bid[] | null,
  bidCount: number,
): Bid[] | undefined {
  const overlapIndex = fetchedBids?.findIndex(({ id }) => id === latestBids?.at(-1)?.id) ?? -1;
  const hasGap =
    fetchedBids !== undefined &&
    latestBids !== null &&
    overlapIndex === -1 &&
    bidCount > latestBids.length;
  useEffect(() => {
    if (hasGap) refetchBidsThrottled();
  }, [hasGap, bidCount]);
  return useMemo(() => {
    if (!latestBids) return fetchedBids;
    const oldestAmount = Number(latestBids.at(-1)?.amount ?? 0);
    const olderBids =
      overlapIndex === -1
        ? fetchedBids?.filter(({ amount }) => Number(amount) < oldestAmount)
        : fetchedBids?.slice(overlapIndex + 1);
    return [...latestBids, ...(olderBids ?? [])].slice(0, bidCount);
  }, [fetchedBids, latestBids, overlapIndex, bidCount]);
}
