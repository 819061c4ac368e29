import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Biometrics } from '@/device/device';
import { useDevice } from '@/providers/contexts';

type Support = Awaited<ReturnType<Biometrics['support']>>;

/** Asks again on a resume, as the user may have been to the phone's settings to set it up. */
export function useBiometricSupport(): Support | undefined {
  const { biometrics, crashes } = useDevice();
  const [support, setSupport] = useState<Support>();
  useEffect(() => {
    const check = (): void => {
      biometrics.support().then(setSupport, (error: unknown) => crashes.report(error));
    };
    check();
    const resumes = AppState.addEventListener('change', check);
    return () => resumes.remove();
  }, [biometrics, crashes]);
  return support;
}
