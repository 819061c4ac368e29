import { saveProfile } from '../account/profile';
import { act } from '../action';
import type { Khata } from '../khata';

/** Opens the catalogue to linked buyers, or closes it. The choice of products is kept either way. */
export function publishCatalog(khata: Khata, catalogPublished: boolean): Promise<void> {
  return saveProfile(khata, { catalogPublished });
}

/** Puts products into the catalogue, or takes them out. */
export function publishProducts(
  khata: Khata,
  productIds: readonly string[],
  published: boolean,
): Promise<void> {
  return act(khata, async (action) => {
    for (const product of await action.draft.getMany('product', productIds)) {
      if (product && product.published !== published) {
        await action.save('product', { ...product, published });
      }
    }
  });
}
