import { type ReactNode, useMemo } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';

/**
 * Keeps the app above the keyboard, and drops the bottom inset while the keyboard covers it. It
 * wraps the whole app, because one mounted while the keyboard is open would miss its event.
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
