import { dayOf } from '@jorakhata/domain/calendar';
import { figuresAgree } from '@jorakhata/domain/trade/match-check';
import type { Unsubscribe } from '@/device/device';
import { reportUnexpected } from '../errors';
import type { ShopSession } from '../shop-session';
import { activeLinkIds, checkMatches, isFullySynced, localLinkFigures } from './match-checks';

/** Checks each link after a sync has changed it, and otherwise once a day. */
export function watchMatches(shop: ShopSession): Unsubscribe {
  const stopped = new AbortController();
  let hasNews = false;
  let isRunning = false;
  let checkedCursor = 0;

  async function run(): Promise<void> {
    isRunning = true;
    while (hasNews && !stopped.signal.aborted) {
      hasNews = false;
      const { cursor } = shop.books.state.getState().position;
      await checkMatchesQuietly(shop, linksDue(shop, cursor !== checkedCursor), stopped.signal);
      checkedCursor = cursor;
    }
    isRunning = false;
  }

  const unsubscribe = shop.sync.status.subscribe(({ connection, progress }) => {
    if (connection !== 'online' || progress < 1) return;
    hasNews = true;
    if (!isRunning) void run();
  });
  return () => {
    unsubscribe();
    stopped.abort();
  };
}

/** Checks links in the background. On failure, the badge stays as it is until the next check. */
export async function checkMatchesQuietly(
  shop: ShopSession,
  linkIds: readonly string[],
  signal: AbortSignal,
): Promise<void> {
  const { crashes } = shop.device;
  if (!isFullySynced(shop.books.state.getState())) return;
  try {
    // A reply that came after signing out would be written into books that are closed.
    const api: ShopSession['api'] = (call) => shop.api({ ...call, signal });
    const outcomes = await checkMatches({ ...shop, api }, linkIds);
    if ([...outcomes.values()].includes('repaired')) {
      crashes.report(new Error('A linked ledger differed from the server’s, and was repaired'));
    }
  } catch (error) {
    reportUnexpected(crashes, error);
  }
}

function linksDue({ books, clock }: ShopSession, hasPulled: boolean): string[] {
  const state = books.state.getState();
  const today = clock.today();
  return activeLinkIds(state).filter((linkId) => {
    const check = state.matchChecks.get(linkId);
    if (!check || dayOf(check.checkedAt) !== today) return true;
    // The partner's "separate" changes no figure.
    if (check.partnerHasQuestion && hasPulled) return true;
    return !figuresAgree(localLinkFigures(state, linkId), check);
  });
}
