import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  access: 'asking' | 'granted' | 'refused';
  /** Asks again, or opens the phone's settings once it no longer lets the app ask. */
  askAgain: () => Promise<unknown>;
}

/** Asks for the camera when first used. */
export function useCameraAccess(): CameraAccess {
  const [permission, request, check] = useCameraPermissions({ request: true });
  const isRefused = permission?.granted === false;

  useEffect(() => {
    if (!isRefused) return undefined;
    const returns = AppState.addEventListener('change', () => void check());
    return () => returns.remove();
  }, [isRefused, check]);

  const askAgain = permission?.canAskAgain === false ? openSettings : request;
  if (!permission) return { access: 'asking', askAgain };
  return { access: isRefused ? 'refused' : 'granted', askAgain };
}
