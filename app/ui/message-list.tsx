import type { Message } from '@vanity/core/api/chat';
import type { Translator } from '@vanity/core/locales/translator';
import { addDuration, DAY_MS, HOUR_MS, type Timestamp } from '@vanity/core/rules/time';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQueryState } from '../api/queries.ts';
import { useTranslator } from '../state/preferences.ts';
import { useServerNow } from '../state/server-time.ts';
import { Column } from './layout.tsx';
import { getItemId, PagedList } from './paged-list.tsx';
import { Text } from './text.tsx';
import { CARD_RADIUS, usePalette } from './theme.ts';

export function describeMessage({ translate }: Translator, { text, offer }: Message): string {
  return offer
    ? translate('chat.offerOf', { amount: offer.amount })
    : (text ?? translate('chat.deletedMessage'));
}

export function Bubble({
  isOwn,
  caption,
  children,
}: {
  isOwn: boolean;
  caption: string;
  children: ReactNode;
}) {
  const palette = usePalette();
  return (
    <View
      testID="message"
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.otherBubble,
        {
          backgroundColor: isOwn ? palette.accentBackground : palette.surface,
          borderColor: palette.line,
        },
      ]}
    >
      {children}
      <Text variant="caption" align="end" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

function DaySeparator({ time }: { time: Timestamp }) {
  const { translate, formatDate } = useTranslator();
  const now = useServerNow(() => HOUR_MS);
  const relativeNames = {
    [formatDate(now)]: translate('chat.today'),
    [formatDate(addDuration(now, -DAY_MS))]: translate('chat.yesterday'),
  };
  return (
    <Text variant="label" color="quiet" align="center" style={styles.separator}>
      {relativeNames[formatDate(time)] ?? formatDate(time)}
    </Text>
  );
}

interface Props {
  messages: PagedQueryState<Message>;
  renderMessage: (message: Message) => ReactNode;
  /** Shown after the newest message. */
  trailing?: ReactNode;
  empty: ReactNode;
}

export function MessageList({ messages, renderMessage, trailing, empty }: Props) {
  const { formatDate } = useTranslator();
  const rows = useMemo(
    () =>
      messages.data?.map((message, index, all) => {
        const older = all[index + 1];
        return {
          id: message.id,
          message,
          startsDay: !older || formatDate(older.createdAt) !== formatDate(message.createdAt),
        };
      }),
    [messages.data, formatDate],
  );
  return (
    <PagedList
      isInverted
      query={{ ...messages, data: rows }}
      gap={6}
      getKey={getItemId}
      header={trailing}
      empty={trailing ? null : empty}
      renderItem={({ message, startsDay }) => (
        <Column gap={0}>
          {startsDay && <DaySeparator time={message.createdAt} />}
          {renderMessage(message)}
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 4,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomEndRadius: 4 },
  otherBubble: { alignSelf: 'flex-start', borderBottomStartRadius: 4 },
  caption: { fontSize: 11 },
  separator: { paddingVertical: 10 },
});
