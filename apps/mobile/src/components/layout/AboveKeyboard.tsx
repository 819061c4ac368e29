import { type ReactNode, useMemo } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';

/**
 * Ends the app where the keyboard begins, which then covers the home bar too.
 * There is one for the whole app, because one that mounts under an open keyboard never hears of it.
 */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isUp = useIsKeyboardUp();
  const remaining = useMemo(() => (isUp ? { ...insets, bottom: 0 } : insets), [insets, isUp]);
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}
