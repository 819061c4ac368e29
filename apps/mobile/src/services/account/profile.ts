import type { Profile } from '@jorakhata/domain/account/profile';
import { profileOf } from '@/database/selectors';
import { act } from '../action';
import type { Khata } from '../khata';

/** Changes part of the profile. The first call, which creates it, gives the name. */
export function saveProfile(
  khata: Khata,
  change: Partial<Omit<Profile, 'id' | 'updatedAt'>>,
): Promise<void> {
  return act(khata, (action) => {
    const blank = {
      id: khata.userId,
      name: '',
      language: khata.preferences.getState().language,
      catalogPublished: false,
    };
    return action.save('profile', { ...blank, ...profileOf(action.state), ...change });
  });
}
