import { voidDocument } from '@/services/documents';
import { saveStockTake } from '@/services/stock/stock-take';
import type { Dice } from '../../acting/dice';
import { type Deadlines, deadlinesOf, needs, takesDate } from './deadlines';
import { Forms } from './forms';
import { addDays, closingTimeOf } from './model/days';
import { isTrade, type ShopEvent } from './model/events';
import { mistyped } from './model/typos';
import type { Shop } from './shop';

/** One sitting at a phone. */
export interface Chore {
  at: number;
  perform: () => Promise<unknown>;
}

/** Keeps chores that fall due together in their order. */
export const CHORE_MS = 20;

/** A moment between two others. Short delays are the likelier. */
export function momentBetween(dice: Dice, from: number, deadline: number): number {
  const share = (dice.int(100, 999) / 1000) ** 3;
  return from + Math.round((deadline - from) * share);
}

/** The chores that can be done about one event. Each takes either phone. */
class Chores {
  readonly dice: Dice;

  constructor(
    private readonly shop: Shop,
    readonly event: ShopEvent,
    private readonly needed: readonly ShopEvent[],
  ) {
    this.dice = shop.around.dice;
  }

  before(deadline: number): number {
    return momentBetween(this.dice, this.event.at, deadline);
  }

  write(at: number, typed = this.event): Chore {
    return this.on(at, async (forms) => this.remember(await forms.write(typed)));
  }

  edit(at: number, typed: ShopEvent): Chore {
    return this.on(at, (forms) => forms.edit({ id: this.id, typed }, this.event));
  }

  strikeOut(at: number): Chore {
    return this.on(at, ({ phone }) => voidDocument(phone, this.id));
  }

  on(at: number, work: (forms: Forms) => Promise<unknown>): Chore {
    const { shop, event, needed } = this;
    return { at, perform: async () => work(new Forms(shop, await shop.phoneFor(event, needed))) };
  }

  get id(): string {
    return this.shop.idOf(this.event);
  }

  remember(id: string | undefined): void {
    this.shop.documentIds.set(this.event, id);
  }
}

/** A way of getting an event into the books. It gives nothing for an event that it does not suit. */
type Habit = (chores: Chores, event: ShopEvent, by: Deadlines) => Chore[] | undefined;

const HABITS: Record<string, Habit> = {
  'written late': (chores, _, { writeBy }) => [chores.write(chores.before(writeBy))],

  'mistyped and edited': (chores, event, { editBy }) => {
    if (!takesDate(event) && event.kind !== 'return' && !('cost' in event)) return undefined;
    const wrong = mistyped(chores.dice, event);
    return [chores.write(event.at, wrong), chores.edit(chores.before(editBy), wrong)];
  },

  'misdated and edited': (chores, event, { writeBy }) => {
    if (!takesDate(event)) return undefined;
    const wrong = { ...event, day: addDays(event.day, -chores.dice.int(1, 3)) };
    return [chores.write(event.at, wrong), chores.edit(chores.before(writeBy), wrong)];
  },

  'voided and written again': (chores, event, { writeBy }) => {
    const noticedAt = chores.before(writeBy);
    const wrong = chores.write(event.at, mistyped(chores.dice, event));
    return [wrong, chores.strikeOut(noticedAt), chores.write(noticedAt)];
  },

  'voided and copied': (chores, event, { editBy }) => {
    if (!isTrade(event)) return undefined;
    const noticedAt = chores.before(editBy);
    return [
      chores.write(event.at, mistyped(chores.dice, event)),
      chores.strikeOut(noticedAt),
      chores.on(noticedAt, async (forms) => chores.remember(await forms.copy(chores.id, event))),
    ];
  },

  'written twice, and one voided': (chores, event, { editBy }) => {
    if (event.kind === 'return') return undefined;
    let repeatId = '';
    return [
      chores.write(event.at),
      chores.on(event.at, async (forms) => (repeatId = (await forms.write(event)) ?? '')),
      chores.on(chores.before(editBy), ({ phone }) => voidDocument(phone, repeatId)),
    ];
  },

  'tallied, and saved later': (chores, event, { editBy }) => {
    if (event.kind !== 'stockTake') return undefined;
    let tallying: Forms;
    const savedAt = chores.before(Math.min(editBy, closingTimeOf(event.day)));
    return [
      chores.on(event.at, (forms) => (tallying = forms).tally(event)),
      { at: savedAt, perform: () => saveStockTake(tallying.phone) },
    ];
  },
};

/** All that a shop's people do to record its story. In the end they have put every slip right. */
export function choresFor(shop: Shop, story: readonly ShopEvent[]): Chore[] {
  const { dice, count } = shop.around;
  return story.flatMap((event, index) => {
    const needed = story.slice(0, index).filter((earlier) => needs(event, earlier));
    const chores = new Chores(shop, event, needed);
    // Money is counted against the books as they are at that moment.
    const isCareful = event.kind === 'moneyCount' || dice.percent(35);
    const [name = '', habit] = (isCareful ? undefined : dice.pick(Object.entries(HABITS))) ?? [];
    const hurried = habit?.(chores, event, deadlinesOf(event, story.slice(index + 1)));
    count(event.kind);
    count(hurried ? name : 'written at once');
    return hurried ?? [chores.write(event.at)];
  });
}
