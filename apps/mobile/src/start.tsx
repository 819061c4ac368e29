import '@/theme/global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Device } from '@/device/device';
import { App } from '@/navigation/App';

export function start(device: Device): void {
  // The phone would otherwise take its splash screen away at the first view, before the books open.
  void preventAutoHideAsync();
  registerRootComponent(function Jorakhata(): ReactNode {
    return <App device={device} />;
  });
}
