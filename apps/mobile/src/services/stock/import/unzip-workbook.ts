import { MAX_UNZIPPED_BYTES, UnusableFile } from '@jorakhata/domain/stock/import/problems';
import { strFromU8, type Unzipped, unzipSync } from 'fflate';

const EDGE_BYTES = 4096;

/** Whether an XML file ends by closing the element that it starts with. */
function isWholeXml(bytes: Uint8Array): boolean {
  const head = strFromU8(bytes.subarray(0, EDGE_BYTES), true);
  const [tag = '', root] = /<([\w:.-]+)[^>]*>?/.exec(head) ?? [];
  const tail = strFromU8(bytes.subarray(-EDGE_BYTES), true);
  return tag.endsWith('/>') || (root !== undefined && tail.includes(`</${root}`));
}

/**
 * The parts of an .xlsx, without its pictures. The declared sizes are checked before anything is
 * unzipped. fflate stops a part at its declared size, so one that understates it comes out cut short.
 */
export function unzipWorkbook(bytes: Uint8Array): Unzipped {
  let declaredBytes = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      declaredBytes += Math.max(size, originalSize);
      return false;
    },
  });
  if (declaredBytes > MAX_UNZIPPED_BYTES) throw new UnusableFile('tooLargeUnzipped');

  const parts = unzipSync(bytes, { filter: ({ name }) => !/\/(media\/|$)/.test(name) });
  for (const [path, part] of Object.entries(parts)) {
    const holdsCells = /(worksheets\/[^/]+|sharedStrings)\.xml$/i.test(path);
    if (holdsCells && !isWholeXml(part)) throw new UnusableFile('damaged');
  }
  return parts;
}
