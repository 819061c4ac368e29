import type { BookDocument } from '@jorakhata/domain/documents/document';
import { paymentIn } from '@jorakhata/domain/documents/payment';
import { balanceChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { isMergeable } from '@jorakhata/domain/trade/record-parts';
import assert from 'node:assert/strict';
import { documentsById } from '@/database/history';
import { acceptProposal } from '@/services/trade/answers';
import { unlink } from '@/services/trade/invitations';
import {
  fetchMissedRecord,
  takeInMissedRecord,
  takeInRestOf,
} from '@/services/trade/missed-records';
import { compareEarlierEntries, proposeStartingBalance } from '@/services/trade/starting-balance';
import { linkContacts } from '../../acting/linking';
import { onGoodSignal, syncOnGoodSignal } from '../troubled-phone';
import {
  amountsIn,
  type Dealing,
  isDealing,
  otherRole,
  type PairEvent,
  type Role,
  ROLES,
  signOf,
} from '../truth/model/dealings';
import { sum } from '../truth/model/prices';
import { settle, tidyOwnBook } from './inbox';
import { areTheSame, countQuestion } from './judging';
import { meaningOf, type Pair, recordsOn, type Sitting } from './pair';
import { billsOf, write } from './writing';

/** Either side unlinks, with whatever is waiting. The other's phones learn of it when they next sync. */
export async function part(pair: Pair, later: readonly PairEvent[]): Promise<void> {
  const whileApart = later.slice(
    0,
    later.findIndex(({ kind }) => kind === 'link'),
  );
  const returnedFrom = whileApart.filter(isDealing).flatMap(({ delivery }) => delivery ?? []);
  for (const delivery of returnedFrom) await settle(pair, delivery);
  await tidyAllPhones(pair);
  // Both will need the bill, and one that lay in review has only now been sent.
  const supplier = pair.sit('supplier', pair.supplier.shop.phones[0]);
  const buyer = pair.sit('buyer', pair.buyer.shop.phones[0]);
  for (const delivery of returnedFrom)
    for (const sitting of [supplier, buyer])
      if (pair.writtenDealings.has(delivery) && (await billsOf(sitting, delivery)).length === 0)
        await settle(pair, delivery);

  const { phone } = await pair.sitSynced(pair.around.dice.pick(ROLES));
  phone.state.openProposals.forEach(() => pair.around.count('records waiting at an unlink'));
  await unlink(phone.shop, pair.linkId ?? assert.fail('They are not linked'));
  await syncOnGoodSignal([phone]);
  pair.linkId = undefined;
  pair.around.count('unlinks');
}

export async function link(pair: Pair): Promise<void> {
  await tidyAllPhones(pair);
  const role = pair.around.dice.pick(ROLES);
  const [inviter, invitee] = [await pair.sitSynced(role), await pair.sitSynced(otherRole(role))];
  pair.linkId = await onGoodSignal(inviter.phone, (from) =>
    onGoodSignal(invitee.phone, (to) =>
      linkContacts(from, pair[inviter.role].partnerId, to, pair[invitee.role].partnerId),
    ),
  );
  pair.hasComparedBooks = false;
  await syncOnGoodSignal(pair.phones);
  await writeReturnsPutOff(pair);
}

/** A return that is in a book twice leaves too little of its bill, and only a link asks about it. */
async function writeReturnsPutOff(pair: Pair): Promise<void> {
  for (const { role, meaning, typed } of pair.returnsPutOff.splice(0)) {
    for (const each of pair.writtenDealings)
      if (each.delivery === meaning.dealing.delivery) await settle(pair, each);
    pair.around.count('returns put off until a link');
    await write(await pair.sitSynced(role), meaning, typed);
  }
}

export async function tidyAllPhones(pair: Pair): Promise<void> {
  for (const role of ROLES)
    for (const phone of pair[role].shop.phones)
      await tidyOwnBook(await pair.sitSynced(role, phone));
}

/** Each takes in what it missed, before or after the two agree on the true starting figure. */
export async function compareBooks(pair: Pair): Promise<void> {
  const { linkId, around } = pair;
  if (!linkId || pair.hasComparedBooks) return;
  pair.hasComparedBooks = true;
  const first = around.dice.pick(ROLES);
  if (around.dice.percent(40)) await agreeOnStart(pair, first, linkId);
  for (const role of [first, otherRole(first)]) {
    const sitting = await pair.sitSynced(role);
    for (
      let id = await nextMissedId(sitting, linkId, '');
      id;
      id = await nextMissedId(sitting, linkId, id)
    )
      await lookAtMissed(sitting, linkId, id);
  }
  await agreeOnStart(pair, first, linkId);
}

async function nextMissedId(
  { pair, phone }: Sitting,
  linkId: string,
  afterId: string,
): Promise<string | undefined> {
  const { theirs, equalPayments = [] } = await onGoodSignal(phone, (shop) =>
    compareEarlierEntries(shop, linkId),
  );
  return [...theirs.withoutTwin, ...equalPayments]
    .flatMap(({ missed }) => missed?.id ?? [])
    .sort()
    .find((id) => id > afterId && !pair.dealtWithIds.has(id));
}

async function lookAtMissed(sitting: Sitting, linkId: string, id: string): Promise<void> {
  const { pair, phone } = sitting;
  const record = await onGoodSignal(phone, (shop) => fetchMissedRecord(shop, linkId, id));
  if (!pair.meanings.has(id)) await meaningOf(await pair.sitSynced(otherRole(sitting.role)), id);
  const same: BookDocument[] = [];
  for (const own of await documentsById(phone.shop.books, record.lookalikeIds))
    if (await areTheSame(sitting, own, { ...record.terms, id })) same.push(own);

  // The app says that goods which were never sent move no stock, so people write those first.
  if (!record.wasSent && 'items' in record.terms && !same.some((own) => 'items' in own)) {
    pair.hasComparedBooks = false;
    return;
  }
  pair.dealtWithIds.add(id);
  pair.around.count('missed records');
  if (record.lookalikeIds.length > 0) countQuestion(pair, same.length > 0);
  if (same.length > 0)
    await takeInRestOf(phone.shop, linkId, record, { sameIds: same.map((own) => own.id) });
  else await takeInMissedRecord(phone.shop, linkId, record);
  await syncOnGoodSignal([phone]);
}

async function agreeOnStart(pair: Pair, role: Role, linkId: string): Promise<void> {
  const [proposer, receiver] = [await pair.sitSynced(role), await pair.sitSynced(otherRole(role))];
  if (proposer.phone.state.link.get(linkId)?.isStartAgreed) return;
  const figure = await trueStartingFigure(proposer, receiver);
  const id = await proposeStartingBalance(proposer.phone.shop, linkId, figure);
  await syncOnGoodSignal([proposer.phone, receiver.phone]);
  const proposal = receiver.phone.state.openProposals.get(id) ?? assert.fail('The figure is lost');
  await acceptProposal(receiver.phone.shop, proposal);
  await syncOnGoodSignal([receiver.phone, proposer.phone]);
}

/**
 * What both once accepted counts as it stands, since a correction or a merge may yet follow. To that
 * is added the true worth of all other goods and money that either book holds from before the link.
 */
async function trueStartingFigure(proposer: Sitting, receiver: Sitting): Promise<number> {
  const { pair, role } = proposer;
  const isAgreed = { goods: new Map<Dealing, boolean>(), paid: new Map<Dealing, boolean>() };
  const { balancePaisa = 0, agreedPaisa } =
    proposer.phone.state.balances.get(pair[role].partnerId) ?? {};
  let figure = balancePaisa - (agreedPaisa?.[pair.linkId ?? ''] ?? 0);
  for (const sitting of [proposer, receiver]) {
    for (const record of await recordsOn(sitting)) {
      if (record.linkId === pair.linkId || record.deleted) continue;
      const isAccepted = record.linkState === 'accepted';
      const isOwnAlone = isMergeable(record)
        ? !isAccepted
        : 'source' in record && record.source === 'link';
      if (isOwnAlone && sitting === proposer) figure -= balanceChangeOf(record);
      if (!isMergeable(record)) continue;
      const { dealing, part } = await meaningOf(sitting, record.id);
      const note = (held: Map<Dealing, boolean>): unknown =>
        held.set(dealing, isAccepted || held.get(dealing) === true);
      const isPaid = paymentIn(record).paidPaisa > 0;
      if (record.kind !== 'entry' || !isPaid) note(isAgreed.goods);
      if (isPaid || part === 'unpaid') note(isAgreed.paid);
    }
  }
  const rest = (amount: 'goods' | 'paid'): number =>
    sum(
      [...isAgreed[amount]].map(([each, isIn]) =>
        isIn ? 0 : signOf(each[role]) * amountsIn(each[role])[amount],
      ),
    );
  return figure + rest('goods') - rest('paid');
}
