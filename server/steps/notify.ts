import { randomUUID } from 'node:crypto';
import { NOTIFICATION_AGGREGATION_WINDOW_MS } from '@vanity/core/rules/limits';
import type { NotificationKind } from '@vanity/core/rules/notifications';
import { pickNumber } from '@vanity/core/rules/numbers';
import { addDuration } from '@vanity/core/rules/time';
import { sql } from 'kysely';
import type { NotificationDetails } from '../db/column-types.ts';
import { toRecordSet } from '../db/expressions.ts';
import { definePreparedQuery } from '../db/prepared-query.ts';
import type { Transaction } from '../db/transaction.ts';

export interface NewNotification extends NotificationDetails {
  userId: string;
  kind: NotificationKind;
  refId: string;
}

const insertNotifications = definePreparedQuery(({ db }) =>
  sql`
    INSERT INTO notifications (id, user_id, kind, ref_id, details, created_at, push_due_at)
    SELECT added.*, $2::timestamptz, (SELECT $2 FROM device_tokens WHERE user_id = "userId" LIMIT 1)
    FROM json_to_recordset($1) AS added (id uuid, "userId" uuid, kind text, "refId" text, details jsonb)
  `.compile(db),
);

/** Writes notifications. A row with `push_due_at` is also the push job's outbox entry. */
export async function notifyUsers(
  tx: Transaction,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  const rows = notifications.map(
    ({ userId, kind, refId, number, amount, count, lastMatchedAt }) => ({
      id: randomUUID(),
      userId,
      kind,
      refId,
      details: { number: number && pickNumber(number), amount, count, lastMatchedAt },
    }),
  );
  await insertNotifications(tx, JSON.stringify(rows), tx.getNow());
  for (const { id, userId } of rows) tx.liveEvents.push({ type: 'notification', id, userId });
}

/**
 * Adds each `count` to the user's recent unread notification with the same kind and `refId`,
 * or writes a new one if there is none. Pass at most one entry for each such combination.
 */
export async function notifyUsersAggregated(
  tx: Transaction,
  notifications: (NewNotification & { count: number })[],
): Promise<void> {
  if (notifications.length === 0) return;
  const windowStart = addDuration(tx.getNow(), -NOTIFICATION_AGGREGATION_WINDOW_MS);
  const additions = notifications.map(({ userId, kind, refId, count }, index) => ({
    userId,
    kind,
    refId,
    details: { count, index },
  }));
  const { rows: merged } = await sql<{ index: number }>`
    UPDATE notifications AS stored
    SET details = stored.details || jsonb_build_object(
      'count', (stored.details -> 'count')::int + (added.details -> 'count')::int)
    FROM ${toRecordSet('notifications', ['userId', 'kind', 'refId', 'details'], additions)} AS added
    WHERE (stored.user_id, stored.ref_id, stored.kind) = (added.user_id, added.ref_id, added.kind)
      AND NOT stored.read AND stored.created_at > ${windowStart}
    RETURNING (added.details -> 'index')::int AS index`.execute(tx.db);
  const mergedIndexes = new Set(merged.map((row) => row.index));
  await notifyUsers(
    tx,
    notifications.filter((_, index) => !mergedIndexes.has(index)),
  );
}
