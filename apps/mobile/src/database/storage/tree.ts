import { skipDamaged, unlessDamaged } from './damage';
import { type Changes, hasKey, jsonOf, keyOf, lineOf, lowerBound, merge } from './lines';
import { idsOf, type PageRef, type Pages } from './pages';
import { parseStored } from './parse-stored';

/**
 * One table's rows in key order, as a B+tree. A leaf holds rows, and a branch holds each child's
 * first key. A change writes new pages up to a new root and leaves the old tree whole.
 */
export interface Tree {
  root: PageRef;
  height: number;
}

export interface Span {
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

/** Deals sorted keys out to the children of a branch that they belong to. */
function dealOut(
  branch: readonly string[],
  keys: readonly string[],
): Map<number, readonly string[]> {
  const hands = new Map<number, readonly string[]>();
  for (let start = 0; start < keys.length;) {
    const child = childFor(branch, keys[start] ?? '');
    const following = branch[child + 1];
    const end = following === undefined ? keys.length : lowerBound(keys, keyOf(following), start);
    hands.set(child, keys.slice(start, end));
    start = end;
  }
  return hands;
}

export async function scan(pages: Pages, tree: Tree, span: Span): Promise<string[]> {
  const found: string[] = [];

  async function visit(refs: readonly PageRef[], height: number): Promise<void> {
    // With no limit every page is wanted, and one call to storage fetches them all.
    const step = span.limit === Infinity ? refs.length : 1;
    for (let start = 0; start < refs.length && found.length < span.limit; start += step) {
      for (const page of await pages.read(refs.slice(start, start + step))) {
        const first = height === 0 ? lowerBound(page, span.from) : childFor(page, span.from);
        const lines = page.slice(first, lowerBound(page, span.before));
        if (span.reverse) lines.reverse();
        if (height === 0) found.push(...lines);
        else await visit(lines.map(refOf), height - 1);
      }
    }
  }

  await visit([tree.root], tree.height);
  return found.slice(0, span.limit);
}

/** The wanted lines of every page that can still be read. */
export async function salvage(
  pages: Pages,
  { root, height }: Tree,
  isWanted: (line: string) => boolean,
): Promise<string[]> {
  const [page = []] = (await pages.read([root]).catch(skipDamaged)) ?? [];
  if (height === 0) return page.filter(isWanted);
  const found: string[][] = [];
  for (const child of page.flatMap((line) => unlessDamaged(() => [refOf(line)]) ?? [])) {
    found.push(await salvage(pages, { root: child, height: height - 1 }, isWanted));
  }
  return found.flat();
}

/** The JSON under each of these keys that the tree holds. */
export async function lookUp(
  pages: Pages,
  tree: Tree,
  keys: readonly string[],
): Promise<Map<string, string>> {
  const found = new Map<string, string>();
  const wanted: readonly string[] = [...keys].sort();
  let level = [{ ref: tree.root, own: wanted }];

  for (let height = tree.height; height >= 0; height--) {
    const read = await pages.read(level.map(({ ref }) => ref));
    level = level.flatMap(({ own }, index) => {
      const page = read[index] ?? [];
      if (height > 0) {
        return [...dealOut(page, own)].map(([child, hand]) => ({
          ref: refOf(page[child] ?? ''),
          own: hand,
        }));
      }
      // New records sort after the last line, and need no search.
      for (const key of own.slice(0, lowerBound(own, page.at(-1) ?? ''))) {
        const line = page[lowerBound(page, key)];
        if (hasKey(line, key)) found.set(key, jsonOf(line));
      }
      return [];
    });
  }
  return found;
}

/** The tree with changes applied. The ids of the pages that it replaced go to `retired`. */
export async function update(
  pages: Pages,
  tree: Tree | undefined,
  changes: Changes,
  retired: number[],
): Promise<Tree | undefined> {
  async function write(lines: readonly string[]): Promise<string[]> {
    const branchLines: string[] = [];
    for (const page of paginate(lines)) {
      branchLines.push(lineOf(keyOf(page[0] ?? ''), JSON.stringify(await pages.add(page))));
    }
    return branchLines;
  }

  function take(refs: readonly PageRef[]): Promise<(readonly string[])[]> {
    retired.push(...refs.flatMap(idsOf));
    return pages.peek(refs);
  }

  async function rewrite(
    page: readonly string[],
    height: number,
    keys: readonly string[],
  ): Promise<string[]> {
    if (height === 0) return write(merge(page, { ...changes, keys }));

    const hands = [...dealOut(page, keys)];
    const taken = await take(hands.map(([child]) => refOf(page[child] ?? '')));
    const children = page.map((line) => [line]);
    for (const [index, [child, hand]] of hands.entries()) {
      children[child] = await rewrite(taken[index] ?? [], height - 1, hand);
    }
    return write(children.flat());
  }

  let height = tree?.height ?? 0;
  const [root = []] = await take(tree ? [tree.root] : []);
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
