import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { findHeadings, type Table, TOP_ROWS } from '@jorakhata/domain/stock/import/layout';
import { UnusableFile } from '@jorakhata/domain/stock/import/problems';
import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t', '|'];

/**
 * The separator that makes sense of the headings. The parser's own guess counts fields, which a
 * title above the table misleads, so it decides only when no heading is known.
 */
function separatorOf(text: string): string | undefined {
  const top = text.split('\n', TOP_ROWS).join('\n');
  const known = SEPARATORS.map(
    (delimiter) => findHeadings(Papa.parse<string[]>(top, { delimiter }).data).known,
  );
  const most = Math.max(...known);
  if (most > 0) return SEPARATORS[known.indexOf(most)];
  return Papa.parse(top, { skipEmptyLines: 'greedy' }).meta.delimiter;
}

export function csvTable(bytes: Uint8Array, rowLimit: number): Table {
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r+\n?/g, '\n');
  if (text.includes('\0') || text.startsWith('%PDF')) throw new UnusableFile('notATable');

  const delimiter = separatorOf(text);
  const { data, errors, meta } = Papa.parse<string[]>(text, { delimiter, preview: rowLimit });
  if (/[\p{L}\p{N}]/u.test(text.slice(meta.cursor))) throw new UnusableFile('tooManyRows');
  // Past a stray quotation mark there is no telling where one row ends and the next begins.
  const stray = errors.find(({ type }) => type === 'Quotes');
  if (stray) throw new UnusableFile('openQuote', (stray.row ?? 0) + 1);
  const rows = data.map((row) => row.map((cell) => cell.trim()));
  return { name: '', rows, separator: delimiter };
}
