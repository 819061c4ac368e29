import { beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { addContact } from '@/services/ledger/contacts';
import { newShopAt } from '../../../../dev/acting/new-shop';
import { shareLink } from '../../../../dev/acting/sharing';
import { nodeDevice } from '../../../../dev/stand-ins/node-device';
import { API_URL, fill, launch, launchSignedIn, pressBack, sees, t, tap } from '../support/app';

const exitApp = jest.spyOn(BackHandler, 'exitApp');
beforeEach(() => void exitApp.mockClear());

let shop, karimId;
beforeAll(async () => {
  shop = await newShopAt(API_URL);
  karimId = await addContact(shop, { name: 'Karim', type: 'customer' });
  await shareLink(shop, { contactId: karimId });
});

test('Back goes down the stack, then to Home, and only then out of the app', async () => {
  await launchSignedIn(shop, 'shop');
  await tap(t('kit.settings'));
  await sees(t('account.settings.thisPhone'));
  await pressBack();
  await sees(t('counter.shop.cashInHand'));
  await pressBack();
  await sees('Karim');
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('Back asks before leaving a form with typing in it, and a second Back keeps the typing', async () => {
  await launchSignedIn(shop, `contact/${karimId}/entry/got`);
  await fill(t('kit.amount'), '500');
  await pressBack();
  await sees(t('kit.leave.title'));
  await pressBack();
  expect(screen.getByLabelText(t('kit.amount'))).toHaveDisplayValue('500');

  await pressBack();
  await tap(t('kit.leave.yes'));
  await sees('Rahim Store');
  expect(exitApp).not.toHaveBeenCalled();
});

test('Back closes a sheet, or the question that it led to, and leaves the screen', async () => {
  await launchSignedIn(shop, 'shared-links');
  await tap(/Karim/);
  await sees(t('ledger.sharing.revoke'));
  await pressBack();
  expect(screen.queryByText(t('ledger.sharing.revoke'))).toBeNull();

  await tap(/Karim/);
  await tap(t('ledger.sharing.revoke'));
  await sees(t('ledger.sharing.revokeTitle'));
  await pressBack();
  await sees(t('ledger.sharing.linksHint'));
});

test('Back at the sign-in code returns to the number as it was typed', async () => {
  launch(nodeDevice(API_URL));
  await fill(t('account.welcome.phone'), '01811223344');
  await tap(t('account.welcome.sendCode'));
  await sees(t('account.welcome.resend'));
  await pressBack();
  expect(screen.getByLabelText(t('account.welcome.phone'))).toHaveDisplayValue(/01811.?223344/);
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
