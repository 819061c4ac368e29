import type { KeyedEntry } from '@jorakhata/domain/stock/barcode/keyed-scans';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { KEEPS_FOCUS, useKeyedScans } from '@/hooks/stock/useKeyedScans';
import { useTranslation } from '@/providers/LanguageProvider';
import { useIsInFront } from '../../layout/Overlay';
import { Input } from '../../ui/Input';

/** A field out of sight that takes a hardware scanner's keys, on a screen that has no other. */
export function ScanCatcher({ onScan }: { onScan: (entry: KeyedEntry) => void }): ReactNode {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const keys = useKeyedScans(setText, (entry) => entry.text !== '' && onScan(entry));
  const isInFront = useIsInFront();

  useEffect(() => {
    if (isInFront) field.current?.focus();
  }, [isInFront]);

  return (
    <View className="absolute h-px w-px overflow-hidden opacity-0">
      <Input
        ref={field}
        label={t('stock.scanner.code')}
        value={text}
        showSoftInputOnFocus={false}
        autoCorrect={false}
        {...keys}
        {...KEEPS_FOCUS}
      />
    </View>
  );
}
