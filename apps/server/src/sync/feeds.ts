import {
  RECORD_TYPES,
  type Records,
  type RecordType,
  type VersionedChange,
} from '@jorakhata/domain/sync/records';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import { givenSpan, isWithin, type Source, type Span, type VersionColumns } from '../books/feed';
import { stores } from '../books/stores';
import type { TableFor } from '../database/columns';
import type { Queries } from '../database/database';
import { type Param, prepared } from '../database/prepared';
import { groupFeeds } from '../groups/group.feeds';
import { groupDeliveries, groupMemberships } from '../groups/groups.table';
import { statementLinkStore } from '../ledger/statement-link.store';
import { linkFeed } from '../trade/link.feed';
import { links } from '../trade/links.table';
import { proposalFeed } from '../trade/proposal.store';
import { proposals } from '../trade/proposals.table';

// Both users share one row of these tables. The fields named here are added when it is read.
const link = links satisfies TableFor<Records['link'], 'role' | 'contactId' | PartnerField>;
const proposal = proposals satisfies TableFor<
  Records['proposal'],
  'role' | 'contactId' | 'history'
>;
type PartnerField = 'partnerName' | 'partnerPhone' | 'partnerHasCatalog';

const groupVersions: VersionColumns[] = [[groupDeliveries.userId, groupDeliveries.version]];

const sources: { [Type in RecordType]: Source<Type> } = {
  ...stores,
  statementLink: statementLinkStore,
  link: {
    feed: linkFeed,
    stamps: [
      [link.inviterId, link.inviterVersion],
      [link.inviteeId, link.inviteeVersion],
    ],
  },
  proposal: {
    feed: proposalFeed,
    stamps: [
      [proposal.authorId, proposal.authorVersion],
      [proposal.receiverId, proposal.receiverVersion],
    ],
  },
  group: { feed: groupFeeds.group, stamps: groupVersions },
  groupMember: { feed: groupFeeds.groupMember, stamps: groupVersions },
  groupExpense: { feed: groupFeeds.groupExpense, stamps: groupVersions },
  groupMembership: {
    feed: groupFeeds.groupMembership,
    stamps: [[groupMemberships.userId, groupMemberships.version]],
  },
};

const changedTypes = prepared((queries, param: Param<Span & { userId: string }>) => {
  const hasChanges = ([user, version]: VersionColumns): SQL => {
    const first = queries
      .select({ version })
      .from(version.table)
      .where(and(eq(user, param('userId')), isWithin(version, givenSpan(param))))
      .orderBy(version)
      .limit(1);
    return sql`${first} is not null`;
  };
  const verdicts = RECORD_TYPES.map(
    (type) => sql`(${type}, ${or(...sources[type].stamps.map(hasChanges))})`,
  );
  return queries
    .select({ type: sql<RecordType>`type` })
    .from(sql`(values ${sql.join(verdicts, sql`, `)}) as verdicts(type, has_news)`)
    .where(sql`has_news`);
});

/** A user's records whose versions are in a range. Only the types that have changes are read. */
export async function changesIn(
  queries: Queries,
  userId: string,
  range: Span,
): Promise<VersionedChange[]> {
  const changes: VersionedChange[] = [];
  if (range.until === range.since) return changes;
  for (const { type } of await changedTypes(queries, { ...range, userId })) {
    changes.push(...(await sources[type].feed(queries, userId, range)));
  }
  return changes;
}
