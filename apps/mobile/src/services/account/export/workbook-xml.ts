import type { Cell, SheetRow } from './worksheet';

const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const WORKBOOK_TYPE = `${CONTENT_TYPE}.sheet`;
export const SHEET_END = '</sheetData></worksheet>';

const COLUMN_WIDTH = { least: 12, most: 40 };
const MAX_SHARED_TEXTS = 50_000;

/** The text style keeps a barcode's digits, and a name that starts with "=", through editing too. */
const STYLE = { plain: '', text: ' s="1"', amount: ' s="2"', day: ' s="3"' };
const STYLES = `<styleSheet xmlns="${MAIN}">
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy-mm-dd"/></numFmts>
<fonts count="1"><font><sz val="12"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4">${each([0, 49, 4, 164], (id) => `<xf numFmtId="${id}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`)}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** The workbook's table of texts, with each one's place in it. */
export type SharedTexts = Map<string, number>;
type Part = readonly [type: string, path: string];

export function sheetStart(firstRows: readonly SheetRow[]): string {
  const columns = each(firstRows[0] ?? [], (_, column) => {
    const lengths = firstRows.map(({ [column]: cell }) =>
      typeof cell === 'string' ? cell.length : 0,
    );
    const width = Math.min(Math.max(COLUMN_WIDTH.least, ...lengths) + 2, COLUMN_WIDTH.most);
    return `<col min="${column + 1}" max="${column + 1}" width="${width}" customWidth="1"/>`;
  });
  return `${PROLOGUE}<worksheet xmlns="${MAIN}"><cols>${columns}</cols><sheetData>`;
}

/**
 * Only a cell that follows a gap has its address, as the format allows. Addresses would be a
 * third of the text, and the part that deflates worst.
 */
export function rowsXml(
  rows: readonly SheetRow[],
  firstNumber: number,
  texts: SharedTexts,
): string {
  return each(rows, (row, index) => {
    const number = firstNumber + index;
    const cells = each(row, (cell, column) => {
      if (!cell) return '';
      const followsGap = column > 0 && !row[column - 1];
      return cellXml(cell, followsGap ? ` r="${lettersOf(column)}${number}"` : '', texts);
    });
    return `<row r="${number}">${cells}</row>`;
  });
}

/** The files that tie the sheets together, by path. */
export function frameOf(sheetNames: readonly string[], texts: SharedTexts): [string, string][] {
  const parts: Part[] = [
    ...sheetNames.map((_, index): Part => ['worksheet', `worksheets/sheet${index + 1}.xml`]),
    ['styles', 'styles.xml'],
    ['sharedStrings', 'sharedStrings.xml'],
  ];
  const sheets = each(
    sheetNames,
    (name, index) =>
      `<sheet name="${escaped(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const types = each<Part>(
    [['sheet.main', 'workbook.xml'], ...parts],
    ([type, path]) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE}.${type}+xml"/>`,
  );
  return Object.entries({
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${types}</Types>`,
    '_rels/.rels': relationsTo([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': relationsTo(parts),
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${sheets}</sheets></workbook>`,
    'xl/styles.xml': STYLES,
    'xl/sharedStrings.xml': `<sst xmlns="${MAIN}">${each([...texts.keys()], (text) => `<si>${textXml(text)}</si>`)}</sst>`,
  }).map(([path, xml]) => [path, PROLOGUE + xml]);
}

/** Apple's viewers may show only shared texts, so a text stays in its cell only once the table is full. */
function cellXml(cell: NonNullable<Cell>, address: string, texts: SharedTexts): string {
  if (typeof cell !== 'string') return `<c${address}${STYLE[cell.style]}><v>${cell.value}</v></c>`;
  let shared = texts.get(cell);
  if (shared === undefined && texts.size < MAX_SHARED_TEXTS) texts.set(cell, (shared = texts.size));
  return shared === undefined
    ? `<c${address}${STYLE.text} t="inlineStr"><is>${textXml(cell)}</is></c>`
    : `<c${address}${STYLE.text} t="s"><v>${shared}</v></c>`;
}

function textXml(text: string): string {
  return `<t xml:space="preserve">${escaped(text)}</t>`;
}

/** What XML cannot hold is written as _xHHHH_, and so is the start of text that looks like that. */
function escaped(text: string): string {
  const hexOf = (sign: string): string => sign.charCodeAt(0).toString(16).toUpperCase();
  return text
    .replace(/[^\t\n -\ufffd]|_(?=x[\da-f]{4})/gi, (sign) => `_x${hexOf(sign).padStart(4, '0')}_`)
    .replace(/[<>&"]/g, (sign) => `&#x${hexOf(sign)};`);
}

function relationsTo(parts: readonly Part[]): string {
  const relations = each(
    parts,
    ([type, path], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relations}</Relationships>`;
}

function lettersOf(column: number): string {
  const last = String.fromCharCode(65 + (column % 26));
  return column < 26 ? last : lettersOf(Math.floor(column / 26) - 1) + last;
}

function each<Item>(items: readonly Item[], xmlOf: (item: Item, index: number) => string): string {
  return items.map(xmlOf).join('');
}
