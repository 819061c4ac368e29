import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LockGate } from '@/components/account/LockGate';
import { ErrorBoundary, ErrorFallback } from '@/components/layout/ErrorBoundary';
import { DoubleTapCover } from '@/components/ui/Tappable';
import { Toasts } from '@/components/ui/Toasts';
import { StorageFailure } from '@/database/storage/row-store';
import type { Device } from '@/device/device';
import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';
import { i18n } from '@/language/i18n';
import { AccountContext, DeviceContext, useDevice } from '@/providers/contexts';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { NoRoomScreen, RebuildScreen } from '@/screens/account/RebuildScreen';
import { type Account, accountOf } from '@/services/account/account';
import { reportUnexpected } from '@/services/errors';
import { FONT_FILES } from '@/theme/fonts';
import { Gate } from './Gate';

export function App({ device }: { device: Device }): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DeviceContext value={device}>
        <LanguageProvider>
          <ThemeProvider>
            <StatusBar style="light" />
            <ErrorBoundary crashes={device.crashes}>
              <Opening />
            </ErrorBoundary>
            <DoubleTapCover />
          </ThemeProvider>
        </LanguageProvider>
      </DeviceContext>
    </SafeAreaProvider>
  );
}

/** Loads the fonts and opens the books side by side. */
function Opening(): ReactNode {
  const device = useDevice();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const account = accountOf(device);
  const [stage, setStage] = useState<'opening' | 'open' | 'failed' | 'noRoom'>('opening');
  const rebuild = useStore(account.state, (state) => state.rebuild);

  useEffect(() => {
    void i18n.changeLanguage(account.preferences.getState().language);
    return account.preferences.subscribe(({ language }) => {
      // Even a change to the same language would redraw every screen.
      if (language !== i18n.language) void i18n.changeLanguage(language);
    });
  }, [account]);

  useEffect(() => {
    if (stage !== 'opening') return;
    account.open().then(
      () => setStage('open'),
      (error: unknown) => {
        reportUnexpected(device.crashes, error);
        setStage(error instanceof StorageFailure ? 'noRoom' : 'failed');
      },
    );
  }, [account, device, stage]);

  const retry = (): void => setStage('opening');
  if (!(hasFonts || fontError) || (stage === 'opening' && !rebuild)) return <Splash />;
  if (stage === 'open') return <Opened account={account} />;
  if (stage === 'failed') return <ErrorFallback onRetry={retry} />;
  return (
    <AccountContext value={account}>
      {rebuild ? <RebuildScreen progress={rebuild} /> : <NoRoomScreen onRetry={retry} />}
    </AccountContext>
  );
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

/** Holds the phone's splash screen for as long as it is mounted. */
function Splash(): ReactNode {
  useEffect(() => hide, []);
  return <View className="flex-1 bg-sky" />;
}

/**
 * Keeps the app above the keyboard, and drops the bottom inset while the keyboard covers it. It
 * wraps the whole app, because one mounted while the keyboard is open would miss its event.
 */
function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isUp = useIsKeyboardUp();
  const remaining = useMemo(() => (isUp ? { ...insets, bottom: 0 } : insets), [insets, isUp]);
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}
