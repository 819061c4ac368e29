import type { Dice } from '../../../acting/dice';
import { FIRST_MOMENT, momentAfter } from './days';
import { type Purse, type ShopEvent, UNIT, type Untimed } from './events';
import { CUSTOMERS, type Goods, GOODS, SUPPLIERS } from './goods';
import { makeUpReturn, makeUpTrade, someCost, someQty } from './trades';
import { TrueShop } from './true-shop';

type MakeUp = (dice: Dice, story: readonly ShopEvent[]) => Untimed<ShopEvent> | undefined;

const anyPurse = (dice: Dice): Purse => dice.pick(['cash', 'mobile']);
const eitherWay = (dice: Dice): number => dice.pick([1, -1]) * dice.int(100, 300_000);

/** What should be on the shelf, give or take a few. */
function foundOnShelf(dice: Dice, story: readonly ShopEvent[], { name }: Goods): number {
  const expected = TrueShop.after(story).allTime.of(`stock of ${name}`);
  return Math.max(0, Math.max(0, expected) + dice.int(-3, 3) * UNIT);
}

/** Each kind of event, with the most that it can weigh against the others. */
const HAPPENINGS: [weight: number, makeUp: MakeUp][] = [
  [60, (dice) => makeUpTrade(dice, 'sale')],
  [20, (dice) => makeUpTrade(dice, 'purchase')],
  [16, makeUpReturn],
  [
    8,
    (dice) => ({
      kind: 'entry',
      contact: dice.pick([...CUSTOMERS, ...SUPPLIERS]),
      amount: eitherWay(dice),
      purse: dice.percent(70) ? anyPurse(dice) : undefined,
    }),
  ],
  [4, (dice) => ({ kind: 'expense', purse: anyPurse(dice), amount: dice.int(500, 50_000) })],
  [2, (dice) => ({ kind: 'adjustment', purse: anyPurse(dice), amount: eitherWay(dice) })],
  [
    4,
    (dice) => ({
      kind: 'transfer',
      purse: anyPurse(dice),
      amount: dice.int(10_000, 500_000),
      fee: dice.percent(70) ? dice.int(1, 9250) : undefined,
    }),
  ],
  [
    1,
    (dice, story) => {
      const purse = anyPurse(dice);
      const found = TrueShop.after(story).allTime.of(purse) + dice.int(-5000, 2000);
      return { kind: 'moneyCount', purse, found: Math.max(0, found) };
    },
  ],
  [
    4,
    (dice) => {
      const goods = dice.pick(GOODS);
      return { kind: 'writeOff', product: goods.name, baseQty: someQty(dice, goods, 4) };
    },
  ],
  [
    6,
    (dice, story) => {
      const goods = dice.pick(GOODS);
      const [found, cost] = [foundOnShelf(dice, story, goods), someCost(dice, goods.cost)];
      const checked = dice.pick([{ found }, { cost }, { found, cost }]);
      return { kind: 'shelfCheck', product: goods.name, ...checked };
    },
  ],
  [
    3,
    (dice, story) => ({
      kind: 'stockTake',
      lines: dice
        .some(GOODS, 5)
        .map((goods) => ({ product: goods.name, found: foundOnShelf(dice, story, goods) })),
    }),
  ],
];

/** Some goods start with no count or no cost, and are sold all the same. */
function openings(dice: Dice): Untimed<ShopEvent>[] {
  const shelves = GOODS.flatMap((goods): Untimed<ShopEvent>[] => {
    const [found, cost] = [someQty(dice, goods, 100), someCost(dice, goods.cost)];
    const checked = dice.pick([undefined, { found }, { cost }, { found, cost }, { found, cost }]);
    return checked ? [{ kind: 'shelfCheck', product: goods.name, ...checked }] : [];
  });
  return [{ kind: 'adjustment', purse: 'cash', amount: 5_000_000 }, ...shelves];
}

/** Makes up what happens in a shop, in order. Each story has its own mix, and lacks some kinds. */
export function makeUpStory(dice: Dice, length: number): ShopEvent[] {
  const deck = HAPPENINGS.flatMap(([weight, makeUp], index) =>
    index > 0 && dice.percent(15) ? [] : Array<MakeUp>(dice.int(1, weight)).fill(makeUp),
  );
  const first = openings(dice);
  const story: ShopEvent[] = [];
  let now = FIRST_MOMENT;
  while (story.length < length) {
    const event = first.shift() ?? dice.pick(deck)?.(dice, story);
    if (event) story.push({ ...event, ...now });
    now = momentAfter(now, dice.int(5, 120));
  }
  return story;
}
