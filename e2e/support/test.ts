import type { Language } from '@jorakhata/domain/text/language';
import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  test as base,
} from '@playwright/test';
import { newPhoneAt, newShopAt } from '../../dev/acting/new-shop';
import { newAppTab, phoneOfWidth } from '../../dev/browser-phone';
import { addCustomer, type Phone } from '../../test/support/phones';
import { Handset } from './handset';

export { expect };

/** A synced phone with no screen. */
export const anotherPhoneOf = (user: { phone: string }) =>
  newPhoneAt(process.env.E2E_API, user.phone);

/** A new user on a phone with no screen. Set their books up through it, and `sync.once()`. */
export const newShop = (businessName?: string) => newShopAt(process.env.E2E_API, businessName);

export async function shopWithKarim(owes?: number) {
  const shop = await newShop();
  const karim = await addCustomer(shop, 'Karim', owes);
  await shop.sync.once();
  return { shop, karim };
}

/** Syncs a phone with no screen until what is read from it is as expected. */
export const expectSynced = (phone: Phone, read: () => unknown) =>
  expect.poll(() => phone.sync.once().then(read));

interface Opening extends BrowserContextOptions {
  language?: Language;
  path?: string;
  width?: number;
  /** A browser other than the worker's, such as one with a fake camera. */
  browser?: Browser;
}

export const BANGLA = { language: 'bn', width: 320, colorScheme: 'dark' } as const;

/** Between them: both languages, both themes, and the usual and the narrowest phone. */
export const LOOKS = [{ language: 'en' }, BANGLA] as const;

/** `open` gives a fresh phone, signed in as the user if one is named. Any fault in the app fails the test. */
export const test = base.extend<{
  open: (user?: { phone: string }, opening?: Opening) => Promise<Handset>;
}>({
  open: async ({ browser: usual }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await provide(
      async (
        user,
        { language = 'en', path = '/', width = 390, browser = usual, ...options } = {},
      ) => {
        const context = await browser.newContext({
          baseURL: process.env.E2E_APP,
          ...phoneOfWidth(width),
          locale: language === 'bn' ? 'bn-BD' : 'en-GB',
          reducedMotion: 'reduce',
          ...options,
        });
        contexts.push(context);
        // A running bundler would otherwise reload the page in the middle of a journey.
        await context.routeWebSocket(/\/(hot|message)/, () => undefined);

        const page = await newAppTab(context, process.env.E2E_API, user?.phone);
        page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
        await page.goto(path, { timeout: 120_000 });
        return new Handset(page, language);
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
