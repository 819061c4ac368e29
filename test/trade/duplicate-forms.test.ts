import { describe, expect, test } from 'vitest';
import { acceptSeveral } from '@/services/trade/answers';
import { reverseDocument } from '@/services/trade/corrections';
import { duplicatesToAnswer, openDuplicates } from '@/services/trade/duplicate-questions';
import { answerDuplicate } from '@/services/trade/duplicates';
import { awaitingMe } from '@/services/trade/inbox';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, due, enter, type Phone, refusalCodes, stateOf, taka } from '../support/phones';
import { agree } from '../support/proposals';
import { billOf, record } from './bills';
import { MATCHED, mobileMoney, strangers } from './pair';

// What happened: two sacks went for ৳6,800, and the shop sent ৳2,000 by mobile, which the supplier
// took out in cash. Each side writes it down in some form, and notices no double unasked.

const market = openMarket();

const FORMS = {
  'the bill': ({ bill }) => bill(3400, 2000),
  'the bill at a wrong price': ({ bill }) => bill(3375, 2000),
  'the bill with a wrong payment': ({ bill }) => bill(3400, 1500),
  'the unpaid bill': ({ bill }) => bill(3400, 0),
  'the unpaid bill and the payment': ({ bill, payment }) => bill(3400, 0).then(payment),
  'the total': ({ bare }) => bare(6800),
  'the total and the payment': ({ bare, payment }) => bare(6800).then(payment),
  'the unpaid part': ({ bare }) => bare(4800),
  'the payment': ({ payment }) => payment(),
};

const WRONG = [taka(6750), taka(1500)];

async function openPair() {
  const pair = await strangers(market);
  const { shop, supplier, supplierId, shopId, kilos, sacks } = pair;
  const penOf = (phone, contactId, kind, product, per, mode, [goods, money]) => ({
    phone,
    bill(price, paid) {
      const bill = billOf(phone, kind, contactId, [[product, 2, price, per]], paid);
      return record(phone, paid ? { ...bill, mode } : bill);
    },
    bare: (amount) => enter(phone, contactId, goods, amount),
    payment: () => enter(phone, contactId, money, 2000, { mode }),
  });
  const buyer = penOf(shop, supplierId, 'purchase', kilos, 50, 'mobile', ['got', 'gave']);
  const seller = penOf(supplier, shopId, 'sale', sacks, undefined, 'cash', ['gave', 'got']);

  /** Takes turns until nothing is left to answer. The phones of one turn act unaware of each other. */
  async function settle(turns: Phone[][]) {
    for (let round = 0, isBusy = true; isBusy; round++) {
      expect(round).toBeLessThan(8);
      isBusy = false;
      for (const phones of turns) {
        await pair.sync();
        for (const phone of phones) if (await answerTruthfully(phone)) isBusy = true;
      }
    }
    for (const { books } of [shop, supplier]) expect(await openDuplicates(books)).toEqual([]);
  }

  const figures = () => ({
    debts: pair.debts(),
    shop: [cash(shop), mobileMoney(shop), stockOf(shop, kilos)],
    supplier: [cash(supplier), mobileMoney(supplier), stockOf(supplier, sacks), profit(supplier)],
  });

  /** One sack bought and sent back, so that the shop has matched the supplier's sack. */
  async function learnUnits() {
    const sold = await record(supplier, billOf(supplier, 'sale', shopId, [[sacks, 1, 1]]));
    await agree(supplier, shop, sold, [{ itemIndex: 0, productId: kilos.id, factor: 50_000 }]);
    await agree(shop, supplier, await reverseDocument(shop, sold));
  }
  return { ...pair, buyer, seller, settle, figures, learnUnits };
}

async function acceptAll(phone: Phone) {
  const awaiting = awaitingMe(stateOf(phone));
  await acceptSeveral(phone, awaiting);
  return awaiting.length > 0;
}

async function answerTruthfully(phone: Phone) {
  const [question] = await duplicatesToAnswer(phone.books);
  if (!question) return acceptAll(phone);
  const { totalPaisa, paidPaisa } = question.theirs;
  const isWrong = WRONG.includes(totalPaisa) || WRONG.includes(paidPaisa);
  await answerDuplicate(phone, question, isWrong ? 'sameAsMine' : 'same');
  return true;
}

/** A side that never wrote the payment takes it as the other did. */
function truthFor(shops: string, suppliers: string) {
  const lacksPayment = (form) => ['the unpaid bill', 'the total', 'the unpaid part'].includes(form);
  return {
    debts: [4800, 4800],
    shop: lacksPayment(shops) ? [-2000, 0, 120] : [0, -2000, 120],
    supplier: lacksPayment(suppliers) ? [0, 2000, 28, 300] : [2000, 0, 28, 300],
  };
}

describe.for([
  ...Object.keys(FORMS).map((form) => ['the bill', form]),
  ['the total and the payment', 'the bill'],
  ['the unpaid part', 'the bill'],
  ['the bill at a wrong price', 'the unpaid bill and the payment'],
  ['the unpaid bill', 'the bill at a wrong price'],
  ['the unpaid bill and the payment', 'the total and the payment'],
])('the shop writes %s, and the supplier %s', ([shops, suppliers]) => {
  test.for([
    ['nobody', 'shop'],
    ['nobody', 'both'],
    ['shop', 'shop'],
    ['supplier', 'both'],
    ['both', 'shop'],
  ])('accepted unasked by: %s; answered first by: %s', async ([hasty, first]) => {
    const pair = await openPair();
    const { shop, supplier } = pair;
    await pair.link().then(pair.learnUnits);
    await FORMS[shops](pair.buyer);
    await FORMS[suppliers](pair.seller);
    await pair.sync();
    const phones = { nobody: [], shop: [shop], supplier: [supplier], both: [shop, supplier] };
    for (const phone of phones[hasty]) await acceptAll(phone);

    await pair.settle([phones[first], first === 'shop' ? [supplier] : [shop]]);
    expect(pair.figures()).toEqual(truthFor(shops, suppliers));
    expect(await pair.badges()).toEqual(MATCHED);
    if (first !== 'both') expect([shop, supplier].flatMap(refusalCodes)).toEqual([]);
  });
});

describe.for([
  ['the bill', 'the bill'],
  ['the bill', 'the unpaid bill and the payment'],
  ['the bill', 'the total and the payment'],
  ['the bill', 'the unpaid part'],
  ['the bill', 'the bill at a wrong price'],
  ['the bill at a wrong price', 'the bill'],
  ['the payment', 'the bill'],
  ['the total and the payment', 'the bill'],
])('the shop wrote %s before the link, and the supplier %s after', ([shops, suppliers]) => {
  test.for([
    ['private', 'waiting'],
    ['private', 'accepted'],
    ['frozen', 'waiting'],
    ['frozen', 'accepted'],
  ])('the first is %s, and the second %s', async ([earlier, later]) => {
    const pair = await openPair();
    const { shop, supplier, supplierId } = pair;
    await FORMS[shops](pair.buyer);
    const linkId = await pair.link();
    if (earlier === 'frozen') {
      const figure = await proposeStartingBalance(shop, linkId, taka(due(shop, supplierId)));
      await agree(shop, supplier, figure);
    }
    await pair.learnUnits();
    await FORMS[suppliers](pair.seller);
    await pair.sync();
    if (later === 'accepted') await acceptAll(shop);

    await pair.settle([[shop], [supplier]]);
    expect(pair.figures()).toEqual(truthFor(shops, suppliers));
    expect(await pair.badges()).toEqual(MATCHED);
    expect([shop, supplier].flatMap(refusalCodes)).toEqual([]);
  });
});
