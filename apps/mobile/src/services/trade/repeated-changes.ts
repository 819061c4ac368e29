import { shiftDay } from '@jorakhata/domain/calendar';
import { awaitsPartner } from '@jorakhata/domain/documents/base';
import { isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { DUPLICATE_WINDOW_DAYS } from '@jorakhata/domain/trade/duplicates';
import { needsMyAnswer } from '@jorakhata/domain/trade/lifecycle';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { repeatsChange } from '@jorakhata/domain/trade/repeated-change';
import { isBillTerms, isReturnTerms } from '@jorakhata/domain/trade/terms';
import type { Books } from '@/database/books';
import { documentsById } from '@/database/history';
import { idAfterDay } from '@/database/tables';
import type { ShopSession } from '../shop-session';
import { acceptProposal, cancelProposal, rejectProposal } from './answers';
import { reverseDocument } from './corrections';
import { pendingIds } from './waiting';

/** The user's own record that may already make the change that a partner proposes. */
export async function findRepeatedChange(
  books: Books,
  proposal: Proposal,
  followers: readonly PartyDocument[] = [],
): Promise<PartyDocument | undefined> {
  const { terms, contactId, role } = proposal;
  if (role === 'author' || !needsMyAnswer(proposal) || isBillTerms(terms)) return undefined;
  const rows = await books.read.range('ledger', {
    prefix: `${contactId}/`,
    from: shiftDay(terms.date, -DUPLICATE_WINDOW_DAYS),
    before: shiftDay(terms.date, DUPLICATE_WINDOW_DAYS + 1),
  });
  const ids = [...rows.map(([key]) => idAfterDay(key)), ...pendingIds(books.state.getState())];
  const others = (await documentsById(books, ids)).flatMap((each) =>
    isPartyDocument(each) ? each : [],
  );
  return [...followers, ...others].find(
    (own) => own.contactId === contactId && repeatsChange(terms, own),
  );
}

/** Keeps the one that says more, where it can: a return before a correction, and that before an entry. */
export async function changeOnce(
  shop: ShopSession,
  proposal: Proposal,
  own: PartyDocument,
  { matches, note }: { matches: readonly LineMatch[]; note: string },
): Promise<void> {
  const isWaiting = awaitsPartner(own);
  const givesWay = own.kind === 'entry' || (isWaiting && isReturnTerms(proposal.terms));
  if (!givesWay) return rejectProposal(shop, proposal, note);
  await (isWaiting ? cancelProposal(shop, own) : reverseDocument(shop, own.id, note));
  await acceptProposal(shop, proposal, matches);
}
