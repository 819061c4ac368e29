import { amountLine, type Line, productLine } from '@jorakhata/domain/counter/line';
import { amountIn, looksLikeCode } from '@jorakhata/domain/counter/search-text';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { levelOf } from '@/database/selectors';
import { useShop } from '@/providers/contexts';
import type { Till } from '@/services/counter/till';
import { explainError } from '@/services/errors';
import { productsWithCode } from '@/services/stock/barcode/product-codes';
import { onlyProductFor, searchProducts } from '@/services/stock/product-search';
import { toast } from '../toast';
import { useBooks } from '../useBooks';
import { useFormat } from '../useFormat';
import type { OpenBillSheet } from './bill-sheet';

export interface ProductPicker extends ReturnType<typeof useSearchText> {
  /** What the last pick did, and to which line. */
  status?: string;
  lastKey?: number;
  pick: (product: Product, pack?: Pack) => void;
  addAmount: (amountPaisa: Paisa) => void;
  /** Enter in the search field, from a person or from a hardware scanner. */
  submit: (text: string) => void;
}

/** Adds goods to the bill, whether tapped, searched for, scanned or typed as an amount. */
export function useProductPicker(till: Till, openSheet: OpenBillSheet): ProductPicker {
  const { t } = useTranslation();
  const { books } = useShop();
  const format = useFormat();
  const { text, query } = useSearchText();
  const [last, setLast] = useState<Pick<ProductPicker, 'status' | 'lastKey'>>();

  function addAndReport(added: Line): void {
    const line = till.add(added);
    const wording = { name: line.name, qty: format.quantity(line.qty, line.unit) };
    const status = t(line.qty > added.qty ? 'counter.addedAgain' : 'counter.added', wording);
    setLast({ status, lastKey: line.key });
    if (line.needsPrice) openSheet({ about: 'line', line });
  }

  function add(added: Line): void {
    text.setState('');
    try {
      addAndReport(added);
    } catch (error) {
      toast.problem(explainError(t, error));
    }
  }

  function pick(product: Product, pack?: Pack): void {
    const level = levelOf(books.state.getState(), product.id);
    add(productLine(till.cart.getState().kind, { product, level }, pack));
  }

  const addAmount = (paisa: Paisa): void => add(amountLine(t('counter.otherGoods'), paisa));

  function submit(entered: string): void {
    const typed = entered.trim();
    if (typed === '') return;
    const products = books.state.getState().product;
    const [coded, duplicate] = productsWithCode(products, typed);
    if (coded && !duplicate) return pick(coded.product, coded.pack);
    if (duplicate || looksLikeCode(typed)) {
      text.setState('');
      return openSheet({ about: 'code', code: typed });
    }
    const amountPaisa = amountIn(typed);
    if (amountPaisa !== undefined) return addAmount(amountPaisa);
    const named = onlyProductFor(products, typed);
    if (named) pick(named);
  }

  return { ...last, text, query, pick, addAmount, submit };
}

/** Longer than a hardware scanner takes between keys, and too short for a person to notice. */
const PAUSE_MS = 100;

/** `text` is a store, so that typing redraws only the field. `query` follows it after a pause. */
function useSearchText(): { text: StoreApi<string>; query: string } {
  const [text] = useState(() => createStore(() => ''));
  const [query, setQuery] = useState('');

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    return text.subscribe((typed) => {
      clearTimeout(timer);
      if (typed === '') setQuery('');
      else timer = setTimeout(() => setQuery(typed.trim()), PAUSE_MS);
    });
  }, [text]);

  return { text, query };
}

/** Past this many, typing another letter is quicker than scrolling. */
const MAX_SUGGESTIONS = 100;

/** The products to pick from, most sold first. */
export function useProductSuggestions(query: string): Product[] {
  const products = useBooks((state) => state.product);
  const stock = useBooks((state) => state.stock);
  return useMemo(() => {
    const mostSold = ({ id }: Product): number => -(stock.get(id)?.saleCount ?? 0);
    return searchProducts(products, query, mostSold).slice(0, MAX_SUGGESTIONS);
  }, [products, stock, query]);
}
