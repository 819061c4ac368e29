import { leftByProduct } from '@jorakhata/domain/trade/deliveries/left';
import assert from 'node:assert/strict';
import { openDuplicates } from '@/services/trade/duplicate-questions';
import type { Surroundings } from '../surroundings';
import { syncOnGoodSignal, type TroubledPhone } from '../troubled-phone';
import { expectNoFindings, findingsIn } from '../truth/compare';
import { Forms } from '../truth/forms';
import { type Chore, CHORE_MS, momentBetween } from '../truth/habits';
import { addDays, closingTimeOf, FIRST_MOMENT, MINUTE_MS } from '../truth/model/days';
import { isDealing, type PairEvent, ROLES, stillToDeliver, storyOf } from '../truth/model/dealings';
import { makeUpPairStory } from '../truth/model/pair-story';
import { TrueShop } from '../truth/model/true-shop';
import { figuresNow } from '../truth/read-books';
import { attend, settle } from './inbox';
import { compareBooks, link, part, tidyAllPhones } from './linking';
import { close, orderAndPromise } from './ordering';
import { Pair } from './pair';
import { choresFor, onEitherPhone } from './recording';

/** Makes up two shops' trade, has their people record it, and holds both books against the truth. */
export async function runPairs(around: Surroundings, eventCount: number): Promise<void> {
  const story = makeUpPairStory(around.dice, eventCount);
  around.clock.now = FIRST_MOMENT.at - MINUTE_MS;
  const pair = await Pair.open(around);
  await liveThrough(pair, story);
  await tidyAllPhones(pair);
  await settle(pair);
  await compareBooks(pair);
  await settle(pair);
  await audit(pair, story);
}

async function liveThrough(pair: Pair, story: readonly PairEvent[]): Promise<void> {
  const { dice, clock } = pair.around;
  const agenda: Chore[] = story.map((event, index) => ({
    at: event.at,
    perform: async () => agenda.push(...(await happen(pair, event, story.slice(index + 1)))),
  }));
  for (const { at } of story.filter(isDealing))
    agenda.push({
      at: at + dice.int(1, 300) * MINUTE_MS,
      perform: () => onEitherPhone(pair, dice.pick(ROLES), attend),
    });

  for (;;) {
    const chore = agenda.sort((a, b) => a.at - b.at).shift();
    if (!chore) return;
    clock.now = Math.max(chore.at, clock.now + CHORE_MS);
    await chore.perform();
  }
}

/** Does what an event calls for at once, and gives what is left for later. */
async function happen(pair: Pair, event: PairEvent, later: readonly PairEvent[]): Promise<Chore[]> {
  switch (event.kind) {
    case 'dealing':
      if (event.delivery) await compareBooks(pair);
      return choresFor(pair, event, later);
    case 'link': {
      await link(pair);
      const at = momentBetween(pair.around.dice, event.at, closingTimeOf(addDays(event.day, 1)));
      return [{ at, perform: () => compareBooks(pair) }];
    }
    case 'unlink':
      await compareBooks(pair);
      await part(pair, later);
      return [];
    case 'order':
      await orderAndPromise(pair, event);
      return [];
    case 'closing':
      await close(pair, event.order);
      return [];
    case 'own':
      await new Forms(pair[event.role].shop, pair.sit(event.role).phone.shop).write(event.event);
      return [];
  }
}

async function audit(pair: Pair, story: readonly PairEvent[]): Promise<void> {
  await syncOnGoodSignal(pair.phones);
  for (const phone of pair.phones) await phone.close();
  const findings = ROLES.flatMap((role) => {
    const { allTime } = TrueShop.after(storyOf(role, story));
    return pair[role].shop.phones.flatMap(({ shop }) =>
      findingsIn(`The ${role}`, figuresNow(shop.books), allTime),
    );
  });
  expectNoFindings([...new Set(findings)]);

  for (const phone of pair.phones) {
    assert.deepEqual([...phone.state.openProposals.keys()], [], 'A proposal was left waiting');
    assert.deepEqual(await openDuplicates(phone.shop.books), [], 'A question was left open');
    assert.deepEqual(leftOfOrders(phone), stillToDeliver(story), 'Other goods are left to deliver');
  }
}

function leftOfOrders({ state }: TroubledPhone): Record<string, number> {
  const left = [...leftByProduct([...state.openOrders.values()])];
  return Object.fromEntries(left.map(([id, qty]) => [state.product.get(id)?.name ?? id, qty]));
}
