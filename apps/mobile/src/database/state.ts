import type { Reader } from './reader';
import { TableMap } from './table-map';
import { POSITION, type SyncPosition, type Tables } from './tables';
import type { Transaction } from './transaction';

/** History stays in storage and is paged in. */
const PAGED = ['document', 'proposal', 'groupExpense', 'statementLink'] as const;

/** Named here, because taking the names from the records' schemas would build them all at start. */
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
  'openProposals',
  'groupTallies',
  'separateFrom',
  'matchChecks',
  'requests',
  'refused',
] as const;

/** Home needs none of these, so they load just after it can be shown. */
export const PRODUCT_TABLES = ['product', 'stock', 'mapping'] as const;

const RESIDENT = [...LEDGER_TABLES, ...PRODUCT_TABLES];
type Resident = (typeof RESIDENT)[number];

/** The latest days that had any trade, and the all-time row, which sorts after them. */
const RECENT_TOTALS = 40;

type ResidentTables<Some extends Resident = Resident> = {
  [Table in Some]: ReadonlyMap<string, Tables[Table]>;
};

/** What is always in memory. A table's map is replaced when it changes, and only then. */
export interface BooksState extends ResidentTables {
  position: SyncPosition;
  areProductsLoaded: boolean;
  /** Part of the store could not be read. Sync then fetches the books again. */
  isDamaged: boolean;
  /** Rises whenever history changes, so that paged lists read again. */
  historyRevision: number;
}

export function emptyState(position: SyncPosition): BooksState {
  const tables = Object.fromEntries(RESIDENT.map((table) => [table, new Map()])) as Record<
    Resident,
    Map<string, never>
  >;
  return { ...tables, position, areProductsLoaded: false, isDamaged: false, historyRevision: 0 };
}

export async function loadTables(
  reader: Reader,
  names: readonly Resident[],
): Promise<Partial<BooksState>> {
  const loaded = names.map(async (table) => {
    const rows = await reader.range(
      table,
      table === 'totals' ? { reverse: true, limit: RECENT_TOTALS } : {},
    );
    return [table, new Map(rows)] as const;
  });
  return Object.fromEntries(await Promise.all(loaded));
}

export function stateAfter(state: BooksState, transaction: Transaction): BooksState {
  const next = {
    ...state,
    position: transaction.changes('position').get(POSITION) ?? state.position,
  };
  for (const table of RESIDENT)
    if (transaction.hasChanged(table)) applyChanges(next, table, transaction);
  if (PAGED.some((table) => transaction.hasChanged(table))) next.historyRevision++;
  return next;
}

function applyChanges<Table extends Resident>(
  tables: ResidentTables<Table>,
  table: Table,
  transaction: Transaction,
): void {
  tables[table] = TableMap.after<Tables[Table]>(tables[table], transaction.changes(table));
}
