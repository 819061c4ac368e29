import { type BookDocument, isBill } from '../documents/document';
import { effectsOf } from '../effects/effects';
import { balanceChangeOf } from '../effects/ledger-entry';
import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import type { Product } from '../stock/product';
import type { LineMatch } from './answers';
import { type CorrectedDocument, NO_ORIGINAL } from './corrections';
import type { ProposalView } from './duplicates';
import type { LinkFigures } from './match-check';
import { mirrorBill, mirrorEntry, PREVIEW_PLACEMENT } from './mirror';
import { mirrorReturn, mirrorReturnWithoutBill } from './mirror-correction';
import { receiveCorrection } from './received-correction';
import type { Rewrite } from './right-version';
import type { ReturnTerms, Terms } from './terms';

/** What accepting will add to the cashbox, to mobile money and to each product's stock. */
export interface AcceptancePreview {
  cashPaisa: Paisa;
  mobilePaisa: Paisa;
  stock: Map<string, Quantity>;
}

/** A document that accepting will post, or with sign −1 take back. */
export interface PreviewDocument {
  document: BookDocument;
  sign: 1 | -1;
}

interface ReceiversBooks {
  matches: readonly LineMatch[];
  products: ReadonlyMap<string, Product>;
  /** For a counter-entry, what it corrects and whose ledger it is for. */
  corrected?: CorrectedDocument;
  contactId?: string;
}

export function previewEffects(documents: readonly PreviewDocument[]): AcceptancePreview {
  const preview: AcceptancePreview = { cashPaisa: 0, mobilePaisa: 0, stock: new Map() };
  for (const { document: posted, sign } of documents) {
    const { cashMoves, stockMoves } = effectsOf(posted);
    for (const { mode, amountPaisa } of cashMoves) preview[`${mode}Paisa`] += sign * amountPaisa;
    for (const { productId, change } of stockMoves) {
      preview.stock.set(productId, (preview.stock.get(productId) ?? 0) + sign * (change.qty ?? 0));
    }
  }
  for (const [productId, qty] of preview.stock) if (qty === 0) preview.stock.delete(productId);
  return preview;
}

/** The documents that accepting would post for the receiver, by the rules that the server uses. */
export function previewDocuments(terms: Terms, books: ReceiversBooks): PreviewDocument[] {
  const { matches, products, corrected, contactId = '' } = books;
  switch (terms.kind) {
    case 'startingBalance':
      return [];
    case 'entry':
      return [{ document: mirrorEntry(terms, PREVIEW_PLACEMENT), sign: 1 }];
    case 'reversal':
      return corrected?.original ? [{ document: corrected.original, sign: -1 }] : [];
    case 'correction': {
      const placement = { ...PREVIEW_PLACEMENT, contactId };
      const { correction, rewrites } = receiveCorrection(
        terms,
        corrected ?? NO_ORIGINAL,
        matches,
        placement,
      );
      return [{ document: correction, sign: 1 }, ...previewRewrites(rewrites)];
    }
    case 'saleReturn':
    case 'purchaseReturn': {
      if (!terms.correctsId)
        return [{ document: mirrorReturnWithoutBill(terms, books, PREVIEW_PLACEMENT), sign: 1 }];
      const receiver = corrected ?? NO_ORIGINAL;
      const sides = { author: authorsBill(terms, receiver), receiver, receiverProducts: products };
      return [{ document: mirrorReturn(terms, sides, PREVIEW_PLACEMENT), sign: 1 }];
    }
    case 'order':
    case 'purchase':
    case 'sale':
      return [{ document: mirrorBill(terms, matches, PREVIEW_PLACEMENT), sign: 1 }];
  }
}

export function previewRewrites(rewrites: readonly Rewrite[] = []): PreviewDocument[] {
  return rewrites.flatMap(({ from, to }) => [
    { document: from, sign: -1 },
    { document: to, sign: 1 },
  ]);
}

/** The author's bill is not on this phone, so this rebuilds it from the figures in their return. */
function authorsBill({ billed }: ReturnTerms, { original }: CorrectedDocument): CorrectedDocument {
  if (!billed || !original || !isBill(original)) return NO_ORIGINAL;
  const blank = { name: '', unit: '', factor: ONE, unitPricePaisa: 0 };
  const items = billed.items.map((line) => ({ ...blank, ...line }));
  const { hasOwnLines } = billed;
  return { original: { ...original, items, discountPaisa: 0, hasOwnLines }, corrections: [] };
}

/** What accepting a proposal adds to the user's agreed balance. A starting balance adds all of it. */
export function agreedChangeOf({ terms, role }: ProposalView): Paisa {
  const authors = terms.kind === 'startingBalance' ? terms.balancePaisa : balanceChangeOf(terms);
  return role === 'author' ? authors : 0 - authors;
}

/** The balance if every waiting proposal is accepted. Of rivals, only the first counts. */
export function balanceIfAccepted(
  { balancePaisa, agreedPaisa }: Pick<LinkFigures, 'balancePaisa' | 'agreedPaisa'>,
  waiting: readonly ProposalView[],
): Paisa {
  const standing = new Map([...waiting].reverse().map((each) => [contestedBy(each) ?? each, each]));
  const basePaisa = standing.has('startingBalance') ? agreedPaisa : balancePaisa;
  return basePaisa + sumOf(standing.values(), agreedChangeOf);
}

/** What only one proposal can settle: the starting balance, or the right version of a record. */
function contestedBy({ terms }: ProposalView): string | undefined {
  if (terms.kind === 'startingBalance') return terms.kind;
  return terms.kind === 'correction' || terms.kind === 'reversal' ? terms.correctsId : undefined;
}
