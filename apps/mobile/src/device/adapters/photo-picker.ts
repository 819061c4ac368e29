import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../device';

/** Enough to read a handwritten memo, and small enough to send over a weak signal. */
const LONG_SIDE = 1024;
const JPEG = { format: SaveFormat.JPEG, compress: 0.6, base64: true };

export const photoPicker: PhotoPicker = {
  // The system's picker needs no permission.
  choose: async () => (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0],

  async shrink({ uri, width, height }) {
    const editing = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > LONG_SIDE)
      editing.resize(width > height ? { width: LONG_SIDE } : { height: LONG_SIDE });
    // A gallery also lists what the phone cannot decode, such as HEIC on an old Android.
    const image = await editing.renderAsync().catch(() => undefined);
    const saved = await image?.saveAsync(JPEG);
    // A camera's bitmap is tens of megabytes, too much to leave to the garbage collector.
    editing.release();
    image?.release();
    return saved?.base64;
  },
};
