import type { Paisa } from '@jorakhata/domain/money/amount';
import type { TFunction } from 'i18next';
import type { LedgerRow } from '@/database/tables';
import { dotted } from '@/language/dotted';

export function balanceLabel(t: TFunction, balancePaisa: Paisa): string {
  if (balancePaisa === 0) return t('ledger.settled');
  return t(balancePaisa > 0 ? 'ledger.youWillGet' : 'ledger.youWillGive');
}

/** What a ledger line is called: the user's own note, or else what happened. */
export function entryTitle(t: TFunction, row: LedgerRow): string {
  const { kind, goods, source, mode, note } = row;
  if (kind !== 'entry') {
    const what =
      goods &&
      (goods.itemCount === 1 ? goods.firstName : t('ledger.items', { count: goods.itemCount }));
    return dotted(t(`ledger.kind.${kind}`), what);
  }
  if (source === 'link') return t('ledger.startAgreed');
  if (note) return note;
  if (source === 'opening') return t('ledger.opening');
  if (row.correctsId) return t('ledger.correction');
  if (mode) return t(`ledger.payment.${mode}`);
  return t(row.changePaisa > 0 ? 'ledger.gave' : 'ledger.got');
}
