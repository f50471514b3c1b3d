import { RefusalError, requireFound } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { fetchMessagePage, getConversationId } from '../../views/messages.ts';

export default defineRoute(
  'GET /v1/moderation/orders/:id/messages',
  async (context, { id, query }) => {
    const order = requireFound(
      await context.db
        .selectFrom('orders')
        .select(['listingId', 'buyerId', 'isDisputed'])
        .where('id', '=', id)
        .executeTakeFirst(),
    );
    if (!order.isDisputed) throw new RefusalError('order_not_disputed');
    return fetchMessagePage(context, getConversationId(order), query);
  },
);
