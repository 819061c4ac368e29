import type { BookDocument, PartyDocument } from '@jorakhata/domain/documents/document';
import { compareText } from '@jorakhata/domain/text/order';
import type { Link } from '@jorakhata/domain/trade/link';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { queuedActionOn } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import type { DocumentInput } from '@/services/action';
import type { ShopSession } from '@/services/shop-session';
import type { Versioned } from '@/services/sync/queue-edits';
import { saveAskingIfDuplicate } from '@/services/trade/duplicates';
import type { SaveLog } from '../save-log';
import type { Surroundings } from '../surroundings';
import type { Town, Trader } from '../town';
import type { TroubledPhone } from '../troubled-phone';

/** One user's turn to act, on one of their phones. */
export interface Turn extends Surroundings {
  town: Town;
  trader: Trader;
  phone: TroubledPhone;
  shop: ShopSession;
  state: BooksState;
  saves: SaveLog;
}

/** How often each action is tried against the others, and what it does. */
export type Actions = Record<string, [weight: number, perform: (turn: Turn) => unknown]>;

/** Thrown when the books have no record for an action, so that another action is drawn. */
export class NothingToDo extends Error {}

export function anyOf<Item>({ dice }: Turn, items: readonly Item[]): Item {
  const picked = dice.pick(items);
  if (picked === undefined) throw new NothingToDo();
  return picked;
}

/** A table's values sorted by key, since the order in which they arrived can vary between runs. */
export function inOrder<Value>(table: ReadonlyMap<string, Value>): Value[] {
  return [...table].sort(([a], [b]) => compareText(a, b)).map(([, value]) => value);
}

export function anyIn<Value>(
  turn: Turn,
  table: ReadonlyMap<string, Value>,
  isWanted: (value: Value) => unknown = () => true,
): Value {
  return anyOf(turn, inOrder(table).filter(isWanted));
}

export function activeLink(turn: Turn): Link & { contactId: string } {
  const link = anyIn(turn, turn.state.link, ({ status }) => status === 'active');
  return { ...link, contactId: link.contactId ?? '' };
}

export function openProposal(
  turn: Turn,
  role: Proposal['role'],
  status: Proposal['status'] = 'sent',
): Proposal {
  const { state } = turn;
  return anyIn(
    turn,
    state.openProposals,
    (each) => each.role === role && each.status === status && !queuedActionOn(state, each.id),
  );
}

const LOOKED_THROUGH = 80;
/** Choosing among the few latest documents makes two phones often edit the same one. */
const LATEST = 6;

export async function recentDocument<Wanted extends BookDocument>(
  turn: Turn,
  isWanted: (document: BookDocument) => document is Wanted,
): Promise<Versioned<Wanted>> {
  const rows = await turn.shop.books.read.range('document', {
    reverse: true,
    limit: LOOKED_THROUGH,
  });
  const wanted = rows.flatMap(([, local]) => (!local.deleted && isWanted(local) ? [local] : []));
  return anyOf(turn, wanted.slice(0, turn.dice.percent(80) ? LATEST : undefined));
}

/** Saves as every form does, and mostly answers "same" if asked. */
export function saveAsFormDoes(
  { shop, dice, count }: Turn,
  input: DocumentInput<PartyDocument>,
): Promise<string | undefined> {
  return saveAskingIfDuplicate(shop, input, () => {
    const answer = dice.percent(75) ? 'same' : 'separate';
    count(`${answer} at entry`);
    return Promise.resolve(answer);
  });
}
