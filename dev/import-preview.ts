import { ONE } from '@jorakhata/domain/money/quantity';
import { bestLayout, type Layout } from '@jorakhata/domain/stock/import/layout';
import { planImport } from '@jorakhata/domain/stock/import/plan';
import { UnusableFile } from '@jorakhata/domain/stock/import/problems';
import { readTable } from '@jorakhata/domain/stock/import/read-table';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { translatorFor } from '@/language/i18n';
import { problemText, refusalText, unusedColumnsText } from '@/services/stock/import/problem-text';
import { readTables } from '@/services/stock/import/read-file';

const t = translatorFor('en');

/** What the app says, or asks, about whole columns. */
function columnMessages(layout: Layout): string[] {
  const unclear = layout.headings[layout.unclearColumn ?? -1];
  const question =
    unclear &&
    `${t('stock.import.stockOrSize.ask', { column: unclear })} Head it "Size" or "Stock".`;
  return [question, unusedColumnsText(t, layout)].flatMap((message) => message ?? []);
}

/** What importing the file into empty books would do. An unknown cost or stock is null. */
async function preview(name: string | undefined): Promise<object> {
  if (!name) throw new Error('Usage: npm run -s import:preview -- FILE');
  // npm runs a script from the project's root, and says here where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', name);
  const { size } = await stat(path);
  const layout = bestLayout(await readTables({ name, size, bytes: () => readFile(path) }));
  if (!layout.roles.includes('name')) {
    throw new Error('No column is headed as the product name. Head one "Name" or "নাম".');
  }

  const plan = planImport(readTable(layout), { product: new Map(), stock: new Map() });
  return {
    products: plan.steps.map(({ details, count }) => ({
      name: details.name,
      salePricePaisa: details.salePricePaisa,
      costPricePaisa: count.unitCostPaisa ?? null,
      stockQty: count.qty === undefined ? null : count.qty / ONE,
      barcodes: details.barcodes,
    })),
    problems: [
      ...columnMessages(layout).map((message) => ({ row: layout.firstRow, message })),
      ...plan.problems.map((problem) => ({ row: problem.row, message: problemText(t, problem) })),
    ],
  };
}

try {
  console.log(JSON.stringify(await preview(process.argv[2]), undefined, 2));
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(error instanceof UnusableFile ? refusalText(t, error) : error.message);
  process.exitCode = 1;
}
