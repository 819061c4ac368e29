import { isInEffect } from '@jorakhata/domain/documents/base';
import {
  asPrivate,
  isReturn,
  itemsOf,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { balanceChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { receiverProblem } from '@jorakhata/domain/trade/acceptance-problem';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { type CorrectedDocument, NO_ORIGINAL } from '@jorakhata/domain/trade/corrections';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import {
  mirrorBill,
  mirrorEntry,
  withOwnNumber,
  type ReceiverPlacement,
} from '@jorakhata/domain/trade/mirror';
import { mirrorReturn, mirrorReturnWithoutBill } from '@jorakhata/domain/trade/mirror-correction';
import type { MissedRecord, TakeIn } from '@jorakhata/domain/trade/missed-record';
import { receiveCorrection } from '@jorakhata/domain/trade/received-correction';
import { rewritten } from '@jorakhata/domain/trade/right-version';
import { isBillTerms, isReturnTerms } from '@jorakhata/domain/trade/terms';
import type { BooksTransaction } from '../books/books-transaction';
import { findPartyDocument, savePartyDocument } from '../books/party-documents';
import { requireProducts } from '../books/references';
import type { Queries } from '../database/database';
import { findToCorrect, findWithCorrections, receiveReturn } from './corrections';
import { matchBillLines } from './line-matching';
import type { Pairing } from './link.store';
import { saveProposal, type StoredProposal } from './proposal.store';
import { matchAddedLines } from './right-versions';
import { requireMatchedProducts } from './traded-products';

export interface FoundRecord {
  record: MissedRecord;
  partners: PartyDocument;
  /** For a return that was sent, the partner's bill. */
  partnersBill: CorrectedDocument;
  /** The proposal that an unlink closed, if the record was ever sent to this user. */
  sent?: StoredProposal;
}

/**
 * Writes a missed record into the caller's books. One that was sent to them is accepted late, and
 * so is shared like any other. One that never was becomes an earlier record of their own.
 */
export async function postMissedRecord(
  transaction: BooksTransaction,
  pairing: Pairing,
  found: FoundRecord,
  { matches, receiptNo }: TakeIn,
): Promise<void> {
  const { link, me, partner } = pairing;
  const { partners, sent } = found;
  // Until a figure is agreed it stays outside this link, so that the figure covers it.
  const linkId = sent && !link.isStartAgreed ? sent.linkId : link.id;
  const placement = {
    id: partners.id,
    contactId: me.contactId,
    linkId,
    updatedAt: transaction.now,
  };

  await requireMatchedProducts(transaction, me.userId, matches);
  let own = withOwnNumber(
    await mirror(transaction, me.userId, found, { matches, placement }),
    receiptNo,
  );
  if (!sent) own = asPrivate(own.kind === 'entry' ? { ...own, source: 'missed' } : own);
  if (!sent && link.isStartAgreed) own = { ...own, linkId, linkState: 'frozen' };
  await savePartyDocument(
    transaction,
    me.userId,
    await adoptFollowers(transaction, pairing, partners, own),
  );
  if (!sent) return;

  const shared = { linkId, linkState: 'accepted', recordedBy: 'me' } as const;
  await savePartyDocument(transaction, partner.userId, { ...partners, ...shared });
  await saveProposal(
    transaction,
    { ...sent, authorContactId: partner.contactId, receiverContactId: me.contactId },
    { status: 'accepted', terms: found.record.terms },
    [{ action: 'accept', by: 'receiver' }],
  );
}

async function mirror(
  transaction: BooksTransaction,
  userId: string,
  { record: { terms }, partnersBill }: FoundRecord,
  { matches, placement }: { matches: readonly LineMatch[]; placement: ReceiverPlacement },
): Promise<PartyDocument> {
  const { queries } = transaction;
  if (isBillTerms(terms))
    return matchBillLines(transaction, userId, mirrorBill(terms, matches, placement), terms);
  if (terms.kind === 'startingBalance' || terms.kind === 'reversal')
    throw new Refusal('invalid', 'It needs both sides');

  const { contactId } = placement;
  let corrected = NO_ORIGINAL;
  if (terms.kind === 'correction')
    corrected = await findToCorrect(queries, { userId, contactId }, terms);
  else if (terms.correctsId)
    corrected = await findWithCorrections(queries, userId, terms.correctsId);
  const problem = receiverProblem(terms, contactId, corrected);
  if (problem) throw new Refusal(problem, 'The original does not allow it');
  if (terms.kind === 'entry') return mirrorEntry(terms, placement);

  if (terms.kind === 'correction') {
    const { correction, rewrites = [] } = receiveCorrection(terms, corrected, matches, placement);
    for (const rewrite of rewrites) {
      const matched = await matchAddedLines(transaction, userId, rewrite, terms);
      await savePartyDocument(transaction, userId, rewritten(matched));
    }
    return correction;
  }

  if (!terms.correctsId) {
    const products = await requireProducts(queries, userId, matches);
    return mirrorReturnWithoutBill(terms, { matches, products }, placement);
  }

  const receivers = { ...corrected, corrections: [] };
  return receiveReturn(queries, userId, terms, { author: partnersBill, receivers, placement });
}

/**
 * Returns that came before their original moved no stock. Puts those right, and gives the original
 * less what its corrections have posted.
 */
async function adoptFollowers(
  transaction: BooksTransaction,
  pairing: Pairing,
  partners: PartyDocument,
  own: PartyDocument,
): Promise<PartyDocument> {
  const { queries } = transaction;
  const { userId } = pairing.me;
  const followers = (await findWithCorrections(queries, userId, own.id)).corrections.filter(
    isInEffect,
  );
  for (const goodsReturn of followers.filter(isReturn)) {
    if (own.linkState !== 'accepted' || goodsReturn.linkState !== 'accepted') continue;
    const placed = await placedOnBill(queries, pairing, goodsReturn, { partners, own });
    await savePartyDocument(transaction, userId, placed);
  }

  const corrections = followers.filter((each) => each.kind === 'correction');
  const postedPaisa = balanceChangeOf(own) - sumOf(corrections, balanceChangeOf);
  return {
    ...own,
    correctedById: own.linkState && partners.correctedById,
    postedPaisa: corrections.length > 0 ? postedPaisa : undefined,
  };
}

/** The user's copy of a return, with its goods on the lines of the bill that they now have. */
async function placedOnBill(
  queries: Queries,
  { link, me, partner }: Pairing,
  goodsReturn: GoodsReturn,
  bills: { partners: PartyDocument; own: PartyDocument },
): Promise<GoodsReturn> {
  const { id, updatedAt } = goodsReturn;
  const partners = await findPartyDocument(queries, partner.userId, id);
  const terms = partners && termsOf(partners, new Map());
  if (!terms || !isReturnTerms(terms)) return goodsReturn;

  const sides = {
    author: { original: bills.partners, corrections: [] },
    receiver: { original: bills.own, corrections: [] },
    receiverProducts: await requireProducts(queries, me.userId, itemsOf(bills.own)),
  };
  const placed = mirrorReturn(terms, sides, {
    id,
    updatedAt,
    contactId: me.contactId,
    linkId: link.id,
  });
  const items = goodsReturn.items.map((item, index) => ({
    ...item,
    ...placed.items[index],
    totalPaisa: item.totalPaisa,
  }));
  return { ...goodsReturn, items, deliveredAt: placed.deliveredAt };
}
