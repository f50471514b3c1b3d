import { requireFound } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { fetchMessagePage } from '../../views/messages.ts';
import { selectConversations } from './conversations.ts';

export default defineRoute(
  'GET /v1/conversations/:id/messages',
  async (context, { id, user, query }) => {
    requireFound(
      await selectConversations(context, user.id)
        .where('conversations.id', '=', id)
        .executeTakeFirst(),
    );
    return fetchMessagePage(context, id, query);
  },
);
