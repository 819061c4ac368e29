import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { PhotoPicker } from '../device';

/** Enough to read a handwritten memo, and small enough to send over a weak signal. */
const LONG_SIDE = 1024;
const QUALITY = 0.6;

export const photoPicker: PhotoPicker = {
  async pick(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const picked = (await launch({ mediaTypes: 'images' })).assets?.[0];
    if (!picked) return undefined;

    const { uri, width, height } = picked;
    const editing = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > LONG_SIDE)
      editing.resize(width > height ? { width: LONG_SIDE } : { height: LONG_SIDE });
    const image = await editing.renderAsync();
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: QUALITY,
      base64: true,
    });
    // A camera's bitmap is tens of megabytes, too much to leave to the garbage collector.
    editing.release();
    image.release();
    return base64 ? { jpeg: base64 } : undefined;
  },
};
