import { type Line, withQty } from '@jorakhata/domain/counter/line';
import type { LineEdits } from '@jorakhata/domain/trade/deliveries/forms';
import { useState } from 'react';

interface GoodsList {
  /** The lines that it started with, each in its place even at zero, and then the added ones. */
  lines: Line[];
  isChanged: boolean;
  edits: LineEdits;
  restore: (edits: LineEdits) => void;
  set: (index: number, line: Line) => void;
  add: (line: Line) => void;
}

export function useGoodsList(startingLines: () => Line[]): GoodsList {
  const [start] = useState(startingLines);
  const [edits, setEdits] = useState<LineEdits>({});
  const lines: Line[] = Object.assign([...start], edits);

  function set(index: number, line: Line): void {
    const first = start[index];
    // A line that is put back keeps its exact total, which may not be its quantity times its price.
    const isBack =
      first?.qty === line.qty &&
      first.unitPricePaisa === line.unitPricePaisa &&
      first.needsPrice === line.needsPrice;
    setEdits(({ [index]: replaced, ...others }) =>
      isBack ? others : { ...others, [index]: line },
    );
  }

  function add(line: Line): void {
    const index = lines.findIndex(
      ({ productId, unit }) => productId === line.productId && unit === line.unit,
    );
    const held = lines[index];
    if (held) set(index, withQty(held, held.qty + line.qty));
    else set(lines.length, line);
  }

  return { lines, set, add, edits, restore: setEdits, isChanged: Object.keys(edits).length > 0 };
}
