import type { Language } from '@jorakhata/domain/text/language';
import { profileOf } from '@/database/selectors';
import { choose } from '../preferences';
import type { Account } from './account';
import { saveProfile } from './profile';

/** Sets this phone's language, and that of the user's public pages. */
export async function chooseLanguage(account: Account, language: Language): Promise<void> {
  await choose(account, { language });
  const { khata } = account.state.getState();
  if (khata && profileOf(khata.books.state.getState())) await saveProfile(khata, { language });
}
