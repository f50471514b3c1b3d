import { useTranslator } from '../state/preferences.ts';
import { useCurrentUser } from '../state/session.ts';
import { useApiQuery, useFallbackPolling } from './queries.ts';

const MAX_BADGE_COUNT = 99;

/** Returns the badge text of each unread count, or undefined where the count is zero. */
export function useUnreadBadges(): Record<'notifications' | 'conversations', string | undefined> {
  const { formatInteger } = useTranslator();
  const { data } = useApiQuery(
    'GET /v1/me/unread',
    {},
    { enabled: useCurrentUser() !== null, ...useFallbackPolling() },
  );
  function formatBadge(count = 0) {
    if (count === 0) return undefined;
    return count > MAX_BADGE_COUNT ? `${formatInteger(MAX_BADGE_COUNT)}+` : formatInteger(count);
  }
  return {
    notifications: formatBadge(data?.notificationCount),
    conversations: formatBadge(data?.conversationCount),
  };
}
