import { cleanCode } from './code';
import { isGtin } from './gtin';

/** Longer than a hardware scanner takes between keys, and too short for a person to notice. */
export const KEY_PAUSE_MS = 100;

const QUICK_CODE = /^\S{4,}$/;
/** Anything shorter could be part of a name, or of another code, by chance. */
const SHORTEST_JOINED_CODE = 8;
const LONGEST_JOINED_TEXT = 100;

export interface KeyedEntry {
  /** All that was keyed since the last Enter. */
  text: string;
  /** The scans at its end. What stands before them was left over from a search. */
  codes: string[];
}

type IsKnown = (code: string) => boolean;

/** Follows a field that both a person and a hardware scanner type into, and picks out the scans. */
export class KeyedScans {
  private text = '';
  private lastKeyAt = -Infinity;
  /** Where the latest run of quick keys began. */
  private runStart = 0;
  /** Android does not empty a field while keys are arriving, so the last entry may still lead it. */
  private entered = '';

  change(text: string, nowMs: number): void {
    if (!continues(text, this.entered)) this.entered = '';
    if (!continues(text, this.text)) this.runStart = 0;
    else if (nowMs - this.lastKeyAt > KEY_PAUSE_MS) this.runStart = this.text.length;
    [this.text, this.lastKeyAt] = [text, nowMs];
  }

  enter(whole: string, nowMs: number, isKnown: IsKnown): KeyedEntry {
    const start = whole.startsWith(this.entered) ? this.entered.length : 0;
    const isQuick = nowMs - this.lastKeyAt <= KEY_PAUSE_MS;
    const run = isQuick ? whole.slice(Math.max(start, this.runStart)) : '';
    const text = whole.slice(start).trim();
    this.entered = whole;
    return { text, codes: text === '' ? [] : scansEnding(text, run, isKnown) };
  }
}

function continues(text: string, earlier: string): boolean {
  return text.length > earlier.length && text.startsWith(earlier);
}

/** A busy phone blurs the timing of keys, so what the text holds counts before how fast it came. */
function scansEnding(text: string, run: string, isKnown: IsKnown): string[] {
  if (isKnown(text) || isGtin(cleanCode(text))) return [text];
  if (QUICK_CODE.test(run) && isKnown(run)) return [run];

  const isScan: IsKnown = (code) => isKnown(code) || (code.length === 13 && isGtin(code));
  for (let length = Math.min(text.length, LONGEST_JOINED_TEXT); length > 0; length--) {
    const codes = splitIntoScans(text.slice(-length), isScan);
    if (codes) return codes;
  }
  return /^\d{4,}$/.test(run) ? [run] : [];
}

function splitIntoScans(text: string, isScan: IsKnown): string[] | undefined {
  if (text === '') return [];
  for (let end = text.length; end >= SHORTEST_JOINED_CODE; end--) {
    const rest = isScan(text.slice(0, end)) && splitIntoScans(text.slice(end), isScan);
    if (rest) return [text.slice(0, end), ...rest];
  }
  return undefined;
}
