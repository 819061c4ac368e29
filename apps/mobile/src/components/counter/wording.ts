import { lastInstantOf } from '@jorakhata/domain/calendar';
import type { CostChange } from '@jorakhata/domain/counter/cost-change';
import { isAmountOnly } from '@jorakhata/domain/counter/line';
import type { ReturnableLine } from '@jorakhata/domain/counter/returning';
import type { Settlement } from '@jorakhata/domain/counter/settlement';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import {
  isPaidBothWays,
  paidByMode,
  type Payment,
  type PaymentMode,
} from '@jorakhata/domain/documents/payment';
import type { MoneyMode, Paisa } from '@jorakhata/domain/money/amount';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';
import type { BillOrReturn } from '@/services/counter/bill-days';
import type { Tone } from '@/theme/colours';

/** "2.5 kg × ৳75.00". */
export function qtyTimesPriceText(
  format: Format,
  { qty, unit, unitPricePaisa }: Pick<BillItem, 'qty' | 'unit' | 'unitPricePaisa'>,
): string {
  return `${format.quantity(qty, unit)} × ${format.money(unitPricePaisa)}`;
}

export function freeUnitsText(t: TFunction, format: Format, item: BillItem): string | undefined {
  const { freeQty, freeUnit = item.unit } = item;
  return freeQty ? t('counter.free', { qty: format.quantity(freeQty, freeUnit) }) : undefined;
}

export function costChangeText(
  t: TFunction,
  format: Format,
  { fromPaisa, toPaisa }: CostChange,
  unit: string,
): string {
  return t('counter.costChanged', {
    from: format.money(fromPaisa),
    to: format.rate(toPaisa, unit),
  });
}

/** The change, the due, or the extra paid against old dues. Undefined for an exact payment. */
export function paymentRemainderOf(
  t: TFunction,
  kind: 'sale' | 'purchase',
  {
    totalPaisa,
    paidPaisa,
    changePaisa = 0,
  }: Pick<Settlement, 'totalPaisa' | 'paidPaisa'> & Partial<Settlement>,
): { label: string; paisa: Paisa; tone: Tone } | undefined {
  const duePaisa = totalPaisa - paidPaisa;
  if (changePaisa > 0)
    return { label: t(`counter.${kind}.change`), paisa: changePaisa, tone: 'primary' };
  if (duePaisa < 0) return { label: t('counter.againstDues'), paisa: -duePaisa, tone: 'toward' };
  return duePaisa > 0 ? { label: t('counter.due'), paisa: duePaisa, tone: 'waiting' } : undefined;
}

/** Names the payment mode. Credit moves no money, so it reads as coming off the dues. */
export function paymentModeText(t: TFunction, mode: PaymentMode): string {
  return t(mode === 'credit' ? 'counter.offDues' : `ledger.mode.${mode}`);
}

/** Names the way that a bill or a refund was paid, which may be both. */
export function paidByText(t: TFunction, payment: Payment): string {
  return isPaidBothWays(payment) ? t('counter.money.both') : paymentModeText(t, payment.mode);
}

/** A row for each way that money went. `labelOf` names what was paid. */
export function paymentRows(
  t: TFunction,
  payment: Payment,
  labelOf: (mode: MoneyMode) => string,
): [label: string, amountPaisa: Paisa][] {
  const { cash, mobile } = paidByMode(payment);
  const rows: [string, Paisa][] = [
    [labelOf('cash'), cash],
    [labelOf('mobile'), mobile],
    [t('counter.money.changeInCash'), -cash],
  ];
  return rows.filter(([, amountPaisa]) => amountPaisa > 0);
}

export function maxReturnableText(format: Format, { item, unit, left }: ReturnableLine): string {
  return isAmountOnly(item) ? format.money(left.totalPaisa) : format.quantity(left.qty, unit);
}

/** Undefined for a back-dated bill, whose time is just the last instant of its day. */
export function receiptTimeText(
  format: Format,
  { date, occurredAt }: BillOrReturn,
): string | undefined {
  return occurredAt === lastInstantOf(date) ? undefined : format.time(occurredAt);
}
