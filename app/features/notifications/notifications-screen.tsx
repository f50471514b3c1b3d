import type { Notification } from '@vanity/core/api/notifications';
import { NOTIFICATION_KINDS, type PushGroup } from '@vanity/core/rules/notifications';
import { StyleSheet, View } from 'react-native';
import { callApi } from '../../api/client.ts';
import { useFallbackPolling, usePagedQuery } from '../../api/queries.ts';
import { useAction } from '../../api/use-action.ts';
import { getNotificationAction } from '../../navigation/notification-actions.ts';
import type { UserScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { BrowseButton } from '../../ui/browse-button.tsx';
import { WriteButton } from '../../ui/button.tsx';
import { Icon, type IconName } from '../../ui/icon.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { getItemId, PagedList } from '../../ui/paged-list.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { TimeAgo } from '../../ui/time.tsx';

const GROUP_ICONS: Record<PushGroup, IconName> = {
  bids: 'bid',
  messages: 'chat',
  orders: 'order',
  listings: 'listing',
  searches: 'search',
};

function NotificationCard({
  notification: { kind, title, body, read, createdAt },
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}) {
  const palette = usePalette();
  const { translate } = useTranslator();
  const { pushGroup } = NOTIFICATION_KINDS[kind];
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <View
          style={[
            styles.icon,
            { backgroundColor: read ? palette.quietBackground : palette.accentBackground },
          ]}
        >
          <Icon
            name={pushGroup ? GROUP_ICONS[pushGroup] : 'moderation'}
            size={20}
            color={read ? 'quiet' : 'accent'}
          />
        </View>
        <Column fills gap={0}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="text">
            {body}
          </Text>
          <TimeAgo time={createdAt} />
        </Column>
        {!read && (
          <View
            role="img"
            aria-label={translate('account.unread')}
            style={[styles.unreadDot, { backgroundColor: palette.urgent }]}
          />
        )}
      </Row>
    </Card>
  );
}

export const NotificationsScreen = withCurrentUser(
  'account.notifications',
  function Notifications({ navigation }: UserScreenProps<'Notifications'>) {
    const { translate } = useTranslator();
    const notifications = usePagedQuery('GET /v1/notifications', {}, useFallbackPolling());
    const readAction = useAction((_attempt, body: { id?: string }) =>
      callApi('POST /v1/notifications/read', { body }),
    );

    function openNotification(notification: Notification) {
      if (!notification.read) readAction.run({ id: notification.id });
      navigation.dispatch(getNotificationAction(notification));
    }

    return (
      <Screen
        hasList
        title={translate('account.notifications')}
        headerActions={
          notifications.data?.some(({ read }) => !read) && (
            <WriteButton
              kind="link"
              label={translate('account.markAllRead')}
              onPress={() => readAction.run({})}
            />
          )
        }
      >
        <PagedList
          query={notifications}
          gap={8}
          getKey={getItemId}
          renderItem={(notification) => (
            <NotificationCard
              notification={notification}
              onPress={() => openNotification(notification)}
            />
          )}
          empty={
            <EmptyState
              icon="notification"
              title={translate('account.noNotifications')}
              message={translate('account.noNotificationsMessage')}
            >
              <BrowseButton />
            </EmptyState>
          }
        />
      </Screen>
    );
  },
);

const styles = StyleSheet.create({
  icon: { padding: 10, borderRadius: 20 },
  unreadDot: { width: 8, height: 8, borderRadius: 4 },
});
