import { ONE } from '@jorakhata/domain/money/quantity';
import { type ColumnRole, PACK_ROLES } from '@jorakhata/domain/stock/import/headings';
import { costOf, type StockLevel } from '@jorakhata/domain/stock/level';
import { followsUnitPrice } from '@jorakhata/domain/stock/packs';
import { isRemoved, type Pack, type Product } from '@jorakhata/domain/stock/product';
import { isAlertOff } from '@jorakhata/domain/stock/status';
import { compareText } from '@jorakhata/domain/text/order';
import type { TFunction } from 'i18next';
import { levelOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import type { Format } from '@/language/format';
import { amountCell, type Cell, mapBatches, quantityCell, type Worksheet } from './worksheet';

type Column = [ColumnRole, (product: Product, level: StockLevel) => Cell];

const PACK_CELLS: Record<
  (typeof PACK_ROLES)[number],
  (pack: Pack, format: Format, product: Product) => Cell
> = {
  packName: ({ name }, format) => format.unit(name),
  packSize: ({ factor }) => quantityCell(factor),
  // Left empty, the price goes on following the unit price when that is changed in the file.
  packPrice: (pack, _, { salePricePaisa }) =>
    followsUnitPrice(pack, salePricePaisa) ? undefined : amountCell(pack.pricePaisa),
  packWholesalePrice: ({ wholesalePricePaisa }) => amountCell(wholesalePricePaisa),
  packBarcodes: barcodesCell,
};

function barcodesCell({ barcodes }: Pack | Product): Cell {
  return barcodes.join(' | ');
}

/** Every product field in use except the photo, under headings that the import recognises. */
export function productSheet(state: BooksState, t: TFunction, format: Format): Worksheet {
  const [yes, no] = [t('stock.import.yes'), t('stock.import.no')];
  const products = [...state.product.values()]
    .filter((product) => !isRemoved(product, state.stock))
    .sort((a, b) => compareText(a.name, b.name));
  const alertColumns: Column[] = [['lowStockOff', (product) => (isAlertOff(product) ? yes : no)]];
  const expiryColumns: Column[] = [
    ['hasExpiry', ({ hasExpiry }) => (hasExpiry ? yes : no)],
    ['shelfLife', ({ shelfLifeDays }) => quantityCell(shelfLifeDays && shelfLifeDays * ONE)],
  ];
  const columns: Column[] = [
    ['name', ({ name }) => name],
    ['price', ({ salePricePaisa }) => amountCell(salePricePaisa)],
    ['cost', (_, level) => amountCell(costOf(level))],
    ['stock', (_, level) => (level.isTracked ? quantityCell(level.stockQty) : undefined)],
    ['unit', ({ unit }) => format.unit(unit)],
    ['barcodes', barcodesCell],
    ['category', ({ category }) => category],
    ['lowStock', ({ lowStockAt }) => quantityCell(lowStockAt)],
    ['wholesalePrice', ({ wholesalePricePaisa }) => amountCell(wholesalePricePaisa)],
    ['sku', ({ sku }) => sku],
    ['published', ({ published }) => (published ? yes : no)],
    ['archived', ({ archived }) => (archived ? yes : no)],
    ...(products.some(isAlertOff) ? alertColumns : []),
    ...(products.some(({ hasExpiry }) => hasExpiry) ? expiryColumns : []),
    ['id', ({ id }) => id],
  ];

  const packCount = products.reduce((most, { packs }) => Math.max(most, packs.length), 1);
  const packHeadings = Array.from({ length: packCount }, (_, index) =>
    PACK_ROLES.map((role) => `${t(`stock.import.column.${role}`)} ${format.digits(index + 1)}`),
  );

  return {
    name: t('stock.import.sheet.products'),
    headings: [
      ...columns.map(([role]) => t(`stock.import.column.${role}`)),
      ...packHeadings.flat(),
    ],
    rows: mapBatches(products, (product) => [
      [
        ...columns.map(([, cellOf]) => cellOf(product, levelOf(state, product.id))),
        ...product.packs.flatMap((pack) =>
          PACK_ROLES.map((role) => PACK_CELLS[role](pack, format, product)),
        ),
      ],
    ]),
  };
}
