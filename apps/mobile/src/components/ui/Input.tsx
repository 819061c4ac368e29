import { type ReactNode, type Ref, useLayoutEffect, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useColours } from '@/providers/ThemeProvider';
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
  const text = useEchoedText(rest);
  const script = hasBangla(rest.value || (rest.placeholder ?? '')) ? 'bangla' : 'latin';
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={quiet}
      cursorColor={primary}
      className={`min-h-11 min-w-0 flex-1 py-2 text-ink web:outline-none web:placeholder-shown:text-quiet ${className}`}
      style={{ fontSize: large ? 26 : 16, fontFamily: fontFamily(script, large) }}
      {...rest}
      {...text}
    />
  );
}

type Typing = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * In an overlay, a new value arrives one commit after the key. React Native would put the old text
 * back in between, which moves the cursor and breaks a Bangla letter that is being composed.
 */
function useEchoedText({ value, onChangeText }: Typing): Typing {
  const [echo] = useState(() => createStore<string | undefined>(() => undefined));
  const typed = useStore(echo);
  useLayoutEffect(() => void echo.setState(undefined), [echo, typed]);
  return {
    value: typed ?? value,
    onChangeText(text) {
      echo.setState(text);
      onChangeText?.(text);
    },
  };
}
