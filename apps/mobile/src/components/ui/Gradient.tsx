import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColours } from '@/providers/ThemeProvider';

/** Fills its parent with the sky-to-indigo gradient. The parent clips it to its corners. */
export function Gradient(): ReactNode {
  const { sky, indigo } = useColours();
  return (
    <LinearGradient
      colors={[sky, indigo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
