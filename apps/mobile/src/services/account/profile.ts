import type { Profile } from '@jorakhata/domain/account/profile';
import type { Language } from '@jorakhata/domain/text/language';
import { profileOf } from '@/database/selectors';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';
import type { Account } from './account';
import { savePreferences } from './preferences';

/** Changes part of the profile. The first call, which creates it, gives the name. */
export function saveProfile(
  shop: ShopSession,
  change: Partial<Omit<Profile, 'id' | 'updatedAt'>>,
  opened?: Profile,
): Promise<void> {
  return runAction(shop, (action) => {
    const blank = {
      id: shop.userId,
      name: '',
      language: shop.preferences.getState().language,
      catalogPublished: false,
    };
    const profile = opened ?? profileOf(action.state) ?? blank;
    return action.save('profile', { ...profile, ...change }, { opened });
  });
}

/** Sets this phone's language, and that of the user's public pages. */
export async function chooseLanguage(account: Account, language: Language): Promise<void> {
  await savePreferences(account, { language });
  const { shop } = account.state.getState();
  if (shop && profileOf(shop.books.state.getState())) await saveProfile(shop, { language });
}
