import type { Profile } from '@jorakhata/domain/account/profile';
import { profileOf } from '@/database/selectors';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';

/** Changes part of the profile. The first call, which creates it, gives the name. */
export function saveProfile(
  shop: ShopSession,
  change: Partial<Omit<Profile, 'id' | 'updatedAt'>>,
): Promise<void> {
  return runAction(shop, (action) => {
    const blank = {
      id: shop.userId,
      name: '',
      language: shop.preferences.getState().language,
      catalogPublished: false,
    };
    return action.save('profile', { ...blank, ...profileOf(action.state), ...change });
  });
}
