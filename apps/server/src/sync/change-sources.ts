import {
  RECORD_TYPES,
  type Records,
  type RecordType,
  type VersionedChange,
} from '@jorakhata/domain/sync/records';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import {
  type ChangeSource,
  isInRange,
  rangeParams,
  type VersionColumns,
  type VersionRange,
} from '../books/change-reader';
import { stores } from '../books/stores';
import type { TableFor } from '../database/columns';
import type { Queries } from '../database/database';
import { type Param, prepared } from '../database/prepared';
import { groupChangeSources } from '../groups/change-readers';
import { statementLinkStore } from '../ledger/statement-link.store';
import { readLinkChanges } from '../trade/link.store';
import { links } from '../trade/links.table';
import { readProposalChanges } from '../trade/proposal.store';
import { proposals } from '../trade/proposals.table';

// Both users share one row of these tables. The fields named here are added when it is read.
const link = links satisfies TableFor<
  Records['link'],
  'role' | 'contactId' | 'isAnswered' | PartnerField
>;
const proposal = proposals satisfies TableFor<
  Records['proposal'],
  'role' | 'contactId' | 'history'
>;
type PartnerField = 'partnerName' | 'partnerPhone' | 'partnerHasCatalog';

const sources: { [Type in RecordType]: ChangeSource<Type> } = {
  ...stores,
  ...groupChangeSources,
  statementLink: statementLinkStore,
  link: {
    readChanges: readLinkChanges,
    versionColumns: [
      [link.inviterId, link.inviterVersion],
      [link.inviteeId, link.inviteeVersion],
    ],
  },
  proposal: {
    readChanges: readProposalChanges,
    versionColumns: [
      [proposal.authorId, proposal.authorVersion],
      [proposal.receiverId, proposal.receiverVersion],
    ],
  },
};

const changedTypes = prepared((queries, param: Param<VersionRange & { userId: string }>) => {
  const hasChanges = ([user, version]: VersionColumns): SQL => {
    const first = queries
      .select({ version })
      .from(version.table)
      .where(and(eq(user, param('userId')), isInRange(version, rangeParams(param))))
      .orderBy(version)
      .limit(1);
    return sql`${first} is not null`;
  };
  const verdicts = RECORD_TYPES.map(
    (type) => sql`(${type}, ${or(...sources[type].versionColumns.map(hasChanges))})`,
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
  range: VersionRange,
): Promise<VersionedChange[]> {
  const changes: VersionedChange[] = [];
  if (range.until === range.since) return changes;
  for (const { type } of await changedTypes(queries, { ...range, userId })) {
    changes.push(...(await sources[type].readChanges(queries, userId, range)));
  }
  return changes;
}
