import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { localNotifier } from '@/device/adapters/notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'karim' }],
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

const permissionIs = (granted, canAskAgain) =>
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });

test('an alert shows while the app is open', async () => {
  localNotifier();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('the channel comes before the question, which is not repeated after a no', async () => {
  const notifier = localNotifier();
  permissionIs(false, true);
  expect([await notifier.requestPermission(), await notifier.requestPermission()]).toEqual([
    false,
    false,
  ]);

  const { setNotificationChannelAsync: channel, requestPermissionsAsync: ask } = Notifications;
  expect(channel.mock.lastCall).toMatchObject(['alerts', { importance: 6 }]);
  expect(ask).toHaveBeenCalledTimes(1);
  expect(channel.mock.invocationCallOrder[0]).toBeLessThan(ask.mock.invocationCallOrder[0]);

  permissionIs(true, true);
  expect(await notifier.requestPermission()).toBe(true);
});

test('a permission that was refused for good is not asked for', async () => {
  permissionIs(false, false);
  expect(await localNotifier().requestPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('reminders are listed and cancelled by our own ids', async () => {
  const notifier = localNotifier();
  expect(await notifier.scheduledIds()).toEqual(['karim']);
  await notifier.cancel('karim');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('karim');
});

test('a tap opens its screen, also the tap that started the app', () => {
  const tapOn = (data) => ({ notification: { request: { content: { data } } } });
  const [open, remove] = [jest.fn(), jest.fn()];
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn({ path: 'inbox' }));
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  const stop = localNotifier().onOpen(open);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  for (const data of [null, { path: 'products' }]) onTap(tapOn(data));
  stop();
  expect(open.mock.calls).toEqual([['inbox'], ['products']]);
  expect(remove).toHaveBeenCalled();
});
