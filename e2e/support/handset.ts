import type { Language } from '@jorakhata/domain/text/language';
import { expect, type Page } from '@playwright/test';
import { formatFor } from '@/language/format';
import { translatorFor } from '@/language/i18n';
import type { Handover, Switches } from '../../dev/app/panel';
import { taka } from '../../test/support/phones';
import { expectAccessible } from './accessibility';

type Name = string | RegExp;

export const starting = (text: string) => new RegExp(`^${text}`);

/** The app in a browser, as a person holds it. Only what is on top and visible can be found. */
export class Handset {
  /** The app's own texts in this handset's language, for journeys that run in both. */
  readonly t;
  readonly format;

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = translatorFor(language);
    this.format = formatFor(language);
  }

  /** The open sheet if there is one, and otherwise the app. */
  get screen() {
    return this.page.locator('#root, [aria-modal]:visible').last();
  }

  /** A string is the whole name, and a pattern may be part of it. */
  find(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.screen.getByRole(role, { name, exact: true });
  }

  /** A toast stands above an open sheet, so it counts too. */
  text(text: Name) {
    const onTop = this.screen.or(this.page.getByRole('alert'));
    return onTop.getByText(text, { exact: true }).filter({ visible: true });
  }

  money = (amount: number) => this.format.money(taka(amount));

  tap = (name: Name) => this.find('button', name).first().click();
  tab = (name: string) => this.find('tab', starting(name)).click();
  choose = (name: Name) => this.find('radio', name).click();
  fill = (label: Name, value: string) => this.find('textbox', label).fill(value);
  back = () => this.tap(this.t('kit.back'));
  sees = (text: Name) => expect(this.text(text).first()).toBeVisible();
  misses = (text: Name) => expect(this.text(text)).toHaveCount(0);
  /** A labelled figure in the masthead, such as "You will get ৳300.00". */
  seesFigure = (name: Name) => expect(this.find('group', name)).toBeVisible();
  setOffline = (isOffline: boolean) => this.page.context().setOffline(isOffline);

  async pickDay(label: string, day: string) {
    await this.tap(new RegExp(`^${label}:`));
    await this.screen.locator('input[type=date]').fill(day);
  }

  setSwitches = (change: Partial<Switches>) =>
    this.page.evaluate((set) => window.standIns.switches.setState(set), change);
  notifications = () => this.page.evaluate(() => window.standIns.notifier.shown);
  scheduled = () => this.page.evaluate(() => window.standIns.notifier.scheduled);
  tapNotification = () =>
    this.page.evaluate(() => window.standIns.notifier.tap(window.standIns.notifier.shown.at(-1)));

  /** What the app has handed to other apps. Waits until there are `least` of them. */
  async handovers(least = 1): Promise<Handover[]> {
    const read = () => this.page.evaluate(() => window.standIns.activity.getState().handovers);
    await expect.poll(async () => (await read()).length).toBeGreaterThanOrEqual(least);
    return read();
  }

  /** Has axe check the screen, and saves a picture into the folder named by `SHOTS`, if that is set. */
  async shot(name: string) {
    // A screen is an empty frame while its record is read.
    await expect(this.page.locator('div[aria-busy=true]')).toHaveCount(0);
    await expectAccessible(this.page, name, '#root');
    if (!process.env.SHOTS) return;
    const clip = await this.page.locator('#root').boundingBox();
    await this.page.screenshot({
      path: `${process.env.SHOTS}/${name}-${this.language}.png`,
      clip,
      animations: 'disabled',
    });
  }
}
