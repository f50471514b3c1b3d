import type { Message } from '@vanity/core/api/chat';
import type { Page, PageQuery } from '@vanity/core/api/definition';
import { getOfferStatus } from '@vanity/core/rules/chat';
import type { InferResult } from 'kysely';
import type { Context } from '../context.ts';
import { fetchPage, mapPage } from '../db/pagination.ts';

export function getConversationId({
  listingId,
  buyerId,
}: {
  listingId: string;
  buyerId: string;
}): string {
  return `listing_${listingId}_${buyerId}`;
}

export function selectMessages({ db }: Context) {
  return db
    .selectFrom('messages')
    .leftJoin('offers', 'offers.messageId', 'messages.id')
    .selectAll('messages')
    .select(['offers.id as offerId', 'amount', 'status', 'expiresAt', 'orderId']);
}

export function toMessage(
  { getNow }: Context,
  row: InferResult<ReturnType<typeof selectMessages>>[number],
): Message {
  const { offerId, amount, status, expiresAt, orderId, ...message } = row;
  if (!offerId || !amount || !status || !expiresAt) return { ...message, offer: null };
  const currentStatus = getOfferStatus({ status, expiresAt }, getNow());
  return {
    ...message,
    offer: {
      id: offerId,
      conversationId: row.conversationId,
      amount,
      status: currentStatus,
      expiresAt,
      orderId,
    },
  };
}

export async function fetchMessagePage(
  context: Context,
  conversationId: string,
  page: PageQuery,
): Promise<Page<Message>> {
  const query = selectMessages(context).where('messages.conversationId', '=', conversationId);
  return mapPage(await fetchPage(query, 'messages.sequence', page), (row) =>
    toMessage(context, row),
  );
}
