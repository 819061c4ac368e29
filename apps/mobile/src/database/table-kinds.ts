import type { RecordType } from '@jorakhata/domain/sync/records';
import type { TableName } from './tables';
import type { ValueTable } from './transaction';

/**
 * Where a table's rows can be had again: a `record` from the server, a `derived` row from the
 * records by the `Indexer`, and a `phoneOnly` row from nowhere.
 */
type TableKind = 'record' | 'derived' | 'phoneOnly';

const KINDS: Partial<Record<string, TableKind>> = {
  ledger: 'derived',
  credit: 'derived',
  moves: 'derived',
  moveRuns: 'derived',
  deliveries: 'derived',
  typedCosts: 'derived',
  gains: 'derived',
  productMargins: 'derived',
  staleStock: 'derived',
  daybook: 'derived',
  corrections: 'derived',
  orderBills: 'derived',
  openOrders: 'derived',
  openProposals: 'derived',
  closedProposals: 'derived',
  questionedProposals: 'derived',
  groupBook: 'derived',
  groupTallies: 'derived',
  balances: 'derived',
  stock: 'derived',
  totals: 'derived',

  matchChecks: 'phoneOnly',
  position: 'phoneOnly',
  outbox: 'phoneOnly',
  requests: 'phoneOnly',
  refused: 'phoneOnly',
  templates: 'phoneOnly',
  local: 'phoneOnly',
} satisfies Record<Exclude<TableName, RecordType>, TableKind>;

export function kindOf(table: string): TableKind {
  return KINDS[table] ?? 'record';
}

export function isPhoneOnly(table: string): boolean {
  return kindOf(table) === 'phoneOnly';
}

export const PHONE_ONLY_TABLES = Object.keys(KINDS).filter((table): table is ValueTable =>
  isPhoneOnly(table),
);
