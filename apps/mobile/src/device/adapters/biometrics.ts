import * as LocalAuthentication from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';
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
    if (AppState.currentState === 'background') await returnToFront();
    const { success } = await LocalAuthentication.authenticateAsync({ promptMessage });
    return success ? 'unlocked' : 'failed';
  },
};

/** Android drops a prompt from the background without an answer, and then refuses every later one. */
function returnToFront(): Promise<void> {
  return new Promise((resolve) => {
    const changes = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      changes.remove();
      resolve();
    });
  });
}
