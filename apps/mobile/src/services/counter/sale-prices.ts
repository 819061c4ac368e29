import { type SalePrice, withSalePrices } from '@jorakhata/domain/counter/cost-change';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { act } from '../action';
import type { Khata } from '../khata';

export function changeSalePrices(
  khata: Khata,
  productId: string,
  prices: readonly SalePrice[],
): Promise<void> {
  return act(khata, (action) => {
    const product = action.state.product.get(productId);
    if (!product) throw new Refusal('missingProduct', 'No such product');
    return action.save('product', withSalePrices(product, prices));
  });
}
