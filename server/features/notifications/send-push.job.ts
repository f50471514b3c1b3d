import { NOTIFICATION_KINDS } from '@vanity/core/rules/notifications';
import { addDuration, MINUTE_MS, SECOND_MS } from '@vanity/core/rules/time';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import { getEntry, getIds, isAnyOf } from '../../db/expressions.ts';
import type { Notifications } from '../../db/row-types.ts';
import { defineJob } from '../../define.ts';
import type { PushMessage, PushSender } from '../../ports.ts';
import { JOB_BATCH_SIZE } from '../../steps/batches.ts';
import { TRANSLATORS } from '../../translators.ts';
import { toNotification } from '../../views/notifications.ts';

const MAX_ATTEMPT_COUNT = 6;
const RECEIPT_CHECK_DELAY_MS = 15 * MINUTE_MS;

type NotificationRow = Selectable<Notifications>;

/** Claims due rows by scheduling their next attempt, with exponential backoff. */
function claimNotifications({ db, getNow }: Context): Promise<NotificationRow[]> {
  const now = getNow();
  const dueIds = db
    .selectFrom('notifications')
    .select('id')
    .where('pushDueAt', '<=', now)
    .orderBy('pushDueAt')
    .limit(JOB_BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable('notifications')
    .set({
      pushAttemptCount: sql`push_attempt_count + 1`,
      pushDueAt: sql`CASE WHEN push_attempt_count + 1 < ${MAX_ATTEMPT_COUNT}
        THEN ${now}::timestamptz + interval '30 seconds' * 2 ^ push_attempt_count END`,
    })
    .where('id', 'in', dueIds)
    .returningAll()
    .execute();
}

async function buildDeliveries(
  { db, getNow }: Context,
  rows: NotificationRow[],
): Promise<{ notificationId: string; message: PushMessage }[]> {
  const userIds = rows.map(({ userId }) => userId);
  const devices = await db
    .selectFrom('deviceTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .innerJoin('users', 'users.id', 'deviceTokens.userId')
    .select(['deviceTokens.userId', 'token', 'locale', 'mutedPushGroups'])
    .where(isAnyOf('deviceTokens.userId', userIds))
    .where('sessions.expiresAt', '>', getNow())
    .execute();
  const devicesByUser = Map.groupBy(devices, ({ userId }) => userId);
  return rows.flatMap((row) => {
    const { pushGroup } = NOTIFICATION_KINDS[row.kind];
    return (devicesByUser.get(row.userId) ?? [])
      .filter(({ mutedPushGroups }) => pushGroup === null || !mutedPushGroups.includes(pushGroup))
      .filter(({ token }) => !row.pushedTokens?.includes(token))
      .map(({ token, locale }) => {
        const { kind, refId, title, body } = toNotification(row, TRANSLATORS[locale]);
        return { notificationId: row.id, message: { token, kind, refId, title, body } };
      });
  });
}

async function pushNotifications(
  context: Context,
  pushSender: PushSender,
  rows: NotificationRow[],
): Promise<void> {
  const { db } = context;
  const deliveries = await buildDeliveries(context, rows);
  const results =
    deliveries.length > 0
      ? await pushSender.sendMessages(deliveries.map(({ message }) => message))
      : [];

  const failedIds = new Set<string>();
  const pushedTokensById = new Map(rows.map((row) => [row.id, row.pushedTokens ?? []]));
  const unregisteredTokens = [];
  const receipts = [];
  const checkDueAt = addDuration(context.getNow(), RECEIPT_CHECK_DELAY_MS);
  for (const [index, { notificationId, message }] of deliveries.entries()) {
    const { token } = message;
    const result = results[index];
    if (result?.status === 'accepted') {
      getEntry(pushedTokensById, notificationId).push(token);
      if (result.receiptId) receipts.push({ id: result.receiptId, token, checkDueAt });
    } else if (result?.status === 'unregistered') unregisteredTokens.push(token);
    else failedIds.add(notificationId);
  }
  const finishedIds = getIds(rows).filter((id) => !failedIds.has(id));
  await db
    .updateTable('notifications')
    .set({ pushDueAt: null, pushedTokens: null })
    .where(isAnyOf('id', finishedIds))
    .execute();
  for (const id of failedIds) {
    const pushedTokens = getEntry(pushedTokensById, id);
    if (pushedTokens.length > 0)
      await db.updateTable('notifications').set({ pushedTokens }).where('id', '=', id).execute();
  }
  await db.deleteFrom('deviceTokens').where(isAnyOf('token', unregisteredTokens)).execute();
  if (receipts.length > 0) await db.insertInto('pushReceipts').values(receipts).execute();
}

export default defineJob(SECOND_MS, async (context) => {
  const rows = await claimNotifications(context);
  const { pushSender } = context.ports;
  if (pushSender && rows.length > 0)
    await pushNotifications(
      context,
      pushSender,
      rows.toSorted((first, second) => first.sequence - second.sequence),
    );
  return rows.length;
});
