import type { PartyDocument } from '../documents/document';
import { signed } from '../ledger/direction';
import type { Paisa } from '../money/amount';

/** A line in a contact's ledger. It has its document's id, date and note. */
export interface LedgerEntry {
  contactId: string;
  /** Positive for Gave and negative for Got. */
  changePaisa: Paisa;
}

/** What a dealing adds to its contact's balance once it counts. */
export function balanceChangeOf(dealing: PartyDocument): Paisa {
  switch (dealing.kind) {
    case 'entry':
    case 'reversal':
      return signed(dealing);
    case 'sale':
    case 'purchaseReturn':
      return dealing.totalPaisa - dealing.paidPaisa;
    case 'purchase':
    case 'saleReturn':
      return dealing.paidPaisa - dealing.totalPaisa;
  }
}

export function ledgerEntryOf(dealing: PartyDocument): LedgerEntry | undefined {
  const { contactId } = dealing;
  const changePaisa = balanceChangeOf(dealing);
  // Partners see every trade that they agreed on, also one that left nothing owing.
  const isListed = changePaisa !== 0 || dealing.linkState === 'accepted';
  return contactId && isListed ? { contactId, changePaisa } : undefined;
}
