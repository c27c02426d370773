import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { onceAsync } from '@/utils/memoize';
import type { Notifier } from './notifier.types';

const channelId = 'alerts';

// Without a handler, a notification that falls due while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs the channel before it will ask for permission. On iOS this does nothing. */
const openChannel = onceAsync(() =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: 'Alerts and reminders',
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  }),
);

export const phoneNotifier: Notifier = {
  async permission() {
    // Android 13 reports "denied" before it has ever asked, so the status alone would mislead.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  async schedule({ id, title, body, path, at }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger:
        at === null
          ? { channelId }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
    });
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onOpen(listener) {
    // The OS keeps the last tap until it is cleared, so each is reported once however early it came.
    function reportTap(): void {
      const path = Notifications.getLastNotificationResponse()?.notification.request.content.data?.path;
      Notifications.clearLastNotificationResponse();
      if (typeof path === 'string') listener(path);
    }
    let stopped = false;
    let taps: Notifications.EventSubscription | undefined;
    // A navigator drops every link until it has read the launch URL and drawn its first screen.
    void Linking.getInitialURL().finally(() =>
      requestIdleCallback(() => {
        if (stopped) return;
        taps = Notifications.addNotificationResponseReceivedListener(reportTap);
        reportTap();
      }),
    );
    return () => {
      stopped = true;
      taps?.remove();
    };
  },
};
