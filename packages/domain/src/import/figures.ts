import type { Paisa } from '../money/amount';
import type { Quantity } from '../money/quantity';
import { type CellReader, readAmount, readLabel, readStock, readThreshold } from './cells';
import type { Role } from './headings';
import type { RowReader } from './row-reader';
import { unitNamed, usualUnitFor } from './unit-words';

/** A row's prices and quantities, with the one unit that they are all in. */
export interface Figures {
  unit?: string;
  salePricePaisa?: Paisa;
  costPaisa?: Paisa;
  wholesalePricePaisa?: Paisa;
  stockQty?: Quantity;
  lowStockAt?: Quantity;
}

/** People write the unit into the cell too: "20 kg", "75/kg", "৭৫ টাকা কেজি". */
const WITH_UNIT = /^(.{1,30}?) ?(?:\/ ?|per |প্রতি )?(\p{L}[\p{L}\p{M}.]*)$/u;

export function figuresIn(reader: RowReader): Figures {
  const named = reader.value('unit', readLabel);
  let unit = named && unitNamed(named);

  function figure(role: Role, read: CellReader<number>): number | undefined {
    const text = reader.text(role);
    if (/(^|\d)$/.test(text)) return reader.value(role, read, text);
    const [, bare, word] = WITH_UNIT.exec(text) ?? [];
    const own = word && usualUnitFor(word);
    if (!own || !bare || 'cause' in read(bare)) return reader.value(role, read, text);
    unit ??= own;
    if (own === unit) return reader.value(role, read, bare);
    reader.note({ role, text, cause: 'otherUnit', outcome: 'cellLeftOut' });
    return undefined;
  }

  const figures = {
    salePricePaisa: figure('price', readAmount),
    // Other programs write 0 for a price that nobody typed.
    costPaisa: figure('cost', readAmount) || undefined,
    wholesalePricePaisa: figure('wholesalePrice', readAmount) || undefined,
    stockQty: figure('stock', readStock),
    lowStockAt: figure('lowStock', readThreshold),
  };
  return { ...figures, unit };
}
