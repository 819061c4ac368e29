import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

// The phone would otherwise take its splash screen away at the first view, before the books open.
void preventAutoHideAsync();

/** Holds the phone's splash screen for as long as it is mounted. */
export function Splash(): ReactNode {
  useEffect(() => hide, []);
  return <View className="flex-1 bg-sky" />;
}
