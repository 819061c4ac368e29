import { type EntryMoney, isPaidBothWays, paymentIn } from '@jorakhata/domain/documents/payment';
import type { Contact, ContactType } from '@jorakhata/domain/ledger/contact';
import { ENTRY_MODES, type EntryMode } from '@jorakhata/domain/ledger/direction';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { TFunction } from 'i18next';
import type { LedgerRow } from '@/database/tables';
import type { Format } from '@/language/format';
import { type Tone, toneOfBalance } from '@/theme/colours';

export function balanceLabel(t: TFunction, balancePaisa: Paisa): string {
  if (balancePaisa === 0) return t('ledger.settled');
  return t(balancePaisa > 0 ? 'ledger.youWillGet' : 'ledger.youWillGive');
}

export function directionLabel(t: TFunction, changePaisa: Paisa): string {
  if (changePaisa === 0) return t('ledger.paidInFull');
  return t(changePaisa > 0 ? 'ledger.gave' : 'ledger.got');
}

/** With a customer or a supplier, an entry that moves no money is for goods. */
export function entryModeOptions(
  t: TFunction,
  type: ContactType | undefined,
): { value: EntryMode; label: string }[] {
  return ENTRY_MODES.map((value) => ({
    value,
    label: t(
      value === 'none' && type !== 'personal'
        ? 'ledger.entry.goodsOnCredit'
        : `ledger.mode.${value}`,
    ),
  }));
}

export function entryModeText(t: TFunction, entry: EntryMoney): string {
  return t(isPaidBothWays(paymentIn(entry)) ? 'counter.money.both' : `ledger.mode.${entry.mode}`);
}

/** What a ledger line is called: the user's own note, or else what happened. */
export function entryTitle(t: TFunction, row: LedgerRow): string {
  const { kind, goods, source, mode, note } = row;
  if (kind !== 'entry' && kind !== 'correction') {
    const event = goods?.reason ? t(`ledger.returnOf.${goods.reason}`) : t(`ledger.kind.${kind}`);
    return joinWithDots(event, goods && goodsNames(t, goods));
  }
  if (source === 'link') return t('ledger.startAgreed');
  if (row.correctsId) return joinWithDots(t('ledger.kind.correction'), note);
  if (note) return note;
  if (source === 'opening') return t('ledger.opening');
  return mode ? t(`ledger.payment.${mode}`) : directionLabel(t, row.changePaisa);
}

function goodsNames(t: TFunction, { names, itemCount }: NonNullable<LedgerRow['goods']>): string {
  const goods = names.join(', ');
  const count = itemCount - names.length;
  return count > 0 ? t('ledger.andMore', { goods, count }) : goods;
}

/** The `Row` props that show a balance at the end of the row. */
export function balanceColumn(
  t: TFunction,
  format: Format,
  balancePaisa: Paisa,
): { value: string; valueInk: Tone; caption: string } {
  const value = format.money(Math.abs(balancePaisa));
  return { value, valueInk: toneOfBalance(balancePaisa), caption: balanceLabel(t, balancePaisa) };
}

/** A subtitle that tells apart contacts with the same name. */
export function typeAndPhone(t: TFunction, format: Format, { type, phone }: Contact): string {
  return joinWithDots(t(`ledger.type.${type}`), phone && format.phone(phone));
}
