import { amountIn, looksLikeCode } from '@jorakhata/domain/counter/search-text';
import type { Product } from '@jorakhata/domain/stock/product';
import { matchKey } from '@jorakhata/domain/text/search';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import type { OpenBillSheet } from '@/hooks/counter/bill-sheet';
import type { ProductPicker } from '@/hooks/counter/useProductPicker';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { buyerIn } from '@/services/counter/buyers';
import type { Till } from '@/services/counter/till';
import { searchProducts } from '@/services/stock/product-search';
import { CardList } from '../layout/CardList';
import { IconTile } from '../ui/Icon';
import type { MenuChoice } from '../ui/Menu';
import { Row } from '../ui/Row';
import { ProductSuggestionRow } from './ProductSuggestionRow';

interface SearchResultsProps {
  till: Till;
  query: string;
  picker: ProductPicker;
  openSheet: OpenBillSheet;
}

/** All that the typed text could mean: an amount, a product in the list, or a new one. */
export function SearchResults({ till, query, picker, openSheet }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const products = useProductSuggestions(query);
  const contactId = useStore(till.cart, (cart) => cart.contactId);
  const buyer = useBooks((state) => buyerIn(state, contactId));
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
      onPress: () => picker.scan(query),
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
          <ProductSuggestionRow
            kind={till.kind}
            buyer={buyer}
            product={item}
            showsPacks
            onPick={picker.pick}
          />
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

/** Past this many, typing another letter is quicker than scrolling. */
const MAX_SUGGESTIONS = 100;

/** The products to pick from, most sold first. */
function useProductSuggestions(query: string): Product[] {
  const products = useBooks((state) => state.product);
  const stock = useBooks((state) => state.stock);
  return useMemo(() => {
    const mostSold = ({ id }: Product): number => -(stock.get(id)?.saleCount ?? 0);
    return searchProducts(products, query, mostSold).slice(0, MAX_SUGGESTIONS);
  }, [products, stock, query]);
}
