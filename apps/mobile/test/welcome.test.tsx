import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { usePreventScreenCapture } from 'expo-screen-capture';
import { hide } from 'expo-splash-screen';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Platform } from 'react-native';
import { savePreferences } from '@/services/account/preferences';
import { createApi } from '@/services/api';
import { coloursFor } from '@/theme/colours';
import { freshNumber, newShopAt, sessionAt } from '../../../dev/acting/new-shop';
import { nodeDevice } from '../../../dev/stand-ins/node-device';
import { openNodePhone } from '../../../dev/stand-ins/node-phone';
import { API_URL, fill, launch, launchSignedIn, sees, t, tap } from './support/app';
import { clearedBars } from './support/bars';

jest.mock('expo-screen-capture');
jest.mock('expo-splash-screen');

test('a new user goes from the splash screen to Home, by number, code and name', async () => {
  launch(nodeDevice(API_URL));
  expect(hide).not.toHaveBeenCalled();
  const number = freshNumber();
  await fill(t('account.welcome.phone'), number);
  await tap(t('account.welcome.sendCode'));
  await sees(t('account.welcome.resend'));
  expect(hide).toHaveBeenCalled();
  expect(clearedBars()).toEqual({ top: true, bottom: true });

  const sent = await createApi(API_URL)({ method: 'GET', path: '/dev/sms' });
  const [code] = /\d{6}/.exec(sent.find(({ to }) => to === number).text);
  await fill(t('account.welcome.code'), code);
  await fill(t('account.welcome.name'), 'Abdur Rahim');
  await tap(t('account.welcome.start'));
  const [invitation] = await sees(t('ledger.empty.title'));
  expect(invitation).toHaveStyle({ color: coloursFor('light').ink, textAlign: 'center' });
  expect(usePreventScreenCapture).not.toHaveBeenCalled();
});

test('books that cannot be fetched yet say what they wait for', async () => {
  const outage = createServer((_, reply) => reply.writeHead(503).end());
  await once(outage.unref().listen(0, '127.0.0.1'), 'listening');
  const device = nodeDevice(`http://127.0.0.1:${outage.address().port}`);
  await launchSignedIn(await openNodePhone(device, await sessionAt(API_URL, freshNumber())));
  expect(await screen.findByText(t('account.welcome.restorePaused'))).toBeOnTheScreen();
  outage.close();
});

test('a locked app shows the lock and none of the books, also in the app switcher', async () => {
  const shop = await newShopAt(API_URL);
  await savePreferences(shop, { lockEnabled: true });
  await launchSignedIn(shop);
  await sees(t('account.settings.lockedBody'));
  expect(screen.queryByText('Rahim Store', { includeHiddenElements: true })).toBeNull();
  expect(usePreventScreenCapture.mock.calls.length > 0).toBe(Platform.OS === 'android');
});
