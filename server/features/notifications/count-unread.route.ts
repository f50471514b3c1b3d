import { defineRoute } from '../../define.ts';

/** A badge shows no more than "99+", so counting stops here. */
const MAX_COUNT = 100;

export default defineRoute('GET /v1/me/unread', ({ db }, { user }) => {
  const conversations = db
    .selectFrom('conversations')
    .select('id')
    .where((eb) =>
      eb.or([
        eb('buyerId', '=', user.id).and('buyerUnreadCount', '>', 0),
        eb('sellerId', '=', user.id).and('sellerUnreadCount', '>', 0),
      ]),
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
