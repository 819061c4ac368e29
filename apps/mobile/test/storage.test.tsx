import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { fileStore } from '@/device/adapters/file-store';
import { storage } from '@/device/adapters/storage';
import { App } from '@/navigation/App';
import { accountOf } from '@/services/account/account';
import { newShopAt } from '../../../dev/acting/new-shop';
import { addCustomer } from '../../../test/support/phones';
import { API_URL, launch, sees } from './support/app';

jest.mock('@react-native-async-storage/async-storage', () => ({ multiGet: jest.fn() }));
jest.mock('react-native-keychain', () => ({}));

test('a second mount of the app, as for a new font size, uses the books that are open', async () => {
  const phone = await newShopAt(API_URL);
  await phone.device.tokens.write(JSON.stringify(phone.session));
  const device = launch(phone.device);
  await sees('Rahim Store');
  const { shop } = accountOf(device).state.getState();

  screen.unmount();
  render(<App device={device} />);
  await sees('Rahim Store');
  await addCustomer(shop, 'Karim', 250);
  expect(await sees('Karim')).toHaveLength(1);
});

test('a store of files keeps, replaces, adds to, lists and removes values', async () => {
  const files = fileStore(Paths.document);
  const [root, page] = ['books/2/a-b/root', 'books/2/a-b/page/1'];
  expect([await files.keys(), await files.getMany([root])]).toEqual([[], [undefined]]);

  await files.setMany([
    [root, 'a long first value'],
    [page, 'করিম\t😀\nend'],
  ]);
  await files.setMany([[root, 'short']]);
  await files.append(root, 'er');
  expect(await files.getMany([root, page])).toEqual(['shorter', 'করিম\t😀\nend']);

  const cache = fileStore(Paths.cache);
  expect(await cache.keys()).toEqual([]);
  await cache.append('serial', '1');
  expect(await cache.getMany(['serial'])).toEqual(['1']);

  await files.removeMany([root, 'books/2/a-b/journal/9']);
  expect(await files.keys()).toEqual([page]);
});

test('a file that was cut inside a letter reads as a shorter value', async () => {
  const files = fileStore(Paths.document);
  await files.setMany([['cut', 'করিম']]);
  const file = new File(Paths.document, 'values', 'cut');
  file.write(file.bytesSync().slice(0, 4));
  expect(await files.getMany(['cut'])).toEqual(['ক\ufffd']);
});

test('a value that iOS cannot decode is missing, and does not fail those read with it', async () => {
  AsyncStorage.multiGet
    .mockRejectedValueOnce(new Error('Failed to read storage file.'))
    .mockResolvedValueOnce([
      ['bad', null],
      ['good', '1'],
    ]);
  expect(await storage.getMany(['bad', 'good'])).toEqual([undefined, '1']);
});
