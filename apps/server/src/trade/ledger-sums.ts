import type { LinkFigures } from '@jorakhata/domain/trade/match-check';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { documents } from '../books/documents.table';
import { isInLedgerOf, type UserContact } from '../books/party-documents';
import type { Queries } from '../database/database';

/** Sums one side's ledger from its entries. No running total is trusted. */
export async function ledgerSums(
  queries: Queries,
  side: UserContact,
  linkId: string,
): Promise<Omit<LinkFigures, 'waitingCount'>> {
  const total = sql`sum(${documents.ledgerPaisa})`;
  const agreed = sql`${total} filter (where ${eq(documents.linkId, linkId)})`;
  const isLinkedEntry = and(isNotNull(documents.linkId), isNotNull(documents.ledgerPaisa));
  const versions = sql`sum(${documents.version}) filter (where ${isLinkedEntry})`;
  const [sums] = await queries
    .select({
      balancePaisa: sql`coalesce(${total}, 0)`.mapWith(Number),
      agreedPaisa: sql`coalesce(${agreed}, 0)`.mapWith(Number),
      versionSum: sql`coalesce(${versions}, 0)`.mapWith(Number),
    })
    .from(documents)
    .where(isInLedgerOf(side));
  return sums ?? { balancePaisa: 0, agreedPaisa: 0, versionSum: 0 };
}
