import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { Biometrics } from '../device';

export const biometrics: Biometrics = {
  async support() {
    if (!(await LocalAuthentication.hasHardwareAsync())) return 'unavailable';
    if (!(await LocalAuthentication.isEnrolledAsync())) return 'notEnrolled';
    const kinds = await LocalAuthentication.supportedAuthenticationTypesAsync();
    const hasFaceId =
      Platform.OS === 'ios' &&
      kinds.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION);
    return hasFaceId ? 'face' : 'fingerprint';
  },

  async unlock(promptMessage) {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.NONE) return 'impossible';
    const { success } = await LocalAuthentication.authenticateAsync({ promptMessage });
    return success ? 'unlocked' : 'failed';
  },
};
