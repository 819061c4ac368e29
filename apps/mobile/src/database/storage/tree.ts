import { parseStored, skipDamaged, unlessDamaged } from './damage';
import { hasKey, jsonOf, keyOf, lineOf, lowerBound, mergeLines, type RowChanges } from './lines';
import { type PageRef, type Pages, valueIdsOf } from './pages';

/**
 * One table's rows in key order, as a B+tree. A leaf holds rows, and a branch holds each child's
 * first key. A change writes new pages up to a new root and leaves the old tree whole.
 */
export interface Tree {
  root: PageRef;
  height: number;
}

export interface KeyRange {
  from: string;
  before: string;
  reverse: boolean;
  limit: number;
}

const FILL_CHARS = 16_000;
const SPLIT_CHARS = 24_000;

function refOf(branchLine: string): PageRef {
  return parseStored(jsonOf(branchLine));
}

/** Which child of a branch a key belongs to. */
function childFor(branch: readonly string[], key: string): number {
  return Math.max(0, lowerBound(branch, `${key}\n`) - 1);
}

/** Groups sorted keys by the child of the branch that each belongs to. */
function groupKeysByChild(
  branch: readonly string[],
  keys: readonly string[],
): Map<number, readonly string[]> {
  const keysByChild = new Map<number, readonly string[]>();
  for (let start = 0; start < keys.length;) {
    const child = childFor(branch, keys[start] ?? '');
    const following = branch[child + 1];
    const end = following === undefined ? keys.length : lowerBound(keys, keyOf(following), start);
    keysByChild.set(child, keys.slice(start, end));
    start = end;
  }
  return keysByChild;
}

export async function scanTree(pages: Pages, tree: Tree, range: KeyRange): Promise<string[]> {
  const found: string[] = [];

  async function visit(refs: readonly PageRef[], height: number): Promise<void> {
    // With no limit every page is wanted, and one call to storage fetches them all.
    const step = range.limit === Infinity ? refs.length : 1;
    for (let start = 0; start < refs.length && found.length < range.limit; start += step) {
      for (const page of await pages.read(refs.slice(start, start + step))) {
        const first = height === 0 ? lowerBound(page, range.from) : childFor(page, range.from);
        const lines = page.slice(first, lowerBound(page, range.before));
        if (range.reverse) lines.reverse();
        if (height === 0) found.push(...lines);
        else await visit(lines.map(refOf), height - 1);
      }
    }
  }

  await visit([tree.root], tree.height);
  return found.slice(0, range.limit);
}

/** The wanted lines of every page that can still be read. */
export async function salvageTree(
  pages: Pages,
  { root, height }: Tree,
  isWanted: (line: string) => boolean,
): Promise<string[]> {
  const [page = []] = (await pages.read([root]).catch(skipDamaged)) ?? [];
  if (height === 0) return page.filter(isWanted);
  const found: string[][] = [];
  for (const child of page.flatMap((line) => unlessDamaged(() => [refOf(line)]) ?? [])) {
    found.push(await salvageTree(pages, { root: child, height: height - 1 }, isWanted));
  }
  return found.flat();
}

/** The JSON under each of these keys that the tree holds. */
export async function lookUpInTree(
  pages: Pages,
  tree: Tree,
  keys: readonly string[],
): Promise<Map<string, string>> {
  const found = new Map<string, string>();
  const wanted: readonly string[] = [...keys].sort();
  let level = [{ ref: tree.root, pageKeys: wanted }];

  for (let height = tree.height; height >= 0; height--) {
    const read = await pages.read(level.map(({ ref }) => ref));
    level = level.flatMap(({ pageKeys }, index) => {
      const page = read[index] ?? [];
      if (height > 0) {
        return [...groupKeysByChild(page, pageKeys)].map(([child, childKeys]) => ({
          ref: refOf(page[child] ?? ''),
          pageKeys: childKeys,
        }));
      }
      // New records sort after the last line, and need no search.
      for (const key of pageKeys.slice(0, lowerBound(pageKeys, page.at(-1) ?? ''))) {
        const line = page[lowerBound(page, key)];
        if (hasKey(line, key)) found.set(key, jsonOf(line));
      }
      return [];
    });
  }
  return found;
}

/** The tree with changes applied. The ids of the pages that it replaced go to `retired`. */
export async function updateTree(
  pages: Pages,
  tree: Tree | undefined,
  changes: RowChanges,
  retired: number[],
): Promise<Tree | undefined> {
  async function write(lines: readonly string[]): Promise<string[]> {
    const branchLines: string[] = [];
    for (const page of paginate(lines)) {
      branchLines.push(lineOf(keyOf(page[0] ?? ''), JSON.stringify(await pages.add(page))));
    }
    return branchLines;
  }

  function readAndRetire(refs: readonly PageRef[]): Promise<(readonly string[])[]> {
    retired.push(...refs.flatMap(valueIdsOf));
    return pages.peek(refs);
  }

  async function rewrite(
    page: readonly string[],
    height: number,
    keys: readonly string[],
  ): Promise<string[]> {
    if (height === 0) return write(mergeLines(page, { ...changes, keys }));

    const keysByChild = [...groupKeysByChild(page, keys)];
    const childPages = await readAndRetire(keysByChild.map(([child]) => refOf(page[child] ?? '')));
    const children = page.map((line) => [line]);
    for (const [index, [child, childKeys]] of keysByChild.entries()) {
      children[child] = await rewrite(childPages[index] ?? [], height - 1, childKeys);
    }
    return write(children.flat());
  }

  let height = tree?.height ?? 0;
  const [root = []] = await readAndRetire(tree ? [tree.root] : []);
  let top = await rewrite(root, height, changes.keys);
  for (; top.length > 1; height++) top = await write(top);
  return top[0] === undefined ? undefined : { root: refOf(top[0]), height };
}

/** Leaves room in each page, so that a page splits only now and then. */
function paginate(lines: readonly string[]): (readonly string[])[] {
  let remaining = lines.reduce((chars, line) => chars + line.length, 0);
  const split: (readonly string[])[] = [];
  let start = 0;
  while (remaining > SPLIT_CHARS) {
    let end = start;
    let chars = 0;
    while (chars < FILL_CHARS) chars += lines[end++]?.length ?? 0;
    split.push(lines.slice(start, end));
    remaining -= chars;
    start = end;
  }
  return start < lines.length ? [...split, lines.slice(start)] : split;
}
