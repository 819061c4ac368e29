import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';
import { useScheme } from '@/providers/ThemeProvider';
import type { Ink, Tone } from '@/theme/colours';
import { Ionicons } from '@/theme/fonts';
import { INK_STYLES, textSquare, TINT_STYLES } from '@/theme/styles';

export type IconName = keyof typeof Ionicons.glyphMap;

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), fontSize: 20 },
  tile: { ...textSquare(44), borderRadius: 12 },
  smallTile: textSquare(40),
});

/** The bare glyph. The font loads before the first screen, so no icon needs to watch for it. */
export function Icon({
  name,
  ink = 'quiet',
  size,
  style,
}: {
  name: IconName;
  ink?: Ink;
  size?: number;
  style?: StyleProp<TextStyle>;
}): ReactNode {
  const inks = INK_STYLES[useScheme()];
  return (
    <Text
      aria-hidden
      cssInterop={false}
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, inks[ink], size !== undefined && { fontSize: size }, style]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

/** An icon on a tinted square, as it leads a row. */
export function IconTile({
  name,
  tone = 'primary',
  isSmall,
}: {
  name: IconName;
  tone?: Tone;
  isSmall?: boolean;
}): ReactNode {
  const tints = TINT_STYLES[useScheme()];
  return (
    <Icon name={name} ink={tone} style={[styles.tile, isSmall && styles.smallTile, tints[tone]]} />
  );
}
