import type { Details } from '@jorakhata/domain/stock/import/details';
import type { ColumnRole } from '@jorakhata/domain/stock/import/headings';
import type { ImportStep } from '@jorakhata/domain/stock/import/plan';
import { isAlertOff } from '@jorakhata/domain/stock/status';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import type { Format } from '@/language/format';
import { useTranslation } from '@/providers/LanguageProvider';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** A product as the import will leave it, with the old value of all that changes. */
export function ImportStepRow({ step }: { step: ImportStep }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { details, stored, count } = step;
  const isRepriced = stored && stored.salePricePaisa !== details.salePricePaisa;
  const summary = joinWithDots(
    count.qty !== undefined && format.quantity(count.qty, details.unit),
    count.unitCostPaisa !== undefined &&
      t('stock.import.cost', { amount: format.money(count.unitCostPaisa) }),
    packsText(details, format),
    details.category,
    ...details.barcodes,
  );
  return (
    <Row
      title={details.name}
      subtitle={stored ? undefined : summary}
      value={format.money(details.salePricePaisa)}
      caption={
        isRepriced
          ? t('stock.import.was', { before: format.money(stored.salePricePaisa) })
          : `/ ${format.unit(details.unit)}`
      }
    >
      {changesOf(step, t, format).map((change) => (
        <Text key={change} size="small" ink="waiting" className="max-w-full">
          {change}
        </Text>
      ))}
      {details.archived && <Pill tone="quiet" label={t('stock.import.column.archived')} />}
    </Row>
  );
}

function packsText({ packs, unit }: Details, format: Format): string {
  return packs
    .map(
      ({ name, factor, pricePaisa }) =>
        `${format.unit(name)} (${format.quantity(factor, unit)}) ${format.money(pricePaisa)}`,
    )
    .join(', ');
}

/** A line for each value that changes. The sale price shows beside the row instead. */
function changesOf(
  { listing, stored, details, known, count }: ImportStep,
  t: TFunction,
  format: Format,
): string[] {
  if (!stored) return [];

  function textsOf(product: Details, qty?: number, costPaisa?: number): Map<ColumnRole, string> {
    const money = (paisa?: number): string => (paisa === undefined ? '' : format.money(paisa));
    const quantity = (value?: number): string =>
      value === undefined ? '' : format.quantity(value, product.unit);
    const yesOrNo = (isYes?: boolean): string => t(isYes ? 'stock.import.yes' : 'stock.import.no');
    return new Map([
      ['unit', format.unit(product.unit)],
      ['stock', quantity(qty)],
      ['cost', money(costPaisa)],
      ['wholesalePrice', money(product.wholesalePricePaisa)],
      ['lowStock', quantity(product.lowStockAt)],
      ['lowStockOff', yesOrNo(isAlertOff(product))],
      ['hasExpiry', yesOrNo(product.hasExpiry)],
      ['shelfLife', format.digits(product.shelfLifeDays ?? '')],
      ['packName', packsText(product, format)],
      [
        'packWholesalePrice',
        joinWithDots(...product.packs.map((pack) => money(pack.wholesalePricePaisa))),
      ],
      ['barcodes', [product, ...product.packs].flatMap(({ barcodes }) => barcodes).join(', ')],
      ['category', product.category ?? ''],
      ['sku', product.sku ?? ''],
      ['published', yesOrNo(product.published)],
      ['archived', yesOrNo(product.archived)],
    ]);
  }

  const old = textsOf(stored, known.qty, known.unitCostPaisa);
  const next = textsOf(details, count.qty ?? known.qty, count.unitCostPaisa ?? known.unitCostPaisa);
  const changes = [...next].flatMap(([role, after]): string[] => {
    const before = old.get(role);
    if (before === after) return [];
    const change = `${t(`stock.import.column.${role}`)}: ${after || '–'}`;
    return [before ? `${change} (${t('stock.import.was', { before })})` : change];
  });
  if (details.name !== stored.name) changes.unshift(t('stock.import.was', { before: stored.name }));
  if (details.name !== listing.name)
    changes.unshift(t('stock.import.listedAs', { name: listing.name }));
  return changes;
}
