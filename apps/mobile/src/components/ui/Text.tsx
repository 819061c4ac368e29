import { Fragment, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { Ink } from '@/theme/colours';
import { fontFamily, hasBangla, type Script } from '@/theme/fonts';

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

const INK_CLASS: Record<Ink, string> = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  bright: 'text-bright',
  primary: 'text-primary',
  toward: 'text-toward',
  away: 'text-away',
  waiting: 'text-waiting',
};

export const MAX_FONT_SCALE = 1.5;
export const TAKA = '৳';
const TAKA_FACES = faces('bangla');

export interface TextProps extends Omit<NativeTextProps, 'children' | 'style'> {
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
  className = '',
  ...rest
}: TextProps): ReactNode {
  const script = hasBangla(children) ? 'bangla' : 'latin';
  const weight = bold ? 'bold' : 'regular';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${INK_CLASS[ink]} ${className}`}
      style={SIZES[size][script][weight]}
      {...rest}
    >
      {script === 'latin' && children.includes(TAKA)
        ? withTakaSigns(children, TAKA_FACES[weight])
        : children}
    </NativeText>
  );
}

function withTakaSigns(text: string, face: TextStyle): ReactNode {
  return text.split(TAKA).map((part, index) => (
    <Fragment key={index}>
      {index > 0 && <NativeText style={face}>{TAKA}</NativeText>}
      {part}
    </Fragment>
  ));
}
