import { usePreventScreenCapture } from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Android pauses React Native before the lock overlay is drawn, so block screen capture instead. */
function SecureWindow(): null {
  usePreventScreenCapture();
  return null;
}

export const SwitcherGuard = Platform.OS === 'android' ? SecureWindow : (): null => null;
