import { type BookDocument, isBill } from '../documents/document';
import { effectsOf } from '../effects/effects';
import type { Paisa } from '../money/amount';
import { ONE, type Quantity } from '../money/quantity';
import type { Product } from '../stock/product';
import type { Match } from './answers';
import { type Corrected, NOT_HELD } from './corrections';
import { mirrorBill, mirrorEntry, UNPLACED } from './mirror';
import { mirrorReturn } from './mirror-correction';
import type { ReturnTerms, Terms } from './terms';

/** What accepting will add to the cashbox, to mobile money and to each product's stock. */
export interface Forecast {
  cashPaisa: Paisa;
  mobilePaisa: Paisa;
  stock: Map<string, Quantity>;
}

/** A document that accepting will post, or with sign −1 take back. */
export interface Foreseen {
  document: BookDocument;
  sign: 1 | -1;
}

interface ReceiversBooks {
  matches: readonly Match[];
  products: ReadonlyMap<string, Product>;
  /** For a counter-entry, what it corrects. */
  corrected?: Corrected;
}

export function forecastOf(documents: readonly Foreseen[]): Forecast {
  const preview: Forecast = { cashPaisa: 0, mobilePaisa: 0, stock: new Map() };
  for (const { document: posted, sign } of documents) {
    const { cashMove, stockMoves } = effectsOf(posted);
    if (cashMove) preview[`${cashMove.mode}Paisa`] += sign * cashMove.amountPaisa;
    for (const { productId, change } of stockMoves) {
      preview.stock.set(productId, (preview.stock.get(productId) ?? 0) + sign * (change.qty ?? 0));
    }
  }
  return preview;
}

/** The documents that accepting would post for the receiver, by the rules that the server uses. */
export function foresee(terms: Terms, books: ReceiversBooks): Foreseen[] {
  const { matches, products, corrected } = books;
  switch (terms.kind) {
    case 'startingBalance':
      return [];
    case 'entry':
      return [{ document: mirrorEntry(terms, UNPLACED), sign: 1 }];
    case 'reversal':
      return corrected?.original ? [{ document: corrected.original, sign: -1 }] : [];
    case 'saleReturn':
    case 'purchaseReturn': {
      const receiver = corrected ?? NOT_HELD;
      const sides = { author: authorsBill(terms, receiver), receiver, receiverProducts: products };
      return [{ document: mirrorReturn(terms, sides, UNPLACED), sign: 1 }];
    }
    case 'order':
    case 'purchase':
    case 'sale':
      return [{ document: mirrorBill(terms, matches, UNPLACED), sign: 1 }];
  }
}

/** The author's bill is not on this phone, so this rebuilds it from the figures in their return. */
function authorsBill({ billed }: ReturnTerms, { original }: Corrected): Corrected {
  if (!billed || !original || !isBill(original)) return NOT_HELD;
  const blank = { name: '', unit: '', factor: ONE, unitPricePaisa: 0 };
  const items = billed.items.map((line) => ({ ...blank, ...line }));
  const { hasOwnLines } = billed;
  return { original: { ...original, items, discountPaisa: 0, hasOwnLines }, corrections: [] };
}
