import { amountLine, type Line, productLine } from '@jorakhata/domain/counter/line';
import { amountIn, looksLikeCode } from '@jorakhata/domain/counter/search-text';
import { weighedLine } from '@jorakhata/domain/counter/weighed-line';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { expiryInCode } from '@jorakhata/domain/stock/barcode/expiry-in-code';
import type { KeyedEntry } from '@jorakhata/domain/stock/barcode/keyed-scans';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { matchKey } from '@jorakhata/domain/text/search';
import { levelOf } from '@/database/selectors';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { buyerIn, usualPackOf } from '@/services/counter/buyers';
import type { Till } from '@/services/counter/till';
import { type ScannedGoods, scannedGoods } from '@/services/stock/barcode/product-codes';
import { onlyProductFor, productsCalled } from '@/services/stock/product-search';
import type { OpenBillSheet } from './bill-sheet';

export interface ProductPicker {
  pick: (product: Product, pack?: Pack) => void;
  /** Adds a product in the unit that this buyer last took it in. */
  pickAsUsual: (product: Product) => void;
  /** `raw` is all that the barcode holds. A date in it goes on a purchase's line. */
  pickScanned: (goods: ScannedGoods, raw: string) => void;
  addAmount: (amountPaisa: Paisa) => void;
  scan: (code: string, raw?: string) => void;
  /** Enter in the search field, from a person or from a hardware scanner. */
  enter: (entry: KeyedEntry) => void;
}

/** Adds goods to the bill, whether tapped, searched for, scanned or typed as an amount. */
export function useProductPicker(
  till: Till,
  openSheet: OpenBillSheet,
  endTyping: () => void,
): ProductPicker {
  const { t } = useTranslation();
  const { books } = useShop();

  /** The line is made only once the till is ready, as by then it may be the next buyer's. */
  function add(newLine: () => Line): void {
    endTyping();
    till.whenReady(() => {
      const line = till.add(newLine());
      if (line.needsPrice) openSheet({ about: 'line', line });
    });
  }

  function lineOf(product: Product, pack?: Pack): Line {
    const state = books.state.getState();
    const buyer = buyerIn(state, till.cart.getState().contactId);
    return productLine(till.kind, { product, level: levelOf(state, product.id), buyer }, pack);
  }

  function pickScanned({ product, pack, reading }: ScannedGoods, raw: string): void {
    const expiresOn = till.kind === 'purchase' ? expiryInCode(raw) : undefined;
    add(() => {
      const line = { ...lineOf(product, pack), ...(expiresOn && { expiresOn }) };
      return reading ? weighedLine(line, reading) : line;
    });
  }

  const pick = (product: Product, pack?: Pack): void => add(() => lineOf(product, pack));
  const pickAsUsual = (product: Product): void =>
    pick(product, usualPackOf(till.usualGoods.getState(), product));
  const addAmount = (paisa: Paisa): void => add(() => amountLine(t('counter.otherGoods'), paisa));

  function scan(code: string, raw = code): void {
    const [goods, another] = scannedGoods(books.state.getState().product, code);
    if (goods && !another) return pickScanned(goods, raw);
    endTyping();
    openSheet({ about: 'code', code, raw });
  }

  /** Text that could mean several things stays in the field, with the choices listed under it. */
  function enter({ text, codes }: KeyedEntry): void {
    if (codes.length > 0) return codes.forEach((code) => scan(code));
    if (text === '') return endTyping();
    const products = books.state.getState().product;
    const amountPaisa = amountIn(text);
    if (amountPaisa === undefined && !looksLikeCode(text)) {
      const named = onlyProductFor(products, text);
      return named && pickAsUsual(named);
    }
    const [called, another] = productsCalled(products, text);
    if (called && !another && matchKey(called.name) === matchKey(text)) return pickAsUsual(called);
    if (called) return;
    if (amountPaisa === undefined || looksLikeCode(text)) scan(text);
    else addAmount(amountPaisa);
  }

  return { pick, pickAsUsual, pickScanned, addAmount, scan, enter };
}
