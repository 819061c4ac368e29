import assert from 'node:assert/strict';
import { reviewItems } from '@/services/sync/review';
import { attempt } from '../attempt';
import type { Surroundings } from '../surroundings';
import { syncOnGoodSignal, TroubledPhone } from '../troubled-phone';
import { compareWithTruth } from './compare';
import { type Chore, CHORE_MS, choresFor } from './habits';
import { FIRST_MOMENT, MINUTE_MS } from './model/days';
import { makeUpStory } from './model/story';
import { TrueShop } from './model/true-shop';
import { Shop } from './shop';

/** Makes up a shop's story, has its people record it, and holds their books against the truth. */
export async function runTruth(around: Surroundings, eventCount: number): Promise<void> {
  const story = makeUpStory(around.dice, eventCount);
  around.clock.now = FIRST_MOMENT.at - MINUTE_MS;
  const shop = await Shop.open(around, 'Rahim Store', '+8801900000000');
  await doChores(around, choresFor(shop, story), shop.phones);
  await audit(shop, TrueShop.after(story));
}

async function doChores(
  { dice, clock }: Surroundings,
  chores: readonly Chore[],
  phones: readonly [TroubledPhone, ...TroubledPhone[]],
): Promise<void> {
  for (const { at, perform } of chores.toSorted((a, b) => a.at - b.at)) {
    clock.now = Math.max(at, clock.now + CHORE_MS);
    await perform();
    const phone = dice.pick(phones);
    if (dice.percent(3)) await attempt(() => phone.shop.sync.once());
    if (dice.percent(1)) await phone.restart();
  }
}

/** Checks both phones, and a new one that fetches the books from the server. */
async function audit({ around, phones }: Shop, truth: TrueShop): Promise<void> {
  const newPhone = await TroubledPhone.signIn(around, phones[0].shop.phone);
  await syncOnGoodSignal([...phones, phones[0], newPhone]);
  for (const phone of [...phones, newPhone]) {
    await phone.close();
    assert.deepEqual(reviewItems(phone.state), [], 'A change was left for review');
    await compareWithTruth(phone.shop.books, truth);
  }
}
