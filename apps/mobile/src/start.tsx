import '@/theme/global.css';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import type { Device } from '@/device/device';
import { App } from '@/navigation/App';

export function start(device: Device): void {
  registerRootComponent(function Jorakhata(): ReactNode {
    return <App device={device} />;
  });
}
