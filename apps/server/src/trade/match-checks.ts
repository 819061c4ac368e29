import { sumOf } from '@jorakhata/domain/money/arithmetic';
import type { PullReply } from '@jorakhata/domain/sync/protocol';
import { booksCancelOut, type Checks, type LinkCheck } from '@jorakhata/domain/trade/match-check';
import { Injectable } from '@nestjs/common';
import { inArray } from 'drizzle-orm';
import { headOf } from '../books/head';
import { Database, type Queries } from '../database/database';
import { ServerEnvironment } from '../environment';
import { ledgerSums } from './ledger-sums';
import { linkRecords } from './link-records';
import { linksOf, type Pairing, pairingOf } from './link.store';
import { links } from './links.table';
import { openProposalsOf, roleIn } from './proposal.store';

@Injectable()
export class MatchChecks {
  constructor(
    private readonly database: Database,
    private readonly environment: ServerEnvironment,
  ) {}

  /** Compares both books of each of these links that is the caller's and active. */
  run(userId: string, linkIds: string[]): Promise<Checks> {
    return this.database.snapshot(async (queries) => {
      const checks: LinkCheck[] = [];
      for (const link of await linksOf(queries, userId, inArray(links.id, linkIds))) {
        const pairing = pairingOf(link, userId);
        if (pairing) checks.push(await this.check(queries, pairing));
      }
      return { cursor: await headOf(queries, userId), links: checks };
    });
  }

  /** The server's copy of the caller's side of a link, for a phone whose own has gone wrong. */
  records(userId: string, linkId: string, since: number): Promise<PullReply> {
    return this.database.snapshot(async (queries) => {
      const page = await linkRecords(queries, userId, linkId, since);
      return { ...page, serverTime: this.environment.now() };
    });
  }

  private async check(queries: Queries, { link, me, partner }: Pairing): Promise<LinkCheck> {
    const own = await ledgerSums(queries, me, link.id);
    const waiting = await openProposalsOf(queries, link.id);
    const check = {
      ...own,
      linkId: link.id,
      partnerAgreedPaisa: (await ledgerSums(queries, partner, link.id)).agreedPaisa,
      waitingCount: waiting.length,
      versionSum:
        own.versionSum + sumOf(waiting, (open) => open[`${roleIn(open, me.userId)}Version`]),
      checkedAt: this.environment.now(),
    };
    if (!booksCancelOut(check)) {
      this.environment.log.error({ linkId: link.id }, 'linked books do not cancel out');
    }
    return check;
  }
}
