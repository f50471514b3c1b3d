import { SECOND_MS } from '@vanity/core/rules/time';
import { sql } from 'kysely';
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
const COMPARISONS_PER_YIELD = 1000;

function buildAlert({ id, userId }: SavedSearch, matches: SearchMatch[]) {
  const [firstMatch] = matches;
  if (!firstMatch) return null;
  const matchTimes = matches.map(({ matchedAt }) => matchedAt).toSorted();
  return {
    userId,
    kind: 'search_match' as const,
    refId: id,
    number: firstMatch.listing,
    count: matches.length,
    firstMatchedAt: matchTimes.at(0),
    lastMatchedAt: matchTimes.at(-1),
  };
}

type Alert = NonNullable<ReturnType<typeof buildAlert>>;

/**
 * Adds each alert to its search's latest unread notification, if both belong to one burst.
 * Returns the `refId` of each alert that was added.
 */
async function mergeIntoUnreadAlerts({ db }: Transaction, alerts: Alert[]): Promise<Set<string>> {
  if (alerts.length === 0) return new Set();
  const records = alerts.map(({ userId, refId, count, firstMatchedAt, lastMatchedAt }) => ({
    userId,
    refId,
    count,
    firstMatchedAt,
    lastMatchedAt,
  }));
  const { rows } = await sql<{ refId: string }>`
    UPDATE notifications
    SET details = details || jsonb_build_object(
      'count', (details -> 'count')::int + alert.count, 'lastMatchedAt', "lastMatchedAt")
    FROM json_to_recordset(${JSON.stringify(records)}) AS alert (
      "userId" uuid, "refId" text, count int, "firstMatchedAt" timestamptz, "lastMatchedAt" text)
    WHERE notifications.id = (
        SELECT id FROM notifications
        WHERE user_id = "userId" AND ref_id = "refId" AND NOT read
        ORDER BY sequence DESC LIMIT 1)
      AND "firstMatchedAt" - (details ->> 'lastMatchedAt')::timestamptz
        < ${MAX_BURST_GAP_MS} * interval '1 millisecond'
    RETURNING ref_id`.execute(db);
  return new Set(rows.map(({ refId }) => refId));
}

export async function sendSearchAlerts(
  tx: Transaction,
  searches: SavedSearch[],
  histories: ListingHistory[],
): Promise<void> {
  const alerts: Alert[] = [];
  let comparisonCount = 0;
  for (const search of searches) {
    const alert = buildAlert(search, getNewMatches(search, histories));
    if (alert) alerts.push(alert);
    comparisonCount += search.candidateIndexes.length;
    if (comparisonCount < COMPARISONS_PER_YIELD) continue;
    // A query yields the event loop and also restarts idle_in_transaction_session_timeout.
    await sql`SELECT 1`.execute(tx.db);
    comparisonCount = 0;
  }
  const mergedRefIds = await mergeIntoUnreadAlerts(tx, alerts);
  await notifyUsers(
    tx,
    alerts.filter(({ refId }) => !mergedRefIds.has(refId)),
  );
}
