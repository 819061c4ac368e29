import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { setImmediate as settled } from 'node:timers/promises';
import { AppState, Platform } from 'react-native';
import { addressBook } from '@/device/adapters/address-book';
import { biometrics } from '@/device/adapters/biometrics';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());

describe('the address book', () => {
  const KARIM = { name: 'Karim', phones: ['01811-223344'] };
  const phoneNumbers = [{ number: '01811-223344' }, { label: 'home' }];

  function allow(granted) {
    getPermissionsAsync.mockResolvedValue({ granted });
    requestPermissionsAsync.mockResolvedValue({ granted });
  }

  function picking(name) {
    presentContactPickerAsync.mockResolvedValue({ name, phoneNumbers });
    Contact.presentPicker.mockResolvedValue({
      getFullName: async () => name ?? null,
      getPhones: async () => phoneNumbers,
    });
    return addressBook.pick();
  }

  test('gives the numbers, with or without a name, and does not ask twice', async () => {
    allow(true);
    expect(await picking('Karim')).toEqual(KARIM);
    expect(await picking(undefined)).toEqual({ ...KARIM, name: '' });
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('needs the permission on Android alone', async () => {
    allow(false);
    expect(await picking('Karim')).toEqual(Platform.OS === 'ios' ? KARIM : 'denied');
  });

  test('gives nothing when the user backs out', async () => {
    allow(true);
    presentContactPickerAsync.mockResolvedValue(undefined);
    Contact.presentPicker.mockResolvedValue(null);
    expect(await addressBook.pick()).toBeUndefined();
  });
});

describe('unlocking', () => {
  test.each([
    ['NONE', true, 'impossible'],
    ['SECRET', true, 'unlocked'],
    ['BIOMETRIC_STRONG', false, 'failed'],
  ])('at level %s with success %s is %s', async (level, success, outcome) => {
    AppState.currentState = 'active';
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
    authenticateAsync.mockResolvedValue({ success });
    expect(await biometrics.unlock('Open the books')).toBe(outcome);
  });

  test('waits for a user who left during the launch', async () => {
    AppState.currentState = 'background';
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    authenticateAsync.mockResolvedValue({ success: true });
    const outcome = biometrics.unlock('Open the books');
    await settled();
    expect(authenticateAsync).not.toHaveBeenCalled();

    AppState.addEventListener.mock.lastCall[1]('active');
    expect(await outcome).toBe('unlocked');
  });
});
