import { groupBy } from '@jorakhata/domain/collections';
import type { Contact } from '@jorakhata/domain/ledger/contact';
import type { BooksState } from '@/database/state';

export interface SupplierGroup<Line> {
  supplier?: Contact;
  lines: Line[];
}

/** Each line goes under its first supplier still in use: longest list first, and those with none last. */
export function bySupplier<Line>(
  contacts: BooksState['contact'],
  lines: readonly Line[],
  supplierIdsOf: (line: Line) => readonly (string | undefined)[] | undefined,
): SupplierGroup<Line>[] {
  const supplierOf = (line: Line): Contact | undefined =>
    supplierIdsOf(line)
      ?.map((id = '') => contacts.get(id))
      .find((contact) => contact && !contact.archived);
  const rank = (group: SupplierGroup<Line>): number => (group.supplier ? group.lines.length : 0);
  return [...groupBy(lines, supplierOf)]
    .map(([supplier, own]) => ({ supplier, lines: own }))
    .sort((a, b) => rank(b) - rank(a));
}
