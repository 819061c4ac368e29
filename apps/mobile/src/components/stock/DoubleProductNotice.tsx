import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { ProductControl } from '@/hooks/stock/useProductForm';
import { useBooks } from '@/hooks/useBooks';
import { useTranslation } from '@/providers/LanguageProvider';
import { doubleOf } from '@/services/stock/product-search';
import { Notice } from '../ui/Notice';

interface DoubleProductNoticeProps {
  control: ProductControl;
  /** The product being edited, if any. */
  productId?: string;
}

/** Warns when another product has the name and size that are being typed, in either language. */
export function DoubleProductNotice({ control, productId }: DoubleProductNoticeProps): ReactNode {
  const { t } = useTranslation();
  const products = useBooks((state) => state.product);
  const name = useDeferredValue(useWatch({ control, name: 'name' }));
  const { isSubmitting } = useFormState({ control });
  const double = useMemo(() => doubleOf(products, name, productId), [products, name, productId]);
  if (!double || isSubmitting) return null;
  return <Notice text={t('stock.form.sameName', { name: double.name })} />;
}
