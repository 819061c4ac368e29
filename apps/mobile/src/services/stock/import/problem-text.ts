import { type Layout, unusedFigureColumns } from '@jorakhata/domain/stock/import/layout';
import type {
  CellProblem,
  RowProblem,
  UnusableFile,
} from '@jorakhata/domain/stock/import/problems';
import type { TFunction } from 'i18next';
import { importing } from '@/language/en/stock.import';

const MAX_QUOTED = 40;

function hasOwnText(cause: CellProblem): cause is keyof typeof importing.cause {
  return Object.hasOwn(importing.cause, cause);
}

/** The cell, what is wrong with it, and what the import does about that. */
export function problemText(
  t: TFunction,
  { role, text = '', earlierRow, cause, outcome }: RowProblem,
): string {
  const cell = {
    earlierRow,
    column: role ? t(`stock.import.column.${role}`) : '',
    text: text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text,
  };
  const fault = t(`stock.import.cause.${hasOwnText(cause) ? cause : 'invalid'}`, cell);
  return `${fault} ${t(`stock.import.outcome.${outcome}`)}`;
}

export function columnTitle(t: TFunction, { headings }: Layout, column: number): string {
  return headings[column] || t('stock.import.columns.nth', { place: column + 1 });
}

/** Names the columns of figures that are not imported, if there are any. */
export function unusedColumnsText(t: TFunction, layout: Layout): string | undefined {
  const titles = unusedFigureColumns(layout).map((column) => `“${columnTitle(t, layout, column)}”`);
  if (titles.length === 0) return undefined;
  return t('stock.import.columns.unusedFigures', { columns: titles.join(', ') });
}

export function refusalText(t: TFunction, { problem, row }: UnusableFile): string {
  return t(`stock.import.refusal.${problem}`, { row });
}
