import { expect, jest, test } from '@jest/globals';
import { openURL } from 'expo-linking';
import nativeSms from 'expo-sms/build/ExpoSMS';
import { Share } from 'react-native';
import { sharer } from '@/device/adapters/files';
import { messenger } from '@/device/adapters/messenger';

jest.mock('expo-linking');
jest.mock('expo-sms/build/ExpoSMS', () => ({ sendSMSAsync: jest.fn() }));

test('the SMS composer gets the text, with a number or without', async () => {
  await messenger.composeSms('+8801811223344', 'বাকি ৳৫');
  await messenger.composeSms(undefined, 'বাকি ৳৫');
  expect(nativeSms.sendSMSAsync.mock.calls).toEqual([
    [['+8801811223344'], 'বাকি ৳৫', {}],
    [[], 'বাকি ৳৫', {}],
  ]);
});

test('with no number, WhatsApp gets the text alone', async () => {
  await messenger.composeWhatsApp(undefined, 'A+B');
  expect(openURL).toHaveBeenCalledWith('whatsapp://send?text=A%2BB');
});

test('a link is shared inside the message, since Android drops a separate one', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await sharer.shareText('Due: https://books.example/s/abc');
  expect(share).toHaveBeenCalledWith({ message: 'Due: https://books.example/s/abc' });
});
