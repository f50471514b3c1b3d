import type { DevicePush } from '@vanity/app/device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// No foreground handler is set: the open app announces notifications from the live channel itself.
export const phonePush: DevicePush = {
  async getToken(mayPrompt) {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    // Android shows its permission prompt only once a channel exists.
    if (platform === 'android')
      await Notifications.setNotificationChannelAsync('default', {
        name: 'الإشعارات / Notifications',
        importance: Notifications.AndroidImportance.HIGH,
      });
    let permission = await Notifications.getPermissionsAsync();
    if (mayPrompt && !permission.granted && permission.canAskAgain)
      permission = await Notifications.requestPermissionsAsync();
    if (!permission.granted) return null;
    return { token: (await Notifications.getExpoPushTokenAsync()).data, platform };
  },

  watchOpenedNotifications(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
