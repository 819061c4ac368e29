import { shiftDay } from '@jorakhata/domain/calendar';
import { saveDocument } from '@/services/documents';
import { changeContact } from '@/services/ledger/contacts';
import type { ShopSession } from '@/services/shop-session';
import { Dice } from '../acting/dice';
import { acceptAllFrom, linkContacts } from '../acting/linking';
import { stamp } from '../acting/stamp';
import { startDevServer } from '../server/dev-server';
import { nodeDevice } from '../stand-ins/node-device';
import { openNodePhone } from '../stand-ins/node-phone';
import { DemoClock } from './clock';
import { TEST_LOGINS } from './logins';
import { keepMess } from './mess';
import { type DemoShop, openShop, syncInTurn } from './shops';
import { reorder, restock, sell, settleMost } from './trade';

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

  // Each shop starts with something in its inbox, and the grocer with a collection to make.
  await reorder(grocery);
  await sell(wholesaler, dice, { inPacks: true, contactId: wholesaler.partnerId });
  for (const [days, id] of grocery.customerIds.slice(0, 2).entries()) {
    await changeContact(grocery.shop, id, {
      collectionDate: shiftDay(grocery.shop.clock.today(), days),
    });
  }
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
    ...stamp(shop),
    kind: 'expense',
    category: dice.pick(['transport', 'food']),
    amountPaisa: dice.int(4, 12) * 1000,
    mode: 'cash',
  });
  await shop.sync.once();
}
