import { isOffset } from '../documents/base';
import { type Bill, type BillItem, netTotals } from '../documents/bill';
import type { Correction, EntryOrBill } from '../documents/correction';
import { isBill, type PartyDocument } from '../documents/document';
import { expiryDatesOf } from '../documents/expiry';
import { sharedNoteOf } from '../documents/note';
import { paymentOf } from '../documents/payment';
import { ONE } from '../money/quantity';
import type { Product } from '../stock/product';
import { ratioIn, scaleRatio } from '../stock/unit-ratio';
import { type CorrectedDocument, isCorrectable, leftToReturn, NO_ORIGINAL } from './corrections';
import { itemKeyOf, type Mapping, parseItemKey } from './mapping';
import type {
  BillTerms,
  CorrectionTerms,
  EntryTerms,
  ReturnTerms,
  Terms,
  TradeLine,
} from './terms';

type Products = ReadonlyMap<string, Product>;
type Goods = Pick<BillItem, 'productId' | 'unit' | 'factor' | 'factorPer'>;

/**
 * What a partner is told of a document. Every field is picked by name, so that
 * a field added to documents later stays private.
 */
export function termsOf(
  document: PartyDocument,
  products: Products,
  mappings: Iterable<Mapping> = [],
  corrected?: CorrectedDocument,
): Terms {
  const event = disclosedEventOf(document);
  switch (document.kind) {
    case 'sale':
    case 'purchase':
    case 'entry':
      return versionTermsOf(document, products, mappings);
    case 'correction':
      return correctionTermsOf(document, products, mappings, corrected);
    case 'reversal': {
      const { kind, direction, amountPaisa, correctsId } = document;
      const original = corrected?.original;
      const goodsPaisa = original && 'totalPaisa' in original ? original.totalPaisa : undefined;
      return { kind, ...event, direction, amountPaisa, goodsPaisa, correctsId };
    }
    case 'saleReturn':
    case 'purchaseReturn': {
      const { kind, correctsId, totalPaisa } = document;
      const theirs = mappingByProduct(mappings);
      const items = document.items.map((item) => {
        const { itemIndex, name, unit, qty, reason } = item;
        const goods = !correctsId && goodsOf({ ...item, factor: ONE }, products, theirs);
        return { itemIndex, name, unit, qty, reason, totalPaisa: item.totalPaisa, ...goods };
      });
      const bill = corrected && billIn(corrected);
      return { kind, ...event, correctsId, items, ...bill, totalPaisa, ...paymentOf(document) };
    }
  }
}

function versionTermsOf(
  document: EntryOrBill,
  products: Products,
  mappings: Iterable<Mapping> = [],
): BillTerms | EntryTerms {
  if (document.kind !== 'entry') return billTermsOf(document, products, mappings);
  const { kind, direction, amountPaisa, mode, mobilePaisa, correctsId, paysForId } = document;
  const event = commonFieldsOf(document);
  const money = isOffset(document) ? { mode: 'none' as const } : { mode, mobilePaisa };
  return { kind, ...event, direction, amountPaisa, ...money, correctsId, paysForId };
}

/** The original's note is left out, as it may be from before the link. */
function correctionTermsOf(
  correction: Correction,
  products: Products,
  mappings: Iterable<Mapping>,
  { original }: CorrectedDocument = NO_ORIGINAL,
): CorrectionTerms {
  const { kind, direction, amountPaisa, correctsId, countedIds, after } = correction;
  const before = original && isCorrectable(original) ? original : correction.before;
  return {
    kind,
    ...commonFieldsOf(correction),
    direction,
    amountPaisa,
    correctsId,
    countedIds,
    followsId: before.correctedById,
    before: versionTermsOf({ ...before, note: undefined }, products),
    after: versionTermsOf({ ...after, note: undefined }, products, mappings),
    hasOwnLines: isBill(before) ? before.hasOwnLines : undefined,
  };
}

/** What a return discloses of its bill: of one from before the link, only its date and total. */
function billIn(corrected: CorrectedDocument): Pick<ReturnTerms, 'billed' | 'privateBill'> {
  const { original } = corrected;
  if (!original || !isBill(original)) return {};
  if (original.linkState !== 'accepted') {
    const { date, occurredAt, totalPaisa } = original;
    return { privateBill: { date, occurredAt, totalPaisa } };
  }
  const left = leftToReturn(corrected);
  const items = netTotals(original).map((totalPaisa, index) => {
    const { factor, factorPer } = ratioIn(original.items[index]);
    const ratio = factorPer && !original.hasOwnLines ? { factor, factorPer } : undefined;
    return { qty: left[index]?.qty ?? 0, totalPaisa, ratio };
  });
  return { billed: { items, hasOwnLines: original.hasOwnLines } };
}

/** The fields that are the same in a proposal's terms and in both partners' documents. */
export function commonFieldsOf(
  source: PartyDocument | Terms,
): Pick<Terms, 'date' | 'occurredAt' | 'note' | 'reference'> {
  const { date, occurredAt, note, reference } = source;
  return { date, occurredAt, note, reference };
}

function disclosedEventOf(document: PartyDocument): ReturnType<typeof commonFieldsOf> {
  return { ...commonFieldsOf(document), note: sharedNoteOf(document) };
}

export function billTermsOf(
  bill: Bill,
  products: Products,
  mappings: Iterable<Mapping> = [],
): BillTerms {
  const { kind, receiptNo, discountPaisa, totalPaisa } = bill;
  const items = tradeLinesOf(bill.items, products, mappings).map((line, index) => ({
    ...line,
    ...(kind === 'sale' && expiryDatesOf(bill.items[index])),
  }));
  return {
    kind,
    ...disclosedEventOf(bill),
    receiptNo,
    items,
    discountPaisa,
    totalPaisa,
    ...paymentOf(bill),
    orderId: bill.orderId,
  };
}

/** What a partner is told of some of the user's lines. */
export function tradeLinesOf(
  items: readonly BillItem[],
  products: Products,
  mappings: Iterable<Mapping>,
): TradeLine[] {
  const theirs = mappingByProduct(mappings);
  return items.map((item) => ({ ...memoLineOf(item), ...goodsOf(item, products, theirs) }));
}

/** Mappings by own product. One mapped from several partner products is ambiguous, and gets none. */
function mappingByProduct(
  mappings: Iterable<Mapping>,
): Map<string | undefined, Mapping | undefined> {
  const theirId = (mapping?: Mapping): string => parseItemKey(mapping?.partnerItem ?? '').productId;
  const byProduct = new Map<string, Mapping | undefined>();
  for (const mapping of mappings) {
    const { productId, cleared } = mapping;
    if (cleared) continue;
    const isAmbiguous =
      byProduct.has(productId) && theirId(byProduct.get(productId)) !== theirId(mapping);
    byProduct.set(productId, isAmbiguous ? undefined : mapping);
  }
  return byProduct;
}

/** A mapping read backwards: the partner's product, and how much of it the line's unit holds. */
function receiverKeyOf(item: Goods, mapping: Mapping | undefined): string | undefined {
  const theirs = parseItemKey(mapping?.partnerItem ?? '');
  if (!mapping || !theirs.factor) return undefined;
  const { factor, factorPer } = scaleRatio(item, ratioIn(theirs), mapping);
  return itemKeyOf(theirs.productId, item.unit, factor, factorPer);
}

function memoLineOf(item: BillItem): TradeLine {
  const { name, unit, qty, freeQty, freeUnit, freePerUnit, unitPricePaisa, totalPaisa } = item;
  return { name, unit, qty, freeQty, freeUnit, freePerUnit, unitPricePaisa, totalPaisa };
}

/** What a partner needs to find their own product for a line. */
function goodsOf(
  item: Goods,
  products: Products,
  theirs: ReturnType<typeof mappingByProduct>,
): Partial<TradeLine> {
  const product = products.get(item.productId ?? '');
  if (!product) return {};
  return {
    itemKey: itemKeyOf(product.id, item.unit, item.factor, item.factorPer),
    receiverKey: receiverKeyOf(item, theirs.get(product.id)),
    baseUnit: product.unit,
    ...ratioIn(item),
    barcode: product.barcodes[0],
  };
}
