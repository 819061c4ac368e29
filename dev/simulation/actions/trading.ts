import { amountLine } from '@jorakhata/domain/counter/line';
import { opposite } from '@jorakhata/domain/ledger/direction';
import { cartLines } from '@jorakhata/domain/trade/cart';
import { listingsOf } from '@jorakhata/domain/trade/catalog';
import type { Link } from '@jorakhata/domain/trade/link';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isBillTerms } from '@jorakhata/domain/trade/terms';
import { activeLinkOf, queuedActionOn } from '@/database/selectors';
import { saveDocument } from '@/services/documents';
import { proposeStartingBalance } from '@/services/matching/starting-balance';
import { answerSame, twinsToAnswer } from '@/services/matching/twins';
import { acceptProposal, rejectProposal, requestChange } from '@/services/trade/answers';
import { cachedCatalog, fetchCatalog } from '@/services/trade/catalogs';
import {
  acceptInvitation,
  declineInvitation,
  invite,
  openInvitations,
  unlink,
  withdrawInvitation,
} from '@/services/trade/invitations';
import { sendOrder } from '@/services/trade/orders';
import { cancelProposal, takeRequestedEdits } from '@/services/trade/revisions';
import { lineOf, ringUp } from '../../acting/counter';
import { stamp } from '../../acting/stamp';
import { type Actions, anyOf, NothingToDo, productsOf, type Turn } from './turn';

function activeLink(turn: Turn): Link & { contactId: string } {
  const link = anyOf(
    turn,
    [...turn.state.link.values()].filter(({ status }) => status === 'active'),
  );
  return { ...link, contactId: link.contactId ?? '' };
}

function openProposal(
  turn: Turn,
  role: Proposal['role'],
  status: Proposal['status'] = 'sent',
): Proposal {
  const open = [...turn.state.openProposals.values()].filter(
    ({ id }) => !queuedActionOn(turn.state, id),
  );
  return anyOf(
    turn,
    open.filter((each) => each.role === role && each.status === status),
  );
}

function sendInvitation(turn: Turn): Promise<void> {
  const { khata, state } = turn;
  const unlinked = [...state.contact.values()].filter(
    ({ id, phone }) => phone && !activeLinkOf(state, id),
  );
  return invite(khata, anyOf(turn, unlinked).id);
}

function answerInvitation(turn: Turn): Promise<void> {
  const { khata, state, dice } = turn;
  const { id, partnerPhone } = anyOf(turn, openInvitations(state, 'invitee'));
  if (queuedActionOn(state, id)) throw new NothingToDo();
  const contact = anyOf(
    turn,
    [...state.contact.values()].filter(({ phone }) => phone === partnerPhone),
  );
  return dice.percent(95) ? acceptInvitation(khata, id, contact.id) : declineInvitation(khata, id);
}

async function order(turn: Turn): Promise<void> {
  const { khata, dice, saves } = turn;
  const { contactId } = activeLink(turn);
  const remembered = dice.percent(60) ? await cachedCatalog(khata, contactId) : undefined;
  const listings = listingsOf((remembered ?? (await fetchCatalog(khata, contactId))).items);
  const wanted = dice
    .some([...listings.keys()], 3)
    .map((key) => [key, dice.int(1, 6) * 1000] as const);
  const lines = cartLines({ quantities: Object.fromEntries(wanted), note: '' }, listings);
  if (lines.length === 0) throw new NothingToDo();
  await saves.record((note) => sendOrder(khata, { contactId, lines, note }));
}

function askForEdit(turn: Turn): Promise<void> {
  const { khata, dice } = turn;
  const proposal = openProposal(turn, 'receiver');
  const { terms } = proposal;
  if (!isBillTerms(terms))
    return requestChange(khata, proposal, { amountPaisa: dice.int(1, 90_000) });
  const items = terms.items.map((_, itemIndex) => ({
    itemIndex,
    qty: dice.int(0, 4) * 1000,
    unitPricePaisa: dice.int(1000, 90_000),
  }));
  return requestChange(khata, proposal, { items });
}

/** Writes down, as one's own, the payment or delivery that the partner has sent already. */
function recordTwin(turn: Turn): Promise<void> {
  const { khata, dice, saves } = turn;
  const { terms, contactId } = openProposal(turn, 'receiver');
  if (terms.kind === 'entry') {
    const { amountPaisa, mode, date } = terms;
    const twin = { contactId, amountPaisa, mode, date, direction: opposite(terms.direction) };
    return saves.record((note) =>
      saveDocument(khata, { ...stamp(khata), ...twin, kind: 'entry', source: 'manual', note }),
    );
  }
  if (!isBillTerms(terms)) throw new NothingToDo();
  const line = dice.percent(80)
    ? lineOf(khata, anyOf(turn, productsOf(turn)), { qty: 1000, pricePaisa: terms.totalPaisa })
    : amountLine('Goods', terms.totalPaisa);
  const details = { contactId, date: terms.date, mode: dice.pick(['cash', 'credit']) };
  return saves.record((note) =>
    ringUp(khata, terms.kind === 'sale' ? 'purchase' : 'sale', [line], { ...details, note }),
  );
}

async function saySame(turn: Turn): Promise<void> {
  const [id, twin] = anyOf(turn, await twinsToAnswer(turn.khata.books));
  const proposal = turn.state.openProposals.get(id);
  if (proposal) await answerSame(turn.khata, proposal, twin);
}

function offerStartingBalance(turn: Turn): Promise<string> {
  const { id, isStartAgreed } = activeLink(turn);
  if (isStartAgreed) throw new NothingToDo();
  return proposeStartingBalance(turn.khata, id, turn.dice.int(-900_000, 900_000));
}

export const trading: Actions = {
  sendInvitation: [24, sendInvitation],
  answerInvitation: [300, answerInvitation],
  withdraw: [
    1,
    (turn) =>
      withdrawInvitation(turn.khata, anyOf(turn, openInvitations(turn.state, 'inviter')).id),
  ],
  unlink: [1, (turn) => unlink(turn.khata, activeLink(turn).id)],
  order: [14, order],
  accept: [160, (turn) => acceptProposal(turn.khata, openProposal(turn, 'receiver'))],
  reject: [8, (turn) => rejectProposal(turn.khata, openProposal(turn, 'receiver'))],
  askForEdit: [12, askForEdit],
  takeEdits: [
    50,
    (turn) => takeRequestedEdits(turn.khata, openProposal(turn, 'author', 'changeRequested')),
  ],
  cancel: [4, (turn) => cancelProposal(turn.khata, openProposal(turn, 'author'))],
  recordTwin: [16, recordTwin],
  saySame: [200, saySame],
  offerStartingBalance: [12, offerStartingBalance],
};
