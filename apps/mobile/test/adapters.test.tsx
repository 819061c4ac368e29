import { beforeEach, expect, jest, test } from '@jest/globals';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { canOpenURL, openURL } from 'expo-linking';
import scheduler from 'expo-notifications/build/NotificationScheduler';
import { Platform } from 'react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { connectivityTo } from '@/device/adapters/connectivity';
import { messenger } from '@/device/adapters/messenger';
import { localNotifier } from '@/device/adapters/notifier';
import { tokenStore } from '@/device/adapters/storage';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-linking');
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
// A trigger passes through the library's own reading of it, on its way to the native scheduler.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/scheduleNotificationAsync'),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());

test('a reminder reaches the phone with its date, and an alert with none', async () => {
  const notifier = localNotifier();
  const at = Date.parse('2027-03-10T09:00+06:00');
  await notifier.schedule('karim', at, 'Collect from Karim', '৳250', 'contact/karim');
  await notifier.notifyNow('Oil is low', '2 left');

  const [reminder, alert] = scheduler.scheduleNotificationAsync.mock.calls;
  expect(reminder).toEqual([
    'karim',
    expect.objectContaining({ title: 'Collect from Karim', data: { path: 'contact/karim' } }),
    { type: 'date', timestamp: at, channelId: 'alerts' },
  ]);
  expect(alert[2]).toEqual(Platform.OS === 'ios' ? null : { type: 'channel', channelId: 'alerts' });
});

test('the session stays on this phone, out of backups and the cloud keychain', async () => {
  await tokenStore.write('secret');
  expect(setGenericPassword.mock.lastCall[2]).toStrictEqual({
    service: 'jorakhata.session',
    accessible: 'thisDeviceOnly',
  });
  getGenericPassword.mockResolvedValue(false);
  expect(await tokenStore.read()).toBeUndefined();
});

test('WhatsApp is asked for by its own scheme, and gets the number without a plus', async () => {
  canOpenURL.mockRejectedValue(new Error('The scheme is not declared'));
  expect(await messenger.hasWhatsApp()).toBe(false);
  expect(canOpenURL).toHaveBeenCalledWith('whatsapp://send');

  await messenger.composeWhatsApp('+8801811223344', 'A & B: ৳5');
  expect(openURL).toHaveBeenCalledWith(
    'whatsapp://send?phone=8801811223344&text=A%20%26%20B%3A%20%E0%A7%B35',
  );
});

test('the network is probed at our server alone, and only a real change is passed on', () => {
  const connectivity = connectivityTo('https://books.example');
  expect(configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://books.example/health',
    useNativeReachability: false,
  });

  const changed = jest.fn();
  connectivity.onChange(changed);
  const [tell] = addEventListener.mock.lastCall;
  const callsAfter = (isInternetReachable) => {
    tell({ type: 'cellular', isConnected: true, isInternetReachable });
    return changed.mock.calls.length;
  };
  expect([null, true, false, false, true].map(callsAfter)).toEqual([0, 0, 1, 1, 2]);
});
