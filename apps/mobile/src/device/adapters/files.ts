import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { PickedFile, Sharer } from '../device';

const A4_POINTS = { width: 595, height: 842 };

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** The names of the files being written. A receipt may be shared in the middle of a long export. */
const unfinished = new Set<string>();

/** An export can be large, so only the latest shared file is kept. */
function newSharedFile(name: string): File {
  const folder = sharedFolder();
  if (!folder.exists) folder.create();
  for (const old of folder.list()) if (!unfinished.has(old.name)) old.delete();
  return new File(folder, name);
}

export const sharer: Sharer = {
  // expo-sharing takes only files on Android.
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ name, mimeType, write }) {
    const file = newSharedFile(name);
    file.create();
    const handle = file.open();
    unfinished.add(name);
    try {
      await write((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    } catch (error) {
      // Delete the partial file: if it filled the phone, no sale could be saved.
      file.delete();
      throw error;
    } finally {
      unfinished.delete(name);
    }
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf(name, html, size) {
    const { uri } = await printToFileAsync({ html, ...size });
    // It is made under a random name, in a folder that nothing empties.
    const file = newSharedFile(name);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  forgetFile() {
    const folder = sharedFolder();
    if (folder.exists) folder.delete();
  },

  async print(html, size = A4_POINTS) {
    try {
      await printAsync({ html, ...size });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      const isClosed =
        error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
      if (!isClosed) throw error;
    }
  },
};

/** Accepts any MIME type, because file managers disagree on the type of a CSV file. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!picked) return undefined;
  const file = new File(picked.uri);
  return { name: picked.name, size: file.size, bytes: () => file.bytes() };
}
