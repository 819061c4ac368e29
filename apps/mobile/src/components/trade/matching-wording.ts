import { agreedChangeOf } from '@jorakhata/domain/trade/outlook';
import type { ProposalView } from '@jorakhata/domain/trade/twins';
import type { TFunction } from 'i18next';
import { goodsOf } from '@/database/indexes/ledger';
import { dotted } from '@/language/dotted';
import { entryTitle } from '../ledger/wording';

const AS_RECEIVED = {
  entry: 'entry',
  reversal: 'reversal',
  sale: 'purchase',
  purchase: 'sale',
  saleReturn: 'purchaseReturn',
  purchaseReturn: 'saleReturn',
} as const;

/** What a proposal will be called in this user's ledger. */
export function titleInLedger(t: TFunction, { terms, role }: ProposalView): string {
  if (terms.kind === 'startingBalance') return t('trade.matching.start.title');
  if (terms.kind === 'order') {
    return dotted(t('trade.kind.order'), t('ledger.items', { count: terms.items.length }));
  }
  return entryTitle(t, {
    kind: role === 'author' ? terms.kind : AS_RECEIVED[terms.kind],
    changePaisa: agreedChangeOf({ terms, role }),
    note: terms.note,
    correctsId: 'correctsId' in terms ? terms.correctsId : undefined,
    mode: terms.kind === 'entry' && terms.mode !== 'none' ? terms.mode : undefined,
    goods: 'items' in terms ? goodsOf(terms) : undefined,
  });
}
