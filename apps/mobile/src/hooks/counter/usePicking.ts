import { amountLine, type Line, productLine } from '@jorakhata/domain/counter/line';
import { amountIn, looksLikeCode } from '@jorakhata/domain/counter/search-text';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { levelOf } from '@/database/selectors';
import { useKhata } from '@/providers/contexts';
import type { Till } from '@/services/counter/till';
import { explain } from '@/services/explain';
import { productsWithCode } from '@/services/scanner/product-codes';
import { searchProducts } from '@/services/stock/product-search';
import { toast } from '../toast';
import { useFormat } from '../useFormat';
import type { Ask } from './asked';

export interface Picking {
  query: string;
  setQuery: (query: string) => void;
  /** What the last pick did. */
  status?: string;
  pick: (product: Product, pack?: Pack) => void;
  addAmount: (amountPaisa: Paisa) => void;
  /** Enter in the search field, from a person or from a hardware scanner. */
  submit: (text: string) => void;
}

/** Every way that goods get onto the bill. */
export function usePicking(till: Till, ask: Ask): Picking {
  const { t } = useTranslation();
  const { books } = useKhata();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<string>();

  function add(added: Line): void {
    setQuery('');
    try {
      const line = till.add(added);
      const told = { name: line.name, qty: format.quantity(line.qty, line.unit) };
      setStatus(t(line.qty > added.qty ? 'counter.addedAgain' : 'counter.added', told));
      if (line.needsPrice) ask({ about: 'line', line });
    } catch (error) {
      toast.problem(explain(t, error));
    }
  }

  function pick(product: Product, pack?: Pack): void {
    const level = levelOf(books.state.getState(), product.id);
    add(productLine(till.cart.getState().kind, { product, level }, pack));
  }

  const addAmount = (paisa: Paisa): void => add(amountLine(t('counter.otherGoods'), paisa));

  function submit(typed: string): void {
    const text = typed.trim();
    if (text === '') return;
    const products = books.state.getState().product;
    const [coded, rival] = productsWithCode(products, text);
    if (coded && !rival) return pick(coded.product, coded.pack);
    if (rival || looksLikeCode(text)) {
      setQuery('');
      return ask({ about: 'code', code: text });
    }
    const amountPaisa = amountIn(text);
    if (amountPaisa !== undefined) return addAmount(amountPaisa);
    const [named, another] = searchProducts(products, text);
    if (named && !another) pick(named);
  }

  return { query, setQuery, status, pick, addAmount, submit };
}
