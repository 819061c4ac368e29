import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/layout/Missing';
import { ProductForm } from '@/components/stock/ProductForm';
import { useBooks } from '@/hooks/useBooks';

export function ProductFormScreen({
  route,
}: StaticScreenProps<
  { productId?: string; barcode?: string; name?: string } | undefined
>): ReactNode {
  const { productId, barcode, name } = route.params ?? {};
  const { t } = useTranslation();
  const isLoaded = useBooks((state) => state.areProductsLoaded);
  const product = useBooks((state) => state.product.get(productId ?? ''));

  if (productId && !product) return <Missing title={t('stock.form.edit')} isLoading={!isLoaded} />;
  return (
    <ProductForm
      key={productId}
      product={product ?? { name, barcodes: barcode ? [barcode] : [] }}
    />
  );
}
