import { sql } from 'kysely';
import { fetchPage, limitToPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';
import { selectConversations, toConversations } from './conversations.ts';

export default defineRoute('GET /v1/conversations', async (context, { user, query }) => {
  const startedIds = context.db
    .selectFrom('conversations')
    .select('id')
    .where('messageCount', '>', 0);
  const boughtIds = limitToPage(startedIds.where('buyerId', '=', user.id), 'sequence', query);
  const soldIds = limitToPage(startedIds.where('sellerId', '=', user.id), 'sequence', query);
  const conversations = selectConversations(context, user.id).where(
    sql<boolean>`conversations.id IN (${boughtIds} UNION ALL ${soldIds})`,
  );
  const { items, nextCursor } = await fetchPage(conversations, 'conversations.sequence', query);
  return { items: await toConversations(context, items, user), nextCursor };
});
