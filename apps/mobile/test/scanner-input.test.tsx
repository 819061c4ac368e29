import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { addProduct } from '@/services/stock/products';
import { newShopAt } from '../../../dev/acting/new-shop';
import { API_URL, launchSignedIn, sees, t } from './support/app';

const [SOAP, OIL] = ['5030159003930', '8941100500392'];

test('a hardware scan opens no keyboard, and counts once though the last code still leads it', async () => {
  const shop = await newShopAt(API_URL);
  await addProduct(shop, { name: 'Soap', salePricePaisa: 6000, barcodes: [SOAP] });
  await addProduct(shop, { name: 'Oil', salePricePaisa: 18_500, barcodes: [OIL] });
  await launchSignedIn(shop, 'bill/sale');
  await sees('Soap');

  const field = await screen.findByLabelText(t('counter.search'));
  expect(field.props).toMatchObject({ showSoftInputOnFocus: false, submitBehavior: 'submit' });
  // Android does not empty a field while keys are arriving.
  for (const text of [SOAP, SOAP + OIL]) {
    fireEvent.changeText(field, text);
    fireEvent(field, 'submitEditing', { nativeEvent: { text } });
  }
  await sees('৳245');
});
