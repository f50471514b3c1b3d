import { usePagedQuery } from '../../api/queries.ts';
import type { UserScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Bubble, describeMessage, MessageList } from '../../ui/message-list.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text, UserText } from '../../ui/text.tsx';

export const DisputeChatScreen = withCurrentUser(
  'moderation.orderChat',
  function DisputeChat({ route }: UserScreenProps<'DisputeChat'>) {
    const translator = useTranslator();
    const { translate, formatTime } = translator;
    return (
      <Screen hasList title={translate('moderation.orderChat')}>
        <MessageList
          messages={usePagedQuery('GET /v1/moderation/orders/:id/messages', {
            id: route.params.id,
          })}
          empty={<EmptyState icon="chat" title={translate('moderation.noMessages')} />}
          renderMessage={(message) => {
            // A conversation's id ends with its buyer's id.
            const isBuyer = message.conversationId.endsWith(message.senderId);
            return (
              <Bubble isOwn={isBuyer} caption={formatTime(message.createdAt)}>
                <Text variant="label" color="accent">
                  {translate(isBuyer ? 'order.buyer' : 'order.seller')}
                </Text>
                <UserText selectable text={describeMessage(translator, message)} />
              </Bubble>
            );
          }}
        />
      </Screen>
    );
  },
);
