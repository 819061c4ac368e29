import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import type { Books } from '@/database/books';
import type { BooksState } from '@/database/state';
import type { Format } from '@/language/format';
import { translatorFor } from '@/language/i18n';
import { type ReviewItem, reviewItems } from '../sync/review';
import { eventText, kindText, partnerName, queuedActionText } from './wording';

/** A trade request that the server refused, with text that says why. */
interface RejectedRequest {
  item: ReviewItem;
  subjectId: string;
  name: string;
  text: string;
  /** Whether the request holds the only copy of something that the user wrote. */
  holdsWork: boolean;
}

export function readRejectedRequests(
  books: Books,
  refused: BooksState['refused'],
  format: Format,
): Promise<RejectedRequest[]> {
  const none = new Map<string, never>();
  const items = reviewItems({ refused, conflict: none, openProposals: none, requests: none });
  return Promise.all(
    items.flatMap((item) => {
      const request = item.refusedCall?.request;
      return request?.path.startsWith('/links') ? describe(books, format, item, request) : [];
    }),
  );
}

async function describe(
  books: Books,
  format: Format,
  item: ReviewItem,
  { action, subjectId }: { action: string; subjectId: string },
): Promise<RejectedRequest> {
  const t = translatorFor(format.language);
  const proposal = await books.read.get('proposal', subjectId);
  const state = books.state.getState();
  const link = state.link.get(subjectId);
  const name = partnerName(state, proposal ?? link ?? {});
  const event = proposal?.history.at(-1);

  const cause = item.cause === 'conflict' ? 'stale' : item.cause;
  let why: string = t(`problems.refusal.${cause}`);
  if (cause === 'stale' && proposal && event) {
    const which = joinWithDots(
      kindText(t, proposal.terms),
      format.money(termsTotal(proposal.terms)),
    );
    why = t('trade.instead', { event: eventText(t, event, proposal.role, name), which });
  }
  if (cause === 'stale' && link) why = t(`trade.news.${link.status}`);
  return {
    item,
    subjectId,
    name,
    text: t('trade.requestRejected', { what: queuedActionText(t, action), why }),
    holdsWork: item.change !== undefined && action !== 'cancel',
  };
}
