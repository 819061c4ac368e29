import { expect } from '@playwright/test';
import { lendBanglaFont } from './bangla-font';
import type { Handset } from './handset';

/** Lays out what was last printed on paper of a width, and checks that nothing runs off it. */
export async function printed(app: Handset, name: string, widthMm: number) {
  await app.misses(app.t('ledger.sharing.print.pdf'));
  const page = await app.page.context().newPage();
  await lendBanglaFont(page);
  const { text } = (await app.handovers()).at(-1);
  await page.setViewportSize({ width: Math.round((widthMm * 96) / 25.4), height: 300 });
  await page.goto(`data:text/html;charset=utf-8,${encodeURIComponent(text)}`);
  await page.evaluate(() => document.fonts.ready);
  expect(await page.evaluate(() => document.body.scrollWidth - document.body.clientWidth)).toBe(0);
  if (process.env.SHOTS) {
    const path = `${process.env.SHOTS}/${name}-${app.language}.pdf`;
    await page.pdf({ path, width: `${widthMm}mm`, height: '210mm' });
  }
  const words = (await page.locator('body').innerText()).replace(/\s+/g, ' ');
  await page.close();
  return words;
}

/** Opens the link in the message that was last handed over, as the contact would. */
export async function sharedPage(app: Handset) {
  const [address] = (await app.handovers()).at(-1).text.match(/http\S+/);
  const page = await app.page.context().newPage();
  await lendBanglaFont(page);
  await expect.poll(async () => (await page.goto(address)).status()).toBe(200);
  return page;
}
