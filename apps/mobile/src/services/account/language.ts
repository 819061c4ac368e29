import type { Language } from '@jorakhata/domain/text/language';
import { profileOf } from '@/database/selectors';
import type { Account } from './account';
import { choose } from './preferences';
import { saveProfile } from './profile';

/** Sets this phone's language, and that of the user's public pages. */
export async function chooseLanguage(account: Account, language: Language): Promise<void> {
  await choose(account, { language });
  const { shop } = account.state.getState();
  if (shop && profileOf(shop.books.state.getState())) await saveProfile(shop, { language });
}
