import { getDurationMs, SECOND_MS } from '@vanity/core/rules/time';
import { sql } from 'kysely';
import { getIds, isAnyOf, toRecordSet } from '../../db/expressions.ts';
import type { Transaction } from '../../db/transaction.ts';
import { notifyUsers } from '../../steps/notify.ts';
import {
  getNewMatches,
  type ListingHistory,
  type SavedSearch,
  type SearchMatch,
} from './find-search-matches.ts';

/** Matches that follow each other this closely, such as the rows of an import, share one alert. */
const MAX_BURST_GAP_MS = 5 * SECOND_MS;

function buildAlert({ id, userId, lastMatchedAt }: SavedSearch, matches: SearchMatch[]) {
  const [first, ...others] = matches.toSorted((a, b) => getDurationMs(b.matchedAt, a.matchedAt));
  if (!first) return null;
  return {
    id,
    userId,
    number: first.listing,
    count: matches.length,
    lastMatchedAt: (others.at(-1) ?? first).matchedAt,
    continuesBurst:
      lastMatchedAt !== null && getDurationMs(lastMatchedAt, first.matchedAt) < MAX_BURST_GAP_MS,
  };
}

/** `id` is the saved search's. */
type Alert = NonNullable<ReturnType<typeof buildAlert>>;

/** Returns the alerts whose saved search has not been deleted meanwhile. */
async function recordLastMatches({ db }: Transaction, alerts: Alert[]): Promise<Alert[]> {
  const { rows } = await sql<{ id: string }>`
    UPDATE wishlist_items AS search SET last_matched_at = alert.last_matched_at
    FROM ${toRecordSet('wishlistItems', ['id', 'lastMatchedAt'], alerts)} AS alert
    WHERE search.id = alert.id AND ${isAnyOf('search.id', getIds(alerts))}
    RETURNING search.id`.execute(db);
  const existingIds = new Set(getIds(rows));
  return alerts.filter(({ id }) => existingIds.has(id));
}

/** Adds each count to its search's latest unread notification. Returns the ids that had one. */
async function addToUnreadAlerts({ db }: Transaction, alerts: Alert[]): Promise<Set<string>> {
  if (alerts.length === 0) return new Set();
  const additions = alerts.map(({ id, userId, count }) => ({ id, user_id: userId, count }));
  const { rows } = await sql<{ id: string }>`
    UPDATE notifications
    SET details = details || jsonb_build_object('count', (details -> 'count')::int + alert.count)
    FROM json_to_recordset(${JSON.stringify(additions)}) AS alert (id text, user_id uuid, count int)
    WHERE notifications.id = (
      SELECT id FROM notifications
      WHERE user_id = alert.user_id AND ref_id = alert.id AND NOT read
      ORDER BY created_at DESC LIMIT 1)
    RETURNING alert.id`.execute(db);
  return new Set(getIds(rows));
}

export async function sendSearchAlerts(
  tx: Transaction,
  searches: SavedSearch[],
  histories: ListingHistory[],
): Promise<void> {
  const alerts = await recordLastMatches(
    tx,
    searches.flatMap((search) => buildAlert(search, getNewMatches(search, histories)) ?? []),
  );
  const mergedIds = await addToUnreadAlerts(
    tx,
    alerts.filter((alert) => alert.continuesBurst),
  );
  await notifyUsers(
    tx,
    alerts
      .filter(({ id }) => !mergedIds.has(id))
      .map(({ id, userId, number, count }) => ({
        userId,
        kind: 'search_match',
        refId: id,
        number,
        count,
      })),
  );
}
