import { defineRoute } from '../../define.ts';

/** A badge shows no more than "99+", so counting stops here. */
const MAX_COUNT = 100;

export default defineRoute('GET /v1/me/unread', ({ db }, { user }) => {
  // Each role has an index-only scan, where OR could scan the whole table.
  const selectUnreadConversations = (role: 'buyer' | 'seller') =>
    db
      .selectFrom('conversations')
      .select((eb) => eb.ref(`${role}Id`).as('userId'))
      .where(`${role}Id`, '=', user.id)
      .where(`${role}UnreadCount`, '>', 0);
  const conversations = selectUnreadConversations('buyer').unionAll(
    selectUnreadConversations('seller'),
  );
  const notifications = db
    .selectFrom('notifications')
    .select('userId')
    .where('userId', '=', user.id)
    .where('read', '=', false);
  const rowCount = db.fn.countAll<number>().as('count');
  return db
    .selectNoFrom([
      db
        .selectFrom(notifications.limit(MAX_COUNT).as('unread'))
        .select(rowCount)
        .$asScalar()
        .as('notificationCount'),
      db
        .selectFrom(conversations.limit(MAX_COUNT).as('unread'))
        .select(rowCount)
        .$asScalar()
        .as('conversationCount'),
    ])
    .executeTakeFirstOrThrow();
});
