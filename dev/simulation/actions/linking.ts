import type { Link } from '@jorakhata/domain/trade/link';
import assert from 'node:assert/strict';
import { activeLinkOf, queuedActionOn } from '@/database/selectors';
import { deleteAccount } from '@/services/account/account';
import {
  acceptInvitation,
  confirmInvitation,
  declineInvitation,
  invite,
  unlink,
  withdrawInvitation,
} from '@/services/trade/invitations';
import { checkMatches } from '@/services/trade/match-checks';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { signUp } from '../town';
import { type Actions, activeLink, anyIn, NothingToDo, type Turn } from './turn';

function invitation(turn: Turn, role: Link['role']): Link {
  return anyIn(turn, turn.state.link, (link) => link.status === 'invited' && link.role === role);
}

function sendInvitation(turn: Turn): Promise<void> {
  const { shop, state } = turn;
  const contact = anyIn(turn, state.contact, ({ id, phone }) => phone && !activeLinkOf(state, id));
  return invite(shop, contact.id);
}

/** Sometimes accepts with the wrong contact, whose ledger may hold another partner's records. */
function answerInvitation(turn: Turn): Promise<void> {
  const { shop, state, dice } = turn;
  const { id, partnerPhone, isAnswered } = invitation(turn, 'invitee');
  if (isAnswered || queuedActionOn(state, id)) throw new NothingToDo();
  const isCareless = dice.percent(10);
  const contact = anyIn(turn, state.contact, ({ phone }) => isCareless || phone === partnerPhone);
  return dice.percent(95) ? acceptInvitation(shop, id, contact.id) : declineInvitation(shop, id);
}

function confirmAnswer(turn: Turn): Promise<void> {
  const { id } = anyIn(turn, turn.state.link, (link) => link.isAnswered && link.role === 'inviter');
  if (queuedActionOn(turn.state, id)) throw new NothingToDo();
  return confirmInvitation(turn.shop, id);
}

function offerStartingBalance(turn: Turn): Promise<string> {
  const { id, isStartAgreed } = activeLink(turn);
  if (isStartAgreed) throw new NothingToDo();
  return proposeStartingBalance(turn.shop, id, turn.dice.int(-900_000, 900_000));
}

/** Fails if a link needed repair, since the repair would hide the fault behind it. */
async function checkMatch(turn: Turn): Promise<void> {
  const { id } = activeLink(turn);
  const outcomes = await checkMatches(turn.shop, [id]);
  assert.ok(outcomes.get(id) !== 'repaired', `A phone’s copy of link ${id} needed repair`);
}

/** The same number then signs up again, with empty books. */
async function closeAccount(turn: Turn): Promise<void> {
  const { shop, dice, phone, town, trader } = turn;
  if (dice.percent(60)) throw new NothingToDo();
  phone.network.hasGoodSignal = true;
  await deleteAccount(shop);
  for (const each of trader.phones) await each.close();
  Object.assign(trader, await signUp(turn, town, trader.card));
}

export const linking: Actions = {
  sendInvitation: [24, sendInvitation],
  answerInvitation: [300, answerInvitation],
  confirmAnswer: [300, confirmAnswer],
  withdraw: [1, (turn) => withdrawInvitation(turn.shop, invitation(turn, 'inviter').id)],
  offerStartingBalance: [12, offerStartingBalance],
  checkMatch: [6, checkMatch],
  unlink: [2, (turn) => unlink(turn.shop, activeLink(turn).id)],
  closeAccount: [1, closeAccount],
};
