import { isUndone } from '@jorakhata/domain/documents/base';
import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import { ratioIn } from '@jorakhata/domain/stock/unit-ratio';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { RematchRequest } from '@jorakhata/domain/trade/answers';
import { isBillTerms } from '@jorakhata/domain/trade/terms';
import { Injectable } from '@nestjs/common';
import { BooksWriter } from '../books/books-writer';
import { savePartyDocument } from '../books/party-documents';
import { findWithCorrections } from './corrections';
import { matchBillLines } from './line-matching';
import { requireProposal, staleRefusal } from './proposal-moves';
import { requireMatchedProducts } from './traded-products';

@Injectable()
export class Rematching {
  constructor(private readonly writer: BooksWriter) {}

  /** Moves an accepted trade's lines to other products of the caller's. The partner is not affected. */
  rematch(userId: string, id: string, { matches, cleared }: RematchRequest): Promise<void> {
    return this.writer.write([userId], async (transaction) => {
      const proposal = await requireProposal(transaction.queries, userId, id);
      const { original: bill, corrections } = await findWithCorrections(
        transaction.queries,
        userId,
        id,
      );
      if (proposal.status !== 'accepted') throw staleRefusal(proposal, userId);
      if (!bill || !isBill(bill) || !isBillTerms(proposal.terms))
        throw new Refusal('invalid', 'It has no lines');
      if (corrections.some((each) => isReturn(each) && !isUndone(each))) {
        throw new Refusal('alreadyCorrected', 'Goods were returned under the present matches');
      }

      await requireMatchedProducts(transaction, userId, matches);
      const items = bill.items.map((item, index) => {
        const match = cleared.includes(index)
          ? undefined
          : (matches.find(({ itemIndex }) => itemIndex === index) ?? item);
        const { productId, shelfLifeDays } = match ?? {};
        return { ...item, productId, shelfLifeDays, ...ratioIn(match) };
      });
      const matched = await matchBillLines(transaction, userId, { ...bill, items }, proposal.terms);
      await savePartyDocument(transaction, userId, matched);
    });
  }
}
