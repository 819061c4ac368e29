import { dayOf } from '@jorakhata/domain/calendar';
import type { TableReader } from './reader';
import { TableMap } from './table-map';
import { POSITION_KEY, type SyncPosition, type Tables } from './tables';
import type { Transaction } from './transaction';

/** These tables grow without limit, so they stay in storage and are read a page at a time. */
const PAGED = [
  'document',
  'proposal',
  'groupExpense',
  'statementLink',
  'moveRuns',
  'moves',
] as const;

/** Loaded at launch. Listed by hand, because deriving the names would build every zod schema. */
export const LEDGER_TABLES = [
  'profile',
  'contact',
  'conflict',
  'link',
  'group',
  'groupMember',
  'groupMembership',
  'balances',
  'totals',
  'openOrders',
  'openProposals',
  'questionedProposals',
  'groupTallies',
  'matchChecks',
  'requests',
  'refused',
] as const;

/** The Home screen needs none of these tables, so they load after it is drawn. */
export const PRODUCT_TABLES = ['product', 'stock', 'staleStock', 'mapping'] as const;

const IN_MEMORY = [...LEDGER_TABLES, ...PRODUCT_TABLES];
type InMemoryName = (typeof IN_MEMORY)[number];

/** How many past days with any trade have their `totals` loaded. */
const RECENT_DAYS = 40;

type InMemoryTables<Some extends InMemoryName = InMemoryName> = {
  [Table in Some]: ReadonlyMap<string, Tables[Table]>;
};

/** What is always in memory. A table's map is replaced when it changes, and only then. */
export interface BooksState extends InMemoryTables {
  position: SyncPosition;
  areProductsLoaded: boolean;
  /** Part of the store is unreadable or lost. What a repair cannot bring back, sync fetches again. */
  isDamaged: boolean;
  /** Rises whenever history changes, so that paged lists read again. */
  historyRevision: number;
}

export function emptyState(position: SyncPosition): BooksState {
  const tables = Object.fromEntries(IN_MEMORY.map((table) => [table, new Map()])) as Record<
    InMemoryName,
    Map<string, never>
  >;
  return { ...tables, position, areProductsLoaded: false, isDamaged: false, historyRevision: 0 };
}

export async function loadTables(
  reader: TableReader,
  names: readonly InMemoryName[],
): Promise<Partial<BooksState>> {
  const loaded = await Promise.all(
    names.map((table) => (table === 'totals' ? recentTotals(reader) : reader.load(table))),
  );
  return Object.fromEntries(names.map((table, index) => [table, loaded[index]]));
}

/** Counts back from a day that is known to have come, so that future days crowd out no others. */
async function recentTotals(reader: TableReader): Promise<BooksState['totals']> {
  const position = await reader.get('position', POSITION_KEY);
  const knownDay = dayOf(position?.clockLog?.checkedAt ?? 0);
  const [past, laterAndAllTime] = await Promise.all([
    reader.range('totals', { before: knownDay, reverse: true, limit: RECENT_DAYS }),
    reader.range('totals', { from: knownDay }),
  ]);
  return new Map([...past, ...laterAndAllTime]);
}

/** The parts of the state that a committed transaction replaces. */
export function stateChanges(state: BooksState, transaction: Transaction): Partial<BooksState> {
  const position = transaction.changes('position').get(POSITION_KEY) ?? state.position;
  const changes: Partial<BooksState> = { position };
  for (const table of IN_MEMORY)
    if (transaction.hasChanged(table)) applyChanges(state, changes, table, transaction);
  if (PAGED.some((table) => transaction.hasChanged(table)))
    changes.historyRevision = state.historyRevision + 1;
  return changes;
}

function applyChanges<Table extends InMemoryName>(
  before: InMemoryTables<Table>,
  after: Partial<InMemoryTables<Table>>,
  table: Table,
  transaction: Transaction,
): void {
  after[table] = TableMap.after<Tables[Table]>(before[table], transaction.changes(table));
}
