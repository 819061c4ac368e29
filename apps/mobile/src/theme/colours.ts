import palette from './palette.json';

export type Colours = typeof palette.light;
export type Scheme = 'light' | 'dark';

/** What a colour says: money toward the user or away, something waiting, or the app's own accent. */
export type Tone = 'primary' | 'toward' | 'away' | 'waiting' | 'quiet';

/** A colour for text or an icon. `bright` is for use on the gradient. */
export type Ink = Tone | 'ink' | 'bright';

export function coloursFor(scheme: Scheme): Colours {
  return palette[scheme];
}

export function toneOfBalance(balancePaisa: number): Tone {
  if (balancePaisa === 0) return 'quiet';
  return balancePaisa > 0 ? 'toward' : 'away';
}
