import type { Dice } from '../../acting/dice';
import { attempt } from '../attempt';
import { syncOnGoodSignal } from '../troubled-phone';
import { deadlinesOf } from '../truth/deadlines';
import { type Chore, momentBetween } from '../truth/habits';
import { addDays, closingTimeOf } from '../truth/model/days';
import {
  amountsIn,
  type Dealing,
  type PairEvent,
  type Role,
  ROLES,
  storyOf,
} from '../truth/model/dealings';
import { isTrade } from '../truth/model/events';
import { inBaseUnits, type Part, partOf, withSlip } from '../truth/model/parts';
import { settle } from './inbox';
import { tidyAllPhones } from './linking';
import { orderOnTheSpot } from './ordering';
import { hasUnsent, type Pair, type Sitting } from './pair';
import { billsOf, canReturn, openOrderIdOf, write } from './writing';

/** The records that each side writes of one dealing. */
type Plan = Record<Role, Part[]>;

const hasLines = (parts: Part[]): boolean => parts.includes('whole') || parts.includes('goods');
const hasMoney = (parts: Part[]): boolean => parts.includes('whole') || parts.includes('money');

/** All that the two shops write of a dealing, at once or later. One of the records may have a slip. */
export async function choresFor(
  pair: Pair,
  dealing: Dealing,
  later: readonly PairEvent[],
): Promise<Chore[]> {
  const { dice, count } = pair.around;
  const canCross = await canGoodsCross(pair, dealing);
  // Reversing a wrong one would undo it in both books, and writing it again would move one's stock.
  const isLoneReturn = dealing.delivery !== undefined && !canCross;
  if (isLoneReturn) count('returns that both had to write, with no link');
  const plan: Plan = isLoneReturn
    ? { supplier: ['whole'], buyer: ['whole'] }
    : makePlan(dice, dealing, canCross);
  const records = ROLES.flatMap((role) => plan[role].map((part) => ({ role, part })));
  const isMoneyForgotten =
    amountsIn(dealing.buyer).paid > 0 && !hasMoney([...plan.buyer, ...plan.supplier]);
  const slipped =
    isMoneyForgotten || isLoneReturn || dice.percent(70) ? undefined : dice.pick(records);
  const isByBoth = ROLES.every((role) => plan[role].length > 0);
  if (isMoneyForgotten) pair.withMoneyForgotten.add(dealing);
  if (!isByBoth && dice.percent(50)) pair.paidAtTheDoor.add(dealing);
  count('dealings');
  count(
    `dealings: ${KIND_NAMES[dealing.supplier.kind]}${dealing.order ? ' of promised orders' : ''}`,
  );
  if (isByBoth) count('dealings written by both');
  if (slipped ?? isMoneyForgotten) count('dealings written wrongly');

  const { goodsBy, moneyBy } = deadlinesFor(dealing, later);
  const before = (deadline: number): number => momentBetween(dice, dealing.at, deadline);
  const chores = records.map((record): Chore => {
    const { role, part } = record;
    const meaning = { dealing, part };
    const canOrder = pair.linkId && dealing.isAsListed && role === 'buyer' && part === 'goods';
    if (canOrder && record !== slipped && dice.percent(50))
      return { at: dealing.at, perform: () => orderOnTheSpot(pair, dealing) };

    let typed = partOf(dealing[role], part);
    if (record === slipped)
      typed = withSlip(dice, typed, {
        inPayment: !isSplit(dealing) && !plan[role].includes('money'),
      });
    if (part === 'goods' && amountsIn(typed).paid > 0) pair.withFalsePayment.add(dealing);
    if (isTrade(typed) && !dealing.order && dice.percent(25)) typed = inBaseUnits(typed);
    const writeOn: Work = async (sitting) => {
      const looksDone =
        typed.kind === 'return'
          ? pair.linkId && !(await canReturn(sitting, dealing, typed))
          : dealing.order && isTrade(typed) && !openOrderIdOf(sitting, dealing);
      if (looksDone) await seeToEarlier(pair, dealing);
      return write(sitting, meaning, typed);
    };
    if (dealing.order && isTrade(typed) && dice.percent(20))
      return { at: dealing.at, perform: () => onBothPhones(pair, role, writeOn) };

    const at = dice.percent(50) ? dealing.at : before(typed.kind === 'entry' ? moneyBy : goodsBy);
    return { at, perform: () => onEitherPhone(pair, role, writeOn) };
  });
  // A return that must be written again takes no date.
  if (dealing.delivery && (slipped ?? isMoneyForgotten)) {
    const at = Math.max(
      before(goodsBy),
      ...chores.map((chore) => chore.at).filter((at) => at < goodsBy),
    );
    chores.push({ at, perform: () => settle(pair, dealing) });
  }
  return chores;
}

const KIND_NAMES = {
  sale: 'deliveries',
  purchase: 'deliveries',
  return: 'returns',
  entry: 'payments',
};

type Work = (sitting: Sitting) => Promise<unknown>;

/** The phone mostly has a signal, though a poor one. */
export async function onEitherPhone(pair: Pair, role: Role, work: Work): Promise<void> {
  const sitting = pair.sit(role);
  const sync = (): Promise<boolean> => attempt(() => sitting.phone.shop.sync.once());
  const hasSignal = pair.around.dice.percent(70);
  if (hasSignal) await sync();
  await work(sitting);
  if (hasSignal && (await hasUnsent(sitting.phone))) await sync();
}

/** Two people each do it, on phones that have no signal. */
async function onBothPhones(pair: Pair, role: Role, work: Work): Promise<void> {
  pair.around.count('deliveries sent by two phones');
  for (const phone of pair[role].shop.phones) await work(pair.sit(role, phone));
}

/** A form that has too little left to deliver or to return sends people to their Inboxes. */
async function seeToEarlier(pair: Pair, latest: Dealing): Promise<void> {
  pair.around.count(`${KIND_NAMES[latest.buyer.kind]} that waited for an earlier one`);
  for (const earlier of pair.writtenDealings)
    if (
      earlier !== latest &&
      earlier.order === latest.order &&
      earlier.delivery === latest.delivery
    )
      await settle(pair, earlier);
  await syncOnGoodSignal(pair.phones);
}

/** Lines reach the partner's stock only through a link. */
async function canGoodsCross(pair: Pair, { delivery }: Dealing): Promise<boolean> {
  const isLinked = pair.linkId !== undefined;
  if (!delivery) return isLinked;
  // No return can be written until its bill is accepted.
  await settle(pair, delivery);
  await syncOnGoodSignal(pair.phones);
  const [bill] = await billsOf(pair.sit('buyer'), delivery);
  if (!bill) {
    // It waits in review, on a phone that nobody has picked up since.
    await tidyAllPhones(pair);
    await settle(pair, delivery);
    await syncOnGoodSignal(pair.phones);
  } else if (isLinked && bill.linkState !== 'accepted')
    pair.around.count('returns from a bill that is not shared');
  return isLinked;
}

/** Draws until the goods are written somewhere that each book can get them from. */
function makePlan(dice: Dice, dealing: Dealing, canCross: boolean): Plan {
  const ways = waysToWrite(dealing);
  const needsBoth = !canCross && dealing.buyer.kind !== 'entry';
  for (;;) {
    const [supplier, buyer] = [dice.pick(ways), dice.pick(ways)];
    const writerCount = [supplier, buyer].filter(hasLines).length;
    // The app compares one record with one, and the unpaid part equals only two together.
    const isOneForTwo = (['unpaid', 'money'] as const).every((part) =>
      [...supplier, ...buyer].includes(part),
    );
    if (writerCount >= (needsBoth ? 2 : 1) && !isOneForTwo) return { supplier, buyer };
  }
}

function isSplit({ buyer }: Dealing): boolean {
  const { paid, mobile } = amountsIn(buyer);
  return mobile > 0 && mobile < paid;
}

function waysToWrite(dealing: Dealing): [Part[], ...Part[][]] {
  const event = dealing.buyer;
  if (event.kind === 'entry') return [[], ['whole']];
  const { goods, paid } = amountsIn(event);
  if (paid === 0) return [[], [], ['goods'], ['goods'], ['goods'], ['total']];

  const ways: [Part[], ...Part[][]] = [
    [],
    [],
    [],
    ['whole'],
    ['whole'],
    ['whole'],
    ['goods'],
    ['total'],
  ];
  if (paid < goods) ways.push(['unpaid']);
  if (!isSplit(dealing)) ways.push(['money'], ['goods', 'money'], ['total', 'money']);
  return ways;
}

/** Money can be written up to two days late. Goods must keep their place among both shops' moves. */
function deadlinesFor(
  dealing: Dealing,
  later: readonly PairEvent[],
): Record<'goodsBy' | 'moneyBy', number> {
  const moneyBy = closingTimeOf(addDays(dealing.day, 2));
  const goodsBy = Math.min(
    dealing.order ? closingTimeOf(dealing.day) : moneyBy,
    later.find(({ kind }) => kind === 'unlink')?.at ?? Infinity,
    ...ROLES.map((role) => deadlinesOf(dealing[role], storyOf(role, later)).writeBy),
  );
  return { goodsBy, moneyBy };
}
