import { amountIn, looksLikeCode } from '@jorakhata/domain/counter/search-text';
import type { Product } from '@jorakhata/domain/stock/product';
import { matchKey } from '@jorakhata/domain/text/search';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import type { OpenBillSheet } from '@/hooks/counter/bill-sheet';
import { type ProductPicker, useProductSuggestions } from '@/hooks/counter/useProductPicker';
import { useFormat } from '@/hooks/useFormat';
import { CardList } from '../layout/CardList';
import { IconTile } from '../ui/Icon';
import type { MenuChoice } from '../ui/Menu';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { ProductSuggestionRow } from './ProductSuggestionRow';

interface CounterSearchProps {
  picker: ProductPicker;
  /** The field takes the focus whenever this changes to something other than undefined. */
  focusCue: object | undefined;
  /** Whether the phone's keyboard is up for this field. */
  isTyping: boolean;
  onTyping: (isTyping: boolean) => void;
  trailing: ReactNode;
}

/**
 * The search field keeps the focus for a hardware scanner, and opens the keyboard only when tapped.
 */
export function CounterSearch({
  picker,
  focusCue,
  isTyping,
  onTyping,
  trailing,
}: CounterSearchProps): ReactNode {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const text = useStore(picker.text);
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
      onChangeText={(typed) => picker.text.setState(typed)}
      // A scanner types faster than React renders, so the event has the whole code and state may not.
      onSubmitEditing={({ nativeEvent }) => picker.submit(nativeEvent.text)}
      submitBehavior="submit"
      // react-native-web ignores `submitBehavior` and reads only this older prop.
      blurOnSubmit={false}
      showSoftInputOnFocus={isTyping}
      onPressIn={() => onTyping(true)}
      onBlur={() => onTyping(false)}
      trailing={trailing}
    />
  );
}

interface SearchResultsProps {
  kind: 'sale' | 'purchase';
  picker: ProductPicker;
  openSheet: OpenBillSheet;
}

/** All that the typed text could mean: an amount, a product in the list, or a new one. */
export function SearchResults({ kind, picker, openSheet }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { query } = picker;
  const products = useProductSuggestions(query);
  const amountPaisa = amountIn(query);

  const first: MenuChoice[] = [];
  const last: MenuChoice[] = [];
  if (amountPaisa !== undefined) {
    first.push({
      icon: 'cash-outline',
      label: t('counter.addAmount', { amount: format.money(amountPaisa) }),
      hint: t('counter.addAmountHint'),
      onPress: () => picker.addAmount(amountPaisa),
    });
  }
  if (looksLikeCode(query)) {
    last.push({
      icon: 'barcode-outline',
      label: t('counter.useCode', { code: query }),
      onPress: () => picker.submit(query),
    });
  }
  const isListed = products.some(({ name }) => matchKey(name) === matchKey(query));
  if (amountPaisa === undefined && !isListed && /\p{L}/u.test(query)) {
    last.push({
      icon: 'add',
      label: t('counter.newProduct', { name: query }),
      onPress: () => openSheet({ about: 'newProduct', name: query }),
    });
  }

  return (
    <CardList<MenuChoice | Product>
      sections={[{ items: first }, { items: products }, { items: last }]}
      keyOf={(item) => ('id' in item ? item.id : item.icon)}
      renderItem={(item) =>
        'id' in item ? (
          <ProductSuggestionRow kind={kind} product={item} showsPacks onPick={picker.pick} />
        ) : (
          <Row
            leading={<IconTile name={item.icon} />}
            title={item.label}
            subtitle={item.hint}
            onPress={item.onPress}
          />
        )
      }
    />
  );
}
