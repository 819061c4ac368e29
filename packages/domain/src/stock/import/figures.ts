import type { Paisa } from '../../money/amount';
import type { Quantity } from '../../money/quantity';
import { PACK_UNITS } from '../units';
import { type CellReader, readAmount, readLabel, readStock, readThreshold } from './cells';
import type { ColumnRole } from './headings';
import type { RowReader } from './row-reader';
import { unitNamed, usualUnitFor } from './unit-words';

/** A row's prices and quantities, with the one unit that they are all in. */
export interface RowFigures {
  unit?: string;
  salePricePaisa?: Paisa;
  costPaisa?: Paisa;
  wholesalePricePaisa?: Paisa;
  stockQty?: Quantity;
  lowStockAt?: Quantity;
}

/** People write the unit into the cell too: "20 kg", "75/kg", "৭৫ টাকা কেজি". */
const WITH_UNIT = /^(.{1,30}?) ?(?:\/ ?|per |প্রতি )?(\p{L}[\p{L}\p{M}.]*)$/u;

/** Goods are often stocked in one of these and priced in another: 2 sacks, at 75 a kg. */
const SELDOM_PRICED: readonly string[] = [...PACK_UNITS, 'gram'];

function splitUnit(text: string, read: CellReader<number>): [bare: string, unit?: string] {
  if (/\d$/.test(text)) return [text];
  const [, bare, word] = WITH_UNIT.exec(text) ?? [];
  const unit = word && usualUnitFor(word);
  return unit && bare && 'value' in read(bare) ? [bare, unit] : [text];
}

export function rowFiguresIn(reader: RowReader): RowFigures {
  const named = reader.value('unit', readLabel);
  let unit = named && unitNamed(named);

  function figure(role: ColumnRole, read: CellReader<number>): number | undefined {
    const text = reader.text(role);
    if (!text) return undefined;
    const [bare, own = named ? undefined : reader.headedUnit(role)] = splitUnit(text, read);
    if (!unit && own && role !== 'price' && SELDOM_PRICED.includes(own)) {
      reader.note({ role, text, cause: 'unitGuessed', outcome: 'kept' });
    }
    unit ??= own;
    if (!own || own === unit) return reader.value(role, read, bare);
    reader.note({ role, text, cause: 'otherUnit', outcome: 'cellLeftOut' });
    return undefined;
  }

  const figures = {
    // Other programs write 0 for a price that nobody typed.
    salePricePaisa: figure('price', readAmount) || undefined,
    costPaisa: figure('cost', readAmount) || undefined,
    wholesalePricePaisa: figure('wholesalePrice', readAmount) || undefined,
    stockQty: figure('stock', readStock),
    lowStockAt: figure('lowStock', readThreshold),
  };
  return { ...figures, unit };
}
