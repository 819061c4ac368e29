import { saveProfile } from '../account/profile';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';

/** Opens the catalogue to linked buyers, or closes it. The choice of products is kept either way. */
export function publishCatalog(shop: ShopSession, catalogPublished: boolean): Promise<void> {
  return saveProfile(shop, { catalogPublished });
}

/** Puts products into the catalogue, or takes them out. */
export function publishProducts(
  shop: ShopSession,
  productIds: readonly string[],
  published: boolean,
): Promise<void> {
  return runAction(shop, async (action) => {
    for (const product of await action.transaction.getMany('product', productIds)) {
      if (product && product.published !== published) {
        await action.save('product', { ...product, published });
      }
    }
  });
}
