import { beforeEach, expect, jest, test } from '@jest/globals';
import { PAGE_SIZES } from '@jorakhata/domain/ledger/pages/paper';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharer } from '@/device/adapters/files';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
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

test('a file that is shared in the middle of an export leaves the export alone', async () => {
  await share('books', async (append) => {
    append(Uint8Array.of(1));
    await share('memo', async () => {});
    append(Uint8Array.of(2));
  });

  expect([...new File(shareAsync.mock.lastCall[0]).bytesSync()]).toEqual([1, 2]);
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

test('a PDF is made at its paper’s size, and shared under its name with no copy left behind', async () => {
  const made = new File(Paths.cache, 'random.pdf');
  made.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: made.uri, numberOfPages: 1 });

  await sharer.sharePdf('memo-A-41.pdf', '<p>Memo</p>', PAGE_SIZES.roll);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Memo</p>',
    width: 164,
    height: 595,
    margins: { top: 6, bottom: 6, left: 0, right: 0 },
  });
  const [uri, options] = shareAsync.mock.lastCall;
  expect([new File(uri).textSync(), options.mimeType]).toEqual(['%PDF', 'application/pdf']);
  expect([kept(), new File(Paths.cache, 'random.pdf').exists]).toEqual([['memo-A-41.pdf'], false]);
});

test('closing the print dialog is no failure, but a printer’s fault is', async () => {
  const failWith = (code) =>
    printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  failWith('ERR_PRINT_INCOMPLETE');
  await sharer.print('<p>Memo</p>', PAGE_SIZES.a5);
  expect(printAsync.mock.lastCall[0]).toMatchObject({ width: 420, height: 595 });

  failWith('ERR_PRINTING_JOB_FAILED');
  await expect(sharer.print('<p>Memo</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
