import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LockGate } from '@/components/account/LockGate';
import { AboveKeyboard } from '@/components/layout/AboveKeyboard';
import { Fault, FaultBoundary } from '@/components/layout/FaultBoundary';
import { Splash } from '@/components/layout/Splash';
import { Toasts } from '@/components/ui/Toasts';
import type { Device } from '@/device/device';
import { i18n } from '@/language/i18n';
import { AccountContext, DeviceContext, useDevice } from '@/providers/contexts';
import { Themed } from '@/providers/Themed';
import { Account } from '@/services/account/account';
import { FONT_FILES } from '@/theme/fonts';
import { Gate } from './Gate';

export function App({ device }: { device: Device }): ReactNode {
  return (
    <SafeAreaProvider>
      <DeviceContext value={device}>
        <I18nextProvider i18n={i18n}>
          <Themed>
            <StatusBar style="light" />
            <FaultBoundary crashes={device.crashes}>
              <Opening />
            </FaultBoundary>
          </Themed>
        </I18nextProvider>
      </DeviceContext>
    </SafeAreaProvider>
  );
}

/** Loads the fonts and opens the books side by side. */
function Opening(): ReactNode {
  const device = useDevice();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [account, setAccount] = useState<Account | 'opening' | 'failed'>('opening');

  useEffect(() => {
    if (account !== 'opening') return;
    openInLanguage(device).then(setAccount, (error: unknown) => {
      device.crashes.report(error);
      setAccount('failed');
    });
  }, [account, device]);

  if (account === 'failed') return <Fault onRetry={() => setAccount('opening')} />;
  if (account === 'opening' || !(hasFonts || fontError)) return <Splash />;
  return <Opened account={account} />;
}

function Opened({ account }: { account: Account }): ReactNode {
  // The first screen is drawn before anything that it does not need.
  useEffect(() => {
    const waiting = requestIdleCallback(() => account.startWork(), { timeout: 2000 });
    return () => cancelIdleCallback(waiting);
  }, [account]);

  return (
    <AccountContext value={account}>
      <AboveKeyboard>
        <LockGate>
          <Gate />
          <Toasts />
        </LockGate>
      </AboveKeyboard>
    </AccountContext>
  );
}

async function openInLanguage(device: Device): Promise<Account> {
  await i18n.changeLanguage(device.preferredLanguage);
  const account = await Account.open(device);
  await i18n.changeLanguage(account.preferences.getState().language);
  account.preferences.subscribe(({ language }) => void i18n.changeLanguage(language));
  return account;
}
