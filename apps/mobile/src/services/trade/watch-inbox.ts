import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { Link } from '@jorakhata/domain/trade/link';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import type { TFunction } from 'i18next';
import type { BooksState } from '@/database/state';
import type { Unsubscribe } from '@/device/device';
import { type Format, formatFor } from '@/language/format';
import { translatorFor } from '@/language/i18n';
import { notificationText } from '../notification-text';
import { trackAlert } from '../pending-alerts';
import type { ShopSession } from '../shop-session';
import { readRejectedRequests } from './rejected-requests';
import { eventText, kindText, partnerName, proposalText } from './wording';

interface Arrivals {
  proposals: Proposal[];
  links: Link[];
  refused: BooksState['refused'];
}

interface News {
  title: string;
  body: string;
  path: string;
}

const INBOX = 'inbox';
const MOST_NAMED = 5;

/** Raises one notification for each pull that brings a partner's action or a rejected request. */
export function watchInbox(shop: ShopSession): Unsubscribe {
  const { books, device, sync } = shop;
  let seen = books.state.getState();
  let seenVersion = seen.position.cursor;
  let links: Link[] = [];

  const stopLinks = books.state.subscribe((state, before) => {
    if (state.link === before.link) return;
    const changed = [...state.link.values()].filter(
      (link) => !link.unsent && isNews(link, before.link.get(link.id)),
    );
    links.push(...changed);
  });

  const stopArrivals = sync.onArrival(({ changes, isRestore }) => {
    const state = books.state.getState();
    // A repair fetches old records again, which must not notify twice.
    const proposals = changes.flatMap((change) =>
      change.type === 'proposal' && change.version > seenVersion ? change.record : [],
    );
    const refused = new Map([...state.refused].filter(([key]) => !seen.refused.has(key)));
    if (!isRestore) {
      const raising = notify(shop, { proposals, links, refused });
      trackAlert(raising.catch((error: unknown) => device.crashes.report(error)));
    }
    seenVersion = Math.max(seenVersion, state.position.cursor);
    seen = state;
    links = [];
  });

  return () => {
    stopLinks();
    stopArrivals();
  };
}

function isNews({ status, role, isAnswered }: Link, before: Link | undefined): boolean {
  if (isAnswered) return role === 'inviter' && !before?.isAnswered;
  if (status === before?.status) return false;
  if (status === 'active') return role === (before?.isAnswered ? 'invitee' : 'inviter');
  return status === 'ended' || (status === 'invited' && role === 'invitee');
}

async function notify(
  { books, device, preferences }: ShopSession,
  arrivals: Arrivals,
): Promise<void> {
  const { language } = preferences.getState();
  const t = translatorFor(language);
  const state = books.state.getState();
  const rejected = await readRejectedRequests(books, arrivals.refused, formatFor(language));
  const isNotRejected = ({ id }: { id: string }): boolean =>
    !rejected.some(({ subjectId }) => subjectId === id);

  const news: News[] = [
    ...rejected.map(({ name, text }) => ({
      title: name || t('trade.inbox.title'),
      body: text,
      path: INBOX,
    })),
    ...arrivals.links.filter(isNotRejected).map((link) => ({
      title: partnerName(state, link.isAnswered ? { ...link, contactId: undefined } : link),
      body: t(`trade.news.${link.isAnswered ? 'answered' : link.status}`),
      path: INBOX,
    })),
    ...arrivals.proposals
      .filter(isNotRejected)
      .flatMap((each) => newsOf(t, formatFor(language), each, partnerName(state, each)) ?? []),
  ];
  const [first, ...more] = news;
  if (!first || !(await device.notifier.requestPermission())) return;
  const count = t('trade.news.many', { count: news.length });
  const names = [...new Set(news.map(({ title }) => title))].slice(0, MOST_NAMED).join(', ');
  const shown = more.length === 0 ? first : { title: count, body: names, path: INBOX };
  const text = notificationText(preferences.getState(), { ...shown, lockedTitle: count });
  return device.notifier.notifyNow(...text, shown.path);
}

function whatHappened(t: TFunction, proposal: Proposal, name: string): string | undefined {
  const { role, terms, history, duplicates, updatedAt } = proposal;
  const event = history.at(-1);
  // An answer to "same or separate?" can change a proposal and add nothing to its history.
  if (event?.at !== updatedAt) {
    const isAsked = role === 'author' && duplicates?.at(-1)?.state === 'claimed';
    return isAsked ? t('trade.concern.duplicate') : undefined;
  }
  if (event.by === role || event.action === 'unlink' || event.action === 'supersede')
    return undefined;
  return event.action === 'send'
    ? proposalText(t, proposal)
    : joinWithDots(eventText(t, event, role, name), kindText(t, terms));
}

function newsOf(t: TFunction, format: Format, proposal: Proposal, name: string): News | undefined {
  const { id, terms } = proposal;
  const what = whatHappened(t, proposal, name);
  if (!what) return undefined;
  return {
    title: name,
    body: joinWithDots(what, format.money(termsTotal(terms))),
    path: `order/${id}`,
  };
}
