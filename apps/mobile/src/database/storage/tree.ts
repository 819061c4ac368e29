import { parseStored } from './damage';
import type { PageRef, Pages } from './pages';
import { joinRows, lowerBound, mergeRows, noRows, sliceRows, type SortedRows } from './sorted-rows';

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
  /** Whether the limit keeps the last rows, and not the first. */
  reverse: boolean;
  limit: number;
}

const FILL_CHARS = 16_000;
const SPLIT_CHARS = 24_000;

const parseRef = (json = ''): PageRef => parseStored(json);

/** Which child of a branch a key belongs to. */
function childFor({ keys }: SortedRows, key: string): number {
  const index = lowerBound(keys, key);
  return index === 0 || keys[index] === key ? index : index - 1;
}

interface ChildKeys {
  child: number;
  ref: PageRef;
  keys: readonly string[];
}

/** Groups sorted keys by the child of the branch that each belongs to. */
function groupKeysByChild(branch: SortedRows, keys: readonly string[]): ChildKeys[] {
  const groups: ChildKeys[] = [];
  for (let start = 0; start < keys.length;) {
    const child = childFor(branch, keys[start] ?? '');
    const following = branch.keys[child + 1];
    const end = following === undefined ? keys.length : lowerBound(keys, following, start);
    groups.push({ child, ref: parseRef(branch.jsons[child]), keys: keys.slice(start, end) });
    start = end;
  }
  return groups;
}

/** The rows in a range. It reads whole pages, and so may give more than the limit. */
export async function scanTree(pages: Pages, tree: Tree, range: KeyRange): Promise<SortedRows> {
  const found: SortedRows[] = [];
  let count = 0;

  async function visit(refJsons: string[], height: number): Promise<void> {
    if (range.reverse) refJsons.reverse();
    // With no limit every page is wanted, and one call to storage fetches them all.
    const step = range.limit === Infinity ? refJsons.length : 1;
    for (let start = 0; start < refJsons.length && count < range.limit; start += step) {
      for (const page of await pages.read(refJsons.slice(start, start + step).map(parseRef))) {
        const first = height === 0 ? lowerBound(page.keys, range.from) : childFor(page, range.from);
        const rows = sliceRows(page, first, lowerBound(page.keys, range.before));
        if (height > 0) await visit(rows.jsons, height - 1);
        else {
          found.push(rows);
          count += rows.keys.length;
        }
      }
    }
  }

  await visit([JSON.stringify(tree.root)], tree.height);
  return joinRows(range.reverse ? found.reverse() : found);
}

export interface Leaf {
  /** No key of the page sorts before this. */
  from: string;
  ref: PageRef;
}

interface Outline {
  leaves: Leaf[];
  branches: PageRef[];
}

/** Lists a tree's pages, reading only its branches. With `onFailure`, it skips unreadable ones. */
export async function outlineOf(
  pages: Pages,
  tree: Tree | undefined,
  onFailure?: (error: unknown) => undefined,
): Promise<Outline> {
  const branches: PageRef[] = [];
  let level: Leaf[] = tree ? [{ from: '', ref: tree.root }] : [];
  for (let height = tree?.height ?? 0; height > 0; height--) {
    const below: Leaf[][] = [];
    for (const { ref } of level) {
      branches.push(ref);
      const children = pages
        .peek([ref])
        .then(joinRows)
        .then(({ keys, jsons }) => keys.map((from, at) => ({ from, ref: parseRef(jsons[at]) })));
      below.push((await children.catch(onFailure)) ?? []);
    }
    level = below.flat();
  }
  return { leaves: level, branches };
}

/** The JSON under a key, or empty text. Undefined if that takes a page which is not cached. */
export function peekInTree(pages: Pages, tree: Tree, key: string): string | undefined {
  let page = pages.cached(tree.root);
  for (let { height } = tree; page && height > 0; height--)
    page = pages.cached(parseRef(page.jsons[childFor(page, key)]));
  return page && jsonIn(page, key);
}

/** The JSON under each of these sorted keys that the tree holds. */
export async function lookUpInTree(
  pages: Pages,
  tree: Tree,
  keys: readonly string[],
): Promise<Map<string, string>> {
  const found = new Map<string, string>();
  let level = [{ ref: tree.root, keys }];
  for (let { height } = tree; height >= 0; height--) {
    const read = await pages.read(level.map(({ ref }) => ref));
    level = level.flatMap((wanted, index) => {
      const page = read[index] ?? noRows();
      if (height > 0) return groupKeysByChild(page, wanted.keys);
      for (const key of wanted.keys) {
        const json = jsonIn(page, key);
        if (json) found.set(key, json);
      }
      return [];
    });
  }
  return found;
}

function jsonIn({ keys, jsons }: SortedRows, key: string): string {
  // New records sort after the last row, and need no search.
  if (key > (keys.at(-1) ?? '')) return '';
  const index = lowerBound(keys, key);
  return keys[index] === key ? (jsons[index] ?? '') : '';
}

export interface PageWriter {
  add: (rows: SortedRows) => Promise<PageRef>;
  /** Reads pages that are being replaced, and so become garbage. */
  readAndRetire: (refs: readonly PageRef[]) => Promise<SortedRows[]>;
}

/** The tree with changes applied. */
export async function updateTree(
  writer: PageWriter,
  tree: Tree | undefined,
  changes: SortedRows,
): Promise<Tree | undefined> {
  const { readAndRetire } = writer;

  async function rewrite(page: SortedRows, height: number, rows: SortedRows): Promise<SortedRows> {
    if (height === 0) return writeLevel(writer, mergeRows(page, rows));

    const groups = groupKeysByChild(page, rows.keys);
    const childPages = await readAndRetire(groups.map(({ ref }) => ref));
    const parts: SortedRows[] = [];
    let [kept, taken] = [0, 0];
    for (const [index, group] of groups.entries()) {
      parts.push(sliceRows(page, kept, group.child));
      const share = sliceRows(rows, taken, (taken += group.keys.length));
      parts.push(await rewrite(childPages[index] ?? noRows(), height - 1, share));
      kept = group.child + 1;
    }
    return writeLevel(writer, joinRows([...parts, sliceRows(page, kept)]));
  }

  const height = tree?.height ?? 0;
  const [root = noRows()] = await readAndRetire(tree ? [tree.root] : []);
  return treeAbove(writer, await rewrite(root, height, changes), height);
}

/** A tree of leaves that are already stored. */
export function treeOfLeaves(
  writer: PageWriter,
  leaves: readonly Leaf[],
): Promise<Tree | undefined> {
  const keys = leaves.map(({ from }) => from);
  return treeAbove(writer, { keys, jsons: leaves.map(({ ref }) => JSON.stringify(ref)) }, 0);
}

/** Adds branches over pages of one height, until a single page is on top. */
async function treeAbove(
  writer: PageWriter,
  branch: SortedRows,
  height: number,
): Promise<Tree | undefined> {
  const { length } = branch.keys;
  if (length > 1) return treeAbove(writer, await writeLevel(writer, branch), height + 1);
  return length === 0 ? undefined : { root: parseRef(branch.jsons[0]), height };
}

/** Writes rows as pages, and gives the branch rows that point to them. */
async function writeLevel({ add }: PageWriter, rows: SortedRows): Promise<SortedRows> {
  const branch = noRows();
  for (const page of paginate(rows)) {
    branch.keys.push(page.keys[0] ?? '');
    branch.jsons.push(JSON.stringify(await add(page)));
  }
  return branch;
}

/** Leaves room in each page, so that a page splits only now and then. */
function paginate(rows: SortedRows): SortedRows[] {
  const lengths = rows.keys.map((key, index) => key.length + (rows.jsons[index]?.length ?? 0));
  let remaining = lengths.reduce((chars, length) => chars + length, 0);
  const split: SortedRows[] = [];
  let start = 0;
  while (remaining > SPLIT_CHARS) {
    let end = start;
    let chars = 0;
    while (chars < FILL_CHARS) chars += lengths[end++] ?? 0;
    split.push(sliceRows(rows, start, end));
    remaining -= chars;
    start = end;
  }
  return start < lengths.length ? [...split, sliceRows(rows, start)] : split;
}
