import type { CopiedValues } from './copied-values';
import { isWholeCommit } from './journal';

/** A little more than a journal usually holds. */
const VALUES_PER_READ = 100;

/** Copies are added to a file, which has the key of the last one that it will hold. */
const COPIES_PER_FILE = 16;
/** Comes before each copy's number. No commit holds it, so one that is cut short spoils no other. */
const COPY_START = '\f';

function journalKey(prefix: string, seq: number): string {
  return `${prefix}journal/${seq}`;
}

function fileOf(prefix: string, seq: number): string {
  return journalKey(prefix, Math.ceil(seq / COPIES_PER_FILE) * COPIES_PER_FILE);
}

function journalKeys(prefix: string, afterSeq: number, count: number): string[] {
  return Array.from({ length: count }, (_, index) => journalKey(prefix, afterSeq + 1 + index));
}

/** 0 for any other key. */
export function journalSeqOf(prefix: string, key: string): number {
  const start = `${prefix}journal/`;
  return key.startsWith(start) ? Number(key.slice(start.length)) : 0;
}

export function writeCommit(
  values: CopiedValues,
  prefix: string,
  seq: number,
  text: string,
): Promise<void> {
  const copy = `${COPY_START}${seq}\t${text}`;
  return values.writeAndAppend([journalKey(prefix, seq), text], fileOf(prefix, seq), copy);
}

/**
 * The commits after a number, in order, if they are whole and nothing is stored beyond them.
 * Otherwise undefined, and `searchJournal` is needed.
 */
export async function readJournal(
  values: CopiedValues,
  prefix: string,
  afterSeq: number,
): Promise<string[] | undefined> {
  const texts: (string | undefined)[] = [];
  // One missing value could be a lost commit, so only two in a row mark the journal's end.
  do {
    const keys = journalKeys(prefix, afterSeq + texts.length, VALUES_PER_READ);
    texts.push(...(await values.storage.getMany(keys)));
  } while ((texts.at(-1) ?? texts.at(-2)) !== undefined);

  const commits = texts.filter((text) => text !== undefined);
  const hasGap = texts.indexOf(undefined) < commits.length;
  const nextSeq = afterSeq + commits.length + 1;
  const copies = await readCopies(values, [fileOf(prefix, nextSeq)]);
  return hasGap || !commits.every(isWholeCommit) || copies.has(nextSeq) ? undefined : commits;
}

/** The commits after a number, by rising number. Undefined stands for one that is lost. */
export async function searchJournal(
  values: CopiedValues,
  prefix: string,
  afterSeq: number,
): Promise<Map<number, string | undefined>> {
  const seqOf = (key: string): number => journalSeqOf(prefix, key);
  const files = (await values.files.keys()).filter((key) => seqOf(key) > afterSeq);
  const copies = await readCopies(values, files);
  const seqs = new Set([...(await values.storage.keys()).map(seqOf), ...copies.keys()]);

  const commits = new Map<number, string | undefined>();
  for (const seq of [...seqs].filter((each) => each > afterSeq).sort((a, b) => a - b)) {
    const [key, copy] = [journalKey(prefix, seq), copies.get(seq)];
    const [text = ''] = await values.storage.getMany([key]);
    if (copy && !isWholeCommit(text)) await values.putBack([[key, copy]]);
    commits.set(seq, isWholeCommit(text) ? text : copy);
  }
  return commits;
}

/** Deletes these commits, and the files that hold no later ones. */
export async function removeCommits(
  { storage, files }: CopiedValues,
  prefix: string,
  afterSeq: number,
  lastSeq: number,
): Promise<void> {
  const keys = journalKeys(prefix, afterSeq, lastSeq - afterSeq);
  if (keys.length === 0) return;
  await files.removeMany(keys.filter((key) => journalSeqOf(prefix, key) % COPIES_PER_FILE === 0));
  await storage.removeMany(keys);
}

/** The whole copies in these files, by number. */
async function readCopies(
  { files }: CopiedValues,
  keys: readonly string[],
): Promise<Map<number, string>> {
  const copies = (await files.getMany(keys)).join('').split(COPY_START).filter(isWholeCommit);
  return new Map(copies.map((copy) => [parseInt(copy), copy.slice(copy.indexOf('\t') + 1)]));
}
