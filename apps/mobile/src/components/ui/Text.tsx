import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useScheme } from '@/providers/ThemeProvider';
import type { Ink } from '@/theme/colours';
import { fontFamily, hasBangla, type Script } from '@/theme/fonts';
import { INK_STYLES } from '@/theme/styles';

type Faces = Record<'regular' | 'bold', TextStyle>;

function faces(script: Script, metrics?: TextStyle): Faces {
  return StyleSheet.create({
    regular: { ...metrics, fontFamily: fontFamily(script) },
    bold: { ...metrics, fontFamily: fontFamily(script, true) },
  });
}

function sized(fontSize: number): Record<Script, Faces> {
  return {
    latin: faces('latin', { fontSize, lineHeight: Math.round(fontSize * 1.35) }),
    bangla: faces('bangla', { fontSize, lineHeight: Math.round(fontSize * 1.55) }),
  };
}

const SIZES = {
  caption: sized(12),
  small: sized(13),
  body: sized(15),
  lead: sized(17),
  title: sized(20),
  figure: sized(28),
};

export const MAX_FONT_SCALE = 1.5;
export const TAKA = '৳';
const TAKA_FACES = faces('bangla');

export interface TextProps extends Omit<NativeTextProps, 'children'> {
  /** One string, so that its script can choose the font and the line height. */
  children: string;
  size?: keyof typeof SIZES;
  ink?: Ink;
  bold?: boolean;
}

export function Text({
  children,
  size = 'body',
  ink = 'ink',
  bold,
  className,
  style,
  ...rest
}: TextProps): ReactNode {
  const inks = INK_STYLES[useScheme()];
  const script = hasBangla(children) ? 'bangla' : 'latin';
  const weight = bold ? 'bold' : 'regular';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      cssInterop={Boolean(className)}
      className={className}
      style={[SIZES[size][script][weight], inks[ink], style]}
      {...rest}
    >
      {script === 'latin' && children.includes(TAKA)
        ? withTakaSigns(children, TAKA_FACES[weight])
        : children}
    </NativeText>
  );
}

function withTakaSigns(text: string, face: TextStyle): ReactNode {
  return text.split(TAKA).flatMap((part, index) => [
    index > 0 && (
      <NativeText key={index} cssInterop={false} style={face}>
        {TAKA}
      </NativeText>
    ),
    part,
  ]);
}
