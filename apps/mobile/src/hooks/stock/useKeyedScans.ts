import { type KeyedEntry, KeyedScans } from '@jorakhata/domain/stock/barcode/keyed-scans';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useShop } from '@/providers/contexts';
import { scannedGoods } from '@/services/stock/barcode/product-codes';

type Handlers = Required<Pick<TextInputProps, 'onChangeText' | 'onSubmitEditing'>>;

/** Enter leaves the focus in the field. react-native-web reads only the older of these props. */
export const KEEPS_FOCUS = { submitBehavior: 'submit', blurOnSubmit: false } as const;

/** The handlers for a field that a hardware scanner may type into, ending each code with Enter. */
export function useKeyedScans(
  onChange: (text: string) => void,
  onEnter: (entry: KeyedEntry) => void,
): Handlers {
  const { books, device } = useShop();
  const [scans] = useState(() => new KeyedScans());
  const isKnown = (code: string): boolean =>
    scannedGoods(books.state.getState().product, code).length > 0;

  return {
    onChangeText(text) {
      scans.change(text, device.awakeMs());
      onChange(text);
    },
    // A scanner types faster than React renders, so the event has the whole code and state may not.
    onSubmitEditing: ({ nativeEvent }) =>
      onEnter(scans.enter(nativeEvent.text, device.awakeMs(), isKnown)),
  };
}
