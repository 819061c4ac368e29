import { translatorFor } from '@/language/i18n';
import type { Preferences } from './account/preferences';

/** Anyone can read a notification, so behind the lock it gives no name or figure. */
export function notificationText(
  { language, lockEnabled }: Preferences,
  { title, body, lockedTitle }: Record<'title' | 'body' | 'lockedTitle', string>,
): [title: string, body: string] {
  return lockEnabled
    ? [lockedTitle, translatorFor(language)('ledger.sharing.lockedAlertBody')]
    : [title, body];
}
