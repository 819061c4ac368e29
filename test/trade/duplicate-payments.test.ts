import { shiftDay } from '@jorakhata/domain/calendar';
import { describe, expect, test } from 'vitest';
import { acceptProposal, cancelProposal } from '@/services/trade/answers';
import { duplicatesToAnswer } from '@/services/trade/duplicate-questions';
import { duplicatesOfInput, saveAskingIfDuplicate } from '@/services/trade/duplicates';
import { newIdAndDate } from '../../dev/acting/id-and-date';
import { openMarket } from '../support/market';
import {
  cash,
  enter,
  loseReply,
  type Phone,
  refusalCodes,
  restart,
  taka,
  stateOf,
} from '../support/phones';
import { agree, documentOn, proposalOn, waiting } from '../support/proposals';
import { MATCHED, partners, say, saySame } from './pair';

const market = openMarket();

const gotInCash = (phone: Phone, contactId: string, amount: number) =>
  ({
    ...newIdAndDate(phone),
    kind: 'entry',
    source: 'manual',
    contactId,
    direction: 'got',
    amountPaisa: taka(amount),
    mode: 'cash',
  }) as const;

const saveAsSame = (phone: Phone, input) =>
  saveAskingIfDuplicate(phone, input, () => Promise.resolve('same'));

async function paidOnce() {
  const pair = await partners(market);
  const { shop, supplier, supplierId, sync, debts, badges } = pair;
  const gave = await enter(shop, supplierId, 'gave', 5000, { mode: 'cash', reference: 'M-17' });
  await sync();

  async function isPostedOnce() {
    await sync();
    expect([debts(), cash(shop), cash(supplier)]).toEqual([[-5000, -5000], -5000, 5000]);
    expect([...refusalCodes(shop), ...refusalCodes(supplier)]).toEqual([]);
    expect(await badges()).toEqual(MATCHED);
  }
  return { ...pair, gave, isPostedOnce };
}

async function recordedTwice() {
  const pair = await paidOnce();
  const got = await enter(pair.supplier, pair.shopId, 'got', 5000, { mode: 'cash' });
  await pair.sync();
  return { ...pair, got };
}

describe('at accept', () => {
  test('nothing merges unasked, and "separate" posts both', async () => {
    const { shop, supplier, gave, got, debts } = await recordedTwice();
    expect(waiting(shop)).toHaveLength(2);
    expect(await duplicatesToAnswer(supplier.books)).toMatchObject([{ ids: [got, gave] }]);
    await agree(shop, supplier, gave);
    await agree(supplier, shop, got);
    expect(debts()).toEqual([-10_000, -10_000]);
  });

  test('"separate" is not asked again: offline, on another phone, or once both are accepted', async () => {
    const { shop, supplier, gave, got, debts } = await recordedTwice();
    await say(supplier, gave, 'separate');
    const restarted = await restart(supplier);
    expect(await duplicatesToAnswer(restarted.books)).toEqual([]);
    await restarted.sync.once();
    expect(await duplicatesToAnswer((await market.phoneOf(supplier)).books)).toEqual([]);

    await agree(shop, restarted, gave);
    await agree(restarted, shop, got);
    for (const { books } of [shop, restarted]) expect(await duplicatesToAnswer(books)).toEqual([]);
    expect(debts()[0]).toBe(-10_000);
    expect(stateOf(shop).questionedProposals.size).toBe(0);
  });

  test('both sides may say "same" at once', async () => {
    const { shop, supplier, gave, got, isPostedOnce } = await recordedTwice();
    await Promise.all([saySame(shop, got), saySame(supplier, gave)]);
    await Promise.all([shop.sync.once(), supplier.sync.once()]);
    await isPostedOnce();
  });

  test('a "same" whose reply was lost is safe to repeat', async () => {
    const { supplier, gave, isPostedOnce } = await recordedTwice();
    await saySame(supplier, gave);
    await loseReply(supplier);
    await isPostedOnce();
  });

  test('the accepted record survives', async () => {
    const { shop, supplier, gave, got, isPostedOnce } = await recordedTwice();
    await agree(shop, supplier, gave);
    await saySame(shop, got);
    await isPostedOnce();
    expect((await proposalOn(supplier, got)).history.at(-1)?.action).toBe('merge');
  });

  test('a record accepted while the answer was on its way survives', async () => {
    const { shop, supplier, gave, got, isPostedOnce } = await recordedTwice();
    await saySame(supplier, gave);
    await acceptProposal(shop, await proposalOn(shop, got));
    await isPostedOnce();
    expect((await proposalOn(shop, got)).status).toBe('accepted');
  });

  test('one reference on two amounts ends on the one that both call right', async () => {
    const { shop, supplier, shopId, gave, sync, debts } = await paidOnce();
    const got = await enter(supplier, shopId, 'got', 4500, { mode: 'cash', reference: 'm-17' });
    await sync();
    await say(supplier, gave, 'sameAsMine');
    await sync();
    expect([debts(), cash(shop), cash(supplier)]).toEqual([[0, 0], -5000, 4500]);

    await saySame(shop, got);
    await sync();
    expect([debts(), cash(shop), cash(supplier)]).toEqual([[-4500, -4500], -4500, 4500]);
  });

  test('the server refuses to merge unlike records, and a stranger finds neither', async () => {
    const { supplier, shopId, gave, got, sync } = await recordedTwice();
    const other = await enter(supplier, shopId, 'got', 70);
    await sync();
    const body = { revision: 1, survivorId: gave, survivorRevision: 1 };
    const unlike = await market.call(supplier, 'POST', `/links/orders/${other}/same`, body);
    const foreign = await market.call(
      await market.shop(),
      'POST',
      `/links/orders/${got}/same`,
      body,
    );
    expect([unlike.body.code, foreign.status]).toEqual(['notSameEvent', 404]);
  });
});

describe('at entry', () => {
  test('"same" accepts the waiting record, which keeps the photo that was taken', async () => {
    const { shop, supplier, shopId, gave, isPostedOnce } = await paidOnce();
    const input = { ...gotInCash(supplier, shopId, 5000), photoId: supplier.clock.newId() };
    await saveAsSame(supplier, input);
    expect(cash(supplier)).toBe(5000);
    await isPostedOnce();
    expect(await documentOn(supplier, gave)).toHaveProperty('photoId', input.photoId);
    expect(await documentOn(shop, gave)).not.toHaveProperty('photoId');
  });

  test('"same" as an accepted record never counts the cash twice, offline either', async () => {
    const { shop, supplier, shopId, gave, isPostedOnce } = await paidOnce();
    await agree(shop, supplier, gave);
    const input = gotInCash(supplier, shopId, 5000);
    await saveAsSame(supplier, input);
    expect(cash(supplier)).toBe(5000);
    await isPostedOnce();
  });

  test('the entry is kept if the partner’s duplicate was withdrawn meanwhile', async () => {
    const { shop, supplier, shopId, gave, sync } = await paidOnce();
    const input = gotInCash(supplier, shopId, 5000);
    await saveAsSame(supplier, input);
    await cancelProposal(shop, { id: gave });
    await sync();
    expect([waiting(shop).map(({ id }) => id), cash(supplier)]).toEqual([[input.id], 5000]);
  });

  test('an accepted record is found for three days, and by its reference after that', async () => {
    const { shop, supplier, shopId, gave } = await paidOnce();
    await agree(shop, supplier, gave);
    const found = async (days: number, reference?: string) => {
      const date = shiftDay(supplier.clock.today(), days);
      return (
        await duplicatesOfInput(supplier, { ...gotInCash(supplier, shopId, 5000), date, reference })
      )[0]?.theirs.id;
    };
    expect([await found(-3), await found(3), await found(-30, 'M-17')]).toEqual([gave, gave, gave]);
    expect([await found(-4), await found(4)]).toEqual([undefined, undefined]);
  });
});
