import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { PickedFile, Sharer } from '../device';

export const sharer: Sharer = {
  // expo-sharing takes only files on Android.
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile(name, mimeType, bytes) {
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  print: (html) => printAsync({ html }),
};

/** Takes any type, because file managers disagree on that of a CSV file. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!picked) return undefined;
  const file = new File(picked.uri);
  return { name: picked.name, size: file.size, bytes: () => file.bytes() };
}
