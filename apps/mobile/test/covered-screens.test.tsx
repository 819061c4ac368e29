import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { App } from '@/navigation/App';
import { accountOf } from '@/services/account/account';
import { addContact } from '@/services/ledger/contacts';
import { newShopAt } from '../../../dev/acting/new-shop';
import { API_URL, launchSignedIn, sees, t, tap } from './support/app';

const mounted = (text: string) => screen.queryByText(text, { includeHiddenElements: true });

function isDrawn(node) {
  return !node || (StyleSheet.flatten(node.props.style)?.opacity !== 0 && isDrawn(node.parent));
}

test('a covered screen is not drawn, and follows the books only once it is shown again', async () => {
  const shop = await newShopAt(API_URL);
  await addContact(shop, { name: 'Karim', type: 'customer' });
  await launchSignedIn(shop);
  await sees('Karim');

  await tap(t('kit.settings'));
  await sees(t('account.settings.thisPhone'));
  await waitFor(() => expect(isDrawn(mounted('Karim'))).toBe(false));

  const { state } = accountOf(screen.UNSAFE_getByType(App).props.device);
  await addContact(state.getState().shop, { name: 'Salma', type: 'customer' });
  await tap(new RegExp(t('account.settings.names')));
  await sees(t('account.welcome.businessHint'));
  await tap(t('kit.back'));
  await sees(t('account.settings.thisPhone'));
  expect(mounted('Salma')).toBeNull();
  expect(isDrawn(mounted('Karim'))).toBe(false);

  await tap(t('kit.back'));
  const [salma] = await sees('Salma');
  expect(isDrawn(salma)).toBe(true);
});
