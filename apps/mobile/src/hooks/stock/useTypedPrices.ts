import type { Paisa } from '@jorakhata/domain/money/amount';
import { productFormSchema } from '@jorakhata/domain/stock/forms';
import { useWatch } from 'react-hook-form';
import type { ProductControl } from './useProductForm';

export interface TypedPrices {
  unit: string;
  pricePaisa: Paisa | undefined;
  costPaisa: Paisa | undefined;
}

/** The product form's price and cost of one unit, as far as they can be read yet. */
export function useTypedPrices(control: ProductControl): TypedPrices {
  const [unit, price, cost] = useWatch({
    control,
    name: ['unit', 'salePricePaisa', 'unitCostPaisa'],
  });
  const { salePricePaisa, unitCostPaisa } = productFormSchema.shape;
  return {
    unit,
    pricePaisa: salePricePaisa.safeParse(price).data,
    costPaisa: unitCostPaisa.safeParse(cost).data,
  };
}
