import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { obtainPermission } from '@/device/permission';

export interface CameraAccess {
  access: 'asking' | 'granted' | 'refused' | 'failed';
  onFailed: () => void;
  /** Restarts a failed camera or asks for permission again. Opens settings if it may not ask. */
  tryAgain: () => unknown;
}

/** Asks for the camera when first used. */
export function useCameraAccess(): CameraAccess {
  const [permission, request, check] = useCameraPermissions({ get: false });
  const [hasAsked, setAsked] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const isRefused = hasAsked && !permission?.granted;

  useEffect(() => {
    void obtainPermission(check, request).finally(() => setAsked(true));
  }, [check, request]);

  useEffect(() => {
    if (!isRefused) return undefined;
    const subscription = AppState.addEventListener('change', () => void check());
    return () => subscription.remove();
  }, [isRefused, check]);

  const onFailed = (): void => setFailed(true);
  if (hasFailed) return { access: 'failed', onFailed, tryAgain: () => setFailed(false) };
  const tryAgain = permission?.canAskAgain === false ? openSettings : request;
  if (!hasAsked) return { access: 'asking', onFailed, tryAgain };
  return { access: isRefused ? 'refused' : 'granted', onFailed, tryAgain };
}
