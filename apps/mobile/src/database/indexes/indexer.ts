import { effectsOf } from '@jorakhata/domain/effects/effects';
import type { BooksState } from '../state';
import type { Tables } from '../tables';
import type { Transaction } from '../transaction';
import { creditIndex } from './credit';
import { DayTotals } from './day-totals';
import { daysIndex } from './days';
import type { DocumentIndex, Sign } from './document-index';
import { indexGroups } from './groups';
import { ledgerIndex } from './ledger';
import { ordersIndex } from './orders';
import { indexProposals } from './proposals';
import { stockIndex } from './stock';

/** About what a transaction holds for each, as measured in Node. */
const BYTES = { document: 500, move: 100, otherRecord: 2000 };
/** Each commit rewrites a part of every index, so a smaller limit means more writing. */
const MAX_HELD_BYTES = 64_000_000;

/** Brings every index and summary in line with the records that one transaction changes. */
export class Indexer {
  private readonly days = new DayTotals();
  private indexes: DocumentIndex[] = [];
  private takenBytes = 0;

  constructor(
    private readonly transaction: Transaction,
    private readonly state: BooksState,
  ) {}

  /** Whether a long transaction should commit now, and leave the rest to another. */
  isFull(): boolean {
    return this.takenBytes + this.transaction.changeCount() * BYTES.otherRecord >= MAX_HELD_BYTES;
  }

  /**
   * Indexes and packs the documents written so far. A long transaction calls it as it goes, and
   * then holds little more than their text.
   */
  async takeDocuments(): Promise<void> {
    const { transaction, state, days } = this;
    if (!transaction.hasChanged('document')) return;
    if (this.indexes.length === 0) {
      this.indexes = [
        ledgerIndex(transaction, state),
        creditIndex(transaction),
        stockIndex(transaction, state, days),
        daysIndex(transaction, days),
        ordersIndex(transaction),
      ];
    }
    const changed = transaction.changes('document');
    const before = await transaction.before('document', [...changed.keys()]);
    changed.forEach((document, id) => {
      this.apply(before.get(id), -1);
      this.apply(document, 1);
    });
    await transaction.packDocuments();
  }

  async finish(): Promise<void> {
    const { transaction, state } = this;
    if (transaction.hasChanged('proposal')) await indexProposals(transaction, state);
    if (transaction.hasChanged('groupExpense')) await indexGroups(transaction, state);
    await this.takeDocuments();
    for (const index of this.indexes) await index.finish();
  }

  private apply(document: Tables['document'] | undefined, sign: Sign): void {
    if (!document) return;
    const effects = effectsOf(document);
    this.takenBytes += BYTES.document + effects.stockMoves.length * BYTES.move;
    for (const index of this.indexes) index.apply(document, effects, sign);
  }
}
