import { itemsOf } from '@jorakhata/domain/documents/document';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import type { PullReply } from '@jorakhata/domain/sync/protocol';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import {
  booksCancelOut,
  type CheckReply,
  type LinkCheck,
} from '@jorakhata/domain/trade/match-check';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { isInRange } from '../books/change-reader';
import { documents } from '../books/documents.table';
import { latestVersion } from '../books/latest-checkpoint';
import { asChanges } from '../books/owned-store';
import { isInLedgerOf } from '../books/party-documents';
import { mappings } from '../books/records.table';
import { stores } from '../books/stores';
import { Database, type Queries } from '../database/database';
import { ServerEnvironment } from '../environment';
import { ledgerSums } from './ledger-sums';
import { linksOf, type Pairing, pairingOf, readLinkChanges, requireLink } from './link.store';
import { links } from './links.table';
import { hasPrivateQuestion } from './private-questions';
import { openProposalsOf, proposalSideOf, readProposalChanges } from './proposal.store';

const PAGE_DOCUMENTS = 500;

@Injectable()
export class MatchChecks {
  constructor(
    private readonly database: Database,
    private readonly environment: ServerEnvironment,
  ) {}

  /** Compares both books of each of these links that is the caller's and active. */
  run(userId: string, linkIds: string[]): Promise<CheckReply> {
    return this.database.snapshot(async (queries) => {
      const checks: LinkCheck[] = [];
      for (const link of await linksOf(queries, userId, inArray(links.id, linkIds))) {
        const pairing = pairingOf(link, userId);
        if (pairing) checks.push(await this.check(queries, pairing));
      }
      return { cursor: await latestVersion(queries, userId), links: checks };
    });
  }

  /** The server's copy of the caller's side of a link, for a phone whose own has gone wrong. */
  records(userId: string, linkId: string, since: number): Promise<PullReply> {
    return this.database.snapshot(async (queries) => {
      const page = await linkRecords(queries, userId, linkId, since);
      return { ...page, serverTime: this.environment.now() };
    });
  }

  private async check(queries: Queries, pairing: Pairing): Promise<LinkCheck> {
    const { link, me, partner } = pairing;
    const own = await ledgerSums(queries, me, link.id);
    const waiting = await openProposalsOf(queries, link.id);
    const check = {
      ...own,
      linkId: link.id,
      partnerAgreedPaisa: (await ledgerSums(queries, partner, link.id)).agreedPaisa,
      waitingCount: waiting.length,
      versionSum:
        own.versionSum +
        sumOf(waiting, (open) => open[`${proposalSideOf(open, me.userId)}Version`]),
      partnerHasQuestion: (await hasPrivateQuestion(queries, pairing)) || undefined,
      checkedAt: this.environment.now(),
    };
    if (!booksCancelOut(check)) {
      this.environment.log.error({ linkId: link.id }, 'linked books do not cancel out');
    }
    return check;
  }
}

/** A pull of only what one link involves, so that a repair need not fetch all of a user's books. */
async function linkRecords(
  queries: Queries,
  userId: string,
  linkId: string,
  since: number,
): Promise<Omit<PullReply, 'serverTime'>> {
  const link = await requireLink(queries, userId, linkId);
  const contactId = link.inviterId === userId ? link.inviterContactId : link.inviteeContactId;
  if (!contactId) throw new Refusal('notLinked', 'The invitation was never accepted');

  const me = { userId, contactId };
  const head = await latestVersion(queries, userId);
  const [last] = await queries
    .select({ version: documents.version })
    .from(documents)
    .where(and(isInLedgerOf(me), gt(documents.version, since)))
    .orderBy(documents.version)
    .offset(PAGE_DOCUMENTS - 1)
    .limit(1);
  const range = { since, until: last?.version ?? head };

  const inPage = and(isInLedgerOf(me), isInRange(documents.version, range));
  const stored = await stores.document.where(queries, userId, inPage);
  // An accept can make products and mappings, which a phone that missed it lacks too.
  const items = stored.flatMap(({ record }) => itemsOf(record));
  const productIds = items.flatMap(({ productId }) => productId ?? []);
  const products = await stores.product.byIds(queries, userId, productIds);
  const mapped = await stores.mapping.where(queries, userId, eq(mappings.contactId, contactId));
  const proposals = await readProposalChanges(queries, userId, range);
  const links = await readLinkChanges(queries, userId, range);
  const changes = [
    ...asChanges('product', products),
    ...asChanges('mapping', mapped),
    ...asChanges('document', stored),
    ...proposals.filter(({ record }) => record.linkId === link.id),
    ...links.filter(({ record }) => record.id === link.id),
  ];
  return { changes, cursor: range.until, head };
}
