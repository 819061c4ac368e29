import { type Line, withQty } from '@jorakhata/domain/counter/line';
import { useState } from 'react';

interface GoodsList {
  /** The lines that it started with, each in its place even at zero, and then the added ones. */
  lines: Line[];
  isChanged: boolean;
  set: (index: number, line: Line) => void;
  add: (line: Line) => void;
}

export function useGoodsList(startingLines: () => Line[]): GoodsList {
  const [start] = useState(startingLines);
  const [lines, setLines] = useState(start);

  function set(index: number, line: Line): void {
    const first = start[index];
    // A line that is put back keeps its exact total, which may not be its quantity times its price.
    const isBack =
      first?.qty === line.qty &&
      first.unitPricePaisa === line.unitPricePaisa &&
      first.needsPrice === line.needsPrice;
    const next = isBack ? first : line;
    setLines((now) => now.map((each, place) => (place === index ? next : each)));
  }

  function add(line: Line): void {
    const index = lines.findIndex(
      ({ productId, unit }) => productId === line.productId && unit === line.unit,
    );
    const held = lines[index];
    if (held) set(index, withQty(held, held.qty + line.qty));
    else setLines([...lines, line]);
  }

  return { lines, set, add, isChanged: lines.some((line, index) => line !== start[index]) };
}
