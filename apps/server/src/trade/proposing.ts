import type { Bill } from '@jorakhata/domain/documents/bill';
import {
  asProposed,
  isBill,
  isReturn,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import { id } from '@jorakhata/domain/fields/stored';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { ProposalRequest } from '@jorakhata/domain/trade/answers';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import { parseItemKey } from '@jorakhata/domain/trade/mapping';
import { isPlainOrder, priceOrder, quotesIn } from '@jorakhata/domain/trade/order-pricing';
import type { ProposalEvent } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import type { BooksTransaction } from '../books/books-transaction';
import { clampEventTime } from '../books/clamp-event-time';
import { findPartyDocument, savePartyDocument } from '../books/party-documents';
import { publishedItems } from './catalogs';
import { checkCorrection } from './corrections';
import type { Pairing } from './link.store';
import { mappingsTo } from './mapping.store';
import {
  findProposal,
  newProposal,
  type NewProposalEvent,
  saveProposal,
  type StoredProposal,
} from './proposal.store';
import { reopenPaymentMerges, showsMorePaid } from './reopened-merges';
import { requireSentProducts } from './traded-products';

interface PricedTerms {
  terms: Terms;
  repriced?: Terms;
}

/** Sends a document to the partner. Any refusal comes before the first write. */
export async function propose(
  transaction: BooksTransaction,
  pairing: Pairing,
  sent: PartyDocument,
  { withNote = true, units }: { withNote?: boolean } & Pick<ProposalRequest, 'units'> = {},
): Promise<StoredProposal> {
  if (await findProposal(transaction.queries, sent.id))
    throw new Refusal('inUse', 'The id is taken');
  const document = asProposed(clampEventTime(sent, transaction.now), pairing.link.id);
  const shown = withNote ? document : { ...document, note: undefined };
  const priced = await termsToSend(transaction, pairing, { document: shown, units }, []);

  await savePartyDocument(transaction, pairing.me.userId, document);
  const proposal = newProposal(pairing, document.id, priced.terms);
  return saveTerms(transaction, proposal, priced, { action: 'send', by: 'author' });
}

/** Replaces an open proposal's document, as the revision that `proposal` already carries. */
export async function repropose(
  transaction: BooksTransaction,
  pairing: Pairing,
  proposal: StoredProposal,
  { document: sent, units, note }: ProposalRequest & { note?: string },
): Promise<StoredProposal> {
  const stored = await findPartyDocument(transaction.queries, pairing.me.userId, proposal.id);
  if (sent.id !== stored?.id || sent.kind !== stored.kind || sent.contactId !== stored.contactId) {
    throw new Refusal('invalid', 'A revision keeps its id, kind and contact');
  }
  const revised = { ...clampEventTime(sent, transaction.now, stored), linkState: stored.linkState };
  const document = asProposed(revised, pairing.link.id);
  // A note that was held back as private stays so until its author rewrites it.
  const shown =
    document.note === stored.note ? { ...document, note: proposal.terms.note } : document;
  const priced = await termsToSend(
    transaction,
    pairing,
    { document: shown, units },
    proposal.history,
  );

  await savePartyDocument(transaction, pairing.me.userId, document);
  const compared = showsMorePaid(stored, document)
    ? await reopenPaymentMerges(transaction, pairing.me.userId, proposal)
    : proposal;
  return saveTerms(transaction, compared, priced, {
    action: 'revise',
    by: 'author',
    note,
    terms: proposal.terms,
  });
}

async function termsToSend(
  transaction: BooksTransaction,
  { me, partner }: Pairing,
  { document, units }: ProposalRequest,
  history: ProposalEvent[],
): Promise<PricedTerms> {
  const { queries } = transaction;
  const products = await requireSentProducts(transaction, me.userId, { document, units });
  const corrected = await checkCorrection(queries, me.userId, document);
  if (document.linkState !== 'ordered') {
    const known =
      isBill(document) || (isReturn(document) && !document.correctsId)
        ? await mappingsTo(queries, me, [...products.keys()])
        : undefined;
    return { terms: termsOf(document, products, known?.values(), corrected) };
  }

  if (!isBill(document) || !isPlainOrder(document)) {
    throw new Refusal('invalid', 'An order names catalogue items and quantities, and nothing else');
  }
  return priceOrder(
    document,
    await publishedItems(queries, partner, orderedProductIds(document)),
    quotesIn({ history }),
  );
}

function orderedProductIds(order: Bill): string[] {
  return order.items.flatMap(
    ({ partnerItem = '' }) => id.safeParse(parseItemKey(partnerItem).productId).data ?? [],
  );
}

function saveTerms(
  transaction: BooksTransaction,
  proposal: StoredProposal,
  { terms, repriced }: PricedTerms,
  event: NewProposalEvent,
): Promise<StoredProposal> {
  if (!repriced) return saveProposal(transaction, proposal, { status: 'sent', terms }, [event]);
  const events: NewProposalEvent[] = [
    event,
    { action: 'reprice', by: 'receiver', terms: repriced },
  ];
  return saveProposal(transaction, proposal, { status: 'changeRequested', terms }, events);
}
