import { useEffect, useState } from 'react';
import { useDevice } from '@/providers/contexts';

export function useHasWhatsApp(): boolean {
  const { messenger } = useDevice();
  const [hasWhatsApp, setHasWhatsApp] = useState(false);
  useEffect(() => void messenger.hasWhatsApp().then(setHasWhatsApp), [messenger]);
  return hasWhatsApp;
}
