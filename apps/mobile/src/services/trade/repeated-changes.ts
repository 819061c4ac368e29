import { shiftDay } from '@jorakhata/domain/calendar';
import { awaitsPartner } from '@jorakhata/domain/documents/base';
import { isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { type CorrectedDocument, NO_ORIGINAL } from '@jorakhata/domain/trade/corrections';
import { DUPLICATE_WINDOW_DAYS } from '@jorakhata/domain/trade/duplicates';
import { needsMyAnswer } from '@jorakhata/domain/trade/lifecycle';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { repeatsChange } from '@jorakhata/domain/trade/repeated-change';
import type { Books } from '@/database/books';
import { documentsById } from '@/database/history';
import { idAfterDay } from '@/database/tables';
import type { ShopSession } from '../shop-session';
import { acceptProposal, cancelProposal, rejectProposal } from './answers';
import { correctDocument, draftVersionOf, reverseDocument } from './corrections';
import { pendingIds } from './waiting';

/** The user's own record that may already make the change that a partner proposes. */
export async function findRepeatedChange(
  books: Books,
  proposal: Proposal,
  { original, corrections }: CorrectedDocument = NO_ORIGINAL,
): Promise<PartyDocument | undefined> {
  if (proposal.role === 'author' || !needsMyAnswer(proposal)) return undefined;
  const candidates = await writtenAround(books, proposal, corrections);
  return candidates.find((own) => repeatsChange(proposal.terms, own, original?.id));
}

/** The ids of the entries and bills among these that may repeat a correction of the user's. */
export async function repeatingIds(
  books: Books,
  proposals: readonly Proposal[],
): Promise<Set<string>> {
  const byDay = new Map<string, PartyDocument[]>();
  const ids = new Set<string>();
  for (const proposal of proposals) {
    const { id, contactId, terms } = proposal;
    const day = `${contactId}/${terms.date}`;
    const candidates = byDay.get(day) ?? (await writtenAround(books, proposal));
    byDay.set(day, candidates);
    if (candidates.some((own) => repeatsChange(terms, own))) ids.add(id);
  }
  return ids;
}

async function writtenAround(
  books: Books,
  { terms, contactId }: Proposal,
  followers: readonly PartyDocument[] = [],
): Promise<PartyDocument[]> {
  const state = books.state.getState();
  const rows = await books.read.range('ledger', {
    prefix: `${contactId}/`,
    from: shiftDay(terms.date, -DUPLICATE_WINDOW_DAYS),
    before: shiftDay(terms.date, DUPLICATE_WINDOW_DAYS + 1),
  });
  const listed = rows
    .filter(([, row]) => row.kind === 'correction' || terms.kind === 'correction')
    .map(([key]) => idAfterDay(key));
  const sent = [...pendingIds(state)].filter(
    (id) => state.openProposals.get(id)?.role !== 'receiver',
  );
  return [...followers, ...(await documentsById(books, [...listed, ...sent]))].flatMap((each) =>
    isPartyDocument(each) && each.contactId === contactId ? each : [],
  );
}

/**
 * Keeps the one that says more, where it can: goods before a correction, and that before an entry.
 * Two corrections each put a record right, and the user's then leaves the debt to the partner's.
 */
export async function changeOnce(
  shop: ShopSession,
  proposal: Proposal,
  own: PartyDocument,
  { matches, note }: { matches: readonly LineMatch[]; note: string },
): Promise<void> {
  const { kind } = proposal.terms;
  const isWaiting = awaitsPartner(own);
  const givesWay =
    own.kind === 'entry' || (own.kind === 'correction' && isWaiting && kind !== 'entry');
  if (!givesWay) return rejectProposal(shop, proposal, note);
  if (own.kind === 'correction' && kind === 'correction') {
    const right = await draftVersionOf(shop.books, own.before, own.id);
    await correctDocument(shop, right, { isStartRight: true });
  } else await (isWaiting ? cancelProposal(shop, own) : reverseDocument(shop, own.id, note));
  await acceptProposal(shop, proposal, matches);
}
