import { parseStored } from './damage';
import { hasKey, jsonOf, keyOf, lineOf, lowerBound, mergeLines, type RowChanges } from './lines';
import type { PageRef, Pages } from './pages';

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
        .then(([lines = []]) => lines.map((line) => ({ from: keyOf(line), ref: refOf(line) })));
      below.push((await children.catch(onFailure)) ?? []);
    }
    level = below.flat();
  }
  return { leaves: level, branches };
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

export interface PageWriter {
  add: (lines: readonly string[]) => Promise<PageRef>;
  /** Reads pages that are being replaced, and so become garbage. */
  readAndRetire: (refs: readonly PageRef[]) => Promise<(readonly string[])[]>;
}

/** The tree with changes applied. */
export async function updateTree(
  writer: PageWriter,
  tree: Tree | undefined,
  changes: RowChanges,
): Promise<Tree | undefined> {
  const { readAndRetire } = writer;

  async function rewrite(
    page: readonly string[],
    height: number,
    keys: readonly string[],
  ): Promise<string[]> {
    if (height === 0) return writeLevel(writer, mergeLines(page, { ...changes, keys }));

    const keysByChild = [...groupKeysByChild(page, keys)];
    const childPages = await readAndRetire(keysByChild.map(([child]) => refOf(page[child] ?? '')));
    const children = page.map((line) => [line]);
    for (const [index, [child, childKeys]] of keysByChild.entries()) {
      children[child] = await rewrite(childPages[index] ?? [], height - 1, childKeys);
    }
    return writeLevel(writer, children.flat());
  }

  const height = tree?.height ?? 0;
  const [root = []] = await readAndRetire(tree ? [tree.root] : []);
  return treeAbove(writer, await rewrite(root, height, changes.keys), height);
}

/** A tree of leaves that are already stored. */
export function treeOfLeaves(
  writer: PageWriter,
  leaves: readonly Leaf[],
): Promise<Tree | undefined> {
  const lines = leaves.map(({ from, ref }) => lineOf(from, JSON.stringify(ref)));
  return treeAbove(writer, lines, 0);
}

/** Adds branches over pages of one height, until a single page is on top. */
async function treeAbove(
  writer: PageWriter,
  branchLines: readonly string[],
  height: number,
): Promise<Tree | undefined> {
  if (branchLines.length > 1)
    return treeAbove(writer, await writeLevel(writer, branchLines), height + 1);
  return branchLines[0] === undefined ? undefined : { root: refOf(branchLines[0]), height };
}

/** Writes lines as pages, and gives the branch lines that point to them. */
async function writeLevel({ add }: PageWriter, lines: readonly string[]): Promise<string[]> {
  const branchLines: string[] = [];
  for (const page of paginate(lines))
    branchLines.push(lineOf(keyOf(page[0] ?? ''), JSON.stringify(await add(page))));
  return branchLines;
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
