import { useMutation } from '@tanstack/react-query';
import type { Reply } from '@vanity/core/api/endpoints';
import { MINUTE_MS } from '@vanity/core/rules/time';
import { useTranslator } from '../state/preferences.ts';
import { session, useCurrentUser } from '../state/session.ts';
import { showToast } from '../state/toast.ts';
import { callApi, toRefusal } from './client.ts';
import { getPagedQueryOptions, useApiQuery } from './queries.ts';
import { invalidateEndpoints, queryClient } from './query-client.ts';

const SAVED_IDS_KEY = ['GET /v1/wishlist/listing-ids', {}];

export function getWishlistRequest(kind: 'listing' | 'search') {
  return { query: { kind, limit: 50 } };
}

/** Keeps the wishlist readable offline even if its screen has never been opened. */
export async function prefetchWishlist(): Promise<void> {
  if (!session.token) return;
  for (const kind of ['listing', 'search'] as const) {
    await queryClient.prefetchInfiniteQuery({
      ...getPagedQueryOptions('GET /v1/wishlist', getWishlistRequest(kind)),
      staleTime: 0,
    });
  }
}

function setCachedState(listingId: string, isSaved: boolean): void {
  queryClient.setQueryData<Reply<'GET /v1/wishlist/listing-ids'>>(SAVED_IDS_KEY, (cached) => {
    const otherIds = cached?.listingIds.filter((id) => id !== listingId) ?? [];
    return { listingIds: isSaved ? [...otherIds, listingId] : otherIds };
  });
}

export function useSavedListing(listingId: string): { isSaved: boolean; toggleSaved: () => void } {
  const { describeRefusal } = useTranslator();
  const { data } = useApiQuery(
    'GET /v1/wishlist/listing-ids',
    {},
    { enabled: useCurrentUser() !== null, staleTime: 5 * MINUTE_MS },
  );
  const isSaved = data?.listingIds.includes(listingId) ?? false;
  // The id is a mutation variable because a list reuses this component for other rows.
  const { mutate } = useMutation({
    scope: { id: 'wishlist' },
    mutationFn: ({ id, shouldSave }: { id: string; shouldSave: boolean }): Promise<unknown> =>
      shouldSave
        ? callApi('POST /v1/wishlist', { body: { listingId: id } })
        : callApi('DELETE /v1/wishlist/:id', { id }),
    onMutate: ({ id, shouldSave }) => setCachedState(id, shouldSave),
    onSuccess: () => {
      invalidateEndpoints('GET /v1/wishlist/listing-ids');
      void prefetchWishlist();
    },
    onError: (error, { id, shouldSave }) => {
      setCachedState(id, !shouldSave);
      showToast(describeRefusal(toRefusal(error) ?? { code: 'internal_error' }));
    },
  });
  return { isSaved, toggleSaved: () => mutate({ id: listingId, shouldSave: !isSaved }) };
}
