import type { Conversation } from '@vanity/core/api/chat';
import { usePagedQuery } from '../../api/queries.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { BrowseButton } from '../../ui/browse-button.tsx';
import { CountBadge } from '../../ui/count-badge.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { describeMessage } from '../../ui/message-list.tsx';
import { NumberPlate } from '../../ui/number-plate.tsx';
import { getItemId, PagedList } from '../../ui/paged-list.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text, UserText } from '../../ui/text.tsx';
import { TimeAgo } from '../../ui/time.tsx';
import { ChannelNotice } from './channel-notice.tsx';

function ConversationCard({
  conversation: { id, number, counterpart, lastMessage, unreadCount },
}: {
  conversation: Conversation;
}) {
  const translator = useTranslator();
  const { translate, formatInteger } = translator;
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('Conversation', { id })}>
      <Row gap={12}>
        <Column fills gap={0}>
          <Text variant="strong" numberOfLines={1}>
            {counterpart.displayName ?? translate('account.deletedAccount')}
          </Text>
          {lastMessage && <TimeAgo time={lastMessage.createdAt} />}
        </Column>
        <NumberPlate number={number} width={132} />
      </Row>
      <Row>
        <UserText
          fills
          color={unreadCount > 0 ? 'text' : 'quiet'}
          numberOfLines={1}
          text={lastMessage ? describeMessage(translator, lastMessage) : ''}
        />
        {unreadCount > 0 && (
          <CountBadge
            role="img"
            aria-label={translate('chat.unreadCount', { total: unreadCount })}
            text={formatInteger(unreadCount)}
          />
        )}
      </Row>
    </Card>
  );
}

function ChatList() {
  const { translate } = useTranslator();
  const conversations = usePagedQuery('GET /v1/conversations');
  return (
    <Screen isTab hasList title={translate('common.chatsTab')} toolbar={<ChannelNotice />}>
      <PagedList
        query={conversations}
        gap={8}
        getKey={getItemId}
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
        empty={
          <EmptyState
            icon="chat"
            title={translate('chat.noChats')}
            message={translate('chat.noChatsMessage')}
          >
            <BrowseButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}

export const ChatListScreen = withCurrentUser('common.chatsTab', ChatList, { isTab: true });
