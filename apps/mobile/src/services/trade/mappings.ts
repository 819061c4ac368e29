import { mappingsFor, type Shelf } from '@jorakhata/domain/trade/mapping';
import type { OwnGoods, PartnerGoods } from '@jorakhata/domain/trade/recognition';
import type { BooksState } from '@/database/state';
import { act } from '../action';
import type { Khata } from '../khata';

export function ownGoodsOf(
  { product, mapping }: Pick<BooksState, 'product' | 'mapping'>,
  contactId: string,
): OwnGoods {
  return { products: product, mappings: mappingsFor(mapping.values(), contactId) };
}

/** Says which of the user's products a partner's item is, for every trade accepted from now on. */
export function saveMapping(
  khata: Khata,
  contactId: string,
  { itemKey, name, unit }: PartnerGoods & { itemKey: string },
  { productId, factor }: Shelf,
): Promise<void> {
  return act(khata, (action) =>
    action.save('mapping', {
      id: ownGoodsOf(action.state, contactId).mappings.get(itemKey)?.id ?? khata.clock.newId(),
      contactId,
      partnerItem: itemKey,
      partnerName: name,
      partnerUnit: unit,
      productId,
      factor,
    }),
  );
}
