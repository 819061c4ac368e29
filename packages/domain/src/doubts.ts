import { type Bill, baseQtyOf, netTotals } from './documents/bill';
import { type BookDocument, isBill, isPartyDocument, isReturn } from './documents/document';
import { cashMovesOf } from './effects/cash-move';
import type { Contact } from './ledger/contact';
import { isOverCreditLimit } from './ledger/credit';
import { MONEY_MODES, type MoneyMode, type Paisa } from './money/amount';
import { lineTotal, scale, sumOf } from './money/arithmetic';
import { ONE, type Quantity } from './money/quantity';
import { costOf, lastCostOf, NO_STOCK, type StockLevel } from './stock/level';
import type { Pack, Product } from './stock/product';
import { priceOfUnit } from './stock/unit-ratio';
import { isSoldLoose, isUsualUnit } from './stock/units';

interface Goods {
  name: string;
  unit: string;
}

type MeasuredGoods = Goods & {
  qty: Quantity;
  baseUnit?: string;
  factor?: Quantity;
  factorPer?: Quantity;
};

interface Credit {
  duePaisa: Paisa;
  /** Given already, but not in the ledger yet. */
  waitingPaisa: Paisa;
  addedPaisa: Paisa;
}

/** A figure that may be right, but is more likely a slip. It is questioned, and never refused. */
export type Doubt =
  | (Goods & { about: 'fraction'; qty: Quantity })
  | (Goods & { about: 'overStock'; qty: Quantity; heldQty: Quantity })
  | (Goods & { about: 'underCost' | 'farPrice'; pricePaisa: Paisa; usualPaisa: Paisa })
  | (Credit & { about: 'overLimit'; name: string; limitPaisa: Paisa })
  | { about: 'endsOwnPrice'; name: string; unit: string; pricePaisa: Paisa }
  | { about: 'farCount'; countedPaisa: Paisa; heldPaisa: Paisa }
  | { about: 'overdrawn'; mode: MoneyMode; amountPaisa: Paisa; heldPaisa: Paisa };

/** A digit too many is not always ten times the usual figure: ৳650 for ৳65, after ৳68 last time. */
const FAR_TIMES = 5;

function isFarFrom(usual: number, typed: number): boolean {
  const [low, high] = [Math.min(typed, usual), Math.max(typed, usual)];
  return low > 0 && high >= low * FAR_TIMES;
}

export function moneyCountDoubts(countedPaisa: Paisa, heldPaisa: Paisa): Doubt[] {
  return isFarFrom(heldPaisa, countedPaisa) ? [{ about: 'farCount', countedPaisa, heldPaisa }] : [];
}

/** Part of a thing that is counted. Half a carton of 12 is whole bottles, and so is no doubt. */
export function quantityDoubts(line: MeasuredGoods): Doubt[] {
  const { name, baseUnit: unit = line.unit, factor = ONE, factorPer = ONE } = line;
  const qty = scale(line.qty, factor, factorPer);
  const isCounted = isUsualUnit(unit) && !isSoldLoose(unit);
  return isCounted && qty % ONE !== 0 ? [{ about: 'fraction', name, unit, qty }] : [];
}

/** More taken off the stock than the books hold. */
export function writeOffDoubts({ name, unit }: Goods, qty: Quantity, level: StockLevel): Doubt[] {
  const { isTracked, stockQty: heldQty } = level;
  return isTracked && qty > heldQty ? [{ about: 'overStock', name, unit, qty, heldQty }] : [];
}

export function creditDoubts(contact: Contact, credit: Credit): Doubt[] {
  const { name, creditLimitPaisa: limitPaisa = 0 } = contact;
  const isOver = isOverCreditLimit(
    contact,
    credit.duePaisa + credit.waitingPaisa,
    credit.addedPaisa,
  );
  return isOver ? [{ about: 'overLimit', name, limitPaisa, ...credit }] : [];
}

/** A price under the cost, or far from the usual one. */
export function priceDoubts(
  { name, unit }: Goods,
  pricePaisa: Paisa | undefined,
  { usualPaisa = 0, costPaisa = 0 }: { usualPaisa?: Paisa; costPaisa?: Paisa },
): Doubt[] {
  if (pricePaisa === undefined) return [];
  const priced = { name, unit, pricePaisa };
  if (pricePaisa < costPaisa) return [{ about: 'underCost', ...priced, usualPaisa: costPaisa }];
  return isFarFrom(usualPaisa, pricePaisa) ? [{ about: 'farPrice', ...priced, usualPaisa }] : [];
}

/** The changes that are asked of a partner's lines. */
export function editDoubts(
  lines: readonly (MeasuredGoods & { unitPricePaisa?: Paisa })[],
  edits: readonly { itemIndex: number; qty: Quantity; unitPricePaisa?: Paisa }[],
): Doubt[] {
  return edits.flatMap(({ itemIndex, qty, unitPricePaisa }) => {
    const line = lines[itemIndex];
    if (!line) return [];
    return [
      ...priceDoubts(line, unitPricePaisa, { usualPaisa: line.unitPricePaisa }),
      ...newDoubts(quantityDoubts, { ...line, qty }, line),
    ];
  });
}

interface ProductFigures extends Goods {
  salePricePaisa: Paisa;
  wholesalePricePaisa?: Paisa;
  unitCostPaisa?: Paisa;
  qty?: Quantity;
}

/** What a product's form holds, beside what it held when it was opened. */
export function productDoubts(typed: ProductFigures, before?: ProductFigures): Doubt[] {
  const usual = before?.unit === typed.unit ? before : undefined;
  const doubtsOf = ({
    name,
    unit,
    salePricePaisa,
    wholesalePricePaisa = 0,
    unitCostPaisa,
    qty = 0,
  }: ProductFigures): Doubt[] => [
    // A sale price of zero means that it is given at the counter.
    ...priceDoubts({ name, unit }, salePricePaisa || undefined, {
      usualPaisa: usual?.salePricePaisa,
      costPaisa: unitCostPaisa,
    }),
    ...priceDoubts({ name, unit }, wholesalePricePaisa || undefined, {
      usualPaisa: salePricePaisa,
      costPaisa: unitCostPaisa,
    }),
    ...quantityDoubts({ name, unit, qty }),
  ];
  return newDoubts(doubtsOf, typed, before && { ...before, name: typed.name });
}

/** A pack's size and price, beside the price and cost of one base unit. */
export function packDoubts(
  typed: Pack,
  before: Pack | undefined,
  { name, unit, pricePaisa = 0, costPaisa = 0 }: Goods & { pricePaisa?: Paisa; costPaisa?: Paisa },
): Doubt[] {
  const doubtsOf = (pack: Pack): Doubt[] => [
    ...[pack.pricePaisa, pack.wholesalePricePaisa ?? 0].flatMap((typedPaisa) =>
      priceDoubts({ name, unit: pack.name }, typedPaisa || undefined, {
        usualPaisa: lineTotal(pack.factor, pricePaisa),
        costPaisa: lineTotal(pack.factor, costPaisa),
      }),
    ),
    ...quantityDoubts({ name, unit, qty: pack.factor }),
  ];
  return newDoubts(doubtsOf, typed, before);
}

/** What a document's figures are held against. */
export interface UsualFigures {
  product: ReadonlyMap<string, Product>;
  stock: ReadonlyMap<string, StockLevel>;
  money: Record<MoneyMode, { heldPaisa: Paisa; hasOpening: boolean }>;
}

/** `saved` is the copy that an edit replaces. */
export function documentDoubts(
  document: BookDocument,
  saved: BookDocument | undefined,
  usual: UsualFigures,
): Doubt[] {
  return [
    ...newDoubts((each) => goodsDoubts(each, usual, saved !== undefined), document, saved),
    ...MONEY_MODES.flatMap((mode): Doubt[] => {
      const [amountPaisa, savedPaisa] = [paidOut(document, mode), saved ? paidOut(saved, mode) : 0];
      const { hasOpening } = usual.money[mode];
      const heldPaisa = usual.money[mode].heldPaisa + savedPaisa;
      // Many keep dues and bills without keeping a cashbox, and their cash figure means nothing.
      const isKnown = hasOpening || (heldPaisa > 0 && !isPartyDocument(document));
      const isOver = amountPaisa > Math.max(heldPaisa, savedPaisa, 0);
      return isKnown && isOver ? [{ about: 'overdrawn', mode, amountPaisa, heldPaisa }] : [];
    }),
  ];
}

function paidOut(document: BookDocument, mode: MoneyMode): Paisa {
  return sumOf(cashMovesOf(document), (move) => (move.mode === mode ? -move.amountPaisa : 0));
}

function goodsDoubts(document: BookDocument, usual: UsualFigures, isEdit: boolean): Doubt[] {
  if (isBill(document)) return billDoubts(document, usual, isEdit);
  if (!isReturn(document)) return [];
  return document.items.flatMap((item) => {
    const product = usual.product.get(item.productId ?? '');
    if (!product || item.qty === 0) return [];
    // With a bill, the price is that bill's. Without one it was typed.
    const typedPaisa = document.correctsId ? undefined : scale(item.totalPaisa, ONE, item.qty);
    return [
      ...priceDoubts(item, typedPaisa, { usualPaisa: product.salePricePaisa }),
      ...quantityDoubts(item),
    ];
  });
}

function billDoubts(bill: Bill, usual: UsualFigures, isEdit: boolean): Doubt[] {
  const nets = netTotals(bill);
  return bill.items.flatMap((item, index) => {
    const { productId = '', name, factor, unitPricePaisa, totalPaisa } = item;
    const product = usual.product.get(productId);
    if (!product) return [];
    const level = usual.stock.get(productId) ?? NO_STOCK;
    const netPricePaisa = totalPaisa && scale(unitPricePaisa, nets[index] ?? 0, totalPaisa);
    const salePricePaisa = priceOfUnit(item, lineTotal(factor, product.salePricePaisa));
    // On an edit, the last cost may be the very slip that is being put right.
    const lastCostPaisa = isEdit ? undefined : priceOfUnit(item, lastCostOf(level, factor));
    const prices =
      bill.kind === 'sale'
        ? { usualPaisa: salePricePaisa, costPaisa: priceOfUnit(item, costOf(level, factor)) }
        : { usualPaisa: lastCostPaisa ?? salePricePaisa };
    return [
      ...priceDoubts(item, netPricePaisa, prices),
      ...quantityDoubts({ name, unit: product.unit, qty: baseQtyOf(item) }),
    ];
  });
}

/** An edit is not asked again about what was already saved. */
function newDoubts<Subject>(
  doubtsOf: (subject: Subject) => Doubt[],
  edited: Subject,
  saved: Subject | undefined,
): Doubt[] {
  const settled = new Set((saved ? doubtsOf(saved) : []).map((doubt) => JSON.stringify(doubt)));
  return doubtsOf(edited).filter((doubt) => !settled.has(JSON.stringify(doubt)));
}
