import type { Session } from '@jorakhata/domain/account/sign-in';
import type { Language } from '@jorakhata/domain/text/language';
import {
  test as base,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
} from '@playwright/test';
import { saveProfile } from '@/services/account/profile';
import { connect } from '@/services/api';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { freshNumber, type Phone } from '../../test/support/phones';
import { Handset } from './handset';

export { expect };

const DRAWER_HEIGHT = 24;

export const callApi = (method: 'GET' | 'POST', path: string, body?: object) =>
  connect(process.env.E2E_API)({ method, path, body });
const sessionFor = (phone: string) =>
  callApi('POST', '/dev/session', { phone }) as Promise<Session>;

/** A synced phone with no screen. */
export async function anotherPhoneOf(user: { phone: string }): Promise<Phone> {
  const phone = await openNodePhone(nodeDevice(process.env.E2E_API), await sessionFor(user.phone));
  await phone.sync.once();
  return phone;
}

/** A new user on a phone with no screen. Set their books up through it, and `sync.once()`. */
export async function newShop(businessName = 'Rahim Store'): Promise<Phone> {
  const phone = await anotherPhoneOf({ phone: freshNumber() });
  await saveProfile(phone, { name: 'Owner', businessName });
  await phone.sync.once();
  return phone;
}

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
          await page.evaluate(plantSession, JSON.stringify(await sessionFor(user.phone)));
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
