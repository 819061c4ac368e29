import { shiftDay } from '@jorakhata/domain/calendar/day';
import { saveDocument } from '@/services/documents';
import type { Khata } from '@/services/khata';
import { changeContact } from '@/services/ledger/contacts';
import { Dice } from '../acting/dice';
import { linkContacts } from '../acting/linking';
import { stamp } from '../acting/stamp';
import { startDevServer } from '../server/dev-server';
import { nodeDevice } from '../stand-ins/node-device';
import { openNodePhone } from '../stand-ins/node-phone';
import { TEST_LOGINS } from './logins';
import { type DemoShop, openShop, syncInTurn } from './shops';
import { acceptAllFrom, reorder, sell, settleMost } from './trade';

const DAY_MS = 86_400_000;
const DAYS = 30;

/** Plays a month of two linked shops through the app's own actions, on a clock that was set back. */
export async function seedDemo(databaseUrl: string): Promise<void> {
  let daysAgo = DAYS;
  const now = (): number => Date.now() - daysAgo * DAY_MS;
  const server = await startDevServer({ databaseUrl, now });
  const signIn = async (phone: string): Promise<Khata> =>
    openNodePhone({ ...nodeDevice(server.url), now }, await server.sessionFor(phone));

  const [grocer, trader] = [TEST_LOGINS.grocery.phone, TEST_LOGINS.wholesaler.phone];
  const grocery = await openShop('grocery', await signIn(grocer), trader);
  const wholesaler = await openShop('wholesaler', await signIn(trader), grocer);
  await linkContacts(grocery.khata, grocery.partnerId, wholesaler.khata, wholesaler.partnerId);

  const dice = new Dice('demo');
  while (daysAgo > 0) {
    daysAgo--;
    if (daysAgo % 4 === 3) {
      await settleMost(grocery, grocery.partnerId, 'cash');
      await reorder(grocery);
      await acceptAllFrom(grocery, wholesaler);
    }
    await keepShop(grocery, dice, { sales: dice.int(12, 20), creditPercent: 20, inPacks: false });
    await keepShop(wholesaler, dice, { sales: 2, creditPercent: 50, inPacks: true });
  }

  // Each shop starts with something in its inbox, and the grocer with a collection to make.
  await reorder(grocery);
  await sell(wholesaler, dice, { inPacks: true, contactId: wholesaler.partnerId });
  for (const [days, id] of grocery.customerIds.slice(0, 2).entries()) {
    await changeContact(grocery.khata, id, {
      collectionDate: shiftDay(grocery.khata.clock.today(), days),
    });
  }
  await syncInTurn(grocery, wholesaler);
  await server.app.close();
}

async function keepShop(
  shop: DemoShop,
  dice: Dice,
  day: { sales: number; creditPercent: number; inPacks: boolean },
): Promise<void> {
  const { khata, customerIds } = shop;
  for (const payerId of dice.some(customerIds, 1))
    await settleMost(shop, payerId, dice.pick(['cash', 'mobile']));
  for (let sold = 0; sold < day.sales; sold++) {
    const contactId = dice.percent(day.creditPercent) ? dice.pick(customerIds) : undefined;
    await sell(shop, dice, { inPacks: day.inPacks, contactId });
  }
  await saveDocument(khata, {
    ...stamp(khata),
    kind: 'expense',
    category: dice.pick(['transport', 'food']),
    amountPaisa: dice.int(4, 12) * 1000,
    mode: 'cash',
  });
  await khata.sync.once();
}
