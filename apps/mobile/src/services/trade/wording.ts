import { type Direction, oppositeDirection } from '@jorakhata/domain/ledger/direction';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { ProposalSide } from '@jorakhata/domain/trade/lifecycle';
import type { Link } from '@jorakhata/domain/trade/link';
import type { Proposal, ProposalEvent } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import type { TFunction } from 'i18next';
import type { BooksState } from '@/database/state';

const NAMED_ACTIONS = [
  'send',
  'revise',
  'cancel',
  'accept',
  'reject',
  'requestChange',
  'withdrawRequest',
  'promise',
  'reschedule',
  'close',
  'rematch',
  'invite',
] as const;

/** The name that the user knows a partner by: their own contact's, or else the partner's own. */
export function partnerName(
  { contact }: Pick<BooksState, 'contact'>,
  partner: Pick<Link, 'contactId' | 'partnerName' | 'partnerPhone'>,
): string {
  return (
    contact.get(partner.contactId ?? '')?.name ?? partner.partnerName ?? partner.partnerPhone ?? ''
  );
}

/** A direction as the user sees it. Terms are written from the author's side. */
export function ownDirection(direction: Direction, role: ProposalSide): Direction {
  return role === 'author' ? direction : oppositeDirection(direction);
}

/** What a proposal says happened, from the reader's side: "Bought from you". */
export function proposalText(
  t: TFunction,
  { terms, role }: Pick<Proposal, 'terms' | 'role'>,
): string {
  switch (terms.kind) {
    case 'entry': {
      const direction = ownDirection(terms.direction, role);
      if (terms.correctsId) return t(`trade.says.correction.${direction}`);
      return joinWithDots(
        t(terms.mobilePaisa ? `ledger.${direction}` : `trade.says.${direction}.${terms.mode}`),
        terms.paysForId && t('trade.matching.duplicate.onBill'),
      );
    }
    case 'saleReturn':
    case 'purchaseReturn': {
      const isSeller = (terms.kind === 'saleReturn') === (role === 'author');
      return t(isSeller ? 'trade.says.offSale' : 'trade.says.offPurchase');
    }
    case 'reversal':
    case 'correction':
      return t(`ledger.kind.${terms.kind}`);
    case 'startingBalance':
      return t('trade.matching.start.title');
    case 'order':
    case 'purchase':
    case 'sale':
      if (terms.kind === 'sale' && terms.orderId) return t(`trade.orders.sent.${role}`);
      return t(`trade.says.${terms.kind}.${role}`);
  }
}

export function kindText(t: TFunction, terms: Terms): string {
  switch (terms.kind) {
    case 'entry':
      if (terms.correctsId) return t('ledger.kind.correction');
      return t(terms.mode === 'none' ? 'ledger.kind.entry' : 'trade.kind.payment');
    case 'saleReturn':
    case 'purchaseReturn':
      return t('trade.kind.goodsReturn');
    case 'reversal':
    case 'correction':
      return t('ledger.kind.correction');
    case 'order':
    case 'purchase':
    case 'sale':
    case 'startingBalance':
      return t(`trade.kind.${terms.kind}`);
  }
}

export function eventText(
  t: TFunction,
  { action, by }: ProposalEvent,
  role: ProposalSide,
  name: string,
): string {
  if (action === 'supersede' || action === 'outdate' || action === 'unlink')
    return t(`trade.closedBy.${action}`);
  return by === role ? t(`trade.byMe.${action}`) : t(`trade.byThem.${action}`, { name });
}

/** Names something that the user queued: "Your acceptance". */
export function queuedActionText(t: TFunction, action: string): string {
  return t(`trade.step.${NAMED_ACTIONS.find((named) => named === action) ?? 'other'}`);
}
