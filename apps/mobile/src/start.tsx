import '@/theme/global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Device } from '@/device/device';
import { App } from '@/navigation/App';
import { accountOf } from '@/services/account/account';
import { syncInBackground } from '@/services/sync/background';

export function start(device: Device): void {
  // The phone would otherwise take its splash screen away at the first view, before the books open.
  void preventAutoHideAsync();
  // Storage is read while the first view is drawn. After a failure, `App` tries again and explains.
  accountOf(device)
    .open()
    .catch(() => undefined);
  // Not in a screen: when the system starts the app for this, none is mounted.
  device
    .runInBackground(() => syncInBackground(device))
    .catch((error: unknown) => device.crashes.report(error));
  registerRootComponent(function Jorakhata(): ReactNode {
    return <App device={device} />;
  });
}
