import { useIsFocused } from '@react-navigation/native';
import type { Conversation } from '@vanity/core/api/chat';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { callApi } from '../../api/client.ts';
import { useApiQuery, usePagedQuery } from '../../api/queries.ts';
import { invalidateEndpoints } from '../../api/query-client.ts';
import { useAppNavigation, type UserScreenProps } from '../../navigation/routes.ts';
import type { OutgoingMessage } from '../../state/chat-drafts.ts';
import { useIsInForeground } from '../../state/foreground.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button, WriteButton } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Bubble, describeMessage, MessageList } from '../../ui/message-list.tsx';
import { NumberPlate } from '../../ui/number-plate.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, QueryFallback } from '../../ui/states.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { Text, UserText } from '../../ui/text.tsx';
import { TOUCH_TARGET } from '../../ui/theme.ts';
import { LastSeen } from '../../ui/time.tsx';
import { Composer } from './composer.tsx';
import { OfferContent } from './offer-content.tsx';
import {
  discardMessage,
  resendMessage,
  sendMessage,
  useOutgoingMessages,
} from './outgoing-messages.ts';

function ConversationHeader({
  conversation: { counterpart, listingId, number, price },
}: {
  conversation: Conversation;
}) {
  const { translate, formatMoney } = useTranslator();
  const navigation = useAppNavigation();
  return (
    <Row fills>
      <TouchableRipple
        role="button"
        onPress={() => navigation.push('Profile', { id: counterpart.id })}
        style={[styles.headerButton, styles.counterpart]}
      >
        <Column gap={0}>
          <Text variant="strong" numberOfLines={1}>
            {counterpart.displayName ?? translate('account.deletedAccount')}
          </Text>
          {counterpart.lastSeenAt !== null && <LastSeen time={counterpart.lastSeenAt} />}
        </Column>
      </TouchableRipple>
      <TouchableRipple
        role="button"
        onPress={() => navigation.navigate('Listing', { id: listingId }, { pop: true })}
        style={styles.headerButton}
      >
        <Column gap={0}>
          <NumberPlate number={number} width={124} />
          {price !== null && (
            <Text variant="label" align="center">
              {formatMoney(price)}
            </Text>
          )}
        </Column>
      </TouchableRipple>
    </Row>
  );
}

function OutgoingBubble({ message }: { message: OutgoingMessage }) {
  const { translate } = useTranslator();
  return (
    <Bubble isOwn caption={translate(message.refusal ? 'chat.notSent' : 'chat.sending')}>
      <UserText text={message.text} />
      <FieldError refusal={message.refusal} />
      {message.refusal && (
        <Row gap={16}>
          <WriteButton
            kind="link"
            label={translate('chat.sendAgain')}
            onPress={() => resendMessage(message)}
          />
          <Button
            kind="link"
            label={translate('common.remove')}
            onPress={() => discardMessage(message.idempotencyKey)}
          />
        </Row>
      )}
    </Bubble>
  );
}

function useMarkAsRead(conversation: Conversation | undefined): void {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const unreadConversationId =
    isFocused && isInForeground && conversation?.unreadCount ? conversation.id : null;
  const lastMessageId = conversation?.lastMessage?.id;
  useEffect(() => {
    if (!unreadConversationId) return;
    // After a failure the conversation stays unread, and opening it again repeats the request.
    callApi('POST /v1/conversations/:id/read', { id: unreadConversationId }).then(
      () =>
        invalidateEndpoints(
          'GET /v1/me/unread',
          'GET /v1/conversations',
          'GET /v1/conversations/:id',
          'GET /v1/notifications',
        ),
      () => {},
    );
  }, [unreadConversationId, lastMessageId]);
}

export const ConversationScreen = withCurrentUser(
  'chat.chat',
  function ConversationThread({ route, user }: UserScreenProps<'Conversation'>) {
    const translator = useTranslator();
    const { translate, formatTime, describeNumber } = translator;
    const { id } = route.params;
    const query = useApiQuery('GET /v1/conversations/:id', { id });
    const messages = usePagedQuery('GET /v1/conversations/:id/messages', { id });
    const outgoing = useOutgoingMessages(
      id,
      messages.data?.filter(({ senderId }) => senderId === user.id) ?? [],
    );
    const conversation = query.data;
    useMarkAsRead(conversation);
    if (!conversation)
      return (
        <Screen title={translate('chat.chat')}>
          <QueryFallback query={query} />
        </Screen>
      );

    const latestSequence = Math.max(
      messages.data?.[0]?.sequence ?? 0,
      conversation.lastMessage?.sequence ?? 0,
    );
    return (
      <Screen
        hasList
        title={describeNumber(conversation.number)}
        headerContent={<ConversationHeader conversation={conversation} />}
        footer={
          <Composer
            conversation={conversation}
            onSend={(text) => sendMessage(id, text, latestSequence + outgoing.length)}
          />
        }
      >
        <MessageList
          messages={messages}
          trailing={
            outgoing.length > 0 &&
            outgoing.map((message) => (
              <OutgoingBubble key={message.idempotencyKey} message={message} />
            ))
          }
          empty={
            <EmptyState
              icon="chat"
              title={translate('chat.startTitle')}
              message={translate('chat.safetyAdvice')}
            />
          }
          renderMessage={(message) => {
            const isOwn = message.senderId === user.id;
            return (
              <Bubble
                isOwn={isOwn}
                caption={
                  isOwn
                    ? translate('chat.sentAt', { time: message.createdAt })
                    : formatTime(message.createdAt)
                }
              >
                {message.offer ? (
                  <OfferContent key={message.id} offer={message.offer} isOwn={isOwn} />
                ) : (
                  <UserText selectable text={describeMessage(translator, message)} />
                )}
              </Bubble>
            );
          }}
        />
      </Screen>
    );
  },
);

const styles = StyleSheet.create({
  headerButton: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  counterpart: { flex: 1 },
});
