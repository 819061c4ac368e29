import type { Paisa } from '@jorakhata/domain/money/amount';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { startingBalanceSchema } from '@jorakhata/domain/trade/answers';
import { comparisonSchema, type LedgerComparison } from '@jorakhata/domain/trade/earlier-entries';
import type { Link } from '@jorakhata/domain/trade/link';
import type { BooksState } from '@/database/state';
import { runAction } from '../action';
import { parseReply } from '../api';
import type { ShopSession } from '../shop-session';
import { expectedProposal } from './waiting';

/** This link, and the contact's earlier ones with the same partner. */
export function linkIdsWithPartner(state: BooksState, { contactId, partnerPhone }: Link): string[] {
  return [...state.link.values()]
    .filter((link) => link.contactId === contactId && link.partnerPhone === partnerPhone)
    .flatMap(({ id, status }) => (status === 'active' || status === 'ended' ? id : []));
}

/** Both books from before the link. The partner's is only on the server, so this needs a connection. */
export async function compareEarlierEntries(
  shop: ShopSession,
  linkId: string,
): Promise<LedgerComparison> {
  const path = `/links/${linkId}/starting-balance`;
  return parseReply(comparisonSchema, await shop.api({ method: 'GET', path }));
}

/** Offers one figure for all that came before the link. Positive is "you will get". Gives its id. */
export function proposeStartingBalance(
  shop: ShopSession,
  linkId: string,
  balancePaisa: Paisa,
  note?: string,
): Promise<string> {
  const { clock } = shop;
  return runAction(shop, async (action) => {
    const { status, contactId, isStartAgreed } = action.state.link.get(linkId) ?? {};
    if (status !== 'active' || !contactId) throw new Refusal('notLinked', 'The link is not active');
    if (isStartAgreed) throw new Refusal('alreadyAgreed', 'The starting balance is agreed');

    const [id, now] = [clock.newId(), clock.now()];
    const figure = { balancePaisa, date: clock.today(), note };
    const record = expectedProposal(
      { id, linkId, contactId, updatedAt: now },
      { ...figure, kind: 'startingBalance', occurredAt: now },
    );
    const request = {
      action: 'startingBalance',
      subjectId: id,
      path: `/links/${linkId}/starting-balance`,
      body: startingBalanceSchema.parse({ id, ...figure }),
      datedAt: now,
    };
    await action.request(request, [{ type: 'proposal', record }]);
    return id;
  });
}
