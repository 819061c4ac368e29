import type { Checks, LinkCheck } from '@jorakhata/domain/matching/check';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { documents } from '../../books/documents.table';
import { headOf } from '../../books/head';
import { Database, type Queries } from '../../database/database';
import { World } from '../../world';
import { linksOf, type Pairing, pairingOf, type Side } from '../link.store';
import { links } from '../links.table';

/** Sums both books from their entries. No running total is trusted. */
@Injectable()
export class MatchChecks {
  constructor(
    private readonly database: Database,
    private readonly world: World,
  ) {}

  /** Checks the links on which something changed after `since`. */
  run(userId: string, since: number): Promise<Checks> {
    return this.database.snapshot(async (queries) => {
      const cursor = await headOf(queries, userId);
      const checks: LinkCheck[] = [];
      for (const { link, me, partner } of await changedPairings(queries, userId, since)) {
        const mine = await sums(queries, me, link.id);
        const theirs = await sums(queries, partner, link.id);
        checks.push({ linkId: link.id, ...mine, partnerAgreedPaisa: theirs.agreedPaisa });
      }
      return { cursor, checkedAt: this.world.now(), links: checks };
    });
  }
}

async function changedPairings(
  queries: Queries,
  userId: string,
  since: number,
): Promise<Pairing[]> {
  const active = await linksOf(queries, userId, eq(links.status, 'active'));
  const pairings = active.flatMap((link) => pairingOf(link, userId) ?? []);
  if (since === 0) return pairings;

  const changed = await queries
    .selectDistinct({ contactId: documents.contactId })
    .from(documents)
    .where(and(eq(documents.ownerId, userId), gt(documents.version, since)));
  return pairings.filter(({ link, me }) => {
    const version = (link.inviterId === userId ? link.inviterVersion : link.inviteeVersion) ?? 0;
    return version > since || changed.some(({ contactId }) => contactId === me.contactId);
  });
}

async function sums(
  queries: Queries,
  side: Side,
  linkId: string,
): Promise<Pick<LinkCheck, 'balancePaisa' | 'agreedPaisa'>> {
  const total = sql`sum(${documents.ledgerPaisa})`;
  const [row] = await queries
    .select({
      balancePaisa: sql`coalesce(${total}, 0)`.mapWith(Number),
      agreedPaisa:
        sql`coalesce(${total} filter (where ${eq(documents.linkId, linkId)}), 0)`.mapWith(Number),
    })
    .from(documents)
    .where(and(eq(documents.ownerId, side.userId), eq(documents.contactId, side.contactId)));
  return row ?? { balancePaisa: 0, agreedPaisa: 0 };
}
