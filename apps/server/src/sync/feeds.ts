import {
  RECORD_TYPES,
  type RecordType,
  type VersionedChange,
} from '@jorakhata/domain/sync/records';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import { givenSpan, isWithin, type Source, type Span, type VersionColumns } from '../books/feed';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { type Param, prepared } from '../database/prepared';
import { groupFeeds } from '../groups/group.feeds';
import { groupDeliveries, groupMemberships } from '../groups/groups.table';
import { statementLinkStore } from '../ledger/statement-link.store';
import { linkFeed } from '../trade/link.feed';
import { links } from '../trade/links.table';
import { proposalFeed } from '../trade/proposal.store';
import { proposals } from '../trade/proposals.table';

const delivered: VersionColumns[] = [[groupDeliveries.userId, groupDeliveries.version]];

const sources: { [Type in RecordType]: Source<Type> } = {
  ...stores,
  statementLink: statementLinkStore,
  link: {
    feed: linkFeed,
    stamps: [
      [links.inviterId, links.inviterVersion],
      [links.inviteeId, links.inviteeVersion],
    ],
  },
  proposal: {
    feed: proposalFeed,
    stamps: [
      [proposals.authorId, proposals.authorVersion],
      [proposals.receiverId, proposals.receiverVersion],
    ],
  },
  group: { feed: groupFeeds.group, stamps: delivered },
  groupMember: { feed: groupFeeds.groupMember, stamps: delivered },
  groupExpense: { feed: groupFeeds.groupExpense, stamps: delivered },
  groupMembership: {
    feed: groupFeeds.groupMembership,
    stamps: [[groupMemberships.userId, groupMemberships.version]],
  },
};

const typesWithNews = prepared((queries, given: Param<Span & { userId: string }>) => {
  const hasNews = ([user, version]: VersionColumns): SQL => {
    const first = queries
      .select({ version })
      .from(version.table)
      .where(and(eq(user, given('userId')), isWithin(version, givenSpan(given))))
      .orderBy(version)
      .limit(1);
    return sql`${first} is not null`;
  };
  const verdicts = RECORD_TYPES.map(
    (type) => sql`(${type}, ${or(...sources[type].stamps.map(hasNews))})`,
  );
  return queries
    .select({ type: sql<RecordType>`type` })
    .from(sql`(values ${sql.join(verdicts, sql`, `)}) as verdicts(type, has_news)`)
    .where(sql`has_news`);
});

/** A user's records whose versions fall in a span. Only the types that have any are read. */
export async function changesIn(
  queries: Queries,
  userId: string,
  span: Span,
): Promise<VersionedChange[]> {
  const changes: VersionedChange[] = [];
  if (span.until === span.since) return changes;
  for (const { type } of await typesWithNews(queries, { userId, ...span })) {
    changes.push(...(await sources[type].feed(queries, userId, span)));
  }
  return changes;
}
