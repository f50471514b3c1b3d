import type { Translator } from '@vanity/core/locales/translator';
import { isolateLeftToRight } from '@vanity/core/locales/format';
import {
  DAY_MS,
  getDurationMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type Timestamp,
} from '@vanity/core/rules/time';
import { useTranslator } from '../state/preferences.ts';
import { useServerNow } from '../state/server-time.ts';
import { Text } from './text.tsx';

function formatTimeLeft({ translate, localizeDigits }: Translator, remainingMs: number): string {
  const roundedMs = Math.ceil(remainingMs / SECOND_MS) * SECOND_MS;
  const days = Math.floor(roundedMs / DAY_MS);
  const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((roundedMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) return translate('common.daysAndHours', { count: days, hours });
  if (hours > 0) return translate('common.hoursAndMinutes', { hours, minutes });
  const parts = [minutes, (roundedMs % MINUTE_MS) / SECOND_MS].map((part) =>
    String(part).padStart(2, '0'),
  );
  return isolateLeftToRight(localizeDigits(parts.join(':')));
}

/** Owns its timer, so a tick renders nothing else. */
export function Countdown({
  endsAt,
  variant,
}: {
  endsAt: Timestamp;
  variant: 'display' | 'title' | 'strong' | 'label';
}) {
  const translator = useTranslator();
  const now = useServerNow((time) => {
    const durationMs = getDurationMs(time, endsAt);
    if (durationMs <= 0) return null;
    return durationMs > HOUR_MS + MINUTE_MS ? MINUTE_MS : durationMs % SECOND_MS || SECOND_MS;
  });
  const remainingMs = Math.max(0, getDurationMs(now, endsAt));
  return (
    <Text
      role="timer"
      variant={variant}
      color={remainingMs < HOUR_MS ? 'urgent' : 'quiet'}
      align="end"
      style={{ flexShrink: 0 }}
    >
      {formatTimeLeft(translator, remainingMs)}
    </Text>
  );
}

function useTimeAgo(time: Timestamp): string {
  const { translate, formatDate } = useTranslator();
  const ageMs = getDurationMs(
    time,
    useServerNow(() => MINUTE_MS),
  );
  if (ageMs < MINUTE_MS) return translate('common.justNow');
  if (ageMs < HOUR_MS)
    return translate('common.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return translate('common.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return ageMs < 30 * DAY_MS
    ? translate('common.daysAgo', { count: Math.floor(ageMs / DAY_MS) })
    : formatDate(time);
}

export function TimeAgo({ time }: { time: Timestamp }) {
  return (
    <Text variant="caption" numberOfLines={1}>
      {useTimeAgo(time)}
    </Text>
  );
}

export function LastSeen({ time }: { time: Timestamp }) {
  const { translate } = useTranslator();
  return <Text variant="caption">{translate('chat.lastSeen', { time: useTimeAgo(time) })}</Text>;
}
