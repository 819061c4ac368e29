import { CFB } from '@e965/xlsx';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

/** The library exports its zip reader without types. */
const archives = z
  .custom<{
    read: (
      bytes: Uint8Array,
      options: { type: 'array' },
    ) => { FileIndex: { name: string; content: Uint8Array }[] };
  }>()
  .parse(CFB);

const TAIL_BYTES = 128 * 1024;

function lastFilledRowOf(sheet: Uint8Array): number | undefined {
  const tail = legacyHookDecode(sheet.subarray(-TAIL_BYTES), 'utf-8');
  const row = tail.split('<row ').findLast((xml) => /<\/(\w+:)?(v|is)>/.test(xml));
  if (row === undefined) return sheet.length > TAIL_BYTES ? undefined : 0;
  const [, number] = /^r="(\d+)"/.exec(row) ?? [];
  return number === undefined ? undefined : Number(number);
}

/**
 * The last filled row of each sheet of an .xlsx, where the end of the sheet shows it. This takes a
 * small part of the time that parsing the cells does. The size that a sheet declares would not do:
 * it counts empty rows that have a format.
 */
export function sheetLengths(bytes: Uint8Array): (number | undefined)[] {
  return archives
    .read(bytes, { type: 'array' })
    .FileIndex.filter(({ name }) => /^sheet\d*\.xml$/.test(name))
    .map(({ content }) => lastFilledRowOf(content));
}
