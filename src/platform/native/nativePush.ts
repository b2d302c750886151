import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { Push, PushPermission } from '../push';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;
const needsExactAlarmConsent =
  Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders:notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export const nativePush: Push = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  // The call rejects in a build that has no FCM or APNs configuration.
  getToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    ),

  async schedule({ id, seriesId, title, body, dueAt }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { seriesId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: dueAt,
        channelId: CHANNEL_ID,
      },
    });
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const seriesId = response?.notification.request.content.data?.seriesId;
      if (typeof seriesId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(seriesId);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),

  openExactAlarmSettings: needsExactAlarmConsent
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : undefined,
};
