import { defineRoute } from '../../define.ts';
import { loadConversation } from './conversations.ts';

export default defineRoute('GET /v1/conversations/:id', (context, { id, user }) =>
  loadConversation(context, id, user),
);
