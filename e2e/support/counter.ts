import { expect } from '@playwright/test';
import { type Handset, starting } from './handset';

/** The bill form, as every journey drives it. Amounts are in taka. */
export function counterOf(app: Handset) {
  const { t, money } = app;
  const cashButton = (amount: string) => t('counter.payCash', { amount });
  return {
    /** Taps a product's tile. */
    add: (name: string) => app.tap(starting(`${name}[^×]* · [^×]*$`)),
    /** Opens the last line, or any line while they are listed. */
    openLine: (name: string) => app.tap(starting(`${name}.*×`)),
    showLines: () => app.screen.locator('[aria-expanded=false]:visible').last().click(),
    showGoods: () => app.tap(t('counter.addGoods')),
    /** A hardware scanner types into whatever has the focus. */
    scan: (code: string) => app.page.keyboard.type(`${code}\n`),

    async seesTotal(amount: number, count?: number) {
      await expect(app.find('button', cashButton(money(amount)))).toBeVisible();
      if (count) await app.sees(t('counter.seeLines', { count }));
    },

    payCash: () => app.tap(starting(cashButton('৳'))),
    payOnCredit: () => app.tap(t('ledger.mode.credit')),
    /** Opens the sheet for change, a part payment or mobile money. Its button saves. */
    payOtherwise: () => app.tap(t('counter.payOtherwise')),

    seesSaved: () => app.sees(t('ledger.sharing.sendReceipt')),
    openReceipt: () => app.tap(starting(`${t('counter.receipt')} [A-Z]`)),
  };
}
