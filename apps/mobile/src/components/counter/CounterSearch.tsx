import type { KeyedEntry } from '@jorakhata/domain/stock/barcode/keyed-scans';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { type StoreApi, useStore } from 'zustand';
import { KEEPS_FOCUS, useKeyedScans } from '@/hooks/stock/useKeyedScans';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Till } from '@/services/counter/till';
import { useIsInFront } from '../layout/Overlay';
import { SearchField } from '../ui/SearchField';

interface CounterSearchProps {
  till: Till;
  text: StoreApi<string>;
  onEnter: (entry: KeyedEntry) => void;
  /** The field takes the focus whenever this or the cart changes, unless this is undefined. */
  focusCue: string | undefined;
  trailing: ReactNode;
}

/**
 * The search field keeps the focus for a hardware scanner, and opens the keyboard only when tapped.
 */
export function CounterSearch({
  till,
  text,
  onEnter,
  focusCue,
  trailing,
}: CounterSearchProps): ReactNode {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const value = useStore(text);
  const keys = useKeyedScans((typed) => text.setState(typed), onEnter);
  const [isTyping, setTyping] = useState(false);
  const isInFront = useIsInFront();
  const isNarrow = useIsNarrow();

  useEffect(() => {
    if (!isInFront || focusCue === undefined) return undefined;
    const focus = (): void => {
      if (!field.current?.isFocused()) field.current?.focus();
    };
    focus();
    return till.cart.subscribe(focus);
  }, [till, isInFront, focusCue]);

  useEffect(() => {
    const hiding = Keyboard.addListener('keyboardDidHide', () => setTyping(false));
    return () => hiding.remove();
  }, []);

  return (
    <SearchField
      ref={field}
      label={t('counter.search')}
      value={value}
      {...keys}
      {...KEEPS_FOCUS}
      showSoftInputOnFocus={isTyping}
      onPressIn={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      isNarrow={isNarrow}
      trailing={trailing}
    />
  );
}
