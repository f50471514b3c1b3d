import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Message } from '@vanity/core/api/chat';
import type { Translator } from '@vanity/core/locales/translator';
import { addDuration, DAY_MS, HOUR_MS, type Timestamp } from '@vanity/core/rules/time';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PagedQueryState } from '../api/queries.ts';
import { useTranslator } from '../state/preferences.ts';
import { useServerNow } from '../state/server-time.ts';
import { Column } from './layout.tsx';
import { getColumnStyle } from './screen.tsx';
import { NextPageIndicator, QueryFallback } from './states.tsx';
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

interface MessageRow {
  message: Message;
  startsDay: boolean;
}

interface Props {
  messages: PagedQueryState<Message>;
  renderMessage: (message: Message) => ReactNode;
  /** Shown after the newest message. */
  trailing?: ReactNode;
  empty: ReactNode;
}

// An inverted list would reverse the mouse wheel and a screen reader's order.
const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

export function MessageList({ messages, renderMessage, trailing, empty }: Props) {
  const { formatDate } = useTranslator();
  const list = useRef<FlashListRef<MessageRow>>(null);
  const rows = useMemo(
    () =>
      (messages.data ?? [])
        .map((message, index, all) => {
          const older = all[index + 1];
          return {
            message,
            startsDay: !older || formatDate(older.createdAt) !== formatDate(message.createdAt),
          };
        })
        .reverse(),
    [messages.data, formatDate],
  );
  const hasTrailing = Boolean(trailing);
  useEffect(() => {
    if (hasTrailing) list.current?.scrollToEnd({ animated: false });
  }, [hasTrailing]);

  const column = getColumnStyle();
  if (rows.length === 0 && !hasTrailing)
    return (
      <ScrollView contentContainerStyle={column}>
        {messages.data ? empty : <QueryFallback query={messages} />}
      </ScrollView>
    );
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={({ message }) => message.id}
      maintainVisibleContentPosition={CHAT_SCROLLING}
      onStartReached={messages.loadMore}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<NextPageIndicator query={messages} />}
      ListFooterComponent={
        <Column gap={6} style={[column, styles.trailing]}>
          {trailing}
        </Column>
      }
      renderItem={({ item: { message, startsDay } }) => (
        <View style={[column, styles.row]}>
          {startsDay && <DaySeparator time={message.createdAt} />}
          {renderMessage(message)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 6 },
  trailing: { paddingVertical: 6 },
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
