import { DAY_MS, HOUR_MS, shiftDay } from '@jorakhata/domain/calendar';
import { saveDocument } from '@/services/documents';
import { saveGroupExpense } from '@/services/groups/expenses';
import { createGroup } from '@/services/groups/groups';
import { changeContact } from '@/services/ledger/contacts';
import type { ShopSession } from '@/services/shop-session';
import { Dice } from '../acting/dice';
import { sharedExpense } from '../acting/groups';
import { newIdAndDate } from '../acting/id-and-date';
import { acceptAllFrom, linkContacts } from '../acting/linking';
import { startDevServer } from '../server/dev-server';
import { nodeDevice } from '../stand-ins/node-device';
import { openNodePhone } from '../stand-ins/node-phone';
import { stockBakeryGoods } from './bakery';
import { TEST_LOGINS } from './logins';
import { takeOrders } from './orders';
import { type DemoShop, openShop, syncInTurn } from './shops';
import { reorder, restock, sell, settleMost } from './trade';

const OPENS_AT = 8;
const CLOSES_AT = 21;

/** A running clock that starts some days back, and only ever moves towards the present. */
class DemoClock {
  private behindMs: number;

  constructor(daysAgo: number) {
    this.behindMs = daysAgo * DAY_MS;
  }

  readonly now = (): number => Date.now() - this.behindMs;

  /** Moves to a point of that day's opening hours, from 0 to 1. Today's hours end now. */
  moveTo(daysAgo: number, part: number): void {
    const present = Date.now();
    const at = (hour: number): number =>
      new Date(present - daysAgo * DAY_MS).setHours(hour, 0, 0, 0);
    const closes = Math.min(at(CLOSES_AT), present);
    const opens = Math.max(at(0), Math.min(at(OPENS_AT), closes - HOUR_MS));
    const instant = Math.round(opens + (closes - opens) * part);
    this.behindMs = Math.min(this.behindMs, present - instant);
  }
}

const DAYS = 30;

/** Plays a month of two linked shops through the app's own actions, on a clock that was set back. */
export async function seedDemo(databaseUrl: string): Promise<void> {
  const clock = new DemoClock(DAYS);
  const { now } = clock;
  const server = await startDevServer({ databaseUrl, now });
  const signIn = async (phone: string): Promise<ShopSession> =>
    openNodePhone({ ...nodeDevice(server.url), now }, await server.sessionFor(phone));

  const [grocer, trader] = [TEST_LOGINS.grocery.phone, TEST_LOGINS.wholesaler.phone];
  const grocery = await openShop('grocery', await signIn(grocer), trader);
  const wholesaler = await openShop('wholesaler', await signIn(trader), grocer);
  await linkContacts(grocery.shop, grocery.partnerId, wholesaler.shop, wholesaler.partnerId);

  const dice = new Dice('demo');
  for (let daysAgo = DAYS - 1; daysAgo >= 0; daysAgo--) {
    clock.moveTo(daysAgo, 0);
    if (daysAgo % 4 === 3) {
      await settleMost(grocery, grocery.partnerId, 'cash');
      await reorder(grocery);
      clock.moveTo(daysAgo, dice.int(1, 4) / 100);
      await settleMost(wholesaler, wholesaler.supplierId, 'cash');
      await restock(wholesaler);
      await acceptAllFrom(grocery.shop, wholesaler.shop);
    }
    const sales = dice.int(18, 26);
    for (let sale = 1; sale <= sales; sale++) {
      clock.moveTo(daysAgo, (sale - dice.int(1, 99) / 100) / sales);
      await serve(grocery, dice, { creditPercent: 20, inPacks: false });
      if (sale % 7 === 0) await serve(wholesaler, dice, { creditPercent: 50, inPacks: true });
    }
    for (const shop of [grocery, wholesaler]) await closeDay(shop, dice);
  }

  await restock(wholesaler);
  await takeOrders(grocery, wholesaler);

  // Each shop starts with something in its inbox, and the grocer with a collection to make.
  await reorder(grocery);
  await sell(wholesaler, dice, { inPacks: true, contactId: wholesaler.partnerId });
  for (const [days, id] of grocery.customerIds.slice(0, 2).entries()) {
    await changeContact(grocery.shop, id, {
      collectionDate: shiftDay(grocery.shop.clock.today(), days),
    });
  }
  await stockBakeryGoods(grocery);
  await keepMess(grocery.shop);
  await syncInTurn(grocery, wholesaler);
  await server.app.close();
}

function serve(
  shop: DemoShop,
  dice: Dice,
  { creditPercent, inPacks }: { creditPercent: number; inPacks: boolean },
): Promise<void> {
  const contactId = dice.percent(creditPercent) ? dice.pick(shop.customerIds) : undefined;
  return sell(shop, dice, { inPacks, contactId });
}

async function closeDay(demo: DemoShop, dice: Dice): Promise<void> {
  const { shop, customerIds } = demo;
  for (const payerId of dice.some(customerIds, 1))
    await settleMost(demo, payerId, dice.pick(['cash', 'mobile']));
  await saveDocument(shop, {
    ...newIdAndDate(shop),
    kind: 'expense',
    category: dice.pick(['transport', 'food']),
    amountPaisa: dice.int(4, 12) * 1000,
    mode: 'cash',
  });
  await shop.sync.once();
}

const MESSMATES = ['Sumon', 'হাবিব ভাই', 'Tareq'];

/** What each member paid for, the founder first. */
const SPENDING: [note: string, taka: number, daysAgo: number][][] = [
  [
    ['Gas cylinder', 1450, 12],
    ['চাল আর তেল', 2350, 3],
  ],
  [['Electricity', 1280, 9]],
  [['বুয়ার বেতন', 3000, 6]],
  [['মাছ-সবজি', 860, 1]],
];

async function keepMess(shop: ShopSession): Promise<void> {
  const groupId = await createGroup(shop, 'Green Road mess', MESSMATES);
  const memberIds = shop.books.state.getState().group.get(groupId)?.memberIds ?? [];
  for (const [place, payerMemberId] of memberIds.entries()) {
    for (const [note, taka, daysAgo] of SPENDING[place] ?? []) {
      const more = { payerMemberId, note, date: shiftDay(shop.clock.today(), -daysAgo) };
      await saveGroupExpense(shop, sharedExpense(shop, groupId, taka * 100, more));
    }
  }
}
