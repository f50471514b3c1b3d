import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { ApiRequest } from '@vanity/core/api-client';
import type { Page } from '@vanity/core/api/definition';
import type { EndpointKey, Reply } from '@vanity/core/api/endpoints';
import { LIVE_POLL_INTERVAL_MS } from '@vanity/core/rules/limits';
import { NUMBER_TYPES, type NumberType } from '@vanity/core/rules/numbers';
import type { Refusal } from '@vanity/core/rules/refusal';
import { HOUR_MS } from '@vanity/core/rules/time';
import { useMemo } from 'react';
import { useSnapshot } from 'valtio';
import { connection } from '../state/connection.ts';
import { callApi, isTransientFailure, toRefusal } from './client.ts';

type ReadKey = Extract<EndpointKey, `GET ${string}`>;
type PagedKey = { [Key in ReadKey]: Reply<Key> extends Page<unknown> ? Key : never }[ReadKey];
type PageItem<Key extends PagedKey> = Reply<Key> extends Page<infer Item> ? Item : never;
type PageReply<Key extends PagedKey> = Reply<Key> & Page<PageItem<Key>>;

interface QueryOptions {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

export interface QueryState<Data> {
  data: Data | undefined;
  refusal: Refusal | null;
  refetch: () => Promise<unknown>;
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/** Cached data stays readable through a failure, but not once the server has refused it. */
function toQueryState<Data>({
  data,
  error,
  refetch,
}: {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}): QueryState<Data> {
  return {
    data: error && !isTransientFailure(error) ? undefined : data,
    refusal: toRefusal(error),
    refetch,
  };
}

/** A screen's queries refetch only while it is focused, and again when it regains focus. */
export function useApiQuery<Key extends ReadKey>(
  key: Key,
  request: ApiRequest<Key> = {},
  { keepsPreviousData, ...options }: QueryOptions & { keepsPreviousData?: boolean } = {},
): QueryState<Reply<Key>> {
  return toQueryState(
    useQuery<Reply<Key>>({
      queryKey: [key, request],
      queryFn: () => callApi(key, request),
      placeholderData: keepsPreviousData ? keepPreviousData : undefined,
      subscribed: useIsFocused(),
      ...options,
    }),
  );
}

export function getPagedQueryOptions<Key extends PagedKey>(key: Key, request: ApiRequest<Key>) {
  return {
    queryKey: [key, request, 'pages'],
    initialPageParam: '',
    queryFn: ({ pageParam }: { pageParam: string }) => {
      const params = Object.assign({ cursor: pageParam || undefined }, request.query);
      // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- `PagedKey` admits only endpoints that reply with a page.
      return callApi(key, request, { params }) as Promise<PageReply<Key>>;
    },
    getNextPageParam: (lastPage: PageReply<Key>) => lastPage.nextCursor,
  };
}

export function usePagedQuery<Key extends PagedKey>(
  key: Key,
  request: ApiRequest<Key> = {},
  options: QueryOptions = {},
): PagedQueryState<PageItem<Key>> & { firstPage: Reply<Key> | undefined } {
  const query = useInfiniteQuery({
    ...getPagedQueryOptions(key, request),
    subscribed: useIsFocused(),
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page: Page<PageItem<Key>>) => page.items), [pages]);
  return {
    ...toQueryState({ data: items, error: query.error, refetch: query.refetch }),
    firstPage: pages?.[0],
    hasMore: query.hasNextPage,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });
    },
  };
}

/** The polling interval that replaces live updates while the channel is down. */
export function useFallbackPolling(): QueryOptions {
  return { refetchInterval: useSnapshot(connection).isChannelDown && LIVE_POLL_INTERVAL_MS };
}

export function useConfig(): Reply<'GET /v1/config'> | undefined {
  return useApiQuery('GET /v1/config', {}, { staleTime: HOUR_MS }).data;
}

export function useTradedTypes(): readonly NumberType[] {
  return useConfig()?.tradedTypes ?? NUMBER_TYPES;
}
