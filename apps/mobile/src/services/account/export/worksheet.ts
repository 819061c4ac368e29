import { type Day, DAY_MS } from '@jorakhata/domain/calendar';
import { memoized } from '@jorakhata/domain/collections';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { ONE, type Quantity } from '@jorakhata/domain/money/quantity';

/** A string is always written as text, whatever it looks like. */
export type Cell = string | { style: 'plain' | 'amount' | 'day'; value: number } | undefined;
export type SheetRow = readonly Cell[];

/** A list that may be too long to hold, so it is read a part at a time, and once. */
export type Batches<Item> = Iterable<readonly Item[]> | AsyncIterable<readonly Item[]>;

export interface Worksheet {
  name: string;
  headings: readonly string[];
  rows: Batches<SheetRow>;
}

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const numberOfDay = memoized((day: Day) => (Date.parse(day) - SPREADSHEET_EPOCH) / DAY_MS);

export function amountCell(amountPaisa: Paisa | undefined): Cell {
  return amountPaisa === undefined ? undefined : { style: 'amount', value: amountPaisa / 100 };
}

export function quantityCell(qty: Quantity | undefined): Cell {
  return qty === undefined ? undefined : { style: 'plain', value: qty / ONE };
}

export function dayCell(day: Day | undefined): Cell {
  return day && { style: 'day', value: numberOfDay(day) };
}

export async function* mapBatches<Batch, Item>(
  batches: Iterable<Batch> | AsyncIterable<Batch>,
  itemsOf: (batch: Batch) => Item[] | Promise<Item[]>,
): AsyncIterable<Item[]> {
  for await (const batch of batches) yield await itemsOf(batch);
}
