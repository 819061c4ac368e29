import { hide } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

/** Holds the phone's splash screen for as long as it is mounted. */
export function Splash(): ReactNode {
  useEffect(() => hide, []);
  return <View className="flex-1 bg-sky" />;
}
