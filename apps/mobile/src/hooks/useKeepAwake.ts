import { useEffect } from 'react';
import { useDevice } from '@/providers/contexts';

export function useKeepAwake(isWanted = true): void {
  const device = useDevice();
  useEffect(() => (isWanted ? device.keepAwake() : undefined), [device, isWanted]);
}
