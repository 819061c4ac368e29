import { Fragment, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Ink } from '@/theme/colours';
import { fontFamily, hasBangla } from '@/theme/fonts';

const SIZES = { caption: 12, small: 13, body: 15, lead: 17, title: 20, figure: 28 };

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
const TAKA = '৳';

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
  const isBangla = hasBangla(children);
  const fontSize = SIZES[size];
  const lineHeight = Math.round(fontSize * (isBangla ? 1.55 : 1.35));
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${INK_CLASS[ink]} ${className}`}
      style={{ fontSize, lineHeight, fontFamily: fontFamily(isBangla ? 'bangla' : 'latin', bold) }}
      {...rest}
    >
      {isBangla || !children.includes(TAKA) ? children : withTakaSigns(children, bold)}
    </NativeText>
  );
}

function withTakaSigns(text: string, bold: boolean | undefined): ReactNode {
  return text.split(TAKA).map((part, index) => (
    <Fragment key={index}>
      {index > 0 && (
        <NativeText style={{ fontFamily: fontFamily('bangla', bold) }}>{TAKA}</NativeText>
      )}
      {part}
    </Fragment>
  ));
}
