export const MODES = ['truth', 'pairs', 'faults', 'live'] as const;

export type Mode = (typeof MODES)[number];

/** How many events or actions one run has. */
export const USUAL_LENGTHS: Record<Mode, number> = {
  truth: 120,
  pairs: 40,
  faults: 500,
  live: 500,
};
