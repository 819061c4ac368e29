import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useScheme } from '@/providers/ThemeProvider';
import { hasBangla } from '@/theme/fonts';
import { textSquare, TINT_STYLES } from '@/theme/styles';
import { Text } from './Text';

const styles = StyleSheet.create({
  disc: { ...textSquare(44), borderRadius: 22 },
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
    <Text
      aria-hidden
      bold
      ink="primary"
      allowFontScaling={false}
      style={[styles.disc, tints.primary]}
    >
      {initials.toUpperCase()}
    </Text>
  );
}
