import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useScheme } from '@/providers/ThemeProvider';
import { hasBangla } from '@/theme/fonts';
import { TINT_STYLES } from '@/theme/styles';
import { Text } from './Text';

const styles = StyleSheet.create({
  disc: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 22 },
});

export function Avatar({ name }: { name: string }): ReactNode {
  const tints = TINT_STYLES[useScheme()];
  if (useIsNarrow()) return null;
  // A Bangla name is known by its first syllable, and has no initials.
  const words = name.split(/\s+/).slice(0, hasBangla(name) ? 1 : 2);
  const initials = words
    .map((word) => /[\p{L}\p{N}](\u09cd\p{L})*\p{M}*/u.exec(word)?.[0] ?? '')
    .join('');
  return (
    <View aria-hidden cssInterop={false} style={[styles.disc, tints.primary]}>
      <Text bold ink="primary" maxFontSizeMultiplier={1}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
