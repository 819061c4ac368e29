import { matchKey } from '../../text/search';
import type { Listing } from './listing';
import type { RowProblem } from './problems';

/** Finds the rows of one file that repeat an earlier row. */
export class RepeatFinder {
  private readonly firstByName = new Map<string, Listing>();
  /** Holds only rows that share a name and barcodes, so a file with none pays nothing for it. */
  private readonly rowByContent = new Map<string, number>();

  /** A row pasted twice is left out. One that differs in anything may be another product. */
  check(listing: Listing): RowProblem | undefined {
    const { row, name, barcodes } = listing;
    const key = [matchKey(name), ...barcodes].join('\n');
    const first = this.firstByName.get(key);
    if (!first) {
      this.firstByName.set(key, listing);
      return undefined;
    }

    const content = contentOf(listing);
    const earlierRow = this.rowByContent.set(contentOf(first), first.row).get(content);
    if (earlierRow) return { row, name, earlierRow, cause: 'repeatedRow', outcome: 'rowLeftOut' };
    this.rowByContent.set(content, row);
    // Our own export tells two products of one name apart.
    if (listing.id && first.id && listing.id !== first.id) return undefined;
    return { row, name, earlierRow: first.row, cause: 'repeatedName', outcome: 'kept' };
  }
}

function contentOf(listing: Listing): string {
  return JSON.stringify({ ...listing, row: 0, name: matchKey(listing.name) });
}
