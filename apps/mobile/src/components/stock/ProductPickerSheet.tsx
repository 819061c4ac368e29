import { nameOrBarcode } from '@jorakhata/domain/stock/forms';
import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useBooks } from '@/hooks/useBooks';
import { useTranslation } from '@/providers/LanguageProvider';
import { searchProducts } from '@/services/stock/product-search';
import { Button } from '../ui/Button';
import { LongCard } from '../ui/LongCard';
import { Placeholder } from '../ui/Placeholder';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { ProductRow } from './ProductRow';
import { QuickProductSheet } from './QuickProductSheet';

const ROWS_IN_VIEW = 7;

interface ProductPickerSheetProps {
  title: string;
  onPick: (product: Product) => void;
  onClose: () => void;
}

/** Finds one of the user's products, or adds it on the spot. */
export function ProductPickerSheet({ title, onPick, onClose }: ProductPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isAdding, setAdding] = useState(false);
  const products = useBooks((state) => state.product);
  const found = searchProducts(products, useDeferredValue(query));

  if (isAdding) {
    return (
      <QuickProductSheet
        {...nameOrBarcode(query)}
        onSaved={onPick}
        onClose={() => setAdding(false)}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          look="tinted"
          icon="add"
          label={t('stock.form.new')}
          onPress={() => setAdding(true)}
        />
      }
    >
      <SearchField label={t('stock.searchProducts')} value={query} onChangeText={setQuery} />
      <LongCard
        items={found}
        atFirst={ROWS_IN_VIEW}
        renderItem={(product) => <ProductRow key={product.id} product={product} onPress={onPick} />}
      />
      {found.length === 0 && <Placeholder icon="search-outline" title={t('stock.noMatch')} />}
    </Sheet>
  );
}
