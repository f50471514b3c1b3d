import type { Conversation } from '@vanity/core/api/chat';
import { getReadOnlyReason } from '@vanity/core/rules/chat';
import { checkAcceptsOffers } from '@vanity/core/rules/listings';
import { pickNumber } from '@vanity/core/rules/numbers';
import { PAID_ORDER_STATUSES } from '@vanity/core/rules/orders';
import { requireFound } from '@vanity/core/rules/refusal';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../context.ts';
import { getEntry, indexById, isAnyOf } from '../../db/expressions.ts';
import type { UserStatus } from '../../db/row-types.ts';
import { getConversationId, selectMessages, toMessage } from '../../views/messages.ts';
import { loadProfiles } from '../../views/users.ts';

interface Participant {
  id: string;
  status: UserStatus;
}

/** Selects the conversations that `userId` takes part in. */
export function selectConversations({ db }: Context, userId: string) {
  return db
    .selectFrom('conversations')
    .innerJoin('listings', 'listings.id', 'conversations.listingId')
    .innerJoin('users as seller', 'seller.id', 'conversations.sellerId')
    .innerJoin('users as buyer', 'buyer.id', 'conversations.buyerId')
    .selectAll('conversations')
    .select([
      'type',
      'value',
      'plateCode',
      'region',
      'listings.status',
      'saleMode',
      'bidCount',
      'endsAt',
      'holdKind',
      'holdExpiresAt',
      'shownPrice',
    ])
    .select([
      'seller.contactMode as sellerContactMode',
      'seller.status as sellerStatus',
      'buyer.status as buyerStatus',
    ])
    .select([
      sql<boolean>`EXISTS (SELECT FROM blocks
        WHERE (blocker_id, blocked_id) IN ((buyer.id, seller.id), (seller.id, buyer.id)))`.as(
        'isBlocked',
      ),
      sql<
        string | null
      >`(SELECT id FROM orders WHERE listing_id = listings.id AND buyer_id = buyer.id
        AND ${isAnyOf('orders.status', PAID_ORDER_STATUSES)})`.as('paidOrderId'),
      sql<string | null>`(SELECT id FROM messages
        WHERE conversation_id = conversations.id AND sequence = message_count)`.as('lastMessageId'),
    ])
    .where((eb) =>
      eb.or([eb('conversations.buyerId', '=', userId), eb('conversations.sellerId', '=', userId)]),
    );
}

export async function toConversations(
  context: Context,
  rows: InferResult<ReturnType<typeof selectConversations>>,
  viewer: Participant,
): Promise<Conversation[]> {
  const profiles = await loadProfiles(
    context,
    rows.flatMap((row) => [row.buyerId, row.sellerId]),
    true,
  );
  const messageRows = await selectMessages(context)
    .where(
      isAnyOf(
        'messages.id',
        rows.flatMap((row) => row.lastMessageId ?? []),
      ),
    )
    .execute();
  const lastMessages = indexById(messageRows.map((row) => toMessage(context, row)));
  return rows.map((row) => {
    const isBuyer = row.buyerId === viewer.id;
    const { id, displayName, lastSeenAt } = getEntry(
      profiles,
      isBuyer ? row.sellerId : row.buyerId,
    );
    return {
      ...row,
      number: pickNumber(row),
      price: row.status === 'active' ? row.shownPrice : null,
      counterpart: { id, displayName, lastSeenAt },
      lastMessage: row.lastMessageId ? getEntry(lastMessages, row.lastMessageId) : null,
      unreadCount: isBuyer ? row.buyerUnreadCount : row.sellerUnreadCount,
      acceptsOffers: isBuyer && checkAcceptsOffers(row, context.getNow()) === null,
      readOnlyReason: getReadOnlyReason({
        ...row,
        senderStatus: viewer.status,
        recipientStatus: isBuyer ? row.sellerStatus : row.buyerStatus,
        isRecipientDeleted: displayName === null,
        hasPaidOrder: row.paidOrderId !== null,
      }),
    };
  });
}

export async function loadConversation(
  context: Context,
  conversationId: string,
  viewer: Participant,
): Promise<Conversation> {
  const rows = await selectConversations(context, viewer.id)
    .where('conversations.id', '=', conversationId)
    .execute();
  const [conversation] = await toConversations(context, rows, viewer);
  return requireFound(conversation);
}

export async function openConversation(
  context: Context,
  { listingId, buyerId, sellerId }: Pick<Conversation, 'listingId' | 'buyerId' | 'sellerId'>,
  viewer: Participant,
): Promise<Conversation> {
  const id = getConversationId({ listingId, buyerId });
  await context.db
    .insertInto('conversations')
    .values({ id, listingId, buyerId, sellerId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return loadConversation(context, id, viewer);
}
