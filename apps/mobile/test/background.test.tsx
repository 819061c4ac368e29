import { expect, jest, test } from '@jest/globals';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { requestPermissionsAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { runInBackground } from '@/device/adapters/background-task';
import { localNotifier } from '@/device/adapters/notifier';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

test('the task is defined at once, asked for every 15 minutes, and runs the work', async () => {
  const work = jest.fn(async () => undefined);
  const registering = runInBackground(work);
  const [name, task] = defineTask.mock.lastCall;
  await registering;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect(work).not.toHaveBeenCalled();
  expect(await task()).toBe(BackgroundTaskResult.Success);
  expect(work).toHaveBeenCalledTimes(1);
});

test('permission for notifications is asked for only while the app is on the screen', async () => {
  const notifier = localNotifier();
  AppState.currentState = 'background';
  expect(await notifier.requestPermission()).toBe(false);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  AppState.currentState = 'active';
  expect(await notifier.requestPermission()).toBe(true);
});
