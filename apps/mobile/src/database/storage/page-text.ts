import type { SortedRows } from './sorted-rows';

// A page is a line of JSON for each row, and then one line of keys, with tabs between them. Sorted
// keys mostly start as the one before them does, so a stored key leaves that part out. Its first
// character says how long the part is: a space for none, `!` for one, and so on up ASCII.

const NONE_SHARED = ' '.charCodeAt(0);
const MAX_SHARED = '~'.charCodeAt(0) - NONE_SHARED;
/** A cut between the halves of an emoji would be stored as a wrong character. */
const FIRST_SURROGATE = 0xd800;

export function pageText({ keys, jsons }: SortedRows): string {
  let before = '';
  let shared = 0;
  const shortened = keys.map((key) => {
    const most = Math.min(key.length, before.length, MAX_SHARED);
    // Hermes is slow at each character, and a key shares about as much as the one before it did.
    shared = Math.max(shared - 2, 0);
    if (key.slice(0, shared) !== before.slice(0, shared)) shared = 0;
    for (; shared < most; shared++) {
      const code = key.charCodeAt(shared);
      if (code !== before.charCodeAt(shared) || code >= FIRST_SURROGATE) break;
    }
    before = key;
    return String.fromCharCode(NONE_SHARED + shared) + key.slice(shared);
  });
  return jsons.concat(shortened.join('\t')).join('\n');
}

export function pageRows(text: string): SortedRows {
  const jsons = text.split('\n');
  let before = '';
  const keys = (jsons.pop() ?? '')
    .split('\t')
    .map((key) => (before = before.slice(0, key.charCodeAt(0) - NONE_SHARED) + key.slice(1)));
  return { keys, jsons };
}
