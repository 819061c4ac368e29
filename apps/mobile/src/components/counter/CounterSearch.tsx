import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import type { Picking } from '@/hooks/counter/usePicking';
import { SearchField } from '../ui/SearchField';

interface CounterSearchProps {
  picking: Picking;
  /** The field takes the focus whenever this changes to something other than undefined. */
  focusCue: object | undefined;
  /** Whether the phone's keyboard is up for this field. */
  isTyping: boolean;
  onTyping: (isTyping: boolean) => void;
  trailing: ReactNode;
}

/** It holds the focus, ready for a hardware scanner, and raises the keyboard only when tapped. */
export function CounterSearch({
  picking,
  focusCue,
  isTyping,
  onTyping,
  trailing,
}: CounterSearchProps): ReactNode {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const text = useStore(picking.text);
  const isOnTop = useIsFocused();

  useEffect(() => {
    if (isOnTop && focusCue) field.current?.focus();
    else field.current?.blur();
  }, [isOnTop, focusCue]);

  useEffect(() => {
    const hiding = Keyboard.addListener('keyboardDidHide', () => onTyping(false));
    return () => hiding.remove();
  }, [onTyping]);

  return (
    <SearchField
      ref={field}
      label={t('counter.search')}
      value={text}
      onChangeText={(typed) => picking.text.setState(typed)}
      // A scanner types faster than React renders, so the event has the whole code and state may not.
      onSubmitEditing={({ nativeEvent }) => picking.submit(nativeEvent.text)}
      submitBehavior="submit"
      // react-native-web knows only this older name for it.
      blurOnSubmit={false}
      showSoftInputOnFocus={isTyping}
      onPressIn={() => onTyping(true)}
      onBlur={() => onTyping(false)}
      trailing={trailing}
    />
  );
}
