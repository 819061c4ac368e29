import { amountLine, type Line, productLine } from '@jorakhata/domain/counter/line';
import { amountIn, looksLikeCode } from '@jorakhata/domain/counter/search-text';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { levelOf } from '@/database/selectors';
import { useShop } from '@/providers/contexts';
import type { Till } from '@/services/counter/till';
import { explain } from '@/services/explain';
import { productsWithCode } from '@/services/stock/barcode/product-codes';
import { searchProducts } from '@/services/stock/product-search';
import { toast } from '../toast';
import { useFormat } from '../useFormat';
import type { Ask } from './asked';
import { useSearchText } from './useSearchText';

export interface Picking extends ReturnType<typeof useSearchText> {
  /** What the last pick did, and to which line. */
  status?: string;
  lastKey?: number;
  pick: (product: Product, pack?: Pack) => void;
  addAmount: (amountPaisa: Paisa) => void;
  /** Enter in the search field, from a person or from a hardware scanner. */
  submit: (text: string) => void;
}

/** Every way that goods get onto the bill. */
export function usePicking(till: Till, ask: Ask): Picking {
  const { t } = useTranslation();
  const { books } = useShop();
  const format = useFormat();
  const { text, query } = useSearchText();
  const [last, setLast] = useState<Pick<Picking, 'status' | 'lastKey'>>();

  function addAndTell(added: Line): void {
    const line = till.add(added);
    const told = { name: line.name, qty: format.quantity(line.qty, line.unit) };
    const status = t(line.qty > added.qty ? 'counter.addedAgain' : 'counter.added', told);
    setLast({ status, lastKey: line.key });
    if (line.needsPrice) ask({ about: 'line', line });
  }

  function add(added: Line): void {
    text.setState('');
    try {
      addAndTell(added);
    } catch (error) {
      toast.problem(explain(t, error));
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
    const [coded, rival] = productsWithCode(products, typed);
    if (coded && !rival) return pick(coded.product, coded.pack);
    if (rival || looksLikeCode(typed)) {
      text.setState('');
      return ask({ about: 'code', code: typed });
    }
    const amountPaisa = amountIn(typed);
    if (amountPaisa !== undefined) return addAmount(amountPaisa);
    const [named, another] = searchProducts(products, typed);
    if (named && !another) pick(named);
  }

  return { ...last, text, query, pick, addAmount, submit };
}
