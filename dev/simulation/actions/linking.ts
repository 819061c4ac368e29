import type { Link } from '@jorakhata/domain/trade/link';
import assert from 'node:assert/strict';
import { activeLinkOf, queuedActionOn } from '@/database/selectors';
import { deleteAccount } from '@/services/account/delete-account';
import { checkMatches } from '@/services/matching/checks';
import { proposeStartingBalance } from '@/services/matching/starting-balance';
import {
  acceptInvitation,
  declineInvitation,
  invite,
  unlink,
  withdrawInvitation,
} from '@/services/trade/invitations';
import { signUp } from '../town';
import { type Actions, activeLink, anyIn, NothingToDo, type Turn } from './turn';

function invitation(turn: Turn, role: Link['role']): Link {
  return anyIn(turn, turn.state.link, (link) => link.status === 'invited' && link.role === role);
}

function sendInvitation(turn: Turn): Promise<void> {
  const { khata, state } = turn;
  const contact = anyIn(turn, state.contact, ({ id, phone }) => phone && !activeLinkOf(state, id));
  return invite(khata, contact.id);
}

/** Now and then through the wrong contact, whose ledger may hold what another partner agreed. */
function answerInvitation(turn: Turn): Promise<void> {
  const { khata, state, dice } = turn;
  const { id, partnerPhone } = invitation(turn, 'invitee');
  if (queuedActionOn(state, id)) throw new NothingToDo();
  const isCareless = dice.percent(10);
  const contact = anyIn(turn, state.contact, ({ phone }) => isCareless || phone === partnerPhone);
  return dice.percent(95) ? acceptInvitation(khata, id, contact.id) : declineInvitation(khata, id);
}

function offerStartingBalance(turn: Turn): Promise<string> {
  const { id, isStartAgreed } = activeLink(turn);
  if (isStartAgreed) throw new NothingToDo();
  return proposeStartingBalance(turn.khata, id, turn.dice.int(-900_000, 900_000));
}

/** A repair would cover up the fault that made it necessary. */
async function checkMatch(turn: Turn): Promise<void> {
  const { id } = activeLink(turn);
  const outcomes = await checkMatches(turn.khata, [id]);
  assert.ok(outcomes.get(id) !== 'repaired', `A phone’s copy of link ${id} needed repair`);
}

/** The same number then signs up again, with empty books. */
async function closeAccount(turn: Turn): Promise<void> {
  const { khata, dice, phone, town, trader } = turn;
  if (dice.percent(60)) throw new NothingToDo();
  phone.hasGoodSignal = true;
  await deleteAccount(khata);
  Object.assign(trader, await signUp(turn, town, trader.card));
}

export const linking: Actions = {
  sendInvitation: [24, sendInvitation],
  answerInvitation: [300, answerInvitation],
  withdraw: [1, (turn) => withdrawInvitation(turn.khata, invitation(turn, 'inviter').id)],
  offerStartingBalance: [12, offerStartingBalance],
  checkMatch: [6, checkMatch],
  unlink: [2, (turn) => unlink(turn.khata, activeLink(turn).id)],
  closeAccount: [1, closeAccount],
};
