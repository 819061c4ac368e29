import { type BookDocument, isBill } from '../documents/document';
import { effectsOf } from '../effects/effects';
import { type Corrected, leftToReturn } from '../matching/corrections';
import { mirrorReturn } from '../matching/mirror-correction';
import type { Paisa } from '../money/amount';
import { scale } from '../money/arithmetic';
import type { Quantity } from '../money/quantity';
import type { Product } from '../stock/product';
import type { Match } from './answers';
import { mirrorBill, mirrorEntry, type Placement } from './mirror';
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

const UNPLACED: Placement = { id: '', contactId: '', linkId: '', updatedAt: 0 };

export function forecastOf(foreseen: readonly Foreseen[]): Forecast {
  const forecast: Forecast = { cashPaisa: 0, mobilePaisa: 0, stock: new Map() };
  for (const { document: posted, sign } of foreseen) {
    const { cashMove, stockMoves } = effectsOf(posted);
    if (cashMove) forecast[`${cashMove.mode}Paisa`] += sign * cashMove.amountPaisa;
    for (const { productId, change } of stockMoves) {
      forecast.stock.set(
        productId,
        (forecast.stock.get(productId) ?? 0) + sign * (change.qty ?? 0),
      );
    }
  }
  return forecast;
}

/** The receiver's side of a proposal, made by the rules that the server will post it by. */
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
      const own = corrected ?? { original: undefined, corrections: [] };
      const sides = { author: own, receiver: own, receiverProducts: products };
      return [
        { document: mirrorReturn(inOwnUnits(terms, own, products), sides, UNPLACED), sign: 1 },
      ];
    }
    default:
      return [{ document: mirrorBill(terms, matches, UNPLACED), sign: 1 }];
  }
}

/** The author's bill is not on this phone, so a quantity in another unit is told by its worth. */
function inOwnUnits(
  terms: ReturnTerms,
  corrected: Corrected,
  products: ReceiversBooks['products'],
): ReturnTerms {
  const { original } = corrected;
  if (!original || !isBill(original) || original.hasOwnLines) return { ...terms, items: [] };
  const left = leftToReturn(corrected);
  const items = terms.items.map((item) => {
    const line = left[item.itemIndex];
    const unit = products.get(original.items[item.itemIndex]?.productId ?? '')?.unit;
    if (unit === item.unit || !line?.totalPaisa) return item;
    return { ...item, qty: scale(line.qty, item.totalPaisa, line.totalPaisa) };
  });
  return { ...terms, items };
}
