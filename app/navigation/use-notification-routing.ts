import type { NavigationContainerRef } from '@react-navigation/native';
import { isNotificationKind } from '@vanity/core/rules/notifications';
import { useEffect } from 'react';
import { subscribeToFrames } from '../api/live-channel.ts';
import { getDevice } from '../state/current-device.ts';
import { showToast } from '../state/toast.ts';
import { getNotificationAction } from './notification-actions.ts';
import type { StackRoutes } from './routes.ts';

/** Announces live notifications, and opens the subject of a tapped push notification. */
export function useNotificationRouting(
  navigation: NavigationContainerRef<StackRoutes>,
  isReady: boolean,
): void {
  useEffect(() => {
    if (!isReady) return undefined;
    const unsubscribeFromFrames = subscribeToFrames((frame) => {
      if (frame.type !== 'notification') return;
      const { notification } = frame;
      const isOnScreen = Object.values(navigation.getCurrentRoute()?.params ?? {}).includes(
        notification.refId,
      );
      if (!isOnScreen)
        showToast(`${notification.title}\n${notification.body}`, () =>
          navigation.dispatch(getNotificationAction(notification)),
        );
    });
    const unsubscribeFromPush = getDevice().push?.watchOpenedNotifications(({ kind, refId }) => {
      if (isNotificationKind(kind) && typeof refId === 'string')
        navigation.dispatch(getNotificationAction({ kind, refId }));
    });
    return () => {
      unsubscribeFromFrames();
      unsubscribeFromPush?.();
    };
  }, [navigation, isReady]);
}
