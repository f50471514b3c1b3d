import { defineTransactionRoute } from '../../define.ts';
import { lockOrderForAction } from '../../steps/locks.ts';
import { openConversation } from './conversations.ts';

export default defineTransactionRoute(
  'POST /v1/orders/:id/conversation',
  async (tx, { id, user }) => {
    const { order } = await lockOrderForAction(tx, id, user.id, 'chat');
    return openConversation(tx, order, user);
  },
);
