import { type DuplicateNote, sideAskedBy } from '@jorakhata/domain/trade/duplicate-notes';
import {
  looksLikeDuplicate,
  mergedPartsOf,
  partsToMerge,
} from '@jorakhata/domain/trade/duplicates';
import { isFromBeforeLink, isMergeable } from '@jorakhata/domain/trade/record-parts';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { findPartyDocument } from '../books/party-documents';
import type { Queries } from '../database/database';
import type { Pairing } from './link.store';
import { links } from './links.table';
import { proposals } from './proposals.table';

const UNASKED: Partial<DuplicateNote>[] = [{ state: 'suspected' }];

/** Whether the partner has yet to say if a private record of theirs doubles an accepted one. */
export async function hasPrivateQuestion(
  queries: Queries,
  { me, partner }: Pairing,
): Promise<boolean> {
  const pair = [me.userId, partner.userId];
  const { id, authorId, receiverId, duplicates } = proposals;
  const questioned = await queries
    .select({ id, authorId, receiverId, duplicates })
    .from(proposals)
    .innerJoin(links, eq(links.id, proposals.linkId))
    .where(
      and(
        inArray(links.inviterId, pair),
        inArray(links.inviteeId, pair),
        sql`${duplicates} @> ${JSON.stringify(UNASKED)}::jsonb`,
      ),
    );

  for (const proposal of questioned) {
    for (const note of proposal.duplicates ?? []) {
      if (note.state !== 'suspected' || proposal[`${sideAskedBy(note)}Id`] !== partner.userId)
        continue;
      // A note outlives its question when either record is corrected, reversed or merged with another.
      const own = await findPartyDocument(queries, partner.userId, note.otherId);
      const theirs = await findPartyDocument(queries, partner.userId, proposal.id);
      if (!isMergeable(own) || !isMergeable(theirs)) continue;
      if (!isFromBeforeLink(own) || own.contactId !== partner.contactId) continue;
      const parts = partsToMerge({ own, theirs }, mergedPartsOf([proposal], note.isAuthors));
      if (parts.length > 0 && looksLikeDuplicate({ own, theirs })) return true;
    }
  }
  return false;
}
