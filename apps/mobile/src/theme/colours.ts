import palette from './palette.json';

export type Colours = typeof palette.light;

/** What a colour says: money toward the user or away, something waiting, or the app's own accent. */
export type Tone = 'primary' | 'toward' | 'away' | 'waiting' | 'quiet';

/** A colour for text or an icon. `bright` is for use on the gradient. */
export type Ink = Tone | 'ink' | 'bright';

export const TINT_CLASS: Record<Tone, string> = {
  primary: 'bg-primary-tint',
  toward: 'bg-toward-tint',
  away: 'bg-away-tint',
  waiting: 'bg-waiting-tint',
  quiet: 'bg-page',
};

export function coloursFor(scheme: string | null | undefined): Colours {
  return scheme === 'dark' ? palette.dark : palette.light;
}

export function toneOfBalance(balancePaisa: number): Tone {
  if (balancePaisa === 0) return 'quiet';
  return balancePaisa > 0 ? 'toward' : 'away';
}
