import { isUndone } from '@jorakhata/domain/documents/base';
import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import { ratioIn } from '@jorakhata/domain/stock/unit-ratio';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { RematchRequest } from '@jorakhata/domain/trade/answers';
import { matchedGoods } from '@jorakhata/domain/trade/mirror-correction';
import { isBillTerms, isReturnTerms } from '@jorakhata/domain/trade/terms';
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
      const { original: own, corrections } = await findWithCorrections(
        transaction.queries,
        userId,
        id,
      );
      if (proposal.status !== 'accepted') throw staleRefusal(proposal, userId);
      const { terms } = proposal;
      const products = await requireMatchedProducts(transaction, userId, matches);

      if (own && isReturn(own) && !own.correctsId && isReturnTerms(terms)) {
        const changed = [...cleared, ...matches.map(({ itemIndex }) => itemIndex)];
        const items = own.items.map((item, index) => {
          const line = changed.includes(index) && terms.items[index];
          return line ? { ...item, ...matchedGoods(line, index, { matches, products }) } : item;
        });
        return savePartyDocument(transaction, userId, { ...own, items });
      }

      if (!own || !isBill(own) || !isBillTerms(terms))
        throw new Refusal('invalid', 'It has no lines');
      if (corrections.some((each) => isReturn(each) && !isUndone(each))) {
        throw new Refusal('alreadyCorrected', 'Goods were returned under the present matches');
      }

      const items = own.items.map((item, index) => {
        const match = cleared.includes(index)
          ? undefined
          : (matches.find(({ itemIndex }) => itemIndex === index) ?? item);
        const { productId, shelfLifeDays } = match ?? {};
        return { ...item, productId, shelfLifeDays, ...ratioIn(match) };
      });
      const matched = await matchBillLines(transaction, userId, { ...own, items }, terms);
      await savePartyDocument(transaction, userId, matched);
    });
  }
}
