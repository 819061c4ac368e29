import type { Language } from '@jorakhata/domain/text/language';
import {
  test as base,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
} from '@playwright/test';
import { connect } from '@/services/api';
import { newPhoneAt, newShopAt, sessionAt } from '../../dev/acting/new-shop';
import { Handset } from './handset';

export { expect };

const DRAWER_HEIGHT = 24;

export const callApi = (method: 'GET' | 'POST', path: string, body?: object) =>
  connect(process.env.E2E_API)({ method, path, body });

/** A synced phone with no screen. */
export const anotherPhoneOf = (user: { phone: string }) =>
  newPhoneAt(process.env.E2E_API, user.phone);

/** A new user on a phone with no screen. Set their books up through it, and `sync.once()`. */
export const newShop = (businessName?: string) => newShopAt(process.env.E2E_API, businessName);

interface Opening extends BrowserContextOptions {
  language?: Language;
  path?: string;
  width?: number;
  /** A browser other than the worker's, such as one with a fake camera. */
  browser?: Browser;
}

/** Between them: both languages, both themes, and the usual and the narrowest phone. */
export const LOOKS = [
  { language: 'en' },
  { language: 'bn', width: 320, colorScheme: 'dark' },
] as const;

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
          viewport: { width, height: width * 2 + DRAWER_HEIGHT },
          locale: language === 'bn' ? 'bn-BD' : 'en-GB',
          timezoneId: 'Asia/Dhaka',
          reducedMotion: 'reduce',
          ...options,
        });
        contexts.push(context);
        await context.addInitScript(
          (api) => sessionStorage.setItem('api', api),
          process.env.E2E_API,
        );
        // A running bundler would otherwise reload the page in the middle of a journey.
        await context.routeWebSocket(/\/(hot|message)/, () => undefined);

        const page = await context.newPage();
        page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
        if (user) {
          await page.route(
            '/blank',
            (route) => route.fulfill({ contentType: 'text/html', body: '' }),
            { times: 1 },
          );
          await page.goto('/blank');
          await page.evaluate(
            plantSession,
            JSON.stringify(await sessionAt(process.env.E2E_API, user.phone)),
          );
        }
        await page.goto(path, { timeout: 120_000 });
        return new Handset(page, language);
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

/** Runs in the page. The app forgets a session that it finds on a fresh install, so this is not one. */
function plantSession(session: string) {
  localStorage.setItem('session 1', session);
  return new Promise((resolve) => {
    const opening = indexedDB.open('jorakhata 1');
    opening.onupgradeneeded = () =>
      opening.result.createObjectStore('values').put('{}', 'preferences/1');
    opening.onsuccess = () => resolve(opening.result.close());
  });
}
