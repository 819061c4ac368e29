import { beforeEach, expect, jest, test } from '@jest/globals';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from '@/device/adapters/keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => void jest.clearAllMocks());

test('the screen stays awake until the last of two jobs has ended', () => {
  const [endExport, endImport] = [keepAwake(), keepAwake()];
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  endExport();
  endExport();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  endImport();
  expect(deactivateKeepAwake.mock.calls).toEqual([[tag]]);
});

test('a job that ran with no window does not stop the next one from holding the screen', () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('The current activity is gone'));
  deactivateKeepAwake.mockRejectedValueOnce(new Error('The current activity is gone'));
  keepAwake()();
  keepAwake()();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(2);
});
