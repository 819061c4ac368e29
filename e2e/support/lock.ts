import type { Handset } from './handset';
import { expect } from './test';

/** Turns the lock on. Biometric prompts then fail until `unlock` is called. */
export async function enableLock(app: Handset) {
  await app.tap(app.t('kit.settings'));
  const toggle = app.find('switch', new RegExp(app.t('account.settings.faceLock')));
  await toggle.click();
  await expect(toggle).toBeChecked();
  await app.back();
  await app.setSwitches({ unlocking: 'failed' });
}

export async function unlock(app: Handset) {
  await app.setSwitches({ unlocking: 'unlocked' });
  await app.tap(app.t('account.settings.unlock'));
  await app.misses(app.t('account.settings.locked'));
  await app.setSwitches({ unlocking: 'failed' });
}

/** Leaves the app, lets its clock run on, and comes back. */
export function stayAway(app: Handset, seconds: number) {
  return app.page.evaluate((ms) => {
    const show = (value: string) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    const { now } = Date;
    show('hidden');
    Date.now = () => now() + ms;
    show('visible');
  }, seconds * 1000);
}
