import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import type { Notifier } from '../device';

const channelId = 'alerts';
const CHANNEL_NAME = 'জোড়াখাতা · Jorakhata';

function contentOf(
  title: string,
  body: string,
  path?: string,
): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: path ? { path } : {} };
}

export function localNotifier(): Notifier {
  // Without this nothing shows while the app is open, which is when stock runs low.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  // Remember the answer, or Android would show its dialog again straight after a refusal.
  let answer: Promise<{ granted: boolean }> | undefined;

  return {
    async requestPermission() {
      // Android asks only once a channel exists.
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(channelId, {
        name: CHANNEL_NAME,
        importance,
      });
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      // With no screen to ask on, Android would record the request as refused for good.
      if (granted || !canAskAgain || AppState.currentState === 'background') return granted;
      answer ??= Notifications.requestPermissionsAsync();
      return (await answer).granted;
    },

    async schedule(identifier, at, title, body, path) {
      const trigger = {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId,
      } as const;
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: contentOf(title, body, path),
        trigger,
      });
    },

    async notifyNow(title, body, path) {
      await Notifications.scheduleNotificationAsync({
        content: contentOf(title, body, path),
        trigger: { channelId },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async scheduledIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      );
    },

    onOpen(listener) {
      const open = (response: Notifications.NotificationResponse | null): void => {
        const path = response?.notification.request.content.data?.path;
        Notifications.clearLastNotificationResponse();
        if (typeof path === 'string') listener(path);
      };
      open(Notifications.getLastNotificationResponse());
      const taps = Notifications.addNotificationResponseReceivedListener(open);
      return () => taps.remove();
    },
  };
}
