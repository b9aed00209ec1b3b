import * as Notifications from 'expo-notifications';

import type { PushGateway, PushPermission } from '../pushGateway';

const ANDROID_CHANNEL_ID = 'game-alerts';

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 and later show no prompt until a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Game alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function showNotificationsInForeground(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

export const devicePushGateway: PushGateway = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  async register() {
    await createChannel();
    showNotificationsInForeground();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  unregister: Notifications.unregisterForNotificationsAsync,

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
