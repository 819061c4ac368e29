import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { sessionAt } from './acting/new-shop';

const DRAWER_HEIGHT = 24;

export function phoneOfWidth(width: number): BrowserContextOptions {
  return { viewport: { width, height: width * 2 + DRAWER_HEIGHT }, timezoneId: 'Asia/Dhaka' };
}

/** A tab in which the dev app will talk to this server, signed in if a number is given. */
export async function newAppTab(
  context: BrowserContext,
  apiUrl: string,
  phone?: string,
): Promise<Page> {
  await context.addInitScript((api) => {
    if (location.host) sessionStorage.setItem('api', api);
  }, apiUrl);
  const page = await context.newPage();
  if (phone) {
    await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
      times: 1,
    });
    await page.goto('/blank');
    await page.evaluate(plantSession, JSON.stringify(await sessionAt(apiUrl, phone)));
  }
  return page;
}

/** Runs in the page. It stores preferences too, as the app drops a session on a fresh install. */
function plantSession(session: string): Promise<void> {
  localStorage.setItem('session 1', session);
  return new Promise((resolve) => {
    const opening = indexedDB.open('jorakhata 1');
    opening.onupgradeneeded = () =>
      opening.result.createObjectStore('values').put('{}', 'preferences/1');
    opening.onsuccess = () => resolve(opening.result.close());
  });
}
