import type { FieldProblem } from '../../fields/problem';
import type { ColumnRole } from './headings';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
/** A workbook is a zip archive, and a small one can hold more than a phone's memory. */
export const MAX_UNZIPPED_BYTES = 100 * 1024 * 1024;
export const MAX_ROWS = 20_000;
/** The lowest row that may be filled, counting one row of headings. */
export const LAST_ROW = MAX_ROWS + 1;

type FileProblem =
  'tooLarge' | 'tooLargeUnzipped' | 'tooManyRows' | 'notATable' | 'damaged' | 'empty' | 'openQuote';

/** A file that nothing can be taken from. */
export class UnusableFile extends Error {
  readonly problem: FileProblem;
  readonly row: number | undefined;

  constructor(problem: FileProblem, row?: number) {
    super(problem);
    this.problem = problem;
    this.row = row;
  }
}

export type CellProblem =
  | FieldProblem
  | 'garbled'
  | 'unclearMark'
  | 'roundedCode'
  | 'badCheckDigit'
  | 'tooManyBarcodes'
  | 'notYesOrNo'
  | 'noPrice'
  | 'nameOnly'
  | 'totalRow'
  | 'extraCells'
  | 'splitFigure'
  | 'otherUnit'
  | 'unitGuessed'
  | 'unitFixed'
  | 'inexactPack'
  | 'oldPackPrice'
  | 'repeatedRow'
  | 'repeatedName'
  | 'mayBeDouble'
  | 'archived';

export interface RowProblem {
  /** As a spreadsheet numbers it. */
  row: number;
  name?: string;
  role?: ColumnRole;
  /** The cell as the file has it. */
  text?: string;
  /** The earlier row that this one repeats. */
  earlierRow?: number;
  cause: CellProblem;
  outcome: 'rowLeftOut' | 'cellLeftOut' | 'kept' | 'zeroPrice' | 'addedAsNew';
}
