import { mobileOf } from '@jorakhata/domain/documents/totals';
import { matchStatus } from '@jorakhata/domain/trade/match-check';
import { expect } from 'vitest';
import { allTimeTotals } from '@/database/selectors';
import { addContact } from '@/services/ledger/contacts';
import { duplicatesToAnswer, possibleDoubles } from '@/services/trade/duplicate-questions';
import { answerDuplicate, type DuplicateAnswer } from '@/services/trade/duplicates';
import { activeLinkIds, checkMatches, localLinkFigures } from '@/services/trade/match-checks';
import { newProduct } from '../counter/counter';
import type { openMarket } from '../support/market';
import { due, link, type Phone, stateOf, syncAll } from '../support/phones';
import { billOf } from './bills';

/** What a phone's badge reads after a check, which must have found nothing to repair. */
export async function badgeOn(phone: Phone) {
  const [linkId] = activeLinkIds(stateOf(phone));
  expect([...(await checkMatches(phone))]).toEqual([[linkId, 'confirmed']]);
  const state = stateOf(phone);
  const { isStartAgreed } = state.link.get(linkId)!;
  const check = state.matchChecks.get(linkId);
  return matchStatus({
    isStartAgreed,
    check,
    hasUnsent: false,
    hasQuestion: (await possibleDoubles(phone.books)).length > 0,
    own: localLinkFigures(state, linkId),
  });
}

/** Answers the question that the phone itself raises about a partner's record. */
export async function say(phone: Phone, theirId: string, answer: DuplicateAnswer) {
  const questions = await duplicatesToAnswer(phone.books);
  await answerDuplicate(
    phone,
    questions.find(({ theirs }) => theirs.id === theirId)!,
    answer,
  );
}

export const saySame = (phone: Phone, theirId: string) => say(phone, theirId, 'same');

/** A shop with 20 kg of rice and a supplier with 30 sacks, in each other's books but not linked. */
export async function strangers(market: Pick<ReturnType<typeof openMarket>, 'shop'>) {
  const [shop, supplier] = await Promise.all([market.shop(), market.shop('Haji Traders')]);
  const supplierId = await addContact(shop, {
    name: 'Haji',
    phone: supplier.phone,
    type: 'supplier',
  });
  const shopId = await addContact(supplier, { name: 'Rahim', phone: shop.phone, type: 'customer' });
  const rice = (phone: Phone, details) =>
    newProduct(phone, 'Rice', { ...details, published: true });
  const kilos = await rice(shop, { unit: 'kg', stock: 20, cost: 66, price: 75 });
  const sacks = await rice(supplier, { unit: 'sack', stock: 30, cost: 3250, price: 3400 });
  await syncAll(shop, supplier);

  return {
    shop,
    supplier,
    supplierId,
    shopId,
    kilos,
    sacks,
    sync: () => syncAll(shop, supplier),
    link: async () => (await link(shop, supplier, { supplierId, shopId })).linkId,
    /** Two sacks for ৳6,800, as each side would write them down. */
    purchase: (paid = 0) => billOf(shop, 'purchase', supplierId, [[kilos, 2, 3400, 50]], paid),
    sale: (paid = 0) => billOf(supplier, 'sale', shopId, [[sacks, 2, 3400]], paid),
    /** What the shop owes, by its own book and by the supplier's. */
    debts: () => [0 - due(shop, supplierId), due(supplier, shopId)],
    badges: async () => [await badgeOn(shop), await badgeOn(supplier)],
  };
}

export async function partners(market: ReturnType<typeof openMarket>) {
  const pair = await strangers(market);
  return { ...pair, linkId: await pair.link() };
}

export const mobileMoney = (phone: Phone) => mobileOf(allTimeTotals(stateOf(phone))) / 100;

export const MATCHED = ['matched', 'matched'];
