// The Notifier for phones. Its contract is in docs/architecture.md.
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { nameChannels } from './nameChannels';

function triggerFor({ kind, repeat, fireAt, time }) {
  const channelId = kind === 'task' ? 'task' : 'summary';
  if (repeat !== 'daily') return { type: 'date', date: new Date(fireAt), channelId };
  const [hour, minute] = time.split(':').map(Number);
  return { type: 'daily', hour, minute, channelId };
}

// A listed trigger differs by platform, so an item's fields travel in its data.
const itemOf = ({ identifier, content }) => ({
  id: identifier,
  title: content.title,
  body: content.body,
  ...content.data,
});

export function createNotifier() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Asking the system again for each of 64 items would double the work of a rebuild.
  let lastSeenGranted = false;

  async function getPermissionStatus() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    lastSeenGranted = status === 'granted';
    if (lastSeenGranted) return 'granted';
    // Android can hold the permission while the app's notifications are switched off.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  }

  return {
    getPermissionStatus,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
    async schedule({ id, title, body, ...data }) {
      if (!lastSeenGranted && (await getPermissionStatus()) !== 'granted') return false;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: triggerFor(data),
      });
      return true;
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    listScheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(itemOf),
    nameChannels,
    async openSettings() {
      await Linking.openSettings();
      return true;
    },
    onOpened(listener) {
      function deliver(response) {
        Notifications.clearLastNotificationResponse();
        listener(itemOf(response.notification.request));
      }
      const launching = Notifications.getLastNotificationResponse();
      if (launching) deliver(launching);
      const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
      return () => subscription.remove();
    },
  };
}
