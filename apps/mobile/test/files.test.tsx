import { beforeEach, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharer } from '@/device/adapters/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => void jest.clearAllMocks());

const share = (name, write) => sharer.shareFile({ name, mimeType: 'text/plain', write });
const kept = () => new Directory(Paths.cache, 'shared').list().map(({ name }) => name);

test('a file is shared once all its pieces are written, and replaces the last one', async () => {
  await share('old', async (append) => append(Uint8Array.of(9)));
  await share('new', async (append) => {
    append(Uint8Array.of(1, 2));
    append(await Promise.resolve(Uint8Array.of(3)));
  });

  expect([...new File(shareAsync.mock.lastCall[0]).bytesSync()]).toEqual([1, 2, 3]);
  expect(kept()).toEqual(['new']);
});

test('a file that fails halfway is not shared, and gives its space back', async () => {
  const sharing = share('half', async (append) => {
    append(Uint8Array.of(1));
    throw new Error('No space left');
  });

  await expect(sharing).rejects.toThrow('No space left');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(kept()).toEqual([]);
});
