import { usePreventScreenCapture } from 'expo-screen-capture';
import { Platform } from 'react-native';

/** React Native stops drawing as Android pauses it, before the lock's cover can be painted. */
function SecureWindow(): null {
  usePreventScreenCapture();
  return null;
}

export const SwitcherGuard = Platform.OS === 'android' ? SecureWindow : (): null => null;
