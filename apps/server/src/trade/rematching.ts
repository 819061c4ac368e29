import { isUndone } from '@jorakhata/domain/documents/base';
import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Match } from '@jorakhata/domain/trade/answers';
import { isBillTerms } from '@jorakhata/domain/trade/terms';
import { Injectable } from '@nestjs/common';
import { BooksWriter } from '../books/books-writer';
import { saveDealing } from '../books/dealings';
import { requireProducts } from '../books/references';
import { correctedIn } from './corrections';
import { shelve } from './shelving';
import { requireProposal, stale } from './turns';

@Injectable()
export class Rematching {
  constructor(private readonly writer: BooksWriter) {}

  /** Moves an accepted trade's lines to other products of the caller's. The partner is not affected. */
  rematch(userId: string, id: string, matches: readonly Match[]): Promise<void> {
    return this.writer.write([userId], async (transaction) => {
      const proposal = await requireProposal(transaction.queries, userId, id);
      const { original: bill, corrections } = await correctedIn(transaction.queries, userId, id);
      if (proposal.status !== 'accepted') throw stale(proposal, userId);
      if (!bill || !isBill(bill) || !isBillTerms(proposal.terms))
        throw new Refusal('invalid', 'It has no lines');
      if (corrections.some((each) => isReturn(each) && !isUndone(each))) {
        throw new Refusal('alreadyCorrected', 'Goods were returned under the present matches');
      }

      await requireProducts(transaction.queries, userId, matches);
      const items = bill.items.map((item, index) => {
        const { productId, factor, unitCostPaisa } =
          matches.find(({ itemIndex }) => itemIndex === index) ?? item;
        return { ...item, productId, factor, unitCostPaisa };
      });
      const matched = await shelve(transaction, userId, { ...bill, items }, proposal.terms);
      await saveDealing(transaction, userId, matched);
    });
  }
}
