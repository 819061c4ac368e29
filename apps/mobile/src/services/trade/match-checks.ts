import { sumOf } from '@jorakhata/domain/money/arithmetic';
import {
  checkReplySchema,
  figuresAgree,
  type LinkFigures,
  MAX_LINKS_PER_CHECK,
} from '@jorakhata/domain/trade/match-check';
import type { BooksState } from '@/database/state';
import { parseReply } from '../api';
import type { ShopSession } from '../shop-session';
import { repairLink } from './repair';

type Outcomes = Map<string, 'confirmed' | 'repaired'>;

/** What this phone's copy of a link adds up to. */
export function localLinkFigures(state: BooksState, linkId: string): LinkFigures {
  const balance = state.balances.get(state.link.get(linkId)?.contactId ?? '');
  const waiting = [...state.openProposals.values()].filter((open) => open.linkId === linkId);
  return {
    balancePaisa: balance?.balancePaisa ?? 0,
    agreedPaisa: balance?.agreedPaisa?.[linkId] ?? 0,
    waitingCount: waiting.length,
    versionSum: (balance?.versionSum ?? 0) + sumOf(waiting, ({ version }) => version),
  };
}

export function activeLinkIds({ link }: BooksState): string[] {
  return [...link.values()].filter(({ status }) => status === 'active').map(({ id }) => id);
}

/** Whether the local books equal the server's at the cursor, with no unconfirmed local write. */
export function isFullySynced({ position }: BooksState): boolean {
  return position.isRestored && position.queuedSeq === position.settledSeq;
}

/**
 * Has the server compare both books of each link, checks this phone's copy against the result, and
 * repairs a copy that differs. A link is left out of the result while a sync is due, since the two
 * may then rightly differ.
 */
export async function checkMatches(
  shop: ShopSession,
  linkIds: readonly string[] = activeLinkIds(shop.books.state.getState()),
): Promise<Outcomes> {
  const outcomes: Outcomes = new Map();
  for (let start = 0; start < linkIds.length; start += MAX_LINKS_PER_CHECK) {
    const body = { linkIds: linkIds.slice(start, start + MAX_LINKS_PER_CHECK) };
    const reply = await shop.api({ method: 'POST', path: '/links/checks', body });
    const { cursor, links } = parseReply(checkReplySchema, reply);

    const differing = await shop.books.transact((transaction, state) => {
      if (!isFullySynced(state) || state.position.cursor !== cursor) return [];
      for (const check of links) {
        const { linkId } = check;
        transaction.set('matchChecks', linkId, check);
        if (figuresAgree(localLinkFigures(state, linkId), check)) outcomes.set(linkId, 'confirmed');
      }
      // The server leaves out a link that has ended, which this phone may have missed.
      return activeLinkIds(state).filter((id) => body.linkIds.includes(id) && !outcomes.has(id));
    });
    for (const linkId of differing) {
      if (await repairLink(shop, linkId)) outcomes.set(linkId, 'repaired');
    }
  }
  return outcomes;
}
