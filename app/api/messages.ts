import type { InfiniteData } from '@tanstack/react-query';
import type { Message } from '@vanity/core/api/chat';
import type { Page } from '@vanity/core/api/definition';
import { getPagedQueryOptions } from './queries.ts';
import { invalidateEndpoints, queryClient } from './query-client.ts';

/** Writes a new or changed message into its thread, or refetches the thread if messages are missing. */
export function cacheMessage(message: Message): void {
  const { queryKey } = getPagedQueryOptions('GET /v1/conversations/:id/messages', {
    id: message.conversationId,
  });
  const thread = queryClient.getQueryState<InfiniteData<Page<Message>>>(queryKey);
  const latestSequence = thread?.data?.pages[0]?.items[0]?.sequence ?? 0;
  invalidateEndpoints('GET /v1/conversations', 'GET /v1/conversations/:id');
  if (
    !thread?.data ||
    thread.isInvalidated ||
    thread.fetchStatus === 'fetching' ||
    message.sequence > latestSequence + 1
  ) {
    void queryClient.invalidateQueries({ queryKey });
    return;
  }
  const pages = thread.data.pages.map((page, pageIndex) => {
    const items = page.items.map((cached) => (cached.id === message.id ? message : cached));
    return {
      ...page,
      items: pageIndex === 0 && message.sequence > latestSequence ? [message, ...items] : items,
    };
  });
  queryClient.setQueryData(queryKey, { ...thread.data, pages });
}
