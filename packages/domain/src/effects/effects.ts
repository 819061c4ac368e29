import { type BookDocument, isPartyDocument } from '../documents/document';
import type { Totals } from '../documents/totals';
import type { StockMove } from '../stock/move';
import { type CashMove, cashMovesOf } from './cash-move';
import { type LedgerEntry, ledgerEntryOf } from './ledger-entry';
import { stockMovesOf } from './stock-moves';
import { totalsOf } from './totals';

export interface Effects {
  entry?: LedgerEntry;
  cashMoves: readonly CashMove[];
  stockMoves: readonly StockMove[];
  /** What the document adds to its day. The stock fold adds what its moves earn. */
  totals: Partial<Totals>;
}

const NO_EFFECTS: Effects = { cashMoves: [], stockMoves: [], totals: {} };

/** All that a document does to the books. Nothing else moves a balance, the cashbox or stock. */
export function effectsOf(document: BookDocument): Effects {
  const party = isPartyDocument(document) ? document : undefined;
  if (document.deleted || party?.linkState === 'ordered') return NO_EFFECTS;

  const entry = party && party.linkState !== 'waiting' ? ledgerEntryOf(party) : undefined;
  // A reversed document stays in the ledger, where its reversal cancels it.
  if (party?.reversedById) return { ...NO_EFFECTS, entry };

  const cashMoves = cashMovesOf(document);
  const stockMoves = stockMovesOf(document);
  return { entry, cashMoves, stockMoves, totals: totalsOf(document, cashMoves, stockMoves) };
}
