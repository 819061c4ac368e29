import { ONE } from '@jorakhata/domain/money/quantity';
import type { Product } from '@jorakhata/domain/stock/product';
import { FIXED_FACTORS } from '@jorakhata/domain/stock/units';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { CatalogOffer } from '@jorakhata/domain/trade/catalog';
import type { ProposalView } from '@jorakhata/domain/trade/duplicates';
import { asTyped, type Mapping } from '@jorakhata/domain/trade/mapping';
import { agreedChangeOf } from '@jorakhata/domain/trade/preview';
import type { PartnerGoods } from '@jorakhata/domain/trade/recognition';
import type { TFunction } from 'i18next';
import { goodsSummaryOf } from '@/database/indexes/ledger';
import type { Format } from '@/language/format';
import { entryTitle } from '../ledger/wording';

/** "sack of 50 kg", or without the base unit "carton of 12". A base unit or a dozen is just its name. */
export function unitText(
  t: TFunction,
  format: Format,
  { unit, factor = ONE, baseUnit }: Pick<PartnerGoods, 'unit' | 'factor' | 'baseUnit'>,
): string {
  if (factor === ONE || factor === FIXED_FACTORS.get(unit)) return format.unit(unit);
  return t('trade.catalog.pack', {
    unit: format.unit(unit),
    qty: format.quantity(factor, baseUnit),
  });
}

/** "৳2,040.00 / carton of 12" */
export function offerText(
  t: TFunction,
  format: Format,
  offer: CatalogOffer & { baseUnit?: string },
): string {
  return `${format.money(offer.pricePaisa)} / ${unitText(t, format, offer)}`;
}

/** "1 sack = 50 kg of your Miniket rice", or "50 kg = 1 sack of your Miniket rice". */
export function mappingText(
  t: TFunction,
  format: Format,
  mapping: Mapping,
  own: Product | undefined,
): string {
  if (mapping.cleared)
    return joinWithDots(format.unit(mapping.partnerUnit), t('trade.concern.unmatched'));
  const { larger, size } = asTyped(mapping);
  const [theirQty, ownQty] = larger === 'theirs' ? [ONE, size] : [size, ONE];
  const yours = t('trade.line.yours', { qty: format.quantity(ownQty, own?.unit), name: own?.name });
  return `${format.quantity(theirQty, mapping.partnerUnit)} = ${yours}`;
}

const AS_RECEIVED = {
  entry: 'entry',
  reversal: 'reversal',
  correction: 'correction',
  sale: 'purchase',
  purchase: 'sale',
  saleReturn: 'purchaseReturn',
  purchaseReturn: 'saleReturn',
} as const;

/** What a proposal will be called in this user's ledger. */
export function titleInLedger(t: TFunction, { terms, role }: ProposalView): string {
  if (terms.kind === 'startingBalance') return t('trade.matching.start.title');
  if (terms.kind === 'order') {
    return joinWithDots(t('trade.kind.order'), t('ledger.items', { count: terms.items.length }));
  }
  return entryTitle(t, {
    kind: role === 'author' ? terms.kind : AS_RECEIVED[terms.kind],
    changePaisa: agreedChangeOf({ terms, role }),
    note: terms.note,
    correctsId: 'correctsId' in terms ? terms.correctsId : undefined,
    mode: terms.kind === 'entry' && terms.mode !== 'none' ? terms.mode : undefined,
    goods: 'items' in terms ? goodsSummaryOf(terms) : undefined,
  });
}
