import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColours } from '@/providers/Themed';
import { fontFamily, hasBangla } from '@/theme/fonts';
import { MAX_FONT_SCALE } from './Text';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  large?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare text box in the app's fonts and colours. Its frame, which shows focus, is the caller's. */
export function Input({ label, large, className = '', ...rest }: InputProps): ReactNode {
  const { quiet, primary } = useColours();
  const script = hasBangla(rest.value || (rest.placeholder ?? '')) ? 'bangla' : 'latin';
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={quiet}
      cursorColor={primary}
      className={`min-h-11 min-w-0 flex-1 py-2 text-ink web:outline-none ${className}`}
      style={{ fontSize: large ? 26 : 16, fontFamily: fontFamily(script, large) }}
      {...rest}
    />
  );
}
