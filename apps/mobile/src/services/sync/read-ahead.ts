import { MAX_PAGE_VERSIONS } from '@jorakhata/domain/sync/page-size';
import type { PullReply } from '@jorakhata/domain/sync/protocol';

/** Android makes five calls to a host at once, and one is left for the rest of the app. */
const PAGES_AHEAD = 4;

/** Asks for a long pull's next pages early, so that they arrive while the phone stores earlier ones. */
export class ReadAhead {
  private readonly asked = new Map<number, Promise<PullReply>>();

  constructor(private readonly fetchFullPage: (since: number) => Promise<PullReply>) {}

  /** The page after this version, if it has been asked for. */
  take(since: number): Promise<PullReply> | undefined {
    const page = this.asked.get(since);
    this.asked.delete(since);
    return page;
  }

  /**
   * Leaves out the last page. A record that is edited meanwhile moves from its own page to the end,
   * so the end must be read after all the others.
   */
  askBeyond({ cursor, head }: PullReply): void {
    const end = Math.min(cursor + PAGES_AHEAD * MAX_PAGE_VERSIONS, head - MAX_PAGE_VERSIONS);
    for (let since = cursor; since < end; since += MAX_PAGE_VERSIONS) {
      if (this.asked.has(since)) continue;
      const page = this.fetchFullPage(since);
      // Avoids an unhandled rejection if the pull ends early. A caller that awaits it still
      // gets the error.
      page.catch(() => undefined);
      this.asked.set(since, page);
    }
  }
}
