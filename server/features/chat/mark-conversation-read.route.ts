import { requireFound } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { selectConversations } from './conversations.ts';

export default defineRoute('POST /v1/conversations/:id/read', async (context, { id, user }) => {
  const { db } = context;
  const { buyerId } = requireFound(
    await selectConversations(context, user.id)
      .where('conversations.id', '=', id)
      .executeTakeFirst(),
  );
  await db
    .updateTable('conversations')
    .set(buyerId === user.id ? 'buyerUnreadCount' : 'sellerUnreadCount', 0)
    .where('id', '=', id)
    .execute();
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', user.id)
    .where('refId', '=', id)
    .where('read', '=', false)
    .execute();
  return {};
});
