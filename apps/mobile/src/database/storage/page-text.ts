// Sorted lines mostly start as the one above them does, so a stored line leaves that part out. Its
// first character says how long the part is: a space for none, `!` for one, and so on up ASCII.

const NONE_SHARED = ' '.charCodeAt(0);
const MAX_SHARED = '~'.charCodeAt(0) - NONE_SHARED;
/** A cut between the halves of an emoji would be stored as a wrong character. */
const FIRST_SURROGATE = 0xd800;

export function pageText(lines: readonly string[]): string {
  let above = '';
  const shortened = lines.map((line) => {
    let shared = 0;
    for (; shared < MAX_SHARED; shared++) {
      const code = line.charCodeAt(shared);
      if (code !== above.charCodeAt(shared) || code >= FIRST_SURROGATE) break;
    }
    above = line;
    return String.fromCharCode(NONE_SHARED + shared) + line.slice(shared);
  });
  return shortened.join('\n');
}

export function pageLines(text: string): string[] {
  let above = '';
  return text
    .split('\n')
    .map((line) => (above = above.slice(0, line.charCodeAt(0) - NONE_SHARED) + line.slice(1)));
}
