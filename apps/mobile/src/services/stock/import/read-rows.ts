import type { Layout } from '@jorakhata/domain/stock/import/layout';
import { type Reading, TableReader } from '@jorakhata/domain/stock/import/read-table';
import { letScreenDraw } from './let-screen-draw';

const ROWS_PER_FRAME = 500;

/** Reads a table without holding up the screen. A short one reports no progress. */
export async function readRows(
  layout: Layout,
  onProgress: (fraction: number) => void,
): Promise<Reading> {
  const reader = new TableReader(layout);
  for (;;) {
    const fraction = reader.advance(ROWS_PER_FRAME);
    if (fraction >= 1) return reader.reading;
    onProgress(fraction);
    await letScreenDraw();
  }
}
